import { createEndedWalk, createTestUser } from '../../backend/test/support/factories.ts';
import { createDraft } from '../../backend/test/support/walkInput.ts';
import { enterText, getButton, pressButton, selectTab } from '../support/controls.ts';
import { getDemoUser, getDemoWalkId } from '../support/demoData.ts';
import { test } from '../support/fixtures.ts';
import {
  captureScreen,
  failRequests,
  LONGEST_TITLE,
  SMALL_VIEWPORT,
  suspendRequests,
} from '../support/screenCapture.ts';
import { getFieldButton, pickCover } from '../support/walkEditor.ts';

test.use({ backendOptions: { hasDemoData: true } });

const NEXT_YEAR = new Date().getFullYear() + 1;
const DRAFT_VALUES = {
  title: 'The bridge at blue hour',
  description:
    'Boats, piers and the last of the light. We stay for the reflections, so bring a tripod if you have one.',
  startAt: `${NEXT_YEAR}-02-12T16:15`,
  endAt: `${NEXT_YEAR}-02-12T18:15`,
  capacity: 12,
};

/** `beforeOpening` runs once the draft is listed. */
async function openDraft(openApp, backend, { values, beforeOpening, ...options } = {}) {
  const { host, walk } = await createDraft(backend, { ...DRAFT_VALUES, ...values });
  const page = await openApp({ user: host, ...options });
  await selectTab(page, 'Hosting');
  await page.getByText('Ready to publish').waitFor();
  await beforeOpening?.({ page, host, walkPath: `/walks/${walk.id}` });
  await page.getByText('Ready to publish').click();
  return page;
}

async function openPublishedWalk(openApp, user, walkId) {
  const page = await openApp({ user, path: `/#/w/${walkId}` });
  await pressButton(page, 'More actions');
  await pressButton(page, 'Edit walk');
  await page.getByRole('dialog').waitFor({ state: 'hidden' });
  await getButton(page, 'Save changes').waitFor();
  return page;
}

test('new walk', async ({ openApp, backend }) => {
  const page = await openApp({ user: await createTestUser(backend) });
  await selectTab(page, 'Hosting');
  await pressButton(page, 'New walk');
  await captureScreen(page, 'walk-editor/new');

  await pressButton(page, 'Publish');
  await captureScreen(page, 'walk-editor/errors');

  await getFieldButton(page, 'Start').click();
  await captureScreen(page, 'walk-editor/time-picker');

  await pressButton(page, 'Set time');
  await enterText(page, 'Title', 'First blossoms');
  await pressButton(page, 'Back');
  await captureScreen(page, 'walk-editor/discard');

  await pressButton(page, 'Keep editing');
  await page.context().setOffline(true);
  await pressButton(page, 'Save draft');
  await captureScreen(page, 'walk-editor/offline');
});

test('draft', async ({ openApp, backend }) => {
  const page = await openDraft(openApp, backend);
  await pickCover(page);
  await page
    .getByText(/^Sunset \d/)
    .first()
    .waitFor();
  await captureScreen(page, 'walk-editor/draft');

  await getButton(page, 'Delete draft').scrollIntoViewIfNeeded();
  await captureScreen(page, 'walk-editor/draft-end');

  await pressButton(page, 'Delete draft');
  await captureScreen(page, 'walk-editor/delete-draft');

  await pressButton(page, 'Keep the draft');
  await failRequests(page, '**/photos');
  await pressButton(page, 'Publish');
  await getButton(page, 'Retry').waitFor();
  await captureScreen(page, 'walk-editor/cover-failed');

  await page.unrouteAll();
  await pressButton(page, 'Retry');
  await page.getByText('Your walk is on').waitFor();
  await captureScreen(page, 'walk-editor/published');
});

test('busy', async ({ openApp, backend }) => {
  const page = await openDraft(openApp, backend);
  await pickCover(page);
  await suspendRequests(page, '**/photos');
  await pressButton(page, 'Publish');
  await captureScreen(page, 'walk-editor/busy');
});

test('published walk', async ({ openApp, backend }) => {
  const page = await openPublishedWalk(openApp, await getDemoUser(backend, 'maya'), getDemoWalkId('hosted'));
  await getButton(page, 'Cancel walk').scrollIntoViewIfNeeded();
  await captureScreen(page, 'walk-editor/time-locked');

  await pressButton(page, 'Cancel walk');
  await captureScreen(page, 'walk-editor/cancel');
});

test('ended walk', async ({ openApp, backend }) => {
  const { host, walk } = await createEndedWalk(backend, { description: DRAFT_VALUES.description });
  await captureScreen(await openPublishedWalk(openApp, host, walk.id), 'walk-editor/ended');
});

test('loading', async ({ openApp, backend }) => {
  const beforeOpening = ({ page, walkPath }) => suspendRequests(page, `**${walkPath}`);
  await captureScreen(await openDraft(openApp, backend, { beforeOpening }), 'walk-editor/loading');
});

test('failed', async ({ openApp, backend }) => {
  const beforeOpening = ({ page, walkPath }) => failRequests(page, `**${walkPath}`);
  const page = await openDraft(openApp, backend, { beforeOpening });
  await page.getByText('That didn’t load').waitFor();
  await captureScreen(page, 'walk-editor/failed');
});

test('not found', async ({ openApp, backend }) => {
  const page = await openDraft(openApp, backend, { beforeOpening: ({ host, walkPath }) => host.delete(walkPath) });
  await page.getByText('Out of frame').waitFor();
  await captureScreen(page, 'walk-editor/not-found');
});

test('small phone with a 12-hour clock in another time zone', async ({ openApp, backend }) => {
  const values = { title: LONGEST_TITLE, capacity: 100, startAt: `${NEXT_YEAR}-02-12T10:45` };
  const page = await openDraft(openApp, backend, {
    values,
    viewport: SMALL_VIEWPORT,
    locale: 'en-US',
    timezoneId: 'America/Toronto',
  });
  await pickCover(page);
  await captureScreen(page, 'walk-editor/small');

  await page.getByText(/as at the meeting point/).scrollIntoViewIfNeeded();
  await captureScreen(page, 'walk-editor/small-time');

  await pressButton(page, 'Publish');
  await page.getByText('Your walk is on').waitFor();
  await captureScreen(page, 'walk-editor/small-published');

  await pressButton(page, 'Done');
  await page.getByRole('button', { name: /1 of 100/ }).click();
  await pressButton(page, 'More actions');
  await pressButton(page, 'Edit walk');
  await page.getByRole('dialog').waitFor({ state: 'hidden' });
  await getButton(page, 'Save changes').waitFor();
  await pressButton(page, 'Cancel walk');
  await captureScreen(page, 'walk-editor/small-cancel');

  await pressButton(page, 'Yes, cancel it');
  await page.getByText('This walk is cancelled').waitFor();
  await captureScreen(page, 'walk-editor/small-cancelled');
});
