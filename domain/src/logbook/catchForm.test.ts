import {
  buildCatch,
  buildContent,
  buildRegulation,
  buildTrip,
  buildUuid,
} from '../testing/builders';
import {
  convertCatchToDraft,
  createCatchDraft,
  findResumableDraft,
  type CatchDraft,
} from './catchDraft';
import { createCatchFormSchema, resolveCatchDraft, type CatchFormContext } from './catchForm';
import { recordFix } from './catchPin';

/** 9:00 a.m. in British Columbia. */
const now = new Date('2026-08-15T16:00:00Z');
const content = buildContent({
  regulations: [buildRegulation({ speciesId: 'coho', wildDailyLimit: 0 })],
});

function buildDraft(overrides: Partial<CatchDraft> = {}): CatchDraft {
  const options = { trip: undefined, now, createId: () => buildUuid(1), speciesId: 'chinook' };
  return { ...createCatchDraft(options), ...overrides };
}

function buildContext(overrides: Partial<CatchFormContext> = {}): CatchFormContext {
  return {
    content,
    savedTrip: buildTrip(),
    savedCatch: undefined,
    enhancedOptIn: false,
    ...overrides,
  };
}

function buildFix(lat: number, lon: number, accuracyM = 10) {
  return recordFix(content, { lat, lon, accuracyM }, now);
}

function listInvalidFields(draft: CatchDraft, context = buildContext()) {
  const { error } = createCatchFormSchema(context, now).safeParse(draft);
  return error?.issues.flatMap(({ path }) => path) ?? [];
}

describe('createCatchFormSchema', () => {
  it.each([
    ['speciesId', ''],
    ['count', ''],
    ['count', '0'],
    ['count', '100'],
    ['lengthCm', '0.5'],
    ['lengthCm', '301'],
    ['weightKg', '0'],
    ['weightKg', '1e2'],
    ['time', '09:01'],
    ['depthM', '1001'],
  ])('rejects %s "%s"', (fieldName, text) => {
    const context = buildContext({ enhancedOptIn: true });

    expect(listInvalidFields(buildDraft({ [fieldName]: text }), context)).toEqual([fieldName]);
  });

  it('accepts the boundary values', () => {
    expect(listInvalidFields(buildDraft({ count: '99', lengthCm: '300', time: '09:00' }))).toEqual(
      [],
    );
  });

  it('ignores depthM while the enhanced section is hidden', () => {
    expect(listInvalidFields(buildDraft({ depthM: 'x' }))).toEqual([]);
  });

  it('requires tripLocation for a new trip when the fix is on a boundary', () => {
    const draft = buildDraft({ fix: buildFix(49.0001, -123.9) });

    expect(listInvalidFields(draft, buildContext({ savedTrip: undefined }))).toEqual([
      'tripLocation',
    ]);
  });
});

describe('resolveCatchDraft pin', () => {
  const fix = buildFix(49.2, -123.9);

  it('is the fix when it is inside the area of a trip dated today', () => {
    const { pin } = resolveCatchDraft(buildDraft({ fix }), buildContext());

    expect(pin).toEqual({ lat: 49.2, lon: -123.9, areaId: '17', subareaId: '17-1' });
  });

  it.each([
    ['the trip is back-dated', { fix }, { date: '2026-08-14' }],
    ['the catch time is 16 minutes earlier', { fix, time: '08:44' }, {}],
    ['the fix is in another area', { fix }, { areaId: '18' }],
    ['the fix is coarse', { fix: buildFix(49.2, -123.9, 500) }, {}],
    ['the user removed it', { fix, pin: {} }, {}],
  ])('is empty when %s', (_condition, draftOverrides, tripOverrides) => {
    const context = buildContext({ savedTrip: buildTrip(tripOverrides) });

    expect(resolveCatchDraft(buildDraft(draftOverrides), context).pin).toEqual({});
  });

  it('keeps the subarea of the trip on a boundary', () => {
    const draft = buildDraft({ fix: buildFix(49.2, -123.7501) });
    const context = buildContext({ savedTrip: buildTrip({ subareaId: '17-2' }) });

    expect(resolveCatchDraft(draft, context).pin.subareaId).toBe('17-2');
  });
});

describe('resolveCatchDraft of a saved catch after an opt-out', () => {
  const savedCatch = buildCatch({
    lengthCm: 74.5,
    lat: 49.2,
    lon: -123.9,
    areaId: '17',
    origin: 'hatchery',
    photoKey: 'photo.jpg',
    enhanced: { adiposeClipped: 'yes', depthM: 0, gear: 'mooch', scaleSample: true },
  });
  const draft = convertCatchToDraft(savedCatch, buildTrip());

  it.each([
    ['with', content],
    ['without', undefined],
  ])('keeps every field %s content', (_label, phoneContent) => {
    const { updatedAt, ...expectedFields } = savedCatch;
    const context = buildContext({ savedCatch, content: phoneContent });

    expect(resolveCatchDraft(draft, context).catchFields).toEqual(expectedFields);
  });

  it('drops enhanced and origin when the species becomes lingcod', () => {
    const { catchFields } = resolveCatchDraft(
      { ...draft, speciesId: 'lingcod' },
      buildContext({ savedCatch }),
    );

    expect(catchFields).toMatchObject({ enhanced: undefined, origin: undefined });
  });
});

describe('resolveCatchDraft origin', () => {
  it('ignores an answer that was given for another species', () => {
    const savedCatch = buildCatch({ speciesId: 'lingcod' });
    const draft = buildDraft({ speciesId: 'lingcod', adiposeClipped: 'yes' });

    const { catchFields } = resolveCatchDraft(draft, buildContext({ savedCatch }));

    expect(catchFields.origin).toBeUndefined();
  });
});

describe('findResumableDraft', () => {
  const newDraft = buildDraft({ speciesId: '' });

  it('ignores a draft of an earlier date', () => {
    expect(
      findResumableDraft([buildDraft({ tripDate: '2026-08-14' })], newDraft, []),
    ).toBeUndefined();
  });

  it('ignores a draft that edits a saved catch', () => {
    const savedCatch = buildCatch();

    expect(
      findResumableDraft([buildDraft({ id: savedCatch.id })], newDraft, [savedCatch]),
    ).toBeUndefined();
  });
});
