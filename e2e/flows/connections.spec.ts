import {
  createConnectedUsers,
  createNamedUser,
  createSharedWalk,
} from '../../backend/test/support/connectionFactories.ts';
import { createPublishedWalk, createTestUser, getNotificationKinds } from '../../backend/test/support/factories.ts';
import { insertLargeHistory } from '../../backend/test/support/largeHistory.ts';
import {
  openConnection,
  openConnections,
  openInviteScreen,
  searchConnections,
  selectPersonMenuItem,
} from '../support/connectionScreens.ts';
import { getButton, pressButton, selectTab } from '../support/controls.ts';
import { expect, test } from '../support/fixtures.ts';

test('a person found by camera and walk receives an invitation that opens the walk', async ({ openApp, backend }) => {
  const { maya } = await createConnectedUsers(backend);
  const theo = await createNamedUser(backend, 'Theo Lindqvist', { cameraBrands: ['Leica'] });
  await createSharedWalk(backend, [maya, theo], { title: 'Night trams', ageDays: 120 });
  await createPublishedWalk(backend, { host: maya, title: 'Bridges after dark' });
  const [mayaPage, theoPage] = [await openApp({ user: maya }), await openApp({ user: theo })];

  await openConnections(mayaPage);
  await searchConnections(mayaPage, 'leica night');
  await pressButton(mayaPage, 'Theo Lindqvist, 1 walk. Matches Leica, Night trams');
  await pressButton(mayaPage, 'Invite to a walk');
  await pressButton(mayaPage, 'Invite to Bridges after dark');
  await selectTab(theoPage, 'My Walks');
  await pressButton(theoPage, 'Notifications, 1 unread');
  await theoPage.getByRole('button', { name: 'Maya invited you' }).first().click();

  await expect(getButton(theoPage, 'Request spot')).toBeVisible();
});

test('a member invites several connections from a walk', async ({ openApp, backend }) => {
  const { maya, noor } = await createConnectedUsers(backend);
  const theo = await createNamedUser(backend, 'Theo Lindqvist');
  await createSharedWalk(backend, [maya, theo]);
  const { walk } = await createPublishedWalk(backend, { members: [maya] });
  const page = await openApp({ user: maya, path: `/#/w/${walk.id}` });

  await openInviteScreen(page);
  await page.getByRole('checkbox', { name: 'Noor Haddad' }).click();
  await page.getByRole('checkbox', { name: 'Theo Lindqvist' }).click();
  await pressButton(page, 'Invite 2 people');

  await page.getByText('2 invitations sent.').waitFor();
  expect([await getNotificationKinds(backend, noor), await getNotificationKinds(backend, theo)]).toEqual([
    ['invited'],
    ['invited'],
  ]);
});

test('a block closes the blocker’s walk on the other person’s open screen', async ({ openApp, backend }) => {
  const { maya, noor } = await createConnectedUsers(backend);
  const { walk } = await createPublishedWalk(backend, { host: maya, members: [noor] });
  const noorPage = await openApp({ user: noor, path: `/#/w/${walk.id}` });
  await noorPage.getByRole('button', { name: /^Chat/ }).waitFor();
  const mayaPage = await openApp({ user: maya });

  await openConnection(mayaPage, 'Noor Haddad');
  await selectPersonMenuItem(mayaPage, 'Block Noor');
  await pressButton(mayaPage, 'Block');

  await expect(noorPage.getByText('This walk isn’t available.')).toBeVisible();
});

test('a block returns to a list without the person', async ({ openApp, backend }) => {
  const { maya } = await createConnectedUsers(backend);
  const page = await openApp({ user: maya });

  await openConnection(page, 'Noor Haddad');
  await selectPersonMenuItem(page, 'Block Noor');
  await pressButton(page, 'Block');

  await expect(page.getByRole('heading', { name: 'Your people will be here' })).toBeVisible();
});

test('scrolling a list of 3,000 people loads its next page', async ({ openApp, backend }) => {
  const user = await createTestUser(backend);
  await insertLargeHistory(backend, user);
  const page = await openApp({ user });
  await openConnections(page);
  const rows = page.getByRole('button', { name: /walks?\. Last: / });
  await rows.first().hover();

  await expect(async () => {
    await page.mouse.wheel(0, 1000);
    expect(await rows.count()).toBeGreaterThan(30);
  }).toPass();
});
