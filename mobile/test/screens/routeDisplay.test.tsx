import { screen } from '@testing-library/react-native';
import { createPublishedWalk, createTestUser, TEST_WAYPOINTS } from '../../../backend/test/support/factories.ts';
import { createStraightRoute } from '../../../backend/test/support/fakeGeoProvider.ts';
import { launchApp, navigateTo, pressButton, setNetworkConnected } from '../support/appDriver.tsx';
import { createFakeDevice } from '../support/fakeDevice.ts';
import { setUpBackend } from '../support/testBackend.ts';

const backend = setUpBackend();

const DISTANT_POINT = { lat: 57.7145, lng: 11.9652 };

describe('showing a route', () => {
  async function openWalk(screenName, walkOptions) {
    const { walk } = await createPublishedWalk(backend, walkOptions);
    const device = createFakeDevice(backend.baseUrl);
    device.location.setPosition(DISTANT_POINT);
    await launchApp(backend, { user: await createTestUser(backend), device });
    await navigateTo(screenName, { walkId: walk.id });
    return device;
  }

  it('summarizes the route on Walk Detail', async () => {
    await openWalk('WalkDetail');

    expect(await screen.findByText('1.1 km · 1 stop · about 25 min')).toBeOnTheScreen();
  });

  it('explains a straight leg', async () => {
    const route = { ...createStraightRoute(TEST_WAYPOINTS), stops: [] };
    route.legs[1].isSnapped = false;

    await openWalk('WalkDetail', { route });

    expect(await screen.findByText(/^Amber stretches are straight lines/)).toBeOnTheScreen();
  });

  it('shows the distance from the walker to the meeting point', async () => {
    await openWalk('WalkDetail');
    await screen.findByText('On the front steps');

    expect(await screen.findByText('1.1 km away')).toBeOnTheScreen();
  });

  it('opens directions to the meeting point', async () => {
    const device = await openWalk('WalkDetail');

    await pressButton('Directions');

    expect(device.system.openDirections).toHaveBeenCalledWith({ lat: 57.7045, lng: 11.9652 });
  });

  it('moves the full map to a selected stop', async () => {
    const device = await openWalk('RouteMap');

    await pressButton(/Järntorget/);

    expect(device.map.handle.fitCoordinates).toHaveBeenCalledWith([[57.6999, 11.9529]]);
  });

  it('offers Retry when the walk of the full map cannot be loaded', async () => {
    await launchApp(backend, { user: await createTestUser(backend) });
    await setNetworkConnected(false);

    await navigateTo('RouteMap', { walkId: '00000000-0000-4000-8000-000000000000' });

    expect(await screen.findByRole('button', { name: 'Retry' })).toBeOnTheScreen();
  });

  it('says so when the walk of the full map does not exist', async () => {
    await launchApp(backend, { user: await createTestUser(backend) });

    await navigateTo('RouteMap', { walkId: '00000000-0000-4000-8000-000000000000' });

    expect(await screen.findByText('Out of frame')).toBeOnTheScreen();
  });
});
