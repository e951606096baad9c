import sharp from 'sharp';
import { createEndedWalk, createTestUser } from '../../backend/test/support/factories.ts';
import { createPhoto } from '../../backend/test/support/photoFactories.ts';
import { addPhotos, getDemoImagePath, getPhotoTiles, openAlbum } from '../support/albumControls.ts';
import { getButton, pressButton } from '../support/controls.ts';
import { expect, test } from '../support/fixtures.ts';

const IMAGE_PATHS = ['teal-underpass', 'pastel-stairs'].map(getDemoImagePath);

/** Opens the first of two landscape photos, and returns the centre of its view. */
async function openPhotoView(openApp, backend, options = {}) {
  const { host, walk } = await createEndedWalk(backend);
  await createPhoto(host, walk);
  await createPhoto(host, walk);
  const page = await openAlbum(openApp, walk, { user: host, ...options });
  await getPhotoTiles(page, 'Test Host').first().click();
  const pager = page.getByRole('img', { name: 'Large photo' });
  await pager.hover();
  const { x, y, width, height } = await pager.boundingBox();
  const getImageWidth = async () => Math.round((await pager.locator('img').first().boundingBox()).width);
  return { page, pager, center: { x: x + width / 2, y: y + height / 2 }, getImageWidth };
}

async function dragLeft(page, { x, y }) {
  await page.mouse.move(x + 120, y);
  await page.mouse.down();
  await page.mouse.move(x - 120, y, { steps: 12 });
  await page.mouse.up();
}

test('uploaded photos appear in another member’s open album', async ({ openApp, backend }) => {
  const maya = await createTestUser(backend, { displayName: 'Maya Okafor' });
  const { host, walk } = await createEndedWalk(backend, { members: [maya] });
  const hostPage = await openAlbum(openApp, walk, { user: host });
  const mayaPage = await openAlbum(openApp, walk, { user: maya });

  await addPhotos(mayaPage, IMAGE_PATHS);

  await expect(getPhotoTiles(hostPage, 'Maya Okafor')).toHaveCount(2);
});

test('uploads continue after the album is closed', async ({ openApp, backend }) => {
  const { host, walk } = await createEndedWalk(backend);
  const page = await openAlbum(openApp, walk, { user: host });
  await page.getByText('No photos yet').waitFor();
  const heldRoute = new Promise((resolve) => page.route('**/photos', resolve, { times: 1 }));
  await addPhotos(page, IMAGE_PATHS);

  await pressButton(page, 'Back');
  await getButton(page, 'Album, Uploading 2…').waitFor();
  await (await heldRoute).continue();

  await expect(getButton(page, 'Album, 2 photos')).toBeVisible();
});

test('the app converts a large PNG to a photo that the server accepts', async ({ openApp, backend }) => {
  const { host, walk } = await createEndedWalk(backend);
  const page = await openAlbum(openApp, walk, { user: host });
  const image = sharp({ create: { width: 4000, height: 500, channels: 3, background: 'teal' } });

  await addPhotos(page, { name: 'scan.png', mimeType: 'image/png', buffer: await image.png().toBuffer() });

  await getPhotoTiles(page, 'Test Host').waitFor();
  expect((await host.get(`/walks/${walk.id}/photos`)).body.items).toMatchObject([{ width: 3072, height: 384 }]);
});

test('a swipe shows the next photo', async ({ openApp, backend }) => {
  const { page, center } = await openPhotoView(openApp, backend);

  await dragLeft(page, center);

  await expect(page.getByText('2 of 2')).toBeVisible();
});

test('a tap opens the full screen', async ({ openApp, backend }) => {
  const { page, pager } = await openPhotoView(openApp, backend);

  await pager.click();

  await expect(getButton(page, 'Exit full screen')).toBeVisible();
});

test('a downward swipe closes the full screen', async ({ openApp, backend }) => {
  const { page } = await openPhotoView(openApp, backend);
  await pressButton(page, 'Full screen');
  await getButton(page, 'Exit full screen').hover();

  await page.mouse.move(195, 300);
  await page.mouse.down();
  await page.mouse.move(195, 600, { steps: 12 });
  await page.mouse.up();

  await expect(getButton(page, 'Photo options')).toBeVisible();
});

test('a double tap zooms in', async ({ openApp, backend }) => {
  const { pager, getImageWidth } = await openPhotoView(openApp, backend);

  await pager.dblclick();

  await expect.poll(getImageWidth).toBe(975);
});

test('a drag moves a zoomed photo', async ({ openApp, backend }) => {
  const { page, pager, center, getImageWidth } = await openPhotoView(openApp, backend);
  await pager.dblclick();
  await expect.poll(getImageWidth).toBe(975);

  await dragLeft(page, center);
  await dragLeft(page, center);

  await expect.poll(async () => Math.round((await pager.locator('img').first().boundingBox()).x)).toBe(390 - 975);
});

test('a pinch zooms in', async ({ openApp, backend }) => {
  const { page, center, getImageWidth } = await openPhotoView(openApp, backend, { hasTouch: true });
  const devTools = await page.context().newCDPSession(page);
  const getTouchPoints = (distance) => [-1, 1].map((side, id) => ({ id, x: center.x + side * distance, y: center.y }));

  await devTools.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: getTouchPoints(30) });
  for (let distance = 40; distance <= 150; distance += 10) {
    await devTools.send('Input.dispatchTouchEvent', { type: 'touchMove', touchPoints: getTouchPoints(distance) });
  }
  await devTools.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });

  await expect.poll(getImageWidth).toBeGreaterThan(780);
});
