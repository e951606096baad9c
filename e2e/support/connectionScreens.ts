import { pressButton, selectTab } from './controls.ts';

export async function openConnections(page) {
  await selectTab(page, 'Profile');
  await pressButton(page, 'Connections');
}

/** Opens the person from their print or their row, whichever comes first. */
export async function openConnection(page, displayName) {
  await openConnections(page);
  await page
    .getByRole('button', { name: `${displayName},` })
    .first()
    .click();
}

export async function selectPersonMenuItem(page, label) {
  await pressButton(page, 'Report or block');
  await page.getByRole('dialog').getByRole('button', { name: label }).click();
}

export function searchConnections(page, text) {
  return page.getByRole('searchbox', { name: 'Search by name, walk or flair' }).fill(text);
}

/** Expects Walk Detail to be open. */
export async function openInviteScreen(page) {
  await pressButton(page, 'More actions');
  await page.getByRole('dialog').getByRole('button', { name: 'Invite' }).click();
}
