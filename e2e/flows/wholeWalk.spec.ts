import { MINUTE_MS } from '@sidelight/contracts';
import { enterText, getButton, pressButton, requestSignInCode, selectTab } from '../support/controls.ts';
import { expect, test } from '../support/fixtures.ts';
import { startSharing } from '../support/liveMap.ts';
import { getCenter } from '../support/mapControls.ts';
import { updateSimulatedLocation } from '../support/simulatedLocation.ts';
import { getFieldButton, pickStartTime } from '../support/walkEditor.ts';

// Setting the option gives this file its own backend, so that Discover lists no walk of another file.
test.use({ backendOptions: { hasMapData: true } });

const TITLE = 'Haga before breakfast';

async function signUp({ openApp, backend }, email, displayName) {
  const page = await openApp();
  await enterText(page, 'Six-digit code', await requestSignInCode(page, backend, email));
  await enterText(page, 'Display name', displayName);
  await pressButton(page, 'Find a walk');
  return page;
}

/** Pixels from the meeting pin to the avatar, eastwards; independent of where the camera is. */
async function getAvatarOffsetX(page, displayName) {
  const avatar = await getCenter(getButton(page, `${displayName} on the map`));
  const pin = await getCenter(page.getByRole('img', { name: /^Meeting point/ }));
  return avatar.x - pin.x;
}

test('one user publishes a walk, another joins it, and each sees the other move', async ({ openApp, backend }) => {
  const hostPage = await signUp({ openApp, backend }, 'astrid@example.com', 'Astrid Holm');
  const walkerPage = await signUp({ openApp, backend }, 'bruno@example.com', 'Bruno Costa');

  const walk = await test.step('the host publishes a route that follows real paths', async () => {
    await selectTab(hostPage, 'Hosting');
    await pressButton(hostPage, 'New walk');
    await enterText(hostPage, 'Title', TITLE);
    await pickStartTime(hostPage, '07:30');
    await getFieldButton(hostPage, 'Meeting point').click();
    await hostPage.getByRole('searchbox').fill('haga nygata');
    await hostPage.getByRole('button', { name: /^Haga Nygata/ }).click();
    await pressButton(hostPage, 'Set meeting point');
    await getFieldButton(hostPage, 'Route').click();
    await hostPage.getByLabel('Route editor map').click({ position: { x: 70, y: 250 } });
    await hostPage.getByLabel('Route editor map').click({ position: { x: 320, y: 200 } });
    await pressButton(hostPage, 'Done');
    await pressButton(hostPage, 'Publish');
    await hostPage.getByRole('dialog').getByRole('button', { name: 'Done' }).click();

    const { rows } = await backend.databasePool.query('SELECT * FROM walks WHERE title = $1', [TITLE]);
    expect(rows[0].route.legs).toMatchObject([{ isSnapped: true }, { isSnapped: true }]);
    expect(rows[0].route.geometry.length).toBeGreaterThan(6);
    return rows[0];
  });

  await test.step('the walker finds it and requests a spot', async () => {
    await selectTab(walkerPage, 'My Walks');
    await selectTab(walkerPage, 'Discover');
    await walkerPage.getByRole('button', { name: TITLE }).click();
    await pressButton(walkerPage, 'Request spot');
    await expect(getButton(walkerPage, 'Request spot')).toBeHidden();
  });

  await test.step('the approval reaches the walker', async () => {
    await hostPage.goto(`/#/w/${walk.id}`);
    await hostPage.getByRole('button', { name: /^Attendees/ }).click();
    await pressButton(hostPage, 'Approve Bruno Costa');

    await expect(walkerPage.getByRole('status')).toContainText('You’re in!');
    await expect(walkerPage.getByText('Confirmed', { exact: true }).last()).toBeVisible();
    const { rows } = await backend.databasePool.query('SELECT id FROM users WHERE email = $1', ['bruno@example.com']);
    await expect.poll(() => backend.fetchPushes(rows[0].id)).toMatchObject([{ kind: 'confirmed' }]);
  });

  await test.step('each sees the other move on the Live Map', async () => {
    await backend.setClockOffset(walk.start_at - Date.now() + MINUTE_MS);
    for (const page of [hostPage, walkerPage]) {
      await page.goto(`/?restart#/w/${walk.id}`);
      await pressButton(page, 'Open map');
      await updateSimulatedLocation(page, { lat: walk.meeting_lat, lng: walk.meeting_lng + 0.001 });
      await startSharing(page);
    }

    for (const [movingPage, watchingPage, displayName] of [
      [hostPage, walkerPage, 'Astrid Holm'],
      [walkerPage, hostPage, 'Bruno Costa'],
    ]) {
      await expect.poll(() => getAvatarOffsetX(watchingPage, displayName)).toBeGreaterThan(10);
      await updateSimulatedLocation(movingPage, { lng: walk.meeting_lng - 0.001 });
      await expect.poll(() => getAvatarOffsetX(watchingPage, displayName)).toBeLessThan(-10);
    }
  });
});
