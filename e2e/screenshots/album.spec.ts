import {
  createBlock,
  createEndedWalk,
  createLiveWalk,
  createPublishedWalk,
  createTestUser,
} from '../../backend/test/support/factories.ts';
import { createComment, createPhoto, insertPhotoRows } from '../../backend/test/support/photoFactories.ts';
import { addPhotos, getDemoImagePath, getPhotoTiles, openAlbum } from '../support/albumControls.ts';
import { enterText, pressButton, selectTab } from '../support/controls.ts';
import { test } from '../support/fixtures.ts';
import {
  captureScreen,
  failRequests,
  LONGEST_NAME,
  LONGEST_TITLE,
  SMALL_VIEWPORT,
  suspendRequests,
} from '../support/screenCapture.ts';

const IMAGE_NAMES = [
  ...['wave-balconies-bw', 'pier-lamps-mist', 'arcade-long-shadows', 'spiral-staircase', 'faceted-facade-dusk'],
  ...['glass-towers-from-below', 'harbour-cranes-sunset', 'teal-underpass', 'suspension-bridge-blue-hour'],
  ...['pastel-stairs', 'rain-window-bokeh', 'ferris-wheel-long-exposure', 'tram-light-trails', 'neon-alley-umbrella'],
];
const EXPOSURE = { camera: 'Fujifilm X100V', focalLengthMm: 23, fNumber: 2, exposureTimeS: 0.004, iso: 400 };
const NEW_IMAGE_PATHS = ['canal-autumn-evening', 'sailboats-dawn-mist', 'rooftops-morning-fog'].map(getDemoImagePath);

/** An ended walk with a cover. `photo` is the newest by `noor`, and has three comments. */
async function createAlbum(backend, { title = 'Neon after rain', photographerName = 'Noor Haddad' } = {}) {
  const displayNames = [photographerName, 'Maya Okafor', 'Priya Nair', 'Jon Reyes'];
  const users = await Promise.all(displayNames.map((displayName) => createTestUser(backend, { displayName })));
  const [noor, maya, priya, host] = users;
  const { walk } = await createLiveWalk(backend, { title, host, members: [noor, maya, priya] });
  await createPhoto(host, walk, { file: getDemoImagePath('neon-alley-umbrella'), fields: { photoType: 'cover' } });
  await updateWalk(backend, walk, `start_at = start_at - interval '3 days', end_at = end_at - interval '3 days'`);

  const photos = [];
  for (const [index, name] of IMAGE_NAMES.entries()) {
    const fields = { exposure: JSON.stringify(EXPOSURE) };
    photos.push(await createPhoto(users[index % users.length], walk, { file: getDemoImagePath(name), fields }));
  }
  const photo = photos.at(-2);
  await createComment(priya, photo, 'That pink on the wet road. How?');
  await createComment(noor, photo, 'Ten minutes crouched in a puddle.');
  await createComment(maya, photo, 'Worth the wet socks. Print this one!');
  await createComment(host, photos.at(-6));
  return { walk, host, maya, noor, photo };
}

function updateWalk(backend, walk, assignments) {
  return backend.databasePool.query(`UPDATE walks SET ${assignments} WHERE id = $1`, [walk.id]);
}

test('album', async ({ openApp, backend }) => {
  const { walk, maya } = await createAlbum(backend);
  const page = await openAlbum(openApp, walk, { user: maya });
  await getPhotoTiles(page, 'Noor Haddad').first().waitFor();
  await captureScreen(page, 'album/album');

  await page.mouse.move(195, 500);
  await page.mouse.wheel(0, 600);
  await captureScreen(page, 'album/album-scrolled');

  await page.getByRole('radio', { name: 'Noor' }).click();
  await captureScreen(page, 'album/album-filtered');

  await page.context().setOffline(true);
  await addPhotos(page, NEW_IMAGE_PATHS);
  await page.getByText('3 photos didn’t upload').waitFor();
  await captureScreen(page, 'album/album-offline');

  await page
    .getByRole('button', { name: 'Show options' })
    .first()
    .click({ position: { x: 100, y: 10 } });
  await captureScreen(page, 'album/upload-menu');

  await page.getByRole('button', { name: 'Dismiss', exact: true }).click();
  await page.context().setOffline(false);
  await suspendRequests(page, '**/photos');
  await page.getByRole('button', { name: 'Retry', exact: true }).last().click();
  await page.getByRole('button', { name: 'Retry', exact: true }).first().click();
  await page.getByText('3 photos didn’t upload').waitFor({ state: 'hidden' });
  await captureScreen(page, 'album/album-uploading');

  await pressButton(page, 'Back');
  await captureScreen(page, 'album/album-card');
});

test('photo view', async ({ openApp, backend }) => {
  const { walk, maya, noor, photo } = await createAlbum(backend);
  const page = await openAlbum(openApp, walk, { user: maya });
  await getPhotoTiles(page, 'Maya Okafor').first().click();
  await captureScreen(page, 'album/photo-portrait');

  await pressButton(page, 'Photo options');
  await pressButton(page, 'Delete photo');
  await captureScreen(page, 'album/photo-delete');

  await pressButton(page, 'Keep it');
  await pressButton(page, 'Full screen');
  await captureScreen(page, 'album/photo-full-screen');

  await failRequests(page, '**/comments');
  await pressButton(page, 'Next photo');
  await pressButton(page, 'Exit full screen');
  await page.getByText('Comments didn’t load').waitFor();
  await captureScreen(page, 'album/comments-failed');

  await page.unrouteAll();
  const heldRoute = new Promise((resolve) => page.route('**/comments', resolve, { times: 1 }));
  await pressButton(page, 'Retry');
  await captureScreen(page, 'album/comments-loading');

  await (await heldRoute).continue();
  await page.getByText('Ten minutes crouched').waitFor();
  await captureScreen(page, 'album/photo');

  await suspendRequests(page, '**/comments');
  await enterText(page, 'Comment', 'Which stop was this from?');
  await pressButton(page, 'Send');
  await captureScreen(page, 'album/comment-busy');

  await page.context().setOffline(true);
  await captureScreen(page, 'album/photo-offline');

  await noor.delete(`/photos/${photo.id}`);
  await page.context().setOffline(false);
  await page.getByText('no longer in the album').waitFor();
  await captureScreen(page, 'album/photo-not-found');
});

test('host with a blocked photographer', async ({ openApp, backend }) => {
  const { walk, host, noor } = await createAlbum(backend);
  await createBlock(backend, host, noor);
  await updateWalk(backend, walk, `status = 'cancelled'`);
  const page = await openAlbum(openApp, walk, { user: host });
  await page.getByText('Its album is read-only.').waitFor();
  await captureScreen(page, 'album/album-cancelled');

  await getPhotoTiles(page, 'Noor Haddad').first().click();
  await captureScreen(page, 'album/photo-hidden');

  await pressButton(page, 'Photo options');
  await captureScreen(page, 'album/photo-menu');
});

for (const [name, createWalk] of [
  ['empty', (backend) => createLiveWalk(backend)],
  ['before-start', (backend) => createPublishedWalk(backend)],
  ['cancelled-empty', (backend) => createLiveWalk(backend, { status: 'cancelled' })],
]) {
  test(`album ${name}`, async ({ openApp, backend }) => {
    const { host, walk } = await createWalk(backend);
    const page = await openAlbum(openApp, walk, { user: host });
    await page.getByRole('heading', { name: /^(No photos|Opens at the start)/ }).waitFor();
    await captureScreen(page, `album/album-${name}`);
  });
}

test('album loading, failed and private', async ({ openApp, backend }) => {
  const user = await createTestUser(backend);
  const { walk } = await createLiveWalk(backend, { members: [user] });
  const page = await openAlbum(openApp, walk, { user, preparePage: (newPage) => failRequests(newPage, '**/photos') });
  await page.getByText('That didn’t load').waitFor();
  await captureScreen(page, 'album/album-failed');

  await suspendRequests(page, '**/photos');
  await pressButton(page, 'Retry');
  await captureScreen(page, 'album/album-loading');

  await user.delete(`/walks/${walk.id}/participations/me`);
  await page.getByText('This album is private').waitFor();
  await captureScreen(page, 'album/album-private');
});

test('album and photo loading from a notification', async ({ openApp, backend }) => {
  const member = await createTestUser(backend, { displayName: 'Noor Haddad' });
  const { host, walk } = await createEndedWalk(backend, { members: [member] });
  await createPhoto(member, walk);
  await createComment(member, await createPhoto(host, walk));
  const page = await openApp({ user: host, preparePage: (newPage) => suspendRequests(newPage, `**/walks/${walk.id}`) });
  await selectTab(page, 'My Walks');
  await page.getByRole('button', { name: /^Notifications/ }).click();

  await page.getByRole('button', { name: /added/ }).click();
  await captureScreen(page, 'album/album-loading-screen');

  await pressButton(page, 'Back');
  await page.getByRole('button', { name: /left a comment/ }).click();
  await captureScreen(page, 'album/photo-loading');
});

test('album at the limit', async ({ openApp, backend }) => {
  const { host, walk } = await createEndedWalk(backend);
  await insertPhotoRows(backend, walk, host, 50 - IMAGE_NAMES.length);
  for (const name of IMAGE_NAMES) await createPhoto(host, walk, { file: getDemoImagePath(name) });
  const page = await openAlbum(openApp, walk, { user: host });
  await page.getByText('That’s your 50 photos').waitFor();
  await captureScreen(page, 'album/album-limit');
});

test('small phone', async ({ openApp, backend }) => {
  const { walk, maya } = await createAlbum(backend, { title: LONGEST_TITLE, photographerName: LONGEST_NAME });
  const page = await openAlbum(openApp, walk, { user: maya, viewport: SMALL_VIEWPORT });
  await getPhotoTiles(page, LONGEST_NAME).first().waitFor();
  await failRequests(page, '**/photos');
  await addPhotos(page, NEW_IMAGE_PATHS.slice(0, 1));
  await page.getByText('1 photo didn’t upload').waitFor();
  await page.getByText('1 photo didn’t upload').waitFor({ state: 'hidden' });
  await captureScreen(page, 'album/album-small');

  await getPhotoTiles(page, LONGEST_NAME).first().click();
  await captureScreen(page, 'album/photo-small');

  await enterText(page, 'Comment', 'The trams line up with the wet rails so well. '.repeat(3));
  await pressButton(page, 'Send');
  await page.getByText('4 comments').waitFor();
  await captureScreen(page, 'album/comments-small');
});
