import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, screen, waitFor } from '@testing-library/react-native';
import { createTestUser } from '../../../backend/test/support/factories.ts';
import { checkInOnNewWalk, selectAwardedKeys } from '../../../backend/test/support/milestoneFactories.ts';
import { createPushDevice } from '../../../backend/test/support/pushDeviceFactories.ts';
import { enqueueMessage, usePendingMessageStore } from '../../src/stores/pendingMessageStore.ts';
import { enqueueUploads, useUploadStore } from '../../src/stores/uploadStore.ts';
import { launchApp, navigateTo, pressButton, pressControl, setNetworkConnected } from '../support/appDriver.tsx';
import { createFakeDevice } from '../support/fakeDevice.ts';
import { openSettings, setAppActive, tapVersionLine } from '../support/settingsDriver.ts';
import { setUpBackend } from '../support/testBackend.ts';

const backend = setUpBackend();

async function openWithPermissions(permission) {
  const device = createFakeDevice(backend.baseUrl);
  device.notifications.permission = permission;
  device.location.setAccess({ foreground: permission, background: permission });
  // Discover prompts at the first launch; that prompt is dismissed without an answer.
  device.location.requestForegroundPermission.mockResolvedValueOnce(permission);
  return openSettings(backend, { user: await createTestUser(backend), device });
}

describe('permissions', () => {
  it.each([
    [/^Notifications/, 'On'],
    [/^Location/, 'While open'],
  ])('prompts from the row %s, which then reads "%s"', async (rowName, expectedLabel) => {
    await openWithPermissions('promptable');
    await waitFor(() => expect(screen.getAllByText('Tap to turn on')).toHaveLength(2));

    await pressButton(rowName);

    expect(await screen.findByText(expectedLabel)).toBeOnTheScreen();
  });

  it.each([/^Notifications/, /^Location/])('opens the system settings from the denied row %s', async (rowName) => {
    const device = await openWithPermissions('denied');

    await pressButton(rowName);

    expect(device.system.openSettings).toHaveBeenCalledTimes(1);
  });

  it('shows the changes after a return from the system settings', async () => {
    const device = await openWithPermissions('denied');
    await waitFor(() => expect(screen.getAllByText('Off')).toHaveLength(2));
    await setAppActive(false);
    device.notifications.permission = 'granted';
    device.location.setAccess({ foreground: 'granted', background: 'granted' });

    await setAppActive(true);

    await waitFor(() => expect(screen.getAllByText(/^(On|Always)$/)).toHaveLength(2));
  });
});

describe('the email switch', () => {
  it('saves its value', async () => {
    const user = await createTestUser(backend);
    await openSettings(backend, { user });

    await pressControl('switch', 'Email updates');

    await waitFor(async () => expect((await user.get('/me')).body.isEmailNotificationEnabled).toBe(false));
  });

  it('returns to the saved value when the request fails', async () => {
    await openSettings(backend, { user: await createTestUser(backend) });
    await setNetworkConnected(false);

    await pressControl('switch', 'Email updates');

    await screen.findByText(/try again/i);
    await waitFor(() => expect(screen.getByRole('switch', { name: 'Email updates' })).toBeChecked());
  });
});

it('awards nothing for six taps on the version line', async () => {
  const user = await createTestUser(backend);
  await openSettings(backend, { user });

  await tapVersionLine(6);
  await pressButton('Community rules');
  await screen.findByText('Write to us');

  expect(await selectAwardedKeys(backend, user)).toEqual([]);
});

it('writes to the server’s moderation address from the community rules', async () => {
  const device = await openSettings(backend, { user: await createTestUser(backend) });
  await pressButton('Community rules');

  await pressButton(/^Write to us/);

  expect(device.system.openUrl).toHaveBeenCalledWith('mailto:moderation@sidelight.example');
});

describe('signing out', () => {
  async function countPushDevices(user) {
    return (await backend.databasePool.query('SELECT FROM push_devices WHERE user_id = $1', [user.id])).rowCount;
  }

  /** Opens the confirmation while offline, with location sharing on, a celebrated award and both queues filled. */
  async function openConfirmationDuringWalk() {
    const user = await createTestUser(backend);
    const device = await launchApp(backend, { user });
    const { walk } = await checkInOnNewWalk(backend, user);
    await pressButton('Close celebration');
    await navigateTo('LiveMap', { walkId: walk.id });
    await pressControl('switch', 'Share my location');
    await pressButton('Continue');
    await waitFor(() => expect(device.location.hasBackgroundUpdates()).toBe(true));
    await setNetworkConnected(false);
    await act(async () => {
      enqueueMessage(walk.id, 'On my way');
      enqueueUploads(walk.id, [device.photos.createPickedPhoto(), device.photos.createPickedPhoto()]);
    });
    await navigateTo('Settings');
    await pressButton('Sign out');
    return device;
  }

  /** The query persister can write its key again after a sign-out, so that key counts only when it holds a query. */
  async function listStorageKeysWithData() {
    const entries = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
    return entries.filter(([, value]) => !value.includes('"queries":[]')).map(([key]) => key);
  }

  it('warns about unsent messages and uploads', async () => {
    await openConfirmationDuringWalk();

    expect(await screen.findByText('1 message and 2 photos not sent')).toBeOnTheScreen();
  });

  it('leaves nothing of the user on the phone', async () => {
    const device = await openConfirmationDuringWalk();

    await pressButton('Yes, sign out');

    await screen.findByLabelText('Your email');
    await waitFor(async () => expect(await listStorageKeysWithData()).toEqual([]));
    expect(await device.tokenStorage.readToken()).toBeNull();
    expect(usePendingMessageStore.getState().queue).toEqual([]);
    expect(useUploadStore.getState().uploads).toEqual([]);
    expect(device.location.hasBackgroundUpdates()).toBe(false);
    expect(device.notifications.clearUserData).toHaveBeenCalledTimes(1);
  });

  it('removes the push token from the server', async () => {
    const user = await createTestUser(backend);
    await createPushDevice(backend, user);
    await openSettings(backend, { user });

    await pressButton('Sign out');
    await pressButton('Yes, sign out');

    await waitFor(async () => expect(await countPushDevices(user)).toBe(0));
  });
});

describe('deleting the account', () => {
  async function openConfirmation() {
    const user = await createTestUser(backend);
    const device = await openSettings(backend, { user });
    await pressButton('Delete account');
    await pressButton('Delete my account');
    return { user, device };
  }

  it('ends the session on the phone and on the server', async () => {
    const { user } = await openConfirmation();

    await pressButton('Delete for good');

    expect(await screen.findByLabelText('Your email')).toBeOnTheScreen();
    expect((await user.get('/me')).status).toBe(401);
  });

  it('keeps the session when the request fails', async () => {
    const { user, device } = await openConfirmation();
    await setNetworkConnected(false);

    await pressButton('Delete for good');

    await screen.findByText(/try again/i);
    expect(await device.tokenStorage.readToken()).toBe(user.token);
  });
});
