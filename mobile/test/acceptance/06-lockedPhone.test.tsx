import { screen, waitFor } from '@testing-library/react-native';
import { createLiveWalk, createTestUser } from '../../../backend/test/support/factories.ts';
import { launchApp, navigateTo, pressButton, pressControl } from '../support/appDriver.tsx';
import { createLocation, deliverLocations, startSharingAndLock } from '../support/nativeLocationModules.ts';
import { setUpBackend } from '../support/testBackend.ts';

const backend = setUpBackend();

it('acceptance check 6: the avatar of a walker with a locked phone moves on the other user’s map', async () => {
  const walker = await createTestUser(backend, { displayName: 'Kenji Sato' });
  const { host, walk } = await createLiveWalk(backend, { members: [walker] });
  await launchApp(backend, { user: host });
  await navigateTo('LiveMap', { walkId: walk.id });
  await pressControl('switch', 'Share my location');
  await pressButton('Continue');
  await screen.findByText(/^Stops at/);
  await startSharingAndLock(backend, walker, walk);
  await deliverLocations(createLocation({ lat: 57.7045 }));
  await screen.findByLabelText('Kenji Sato on the map');

  await deliverLocations(createLocation({ lat: 57.7054 }));

  await waitFor(() =>
    expect(screen.getByLabelText('Kenji Sato on the map')).toHaveProp('point', { lat: 57.7054, lng: 11.9652 }),
  );
});
