import { randomUUID } from 'node:crypto';
import { DAY_MS, MINUTE_MS } from '@sidelight/contracts';
import { describe, expect, it, vi } from 'vitest';
import { createApiClient } from '../support/apiClient.ts';
import { createTestUser } from '../support/factories.ts';
import { setUpTestServer } from '../support/testServer.ts';

const server = setUpTestServer({ settings: { trustProxyHops: 1 } });
const client = createApiClient(server);

const createEmailAddress = () => `${randomUUID()}@example.com`;
const postCodeRequest = (email, ipAddress = '192.0.2.1') =>
  client.post('/auth/code', { email }).set('X-Forwarded-For', ipAddress);
const verifyCode = (email, code) => client.post('/auth/verify', { email, code });

async function requestCode(email = createEmailAddress()) {
  await postCodeRequest(email);
  const code = server.mailer.findLatestCode(email);
  return { email, code, wrongCode: code === '000000' ? '000001' : '000000' };
}

async function requestCodeFromEachIp(email, ipAddresses) {
  for (const ipAddress of ipAddresses) {
    await postCodeRequest(email, ipAddress).expect(200);
    server.clock.advanceTime(MINUTE_MS);
  }
}

describe('POST /auth/code', () => {
  it('names the field of an invalid address', async () => {
    const response = await postCodeRequest('maya@');

    expect(response.status).toBe(400);
    expect(response.body.fieldErrors).toEqual({ email: 'Enter an email address, like name@example.com.' });
  });

  it('does not reveal whether an account exists', async () => {
    const user = await createTestUser(server);

    const existingResponse = await postCodeRequest(user.email);
    const unknownResponse = await postCodeRequest(createEmailAddress());

    expect([existingResponse.status, existingResponse.body]).toEqual([unknownResponse.status, unknownResponse.body]);
  });

  it('stores only an HMAC of the code', async () => {
    const { email } = await requestCode();

    const { rows } = await server.databasePool.query('SELECT code_hmac FROM sign_in_codes WHERE email = $1', [email]);

    expect(rows).toEqual([{ code_hmac: expect.stringMatching(/^[0-9a-f]{64}$/) }]);
  });

  it('rejects a resend within 60 seconds', async () => {
    const { email } = await requestCode();

    const response = await postCodeRequest(email.toUpperCase());

    expect(response.status).toBe(429);
    expect(Number(response.headers['retry-after'])).toBeGreaterThan(50);
  });

  it('sends one email for parallel requests', async () => {
    const email = createEmailAddress();

    await Promise.all(Array.from({ length: 8 }, () => postCodeRequest(email)));

    expect(server.mailer.emails.filter(({ to }) => to === email)).toHaveLength(1);
  });

  it.each([
    ['the same IP address', '192.0.2.1', 0, 429],
    ['another IP address', '192.0.2.2', 0, 200],
    ['the same IP address a day later', '192.0.2.1', DAY_MS, 200],
  ])('limits the 11th code by origin: %s', async (_origin, ipAddress, delayMs, expectedStatus) => {
    const email = createEmailAddress();
    await requestCodeFromEachIp(email, Array(10).fill('192.0.2.1'));
    server.clock.advanceTime(delayMs);

    const response = await postCodeRequest(email, ipAddress);

    expect(response.status).toBe(expectedStatus);
  });

  it('rejects the 51st code of a day from any IP address', async () => {
    const email = createEmailAddress();
    await requestCodeFromEachIp(
      email,
      Array.from({ length: 50 }, (_, index) => `192.0.2.${index}`),
    );

    const response = await postCodeRequest(email, '192.0.2.200');

    expect(response.body.code).toBe('DAILY_CODE_LIMIT');
  });

  it('allows an immediate retry after the email failed', async () => {
    const email = createEmailAddress();
    vi.spyOn(server.mailer, 'send').mockRejectedValueOnce(new Error('SMTP connection refused'));
    await postCodeRequest(email).expect(503);

    const response = await postCodeRequest(email);

    expect(response.status).toBe(200);
  });
});

describe('POST /auth/verify', () => {
  it('creates a user without a display name on first sign-in', async () => {
    const { email, code } = await requestCode();

    const response = await verifyCode(email, code);

    expect(response.body.user).toMatchObject({ email, displayName: null });
  });

  it('returns a token that authenticates requests', async () => {
    const { email, code } = await requestCode();
    const { token } = (await verifyCode(email, code)).body;

    const response = await createApiClient(server, token).get('/me');

    expect(response.body.email).toBe(email);
  });

  it('finds the existing account whatever the letter case of the address', async () => {
    const user = await createTestUser(server, { email: 'ana@example.com' });
    await postCodeRequest(' Ana@Example.com ');

    const response = await verifyCode('ANA@example.com', server.mailer.findLatestCode('ana@example.com'));

    expect(response.body.user.id).toBe(user.id);
  });

  it('accepts a pasted code with spaces', async () => {
    const { email, code } = await requestCode();

    const response = await verifyCode(email, ` ${code.slice(0, 3)} ${code.slice(3)}\n`);

    expect(response.status).toBe(200);
  });

  it('rejects a wrong code', async () => {
    const { email, wrongCode } = await requestCode();

    const response = await verifyCode(email, wrongCode);

    expect(response.status).toBe(400);
    expect(response.body.message).toBe('Code incorrect');
  });

  it('rejects a code after 10 minutes', async () => {
    const { email, code } = await requestCode();
    server.clock.advanceTime(10 * MINUTE_MS);

    const response = await verifyCode(email, code);

    expect(response.status).toBe(410);
  });

  it('rejects a code that was already used', async () => {
    const { email, code } = await requestCode();
    await verifyCode(email, code);

    const response = await verifyCode(email, code);

    expect(response.status).toBe(410);
  });

  it('evaluates at most 5 of many parallel guesses', async () => {
    const { email, wrongCode } = await requestCode();

    const responses = await Promise.all(Array.from({ length: 20 }, () => verifyCode(email, wrongCode)));

    expect(responses.map(({ status }) => status).sort()).toEqual([...Array(5).fill(400), ...Array(15).fill(410)]);
  });

  it('rejects the correct code after 5 wrong guesses', async () => {
    const { email, code, wrongCode } = await requestCode();
    await Promise.all(Array.from({ length: 5 }, () => verifyCode(email, wrongCode)));

    const response = await verifyCode(email, code);

    expect(response.body.code).toBe('CODE_ATTEMPTS_EXCEEDED');
  });
});
