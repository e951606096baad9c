import { screen } from '@testing-library/react-native';
import { createTestUser } from '../../../backend/test/support/factories.ts';
import { selectAwardedKeys } from '../../../backend/test/support/milestoneFactories.ts';
import { pressButton } from '../support/appDriver.tsx';
import { openSettings, tapVersionLine } from '../support/settingsDriver.ts';
import { setUpBackend } from '../support/testBackend.ts';

const backend = setUpBackend();

it('acceptance check 11: seven taps on the version line award the secret canister once', async () => {
  const user = await createTestUser(backend);
  await openSettings(backend, { user });

  await tapVersionLine(7);
  await screen.findByLabelText('Share card: Secret find, Kodak Aerochrome');
  await pressButton('Close celebration');
  await tapVersionLine(7);

  expect(await screen.findByText('Aerochrome is already on your shelf.')).toBeOnTheScreen();
  expect(screen.queryByLabelText('New canister')).not.toBeOnTheScreen();
  expect(await selectAwardedKeys(backend, user)).toEqual(['secret']);
});
