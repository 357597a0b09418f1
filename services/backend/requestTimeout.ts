export const REQUEST_TIMEOUT_MS = 20_000;
