import { enterText, pressButton } from './controls.ts';

/** Opens the chat from Walk Detail, which must be on screen. */
export function pressChatCard(page) {
  return page.getByRole('button', { name: /^Chat(, \d+ unread)?$/ }).click();
}

export async function openChat(openApp, walk, appOptions) {
  const page = await openApp({ path: `/#/w/${walk.id}`, ...appOptions });
  await pressChatCard(page);
  return page;
}

export async function sendChatMessage(page, text) {
  await enterText(page, 'Message', text);
  await pressButton(page, 'Send');
}

export function getMessageList(page) {
  return page.getByRole('group', { name: 'Messages' });
}
