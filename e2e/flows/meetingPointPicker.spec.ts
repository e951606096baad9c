import { getDistanceM, toPoint } from '@sidelight/contracts';
import { enterText, pressButton } from '../support/controls.ts';
import { expect, test } from '../support/fixtures.ts';
import { dragPointer, HAGA_MEETING_POINT, openDraftField, waitForStreets } from '../support/mapControls.ts';

async function openPicker(fixtures, walkInput = { route: null }) {
  const picker = await openDraftField(fixtures, 'Meeting point', walkInput);
  await waitForStreets(picker.page, 'Meeting point map');
  return picker;
}

/** Confirms the picker, saves the draft and returns the walk that the server stored. */
async function saveWalk({ page, walk }) {
  await pressButton(page, 'Set meeting point');
  const response = page.waitForResponse(
    (candidate) => candidate.request().method() === 'PATCH' && candidate.url().endsWith(walk.id),
  );
  await pressButton(page, 'Save draft');
  return (await response).json();
}

test('a street is found without its accents', async ({ openApp, backend }) => {
  const picker = await openPicker({ openApp, backend });

  await picker.page.getByRole('searchbox').pressSequentially('tredje lang');
  await picker.page
    .getByRole('button', { name: /^Tredje Långgatan/ })
    .first()
    .click();

  expect((await saveWalk(picker)).meetingPoint).toMatchObject({ name: '', address: 'Tredje Långgatan, Göteborg' });
});

test('pasted coordinates are kept exactly', async ({ openApp, backend }) => {
  const picker = await openPicker({ openApp, backend });

  await picker.page.getByRole('searchbox').fill('57.69843, 11.95729');
  await picker.page.getByRole('button', { name: /^57.69843/ }).click();

  expect((await saveWalk(picker)).meetingPoint).toMatchObject({
    lat: 57.69843,
    lng: 11.95729,
    address: 'Haga Nygata, Göteborg',
  });
});

test('pasted coordinates that are out of range get the valid range', async ({ openApp, backend }) => {
  const { page } = await openPicker({ openApp, backend });

  await page.getByRole('searchbox').fill('97.69843, 11.95729');

  await expect(page.getByText(/Latitude .* -90 to 90/)).toBeVisible();
});

test('the address follows the pin when the map is dragged', async ({ openApp, backend }) => {
  const picker = await openPicker({ openApp, backend });

  await dragPointer(picker.page, { x: 320, y: 400 }, { x: 140, y: 320 });
  const { lat, lng, address } = (await saveWalk(picker)).meetingPoint;

  expect(address).not.toBe(HAGA_MEETING_POINT.address);
  expect(address).toBe((await picker.host.get(`/geo/address?lat=${lat}&lng=${lng}`)).body.address);
});

test('"Use my location" puts the pin on the phone', async ({ openApp, backend }) => {
  const picker = await openPicker({ openApp, backend });

  await pressButton(picker.page, 'Use my location');
  await picker.page.getByRole('heading', { name: HAGA_MEETING_POINT.name }).waitFor({ state: 'hidden' });

  expect((await saveWalk(picker)).meetingPoint).toMatchObject({ lat: 57.7045, lng: 11.9652 });
});

test('typed details are saved', async ({ openApp, backend }) => {
  const picker = await openPicker({ openApp, backend });

  await enterText(picker.page, 'How will people find you?', 'Under the clock');
  await pressButton(picker.page, 'Edit name and address');
  await enterText(picker.page, 'Name', 'Folkets hus');
  await enterText(picker.page, 'Address', 'Olof Palmes plats 3');
  await pressButton(picker.page, 'Done');

  expect((await saveWalk(picker)).meetingPoint).toMatchObject({
    name: 'Folkets hus',
    address: 'Olof Palmes plats 3',
    note: 'Under the clock',
  });
});

test('the route’s start follows a pin that is dropped nearby', async ({ openApp, backend }) => {
  const picker = await openPicker({ openApp, backend }, {});

  await picker.page.mouse.click(100, 360);
  const { meetingPoint, route } = await saveWalk(picker);

  expect(getDistanceM(toPoint(route.waypoints[0]), HAGA_MEETING_POINT)).toBeGreaterThan(120);
  expect(getDistanceM(toPoint(route.waypoints[0]), meetingPoint)).toBeLessThan(40);
});
