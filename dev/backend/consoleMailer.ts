import type { Email, Mailer } from '../../backend/src/adapters/mailer.ts';
import { findLatestSignInCode } from './signInCodeLookup.ts';

/** Records each email and prints its subject instead of sending it. */
export class ConsoleMailer implements Mailer {
  readonly emails: Email[] = [];

  constructor(private readonly printLine: (line: string) => void) {}

  send(email: Email): Promise<void> {
    this.emails.push(email);
    this.printLine(`Email to ${email.to}: ${email.subject}`);
    return Promise.resolve();
  }

  findLatestCode(address: string): string | undefined {
    return findLatestSignInCode(this.emails, address)?.code;
  }
}
