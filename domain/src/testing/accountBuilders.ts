import type { Licence, SurveyAssignment, User } from '..';
import { DEFAULT_INSTANT } from './defaultInstant';

export function buildUser(overrides: Partial<User> = {}): User {
  return {
    id: 'user-1',
    email: 'morgan@example.com',
    role: 'angler',
    enhancedOptIn: false,
    createdAt: DEFAULT_INSTANT,
    ...overrides,
  };
}

export function buildLicence(overrides: Partial<Licence> = {}): Licence {
  return {
    id: 'licence-1',
    userId: 'user-1',
    number: '2648109357',
    holderName: 'Morgan Reid',
    validFrom: '2026-04-01',
    validTo: '2027-03-31',
    stampSeason: '2026-27',
    stampPurchased: true,
    verificationCode: 'VERIFY-2648109357',
    fetchedAt: DEFAULT_INSTANT,
    ...overrides,
  };
}

export function buildSurveyAssignment(overrides: Partial<SurveyAssignment> = {}): SurveyAssignment {
  return {
    id: 'assignment-1',
    userId: 'user-1',
    periodStart: '2026-07-01',
    periodEnd: '2026-07-31',
    openAt: '2026-08-01T07:00:00.000Z',
    closeAt: '2026-08-20T06:59:59.999Z',
    state: 'upcoming',
    ...overrides,
  };
}
