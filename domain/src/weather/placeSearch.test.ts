import { searchPlaces } from './placeSearch';

const places = ['Port Hardy', 'Hardy Bay', 'Bamfield'].map((name) => ({
  name,
  lat: 50,
  lon: -127,
}));

describe('searchPlaces', () => {
  it.each([
    ['', ['Bamfield', 'Hardy Bay', 'Port Hardy']],
    [' HARDY', ['Hardy Bay', 'Port Hardy']],
  ])('orders the matches of %j', (text, expectedNames) => {
    expect(searchPlaces(places, text).map(({ name }) => name)).toEqual(expectedNames);
  });
});
