import { mergeConditions, parseConditions, parseWaves } from './parseOpenMeteo';

const FIRST_HOUR = '2027-01-08T19:00:00.000Z';
const SECOND_HOUR = '2027-01-08T20:00:00.000Z';

function buildResponse(name, unit, values) {
  return {
    hourly_units: { time: 'unixtime', [name]: unit },
    hourly: { time: [1799434800, 1799438400], [name]: values },
  };
}

describe('parseConditions', () => {
  it('keeps zero and omits null', () => {
    expect(parseConditions(buildResponse('wind_speed_10m', 'kn', [0, null])).hourly).toStrictEqual([
      { time: FIRST_HOUR, windKn: 0 },
      { time: SECOND_HOUR },
    ]);
  });

  it('omits a series in an unexpected unit', () => {
    const { hourly } = parseConditions(buildResponse('wind_speed_10m', 'km/h', [20, 30]));

    expect(hourly).toStrictEqual([{ time: FIRST_HOUR }, { time: SECOND_HOUR }]);
  });

  it('reads the current temperature and weather code', () => {
    const { current } = parseConditions({
      ...buildResponse('precipitation', 'mm', [0, 0]),
      current_units: { temperature_2m: '°C', weather_code: 'wmo code' },
      current: { time: 1799434800, interval: 900, temperature_2m: -1.5, weather_code: 61 },
    });

    expect(current).toEqual({ time: FIRST_HOUR, temperatureC: -1.5, weatherCode: 61 });
  });

  it('throws for an error body', () => {
    expect(() => parseConditions({ error: true, reason: 'Limit exceeded' })).toThrow();
  });
});

describe('parseWaves', () => {
  it.each([[[0, 0]], [[null, null]]])('treats the series %j as no data', (values) => {
    expect(parseWaves(buildResponse('wave_height', 'm', values))).toEqual({ hourly: [] });
  });

  it('keeps a zero beside positive heights', () => {
    const { hourly } = parseWaves(buildResponse('wave_height', 'm', [0, 0.4]));

    expect(hourly.map(({ waveHeightM }) => waveHeightM)).toEqual([0, 0.4]);
  });
});

describe('mergeConditions', () => {
  it('joins series with different start hours by time', () => {
    const forecast = { hourly: [{ time: SECOND_HOUR, windKn: 12 }] };
    const waves = parseWaves(buildResponse('wave_height', 'm', [0.3, 0.4]));

    expect(mergeConditions(forecast, waves).hourly).toEqual([
      { time: FIRST_HOUR, waveHeightM: 0.3 },
      { time: SECOND_HOUR, windKn: 12, waveHeightM: 0.4 },
    ]);
  });
});
