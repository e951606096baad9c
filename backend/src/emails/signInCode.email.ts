import { SIGN_IN_CODE_LIFETIME_MINUTES } from '@sidelight/contracts';
import type { Email } from '../adapters/mailer.ts';
import { renderEmail } from './emailLayout.ts';

export function renderSignInCodeEmail(to: string, code: string): Email {
  return renderEmail({
    to,
    subject: `${code} is your Sidelight code`,
    heading: 'Your sign-in code',
    code,
    paragraphs: [`Enter it in the app within ${SIGN_IN_CODE_LIFETIME_MINUTES} minutes.`],
    footer: 'Didn’t ask for a code? You can ignore this email. Nobody can sign in without it.',
  });
}
