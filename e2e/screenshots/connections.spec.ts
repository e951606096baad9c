import { HOUR_MS } from '@sidelight/contracts';
import {
  createConnectedUsers,
  createNamedUser,
  createSharedWalk,
  insertMembers,
} from '../../backend/test/support/connectionFactories.ts';
import { createBlock, createPublishedWalk, createTestUser } from '../../backend/test/support/factories.ts';
import { insertLargeHistory } from '../../backend/test/support/largeHistory.ts';
import { openConnection, openConnections, openInviteScreen, searchConnections } from '../support/connectionScreens.ts';
import { getButton, pressButton } from '../support/controls.ts';
import { getDemoUser, getDemoWalkId } from '../support/demoData.ts';
import { test } from '../support/fixtures.ts';
import {
  captureScreen,
  failRequests,
  LONGEST_NAME,
  LONGEST_TITLE,
  SMALL_VIEWPORT,
  suspendRequests,
} from '../support/screenCapture.ts';

test.use({ backendOptions: { hasDemoData: true } });

const LIST_URL_PATTERN = /\/me\/connections(\?|$)/;
const DETAIL_URL_PATTERN = /\/me\/connections\/./;

test('list', async ({ openApp, backend }) => {
  const page = await openApp({ user: await getDemoUser(backend, 'maya') });
  await openConnections(page);
  await page
    .getByText(/^Last: /)
    .first()
    .waitFor();
  await captureScreen(page, 'connections/list');

  await page.getByRole('radio', { name: 'A–Z' }).click();
  await captureScreen(page, 'connections/list-by-name');

  await searchConnections(page, 'street neon');
  await page.getByText(/\d found/).waitFor();
  await captureScreen(page, 'connections/list-search');

  await searchConnections(page, 'pinhole');
  await page.getByText('Nobody matches').waitFor();
  await captureScreen(page, 'connections/list-no-match');

  await pressButton(page, 'Show everyone');
  await page.context().setOffline(true);
  await captureScreen(page, 'connections/list-offline');
});

for (const names of [[], ['Noor Haddad'], ['Noor Haddad', 'Jon Reyes']]) {
  test(`list of ${names.length}`, async ({ openApp, backend }) => {
    const user = await createTestUser(backend);
    for (const name of names) await createSharedWalk(backend, [user, await createNamedUser(backend, name)]);
    const page = await openApp({ user });
    await openConnections(page);
    await page
      .getByText(/^Last: |^Your people/)
      .first()
      .waitFor();
    await captureScreen(page, `connections/list-of-${names.length}`);
  });
}

test('list of 3,000', async ({ openApp, backend }) => {
  const user = await createTestUser(backend);
  await insertLargeHistory(backend, user);
  const page = await openApp({ user });
  await openConnections(page);
  await page.getByText('3,000 people you’ve walked with').waitFor();
  await captureScreen(page, 'connections/list-of-3000');
});

for (const [state, interceptRequests] of [
  ['loading', suspendRequests],
  ['failed', failRequests],
]) {
  for (const [screenName, urlPattern, openScreen, path] of [
    ['list', LIST_URL_PATTERN, openConnections],
    ['detail', DETAIL_URL_PATTERN, (page) => openConnection(page, 'Noor Haddad')],
    ['invite', '**/invitations', openInviteScreen, `/#/w/${getDemoWalkId('hosted')}`],
  ]) {
    test(`${screenName} ${state}`, async ({ openApp, backend }) => {
      const user = await getDemoUser(backend, 'maya');
      const page = await openApp({ user, path, preparePage: (newPage) => interceptRequests(newPage, urlPattern) });
      await openScreen(page);
      if (state === 'failed') await page.getByText('That didn’t load').waitFor();
      await captureScreen(page, `connections/${screenName}-${state}`);
    });
  }
}

test('detail', async ({ openApp, backend }) => {
  const page = await openApp({ user: await getDemoUser(backend, 'maya') });
  await openConnection(page, 'Noor Haddad');
  await page.getByText('You and Noor').waitFor();
  await captureScreen(page, 'connections/detail');

  await page.setViewportSize({ width: 390, height: 1800 });
  await captureScreen(page, 'connections/detail-full-length');

  await page.setViewportSize({ width: 390, height: 844 });
  await pressButton(page, 'Invite to a walk');
  await page.getByRole('dialog').getByText('The harbour at blue hour').waitFor();
  await captureScreen(page, 'connections/invite-sheet');
});

test('detail of a first walk', async ({ openApp, backend }) => {
  const { maya, noor } = await createConnectedUsers(backend);
  const page = await openApp({ user: maya });
  await openConnection(page, 'Noor Haddad');
  await pressButton(page, 'Invite to a walk');
  await page.getByText('No walks coming up').waitFor();
  await captureScreen(page, 'connections/invite-sheet-empty');

  await getButton(page, 'Dismiss').click({ position: { x: 20, y: 80 } });
  await page.context().setOffline(true);
  await captureScreen(page, 'connections/detail-offline');

  await createBlock(backend, noor, maya);
  await page.context().setOffline(false);
  await page.getByText('This person isn’t in your Connections.').waitFor();
  await captureScreen(page, 'connections/detail-not-found');
});

test('invite screen', async ({ openApp, backend }) => {
  const page = await openApp({ user: await getDemoUser(backend, 'maya'), path: `/#/w/${getDemoWalkId('hosted')}` });
  await openInviteScreen(page);
  const uncheckedRow = page.getByRole('checkbox', { checked: false, disabled: false }).first();
  await uncheckedRow.click();
  await uncheckedRow.click();
  await captureScreen(page, 'connections/invite');

  await suspendRequests(page, '**/invitations');
  await pressButton(page, 'Invite 2 people');
  await captureScreen(page, 'connections/invite-busy');
});

test('invite screen after hosting again', async ({ openApp, backend }) => {
  const { maya } = await createConnectedUsers(backend);
  const { walk: sourceWalk } = await createPublishedWalk(backend, { host: maya, status: 'cancelled' });
  await insertMembers(backend, sourceWalk, ['Aiko Mori', 'Jon Reyes', 'Zoe Bennett']);
  const { body: walk } = await maya.post(`/walks/${sourceWalk.id}/host-again`);
  await maya.post(`/walks/${walk.id}/publish`);
  const page = await openApp({ user: maya, path: `/#/w/${walk.id}` });
  await openInviteScreen(page);
  await page.getByText('More Connections').waitFor();
  await captureScreen(page, 'connections/invite-host-again');
});

test('invite screen without connections', async ({ openApp, backend }) => {
  const { host, walk } = await createPublishedWalk(backend);
  const page = await openApp({
    user: host,
    path: `/#/w/${walk.id}`,
    preparePage: (newPage) => newPage.clock.install(),
  });
  await openInviteScreen(page);
  await page.getByText('Nobody to invite yet').waitFor();
  await captureScreen(page, 'connections/invite-empty');

  await backend.setClockOffset(27 * HOUR_MS);
  await page.clock.fastForward(27 * HOUR_MS);
  await page.getByText('Invitations are closed').waitFor();
  await captureScreen(page, 'connections/invite-closed');
});

test('new people of an ended walk', async ({ openApp, backend }) => {
  const { maya, walk } = await createConnectedUsers(backend);
  await insertMembers(backend, walk, ['Aiko Mori', 'Jon Reyes', 'Zoe Bennett']);
  const page = await openApp({ user: maya, path: `/#/w/${walk.id}` });
  await getButton(page, 'You met 4 new people').scrollIntoViewIfNeeded();
  await captureScreen(page, 'connections/new-people-card');

  await pressButton(page, 'You met 4 new people');
  await captureScreen(page, 'connections/new-people-sheet');
});

test('small phone', async ({ openApp, backend }) => {
  const [user, wilhelmina] = [await createTestUser(backend), await createNamedUser(backend, LONGEST_NAME)];
  const walk = await createSharedWalk(backend, [wilhelmina, user], { title: LONGEST_TITLE, ageDays: 320 });
  await createSharedWalk(backend, [user, wilhelmina], { title: LONGEST_TITLE, ageDays: 800 });
  await insertMembers(backend, walk, Array(5).fill('Bartholomew Featherstonehaugh-Montgomery'));
  await createPublishedWalk(backend, { host: wilhelmina, title: LONGEST_TITLE });
  await createPublishedWalk(backend, { host: user, title: LONGEST_TITLE });
  const page = await openApp({ user, viewport: SMALL_VIEWPORT });
  await openConnections(page);
  await captureScreen(page, 'connections/list-small');

  await pressButton(page, `${LONGEST_NAME}, 2 walks together`);
  await captureScreen(page, 'connections/detail-small');

  await page
    .getByRole('button', { name: /^Album of/ })
    .last()
    .scrollIntoViewIfNeeded();
  await captureScreen(page, 'connections/timeline-small');

  await pressButton(page, 'Invite to a walk');
  await pressButton(page, `Invite to ${LONGEST_TITLE}`);
  await page.getByText('Invited', { exact: true }).waitFor();
  await captureScreen(page, 'connections/invite-sheet-sent-small');
});
