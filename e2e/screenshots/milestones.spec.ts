import { writeFile } from 'node:fs/promises';
import { createTestUser } from '../../backend/test/support/factories.ts';
import { createAttendedWalks, createUserWithAwards } from '../../backend/test/support/milestoneFactories.ts';
import { openConnection } from '../support/connectionScreens.ts';
import { pressButton, selectTab } from '../support/controls.ts';
import { getDemoUser } from '../support/demoData.ts';
import { test } from '../support/fixtures.ts';
import { openStory, shareCard } from '../support/profileControls.ts';
import {
  captureScreen,
  failRequests,
  LONGEST_NAME,
  SMALL_VIEWPORT,
  suspendRequests,
} from '../support/screenCapture.ts';

test.use({ backendOptions: { hasDemoData: true } });

async function captureShelf(page, name) {
  const heading = page.getByRole('heading', { name: 'Canisters' });
  await heading.evaluate((element) => element.scrollIntoView());
  await captureScreen(page, `milestones/${name}`);
}

async function openOwnShelf(page) {
  await selectTab(page, 'Profile');
  await page.getByText(/^\d of 8$/).waitFor();
}

async function saveSharedCard(page, name) {
  await writeFile(new URL(`../../screenshots/milestones/${name}.png`, import.meta.url), await shareCard(page));
}

test('shelves and stories', async ({ openApp, backend }) => {
  const page = await openApp({ user: await getDemoUser(backend, 'maya') });
  await openOwnShelf(page);
  await captureShelf(page, 'shelf');

  for (const [stockName, name] of [
    ['Kodak Gold 200', 'story'],
    ['Kodachrome 64', 'story-locked'],
    ['Secret canister', 'story-locked-secret'],
  ]) {
    await openStory(page, stockName);
    await captureScreen(page, `milestones/${name}`);
    await pressButton(page, 'Close story');
  }

  await openConnection(page, 'Noor Haddad');
  await pressButton(page, 'See Noor’s profile');
  await page.getByRole('button', { name: 'Kodak Gold 200,' }).waitFor();
  await captureShelf(page, 'shelf-other-user');
});

test('empty shelf', async ({ openApp, backend }) => {
  const page = await openApp({ user: await createTestUser(backend) });
  await openOwnShelf(page);
  await captureShelf(page, 'shelf-empty');

  await page.context().setOffline(true);
  await captureShelf(page, 'shelf-offline');
});

test('loading and failed shelf', async ({ openApp, backend }) => {
  const user = await createTestUser(backend);
  const loadingPage = await openApp({ user, preparePage: (page) => suspendRequests(page, '**/me/milestones') });
  await selectTab(loadingPage, 'Profile');
  await captureShelf(loadingPage, 'shelf-loading');

  const failedPage = await openApp({ user, preparePage: (page) => failRequests(page, '**/me/milestones') });
  await selectTab(failedPage, 'Profile');
  await failedPage.getByText('The canisters didn’t load').waitFor();
  await captureShelf(failedPage, 'shelf-failed');
});

test('celebration', async ({ openApp, backend }) => {
  const user = await getDemoUser(backend, 'maya');
  await backend.databasePool.query(`UPDATE awarded_milestones SET seen = false WHERE user_id = $1 AND key = 'walk_2'`, [
    user.id,
  ]);
  const page = await openApp({ user });
  await page.getByRole('dialog').waitFor();
  await captureScreen(page, 'milestones/celebration');
  await saveSharedCard(page, 'share-card');
});

test('secret celebration with reduced motion', async ({ openApp, backend }) => {
  const user = await createUserWithAwards(backend, 100, { displayName: 'Zoe Bennett' });
  await user.post('/me/milestones/secret');
  const page = await openApp({ user, reducedMotion: 'reduce' });
  await page.getByRole('dialog').waitFor();
  await captureScreen(page, 'milestones/celebration-secret');

  await pressButton(page, 'Read its story');
  await captureScreen(page, 'milestones/story-secret');

  await pressButton(page, 'Close story');
  await pressButton(page, 'Close celebration');
  await openOwnShelf(page);
  await captureShelf(page, 'shelf-complete');
});

test('longest content on a small phone', async ({ openApp, backend }) => {
  const user = await createTestUser(backend, { displayName: LONGEST_NAME });
  await createAttendedWalks(backend, user, 5);
  const page = await openApp({ user, viewport: SMALL_VIEWPORT });
  await page.getByRole('dialog').waitFor();
  await captureScreen(page, 'milestones/celebration-small');
  await saveSharedCard(page, 'share-card-longest');

  await pressButton(page, 'Read its story');
  await captureScreen(page, 'milestones/story-small');

  await pressButton(page, 'Close story');
  await pressButton(page, 'Close celebration');
  await openOwnShelf(page);
  await captureShelf(page, 'shelf-small');
});
