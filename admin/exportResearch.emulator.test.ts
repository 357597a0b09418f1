import { readFileSync } from 'node:fs';

import { exportResearch } from './exportResearch';
import { writeTemporaryFile } from './testing/files';
import { setUpFirestore } from './testing/firestore';

const firestore = setUpFirestore('demo-admin-research');
const outputPath = writeTemporaryFile('research.csv', '');
const enhanced = {
  adiposeClipped: 'yes',
  gear: 'troll',
  scaleSample: false,
  sharedAt: '2026-08-16T00:00:00.000Z',
};
const record = {
  ...enhanced,
  participantId: 'a1b2',
  date: '2026-08-15',
  areaId: '17',
  speciesId: 'coho',
  disposition: 'kept',
  count: 1,
};

async function saveRecords(recordCount, overrides = {}) {
  const batch = firestore.batch();
  for (let index = 0; index < recordCount; index++) {
    batch.set(firestore.doc(`users/user-1/catches/catch-${index}`), { enhanced });
    batch.set(firestore.doc(`users/user-1/researchRecords/catch-${index}`), {
      ...record,
      ...overrides,
    });
  }
  await batch.commit();
}

describe('exportResearch', () => {
  it('writes only the fields of researchRecordSchema', async () => {
    await saveRecords(1, { hatcheryMark: '=1+1', lat: 49.2, notes: 'Private' });

    await exportResearch(firestore, outputPath);

    expect(readFileSync(outputPath, 'utf8').split('\r\n')).toEqual([
      'participant_id,date,area_id,subarea_id,species_id,disposition,count,length_cm,weight_kg,adipose_clipped,hatchery_mark,depth_m,gear,scale_sample,shared_at',
      "a1b2,2026-08-15,17,,coho,kept,1,,,yes,'=1+1,,troll,false,2026-08-16T00:00:00.000Z",
      '',
    ]);
  });

  it('reads every page', async () => {
    await saveRecords(201);

    expect(await exportResearch(firestore, outputPath)).toBe(201);
  });

  it.each([
    ['a deleted catch', 'users/user-1/catches/catch-0', { enhanced, deletedAt: enhanced.sharedAt }],
    ['a catch without enhanced data', 'users/user-1/catches/catch-0', {}],
    ['a user with a deletion request', 'deletionRequests/user-1', { status: 'pending' }],
  ])('omits the record of %s', async (_, documentPath, data) => {
    await saveRecords(1);
    await firestore.doc(documentPath).set(data);

    expect(await exportResearch(firestore, outputPath)).toBe(0);
  });
});
