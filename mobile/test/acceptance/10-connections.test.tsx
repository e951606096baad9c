import { screen } from '@testing-library/react-native';
import { createConnectedUsers } from '../../../backend/test/support/connectionFactories.ts';
import { launchApp, pressButton, pressControl } from '../support/appDriver.tsx';
import { setUpBackend } from '../support/testBackend.ts';

const backend = setUpBackend();

it.each([
  ['maya', /^Noor Haddad, 1 walk\. Last: Harbour light/],
  ['noor', /^Maya Okafor, 1 walk\. Last: Harbour light/],
])(
  'acceptance check 10: after an ended walk, %s lists the other person with that walk',
  async (viewerKey, expectedRow) => {
    const users = await createConnectedUsers(backend);
    await launchApp(backend, { user: users[viewerKey] });

    await pressControl('tab', 'Profile');
    await pressButton('Connections');

    expect(await screen.findByRole('button', { name: expectedRow })).toBeOnTheScreen();
  },
);
