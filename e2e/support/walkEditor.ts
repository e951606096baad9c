import { join } from 'node:path';
import { pressButton } from './controls.ts';

export const COVER_PATH = join(import.meta.dirname, '../../dev/seed/images/suspension-bridge-blue-hour.jpg');

/** The button of a field, whose label continues with the field's value. */
export function getFieldButton(page, fieldLabel) {
  return page.getByRole('button', { name: new RegExp(`^${fieldLabel}, `) });
}

export async function pickCover(page) {
  const fileChooser = page.waitForEvent('filechooser');
  await pressButton(page, 'Add a cover photo');
  await (await fileChooser).setFiles(COVER_PATH);
  await page.getByText('Change cover').waitFor();
}

/** Starts the walk at `time` on the 15th of the month after the one that the picker opens on. */
export async function pickStartTime(page, time) {
  await getFieldButton(page, 'Start').click();
  await pressButton(page, 'Next month');
  await page.getByRole('radio', { name: /^15 / }).click();
  await page.getByLabel('Time', { exact: true }).fill(time);
  await pressButton(page, 'Set time');
}
