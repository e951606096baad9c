import { screen, waitFor } from '@testing-library/react-native';
import { createEndedWalk, createTestUser } from '../../../backend/test/support/factories.ts';
import { createPhoto } from '../../../backend/test/support/photoFactories.ts';
import { clearQueryCache } from '../../src/api/queryClient.ts';
import { enterText, launchApp, navigateTo, pressButton } from '../support/appDriver.tsx';
import { setUpBackend } from '../support/testBackend.ts';

const backend = setUpBackend();

it('acceptance check 8: all members see three uploaded photos and a comment on another user’s photo', async () => {
  const maya = await createTestUser(backend, { displayName: 'Maya Okafor' });
  const noor = await createTestUser(backend, { displayName: 'Noor Haddad' });
  const { host, walk } = await createEndedWalk(backend, { members: [maya, noor] });
  await createPhoto(noor, walk);
  const device = await launchApp(backend, { user: maya });
  await navigateTo('Album', { walkId: walk.id });
  await screen.findByLabelText('Photo by Noor Haddad');

  device.photos.selectPhotos([{}, {}, {}]);
  await pressButton('Add photos');
  await waitFor(() => expect(screen.getAllByLabelText('Photo by Maya Okafor')).toHaveLength(3));
  await pressButton('Photo by Noor Haddad');
  await enterText('Comment', 'Print this one!');
  await pressButton('Send');
  await screen.findByText('1 comment');

  for (const user of [noor, host]) {
    screen.unmount();
    await clearQueryCache();
    await launchApp(backend, { user });
    await navigateTo('Album', { walkId: walk.id });

    expect(await screen.findAllByLabelText('Photo by Maya Okafor')).toHaveLength(3);
    await pressButton('Photo by Noor Haddad, 1 comment');
    expect(await screen.findByText('Print this one!')).toBeOnTheScreen();
  }
});
