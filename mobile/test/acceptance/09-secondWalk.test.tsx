import { screen, waitFor } from '@testing-library/react-native';
import { checkInOnNewWalk, createUserWithAwards } from '../../../backend/test/support/milestoneFactories.ts';
import { launchApp, pressButton } from '../support/appDriver.tsx';
import { setUpBackend } from '../support/testBackend.ts';

jest.mock('react-native-view-shot', () => ({ captureRef: async () => 'file:///cache/card.png' }));

const backend = setUpBackend();

it('acceptance check 9: a second check-in shows the 2nd-walk celebration, whose card opens the share sheet', async () => {
  const user = await createUserWithAwards(backend, 1);
  const device = await launchApp(backend, { user });

  await checkInOnNewWalk(backend, user);

  expect(await screen.findByLabelText('Share card: 2nd walk, Ilford HP5 Plus')).toBeOnTheScreen();
  await pressButton('Share');
  await waitFor(() => expect(device.system.shareImage).toHaveBeenCalledWith('file:///cache/card.png'));
});
