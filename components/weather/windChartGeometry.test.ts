import { buildWeather } from '@saltchuck/domain/testing';

import { computeWindChart } from './windChartGeometry';

const size = { width: 470, height: 64 };

describe('computeWindChart', () => {
  it('splits only the series that has a missing value', () => {
    const { hourly } = buildWeather();
    delete hourly[10].windKn;

    const { windLine, gustLine } = computeWindChart(hourly, size);

    expect(windLine.match(/M/g)).toHaveLength(2);
    expect(gustLine.match(/M/g)).toHaveLength(1);
  });

  it('starts each day at midnight in British Columbia', () => {
    const { hourly } = buildWeather({ fetchedAt: '2026-08-15T16:00:00.000Z' });

    const { days } = computeWindChart(hourly, size);

    expect(days.map(({ x }) => Math.round(x))).toEqual([0, 150, 390]);
  });
});
