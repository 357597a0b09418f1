import { assertSuccessStatus } from '../common/upstream';

/** Environment Canada's usage policy asks for a meaningful User-Agent. */
const HEADERS = { 'User-Agent': 'Saltchuck/1.0 (marine weather for sport fishing)' };

/** Keeps the query parameters of `baseUrl`, such as an API key, and adds `query`. */
export async function fetchProvider(
  baseUrl: string,
  query: Record<string, string | number>,
  signal: AbortSignal,
): Promise<Response> {
  const url = new URL(baseUrl);
  for (const [name, value] of Object.entries(query)) url.searchParams.set(name, String(value));
  const response = await fetch(url, { headers: HEADERS, signal });
  assertSuccessStatus(response);
  return response;
}
