import { LOOPBACK_HOST, PORTS, STAND_INS_URL } from '../stackConfig';

export const FUNCTION_PARAMETERS = {
  MAIL_FROM: 'Saltchuck <sign-in@example.com>',
  LICENSING_URL: `${STAND_INS_URL}/licensing`,
  REPORTING_URL: `${STAND_INS_URL}/reporting`,
  OPEN_METEO_FORECAST_URL: `${STAND_INS_URL}/open-meteo/v1/forecast`,
  OPEN_METEO_MARINE_URL: `${STAND_INS_URL}/open-meteo/v1/marine`,
  ENVIRONMENT_CANADA_URL: `${STAND_INS_URL}/environment-canada`,
  UPSTREAM_TIMEOUT_MS: 5000,
  // Every local client shares one address.
  HOURLY_LIMIT_PER_IP: 100_000,
};

export const FUNCTION_SECRETS = {
  HASH_KEY: 'dev-hash-key',
  SMTP_URL: `smtp://${LOOPBACK_HOST}:${PORTS.smtp}`,
  LICENSING_API_KEY: 'dev-licensing-key',
  REPORTING_API_KEY: 'dev-reporting-key',
};
