import { randomUUID } from 'node:crypto';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { MINUTE_MS } from '@sidelight/contracts';
import { screen } from '@testing-library/react-native';
import { createTestUser } from '../../../backend/test/support/factories.ts';
import { enterText, launchApp, pressButton, restartApp, setNetworkConnected } from '../support/appDriver.tsx';
import { setUpBackend } from '../support/testBackend.ts';

const backend = setUpBackend();

async function requestCode(email = `${randomUUID()}@example.com`) {
  const device = await launchApp(backend);
  await enterText('Your email', email);
  await pressButton('Send code');
  await screen.findByText('Check your email');
  return { device, code: await backend.fetchLatestCode(email) };
}

it('shows the error of an invalid address at its field', async () => {
  await launchApp(backend);

  await enterText('Your email', 'maya@');
  await pressButton('Send code');

  expect(screen.getByText('Enter an email address, like name@example.com.')).toBeOnTheScreen();
});

it('keeps the typed address when the server is unreachable', async () => {
  await launchApp(backend);
  await setNetworkConnected(false);

  await enterText('Your email', 'maya@example.com');
  await pressButton('Send code');

  await screen.findByText(/You’re offline/);
  expect(screen.getByLabelText('Your email')).toHaveDisplayValue('maya@example.com');
});

it('shows "Code incorrect" for a wrong code', async () => {
  const { code } = await requestCode();

  await enterText('Six-digit code', code === '000000' ? '000001' : '000000');

  expect(await screen.findByText('Code incorrect')).toBeOnTheScreen();
});

it('counts down instead of offering a resend within 60 seconds', async () => {
  await requestCode();

  expect(screen.getByText(/^Resend in/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Resend code' })).toBeNull();
});

it('points to the resend for an expired code', async () => {
  const { code } = await requestCode();
  await backend.setClockOffset(11 * MINUTE_MS);

  await enterText('Six-digit code', code);

  expect(await screen.findByText('This code has expired')).toBeOnTheScreen();
  expect(screen.getByText('Ask for a new one below.')).toBeOnTheScreen();
});

it('accepts a pasted code with spaces', async () => {
  const { code } = await requestCode();

  await enterText('Six-digit code', ` ${code.slice(0, 3)} ${code.slice(3)} `);

  expect(await screen.findByText('What’s your name?')).toBeOnTheScreen();
});

it.each([
  ['M', 'Your name needs at least 2 characters.'],
  ['M'.repeat(41), 'Your name can have at most 40 characters.'],
])('rejects the display name %s', async (displayName, expectedMessage) => {
  const { code } = await requestCode();
  await enterText('Six-digit code', code);

  await enterText('Display name', displayName);
  await pressButton('Find a walk');

  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
});

it('keeps the session after a restart', async () => {
  const user = await createTestUser(backend);
  const { device, code } = await requestCode(user.email);
  await enterText('Six-digit code', code);
  await screen.findByRole('tab', { name: 'Discover' });

  await restartApp(device);

  expect(await screen.findByRole('tab', { name: 'Discover' })).toBeOnTheScreen();
});

it('returns to sign-in when the session is revoked', async () => {
  const user = await createTestUser(backend);
  await launchApp(backend, { user });

  await user.delete('/auth/session');

  expect(await screen.findByLabelText('Your email')).toBeOnTheScreen();
});

it('keeps the stored user when the keychain is unreadable', async () => {
  const user = await createTestUser(backend);
  const device = await launchApp(backend, { user });
  jest.spyOn(device.tokenStorage, 'readToken').mockRejectedValue(new Error('User interaction is not allowed'));

  await restartApp(device);

  await screen.findByLabelText('Your email');
  expect(await AsyncStorage.getItem('currentUser')).toContain(user.id);
});
