import { join } from 'node:path';
import { AxeBuilder } from '@axe-core/playwright';
import { expect } from '@playwright/test';

const OUTPUT_DIRECTORY = join(import.meta.dirname, '../../screenshots');
const ANIMATION_DURATION_MS = 900;

export const SMALL_VIEWPORT = { width: 320, height: 568 };
export const LONGEST_TITLE = 'Haga to Masthugget at golden hour: wooden houses, stairways and the harbour view';
export const LONGEST_NAME = 'Wilhelmina Oyelaran-Löwenström Fernández';

/** Saves `screenshots/<name>.png` and fails the test on a serious accessibility violation. */
export async function captureScreen(page, name) {
  await page.waitForTimeout(ANIMATION_DURATION_MS);
  // The preview's system banner is not part of the app.
  await page.screenshot({ path: join(OUTPUT_DIRECTORY, `${name}.png`), style: 'main [role=log] { display: none }' });

  const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
  const seriousViolations = violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html} ${node.any[0]?.message ?? ''}`));
  expect.soft(seriousViolations, `Accessibility violations in ${name}`).toEqual([]);
}

/** Leaves matching requests unanswered, for a loading state. */
export function suspendRequests(page, urlPattern) {
  return page.route(urlPattern, () => undefined);
}

/** Answers matching requests with a server error, for a failed state. */
export function failRequests(page, urlPattern) {
  const json = { code: 'INTERNAL_ERROR', message: 'Something went wrong on our side. Try again.' };
  return page.route(urlPattern, (route) => route.fulfill({ status: 500, json }));
}
