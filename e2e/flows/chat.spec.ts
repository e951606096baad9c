import { createNumberedMessages, fetchMessageBodies } from '../../backend/test/support/chatFactories.ts';
import { createPublishedWalk, createTestUser } from '../../backend/test/support/factories.ts';
import { getMessageList, openChat, pressChatCard, sendChatMessage } from '../support/chat.ts';
import { expect, test } from '../support/fixtures.ts';

test('a message sent offline survives a reload and reaches the other user once', async ({ openApp, backend }) => {
  const member = await createTestUser(backend);
  const { host, walk } = await createPublishedWalk(backend, { members: [member] });
  const hostPage = await openChat(openApp, walk, { user: host });
  const memberPage = await openChat(openApp, walk, { user: member });
  await memberPage.getByText('Say hello').waitFor();

  await memberPage.context().setOffline(true);
  await memberPage.getByText('We’ll catch up when you’re back.').waitFor();
  await sendChatMessage(memberPage, 'Save me some light');
  await expect(memberPage.getByText('pending')).toBeVisible();
  await sendChatMessage(hostPage, 'Left at the bridge');

  // The app is closed before the network returns, so only the persisted queue can deliver the message.
  await memberPage.goto('about:blank');
  await memberPage.context().setOffline(false);
  await memberPage.goto(`/#/w/${walk.id}`);
  await pressChatCard(memberPage);

  await expect(getMessageList(hostPage).getByText('Save me some light')).toHaveCount(1);
  await expect(getMessageList(memberPage).getByText('Left at the bridge')).toHaveCount(1);
  await expect(memberPage.getByText('pending')).toBeHidden();
  expect(await fetchMessageBodies(host, walk)).toEqual(['Left at the bridge', 'Save me some light']);
});

test('scrolling back reaches the first of 120 messages', async ({ openApp, backend }) => {
  const { host, walk } = await createPublishedWalk(backend);
  await createNumberedMessages(backend, walk, host, 120);
  const page = await openChat(openApp, walk, { user: host });
  await getMessageList(page).hover();

  await expect(async () => {
    await page.mouse.wheel(0, -2000);
    await expect(page.getByLabel(/^You: Message 1,/)).toBeInViewport({ timeout: 500 });
  }).toPass({ timeout: 60_000 });
});

test('dragging down in an empty chat takes the focus from the input', async ({ openApp, backend }) => {
  const { host, walk } = await createPublishedWalk(backend);
  const page = await openChat(openApp, walk, { user: host, hasTouch: true });
  const input = page.getByRole('textbox', { name: 'Message' });
  await input.click();
  await expect(input).toBeFocused();

  const session = await page.context().newCDPSession(page);
  await session.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: [{ x: 200, y: 200 }] });
  await session.send('Input.dispatchTouchEvent', { type: 'touchMove', touchPoints: [{ x: 200, y: 300 }] });

  await expect(input).not.toBeFocused();
});
