import { buildSurveyAssignment } from '../testing/builders';
import { planReminders } from './reminders';

function listPlan(now, serverStates, overrides = {}) {
  const serverReminders = serverStates.map((state) => ({ id: `assignment-1:${state}` }));
  return planReminders([buildSurveyAssignment(overrides)], serverReminders, new Date(now)).map(
    ({ state, time }) => [state, time?.toISOString()],
  );
}

describe('planReminders', () => {
  it('plans the server reminder immediately and each later transition at its time', () => {
    expect(listPlan('2026-06-01T00:00:00Z', ['upcoming'])).toEqual([
      ['upcoming', undefined],
      ['reportingActive', '2026-07-01T07:00:00.000Z'],
      ['open', '2026-08-01T07:00:00.000Z'],
      ['missed', '2026-08-20T07:00:00.000Z'],
    ]);
  });

  it('omits server reminders of earlier states', () => {
    expect(listPlan('2026-08-15T00:00:00Z', ['upcoming', 'reportingActive', 'open'])).toEqual([
      ['open', undefined],
      ['missed', '2026-08-20T07:00:00.000Z'],
    ]);
  });

  it('omits reportingActive when the survey opens as its period starts', () => {
    expect(listPlan('2026-06-01T00:00:00Z', [], { openAt: '2026-07-01T07:00:00.000Z' })).toEqual([
      ['open', '2026-07-01T07:00:00.000Z'],
      ['missed', '2026-08-20T07:00:00.000Z'],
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
