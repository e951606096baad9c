export function getButton(page, name) {
  return page.getByRole('button', { name, exact: true });
}

export function pressButton(page, name) {
  return getButton(page, name).click();
}

export function selectTab(page, name) {
  return page.getByRole('tab', { name }).click();
}

export function enterText(page, label, text) {
  return page.getByRole('textbox', { name: label, exact: true }).fill(text);
}

export async function requestSignInCode(page, backend, email) {
  await enterText(page, 'Your email', email);
  await pressButton(page, 'Send code');
  await page.getByText('Check your email').waitFor();
  return backend.fetchLatestCode(email);
}
