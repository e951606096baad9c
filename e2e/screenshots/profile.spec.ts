import {
  createConnectedUsers,
  createNamedUser,
  markAccountDeleted,
} from '../../backend/test/support/connectionFactories.ts';
import { createBlock, createTestUser } from '../../backend/test/support/factories.ts';
import { openConnection, selectPersonMenuItem } from '../support/connectionScreens.ts';
import { enterText, pressButton, selectTab } from '../support/controls.ts';
import { getDemoUser } from '../support/demoData.ts';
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

const FULL_LENGTH_VIEWPORT = { width: 390, height: 1284 };

async function openNoorProfile(page) {
  await openConnection(page, 'Noor Haddad');
  await pressButton(page, 'See Noor’s profile');
}

async function openBlockedPeople(page) {
  await selectTab(page, 'Profile');
  await pressButton(page, 'Settings');
  await page.getByRole('button', { name: /^Blocked/ }).click();
}

test('own profile', async ({ openApp, backend }) => {
  const page = await openApp({ user: await getDemoUser(backend, 'maya') });
  await selectTab(page, 'Profile');
  await page.getByLabel(/^Hosted: /).waitFor();
  await captureScreen(page, 'profile/own');

  await page.setViewportSize(FULL_LENGTH_VIEWPORT);
  await captureScreen(page, 'profile/own-full-length');

  await pressButton(page, 'Edit profile');
  await captureScreen(page, 'profile/edit-full-length');
});

test('new profile and its editor', async ({ openApp, backend }) => {
  const page = await openApp({ user: await createNamedUser(backend, 'Zoe Bennett') });
  await selectTab(page, 'Profile');
  await captureScreen(page, 'profile/own-empty');

  await page.context().setOffline(true);
  await captureScreen(page, 'profile/own-offline');

  await page.context().setOffline(false);
  await pressButton(page, 'Edit profile');
  await captureScreen(page, 'profile/edit');

  await pressButton(page, 'More camera brands');
  await captureScreen(page, 'profile/edit-add-tag');

  await page.getByRole('checkbox', { name: 'Mamiya' }).click();
  await enterText(page, 'Display name', 'Z');
  await pressButton(page, 'Save');
  await captureScreen(page, 'profile/edit-invalid');

  await enterText(page, 'Display name', 'Zoe');
  await suspendRequests(page, '**/me');
  await pressButton(page, 'Save');
  await captureScreen(page, 'profile/edit-busy');
});

test('another profile', async ({ openApp, backend }) => {
  const page = await openApp({ user: await getDemoUser(backend, 'maya') });
  await openNoorProfile(page);
  await page.getByText('Look back, or invite them').waitFor();
  await captureScreen(page, 'profile/other');

  await pressButton(page, 'Report or block');
  await captureScreen(page, 'profile/menu');

  await page.getByRole('button', { name: 'Report Noor' }).click();
  await captureScreen(page, 'profile/report-reasons');

  await pressButton(page, 'Spam or a scam');
  await captureScreen(page, 'profile/report');

  await failRequests(page, '**/reports');
  await enterText(page, 'What happened?', 'Keeps sending links to a preset shop.');
  await pressButton(page, 'Send report');
  await captureScreen(page, 'profile/report-failed');
});

test('blocking', async ({ openApp, backend }) => {
  const page = await openApp({ user: (await createConnectedUsers(backend)).maya });
  await openNoorProfile(page);
  await selectPersonMenuItem(page, 'Block Noor');
  await captureScreen(page, 'profile/block-sheet');

  await pressButton(page, 'Block');
  await page.getByText('You blocked Noor').waitFor();
  await captureScreen(page, 'profile/other-blocked');
});

test('deleted account', async ({ openApp, backend }) => {
  const { maya, noor } = await createConnectedUsers(backend);
  const page = await openApp({ user: maya });
  await openConnection(page, 'Noor Haddad');
  await page.getByText('You and Noor').waitFor();
  await markAccountDeleted(backend, noor);
  await pressButton(page, 'See Noor’s profile');
  await page.getByText('Deleted user').waitFor();
  await captureScreen(page, 'profile/other-deleted');
});

test('blocked people', async ({ openApp, backend }) => {
  const user = await createTestUser(backend);
  await createBlock(backend, user, await createNamedUser(backend, LONGEST_NAME));
  const page = await openApp({ user });
  await openBlockedPeople(page);
  await captureScreen(page, 'profile/blocked-people');

  await pressButton(page, `Unblock ${LONGEST_NAME}`);
  await captureScreen(page, 'profile/unblock-sheet');

  await pressButton(page, 'Unblock');
  await page.getByText('Nobody is blocked').waitFor();
  await captureScreen(page, 'profile/blocked-people-empty');
});

for (const [state, interceptRequests] of [
  ['loading', suspendRequests],
  ['failed', failRequests],
]) {
  for (const [screenName, urlPattern, openScreen] of [
    ['own', '**/users/*', (page) => selectTab(page, 'Profile')],
    ['other', '**/users/*', openNoorProfile],
    ['blocked-people', '**/me/blocks', openBlockedPeople],
  ]) {
    test(`${screenName} ${state}`, async ({ openApp, backend }) => {
      const user = await getDemoUser(backend, 'maya');
      const page = await openApp({ user, preparePage: (newPage) => interceptRequests(newPage, urlPattern) });
      await openScreen(page);
      if (state === 'failed') await page.getByRole('button', { name: 'Retry' }).first().waitFor();
      await captureScreen(page, `profile/${screenName}-${state}`);
    });
  }
}

test('small phone', async ({ openApp, backend }) => {
  const longestTag = 'Voigtländer Bessa R2A Olive MM';
  const user = await createNamedUser(backend, LONGEST_NAME, { medium: 'both', cameraBrands: [longestTag, 'Leica'] });
  await user.patch('/me', { bio: LONGEST_TITLE.repeat(2) });
  const page = await openApp({ user, viewport: SMALL_VIEWPORT });
  await selectTab(page, 'Profile');
  await captureScreen(page, 'profile/own-small');

  await pressButton(page, 'Edit profile');
  await captureScreen(page, 'profile/edit-small');

  await page.getByRole('checkbox', { name: longestTag }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'profile/edit-flair-small');
});
