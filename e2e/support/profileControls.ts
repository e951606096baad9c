import { pressButton, selectTab } from './controls.ts';

export async function openSettings(page) {
  await selectTab(page, 'Profile');
  await pressButton(page, 'Settings');
}

export function openStory(page, stockName) {
  return page.getByRole('button', { name: `${stockName},` }).click();
}

/** Presses Share and returns the PNG that the preview's share sheet received. */
export async function shareCard(page) {
  await pressButton(page, 'Share');
  const dataUri = await page.getByRole('log', { name: 'Share sheet' }).locator('img').getAttribute('src');
  return Buffer.from(dataUri.split(',')[1], 'base64');
}
