import { buildSurveyAssignment } from '../testing/builders';
import { getSurveyState } from './state';

describe('getSurveyState', () => {
  const assignment = buildSurveyAssignment({
    periodStart: '2026-07-01',
    openAt: '2026-08-01T07:00:00Z',
    closeAt: '2026-08-20T06:59:59Z',
  });

  it.each([
    ['2026-07-01T06:59:59Z', 'upcoming'],
    ['2026-07-01T07:00:00Z', 'reportingActive'],
    ['2026-08-01T07:00:00Z', 'open'],
    ['2026-08-20T06:59:59Z', 'open'],
    ['2026-08-20T07:00:00Z', 'missed'],
  ])('at %s returns %s', (instant, expected) => {
    expect(getSurveyState(assignment, new Date(instant))).toBe(expected);
  });

  it('treats a null submittedAt as absent', () => {
    expect(getSurveyState({ ...assignment, submittedAt: null }, new Date('2026-08-05'))).toBe(
      'open',
    );
  });

  it('keeps completed after closeAt', () => {
    expect(getSurveyState({ ...assignment, state: 'completed' }, new Date('2027-01-01'))).toBe(
      'completed',
    );
  });
});
