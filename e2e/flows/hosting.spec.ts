import { createParticipation, createPublishedWalk, createTestUser } from '../../backend/test/support/factories.ts';
import { createDraft } from '../../backend/test/support/walkInput.ts';
import { enterText, getButton, pressButton, selectTab } from '../support/controls.ts';
import { expect, test } from '../support/fixtures.ts';
import { getFieldButton, pickCover, pickStartTime } from '../support/walkEditor.ts';

function getWalkRow(page, text) {
  return page.getByRole('button').filter({ hasText: text });
}

test('a host takes a walk from a draft to its cancellation and hosts it again', async ({ openApp, backend }) => {
  const page = await openApp({ user: await createTestUser(backend) });
  await selectTab(page, 'Hosting');

  await test.step('save a draft with a cover', async () => {
    await pressButton(page, 'New walk');
    await enterText(page, 'Title', 'Bridges at dusk');
    await pickCover(page);
    await pickStartTime(page, '16:45');
    await pressButton(page, 'Save draft');

    await expect(getWalkRow(page, 'Bridges at dusk')).toContainText('16:45 – 18:45');
    await expect(getWalkRow(page, 'Bridges at dusk').locator('img[src*="/media/"]')).toBeVisible();
  });

  await test.step('complete it and publish', async () => {
    await getWalkRow(page, 'Add a meeting point').click();
    await getFieldButton(page, 'Meeting point').click();
    await pressButton(page, 'Set meeting point');
    await getFieldButton(page, 'Route').click();
    await page.getByLabel('Route editor map').click({ position: { x: 90, y: 240 } });
    await pressButton(page, 'Done');
    await pressButton(page, 'Publish');
    await page.getByRole('dialog').getByRole('button', { name: 'Done' }).click();

    await expect(getWalkRow(page, 'Bridges at dusk')).toContainText('1 of 12');
  });

  await test.step('edit it', async () => {
    await getWalkRow(page, 'Bridges at dusk').click();
    await pressButton(page, 'Edit');
    await enterText(page, 'Title', 'Bridges at blue hour');
    await pressButton(page, 'Save changes');

    await expect(page.getByRole('heading', { name: 'Bridges at blue hour' })).toBeVisible();
  });

  await test.step('cancel it', async () => {
    await pressButton(page, 'More actions');
    await pressButton(page, 'Cancel walk');
    await enterText(page, 'Note to the group', 'Storm warning.');
    await pressButton(page, 'Yes, cancel it');

    await expect(page.getByRole('dialog')).toBeHidden();
    await expect(page.getByText(/Storm warning/)).toBeVisible();
  });

  await test.step('host it again', async () => {
    await pressButton(page, 'Host again');
    await expect(getFieldButton(page, 'Start')).toHaveAccessibleName(/ 22 .*16:45$/);
    await pressButton(page, 'Publish');

    await expect(getButton(page, 'Invite the original group')).toBeVisible();
  });
});

test('the confirmation of an approval leaves the Back button reachable', async ({ openApp, backend }) => {
  const { host, walk } = await createPublishedWalk(backend);
  await createParticipation(backend, walk, 'requested', await createTestUser(backend, { displayName: 'Maya Okafor' }));
  const page = await openApp({ user: host });
  await selectTab(page, 'Hosting');
  await pressButton(page, 'Review 1 request');
  const backButtonBox = await getButton(page, 'Back').boundingBox();

  await pressButton(page, 'Approve Maya Okafor');

  const toastBox = await page.getByText('Maya has a spot.').boundingBox();
  expect(toastBox.y).toBeGreaterThan(backButtonBox.y + backButtonBox.height);
});

test('publishing scrolls the first error into view', async ({ openApp, backend }) => {
  const { host } = await createDraft(backend, { route: null });
  const page = await openApp({ user: host });
  await selectTab(page, 'Hosting');
  await getWalkRow(page, 'Add a route to publish').click();

  await pressButton(page, 'Publish');

  await expect(page.getByText('Draw a route with at least 2 points.')).toBeInViewport({ ratio: 1 });
});
