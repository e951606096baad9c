import sharp from 'sharp';
import { checkInOnNewWalk, createUserWithAwards } from '../../backend/test/support/milestoneFactories.ts';
import { pressButton, selectTab } from '../support/controls.ts';
import { expect, test } from '../support/fixtures.ts';
import { openStory, shareCard } from '../support/profileControls.ts';

test('a check-in shows a celebration whose card reaches the share sheet', async ({ openApp, backend }) => {
  const user = await createUserWithAwards(backend, 1);
  const page = await openApp({ user });
  await selectTab(page, 'My Walks');

  await checkInOnNewWalk(backend, user);
  await page.getByText('Two walks in. HP5 Plus is on your shelf.').waitFor();
  const image = await shareCard(page);

  expect(await sharp(image).metadata()).toMatchObject({ format: 'png', width: 1080, height: 1350 });
});

test('the card shared from a story is opaque up to its corners', async ({ openApp, backend }) => {
  const page = await openApp({ user: await createUserWithAwards(backend, 1) });
  await selectTab(page, 'Profile');
  await openStory(page, 'Kodak Gold 200');

  const image = await shareCard(page);

  expect((await sharp(image).stats()).isOpaque).toBe(true);
});

test('a celebration covers an open sheet and leaves it open', async ({ openApp, backend }) => {
  const user = await createUserWithAwards(backend, 1);
  const page = await openApp({ user });
  await selectTab(page, 'Profile');
  await openStory(page, 'Kodak Gold 200');
  await checkInOnNewWalk(backend, user);

  await pressButton(page, 'Close celebration');

  await expect(page.getByRole('dialog')).toHaveAccessibleName('Kodak Gold 200');
});
