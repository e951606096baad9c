import { execFile } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { describe, expect, it } from 'vitest';
import { runInTransaction } from '../../src/database/pool.ts';
import { parseModerationCommand } from '../../src/moderation/moderationCommand.ts';
import { createApiClient } from '../support/apiClient.ts';
import { createConnectedUsers, fetchConnectionNames } from '../support/connectionFactories.ts';
import { createLiveWalk, createPublishedWalk, createTestUser, getNotificationKinds } from '../support/factories.ts';
import { createReportableContent, postReport } from '../support/moderationFactories.ts';
import { createPhoto, listMediaFiles } from '../support/photoFactories.ts';
import { setUpTestServer } from '../support/testServer.ts';
import { connectTestSocket } from '../support/testSocket.ts';

const server = setUpTestServer();
const UNKNOWN_ID = randomUUID();

async function runCommand(...commandArguments) {
  const command = parseModerationCommand(commandArguments);
  return runInTransaction(server.databasePool, (client) => command(client, server.clock.getCurrentTime()));
}

async function signIn({ email }) {
  const client = createApiClient(server);
  await client.post('/auth/code', { email });
  return client.post('/auth/verify', { email, code: server.mailer.findLatestCode(email) });
}

describe('the process', () => {
  const ENTRY_PATH = join(import.meta.dirname, '../../src/cli/moderate.ts');
  const runProcess = (commandArguments, env) =>
    promisify(execFile)(process.execPath, ['--import', 'tsx', ENTRY_PATH, ...commandArguments], { env });

  it('closes a suspended user’s socket on the running server, given only DATABASE_URL', async () => {
    const user = await createTestUser(server);
    const socket = await connectTestSocket(server, user);

    await runProcess(['suspend', user.id], { DATABASE_URL: server.databaseUrl });

    await expect.poll(() => socket.connected).toBe(false);
  });

  it('fails with one line without DATABASE_URL', async () => {
    await expect(runProcess(['reports'], {})).rejects.toMatchObject({ code: 1, stderr: 'DATABASE_URL is required.\n' });
  });
});

describe('reports', () => {
  it('lists an open report without the control characters of its text', async () => {
    const { member, targetIds } = await createReportableContent(server, { text: 'Clear \u001b[2J screen' });
    await postReport(member, 'message', targetIds.message);

    expect(await runCommand('reports')).toContain('Reported text:\n> Clear �[2J screen');
  });

  it('lists a dismissed report as closed with --all', async () => {
    const { member, author } = await createReportableContent(server);
    const { body: report } = await postReport(member, 'user', author.id);

    await runCommand('dismiss', report.id);

    expect(await runCommand('reports', '--all')).toContain(`Report ${report.id} (closed)`);
  });

  it('leaves out the reports of removed content', async () => {
    const { member, targetIds } = await createReportableContent(server);
    const { body: report } = await postReport(member, 'comment', targetIds.comment);

    await runCommand('remove', 'comment', targetIds.comment);

    expect(await runCommand('reports')).not.toContain(report.id);
  });
});

describe('suspend and restore', () => {
  it('revokes the sessions of an account named by its email address in any case', async () => {
    const user = await createTestUser(server);

    await runCommand('suspend', user.email.toUpperCase());

    expect((await user.get('/me')).status).toBe(401);
  });

  it('refuses the sign-in of a suspended account', async () => {
    const user = await createTestUser(server);

    await runCommand('suspend', user.id);

    expect((await signIn(user)).body.code).toBe('ACCOUNT_SUSPENDED');
  });

  it('tells the members of a suspended host’s walk that it is cancelled', async () => {
    const member = await createTestUser(server);
    const { host } = await createPublishedWalk(server, { members: [member] });

    await runCommand('suspend', host.id);

    expect(await getNotificationKinds(server, member)).toEqual(['walk_cancelled']);
  });

  it('lets a restored account sign in', async () => {
    const user = await createTestUser(server);
    await runCommand('suspend', user.id);

    await runCommand('restore', user.id);

    expect((await signIn(user)).body.user.id).toBe(user.id);
  });
});

describe('delete-account', () => {
  it('erases the account that has the email address', async () => {
    const { maya, noor } = await createConnectedUsers(server);

    await runCommand('delete-account', noor.email);

    expect((await maya.get(`/users/${noor.id}`)).body.displayName).toBe('Deleted user');
  });

  it('announces the deletion on the running server', async () => {
    const { maya, noor } = await createConnectedUsers(server);
    const socket = await connectTestSocket(server, maya);

    await runCommand('delete-account', noor.email);

    await expect.poll(() => socket.getEvents('user:deleted')).toEqual([{ userId: noor.id }]);
  });
});

describe('remove', () => {
  it.each([
    ['message', ({ walk }) => `/walks/${walk.id}/messages`],
    ['comment', ({ commentedPhotoId }) => `/photos/${commentedPhotoId}/comments`],
  ])('erases the text of a %s', async (targetType, getPath) => {
    const content = await createReportableContent(server);

    await runCommand('remove', targetType, content.targetIds[targetType]);

    expect((await content.member.get(getPath(content)).expect(200)).text).not.toContain('Buy my presets');
  });

  it.each([
    ['walk', 'walk:changed'],
    ['message', 'chat:removed'],
    ['photo', 'album:changed'],
    ['comment', 'album:changed'],
  ])('announces a removed %s with %s', async (targetType, eventName) => {
    const { member, walk, targetIds } = await createReportableContent(server);
    const socket = await connectTestSocket(server, member);

    await runCommand('remove', targetType, targetIds[targetType]);

    await expect.poll(() => socket.getEvents(eventName)).toMatchObject([{ walkId: walk.id }]);
  });

  it('deletes the files of a photo', async () => {
    const { host, walk } = await createLiveWalk(server);
    const photo = await createPhoto(host, walk);

    await runCommand('remove', 'photo', photo.id);

    await expect.poll(() => listMediaFiles(server)).toEqual([]);
  });

  it('leaves an upcoming walk cancelled, without its host’s text', async () => {
    const { host, walk } = await createPublishedWalk(server, { description: 'Buy my presets' });

    await runCommand('remove', 'walk', walk.id);

    expect((await host.get(`/walks/${walk.id}`)).body).toMatchObject({
      status: 'cancelled',
      title: 'Removed walk',
      description: '',
      meetingPoint: { name: '', note: '', address: 'Address removed' },
      route: { stops: [] },
    });
  });

  it('keeps the connections from an ended walk', async () => {
    const { maya, walk } = await createConnectedUsers(server);

    await runCommand('remove', 'walk', walk.id);

    expect(await fetchConnectionNames(maya)).toEqual(['Noor Haddad']);
  });

  it('clears a profile', async () => {
    const user = await createTestUser(server);
    await user.patch('/me', { bio: 'Buy my presets', flair: { subjects: ['Presets'] } });

    await runCommand('remove', 'user', user.id);

    expect((await user.get('/me')).body).toMatchObject({ displayName: null, bio: '', flair: { subjects: [] } });
  });
});

it.each([
  [[], 'Usage: npm run moderate'],
  [['suspend'], 'Usage: npm run moderate'],
  [['suspend', 'nobody@example.com'], 'No account has the id or email address nobody@example.com'],
  [['remove', 'planet', UNKNOWN_ID], 'TYPE must be one of user, walk, message, photo, comment, got "planet"'],
  [['remove', 'photo', '7'], 'The id must be a UUID, got "7"'],
  [['remove', 'comment', UNKNOWN_ID], 'No comment has the id'],
  [['dismiss', UNKNOWN_ID], 'No open report has the id'],
])('names the cause of invalid arguments (case %#)', async (commandArguments, expectedMessage) => {
  await expect(runCommand(...commandArguments)).rejects.toThrow(expectedMessage);
});
