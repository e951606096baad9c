import { screen, waitFor } from '@testing-library/react-native';
import axios, { AxiosError } from 'axios';
import {
  createEndedWalk,
  createLiveWalk,
  createPublishedWalk,
  createTestUser,
} from '../../../backend/test/support/factories.ts';
import { postPhoto } from '../../../backend/test/support/photoFactories.ts';
import { createDraft } from '../../../backend/test/support/walkInput.ts';
import { enterText, pressButton, setNetworkConnected } from '../support/appDriver.tsx';
import { setUpBackend } from '../support/testBackend.ts';
import { drawRoute, openWalkEditor, pickMeetingPoint, pickTime } from '../support/walkEditorDriver.ts';

const backend = setUpBackend();

const WASHINGTON_EVENING = {
  meetingPoint: { lat: 38.9134, lng: -77.0661, address: 'Washington' },
  startAt: '2027-03-06T16:30',
  endAt: '2027-03-06T18:30',
};

async function openNewWalk() {
  const host = await createTestUser(backend);
  await openWalkEditor(backend, { host });
  return host;
}

async function fetchHostedWalks(host) {
  return (await host.get('/me/hosted-walks')).body.items;
}

/** The server handles the next POST to a matching URL, but the app receives a network error. */
function dropNextPostResponse(urlPattern) {
  const interceptorId = axios.interceptors.response.use((response) => {
    if (response.config.method !== 'post' || !urlPattern.test(response.config.url)) return response;
    axios.interceptors.response.eject(interceptorId);
    throw new AxiosError('Network Error', AxiosError.ERR_NETWORK);
  });
}

describe('a new walk', () => {
  it('shows an error at each missing field on publishing', async () => {
    await openNewWalk();

    await pressButton('Publish');

    expect(await screen.findByText('The title can’t be empty.')).toBeOnTheScreen();
    expect(screen.getByText('Choose a start time.')).toBeOnTheScreen();
    expect(screen.getByText('Choose a meeting point.')).toBeOnTheScreen();
    expect(screen.getByText('Draw a route with at least 2 points.')).toBeOnTheScreen();
  });

  it('removes an error when its field changes', async () => {
    await openNewWalk();
    await pressButton('Save draft');
    await screen.findByText('The title can’t be empty.');

    await enterText('Title', 'First blossoms');

    expect(screen.queryByText('The title can’t be empty.')).not.toBeOnTheScreen();
  });

  it('saves the entered values as a draft', async () => {
    const host = await openNewWalk();
    await enterText('Title', 'First blossoms');
    await enterText('Spots, including you', '40');
    await pressButton('One spot more');
    await pickTime('Start', '2090-05-01T23:00');

    await pressButton('Save draft');

    await screen.findByText('Draft saved.');
    expect(await fetchHostedWalks(host)).toMatchObject([
      { title: 'First blossoms', capacity: 41, startAt: '2090-05-01T21:00:00.000Z', endAt: '2090-05-01T23:00:00.000Z' },
    ]);
  });

  it('keeps the input when saving fails offline', async () => {
    await openNewWalk();
    await enterText('Title', 'First blossoms');
    await setNetworkConnected(false);

    await pressButton('Save draft');

    await screen.findByText('You’re offline. Try again when you’re connected.');
    expect(screen.getByLabelText('Title')).toHaveDisplayValue('First blossoms');
  });

  it('creates one draft when a save is repeated after a lost response', async () => {
    const host = await openNewWalk();
    await enterText('Title', 'First blossoms');
    dropNextPostResponse(/^\/walks$/);
    await pressButton('Save draft');
    await screen.findByText(/We couldn’t reach Sidelight/);

    await pressButton('Save draft');

    await screen.findByText('Draft saved.');
    expect(await fetchHostedWalks(host)).toHaveLength(1);
  });

  it('asks before discarding unsaved changes', async () => {
    await openNewWalk();
    await enterText('Title', 'First blossoms');

    await pressButton('Back');

    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
  });
});

describe('a draft', () => {
  it('closes without a question when nothing changed', async () => {
    await openWalkEditor(backend, await createDraft(backend));

    await pressButton('Back');

    await waitFor(() => expect(screen.queryByLabelText('Title')).not.toBeOnTheScreen());
  });

  it('shows the light at the meeting point', async () => {
    await openWalkEditor(backend, await createDraft(backend, WASHINGTON_EVENING));

    expect(await screen.findByText('Sunset 18:06 · you’ll catch blue hour too')).toBeOnTheScreen();
  });

  it('shows its times in the zone of the meeting point', async () => {
    await openWalkEditor(backend, await createDraft(backend, WASHINGTON_EVENING));

    expect(await screen.findByText('In New York time, as at the meeting point.')).toBeOnTheScreen();
    expect(screen.getByText('16:30')).toBeOnTheScreen();
  });

  it('keeps its local times when the meeting point is in another zone', async () => {
    const values = { ...WASHINGTON_EVENING, meetingPoint: null, route: null, timeZone: 'America/New_York' };
    const { host, walk } = await createDraft(backend, values);
    await openWalkEditor(backend, { host, walk });

    await pickMeetingPoint();
    await pressButton('Save draft');

    await screen.findByText('Draft saved.');
    expect(await fetchHostedWalks(host)).toMatchObject([{ startAt: '2027-03-06T15:30:00.000Z' }]);
  });

  it('is published by Retry after its cover failed to upload', async () => {
    const { host, walk } = await createDraft(backend);
    await openWalkEditor(backend, { host, walk });
    await pressButton('Add a cover photo');
    await screen.findByText('Change cover');
    dropNextPostResponse(/\/photos$/);
    await pressButton('Publish');

    await pressButton('Retry');

    await screen.findByText('Your walk is on');
    expect(await fetchHostedWalks(host)).toMatchObject([{ status: 'published', coverUrl: expect.any(String) }]);
  });

  it('saves the removal of its cover', async () => {
    const { host, walk } = await createDraft(backend);
    await postPhoto(host, walk, { fields: { photoType: 'cover' } }).expect(201);
    await openWalkEditor(backend, { host, walk });

    await pressButton('Remove cover');
    await pressButton('Save draft');

    await screen.findByText('Draft saved.');
    expect(await fetchHostedWalks(host)).toMatchObject([{ coverUrl: null }]);
  });

  it('is deleted after a confirmation', async () => {
    await openWalkEditor(backend, await createDraft(backend));

    await pressButton('Delete draft');
    await pressButton('Yes, delete it');

    expect(await screen.findByText('Lead your first walk')).toBeOnTheScreen();
  });

  it('can be shared right after publishing', async () => {
    const { host, walk } = await createDraft(backend, { startAt: '2090-05-01T19:00', endAt: '2090-05-01T21:00' });
    const device = await openWalkEditor(backend, { host, walk });

    await pressButton('Publish');
    await pressButton('Share link');

    expect(device.system.shareText).toHaveBeenCalledWith(
      `Harbour light\nA photo walk on Mon 1 May, 19:00\nhttps://sidelight.example/w/${walk.id}`,
    );
  });

  it('asks for the notification permission on publishing', async () => {
    const device = await openWalkEditor(backend, await createDraft(backend));

    await pressButton('Publish');

    await waitFor(() => expect(device.notifications.requestPermission).toHaveBeenCalledTimes(1));
  });
});

describe('a published walk', () => {
  it('explains why the time is locked once someone has a spot', async () => {
    await openWalkEditor(backend, await createPublishedWalk(backend, { members: [await createTestUser(backend)] }));

    expect(screen.getByRole('button', { name: /^Start, / })).toBeDisabled();
    expect(screen.getByText(/^The time is fixed once someone has a spot/)).toBeOnTheScreen();
  });

  it('saves a new title while it is live', async () => {
    const { host, walk } = await createLiveWalk(backend);
    await openWalkEditor(backend, { host, walk });

    await enterText('Title', 'Harbour mist');
    await pressButton('Save changes');

    await screen.findByText('Changes saved.');
    expect(await fetchHostedWalks(host)).toMatchObject([{ title: 'Harbour mist' }]);
  });

  it('shows the server’s refusal of a capacity at its field', async () => {
    const members = [await createTestUser(backend), await createTestUser(backend)];
    await openWalkEditor(backend, await createPublishedWalk(backend, { members }));

    await enterText('Spots, including you', '2');
    await pressButton('Save changes');

    expect(
      await screen.findByRole('alert', { name: '3 people have a spot, so the walk needs at least 3.' }),
    ).toBeOnTheScreen();
  });

  it('saves a new route after it has ended', async () => {
    const { host, walk } = await createEndedWalk(backend);
    await openWalkEditor(backend, { host, walk });

    await drawRoute();
    await pressButton('Save changes');

    await screen.findByText('Changes saved.');
    expect((await host.get(`/walks/${walk.id}`)).body.route.waypoints).toHaveLength(4);
  });
});
