import { HOUR_MS, MINUTE_MS } from '@sidelight/contracts';
import { act, screen, waitFor } from '@testing-library/react-native';
import { createLiveWalk, createTestUser, getRelativeTime } from '../../../backend/test/support/factories.ts';
import { fetchFixes, postFix } from '../../../backend/test/support/fixes.ts';
import { api } from '../../src/api/client.ts';
import { queryClient } from '../../src/api/queryClient.ts';
import { signOut } from '../../src/services/session.service.ts';
import { recordLocationPrompt } from '../../src/stores/discoverStore.ts';
import { refreshLocationAccess } from '../../src/stores/locationAccessStore.ts';
import {
  launchApp,
  navigateTo,
  pressButton,
  pressControl,
  restartApp,
  setNetworkConnected,
} from '../support/appDriver.tsx';
import { createFakeDevice } from '../support/fakeDevice.ts';
import { setUpBackend } from '../support/testBackend.ts';

const backend = setUpBackend();
const UNASKED_ACCESS = { foreground: 'promptable', background: 'promptable' };

async function createGroup({ access = {}, members = [], ...walkOptions } = {}) {
  const viewer = await createTestUser(backend);
  const { host, walk } = await createLiveWalk(backend, { members: [viewer, ...members], ...walkOptions });
  return { viewer, host, walk, access, device: createFakeDevice(backend.baseUrl) };
}

async function openLiveMap({ viewer, walk, access, device }) {
  await launchApp(backend, { user: viewer, device });
  // Discover prompts for the permission unless it has done so before, which would precede the prompts under test.
  act(recordLocationPrompt);
  device.location.setAccess(access);
  await act(refreshLocationAccess);
  await navigateTo('LiveMap', { walkId: walk.id });
}

const toggleSharing = () => pressControl('switch', 'Share my location');

async function openMapAndShare(group, buttonName = 'Continue') {
  await openLiveMap(group);
  await toggleSharing();
  await pressButton(buttonName);
  await screen.findByText(/^Stops at/);
  return group;
}

function waitForFixes({ walk, host }, expectedFixes) {
  return waitFor(async () => expect(await fetchFixes(walk, host)).toMatchObject(expectedFixes));
}

describe('following the group', () => {
  it('tells a late arrival who is not sharing how far the host is', async () => {
    const group = await createGroup({ access: UNASKED_ACCESS });
    await postFix(backend, group.walk, group.host, { lng: 11.9602 });
    await openLiveMap(group);

    await pressButton('Show my distance');

    expect(await screen.findByText('Host 300 m ahead')).toBeOnTheScreen();
  });

  it('centres the map on a person chosen in the drawer', async () => {
    const group = await createGroup();
    await postFix(backend, group.walk, group.host, { lng: 11.9602 });
    await openLiveMap(group);

    await pressButton(/^Test Host, host, 300 m ahead/);

    expect(group.device.map.handle.fitCoordinates).toHaveBeenLastCalledWith([
      [expect.closeTo(57.7042, 6), 11.9602],
      [expect.closeTo(57.7048, 6), 11.9602],
    ]);
  });

  it('keeps the map on a chosen person who moves', async () => {
    const group = await createGroup();
    const at = getRelativeTime(backend, -MINUTE_MS).toISOString();
    await postFix(backend, group.walk, group.host, { lng: 11.9602, at });
    await openLiveMap(group);
    await pressButton(/^Test Host, host, 300 m ahead/);

    await postFix(backend, group.walk, group.host, { lng: 11.9592 });

    await waitFor(() => expect(group.device.map.handle.fitCoordinates.mock.lastCall[0][0][1]).toBe(11.9592));
  });

  it('centres the map on a viewer who has just allowed location', async () => {
    const group = await createGroup({ access: UNASKED_ACCESS });
    await openLiveMap(group);

    await pressButton('Centre on me');
    await screen.findByLabelText('You on the map');

    expect(group.device.map.handle.fitCoordinates).toHaveBeenLastCalledWith([
      [expect.closeTo(57.7042, 6), 11.9652],
      [expect.closeTo(57.7048, 6), 11.9652],
    ]);
  });

  it('gives a viewer who is away from the route directions to the group’s next stop', async () => {
    const group = await createGroup();
    group.device.location.setPosition({ lat: 57.71, lng: 11.97 });
    await postFix(backend, group.walk, group.host, { lng: 11.9602 });
    await openLiveMap(group);
    await screen.findByText('Group heading to Järntorget');

    await pressButton('Directions');

    expect(group.device.system.openDirections).toHaveBeenCalledWith({ lat: 57.6999, lng: 11.9529 });
  });

  it('marks a position that is older than 2 minutes', async () => {
    const group = await createGroup();
    await postFix(backend, group.walk, group.host);
    await backend.setClockOffset(3.1 * MINUTE_MS);

    await openLiveMap(group);

    expect(await screen.findByLabelText('Test Host on the map, last seen 3 min ago')).toBeOnTheScreen();
  });

  it('offers Chat when nobody is sharing', async () => {
    await openLiveMap(await createGroup());

    expect(await screen.findByRole('button', { name: 'Ask in Chat' })).toBeOnTheScreen();
  });

  it('keeps the last positions under a banner when offline', async () => {
    const group = await createGroup();
    await postFix(backend, group.walk, group.host);
    await openLiveMap(group);
    await screen.findByLabelText('Test Host on the map');

    await setNetworkConnected(false);

    expect(screen.getByText('Showing where everyone was last seen')).toBeOnTheScreen();
  });

  it('renders one marker of 100 for one person’s fix', async () => {
    const members = await Promise.all(
      Array.from({ length: 98 }, (_, index) => createTestUser(backend, { displayName: `Walker ${index}` })),
    );
    const group = await createGroup({ members, capacity: 100 });
    await Promise.all([group.host, ...members].map((member) => postFix(backend, group.walk, member)));
    const renderMarker = jest.spyOn(group.device.map, 'MapMarker');
    // A fixed time, so that no marker renders because its age label changes.
    const timeSpy = jest
      .spyOn(require('../../src/hooks/useCurrentTime.ts'), 'useCurrentTime')
      .mockReturnValue(new Date());
    await openLiveMap(group);
    const marker = await screen.findByLabelText('Walker 7 on the map');
    await waitFor(() => expect(queryClient.isFetching()).toBe(0));
    renderMarker.mockClear();

    await postFix(backend, group.walk, members[7], { lng: 11.9602 });

    await waitFor(() => expect(marker).toHaveProp('point', { lat: 57.7045, lng: 11.9602 }));
    const renderedLabels = renderMarker.mock.calls.map(([props]) => props.accessibilityLabel);
    screen.unmount();
    timeSpy.mockRestore();
    expect(renderedLabels).toEqual(['Walker 7 on the map']);
  });

  it.each([
    [5 * HOUR_MS, /^Opens (today|tomorrow) at/],
    [-5 * HOUR_MS, 'This walk has ended'],
  ])('explains the closed map of a walk that starts in %i ms', async (offsetMs, expectedText) => {
    await openLiveMap(await createGroup({ startAt: getRelativeTime(backend, offsetMs) }));

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });
});

describe('turning sharing on', () => {
  it('shows no system prompt before the explanation is answered', async () => {
    const group = await createGroup({ access: UNASKED_ACCESS });
    await openLiveMap(group);

    await toggleSharing();

    await screen.findByText(/even when the app is closed or not in use/);
    expect(group.device.location.requestForegroundPermission).not.toHaveBeenCalled();
  });

  it('asks for the foreground permission before the background one', async () => {
    const { device } = await openMapAndShare(await createGroup({ access: UNASKED_ACCESS }));

    const [foregroundCallOrder] = device.location.requestForegroundPermission.mock.invocationCallOrder;
    const [backgroundCallOrder] = device.location.requestBackgroundPermission.mock.invocationCallOrder;
    expect(foregroundCallOrder).toBeLessThan(backgroundCallOrder);
  });

  it.each([
    ['Continue', 'denied'],
    ['Share only while the app is open', 'granted'],
  ])('shares in the foreground only after %s, with a prompt that answers %s', async (buttonName, background) => {
    const group = await createGroup({ access: UNASKED_ACCESS });
    group.device.location.setPromptAnswers({ background });

    await openMapAndShare(group, buttonName);

    expect(screen.getByText('Sharing only while the app is open.')).toBeOnTheScreen();
    expect(group.device.location.hasBackgroundUpdates()).toBe(false);
  });

  it.each([
    [{ foreground: 'denied' }, 'Location isn’t allowed'],
    [{ isServiceEnabled: false }, 'Location is switched off'],
  ])('explains why it cannot start with the access %j', async (access, expectedTitle) => {
    await openLiveMap(await createGroup({ access }));

    await toggleSharing();

    expect(await screen.findByText(expectedTitle)).toBeOnTheScreen();
  });

  it('warns about an approximate location', async () => {
    await openMapAndShare(await createGroup({ access: { isPrecise: false } }));

    expect(screen.getByText(/^Your position is approximate/)).toBeOnTheScreen();
  });
});

describe('while sharing', () => {
  it('resumes after a relaunch', async () => {
    const group = await openMapAndShare(await createGroup());

    await restartApp(group.device);
    await screen.findByLabelText('Sharing your location. Harbour light. Open the Live Map');
    act(() => group.device.location.setPosition({ lat: 57.7045, lng: 11.9602 }));

    await waitForFixes(group, [{ lng: 11.9602 }]);
  });

  it('leaves no task or avatar after on, off, on, off', async () => {
    const group = await openMapAndShare(await createGroup());

    for (const isChecked of [false, true, false]) {
      await toggleSharing();
      await screen.findByRole('switch', { checked: isChecked });
    }

    await waitForFixes(group, []);
    expect(group.device.location.hasBackgroundUpdates()).toBe(false);
  });

  it('removes the avatar on reconnecting when sharing was turned off offline', async () => {
    const group = await openMapAndShare(await createGroup());
    await setNetworkConnected(false);
    await toggleSharing();
    await waitForFixes(group, [{ userId: group.viewer.id }]);

    await setNetworkConnected(true);

    await waitForFixes(group, []);
  });

  it('removes the avatar from one walk when sharing starts on another', async () => {
    const group = await createGroup();
    const { walk: otherWalk } = await createLiveWalk(backend, { members: [group.viewer] });
    await openMapAndShare(group);
    await navigateTo('LiveMap', { walkId: otherWalk.id });
    await screen.findByText('Stops sharing on your other walk');

    await toggleSharing();

    await waitForFixes(group, []);
  });

  it.each([
    ['a withdrawal', ({ viewer, walk }) => viewer.delete(`/walks/${walk.id}/participations/me`)],
    ['a cancellation', ({ host, walk }) => host.post(`/walks/${walk.id}/cancel`, {})],
    ['the end of the walk', () => backend.setClockOffset(2 * HOUR_MS).then(() => api.get('/me'))],
    ['a sign-out', () => act(signOut)],
  ])('stops the background updates after %s', async (_description, applyChange) => {
    const group = await openMapAndShare(await createGroup());
    expect(group.device.location.hasBackgroundUpdates()).toBe(true);

    await applyChange(group);

    await waitFor(() => expect(group.device.location.hasBackgroundUpdates()).toBe(false));
  });
});
