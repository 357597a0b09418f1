import { loadRelease } from '../../admin/loadContent';
import { publishRelease } from '../../admin/publishRelease';
import { SAMPLE_CERTIFICATES } from '../servers/sampleLicences';
import { seedAnglerAccount, seedGuideAccount, seedNewAccount, TEST_LOGINS } from './accounts';
import { adminFirestore } from './emulatorAdmin';

/** Fills empty emulators with the sample content and the test logins. */
export async function seedBackend(): Promise<void> {
  const release = await loadRelease(['content', 'dev/content']);
  await Promise.all([
    publishRelease(adminFirestore, release),
    seedNewAccount(TEST_LOGINS.newUser),
    seedAnglerAccount(TEST_LOGINS.angler),
    seedGuideAccount(TEST_LOGINS.guide, SAMPLE_CERTIFICATES.seededNumber),
  ]);
}
