import { screen, waitFor } from '@testing-library/react-native';
import { TEST_WAYPOINTS } from '../../../backend/test/support/factories.ts';
import { createDraft } from '../../../backend/test/support/walkInput.ts';
import { useWalkEditorStore } from '../../src/stores/walkEditorStore.ts';
import { enterText, launchApp, navigateTo, pressButton, setNetworkConnected } from '../support/appDriver.tsx';
import { createFakeDevice } from '../support/fakeDevice.ts';
import { dragMarker, panMap, pressMap } from '../support/fakeMap.tsx';
import { setUpBackend } from '../support/testBackend.ts';

const backend = setUpBackend();

const NEARBY_POINT = { lat: 57.7055, lng: 11.9652 };
const DISTANT_POINT = { lat: 57.7145, lng: 11.9652 };
const OSLO = { lat: 59.9127, lng: 10.7461 };

async function openDraftField(fieldLabel, walkInput, device) {
  const { host, walk } = await createDraft(backend, walkInput);
  await launchApp(backend, { user: host, device });
  await navigateTo('WalkEditor', { walkId: walk.id });
  await pressButton(new RegExp(`^${fieldLabel}, `));
}

/** Presses the button that closes a map screen and returns what the walk editor received. */
async function confirmWith(buttonName) {
  await pressButton(buttonName);
  await screen.findByRole('button', { name: 'Save draft' });
  return useWalkEditorStore.getState();
}

function createDeviceWithoutLocation() {
  const device = createFakeDevice(backend.baseUrl);
  device.location.setAccess({ foreground: 'denied' });
  return device;
}

describe('meeting point picker', () => {
  const EMPTY_DRAFT = { meetingPoint: null, route: null };

  it('starts at the phone’s position with its address', async () => {
    await openDraftField('Meeting point', EMPTY_DRAFT);

    const { meetingPoint } = await confirmWith('Set meeting point');

    expect(meetingPoint).toEqual({
      lat: 57.7045,
      lng: 11.9652,
      name: 'Domkyrkan',
      address: 'Kungsgatan 1, Göteborg',
      note: '',
    });
  });

  it('takes a searched place when location is denied', async () => {
    await openDraftField('Meeting point', EMPTY_DRAFT, createDeviceWithoutLocation());

    await enterText('Search for a place', 'jarn');
    await pressButton(/^Järntorget/);

    expect((await confirmWith('Set meeting point')).meetingPoint).toMatchObject({ name: 'Järntorget', lat: 57.6999 });
  });

  it('offers the system settings when location is denied', async () => {
    const device = createDeviceWithoutLocation();
    await openDraftField('Meeting point', EMPTY_DRAFT, device);

    await pressButton('Use my location');
    await pressButton('Open Settings');

    expect(device.system.openSettings).toHaveBeenCalledTimes(1);
  });

  it('offers the phone’s location switch when location is switched off', async () => {
    const device = createFakeDevice(backend.baseUrl);
    device.location.setAccess({ isServiceEnabled: false });
    await openDraftField('Meeting point', EMPTY_DRAFT, device);

    await pressButton('Use my location');
    await pressButton('Open Settings');

    expect(device.location.openServiceSettings).toHaveBeenCalledTimes(1);
  });

  it('asks for the address when it cannot be looked up', async () => {
    await openDraftField('Meeting point', { route: null });
    await setNetworkConnected(false);
    await panMap('Meeting point map', NEARBY_POINT);

    await pressButton('Set meeting point');
    await enterText('Address', 'The north gate');
    await pressButton('Done');

    expect((await confirmWith('Set meeting point')).meetingPoint).toMatchObject({
      ...NEARBY_POINT,
      address: 'The north gate',
    });
  });

  it('names the limit of a note that is too long', async () => {
    await openDraftField('Meeting point');

    await enterText('How will people find you?', 'x'.repeat(201));

    expect(await screen.findByText('The note can have at most 200 characters.')).toBeOnTheScreen();
  });

  it.each([
    ['Keep the route', DISTANT_POINT, [57.7145, 11.9652]],
    ['Clear the route', DISTANT_POINT, undefined],
    ['Move and clear the route', OSLO, undefined],
  ])('applies "%s" after a long move', async (choice, point, expectedStart) => {
    await openDraftField('Meeting point');
    await panMap('Meeting point map', point);
    await pressButton('Set meeting point');

    const { route } = await confirmWith(new RegExp(choice));

    expect(route?.waypoints[0]).toEqual(expectedStart);
  });

  it('keeps the old meeting point when the route cannot follow it', async () => {
    await openDraftField('Meeting point');
    await setNetworkConnected(false);
    await panMap('Meeting point map', { lat: 57.7047, lng: 11.9652 });

    await pressButton('Set meeting point');
    await screen.findByText('You’re offline. Try again when you’re connected.');

    expect(useWalkEditorStore.getState().meetingPoint.lat).toBe(57.7045);
  });

  it('asks before leaving with a moved pin', async () => {
    await openDraftField('Meeting point');
    await pressMap('Meeting point map', NEARBY_POINT);

    await pressButton('Back');

    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
  });
});

describe('route editor', () => {
  it('cannot be finished before the first tap', async () => {
    await openDraftField('Route', { route: null });

    expect(await screen.findByRole('button', { name: 'Done' })).toBeDisabled();
  });

  it('starts the route at the meeting point', async () => {
    await openDraftField('Route', { route: null });

    await pressMap('Route editor map', NEARBY_POINT);

    expect((await confirmWith('Done')).route.waypoints).toEqual([
      [57.7045, 11.9652],
      [57.7055, 11.9652],
    ]);
  });

  it('adds 10 minutes to the duration for a stop', async () => {
    await openDraftField('Route', { route: null });
    await pressMap('Route editor map', DISTANT_POINT);
    await screen.findByText(/^1\.1 km.*about 15 min$/);

    await pressButton('Name it Domkyrkan');

    expect(await screen.findByText(/^1\.1 km.*about 25 min$/)).toBeOnTheScreen();
  });

  it('selects a stop by its label', async () => {
    await openDraftField('Route', {
      route: { waypoints: TEST_WAYPOINTS, stops: [{ waypointIndex: 1, name: 'Pier' }] },
    });

    await pressButton('Pier');

    expect(await screen.findByDisplayValue('Pier')).toBeOnTheScreen();
  });

  it('warns when the route takes longer than the time window', async () => {
    await openDraftField('Route', { route: null });

    await pressMap('Route editor map', { lat: 57.7945, lng: 11.9652 });

    expect(await screen.findByText('Runs 30 min past the walk’s end')).toBeOnTheScreen();
  });

  it('refuses the 51st waypoint', async () => {
    const waypoints = Array.from({ length: 50 }, (_, index) => [57.7045 + index / 10_000, 11.9652]);
    await openDraftField('Route', { route: { waypoints } });

    await pressMap('Route editor map', DISTANT_POINT);

    expect(await screen.findByText('A route can have at most 50 points.')).toBeOnTheScreen();
  });

  it('keeps the route after refusing a drag beyond 50 km', async () => {
    await openDraftField('Route');

    await dragMarker('Point 1', OSLO);
    await screen.findByText('A route can be at most 50 km long.');

    expect((await confirmWith('Done')).route.waypoints).toEqual(TEST_WAYPOINTS);
  });

  it('returns to a stop whose name is too long instead of finishing', async () => {
    await openDraftField('Route');
    await pressButton('Point 1');
    await enterText('Stop name', 'x'.repeat(61));
    await pressButton('Point 2');

    await pressButton('Done');

    expect(await screen.findByText('A stop’s name can have at most 60 characters.')).toBeOnTheScreen();
  });

  it('snaps offline taps when the connection returns', async () => {
    await openDraftField('Route');
    await setNetworkConnected(false);
    await pressMap('Route editor map', NEARBY_POINT);
    await screen.findByText('You’re offline. Your points are kept.');

    await setNetworkConnected(true);

    // The casing and the route remain, without the line of a pending leg.
    await waitFor(() => expect(screen.getAllByTestId('map-line')).toHaveLength(2));
  });

  it('leaves the walk’s route unchanged when edits are discarded', async () => {
    await openDraftField('Route');
    await pressMap('Route editor map', NEARBY_POINT);

    await pressButton('Back');

    expect((await confirmWith('Discard changes')).route.waypoints).toEqual(TEST_WAYPOINTS);
  });
});
