import { createMessage } from '../../backend/test/support/chatFactories.ts';
import { createEndedWalk, createTestUser } from '../../backend/test/support/factories.ts';
import { pressButton, requestSignInCode } from '../support/controls.ts';
import { expect, test } from '../support/fixtures.ts';
import { openSettings } from '../support/profileControls.ts';

async function deleteAccount(page) {
  await openSettings(page);
  await pressButton(page, 'Delete account');
  await pressButton(page, 'Delete my account');
  await pressButton(page, 'Delete for good');
  await page.getByText('Your account is deleted.').waitFor();
}

test('the address of a deleted account signs up again as a new user', async ({ openApp, backend }) => {
  const user = await createTestUser(backend);
  const page = await openApp({ user });
  await deleteAccount(page);

  const code = await requestSignInCode(page, backend, user.email);
  await page.getByRole('textbox', { name: /code/i }).fill(code);

  await expect(page.getByRole('textbox', { name: /name/i })).toHaveValue('');
});

test('another member’s open chat shows the author as Deleted user', async ({ openApp, backend }) => {
  const user = await createTestUser(backend, { displayName: 'Kenji Sato' });
  const { host, walk } = await createEndedWalk(backend, { members: [user] });
  await createMessage(backend, walk, user, 'Thanks for today');
  const hostPage = await openApp({ user: host, path: `/#/w/${walk.id}` });
  await hostPage.getByRole('button', { name: /^Chat/ }).click();
  const messages = hostPage.getByTestId('message-area');
  await expect(messages).toContainText('Kenji');

  await deleteAccount(await openApp({ user }));

  await expect(messages).toContainText('Deleted user');
});
