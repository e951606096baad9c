import { DAY_MS, MINUTE_MS } from '@sidelight/contracts';
import { createMessage, createNumberedMessages } from '../../backend/test/support/chatFactories.ts';
import {
  createBlock,
  createEndedWalk,
  createLiveWalk,
  createPublishedWalk,
  createTestUser,
  getRelativeTime,
} from '../../backend/test/support/factories.ts';
import { getMessageList, openChat, pressChatCard, sendChatMessage } from '../support/chat.ts';
import { enterText, pressButton } from '../support/controls.ts';
import { test } from '../support/fixtures.ts';
import {
  captureScreen,
  failRequests,
  LONGEST_NAME,
  LONGEST_TITLE,
  SMALL_VIEWPORT,
  suspendRequests,
} from '../support/screenCapture.ts';

const MESSAGES_URL = '**/walks/*/messages*';

async function createConversation(backend) {
  const names = ['Maya Okafor', 'Jon Reyes', 'Aiko Mori', 'Kenji Sato', 'Former Walker'];
  const [maya, jon, aiko, kenji, former] = await Promise.all(
    names.map((displayName) => createTestUser(backend, { displayName })),
  );
  const { walk } = await createLiveWalk(backend, { title: LONGEST_TITLE, host: jon, members: [maya, aiko, kenji] });
  for (const [author, ageMinutes, body] of [
    [former, 1441, 'First walk for me!'],
    [former, 1440, 'Is a tripod worth it?'],
    [aiko, 1432, 'Only for the river. I’ll bring a spare, and a flask of tea.'],
    [maya, 7, 'Stopped for a blue car. Don’t wait for me!'],
    [kenji, 6, 'Classic Maya'],
    [jon, 3, 'The canal is glowing right now'],
    [jon, 2, 'Left at the bridge'],
  ]) {
    await createMessage(backend, walk, author, body, getRelativeTime(backend, -ageMinutes * MINUTE_MS));
  }
  await backend.databasePool.query('UPDATE users SET email = NULL, deleted_at = now() WHERE id = $1', [former.id]);
  return { walk, maya, jon };
}

function longPressMessage(page, text) {
  return getMessageList(page).getByText(text).click({ delay: 900 });
}

test('conversation, offline and cancelled', async ({ openApp, backend }) => {
  const { walk, maya, jon } = await createConversation(backend);
  await maya.put(`/walks/${walk.id}/read-position`, { sequenceNumber: 5 });
  const page = await openApp({ user: maya, path: `/#/w/${walk.id}` });
  await page.getByText('Jon: Left at the bridge').scrollIntoViewIfNeeded();
  await captureScreen(page, 'chat/card');

  await pressChatCard(page);
  await captureScreen(page, 'chat/content');

  await page.context().setOffline(true);
  await sendChatMessage(page, 'Two minutes, save me some light');
  await enterText(page, 'Message', 'Which side of the bridge?');
  await captureScreen(page, 'chat/offline');

  await jon.post(`/walks/${walk.id}/cancel`, {});
  await page.context().setOffline(false);
  await page.getByText('Not sent.').waitFor();
  await captureScreen(page, 'chat/cancelled');
});

test('message actions', async ({ openApp, backend }) => {
  const { walk, jon } = await createConversation(backend);
  const page = await openChat(openApp, walk, { user: jon });
  await longPressMessage(page, 'Classic Maya');
  await captureScreen(page, 'chat/actions');

  await pressButton(page, 'Remove message');
  await captureScreen(page, 'chat/removal');

  await suspendRequests(page, '**/messages/*');
  await pressButton(page, 'Remove');
  await captureScreen(page, 'chat/removal-busy');
});

test('scrolled back', async ({ openApp, backend }) => {
  const { walk, maya, jon } = await createConversation(backend);
  await createNumberedMessages(backend, walk, jon, 12);
  const page = await openChat(openApp, walk, { user: maya });
  await getMessageList(page).hover();
  await page.mouse.wheel(0, -2000);
  await page.getByLabel('Go to the newest message').waitFor();
  await captureScreen(page, 'chat/scrolled-back');

  await longPressMessage(page, 'Classic Maya');
  await pressButton(page, 'Report message');
  await captureScreen(page, 'chat/report');
});

test('empty and not allowed', async ({ openApp, backend }) => {
  const user = await createTestUser(backend);
  const { walk } = await createPublishedWalk(backend, { members: [user] });
  const page = await openChat(openApp, walk, { user });
  await page.getByText('Say hello').waitFor();
  await captureScreen(page, 'chat/empty');

  await user.delete(`/walks/${walk.id}/participations/me`);
  await page.getByText('This chat is private').waitFor();
  await captureScreen(page, 'chat/not-allowed');
});

test('loading', async ({ openApp, backend }) => {
  const { host, walk } = await createPublishedWalk(backend);
  const preparePage = (page) => suspendRequests(page, MESSAGES_URL);
  await captureScreen(await openChat(openApp, walk, { user: host, preparePage }), 'chat/loading');
});

test('failed, and offline without a copy', async ({ openApp, backend }) => {
  const { host, walk } = await createPublishedWalk(backend);
  const preparePage = (newPage) => failRequests(newPage, MESSAGES_URL);
  const page = await openChat(openApp, walk, { user: host, preparePage });
  await page.getByText('That didn’t load').waitFor();
  await captureScreen(page, 'chat/failed');

  await page.context().setOffline(true);
  await captureScreen(page, 'chat/offline-unloaded');
});

test('longest content on a small phone with a 12-hour clock', async ({ openApp, backend }) => {
  const member = await createTestUser(backend, { displayName: LONGEST_NAME });
  const blocked = await createTestUser(backend, { displayName: 'Rolf Berg' });
  const { host, walk } = await createEndedWalk(backend, { title: LONGEST_TITLE, members: [member, blocked] });
  await createBlock(backend, host, blocked);
  const removed = await createMessage(backend, walk, host, 'Wrong chat', getRelativeTime(backend, -DAY_MS));
  await host.delete(`/messages/${removed.id}`);
  await createMessage(backend, walk, blocked, 'Hidden');
  await createMessage(backend, walk, member, 'https://scans.example.com/wilhelmina/haga-to-masthugget/roll-0412');
  const page = await openChat(openApp, walk, { user: host, viewport: SMALL_VIEWPORT, locale: 'en-US' });
  await captureScreen(page, 'chat/small');

  await enterText(page, 'Message', 'The light on the stairs was unreal. '.repeat(56));
  await captureScreen(page, 'chat/too-long-small');
});
