import { beforeEach, describe, expect, it } from 'vitest';
import { createPushSender } from '../../src/adapters/pushSender.ts';
import { selectPushTokens } from '../../src/models/pushDevice.model.ts';
import { findSessionByToken, insertSession } from '../../src/models/session.model.ts';
import { registerPushDevice } from '../../src/services/notificationDelivery.service.ts';
import { createApiClient } from '../support/apiClient.ts';
import { createTestUser } from '../support/factories.ts';
import { setUpTestServer } from '../support/testServer.ts';
import { ACCEPTED_RESPONSE, createFailureResponse, setUpPushGatewayStub } from './pushGatewayStub.ts';

const server = setUpTestServer();
const gateway = setUpPushGatewayStub();

const PAYLOAD = {
  title: 'Walk cancelled',
  body: 'Jon called off <b>Rooftops</b>.',
  notificationId: 'notification-id',
  walkId: 'walk-id',
  walkTitle: 'Rooftops',
};

function installProductionSender(config) {
  server.context.pushSender = createPushSender({
    ...server.context,
    config: { settings: server.context.settings, ...config },
  });
}

beforeEach(() => installProductionSender({ pushGatewayUrl: gateway.url, pushGatewayToken: 'gateway-secret' }));

async function createUserWithDevice(platform = 'ios') {
  const user = await createTestUser(server);
  await user.put('/me/push-devices', { token: 'device-token', platform }).expect(204);
  return user;
}

function sendPush(user, kind = 'walk_cancelled') {
  return server.context.pushSender.send(user.id, kind, PAYLOAD);
}

function getEmails(user) {
  return server.mailer.emails.filter((email) => email.to === user.email);
}

async function getStoredTokens(user) {
  return (await selectPushTokens(server.databasePool, user.id)).map(({ token }) => token);
}

describe('device registration', () => {
  it('replaces the session’s token after a rotation', async () => {
    const user = await createUserWithDevice();

    await user.put('/me/push-devices', { token: 'rotated-token', platform: 'ios' });

    expect(await getStoredTokens(user)).toEqual(['rotated-token']);
  });

  it('takes a token from the phone’s previous user', async () => {
    const previousUser = await createUserWithDevice();

    await createUserWithDevice();

    expect(await getStoredTokens(previousUser)).toEqual([]);
  });

  it('stores no token for a session that was revoked after authentication', async () => {
    const user = await createTestUser(server);
    const session = await findSessionByToken(server.databasePool, user.token);
    await user.delete('/auth/session').expect(204);

    await registerPushDevice(server.context, session, { token: 'late-token', platform: 'ios' });

    expect(await getStoredTokens(user)).toEqual([]);
  });

  it.each(['/me/push-devices', '/auth/session'])('deletes the token on DELETE %s', async (path) => {
    const user = await createUserWithDevice();

    await user.delete(path);

    expect(await getStoredTokens(user)).toEqual([]);
  });

  it.each([
    ['an empty token', { token: '', platform: 'ios' }, 'token'],
    ['a NUL', { token: 'a\0b', platform: 'ios' }, 'token'],
    ['a long token', { token: 'a'.repeat(1025), platform: 'ios' }, 'token'],
    ['an unknown platform', { token: 'device-token', platform: 'web' }, 'platform'],
    ['a missing body', undefined, 'body'],
  ])('rejects %s', async (_description, body, expectedField) => {
    const user = await createTestUser(server);

    const response = await user.put('/me/push-devices', body);

    expect(Object.keys(response.body.fieldErrors)).toEqual([expectedField]);
  });
});

describe('gateway requests', () => {
  it('sends an APNs alert with the reference in a top-level body object', async () => {
    await sendPush(await createUserWithDevice('ios'));

    expect(gateway.requests[0].notifications).toEqual([
      {
        tokens: ['device-token'],
        platform: 1,
        priority: 'high',
        topic: 'app.sidelight.mobile',
        push_type: 'alert',
        title: 'Walk cancelled',
        message: 'Jon called off <b>Rooftops</b>.',
        sound: 'default',
        collapse_id: 'notification-id',
        'thread-id': 'walk-id',
        data: { body: { id: 'notification-id', kind: 'walk_cancelled', walkId: 'walk-id' } },
      },
    ]);
  });

  it('sends a data-only FCM message with the reference as a JSON string', async () => {
    await sendPush(await createUserWithDevice('android'));

    expect(gateway.requests[0].notifications).toEqual([
      {
        tokens: ['device-token'],
        platform: 2,
        priority: 'high',
        data: {
          title: 'Walk cancelled',
          message: 'Jon called off <b>Rooftops</b>.',
          channelId: 'walks',
          tag: 'notification-id',
          body: '{"id":"notification-id","kind":"walk_cancelled","walkId":"walk-id"}',
        },
      },
    ]);
  });

  it('authenticates with the bearer token', async () => {
    await sendPush(await createUserWithDevice());

    expect(gateway.requests[0].authorization).toBe('Bearer gateway-secret');
  });

  it.each([
    ['', '/api/push'],
    ['/relay/push', '/relay/push'],
  ])('posts to the configured path "%s" as %s', async (configuredPath, expectedPath) => {
    installProductionSender({ pushGatewayUrl: gateway.url + configuredPath });

    await sendPush(await createUserWithDevice());

    expect(gateway.requests[0].path).toBe(expectedPath);
  });
});

describe('gateway failures', () => {
  it.each(['BadDeviceToken', 'Unregistered', 'NotRegistered', 'Requested entity was not found.'])(
    'deletes only the token for which the gateway reports %s',
    async (error) => {
      const user = await createUserWithDevice();
      const secondPhone = createApiClient(server, await insertSession(server.databasePool, user.id, new Date()));
      await secondPhone.put('/me/push-devices', { token: 'stale-token', platform: 'android' });
      gateway.getResponse = (token) => (token === 'stale-token' ? createFailureResponse(error) : ACCEPTED_RESPONSE);

      await sendPush(user);

      expect(await getStoredTokens(user)).toEqual(['device-token']);
    },
  );

  it.each([
    ['responded with status 401', { status: 401, body: { code: 401, message: 'unauthorized' } }],
    ['max capacity reached', createFailureResponse('max capacity reached')],
    ['/3/device/<token>: timeout', createFailureResponse('Post /3/device/device-token: timeout')],
  ])('rejects with "%s", so that the job is retried', async (expectedMessage, response) => {
    gateway.getResponse = () => response;

    await expect(sendPush(await createUserWithDevice())).rejects.toThrow(expectedMessage);
  });
});

describe('email fallback', () => {
  it('emails a user without a device', async () => {
    const user = await createTestUser(server);

    await sendPush(user);

    expect(getEmails(user)).toMatchObject([
      { subject: 'Walk cancelled · Rooftops', text: expect.stringContaining('https://sidelight.example/w/walk-id') },
    ]);
  });

  it('escapes user text in the HTML', async () => {
    const user = await createTestUser(server);

    await sendPush(user);

    expect(getEmails(user)[0].html).toContain('Jon called off &lt;b&gt;Rooftops&lt;/b&gt;.');
  });

  it('emails a user with a device when no gateway is configured', async () => {
    installProductionSender({});
    const user = await createUserWithDevice();

    await sendPush(user);

    expect(getEmails(user)).toHaveLength(1);
  });

  it.each([
    [0, 'accepts the push', ACCEPTED_RESPONSE],
    [1, 'reports the only token as invalid', createFailureResponse('Unregistered')],
    [1, 'has the platform disabled', { status: 200, body: { counts: 0, logs: [], success: 'ok' } }],
  ])('sends %i emails when the gateway %s', async (expectedCount, _description, response) => {
    const user = await createUserWithDevice();
    gateway.getResponse = () => response;

    await sendPush(user);

    expect(getEmails(user)).toHaveLength(expectedCount);
  });

  it.each(['photo_commented', 'photos_added'])('never emails %s', async (kind) => {
    const user = await createTestUser(server);

    await sendPush(user, kind);

    expect(getEmails(user)).toEqual([]);
  });

  it('does not email a user who turned emails off', async () => {
    const user = await createTestUser(server);
    await user.patch('/me', { isEmailNotificationEnabled: false });

    await sendPush(user);

    expect(getEmails(user)).toEqual([]);
  });
});
