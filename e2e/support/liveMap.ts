import { pressButton } from './controls.ts';

/** Opens the walk's Live Map by way of Walk Detail. `options` are those of `openApp`. */
export async function openLiveMap(openApp, walk, options) {
  const page = await openApp({ path: `/#/w/${walk.id}`, ...options });
  await pressButton(page, 'Open map');
  await page.getByText('Walking with you').waitFor();
  return page;
}

export function toggleSharing(page) {
  return page.getByRole('switch', { name: 'Share my location' }).click();
}

export async function startSharing(page, buttonName = 'Continue') {
  await toggleSharing(page);
  await pressButton(page, buttonName);
  await page
    .getByText(/^Stops at/)
    .last()
    .waitFor();
}
