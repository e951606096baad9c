import { getDistanceM, toPoint } from '@sidelight/contracts';
import { enterText, getButton, pressButton } from '../support/controls.ts';
import { expect, test } from '../support/fixtures.ts';
import { dragPointer, getCenter, HAGA_ROUTE, openDraftField, waitForStreets } from '../support/mapControls.ts';
import { failRequests } from '../support/screenCapture.ts';

const ROUTES_URL = '**/geo/routes';
/** Screen positions, from west to east. */
const TAPS = [
  [60, 480],
  [150, 500],
  [250, 470],
  [340, 420],
];

async function openEditor(fixtures, walkInput, appOptions) {
  const editor = await openDraftField(fixtures, 'Route', walkInput, appOptions);
  await waitForStreets(editor.page, 'Route editor map');
  return editor;
}

async function tapMap(page, positions) {
  for (const [x, y] of positions) await page.mouse.click(x, y);
}

/** Leaves the editor, saves the draft and returns the route that the server stored. */
async function saveRoute({ page, walk }) {
  await pressButton(page, 'Done');
  const response = page.waitForResponse(
    (candidate) => candidate.request().method() === 'PATCH' && candidate.url().endsWith(walk.id),
  );
  await pressButton(page, 'Save draft');
  return (await (await response).json()).route;
}

function getShiftsM(route, originalRoute) {
  return route.waypoints.map((waypoint, index) =>
    Math.round(getDistanceM(toPoint(waypoint), toPoint(originalRoute.waypoints[index]))),
  );
}

async function getStopSpacing(page) {
  const [first, second] = await Promise.all(
    ['Stop 1, Skanstorget', 'Stop 2, Haga Nygata'].map((name) => getCenter(getButton(page, name))),
  );
  return first.y - second.y;
}

test('zooming in shows a stop’s name that overlapped another', async ({ openApp, backend }) => {
  const waypoints = [...HAGA_ROUTE.waypoints.slice(0, 4), [57.69845, 11.9583]];
  const stops = [
    { waypointIndex: 3, name: 'Haga Nygata' },
    { waypointIndex: 4, name: 'Café Husaren' },
  ];
  const { page } = await openDraftField({ openApp, backend }, 'Route', { route: { waypoints, stops } });
  await getButton(page, 'Stop 2, Café Husaren').hover();
  await expect(getButton(page, 'Café Husaren')).toBeHidden();

  await page.mouse.wheel(0, -900);

  await expect(getButton(page, 'Café Husaren')).toBeVisible();
});

test('tapped waypoints are joined along real paths', async ({ openApp, backend }) => {
  const editor = await openEditor({ openApp, backend }, { route: null });

  await tapMap(editor.page, TAPS);
  const route = await saveRoute(editor);

  expect(route.legs.map((leg) => leg.isSnapped)).toEqual([true, true, true, true]);
  expect(route.geometry.length).toBeGreaterThan(15);
});

test('fast taps keep their order when the answers arrive in reverse', async ({ openApp, backend }) => {
  const editor = await openEditor({ openApp, backend }, { route: null });
  const { page } = editor;
  const pendingRequests = [];
  await page.route(ROUTES_URL, (request) => pendingRequests.push(request));

  await tapMap(page, TAPS);
  await expect(getButton(page, 'Point 4')).toBeVisible();
  await expect.poll(() => pendingRequests.at(-1)?.request().postDataJSON().waypoints.length).toBe(5);
  for (const request of pendingRequests.toReversed()) await request.fulfill({ response: await request.fetch() });
  const longitudes = (await saveRoute(editor)).waypoints.slice(1).map(([, lng]) => lng);

  expect(longitudes).toHaveLength(4);
  expect(longitudes).toEqual(longitudes.toSorted((first, second) => first - second));
});

test('Retry snaps the waypoints of a failed request', async ({ openApp, backend }) => {
  const editor = await openEditor({ openApp, backend }, { route: null });
  const { page } = editor;
  await failRequests(page, ROUTES_URL);
  await tapMap(page, TAPS.slice(0, 2));
  await page.getByText('Paths didn’t load. Your points are kept.').waitFor();

  await page.unroute(ROUTES_URL);
  await pressButton(page, 'Retry');

  await expect(getButton(page, 'Retry')).toBeHidden();
  expect((await saveRoute(editor)).legs.map((leg) => leg.isSnapped)).toEqual([true, true]);
});

test('dragging moves one waypoint', async ({ openApp, backend }) => {
  const editor = await openEditor({ openApp, backend });
  const from = await getCenter(getButton(editor.page, 'Point 4'));

  await dragPointer(editor.page, from, { x: from.x - 30, y: from.y - 70 });
  const shiftsM = getShiftsM(await saveRoute(editor), editor.walk.route);

  expect(shiftsM.map((shiftM) => shiftM > 50)).toEqual([false, false, false, false, true, false]);
});

test('Move sends the selected waypoint to the next tap', async ({ openApp, backend }) => {
  const editor = await openEditor({ openApp, backend });

  await pressButton(editor.page, 'Point 4');
  await pressButton(editor.page, 'Move point');
  await tapMap(editor.page, [[350, 470]]);
  const shiftsM = getShiftsM(await saveRoute(editor), editor.walk.route);

  expect(shiftsM.map((shiftM) => shiftM > 50)).toEqual([false, false, false, false, true, false]);
});

test('dragging a handle inserts a waypoint into its leg', async ({ openApp, backend }) => {
  const editor = await openEditor({ openApp, backend });
  await pressButton(editor.page, 'Point 4');
  const from = await getCenter(getButton(editor.page, 'Add a point before'));

  await dragPointer(editor.page, from, { x: from.x + 40, y: from.y + 60 });

  expect((await saveRoute(editor)).stops.map((stop) => stop.waypointIndex)).toEqual([2, 3, 6]);
});

test('deleting a stop removes its waypoint', async ({ openApp, backend }) => {
  const editor = await openEditor({ openApp, backend });

  await pressButton(editor.page, 'Stop 1, Skanstorget');
  await pressButton(editor.page, 'Delete point');

  expect((await saveRoute(editor)).waypoints).toEqual(editor.walk.route.waypoints.toSpliced(2, 1));
});

test('redo restores one of two undone taps', async ({ openApp, backend }) => {
  const editor = await openEditor({ openApp, backend }, { route: null });
  await tapMap(editor.page, TAPS.slice(0, 3));

  for (const name of ['Undo', 'Undo', 'Redo']) await pressButton(editor.page, name);

  expect((await saveRoute(editor)).waypoints).toHaveLength(3);
});

test('Close loop returns to the start', async ({ openApp, backend }) => {
  const editor = await openEditor({ openApp, backend });

  await pressButton(editor.page, 'Close loop');

  const { waypoints } = editor.walk.route;
  expect((await saveRoute(editor)).waypoints).toEqual([...waypoints, waypoints[0]]);
});

test('a stop takes the suggested name', async ({ openApp, backend }) => {
  const editor = await openEditor({ openApp, backend }, { route: { waypoints: HAGA_ROUTE.waypoints } });

  await pressButton(editor.page, 'Point 3');
  await pressButton(editor.page, 'Name it Haga Nygata');

  expect((await saveRoute(editor)).stops).toEqual([{ waypointIndex: 3, name: 'Haga Nygata' }]);
});

test('a stop takes a typed name', async ({ openApp, backend }) => {
  const editor = await openEditor({ openApp, backend });

  await pressButton(editor.page, 'Point 1');
  await enterText(editor.page, 'Stop name', 'The brick gables');

  expect((await saveRoute(editor)).stops[0]).toEqual({ waypointIndex: 1, name: 'The brick gables' });
});

test('panning moves the map without adding a waypoint', async ({ openApp, backend }) => {
  const { page } = await openEditor({ openApp, backend });
  const before = await getCenter(getButton(page, 'Point 4'));

  await dragPointer(page, { x: 350, y: 480 }, { x: 250, y: 480 });

  await expect.poll(async () => before.x - (await getCenter(getButton(page, 'Point 4'))).x).toBeGreaterThan(80);
  await expect(getButton(page, 'Undo')).toBeDisabled();
});

test('the wheel zooms the map', async ({ openApp, backend }) => {
  const { page } = await openEditor({ openApp, backend });
  const spacing = await getStopSpacing(page);

  await page.mouse.move(200, 430);
  await page.mouse.wheel(0, -300);

  await expect.poll(() => getStopSpacing(page)).toBeCloseTo(spacing * 2, 0);
});

test('a pinch zooms the map', async ({ openApp, backend }) => {
  const { page } = await openEditor({ openApp, backend }, {}, { hasTouch: true });
  const spacing = await getStopSpacing(page);
  const session = await page.context().newCDPSession(page);
  const createTouchPoints = (offset) => [
    { x: 195 - offset, y: 250 },
    { x: 195 + offset, y: 250 },
  ];

  await session.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: createTouchPoints(40) });
  for (let offset = 50; offset <= 140; offset += 10) {
    await session.send('Input.dispatchTouchEvent', { type: 'touchMove', touchPoints: createTouchPoints(offset) });
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });

  await expect.poll(() => getStopSpacing(page)).toBeGreaterThan(spacing * 1.5);
});
