import { screen } from '@testing-library/react-native';
import { fetchMessageBodies } from '../../../backend/test/support/chatFactories.ts';
import { setNetworkConnected } from '../support/appDriver.tsx';
import { createChat, openChat, sendChatMessage } from '../support/chatDriver.ts';
import { setUpBackend } from '../support/testBackend.ts';

const backend = setUpBackend();

it('acceptance check 7: a message sent offline is pending, then delivered once', async () => {
  const chat = await createChat(backend);
  await openChat(backend, chat);
  await setNetworkConnected(false);

  await sendChatMessage('Save me some light');
  expect(await screen.findByText('pending')).toBeOnTheScreen();
  await setNetworkConnected(true);

  await screen.findByLabelText(/^You: Save me some light/);
  expect(screen.queryByText('pending')).toBeNull();
  expect(screen.getAllByText('Save me some light')).toHaveLength(1);
  expect(await fetchMessageBodies(chat.host, chat.walk)).toEqual(['Save me some light']);
});
