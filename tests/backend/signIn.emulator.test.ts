import { randomUUID } from 'node:crypto';

import { adminAuth, createUniqueEmail } from '../../dev/seed';
import { getLatestSignInCode } from '../../dev/servers/client';
import { FUNCTION_PARAMETERS } from '../../dev/stack/functionParameters';
import { runScheduledFunction } from '../../dev/stack/scheduler';
import { getRateLimitReference, getSignInCodeReference } from './hashedDocuments';
import { callFunction, createCaller, requestCode, signInByMail } from './support';

const PAST_INSTANT = '2020-01-01T00:00:00.000Z';

let email;
beforeEach(() => {
  email = createUniqueEmail();
});

const getWrongCode = (code) => (code === '000000' ? '000001' : '000000');

const verifyCode = (code) =>
  callFunction('verifySignInCode', { email, code }).then(
    () => 'accepted',
    (error) => error.reason,
  );

describe('requestSignInCode', () => {
  it('stores only a hash of the code, with a 10-minute expiry', async () => {
    await requestCode(email);

    const snapshot = await getSignInCodeReference(email).get();
    expect(snapshot.data()).toEqual({
      codeHash: expect.stringMatching(/^[0-9a-f]{64}$/),
      attemptCount: 0,
      expiresAt: expect.any(String),
    });
    const lifetimeMs = Date.parse(snapshot.get('expiresAt')) - snapshot.createTime.toMillis();
    expect(Math.round(lifetimeMs / 60_000)).toBe(10);
  });

  it('refuses a malformed address', async () => {
    await expect(requestCode('morgan@')).rejects.toMatchObject({ reason: 'invalidRequest' });
  });

  it('refuses a sixth unused code within an hour', async () => {
    for (let index = 0; index < 5; index += 1) await requestCode(email);

    await expect(requestCode(email)).rejects.toMatchObject({
      reason: 'rateLimited',
      retryAfterSeconds: expect.any(Number),
    });
  });

  it('accepts a request after the rate-limit window has expired', async () => {
    await getRateLimitReference('signInByEmail', email).set({
      requestCount: 5,
      expiresAt: PAST_INSTANT,
    });

    await expect(requestCode(email)).resolves.toMatch(/^\d{6}$/);
  });

  it('applies the IP limit to the last X-Forwarded-For entry', async () => {
    const peerAddress = randomUUID();
    await getRateLimitReference('signInByIp', peerAddress).set({
      requestCount: FUNCTION_PARAMETERS.HOURLY_LIMIT_PER_IP,
      expiresAt: '2100-01-01T00:00:00.000Z',
    });

    await expect(
      callFunction('requestSignInCode', { email }, { 'X-Forwarded-For': `forged, ${peerAddress}` }),
    ).rejects.toMatchObject({ reason: 'rateLimited' });
  });

  it('reports an SMTP rejection as upstreamUnavailable', async () => {
    await expect(requestCode(`${email}.invalid`)).rejects.toMatchObject({
      reason: 'upstreamUnavailable',
    });
  });
});

describe('verifySignInCode', () => {
  it('does not sign in to an Auth user whose address is unverified', async () => {
    const { uid } = await adminAuth.createUser({ email, emailVerified: false });

    const { user } = await signInByMail(email);

    expect(user.id).not.toBe(uid);
  });

  it('creates an angler and returns a custom token that signs in', async () => {
    const { customToken, user } = await signInByMail(email);

    const callAsUser = await createCaller(customToken);
    expect(user).toMatchObject({ email, role: 'angler', enhancedOptIn: false });
    expect(await callAsUser('getAccount')).toEqual(user);
  });

  it('returns the same user for the address in upper case', async () => {
    const { user } = await signInByMail(email);
    await callFunction('requestSignInCode', { email: ` ${email.toUpperCase()} ` });

    const code = await getLatestSignInCode(email);
    expect(
      await callFunction('verifySignInCode', { email: email.toUpperCase(), code }),
    ).toMatchObject({ user });
  });

  it('accepts a code once under concurrent requests', async () => {
    const code = await requestCode(email);

    const results = await Promise.all([verifyCode(code), verifyCode(code)]);

    expect(results.sort()).toEqual(['accepted', 'codeExpired']);
  });

  it('accepts the correct code as the fifth attempt', async () => {
    const code = await requestCode(email);
    for (let index = 0; index < 4; index += 1) {
      expect(await verifyCode(getWrongCode(code))).toBe('codeIncorrect');
    }

    expect(await verifyCode(code)).toBe('accepted');
  });

  it('counts concurrent attempts and refuses the correct code after five', async () => {
    const code = await requestCode(email);
    const wrongCode = getWrongCode(code);
    for (let index = 0; index < 3; index += 1) await verifyCode(wrongCode);
    await Promise.all([verifyCode(wrongCode), verifyCode(wrongCode)]);

    expect(await verifyCode(code)).toBe('tooManyAttempts');
    expect(await verifyCode(await requestCode(email))).toBe('accepted');
  });

  it('refuses an expired code', async () => {
    const code = await requestCode(email);
    await getSignInCodeReference(email).update({ expiresAt: PAST_INSTANT });

    expect(await verifyCode(code)).toBe('codeExpired');
  });
});

describe('deleteExpiredDocuments', () => {
  it('deletes an expired code and keeps a current rate limit', async () => {
    await requestCode(email);
    await getSignInCodeReference(email).update({ expiresAt: PAST_INSTANT });

    await runScheduledFunction('deleteExpiredDocuments');

    expect((await getSignInCodeReference(email).get()).exists).toBe(false);
    expect((await getRateLimitReference('signInByEmail', email).get()).exists).toBe(true);
  });
});
