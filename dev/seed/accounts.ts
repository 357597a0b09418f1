import { randomInt, randomUUID } from 'node:crypto';

import {
  getFisheryDate,
  getFisheryInstant,
  type IsoDate,
  type Licence,
  type User,
} from '@saltchuck/domain';

import {
  getSampleLicences,
  convertToIssuedLicence,
  type LicenceRecord,
} from '../servers/sampleLicences';
import { planAnglerTrips } from './anglerTrips';
import { buildLogbook } from './buildLogbook';
import { planGuideTrips } from './guideTrips';
import { buildSurveys } from './surveys';
import { writeAccount, type SeededAccount } from './writeAccount';

export const TEST_LOGINS = {
  newUser: 'new@example.com',
  angler: 'angler@example.com',
  guide: 'guide@example.com',
};

export function createUniqueEmail(prefix = 'user'): string {
  return `${prefix}-${randomUUID().slice(0, 8)}@example.com`;
}

export function createUniqueCertificateNumber(): string {
  return `CTAG${randomInt(1e7, 1e8)}`;
}

function createUser(email: string, createdOn: IsoDate): User {
  const createdAt = getFisheryInstant(createdOn).toISOString();
  return { id: randomUUID(), email, role: 'angler', enhancedOptIn: false, createdAt };
}

function linkLicences(userId: string, records: LicenceRecord[]): Licence[] {
  const fetchedAt = new Date().toISOString();
  return records.map((record) => ({ ...convertToIssuedLicence(record), userId, fetchedAt }));
}

export function seedNewAccount(email: string = createUniqueEmail('new')): Promise<SeededAccount> {
  return writeAccount(createUser(email, getFisheryDate(new Date())), {});
}

export function seedAnglerAccount(
  email: string = createUniqueEmail('angler'),
): Promise<SeededAccount> {
  const today = getFisheryDate(new Date());
  const { valid, lastSeason } = getSampleLicences(today);
  const user = createUser(email, lastSeason.validFrom);
  return writeAccount(user, {
    licences: linkLicences(user.id, [valid, lastSeason]),
    ...buildLogbook(user.id, planAnglerTrips(lastSeason.validFrom, today)),
    ...buildSurveys(user.id, today),
  });
}

export function seedGuideAccount(
  email: string = createUniqueEmail('guide'),
  guideCertNumber: string = createUniqueCertificateNumber(),
): Promise<SeededAccount> {
  const today = getFisheryDate(new Date());
  const { guide, lastSeason } = getSampleLicences(today);
  const user: User = { ...createUser(email, lastSeason.validFrom), role: 'guide', guideCertNumber };
  return writeAccount(user, {
    licences: linkLicences(user.id, [guide]),
    ...buildLogbook(user.id, planGuideTrips(today)),
  });
}
