import AsyncStorage from '@react-native-async-storage/async-storage';
import NetInfo from '@react-native-community/netinfo';
import { onlineManager } from '@tanstack/react-query';
import { persistQueryClientSave } from '@tanstack/react-query-persist-client';
import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import axios, { AxiosError } from 'axios';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { persistOptions, queryClient } from '../../src/api/queryClient.ts';
import { App } from '../../src/App.tsx';
import { openScreen } from '../../src/navigation/externalNavigation.ts';
import { hideToast } from '../../src/stores/toastStore.ts';
import { createFakeDevice } from './fakeDevice.ts';

const SAFE_AREA_METRICS = {
  frame: { x: 0, y: 0, width: 390, height: 844 },
  insets: { top: 47, bottom: 34, left: 0, right: 0 },
};

let isNetworkConnected = true;

axios.interceptors.request.use((config) => {
  if (!isNetworkConnected) throw new AxiosError('Network Error', AxiosError.ERR_NETWORK);
  return config;
});

beforeEach(async () => {
  isNetworkConnected = true;
  onlineManager.setOnline(true);
  queryClient.clear();
  hideToast();
  await AsyncStorage.clear();
});

function renderApp(device) {
  render(
    <SafeAreaProvider initialMetrics={SAFE_AREA_METRICS}>
      <App device={device} />
    </SafeAreaProvider>,
  );
}

/** Launches the whole app as a new install, or with the stored session of `user`. Returns the fake device. */
export async function launchApp(backend, { user, device = createFakeDevice(backend.baseUrl) } = {}) {
  if (user) {
    await device.tokenStorage.writeToken(user.token);
    await AsyncStorage.setItem('currentUser', (await user.get('/me')).text);
  }
  renderApp(device);
  await screen.findByLabelText(user ? 'My Walks' : 'Your email');
  return device;
}

/** The persister is throttled, so a save can resolve before it has been written. */
async function saveQueryCache() {
  const requestedAtMs = Date.now();
  await persistQueryClientSave({ ...persistOptions, queryClient });
  await waitFor(async () => {
    const { timestamp } = await persistOptions.persister.restoreClient();
    expect(timestamp).toBeGreaterThanOrEqual(requestedAtMs);
  });
}

/** Remounts the app with an empty in-memory query cache, as a cold start does. Storage and `device` are kept. */
export async function restartApp(device) {
  await saveQueryCache();
  screen.unmount();
  queryClient.clear();
  renderApp(device);
}

export async function navigateTo(screenName, params) {
  await act(async () => openScreen(screenName, params));
}

export async function setNetworkConnected(isConnected) {
  isNetworkConnected = isConnected;
  const [listener] = NetInfo.addEventListener.mock.lastCall;
  await act(async () => listener({ isConnected }));
}

/** Waits for the enabled control, then presses it. */
export async function pressControl(role, name) {
  await screen.findByRole(role, { name, disabled: false });
  // Queried again, because a skeleton's control can be unmounted while the promise above resolves.
  fireEvent.press(screen.getByRole(role, { name, disabled: false }));
}

export function pressButton(name) {
  return pressControl('button', name);
}

export async function enterText(label, text) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}
