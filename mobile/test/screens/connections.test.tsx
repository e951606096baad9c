import AsyncStorage from '@react-native-async-storage/async-storage';
import { HOUR_MS } from '@sidelight/contracts';
import { screen, waitFor } from '@testing-library/react-native';
import {
  createConnectedUsers,
  createNamedUser,
  createSharedWalk,
} from '../../../backend/test/support/connectionFactories.ts';
import {
  createLiveWalk,
  createParticipation,
  createPublishedWalk,
  createTestUser,
  getNotificationKinds,
} from '../../../backend/test/support/factories.ts';
import { navigationRef } from '../../src/navigation/externalNavigation.ts';
import {
  enterText,
  launchApp,
  navigateTo,
  pressButton,
  pressControl,
  restartApp,
  setNetworkConnected,
} from '../support/appDriver.tsx';
import { setUpBackend } from '../support/testBackend.ts';

const backend = setUpBackend();

async function launchScreen(user, screenName, params) {
  const device = await launchApp(backend, { user });
  await navigateTo(screenName, params);
  return device;
}

/** Maya has walked once with Noor, recently, and twice with Theo, long ago. */
async function createHistory() {
  const { maya, noor } = await createConnectedUsers(backend);
  const theo = await createNamedUser(backend, 'Theo Lindqvist', { cameraBrands: ['Leica'] });
  await createSharedWalk(backend, [theo, maya], { title: 'Night trams', ageDays: 90 });
  await createSharedWalk(backend, [maya, theo], { title: 'Morning fog', ageDays: 60 });
  return { maya, noor, theo };
}

function getRowNames() {
  return screen.getAllByLabelText(/walks?\. /).map((row) => row.props.accessibilityLabel.split(',')[0]);
}

describe('the list', () => {
  it('explains itself to someone without connections', async () => {
    await launchScreen(await createTestUser(backend), 'Connections');

    expect(await screen.findByText('Your people will be here')).toBeOnTheScreen();
  });

  it('reorders its rows for another sort', async () => {
    await launchScreen((await createHistory()).maya, 'Connections');

    await pressControl('radio', 'Recent');

    await waitFor(() => expect(getRowNames()).toEqual(['Noor Haddad', 'Theo Lindqvist']));
  });

  it('opens a profile from the avatar of a row', async () => {
    const { maya, noor } = await createConnectedUsers(backend);
    await launchScreen(maya, 'Connections');

    await pressButton('Noor Haddad’s profile');

    expect(navigationRef.getCurrentRoute()).toMatchObject({ name: 'UserProfile', params: { userId: noor.id } });
  });

  it('says why a row matches a search', async () => {
    await launchScreen((await createHistory()).maya, 'Connections');

    await enterText('Search by name, walk or flair', 'leica night');

    expect(await screen.findByLabelText('Theo Lindqvist, 2 walks. Matches Leica, Night trams')).toBeOnTheScreen();
  });

  it('returns to everyone from a search without a match', async () => {
    await launchScreen((await createHistory()).maya, 'Connections');
    await enterText('Search by name, walk or flair', 'hasselblad');

    await pressButton('Show everyone');

    await waitFor(() => expect(getRowNames()).toEqual(['Theo Lindqvist', 'Noor Haddad']));
  });

  it('shows its saved copy after an offline restart', async () => {
    const device = await launchScreen((await createHistory()).maya, 'Connections');
    await waitFor(async () => expect(await AsyncStorage.getItem('queryCache')).toContain('"connections","list"'));

    await setNetworkConnected(false);
    await restartApp(device);
    await screen.findByLabelText('My Walks');
    await navigateTo('Connections');

    expect(await screen.findByText('Theo Lindqvist')).toBeOnTheScreen();
  });

  it('is counted again on returning to Profile after a walk has ended', async () => {
    const { host } = await createLiveWalk(backend, { members: [await createTestUser(backend)] });
    await launchScreen(host, 'Tabs', { screen: 'Profile' });
    await screen.findByLabelText('Connections: 0');
    await pressControl('tab', 'Discover');

    await backend.setClockOffset(3 * HOUR_MS);
    await pressControl('tab', 'Profile');

    expect(await screen.findByLabelText('Connection: 1')).toBeOnTheScreen();
  });
});

describe('one connection', () => {
  it('opens the album of a shared walk from its print', async () => {
    const { maya, noor, walk } = await createConnectedUsers(backend);
    await launchScreen(maya, 'ConnectionDetail', { userId: noor.id });

    await pressButton(/^Album of Harbour light/);

    expect(navigationRef.getCurrentRoute()).toMatchObject({ name: 'Album', params: { walkId: walk.id } });
  });

  it('shows a new request on returning from the walk that the person hosts next', async () => {
    const { maya, noor } = await createConnectedUsers(backend);
    const { walk } = await createPublishedWalk(backend, { host: noor, title: 'Bridges after dark' });
    await launchScreen(maya, 'ConnectionDetail', { userId: noor.id });
    await pressButton(/^Bridges after dark/);
    await screen.findByText('Hosted by Noor Haddad');
    await maya.post(`/walks/${walk.id}/participations`);

    await pressButton('Back');

    const card = await screen.findByRole('button', { name: /^Bridges after dark/ });
    await waitFor(() => expect(card).toHaveTextContent(/Requested/));
  });

  it('invites the person in two taps', async () => {
    const { maya, noor } = await createConnectedUsers(backend);
    await createPublishedWalk(backend, { host: maya, title: 'Bridges after dark' });
    await launchScreen(maya, 'ConnectionDetail', { userId: noor.id });

    await pressButton('Invite to a walk');
    await pressButton('Invite to Bridges after dark');

    await screen.findByText('Invited');
    expect(await getNotificationKinds(backend, noor)).toEqual(['invited']);
  });

  it('offers to host a walk when there is none to invite to', async () => {
    const { maya, noor } = await createConnectedUsers(backend);
    await launchScreen(maya, 'ConnectionDetail', { userId: noor.id });

    await pressButton('Invite to a walk');

    expect(await screen.findByText('No walks coming up')).toBeOnTheScreen();
  });

  it('opens from the new people of an ended walk', async () => {
    const { maya, walk } = await createConnectedUsers(backend);
    await launchScreen(maya, 'WalkDetail', { walkId: walk.id });

    await pressButton('You met 1 new person');
    await pressButton('Noor Haddad');

    expect(await screen.findByText('1 walk together')).toBeOnTheScreen();
  });
});

describe('inviting from a walk', () => {
  it('keeps the selection across a search', async () => {
    const { maya } = await createHistory();
    const { walk } = await createPublishedWalk(backend, { host: maya });
    await launchScreen(maya, 'Invite', { walkId: walk.id });

    await pressControl('checkbox', 'Noor Haddad');
    await enterText('Search by name, walk or flair', 'leica');
    await screen.findByText('Leica');
    await pressControl('checkbox', 'Theo Lindqvist');
    await pressButton('Invite 2 people');

    expect(await screen.findByText('2 invitations sent.')).toBeOnTheScreen();
  });

  it('does not offer someone who already has a spot', async () => {
    const { maya, noor } = await createConnectedUsers(backend);
    const { walk } = await createPublishedWalk(backend, { host: maya, members: [noor] });

    await launchScreen(maya, 'Invite', { walkId: walk.id });

    expect(await screen.findByRole('checkbox', { name: 'Noor Haddad, Going' })).toBeDisabled();
  });

  it('preselects the original group of a walk that is hosted again', async () => {
    const { host, walk: sourceWalk } = await createPublishedWalk(backend);
    await createParticipation(backend, sourceWalk, 'waitlisted');
    const { body: walk } = await host.post(`/walks/${sourceWalk.id}/host-again`);
    await host.post(`/walks/${walk.id}/publish`);

    await launchScreen(host, 'Invite', { walkId: walk.id });

    expect(await screen.findByRole('checkbox', { name: 'Test Walker' })).toBeChecked();
  });

  it('keeps the selection when sending fails', async () => {
    const { maya } = await createConnectedUsers(backend);
    const { walk } = await createPublishedWalk(backend, { host: maya });
    await launchScreen(maya, 'Invite', { walkId: walk.id });
    await pressControl('checkbox', 'Noor Haddad');

    await setNetworkConnected(false);
    await pressButton('Invite 1 person');

    await screen.findByText('You’re offline. Try again when you’re connected.');
    expect(screen.getByRole('checkbox', { name: 'Noor Haddad' })).toBeChecked();
  });
});
