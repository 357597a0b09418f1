import { initializeApp } from 'firebase/app';
import { getFunctions } from 'firebase/functions';

import { createFunctionCaller } from './callFunction';

const functions = getFunctions(initializeApp({ projectId: 'demo-test' }));
const callFunction = createFunctionCaller(() => ({
  functions,
  functionsUrl: 'https://functions.invalid',
}));
const fetchMock = jest.fn();
globalThis.fetch = fetchMock;

function mockResponse(status, body) {
  fetchMock.mockResolvedValue(new Response(body, { status }));
}

beforeEach(() => jest.useFakeTimers());

it('returns a valid response', async () => {
  const result = { requestedAt: '2026-08-15T16:00:00.000Z' };
  mockResponse(200, JSON.stringify({ result }));

  expect(await callFunction('requestAccountDeletion', {})).toEqual(result);
});

it('omits an undefined property from the request', async () => {
  mockResponse(200, '{"result":{}}');

  await callFunction('unlinkLicence', { licenceId: 'licence-1', note: undefined });

  expect(fetchMock.mock.lastCall[1].body).toBe('{"data":{"licenceId":"licence-1"}}');
});

it.each([
  [404, 'NOT_FOUND', { reason: 'licenceNotFound' }],
  [429, 'RESOURCE_EXHAUSTED', { reason: 'rateLimited', retryAfterSeconds: 90 }],
])('rejects with the details of a %i refusal', async (httpStatus, status, details) => {
  mockResponse(httpStatus, JSON.stringify({ error: { status, details } }));

  await expect(callFunction('refreshLicence', { licenceId: 'licence-1' })).rejects.toMatchObject(
    details,
  );
});

it.each([
  ['a 404 without details', 404, 'Not Found'],
  ['a 200 with an HTML body', 200, '<html>Wi-Fi login</html>'],
  ['a result that fails its schema', 200, '{"result":{"id":5}}'],
])('rejects with reason unreachable for %s', async (_description, httpStatus, body) => {
  mockResponse(httpStatus, body);

  await expect(callFunction('refreshLicence', { licenceId: 'licence-1' })).rejects.toMatchObject({
    reason: 'unreachable',
  });
});

it('rejects with reason unreachable after the 20 s timeout', async () => {
  fetchMock.mockReturnValue(new Promise(() => undefined));
  const onRejected = jest.fn();

  callFunction('requestAccountDeletion', {}).catch(onRejected);
  await jest.advanceTimersByTimeAsync(20_000);

  expect(onRejected).toHaveBeenCalledWith(expect.objectContaining({ reason: 'unreachable' }));
});
