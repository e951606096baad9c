import { screen } from '@testing-library/react-native';
import { createNumberedMessages, emitMessage } from '../../../backend/test/support/chatFactories.ts';
import { closeTestSockets, connectTestSocket } from '../../../backend/test/support/testSocket.ts';
import { launchApp, navigateTo, pressButton, pressControl } from '../support/appDriver.tsx';
import { createChat } from '../support/chatDriver.ts';
import { setUpBackend } from '../support/testBackend.ts';

const backend = setUpBackend();

afterEach(closeTestSockets);

describe('unread counts', () => {
  it('rise on My Walks when a message arrives', async () => {
    const { user, host, walk } = await createChat(backend);
    await launchApp(backend, { user });
    await pressControl('tab', 'My Walks');
    await screen.findByText('Harbour light');

    await emitMessage(await connectTestSocket(backend, host), walk, 'Welcome');

    expect(await screen.findByLabelText(/Harbour light.*1 unread/)).toBeOnTheScreen();
  });

  it('clear on Walk Detail after the chat was opened', async () => {
    const { user, host, walk } = await createChat(backend);
    await createNumberedMessages(backend, walk, host, 2);
    await launchApp(backend, { user });
    await navigateTo('WalkDetail', { walkId: walk.id });

    await pressButton('Chat, 2 unread');
    await screen.findByText('Message 1');
    await pressButton('Back');

    expect(await screen.findByLabelText('Chat')).toBeOnTheScreen();
  });
});
