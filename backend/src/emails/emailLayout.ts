import escapeHtml from 'escape-html';
import type { Email } from '../adapters/mailer.ts';

/** Every field is plain text; `renderEmail` escapes it. */
interface EmailContent {
  to: string;
  subject: string;
  heading: string;
  code?: string;
  paragraphs: string[];
  link?: { label: string; url: string };
  footer: string;
}

export function renderEmail(content: EmailContent): Email {
  const { to, subject, heading, code, paragraphs, link, footer } = content;
  const textBlocks = [heading, code, ...paragraphs, link && `${link.label}: ${link.url}`, footer, 'Sidelight'];
  return { to, subject, text: textBlocks.filter(Boolean).join('\n\n'), html: renderHtml(content) };
}

// Styles are inline because many email clients remove style sheets.
function renderHtml({ heading, code, paragraphs, link, footer }: EmailContent): string {
  const codeHtml = code
    ? `<p style="margin:0 0 20px;padding:20px;border-radius:16px;background:#23252F;color:#22D3EE;font-size:36px;font-weight:800;letter-spacing:8px;text-align:center">${escapeHtml(code)}</p>`
    : '';
  const paragraphsHtml = paragraphs
    .map(
      (text) =>
        `<p style="margin:0 0 16px;font-size:16px;line-height:24px;white-space:pre-line">${escapeHtml(text)}</p>`,
    )
    .join('');
  const linkHtml = link
    ? `<a href="${escapeHtml(link.url)}" style="display:inline-block;padding:16px 24px;border-radius:16px;background:#06B6D4;color:#0F1115;font-weight:700;text-decoration:none">${escapeHtml(link.label)}</a>`
    : '';

  return `<!doctype html>
<html lang="en">
  <head><meta charset="utf-8"><meta name="viewport" content="width=device-width"><meta name="color-scheme" content="dark"></head>
  <body style="margin:0;padding:32px 16px;background:#0F1115;color:#FFFFFF;font-family:Inter,Helvetica,Arial,sans-serif">
    <div style="max-width:440px;margin:0 auto;padding:32px;border-radius:24px;background:#17191F">
      <p style="margin:0 0 28px;font-size:24px;font-weight:800;letter-spacing:-1px">Sidelight<span style="color:#FFA63F">.</span></p>
      <h1 style="margin:0 0 20px;font-size:22px;line-height:28px">${escapeHtml(heading)}</h1>
      ${codeHtml}${paragraphsHtml}${linkHtml}
      <p style="margin:24px 0 0;color:#94A3B8;font-size:13px;line-height:18px">${escapeHtml(footer)}</p>
    </div>
  </body>
</html>`;
}
