import { defineInt, defineSecret, defineString } from 'firebase-functions/params';

export const hashKey = defineSecret('HASH_KEY');
export const smtpUrl = defineSecret('SMTP_URL');
export const licensingApiKey = defineSecret('LICENSING_API_KEY');
export const reportingApiKey = defineSecret('REPORTING_API_KEY');

export const mailFrom = defineString('MAIL_FROM');
export const licensingUrl = defineString('LICENSING_URL');
export const reportingUrl = defineString('REPORTING_URL');

export const openMeteoForecastUrl = defineString('OPEN_METEO_FORECAST_URL', {
  default: 'https://api.open-meteo.com/v1/forecast',
});
export const openMeteoMarineUrl = defineString('OPEN_METEO_MARINE_URL', {
  default: 'https://marine-api.open-meteo.com/v1/marine',
});
export const environmentCanadaUrl = defineString('ENVIRONMENT_CANADA_URL', {
  default: 'https://api.weather.gc.ca',
});

export const upstreamTimeoutMs = defineInt('UPSTREAM_TIMEOUT_MS', { default: 8000 });
export const hourlyLimitPerIp = defineInt('HOURLY_LIMIT_PER_IP', { default: 100 });
