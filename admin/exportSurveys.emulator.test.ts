import { readFileSync } from 'node:fs';

import { exportSurveys } from './exportSurveys';
import { writeTemporaryFile } from './testing/files';
import { setUpFirestore } from './testing/firestore';

const firestore = setUpFirestore('demo-admin-survey-answers');
const outputPath = writeTemporaryFile('surveys.csv', '');
const trip = { date: '2026-07-04', areaId: '17', catches: [] };
const catches = [
  { speciesId: 'coho', kept: 1, released: 2 },
  { speciesId: 'pink', kept: 0, released: 3 },
];

describe('exportSurveys', () => {
  it.each([
    ['an answer without trips', [], ['a1,2026-08-02T00:00:00Z,,,,,,,']],
    ['a trip without catches', [trip], ['a1,2026-08-02T00:00:00Z,1,2026-07-04,17,,,,']],
    [
      'each species of a trip',
      [{ ...trip, catches }],
      [
        'a1,2026-08-02T00:00:00Z,1,2026-07-04,17,,coho,1,2',
        'a1,2026-08-02T00:00:00Z,1,2026-07-04,17,,pink,0,3',
      ],
    ],
  ])('writes one row for %s', async (_description, trips, expectedRows) => {
    await firestore
      .doc('users/user-1/surveyAnswers/a1')
      .set({ assignmentId: 'a1', submittedAt: '2026-08-02T00:00:00Z', trips });

    await exportSurveys(firestore, outputPath);

    expect(readFileSync(outputPath, 'utf8').trim().split('\r\n')).toEqual([
      'assignment_id,submitted_at,trip_number,date,area_id,subarea_id,species_id,kept,released',
      ...expectedRows,
    ]);
  });
});
