import {
  addDays,
  countDaysBetween,
  getFisheryInstant,
  getLicenceStatus,
  getSeason,
  getSurveyState,
} from '@saltchuck/domain';

import { getSampleLicences } from '../servers/sampleLicences';
import { buildSurveys } from './surveys';

const LEAP_YEAR_DATES = Array.from({ length: 366 }, (_, index) => addDays('2028-01-01', index));

describe('on every date of a leap year', () => {
  it.each([
    ['valid', 'valid'],
    ['endingSoon', 'valid'],
    ['oneDay', 'valid'],
    ['fiveDay', 'valid'],
    ['lastSeason', 'expired'],
    ['nextSeason', 'notYetValid'],
  ])('the %s sample licence is %s', (name, expectedStatus) => {
    const statuses = LEAP_YEAR_DATES.map((date) =>
      getLicenceStatus(getSampleLicences(date)[name], date),
    );

    expect(new Set(statuses)).toEqual(new Set([expectedStatus]));
  });

  it('the fiveDay sample licence spans five days of one season', () => {
    for (const date of LEAP_YEAR_DATES) {
      const { validFrom, validTo } = getSampleLicences(date).fiveDay;

      expect(countDaysBetween(validFrom, validTo)).toBe(4);
      expect(getSeason(validFrom)).toBe(getSeason(validTo));
    }
  });

  it('the stored state of each seeded survey equals its derived state', () => {
    for (const date of LEAP_YEAR_DATES) {
      for (const assignment of buildSurveys('user-1', date).surveyAssignments) {
        expect(getSurveyState(assignment, getFisheryInstant(date))).toBe(assignment.state);
      }
    }
  });
});
