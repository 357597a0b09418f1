import withAsyncStorageSize from './withAsyncStorageSize';

const otherProperty = { type: 'property', key: 'hermesEnabled', value: 'true' };
const sizeProperty = { type: 'property', key: 'AsyncStorage_db_size_in_MB', value: '200' };

async function applyPlugin(properties) {
  const config = withAsyncStorageSize({ name: 'app', slug: 'app' }, { sizeInMegabytes: 200 });
  const { modResults } = await config.mods.android.gradleProperties({
    ...config,
    modResults: properties,
    modRequest: {},
  });
  return modResults;
}

it('appends the database size to gradle.properties', async () => {
  expect(await applyPlugin([otherProperty])).toEqual([otherProperty, sizeProperty]);
});

it('replaces the size from a previous prebuild', async () => {
  expect(await applyPlugin([{ ...sizeProperty, value: '6' }])).toEqual([sizeProperty]);
});
