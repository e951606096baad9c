import { screen } from '@testing-library/react-native';
import { enterText, launchApp, pressButton } from '../support/appDriver.tsx';
import { setUpBackend } from '../support/testBackend.ts';

const backend = setUpBackend();

it('acceptance check 1: a first sign-in opens Discover with its empty state', async () => {
  await launchApp(backend);

  await enterText('Your email', 'maya@example.com');
  await pressButton('Send code');
  await screen.findByText('Check your email');
  await enterText('Six-digit code', await backend.fetchLatestCode('maya@example.com'));
  await enterText('Display name', 'Maya Okafor');
  await pressButton('Find a walk');

  expect(await screen.findByRole('tab', { name: 'Discover', selected: true })).toBeOnTheScreen();
  expect(await screen.findByText('No walks nearby yet — host one')).toBeOnTheScreen();
});
