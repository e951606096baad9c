import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, screen, waitFor } from '@testing-library/react-native';
import { createLiveWalk } from '../../../backend/test/support/factories.ts';
import { startSharing } from '../../src/services/locationSharing.service.ts';
import { signOut } from '../../src/services/session.service.ts';
import { setComposerDraft } from '../../src/stores/composerDraftStore.ts';
import { selectCity } from '../../src/stores/discoverStore.ts';
import { enqueueMessage, usePendingMessageStore } from '../../src/stores/pendingMessageStore.ts';
import { useSessionStore } from '../../src/stores/sessionStore.ts';
import { enqueueUploads } from '../../src/stores/uploadStore.ts';
import { launchApp, setNetworkConnected } from '../support/appDriver.tsx';
import { setUpBackend } from '../support/testBackend.ts';

const backend = setUpBackend();

async function readStorageText() {
  return JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));
}

it('leaves none of the user’s data in storage after signing out', async () => {
  const { host, walk } = await createLiveWalk(backend);
  const device = await launchApp(backend, { user: host });
  const { body: publishedWalk } = await host.get(`/walks/${walk.id}`);
  await waitFor(async () => expect(await AsyncStorage.getItem('queryCache')).toContain(walk.id));
  await setNetworkConnected(false);
  await act(async () => {
    await startSharing(publishedWalk, true);
    enqueueMessage(walk.id, 'Queued');
    setComposerDraft(walk.id, 'Typed');
    enqueueUploads(walk.id, [device.photos.createPickedPhoto()]);
    selectCity({ name: 'Tromsø', lat: 69.65, lng: 18.96 });
  });

  await act(signOut);

  await screen.findByLabelText('Your email');
  const userDataPattern = new RegExp(`${walk.id}|${host.id}|Tromsø`);
  await waitFor(async () => expect(await readStorageText()).not.toMatch(userDataPattern));
});

it('loads the pending messages before the session starts', async () => {
  const { host, walk } = await createLiveWalk(backend);
  const queue = [{ walkId: walk.id, clientId: 'client-1', body: 'Stored', errorMessage: 'Refused.' }];
  await AsyncStorage.setItem('pendingMessages', JSON.stringify({ state: { queue } }));
  let queueAtSessionStart;
  const unsubscribe = useSessionStore.subscribe(() => {
    queueAtSessionStart ??= usePendingMessageStore.getState().queue;
  });

  await launchApp(backend, { user: host });
  unsubscribe();

  expect(queueAtSessionStart).toMatchObject([{ body: 'Stored' }]);
});
