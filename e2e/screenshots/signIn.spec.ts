import { MINUTE_MS } from '@sidelight/contracts';
import { enterText, pressButton, requestSignInCode } from '../support/controls.ts';
import { test } from '../support/fixtures.ts';
import { captureScreen, LONGEST_NAME, SMALL_VIEWPORT, suspendRequests } from '../support/screenCapture.ts';

test('email step', async ({ openApp }) => {
  const page = await openApp();
  await page.getByText('Photo walks').waitFor();
  await captureScreen(page, 'sign-in/email');

  await enterText(page, 'Your email', 'maya@');
  await pressButton(page, 'Send code');
  await captureScreen(page, 'sign-in/email-invalid');

  await page.context().setOffline(true);
  await enterText(page, 'Your email', 'maya@example.com');
  await pressButton(page, 'Send code');
  await captureScreen(page, 'sign-in/email-offline');

  await page.context().setOffline(false);
  await suspendRequests(page, '**/auth/code');
  await pressButton(page, 'Send code');
  await captureScreen(page, 'sign-in/email-busy');
});

test('code and name steps', async ({ openApp, backend }) => {
  const page = await openApp();
  const code = await requestSignInCode(page, backend, 'maya.okafor@example.com');
  await captureScreen(page, 'sign-in/code');

  await enterText(page, 'Six-digit code', code === '482917' ? '482918' : '482917');
  await page.getByText('Code incorrect').waitFor();
  await captureScreen(page, 'sign-in/code-incorrect');

  await enterText(page, 'Six-digit code', code);
  await enterText(page, 'Display name', 'Maya Okafor');
  await captureScreen(page, 'sign-in/display-name');
});

test('expired code', async ({ openApp, backend }) => {
  const page = await openApp({ preparePage: (newPage) => newPage.clock.install() });
  const code = await requestSignInCode(page, backend, 'jon.reyes@example.com');
  await backend.setClockOffset(11 * MINUTE_MS);
  await page.clock.fastForward(11 * MINUTE_MS);

  await enterText(page, 'Six-digit code', code);
  await page.getByText('This code has expired').waitFor();
  await captureScreen(page, 'sign-in/code-expired');

  await pressButton(page, 'Resend code');
  await page.getByText('A new code is on its way.').waitFor();
  await captureScreen(page, 'sign-in/code-resent');
});

test('small phone', async ({ openApp, backend }) => {
  const page = await openApp({ viewport: SMALL_VIEWPORT });
  await page.getByText('Photo walks').waitFor();
  await captureScreen(page, 'sign-in/email-small');

  const code = await requestSignInCode(page, backend, 'wilhelmina.oyelaran-lowenstrom@photography.example.com');
  await captureScreen(page, 'sign-in/code-small');

  await enterText(page, 'Six-digit code', code);
  await enterText(page, 'Display name', LONGEST_NAME);
  await captureScreen(page, 'sign-in/display-name-small');
});
