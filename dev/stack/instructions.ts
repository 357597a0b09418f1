import { TEST_LOGINS } from '../seed';
import {
  getSampleLicences,
  SAMPLE_CERTIFICATES,
  SAMPLE_DATE_OF_BIRTH,
  type LicenceRecord,
} from '../servers/sampleLicences';
import { FUNCTIONS_URL, PORTS, STAND_INS_URL } from '../stackConfig';
import type { StackOptions } from '.';

function formatLicence({
  number,
  surname,
  validFrom,
  validTo,
  stampPurchased,
}: LicenceRecord): string {
  return `  ${number}  ${surname.padEnd(7)} ${validFrom} to ${validTo}${stampPurchased ? '' : ', no stamp'}`;
}

function formatAppInstructions({ expo, lan }: StackOptions): string {
  if (!expo) return '  App        npx expo start dev --localhost';
  const phoneInstructions = lan
    ? 'scan the QR code below with Expo Go (iPhone: first `npx expo login` as its user)'
    : 'run `npm run dev:lan` and scan its QR code with Expo Go';
  return `  Phone      ${phoneInstructions}\n  Browser    http://localhost:${PORTS.expo}`;
}

export function formatInstructions(options: StackOptions): string {
  return `
The Saltchuck backend is ready. Ctrl-C stops everything.

${formatAppInstructions(options)}
  Inbox      ${STAND_INS_URL}/inbox (sign-in codes are also printed here)
  Functions  ${FUNCTIONS_URL}
  Logs       firebase-debug.log

Test logins (any other address creates an account)
  ${TEST_LOGINS.newUser.padEnd(19)} no licence or trips
  ${TEST_LOGINS.angler.padEnd(19)} two seasons of licences, trips and surveys
  ${TEST_LOGINS.guide.padEnd(19)} due, overdue, failed and submitted trips

Sample licences (date of birth ${SAMPLE_DATE_OF_BIRTH})
${Object.values(getSampleLicences()).map(formatLicence).join('\n')}

Sample guide certificate
  ${SAMPLE_CERTIFICATES.spareNumber}    ${SAMPLE_CERTIFICATES.surname}
`;
}
