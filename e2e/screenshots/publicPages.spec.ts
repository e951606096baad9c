import { createEndedWalk, createLiveWalk, createPublishedWalk } from '../../backend/test/support/factories.ts';
import { postPhoto } from '../../backend/test/support/photoFactories.ts';
import { test } from '../support/fixtures.ts';
import { captureScreen, LONGEST_TITLE, SMALL_VIEWPORT } from '../support/screenCapture.ts';
import { COVER_PATH } from '../support/walkEditor.ts';

const settings = { appStoreUrl: 'https://apps.example/sidelight', playStoreUrl: 'https://play.example/sidelight' };
test.use({ backendOptions: { settings } });

test('upcoming walk', async ({ openApp, backend }) => {
  const { host, walk } = await createPublishedWalk(backend, { title: 'The bridge at blue hour' });
  await postPhoto(host, walk, { file: COVER_PATH, fields: { photoType: 'cover' } }).expect(201);
  const page = await openApp({ path: `/w/${walk.id}` });
  await captureScreen(page, 'public-pages/walk');

  await host.post(`/walks/${walk.id}/cancel`).expect(200);
  await page.reload();
  await captureScreen(page, 'public-pages/walk-cancelled');
});

test('live walk on a small phone', async ({ openApp, backend }) => {
  const { walk } = await createLiveWalk(backend, { title: LONGEST_TITLE });
  await captureScreen(await openApp({ path: `/w/${walk.id}`, viewport: SMALL_VIEWPORT }), 'public-pages/walk-small');
});

test('ended walk without a cover', async ({ openApp, backend }) => {
  const { walk } = await createEndedWalk(backend);
  await captureScreen(await openApp({ path: `/w/${walk.id}` }), 'public-pages/walk-ended');
});

test('not found', async ({ openApp }) => {
  await captureScreen(await openApp({ path: '/w/unknown' }), 'public-pages/not-found');
});

test('account deletion', async ({ openApp }) => {
  await captureScreen(await openApp({ path: '/delete-account' }), 'public-pages/delete-account');
});
