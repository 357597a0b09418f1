import { z } from 'zod';

import { isoInstantSchema, positionSchema } from '../common';

/** A value that the provider did not supply is absent, never 0. */
const hourlyConditionsSchema = z.object({
  time: isoInstantSchema,
  windKn: z.number().optional(),
  gustKn: z.number().optional(),
  /** The direction that the wind blows from. */
  windDirectionDegrees: z.number().optional(),
  waveHeightM: z.number().optional(),
  precipitationMm: z.number().optional(),
  temperatureC: z.number().optional(),
  /** A WMO weather interpretation code. */
  weatherCode: z.int().optional(),
});
export type HourlyConditions = z.infer<typeof hourlyConditionsSchema>;

const marineWarningSchema = z.object({
  /** Environment Canada's wording, such as `Gale warning`. */
  name: z.string(),
  /** The marine area or the part of it that the warning covers. */
  locationName: z.string(),
});
export type MarineWarning = z.infer<typeof marineWarningSchema>;

const marineForecastSchema = z.object({
  areaName: z.string(),
  issuedAt: isoInstantSchema,
  /** One entry for each part of the area that has its own forecast. */
  locations: z.array(z.object({ name: z.string(), text: z.string() })),
});
export type MarineForecast = z.infer<typeof marineForecastSchema>;

/** Each source fails independently: its fields are then absent, and `hourly` can be empty. */
export const weatherSchema = positionSchema.extend({
  fetchedAt: isoInstantSchema,
  current: hourlyConditionsSchema.optional(),
  hourly: z.array(hourlyConditionsSchema),
  marineForecast: marineForecastSchema.optional(),
  /** Empty when no warning is in effect; absent when the warnings could not be fetched. */
  warnings: z.array(marineWarningSchema).optional(),
  synopsis: z.string().optional(),
  synopsisIssued: isoInstantSchema.optional(),
});
export type Weather = z.infer<typeof weatherSchema>;
