import { randomUUID } from 'node:crypto';
import { act, screen, waitFor } from '@testing-library/react-native';
import {
  createEndedWalk,
  createLiveWalk,
  createParticipation,
  createPublishedWalk,
  createTestUser,
} from '../../../backend/test/support/factories.ts';
import { createFullWalk } from '../../../backend/test/support/walkStates.ts';
import {
  enterText,
  launchApp,
  navigateTo,
  pressButton,
  pressControl,
  setNetworkConnected,
} from '../support/appDriver.tsx';
import { setUpBackend } from '../support/testBackend.ts';

const backend = setUpBackend();
let user;

beforeEach(async () => {
  await backend.databasePool.query('DELETE FROM walks');
  user = await createTestUser(backend, { displayName: 'Camille Roy' });
});

async function openWalk(walk, viewer = user, screenName = 'WalkDetail') {
  const device = await launchApp(backend, { user: viewer });
  await navigateTo(screenName, { walkId: walk.id });
  return device;
}

describe('Walk Detail', () => {
  it('shows Requested after a request', async () => {
    await openWalk((await createPublishedWalk(backend)).walk);

    await pressButton('Request spot');

    expect(await screen.findByText('Requested')).toBeOnTheScreen();
  });

  it('asks for the notification permission after a request', async () => {
    const device = await openWalk((await createPublishedWalk(backend)).walk);

    await pressButton('Request spot');

    await waitFor(() => expect(device.notifications.requestPermission).toHaveBeenCalledTimes(1));
  });

  it('shows the position after joining the waitlist', async () => {
    const { walk } = await createFullWalk(backend);
    await createParticipation(backend, walk, 'waitlisted');
    await openWalk(walk);

    await pressButton('Full — join waitlist');

    expect(await screen.findByText('You’re 2nd on the waitlist')).toBeOnTheScreen();
    expect(screen.getByText('Waitlisted')).toBeOnTheScreen();
  });

  it('reports a request that fails offline', async () => {
    await openWalk((await createPublishedWalk(backend)).walk);
    await screen.findByText('Request spot');
    await setNetworkConnected(false);

    await pressButton('Request spot');

    expect(await screen.findByText('You’re offline. Try again when you’re connected.')).toBeOnTheScreen();
  });

  it('offers a new request after the user leaves the walk', async () => {
    await openWalk((await createPublishedWalk(backend, { members: [user] })).walk);
    await pressButton('More actions');
    await pressButton('Leave walk');
    await screen.findByText('Give up your spot?');

    await pressButton('Leave walk');

    expect(await screen.findByText('Request spot')).toBeOnTheScreen();
  });

  it.each([
    ['Requests closed', createLiveWalk, 'withdrawn'],
    ['Declined', createPublishedWalk, 'declined'],
    ['Never answered', createEndedWalk, 'requested'],
  ])('shows "%s" instead of the request button', async (expectedStatus, createWalk, state) => {
    const { walk } = await createWalk(backend);
    await createParticipation(backend, walk, state, user);

    await openWalk(walk);

    expect(await screen.findByText(expectedStatus)).toBeOnTheScreen();
    expect(screen.queryByText('Request spot')).toBeNull();
  });

  it('shows the host’s note when the open walk is cancelled', async () => {
    const { host, walk } = await createPublishedWalk(backend, { members: [user] });
    await openWalk(walk);
    await screen.findByText('Add to calendar');

    await host.post(`/walks/${walk.id}/cancel`, { note: 'Storm warning.' });

    expect(await screen.findByText('Test: “Storm warning.”')).toBeOnTheScreen();
  });

  it.each([
    ['confirmed', 3],
    ['requested', 0],
  ])('shows a user who is %s %i of the members’ cards', async (state, expectedCount) => {
    const { walk } = await createPublishedWalk(backend);
    await createParticipation(backend, walk, state, user);

    await openWalk(walk);

    await screen.findByText('Room for 10');
    expect(screen.queryAllByText(/^(Chat|Live Map|Album)$/)).toHaveLength(expectedCount);
  });

  it('passes the walk to the phone’s calendar', async () => {
    const { walk } = await createPublishedWalk(backend, { members: [user] });
    const device = await openWalk(walk);

    await pressButton('Add to calendar');

    expect(device.system.openCalendarEvent).toHaveBeenCalledWith({
      title: 'Harbour light',
      startDate: walk.startAt,
      endDate: walk.endAt,
      timeZone: 'Europe/Stockholm',
      location: 'Domkyrkan, Kyrkogatan 28, Göteborg',
      notes: expect.stringMatching(`^On the front steps\n\nhttp.*/w/${walk.id}$`),
    });
  });

  it('shares the walk’s link', async () => {
    const { walk } = await createPublishedWalk(backend);
    const device = await openWalk(walk);

    await pressButton('Share');

    expect(device.system.shareText).toHaveBeenCalledWith(expect.stringContaining(`/w/${walk.id}`));
  });

  it('opens from a link after sign-in', async () => {
    const { walk } = await createPublishedWalk(backend);
    const device = await launchApp(backend);
    device.system.emitLink(`sidelight://w/${walk.id}`);

    await enterText('Your email', user.email);
    await pressButton('Send code');
    await screen.findByText('Check your email');
    await enterText('Six-digit code', await backend.fetchLatestCode(user.email));

    expect(await screen.findByText('Request spot')).toBeOnTheScreen();
  });

  it('hides the screen from screen readers while a sheet is open', async () => {
    await openWalk((await createPublishedWalk(backend)).walk);

    await pressButton('More actions');

    await screen.findByText('Report walk');
    expect(screen.queryByRole('button', { name: 'Request spot' })).not.toBeOnTheScreen();
  });

  it('closes an open sheet when a link leads to another walk', async () => {
    const { walk: linkedWalk } = await createPublishedWalk(backend, { title: 'Opera roof' });
    const device = await openWalk((await createPublishedWalk(backend)).walk);
    await pressButton('More actions');

    await act(async () => device.system.emitLink(`sidelight://w/${linkedWalk.id}`));

    await screen.findByRole('heading', { name: 'Opera roof' });
    expect(screen.queryByText('Report walk')).not.toBeOnTheScreen();
  });

  it('reports a walk that does not exist', async () => {
    await openWalk({ id: randomUUID() });

    expect(await screen.findByText('This walk isn’t available.')).toBeOnTheScreen();
  });
});

describe('Attendees', () => {
  async function openAsHost(createWalk, state) {
    const { host, walk } = await createWalk(backend);
    await createParticipation(backend, walk, state, user);
    await openWalk(walk, host, 'Attendees');
  }

  it('moves an approved request to Confirmed', async () => {
    await openAsHost(createPublishedWalk, 'requested');

    await pressButton('Approve Camille Roy');

    expect(await screen.findByLabelText('Confirmed, 2')).toBeOnTheScreen();
  });

  it('waitlists a request from the sheet of a full walk', async () => {
    await openAsHost(createFullWalk, 'requested');
    await pressButton('Approve Camille Roy');

    await pressButton('Waitlist Camille');

    expect(await screen.findByLabelText('Waitlist, 1')).toBeOnTheScreen();
  });

  it('declines a confirmed person after a confirmation', async () => {
    await openAsHost(createPublishedWalk, 'confirmed');
    await pressControl('tab', 'Confirmed, 2');
    await pressButton('Decline Camille Roy');
    await screen.findByText('Decline Camille?');

    await pressButton('Yes, decline');

    expect(await screen.findByLabelText('Confirmed, 1')).toBeOnTheScreen();
  });

  it('hides declined people until their group is expanded', async () => {
    await openAsHost(createPublishedWalk, 'declined');
    await screen.findByText('No open requests');
    expect(screen.queryByText('Camille Roy')).toBeNull();

    await pressButton('Declined, 1');

    expect(await screen.findByLabelText('Approve Camille Roy')).toBeOnTheScreen();
  });

  it('checks a person in during the walk', async () => {
    await openAsHost(createLiveWalk, 'confirmed');

    await pressControl('switch', 'Check in Camille Roy');

    expect(await screen.findByText('1 of 2 checked in')).toBeOnTheScreen();
  });

  it('finds a person among 100 by a name without its accents', async () => {
    const displayNames = [...Array(98).fill('Anna Berg'), 'Zoë Sjöberg'];
    const members = await Promise.all(displayNames.map((displayName) => createTestUser(backend, { displayName })));
    const { host, walk } = await createLiveWalk(backend, { capacity: 100, members });
    await openWalk(walk, host, 'Attendees');

    await enterText('Search by name', 'sjoberg');

    expect(await screen.findByLabelText('Check in Zoë Sjöberg')).toBeOnTheScreen();
    expect(screen.queryByText('Anna Berg')).toBeNull();
  });

  it('reverts a check-in that fails', async () => {
    await openAsHost(createLiveWalk, 'confirmed');
    await screen.findByText('Camille Roy');
    await setNetworkConnected(false);

    await pressControl('switch', 'Check in Camille Roy');

    await screen.findByText(/Try again when you’re connected/);
    await waitFor(() => expect(screen.getByLabelText('Check in Camille Roy')).not.toBeChecked());
  });

  it('has no check-in before the walk starts', async () => {
    await openAsHost(createPublishedWalk, 'confirmed');

    await pressControl('tab', 'Confirmed, 2');

    await screen.findByText('Camille Roy');
    expect(screen.queryByRole('switch')).toBeNull();
  });

  it('shows a member the list without the host’s tabs', async () => {
    await openWalk((await createPublishedWalk(backend, { members: [user] })).walk);

    await pressButton(/You and 1 other/);

    expect(await screen.findByText('2 walkers')).toBeOnTheScreen();
    expect(screen.queryByText('Requests')).toBeNull();
  });
});
