import escapeHtml from 'escape-html';
import { renderPage } from './pageLayout.ts';

export function renderAccountDeletionPage(moderationEmail: string): string {
  const address = escapeHtml(moderationEmail);
  const mainHtml = `
    <h1 class="centered">Delete your account</h1>
    <section class="card content">
      <h2>In the app</h2>
      <ol>
        <li>Open the <strong>Profile</strong> tab.</li>
        <li>Open <strong>Settings</strong>.</li>
        <li>Choose <strong>Delete account</strong> and confirm.</li>
      </ol>
    </section>
    <section class="card content">
      <h2>Without the app</h2>
      <p>
        Write to <a href="mailto:${address}?subject=Delete%20my%20Sidelight%20account">${address}</a>
        from the email address that you sign in with, and we’ll delete the account for you.
      </p>
    </section>
    <section class="card content">
      <h2>What happens</h2>
      <p>
        Your profile, email address, photos, comments and drafts are <strong>deleted for good</strong>. Walks that you
        host and that haven’t ended are cancelled, and your spots on other walks are freed.
      </p>
      <p>Your chat messages and the past walks that you hosted stay, under the name <strong>Deleted user</strong>.</p>
    </section>`;
  return renderPage({
    title: 'Delete your account',
    description: 'How to delete a Sidelight account and its data.',
    mainHtml,
  });
}
