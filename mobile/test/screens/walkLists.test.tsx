import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, screen, waitFor } from '@testing-library/react-native';
import {
  createEndedWalk,
  createLiveWalk,
  createParticipation,
  createPublishedWalk,
  createTestUser,
  TEST_MEETING_POINT,
} from '../../../backend/test/support/factories.ts';
import { createCancelledWalk } from '../../../backend/test/support/walkStates.ts';
import { signOut } from '../../src/services/session.service.ts';
import {
  enterText,
  launchApp,
  pressButton,
  pressControl,
  restartApp,
  setNetworkConnected,
} from '../support/appDriver.tsx';
import { createFakeDevice } from '../support/fakeDevice.ts';
import { setUpBackend } from '../support/testBackend.ts';

const backend = setUpBackend();
const OSLO = { lat: 59.9127, lng: 10.7461 };
let user;
let device;

beforeEach(async () => {
  await backend.databasePool.query('DELETE FROM walks');
  user = await createTestUser(backend);
  device = createFakeDevice(backend.baseUrl);
});

async function selectOslo() {
  await enterText('Search for a city', 'osl');
  await pressButton('Oslo, Norway');
}

function waitUntilStored(storageKey, text) {
  return waitFor(async () => expect(await AsyncStorage.getItem(storageKey)).toContain(text));
}

async function restartOffline() {
  await setNetworkConnected(false);
  await restartApp(device);
}

describe('Discover', () => {
  it('shows the facts of a nearby walk on its card', async () => {
    await createPublishedWalk(backend, { capacity: 5, meetingPoint: { ...TEST_MEETING_POINT, lng: 11.995 } });

    await launchApp(backend, { user });

    expect(await screen.findByText('Harbour light')).toHaveProp('numberOfLines', 2);
    expect(screen.getByRole('button', { name: /Harbour light/ })).toHaveTextContent(
      /Test Host.*1\.8 km away.*4 spots left/,
    );
  });

  it('opens the host’s profile from the avatar on a card', async () => {
    await createPublishedWalk(backend);
    await launchApp(backend, { user });

    await pressButton('Test Host’s profile');

    expect(await screen.findByRole('heading', { name: 'Test Host' })).toBeOnTheScreen();
  });

  it('shows a Toronto walk in Toronto time on a phone in Europe', async () => {
    const meetingPoint = { ...TEST_MEETING_POINT, lat: 43.65, lng: -79.38 };
    await backend.setClockOffset(Date.parse('2027-06-01T12:00Z') - Date.now());
    await createPublishedWalk(backend, {
      startAt: new Date('2027-06-11T23:30Z'),
      timeZone: 'America/Toronto',
      meetingPoint,
    });
    device.location.setPosition(meetingPoint);

    await launchApp(backend, { user, device });

    expect(await screen.findByText('19:30 Toronto time')).toBeOnTheScreen();
    expect(screen.getByRole('heading', { name: /11 June/ })).toBeOnTheScreen();
  });

  it('widens the radius from the empty state', async () => {
    await createPublishedWalk(backend, { meetingPoint: { ...TEST_MEETING_POINT, lat: 58.05 } });
    await launchApp(backend, { user });

    await pressButton('Look within 50 km');

    expect(await screen.findByText('Harbour light')).toBeOnTheScreen();
  });

  it('shows a walk that was published while another tab was open', async () => {
    await launchApp(backend, { user });
    await screen.findByText('No walks nearby yet — host one');
    await pressControl('tab', 'My Walks');
    await screen.findByText('Nothing planned yet');
    await createPublishedWalk(backend);

    await pressControl('tab', 'Discover');

    expect(await screen.findByText('Harbour light')).toBeOnTheScreen();
  });

  it.each([
    ['denied', () => device.location.setAccess({ foreground: 'denied' })],
    ['switched off', () => device.location.setAccess({ isServiceEnabled: false })],
    ['unavailable', () => device.location.getCurrentPosition.mockRejectedValue(new Error('No position'))],
  ])('searches around a chosen city when location is %s', async (_description, disableLocation) => {
    await createPublishedWalk(backend, { title: 'Opera roof', meetingPoint: { ...TEST_MEETING_POINT, ...OSLO } });
    disableLocation();
    await launchApp(backend, { user, device });

    await selectOslo();

    expect(await screen.findByText('Opera roof')).toBeOnTheScreen();
  });

  it('prompts for location on the first launch only', async () => {
    device.location.setAccess({ foreground: 'promptable' });
    device.location.setPromptAnswers({ foreground: 'promptable' });
    await launchApp(backend, { user, device });
    await screen.findByText('Where are you walking?');

    await restartApp(device);

    await screen.findByText('Where are you walking?');
    expect(device.location.requestForegroundPermission).toHaveBeenCalledTimes(1);
  });

  it('remembers the search after a restart', async () => {
    await launchApp(backend, { user, device });
    await pressButton(/^Change city/);
    await selectOslo();
    await pressControl('radio', '5 km');

    await restartApp(device);

    expect(await screen.findByLabelText('Change city, Oslo')).toBeOnTheScreen();
    expect(screen.getByRole('radio', { name: '5 km' })).toBeChecked();
  });

  it('deletes the remembered search on sign-out', async () => {
    await launchApp(backend, { user });
    await pressButton(/^Change city/);
    await selectOslo();
    await waitUntilStored('discover', 'Oslo');

    await act(signOut);

    expect(await AsyncStorage.getItem('discover')).toBeNull();
  });
});

describe('My Walks', () => {
  it.each([
    ['Requested', /^Upcoming/, createPublishedWalk, 'requested'],
    ['Cancelled', /^Upcoming/, createCancelledWalk, 'confirmed'],
    ['Never answered', /^Past/, createEndedWalk, 'requested'],
  ])('shows the status "%s" under %s', async (expectedStatus, section, createWalk, state) => {
    await createParticipation(backend, (await createWalk(backend)).walk, state, user);
    await launchApp(backend, { user });

    await pressControl('tab', 'My Walks');
    await pressControl('tab', section);

    expect(await screen.findByText(expectedStatus)).toBeOnTheScreen();
  });

  it('shows the number of unread messages', async () => {
    const { host, walk } = await createPublishedWalk(backend, { members: [user] });
    await backend.databasePool.query(
      `INSERT INTO messages (walk_id, user_id, client_id, sequence_number, body, sent_at)
       VALUES ($1, $2, gen_random_uuid(), 1, 'Bring a tripod', now())`,
      [walk.id, host.id],
    );
    await launchApp(backend, { user });

    await pressControl('tab', 'My Walks');

    expect(await screen.findByLabelText(/^Harbour light, .*, 1 unread message$/)).toBeOnTheScreen();
  });

  it('offers the map of a live walk', async () => {
    await createLiveWalk(backend, { members: [user] });
    await launchApp(backend, { user });

    await pressControl('tab', 'My Walks');

    expect(await screen.findByLabelText('Open map')).toBeOnTheScreen();
  });
});

describe('after an offline cold start', () => {
  it('opens a confirmed walk that the user never opened', async () => {
    await createPublishedWalk(backend, { members: [user], description: 'Bring a tripod.' });
    await launchApp(backend, { user, device });
    await waitUntilStored('queryCache', 'Bring a tripod.');
    await restartOffline();

    await pressControl('tab', 'My Walks');
    await pressButton(/^Harbour light, Confirmed/);

    expect(await screen.findByText('On the front steps')).toBeOnTheScreen();
    expect(screen.getByText('Järntorget')).toBeOnTheScreen();
  });

  it('opens a walk that was confirmed while the app was running', async () => {
    const { host, walk } = await createPublishedWalk(backend, { description: 'Bring a tripod.' });
    const { id } = await createParticipation(backend, walk, 'requested', user);
    await launchApp(backend, { user, device });
    await waitUntilStored('queryCache', '"section":"past"');
    await host.patch(`/participations/${id}`, { state: 'confirmed' });
    await waitUntilStored('queryCache', 'Bring a tripod.');
    await restartOffline();

    await pressButton('Test Host');

    expect(await screen.findByText('Bring a tripod.')).toBeOnTheScreen();
  });

  it('shows the last Discover list although the phone has moved', async () => {
    await createPublishedWalk(backend);
    await launchApp(backend, { user, device });
    await waitUntilStored('queryCache', 'Harbour light');
    await waitUntilStored('discover', 'Göteborg');
    device.location.setPosition(OSLO);

    await restartOffline();

    expect(await screen.findByText(/Showing the last saved copy/)).toBeOnTheScreen();
    expect(screen.getByText('Harbour light')).toBeOnTheScreen();
  });

  it('shows the Hosting list that the user never opened', async () => {
    await createPublishedWalk(backend, { host: user, title: 'First blossoms', status: 'draft' });
    await launchApp(backend, { user, device });
    await waitUntilStored('queryCache', 'First blossoms');
    await restartOffline();

    await pressControl('tab', 'Hosting');

    expect(await screen.findByText('First blossoms')).toBeOnTheScreen();
  });
});
