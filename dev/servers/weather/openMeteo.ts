import { range } from 'es-toolkit/math';
import { mapValues, pickBy } from 'es-toolkit/object';
import { Router, type Request } from 'express';
import { z } from 'zod';

import { createHandler, type Reply } from '../faults';
import { simulateWeather, UNITS } from './simulation';

const HOUR_SECONDS = 3600;
const CURRENT_INTERVAL_SECONDS = 900;

const requestedUnitsSchema = z
  .string()
  .transform((names) => pickBy(UNITS, (_unit, name) => names.split(',').includes(name)));

const querySchema = z.object({
  latitude: z.coerce.number(),
  longitude: z.coerce.number(),
  current: requestedUnitsSchema,
  hourly: requestedUnitsSchema,
  forecast_hours: z.coerce.number().max(384),
  timeformat: z.literal('unixtime'),
});

function getIntervalStart(intervalSeconds: number): number {
  return Math.floor(Date.now() / 1000 / intervalSeconds) * intervalSeconds;
}

function getForecast(request: Request): Reply {
  const query = querySchema.safeParse(request.query);
  if (!query.success)
    return { status: 400, body: { error: true, reason: z.prettifyError(query.error) } };

  const { latitude, longitude, current, hourly, forecast_hours } = query.data;
  const getValue = (name: keyof typeof UNITS, epochSeconds: number): number | null =>
    simulateWeather({ lat: latitude, lon: longitude }, epochSeconds * 1000)[name];
  const currentTime = getIntervalStart(CURRENT_INTERVAL_SECONDS);
  const firstHour = getIntervalStart(HOUR_SECONDS);
  const times = range(forecast_hours).map((index) => firstHour + index * HOUR_SECONDS);
  const body = {
    latitude,
    longitude,
    utc_offset_seconds: 0,
    timezone: 'GMT',
    elevation: 0,
    current_units: { time: 'unixtime', interval: 'seconds', ...current },
    current: {
      time: currentTime,
      interval: CURRENT_INTERVAL_SECONDS,
      ...mapValues(current, (_unit, name) => getValue(name, currentTime)),
    },
    hourly_units: { time: 'unixtime', ...hourly },
    hourly: {
      time: times,
      ...mapValues(hourly, (_unit, name) => times.map((time) => getValue(name, time))),
    },
  };
  return { status: 200, body };
}

export const openMeteoRouter = Router()
  .get('/open-meteo/v1/forecast', createHandler('forecast', getForecast))
  .get('/open-meteo/v1/marine', createHandler('waves', getForecast));
