import type { Email } from '../adapters/mailer.ts';
import type { PushPayload } from '../adapters/pushPayload.ts';
import { renderEmail } from './emailLayout.ts';

export function renderNotificationEmail(to: string, payload: PushPayload, walkUrl: string): Email {
  return renderEmail({
    to,
    subject: `${payload.title} · ${payload.walkTitle}`,
    heading: payload.title,
    paragraphs: [payload.body],
    link: { label: 'Open the walk', url: walkUrl },
    footer: 'We email you when we can’t notify your phone. You can turn these emails off in Sidelight’s Settings.',
  });
}
