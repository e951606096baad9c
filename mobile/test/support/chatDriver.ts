import { screen } from '@testing-library/react-native';
import { createPublishedWalk, createTestUser } from '../../../backend/test/support/factories.ts';
import { enterText, launchApp, navigateTo, pressButton } from './appDriver.tsx';

export async function createChat(backend, walkOptions = {}) {
  const user = await createTestUser(backend, { displayName: 'Maya Okafor' });
  const host = await createTestUser(backend, { displayName: 'Jon Reyes' });
  const { walk } = await createPublishedWalk(backend, { host, members: [user], ...walkOptions });
  return { user, host, walk };
}

export async function openChat(backend, { user, walk }) {
  const device = await launchApp(backend, { user });
  await navigateTo('Chat', { walkId: walk.id });
  await screen.findByTestId('message-area');
  return device;
}

export async function sendChatMessage(text) {
  await enterText('Message', text);
  await pressButton('Send');
}
