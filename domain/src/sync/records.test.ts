import { buildCatch } from '../testing/builders';
import { createSyncedRecord, editRecord, mergeRecord } from './records';

const syncedVersion = buildCatch({ count: 1, updatedAt: '2026-08-15T16:00:00.000Z' });
const firstEdit = buildCatch({ count: 2, updatedAt: '2026-08-15T17:00:00.000Z' });
const secondEdit = buildCatch({ count: 3, updatedAt: '2026-08-15T18:00:00.000Z' });
const record = editRecord(editRecord(createSyncedRecord(syncedVersion), firstEdit), secondEdit);

describe('mergeRecord', () => {
  it('stays pending without a conflict when the server holds an earlier local edit', () => {
    expect(mergeRecord(record, firstEdit)).toMatchObject({
      current: { count: 3 },
      isPending: true,
      otherVersions: [],
    });
  });

  it('flags other content with the updatedAt of an earlier local edit', () => {
    expect(mergeRecord(record, { ...firstEdit, count: 9 }).otherVersions).toMatchObject([
      { count: 9 },
    ]);
  });

  it('reports no conflict when both phones made the same edit', () => {
    const serverVersion = {
      lengthCm: undefined,
      ...secondEdit,
      updatedAt: '2026-08-15T17:30:00.000Z',
    };

    expect(mergeRecord(record, serverVersion)).toMatchObject({
      isPending: false,
      otherVersions: [],
    });
  });

  it('keeps an unresolved version when a second conflict occurs', () => {
    const conflictedRecord = mergeRecord(record, { ...firstEdit, count: 8 });

    expect(mergeRecord(conflictedRecord, { ...secondEdit, count: 9 }).otherVersions).toMatchObject([
      { count: 8 },
      { count: 3 },
    ]);
  });
});
