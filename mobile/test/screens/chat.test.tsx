import AsyncStorage from '@react-native-async-storage/async-storage';
import { MINUTE_MS } from '@sidelight/contracts';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';
import {
  createMessage,
  createNumberedMessages,
  emitMessage,
  fetchMessageBodies,
} from '../../../backend/test/support/chatFactories.ts';
import { createPublishedWalk } from '../../../backend/test/support/factories.ts';
import { closeTestSockets, connectTestSocket } from '../../../backend/test/support/testSocket.ts';
import { getCachedMessages } from '../../src/api/messages.ts';
import { navigationRef } from '../../src/navigation/externalNavigation.ts';
import { signOut } from '../../src/services/session.service.ts';
import { usePendingMessageStore } from '../../src/stores/pendingMessageStore.ts';
import { enterText, navigateTo, pressButton, restartApp, setNetworkConnected } from '../support/appDriver.tsx';
import { createChat, openChat, sendChatMessage } from '../support/chatDriver.ts';
import { setUpBackend } from '../support/testBackend.ts';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn(async () => true) }));

// This allows 30 messages a minute.
const backend = setUpBackend({ settings: { userRequestsPerMinute: 300 } });
const STORAGE_KEYS = ['pendingMessages', 'composerDrafts'];

afterEach(closeTestSockets);

async function restartInChat(device, walk) {
  // The query cache is persisted with a throttle.
  await waitFor(async () => expect(await AsyncStorage.getItem('queryCache')).toContain(`["walk","${walk.id}"]`));
  await restartApp(device);
  await navigateTo('Chat', { walkId: walk.id });
}

function getShownTexts(pattern) {
  return screen.getAllByLabelText(pattern).map((bubble) => bubble.props.accessibilityLabel.match(pattern)[0]);
}

describe('the queue', () => {
  it('delivers pending messages in order after a restart', async () => {
    const chat = await createChat(backend);
    const device = await openChat(backend, chat);
    await setNetworkConnected(false);
    for (const text of ['One', 'Two', 'Three']) await sendChatMessage(text);
    await restartInChat(device, chat.walk);
    await screen.findAllByText('pending');

    await setNetworkConnected(true);

    await screen.findByLabelText(/^You: Three/);
    expect(await fetchMessageBodies(chat.host, chat.walk)).toEqual(['One', 'Two', 'Three']);
  });

  it('shows one bubble for a message whose acknowledgement was lost before a restart', async () => {
    const chat = await createChat(backend);
    const device = await openChat(backend, chat);
    await setNetworkConnected(false);
    await sendChatMessage('On my way');
    const [{ clientId }] = usePendingMessageStore.getState().queue;
    await emitMessage(await connectTestSocket(backend, chat.user), chat.walk, 'On my way', clientId);

    await restartInChat(device, chat.walk);
    await screen.findByText('pending');
    await setNetworkConnected(true);

    await waitFor(() => expect(usePendingMessageStore.getState().queue).toEqual([]));
    expect(await screen.findAllByText('On my way')).toHaveLength(1);
    expect(await fetchMessageBodies(chat.host, chat.walk)).toEqual(['On my way']);
  });

  it('shows why the server refused a message', async () => {
    const chat = await createChat(backend);
    await openChat(backend, chat);
    await setNetworkConnected(false);
    await sendChatMessage('On my way');
    await chat.host.post(`/walks/${chat.walk.id}/cancel`, {});

    await setNetworkConnected(true);

    expect(await screen.findByText('Not sent. This walk was cancelled.')).toBeOnTheScreen();
  });

  it('continues behind a refused message', async () => {
    const { user, host, walk } = await createChat(backend);
    const { walk: otherWalk } = await createPublishedWalk(backend, { host, members: [user] });
    await openChat(backend, { user, walk: otherWalk });
    await navigateTo('Chat', { walkId: walk.id });
    await screen.findByLabelText('Message');
    await setNetworkConnected(false);
    await sendChatMessage('Refused');
    await navigateTo('Chat', { walkId: otherWalk.id });
    await sendChatMessage('Delivered');
    await host.post(`/walks/${walk.id}/cancel`, {});

    await setNetworkConnected(true);

    expect(await screen.findByLabelText(/^You: Delivered/)).toBeOnTheScreen();
  });

  it('waits out the rate limit', async () => {
    const chat = await createChat(backend);
    await openChat(backend, chat);
    const socket = await connectTestSocket(backend, chat.user);
    await Promise.all(Array.from({ length: 30 }, () => emitMessage(socket, chat.walk, '')));
    await sendChatMessage('Over the limit');
    await screen.findByText('pending');

    await backend.setClockOffset(MINUTE_MS);

    expect(await screen.findByLabelText(/^You: Over the limit/)).toBeOnTheScreen();
  });

  it('leaves no text on the phone after signing out', async () => {
    await openChat(backend, await createChat(backend));
    await setNetworkConnected(false);
    await sendChatMessage('Queued');
    await enterText('Message', 'Typed');

    await act(signOut);

    await waitFor(async () =>
      expect(await Promise.all(STORAGE_KEYS.map((key) => AsyncStorage.getItem(key)))).toEqual([null, null]),
    );
  });
});

describe('the history', () => {
  it('adds the messages that were missed offline in order', async () => {
    const chat = await createChat(backend);
    await createMessage(backend, chat.walk, chat.host, 'Earlier');
    await openChat(backend, chat);
    await setNetworkConnected(false);
    await createNumberedMessages(backend, chat.walk, chat.host, 3);

    await setNetworkConnected(true);

    // The list is inverted, so its first row is the lowest on screen.
    await waitFor(() => expect(getShownTexts(/Message \d/)).toEqual(['Message 3', 'Message 2', 'Message 1']));
  });

  it('applies a removal that was missed offline', async () => {
    const chat = await createChat(backend);
    const { id } = await createMessage(backend, chat.walk, chat.host, 'Wrong chat');
    await openChat(backend, chat);
    await setNetworkConnected(false);
    await chat.host.delete(`/messages/${id}`);

    await setNetworkConnected(true);

    expect(await screen.findByText('Message removed')).toBeOnTheScreen();
  });

  it('counts the messages that arrive while the user is scrolled back', async () => {
    const chat = await createChat(backend);
    await createMessage(backend, chat.walk, chat.host, 'Earlier');
    await openChat(backend, chat);
    const size = { width: 390, height: 2000 };
    const nativeEvent = { contentOffset: { x: 0, y: 600 }, contentSize: size, layoutMeasurement: size };
    fireEvent.scroll(await screen.findByLabelText('Messages'), { nativeEvent });

    await emitMessage(await connectTestSocket(backend, chat.host), chat.walk, 'Left at the bridge');

    expect(await screen.findByLabelText('Go to the newest message, 1 unread')).toBeOnTheScreen();
  });

  it('loads the older page at the end of the list', async () => {
    const chat = await createChat(backend);
    await createNumberedMessages(backend, chat.walk, chat.host, 55);
    await openChat(backend, chat);

    fireEvent(await screen.findByText('Message 55'), 'endReached');

    await waitFor(() => expect(getCachedMessages(chat.walk.id)).toHaveLength(55));
  });

  it('opens a profile from an avatar', async () => {
    const chat = await createChat(backend);
    await createMessage(backend, chat.walk, chat.host, 'Welcome');
    await openChat(backend, chat);

    await pressButton('Jon Reyes’s profile');

    expect(navigationRef.getCurrentRoute()).toMatchObject({ name: 'UserProfile', params: { userId: chat.host.id } });
  });

  it('opens a profile from a name', async () => {
    const chat = await createChat(backend);
    await createMessage(backend, chat.walk, chat.host, 'Welcome');
    await openChat(backend, chat);

    fireEvent.press(await screen.findByText('Jon Reyes'));

    expect(navigationRef.getCurrentRoute()).toMatchObject({ name: 'UserProfile', params: { userId: chat.host.id } });
  });

  it('opens a link in a message', async () => {
    const chat = await createChat(backend);
    await createMessage(backend, chat.walk, chat.host, 'The scans are at www.lab.example/roll.');
    const device = await openChat(backend, chat);

    fireEvent.press(await screen.findByText('www.lab.example/roll'));

    expect(device.system.openUrl).toHaveBeenCalledWith('https://www.lab.example/roll');
  });

  it('copies a message after a long press', async () => {
    const chat = await createChat(backend);
    await createMessage(backend, chat.walk, chat.host, 'Haga Nygata 28');
    await openChat(backend, chat);

    fireEvent(await screen.findByText('Haga Nygata 28'), 'longPress');
    await pressButton('Copy text');

    await screen.findByText('Message copied.');
    expect(setStringAsync).toHaveBeenCalledWith('Haga Nygata 28');
  });

  it('removes an own message after a long press', async () => {
    const chat = await createChat(backend);
    await createMessage(backend, chat.walk, chat.user, 'Wrong chat');
    await openChat(backend, chat);

    fireEvent(await screen.findByText('Wrong chat'), 'longPress');
    await pressButton('Remove message');
    await pressButton('Remove');

    expect(await screen.findByText('Message removed')).toBeOnTheScreen();
  });

  it('does not offer a member the removal of another’s message', async () => {
    const chat = await createChat(backend);
    await createMessage(backend, chat.walk, chat.host, 'Welcome');
    await openChat(backend, chat);

    fireEvent(await screen.findByText('Welcome'), 'longPress');

    await screen.findByText('Report message');
    expect(screen.queryByText('Remove message')).toBeNull();
  });

  it('closes when the user loses their spot', async () => {
    const chat = await createChat(backend);
    await openChat(backend, chat);

    await chat.user.delete(`/walks/${chat.walk.id}/participations/me`);

    expect(await screen.findByText('This chat is private')).toBeOnTheScreen();
  });
});

describe('the composer', () => {
  it('keeps typed text across a restart', async () => {
    const chat = await createChat(backend);
    const device = await openChat(backend, chat);
    await enterText('Message', 'Which side of');

    await restartInChat(device, chat.walk);

    expect(await screen.findByDisplayValue('Which side of')).toBeOnTheScreen();
  });

  it('does not send text over the limit', async () => {
    await openChat(backend, await createChat(backend));

    await enterText('Message', 'a'.repeat(2003));

    expect(screen.getByText('3 characters too many')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
  });

  it('is replaced by an explanation on a cancelled walk', async () => {
    await openChat(backend, await createChat(backend, { status: 'cancelled' }));

    expect(screen.getByText('This walk was cancelled, so the chat is read-only.')).toBeOnTheScreen();
    expect(screen.queryByLabelText('Message')).toBeNull();
  });
});
