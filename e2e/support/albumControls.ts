import { join } from 'node:path';

export function getDemoImagePath(name) {
  return join(import.meta.dirname, `../../dev/seed/images/${name}.jpg`);
}

/** Opens the album from Walk Detail. `options` are those of `openApp`. */
export async function openAlbum(openApp, walk, options) {
  const page = await openApp({ ...options, path: `/#/w/${walk.id}` });
  await page.getByRole('button', { name: /^Album/ }).click();
  return page;
}

export async function addPhotos(page, files) {
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: /^Add photos/ }).click();
  await (await fileChooser).setFiles(files);
}

export function getPhotoTiles(page, authorName) {
  return page.getByRole('button', { name: `Photo by ${authorName}` });
}
