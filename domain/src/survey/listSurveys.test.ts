import { buildSurveyAssignment } from '../testing/builders';
import { listSurveys } from './listSurveys';

describe('listSurveys', () => {
  it('orders unfinished surveys by urgency, then finished ones newest first', () => {
    const future = { openAt: '2026-11-01T07:00:00.000Z', closeAt: '2026-11-20T07:00:00.000Z' };
    const assignments = [
      buildSurveyAssignment({ closeAt: '2026-08-02T07:00:00.000Z', state: 'completed' }),
      buildSurveyAssignment({ closeAt: '2026-08-03T07:00:00.000Z' }),
      buildSurveyAssignment({ ...future, periodStart: '2026-10-01' }),
      buildSurveyAssignment({ ...future, periodStart: '2026-08-01' }),
      buildSurveyAssignment(),
    ];

    const surveys = listSurveys(assignments, new Date('2026-08-15T16:00:00Z'));

    expect(surveys.map(({ state }) => state)).toEqual([
      'open',
      'reportingActive',
      'upcoming',
      'missed',
      'completed',
    ]);
  });
});
