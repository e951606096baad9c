import { randomUUID } from 'node:crypto';
import { act, screen, waitFor } from '@testing-library/react-native';
import { createNotification, emitMessage } from '../../../backend/test/support/chatFactories.ts';
import { createTestUser } from '../../../backend/test/support/factories.ts';
import { closeTestSockets, connectTestSocket } from '../../../backend/test/support/testSocket.ts';
import { api } from '../../src/api/client.ts';
import { navigationRef } from '../../src/navigation/externalNavigation.ts';
import { signOut } from '../../src/services/session.service.ts';
import { launchApp, navigateTo, pressButton, pressControl, restartApp } from '../support/appDriver.tsx';
import { createChat } from '../support/chatDriver.ts';
import { createFakeDevice } from '../support/fakeDevice.ts';
import { setUpBackend } from '../support/testBackend.ts';

const backend = setUpBackend();
const putRequest = jest.spyOn(api, 'put');

afterEach(() => {
  closeTestSockets();
  putRequest.mockClear();
});

function launchWithNotifications(user, overrides) {
  const device = createFakeDevice(backend.baseUrl);
  Object.assign(device.notifications, overrides);
  return launchApp(backend, { user, device });
}

function waitForRegistration(token = 'fake-push-token') {
  return waitFor(() => expect(putRequest).toHaveBeenCalledWith('/me/push-devices', expect.objectContaining({ token })));
}

/** The token is registered when the socket connects, so the app receives events once this resolves. */
async function launchConnected(user) {
  const device = await launchWithNotifications(user, { permission: 'granted' });
  await waitForRegistration();
  return device;
}

async function fetchNotificationPage(user) {
  return (await user.get('/me/notifications')).body;
}

describe('the list', () => {
  async function openListWithInvitation(walkOptions) {
    const { user, host, walk } = await createChat(backend, walkOptions);
    await createNotification(backend, user, { kind: 'invited', walkId: walk.id, actorId: host.id });
    await launchApp(backend, { user });
    await pressControl('tab', 'My Walks');
    await pressButton('Notifications, 1 unread');
    return { user, walk };
  }

  it('marks a notification as read when it is opened', async () => {
    const { user } = await openListWithInvitation();

    await pressButton(/^Unread: Jon invited you/);

    await waitFor(async () => expect((await fetchNotificationPage(user)).unreadCount).toBe(0));
  });

  it('removes the unread marks with "Mark all read"', async () => {
    await openListWithInvitation();

    await pressButton('Mark all read');

    expect(await screen.findByLabelText(/^Jon invited you/)).toBeOnTheScreen();
  });

  it('names the walk’s time zone when it differs from the phone’s', async () => {
    await openListWithInvitation({ startAt: new Date('2021-06-11T23:30Z'), timeZone: 'America/Toronto' });

    expect(
      await screen.findByText('Come along to Harbour light on Fri 11 Jun at 19:30 Toronto time.'),
    ).toBeOnTheScreen();
  });
});

describe('a tap on a push', () => {
  it.each([
    ['confirmed', 'WalkDetail'],
    ['spot_requested', 'Attendees'],
    ['photos_added', 'Album'],
  ])('of kind %s opens %s', async (kind, expectedScreen) => {
    const { host, walk } = await createChat(backend);
    const device = await launchApp(backend, { user: host });

    await act(async () => device.notifications.emitTap({ id: randomUUID(), kind, walkId: walk.id }));

    expect(navigationRef.getCurrentRoute()).toMatchObject({ name: expectedScreen, params: { walkId: walk.id } });
  });

  it('opens its screen from a cold start', async () => {
    const { user, walk } = await createChat(backend);
    const device = await launchApp(backend, { user });
    device.notifications.launchNotification = { id: randomUUID(), kind: 'host_message', walkId: walk.id };

    await restartApp(device);

    expect(await screen.findByText('Say hello')).toBeOnTheScreen();
  });
});

describe('in the foreground', () => {
  it('suppresses the system banner of a notification that was shown as a toast', async () => {
    const { user, host, walk } = await createChat(backend);
    const device = await launchConnected(user);
    await emitMessage(await connectTestSocket(backend, host), walk, 'Welcome');
    await screen.findByText('Jon wrote to the group');
    const [notification] = (await fetchNotificationPage(user)).items;

    expect(device.notifications.emitForegroundPush(notification)).toBe(false);
  });

  it('shows the system banner of a notification that the socket did not deliver', async () => {
    const device = await launchApp(backend, { user: await createTestUser(backend) });

    expect(device.notifications.emitForegroundPush({ id: randomUUID(), kind: 'confirmed' })).toBe(true);
  });

  it('shows no toast for a message in the open chat', async () => {
    const { user, host, walk } = await createChat(backend);
    await launchConnected(user);
    await navigateTo('Chat', { walkId: walk.id });

    await emitMessage(await connectTestSocket(backend, host), walk, 'Welcome');

    await waitFor(async () => expect(await backend.fetchPushes(user.id)).toHaveLength(1));
    await screen.findByText('Welcome');
    expect(screen.queryByText('Jon wrote to the group')).toBeNull();
  });
});

describe('the push token', () => {
  it('is registered after the user turns alerts on', async () => {
    await launchApp(backend, { user: await createTestUser(backend) });
    await navigateTo('Notifications');

    await pressButton('Turn on');

    await waitForRegistration('fake-push-token');
  });

  it('is registered again when it rotates', async () => {
    const device = await launchConnected(await createTestUser(backend));

    device.notifications.emitTokenChange({ token: 'rotated-token', platform: 'ios' });

    await waitForRegistration('rotated-token');
  });

  it('is cleared from the phone on sign-out', async () => {
    const device = await launchConnected(await createTestUser(backend));

    await act(signOut);

    expect(device.notifications.clearUserData).toHaveBeenCalledTimes(1);
  });

  it('can be enabled in the system settings after a denial', async () => {
    const device = await launchWithNotifications(await createTestUser(backend), { permission: 'denied' });
    await navigateTo('Notifications');

    await pressButton('Settings');

    expect(device.system.openSettings).toHaveBeenCalledTimes(1);
  });
});
