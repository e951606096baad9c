import { randomUUID } from 'node:crypto';
import { REPORT_TARGET_TYPES } from '@sidelight/contracts';
import { expect, it, vi } from 'vitest';
import { selectReport } from '../../src/models/report.model.ts';
import { createBlock, createPublishedWalk, createTestUser } from '../support/factories.ts';
import { createReportableContent, postReport } from '../support/moderationFactories.ts';
import { setUpTestServer } from '../support/testServer.ts';

const server = setUpTestServer();
const EMAIL_TIMEOUT_MS = 25_000;

function waitForReportEmail(reportId) {
  return vi.waitUntil(() => server.mailer.emails.find(({ text }) => text.includes(reportId)), EMAIL_TIMEOUT_MS);
}

it.each([
  ['user', { content: 'Preset Seller' }],
  ['walk', { content: expect.stringMatching(/^Harbour light\n.*Järntorget$/s) }],
  ['message', { content: 'Buy my presets' }],
  ['photo', { imageFileId: expect.any(String) }],
  ['comment', { content: 'Buy my presets' }],
])('stores what a reported %s shows', async (targetType, expectedFields) => {
  const { member, targetIds } = await createReportableContent(server);

  const { body } = await postReport(member, targetType, targetIds[targetType]).expect(201);

  expect(await selectReport(server.databasePool, body.id)).toMatchObject(expectedFields);
});

it('keeps the reported text after its author changes it', async () => {
  const { member, author } = await createReportableContent(server);
  const { body } = await postReport(member, 'user', author.id);

  await author.patch('/me', { displayName: 'Harmless Name' });

  expect((await selectReport(server.databasePool, body.id)).content).toBe('Preset Seller');
});

it('emails the report to the moderation address', async () => {
  const { member, targetIds } = await createReportableContent(server);

  const { body } = await postReport(member, 'message', targetIds.message);

  expect(await waitForReportEmail(body.id)).toMatchObject({
    to: 'moderation@sidelight.example',
    subject: 'Reported message: Spam or a scam',
    text: expect.stringContaining(`npm run moderate -- remove message ${targetIds.message}`),
  });
});

it('escapes the reported text in the email', async () => {
  const { member, targetIds } = await createReportableContent(server, { text: '<b>Bold</b>' });

  const { body } = await postReport(member, 'message', targetIds.message);

  expect((await waitForReportEmail(body.id)).html).toContain('&lt;b&gt;Bold&lt;/b&gt;');
});

it('sends the email again after a failure of the mail server', async () => {
  const { member, author } = await createReportableContent(server);
  const sendEmail = server.mailer.send.bind(server.mailer);
  const sendSpy = vi.spyOn(server.mailer, 'send').mockImplementation(async (email) => {
    if (!email.text.includes(`Target: user ${author.id}`)) return sendEmail(email);
    sendSpy.mockRestore();
    throw new Error('SMTP connection refused');
  });

  const { body } = await postReport(member, 'user', author.id);

  expect((await waitForReportEmail(body.id)).subject).toBe('Reported user: Spam or a scam');
});

it.each(['message', 'photo', 'comment'])('refuses a non-member’s report of a %s', async (targetType) => {
  const { targetIds } = await createReportableContent(server);

  const response = await postReport(await createTestUser(server), targetType, targetIds[targetType]);

  expect(response.status).toBe(403);
});

it('refuses a report of someone else’s draft', async () => {
  const { walk } = await createPublishedWalk(server, { status: 'draft' });

  expect((await postReport(await createTestUser(server), 'walk', walk.id)).status).toBe(404);
});

it('accepts a report of someone who has blocked the reporter', async () => {
  const { member, author } = await createReportableContent(server);
  await createBlock(server, author, member);

  expect((await postReport(member, 'user', author.id)).status).toBe(201);
});

it.each(REPORT_TARGET_TYPES)('answers 404 for an unknown %s', async (targetType) => {
  expect((await postReport(await createTestUser(server), targetType, randomUUID())).status).toBe(404);
});

it('refuses a report of one’s own content', async () => {
  const { author, targetIds } = await createReportableContent(server);

  expect((await postReport(author, 'message', targetIds.message)).body.code).toBe('CANNOT_REPORT_SELF');
});

it('refuses the 51st report of a day', async () => {
  const { member, author } = await createReportableContent(server);
  await Promise.all(Array.from({ length: 50 }, () => postReport(member, 'user', author.id).expect(201)));

  expect((await postReport(member, 'user', author.id)).body.code).toBe('DAILY_REPORT_LIMIT');
});

it('accepts only 50 of 60 parallel reports', async () => {
  const { member, author } = await createReportableContent(server);

  const responses = await Promise.all(Array.from({ length: 60 }, () => postReport(member, 'user', author.id)));

  expect(responses.filter(({ status }) => status === 201)).toHaveLength(50);
});

it.each([
  ['targetType', 'planet'],
  ['targetId', '7'],
  ['reason', undefined],
  ['details', 'a'.repeat(501)],
])('rejects an invalid %s', async (field, value) => {
  const response = await postReport(await createTestUser(server), 'user', randomUUID(), { [field]: value });

  expect([response.status, Object.keys(response.body.fieldErrors)]).toEqual([400, [field]]);
});
