const SKY_CODE_RANGES = [
  { sky: 'clear', minCode: 0, maxCode: 1 },
  { sky: 'partlyCloudy', minCode: 2, maxCode: 2 },
  { sky: 'overcast', minCode: 3, maxCode: 3 },
  { sky: 'fog', minCode: 45, maxCode: 48 },
  { sky: 'drizzle', minCode: 51, maxCode: 55 },
  { sky: 'freezingDrizzle', minCode: 56, maxCode: 57 },
  { sky: 'rain', minCode: 61, maxCode: 65 },
  { sky: 'freezingRain', minCode: 66, maxCode: 67 },
  { sky: 'snow', minCode: 71, maxCode: 77 },
  { sky: 'showers', minCode: 80, maxCode: 82 },
  { sky: 'snow', minCode: 85, maxCode: 86 },
  { sky: 'thunderstorm', minCode: 95, maxCode: 99 },
] as const;

type SkyCondition = (typeof SKY_CODE_RANGES)[number]['sky'];

/** Returns `undefined` for a `weatherCode` that is not a known WMO interpretation code. */
export function getSkyCondition(weatherCode: number): SkyCondition | undefined {
  return SKY_CODE_RANGES.find(
    ({ minCode, maxCode }) => minCode <= weatherCode && weatherCode <= maxCode,
  )?.sky;
}
