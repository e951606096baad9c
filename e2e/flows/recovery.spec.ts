import { createMessage, fetchMessageBodies } from '../../backend/test/support/chatFactories.ts';
import { createLiveWalk, createTestUser } from '../../backend/test/support/factories.ts';
import { addPhotos, getDemoImagePath, getPhotoTiles, openAlbum } from '../support/albumControls.ts';
import { getMessageList, openChat, sendChatMessage } from '../support/chat.ts';
import { getButton } from '../support/controls.ts';
import { test } from '../support/faultFixtures.ts';
import { expect } from '../support/fixtures.ts';
import { openLiveMap, startSharing } from '../support/liveMap.ts';
import { updateSimulatedLocation } from '../support/simulatedLocation.ts';

const RECOVERY_OPTIONS = { timeout: 120_000 };

/** Each function runs `runAction` while its fault lasts. */
const FAULTS = {
  async 'a server restart'(backend, runAction) {
    await backend.killProcess();
    await runAction().finally(backend.startProcess);
  },
  async 'a dead connection'(backend, runAction) {
    backend.freezeConnections();
    await runAction();
  },
};

async function createGroup(backend) {
  const walker = await createTestUser(backend, { displayName: 'Kenji Sato' });
  return { walker, ...(await createLiveWalk(backend, { members: [walker] })) };
}

/** A delivered message shows that the socket is connected. */
async function openConnectedChat(openApp, walk, user) {
  const page = await openChat(openApp, walk, { user });
  await sendChatMessage(page, 'Here');
  await expect.poll(() => fetchMessageBodies(user, walk)).toEqual(['Here']);
  await page.getByText('pending').waitFor({ state: 'hidden' });
  return page;
}

for (const [faultName, injectFault] of Object.entries(FAULTS)) {
  test.describe(`after ${faultName}`, () => {
    test('the chat delivers a pending message once', async ({ openApp, backend }) => {
      const { walker, walk } = await createGroup(backend);
      const page = await openConnectedChat(openApp, walk, walker);

      await injectFault(backend, async () => {
        await sendChatMessage(page, 'Wait for me');
        await page.getByText('pending').waitFor();
      });

      await expect(page.getByText('pending')).toBeHidden(RECOVERY_OPTIONS);
      expect(await fetchMessageBodies(walker, walk)).toEqual(['Here', 'Wait for me']);
    });

    test('the chat shows a missed message', async ({ openApp, backend }) => {
      const { host, walker, walk } = await createGroup(backend);
      const page = await openConnectedChat(openApp, walk, walker);

      await injectFault(backend, () => createMessage(backend, walk, host, 'Left at the bridge'));

      await expect(getMessageList(page).getByText('Left at the bridge')).toHaveCount(1, RECOVERY_OPTIONS);
    });

    test('the Live Map follows another phone again', async ({ openApp, backend }) => {
      const { host, walker, walk } = await createGroup(backend);
      const hostPage = await openLiveMap(openApp, walk, { user: host });
      const walkerPage = await openLiveMap(openApp, walk, { user: walker });
      await startSharing(hostPage);
      await walkerPage.getByRole('button', { name: /^Test Host.* on the map$/ }).waitFor();

      await injectFault(backend, () => updateSimulatedLocation(hostPage, { lng: 11.9602 }));

      await expect(walkerPage.getByText('Host 300 m ahead')).toBeVisible(RECOVERY_OPTIONS);
    });

    test('one Retry uploads the interrupted photo', async ({ openApp, backend }) => {
      const { walker, walk } = await createGroup(backend);
      const page = await openAlbum(openApp, walk, { user: walker });
      await page.getByText('No photos yet').waitFor();
      await injectFault(backend, async () => {
        await addPhotos(page, [getDemoImagePath('teal-underpass')]);
        await getButton(page, 'Retry').waitFor(RECOVERY_OPTIONS);
      });

      await getButton(page, 'Retry').click();

      await expect(getPhotoTiles(page, 'Kenji Sato')).toHaveCount(1, RECOVERY_OPTIONS);
    });
  });
}
