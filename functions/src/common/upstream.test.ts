import * as logger from 'firebase-functions/logger';

import { callUpstream } from './upstream';

jest.mock('firebase-functions/logger');

const smtpError = Object.assign(new Error('550 Unknown recipient morgan@example.com'), {
  responseCode: 550,
});

describe('callUpstream', () => {
  it.each([
    ['Unexpected SMTP status 550', smtpError],
    ['Response body is not JSON', new SyntaxError('"Reid 1984-06-12" is not valid JSON')],
  ])('logs "%s" instead of the response text', async (cause, error) => {
    await expect(callUpstream('the service', () => Promise.reject(error))).rejects.toThrow();

    expect(logger.warn).toHaveBeenLastCalledWith('Request to the service failed', { cause });
  });
});
