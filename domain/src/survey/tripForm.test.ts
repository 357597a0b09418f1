import { surveyTripFormSchema } from './tripForm';

function parseForm({ areaId = '17', kept = '0', released = '0' }) {
  return surveyTripFormSchema.safeParse({
    id: 'trip-1',
    date: '2026-07-04',
    location: { areaId },
    catches: [{ speciesId: 'coho', kept, released }],
  });
}

it('parses a blank count as 0', () => {
  expect(parseForm({ kept: ' ', released: '125' }).data.catches).toEqual([
    { speciesId: 'coho', kept: 0, released: 125 },
  ]);
});

it('omits a species whose counts are both 0', () => {
  expect(parseForm({ kept: '0', released: '0' }).data.catches).toEqual([]);
});

it.each(['1.5', '-1', '10000', 'two'])('rejects the count %s', (kept) => {
  expect(parseForm({ kept }).error.issues).toMatchObject([{ path: ['catches', 0, 'kept'] }]);
});

it.each(['', '0', '1.7'])('rejects the areaId "%s"', (areaId) => {
  expect(parseForm({ areaId }).error?.issues).toMatchObject([{ path: ['location'] }]);
});
