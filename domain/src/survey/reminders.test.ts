import { buildSurveyAssignment } from '../testing/builders';
import { planReminders } from './reminders';

function listPlan(now, serverStates, overrides = {}) {
  const serverReminders = serverStates.map((state) => ({ id: `assignment-1:${state}` }));
  return planReminders([buildSurveyAssignment(overrides)], serverReminders, new Date(now)).map(
    ({ state, time }) => [state, time?.toISOString()],
  );
}

describe('planReminders', () => {
  it('plans the server reminder immediately and each later transition', () => {
    expect(listPlan('2026-06-01T00:00:00Z', ['upcoming'])).toEqual([
      ['upcoming', undefined],
      ['reportingActive', '2026-07-01T15:00:00.000Z'],
      ['open', '2026-08-01T15:00:00.000Z'],
      ['missed', '2026-08-20T15:00:00.000Z'],
    ]);
  });

  it.each([
    ['00:00', '2026-08-01T07:00:00.000Z', '2026-08-01T15:00:00.000Z'],
    ['12:30', '2026-08-01T19:30:00.000Z', '2026-08-01T19:30:00.000Z'],
    ['23:00', '2026-08-02T06:00:00.000Z', '2026-08-02T15:00:00.000Z'],
  ])('schedules a transition at %s between 08:00 and 21:00', (_clockTime, openAt, expectedTime) => {
    expect(listPlan('2026-07-15T00:00:00Z', [], { openAt })[0]).toEqual(['open', expectedTime]);
  });

  it('plans a deferred reminder immediately once its transition has passed', () => {
    expect(listPlan('2026-08-01T12:00:00Z', [])[0]).toEqual(['open', undefined]);
  });

  it('omits server reminders of earlier states', () => {
    expect(listPlan('2026-08-15T00:00:00Z', ['upcoming', 'reportingActive', 'open'])).toEqual([
      ['open', undefined],
      ['missed', '2026-08-20T15:00:00.000Z'],
    ]);
  });

  it('omits reportingActive when the survey opens as its period starts', () => {
    expect(listPlan('2026-06-01T00:00:00Z', [], { openAt: '2026-07-01T07:00:00.000Z' })).toEqual([
      ['open', '2026-07-01T15:00:00.000Z'],
      ['missed', '2026-08-20T15:00:00.000Z'],
    ]);
  });

  it('plans no transition for a submitted survey', () => {
    const overrides = { submittedAt: '2026-08-15T00:00:00.000Z' };

    expect(listPlan('2026-08-15T00:00:01Z', ['open', 'completed'], overrides)).toEqual([
      ['completed', undefined],
    ]);
  });

  it('plans nothing more than one day after closeAt', () => {
    expect(listPlan('2026-08-21T07:00:00Z', ['open', 'missed'])).toEqual([]);
  });
});
