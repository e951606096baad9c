import { randomUUID } from 'node:crypto';
import { createTestUser } from '../../backend/test/support/factories.ts';
import { getButton, pressButton } from '../support/controls.ts';
import { getDemoUser } from '../support/demoData.ts';
import { test } from '../support/fixtures.ts';
import { openSettings } from '../support/profileControls.ts';
import {
  captureScreen,
  failRequests,
  LONGEST_NAME,
  SMALL_VIEWPORT,
  suspendRequests,
} from '../support/screenCapture.ts';
import { createLocationValues } from '../support/simulatedLocation.ts';

test.use({ backendOptions: { hasDemoData: true } });

async function captureEveryScreen(page, suffix) {
  await openSettings(page);
  await captureScreen(page, `settings/settings${suffix}`);

  for (const [title, name] of [
    ['Community rules', 'community-rules'],
    ['Data credits', 'data-credits'],
  ]) {
    await pressButton(page, title);
    await captureScreen(page, `settings/${name}${suffix}`);
    await pressButton(page, 'Back');
  }

  await pressButton(page, 'Delete account');
  await captureScreen(page, `settings/delete-account${suffix}`);
  await pressButton(page, 'Delete my account');
  await captureScreen(page, `settings/delete-account-confirmation${suffix}`);
}

test('settings and its screens', async ({ openApp, backend }) => {
  await captureEveryScreen(await openApp({ user: await getDemoUser(backend, 'maya') }), '');
});

test('longest content on a small phone', async ({ openApp, backend }) => {
  const email = 'wilhelmina.oyelaran.lowenstrom@photography.example.com';
  const user = await createTestUser(backend, { displayName: LONGEST_NAME, email });
  const storedValues = createLocationValues({ background: 'denied' });
  await captureEveryScreen(await openApp({ user, viewport: SMALL_VIEWPORT, storedValues }), '-small');
});

test('missing permissions, offline and signing out', async ({ openApp, backend }) => {
  const message = { walkId: randomUUID(), clientId: randomUUID(), body: 'On my way', errorMessage: 'Not sent' };
  const storedValues = {
    ...createLocationValues({ foreground: 'denied' }),
    simulatedNotificationPermission: 'promptable',
    pendingMessages: JSON.stringify({ state: { queue: [message] }, version: 0 }),
  };
  const page = await openApp({ user: await getDemoUser(backend, 'maya'), storedValues });
  await openSettings(page);
  await captureScreen(page, 'settings/permissions-off');

  await page.context().setOffline(true);
  await captureScreen(page, 'settings/offline');

  await pressButton(page, 'Sign out');
  await captureScreen(page, 'settings/sign-out');
});

test('pending and failed requests', async ({ openApp, backend }) => {
  const page = await openApp({ user: await createTestUser(backend, { email: 'zoe.bennett@example.com' }) });
  await failRequests(page, '**/contact');
  await openSettings(page);
  await pressButton(page, 'Community rules');
  await getButton(page, 'Retry').scrollIntoViewIfNeeded();
  await captureScreen(page, 'settings/community-rules-failed');

  await pressButton(page, 'Back');
  await pressButton(page, 'Delete account');
  await pressButton(page, 'Delete my account');
  await failRequests(page, '**/me');
  await pressButton(page, 'Delete for good');
  await captureScreen(page, 'settings/delete-account-failed');

  await suspendRequests(page, '**/me');
  await pressButton(page, 'Delete for good');
  await captureScreen(page, 'settings/delete-account-busy');
});
