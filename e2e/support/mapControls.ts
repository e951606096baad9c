import { expect } from '@playwright/test';
import { createDraft } from '../../backend/test/support/walkInput.ts';
import { selectTab } from './controls.ts';

export const HAGA_MEETING_POINT = {
  lat: 57.69947,
  lng: 11.95215,
  name: 'Järntorget fountain',
  address: 'Järntorget, Göteborg',
  note: 'By the fountain. Look for the yellow tote.',
};

export const HAGA_ROUTE = {
  waypoints: [
    [57.69947, 11.95215],
    [57.69502, 11.95208],
    [57.69552, 11.95707],
    [57.69843, 11.95729],
    [57.70081, 11.96406],
    [57.70348, 11.95458],
  ],
  stops: [
    { waypointIndex: 2, name: 'Skanstorget' },
    { waypointIndex: 3, name: 'Haga Nygata' },
    { waypointIndex: 5, name: 'Skeppsbron' },
  ],
};

function openMapField(page, fieldLabel) {
  return page.getByRole('button', { name: new RegExp(`^${fieldLabel}, `) }).click();
}

/** Creates a draft in Haga, changed by `walkInput`, and opens its "Meeting point" or "Route" field. */
export async function openDraftField({ openApp, backend }, fieldLabel, walkInput = {}, appOptions = {}) {
  const { host, walk } = await createDraft(backend, {
    meetingPoint: HAGA_MEETING_POINT,
    route: HAGA_ROUTE,
    ...walkInput,
  });
  const page = await openApp({ user: host, reducedMotion: 'reduce', ...appOptions });
  await selectTab(page, 'Hosting');
  await page.getByRole('button', { name: walk.title }).click();
  await openMapField(page, fieldLabel);
  return { page, host, walk };
}

export async function getCenter(locator) {
  const { x, y, width, height } = await locator.boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
}

export async function dragPointer(page, from, to) {
  await page.mouse.move(from.x, from.y);
  await page.mouse.down();
  await page.mouse.move(to.x, to.y, { steps: 10 });
  await page.mouse.up();
}

/** Waits until the map has drawn its streets. */
export async function waitForStreets(page, mapLabel) {
  const canvas = page.getByRole('group', { name: mapLabel, exact: true }).locator('canvas');
  const hasContent = (element) =>
    element.getContext('2d').getImageData(0, 0, element.width, element.height).data.some(Boolean);
  await expect.poll(() => canvas.evaluate(hasContent)).toBe(true);
}
