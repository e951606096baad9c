import escapeHtml from 'escape-html';
import { PAGE_STYLES } from './pageStyles.ts';

interface PageContent {
  title: string;
  description: string;
  /** Extra `<meta>` tags, already escaped. */
  headHtml?: string;
  /** Already escaped. */
  mainHtml: string;
}

const LOGO_SVG = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="200 126 624 784" width="23" height="29" aria-hidden="true">
  <defs><clipPath id="logo-pin"><path d="M512 126A312 312 0 0 1 824 438C824 610 672 768 548 890Q512 925 476 890C352 768 200 610 200 438A312 312 0 0 1 512 126Z"/></clipPath></defs>
  <g clip-path="url(#logo-pin)">
    <path transform="rotate(0 512 438)" d="M590 340h800l-400 693z" fill="#0B8AA8"/>
    <path transform="rotate(60 512 438)" d="M590 340h800l-400 693z" fill="#14C4E2"/>
    <path transform="rotate(120 512 438)" d="M590 340h800l-400 693z" fill="#FFA63F"/>
    <path transform="rotate(180 512 438)" d="M590 340h800l-400 693z" fill="#FFF0C9"/>
    <path transform="rotate(240 512 438)" d="M590 340h800l-400 693z" fill="#FFCD70"/>
    <path transform="rotate(300 512 438)" d="M590 340h800l-400 693z" fill="#0AA9C9"/>
  </g>
</svg>`;

/** A complete page. It has no script and loads nothing from another origin, as the content security policy requires. */
export function renderPage({ title, description, headHtml = '', mainHtml }: PageContent): string {
  return `<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <meta name="theme-color" content="#0F1115">
    <title>${escapeHtml(title)} · Sidelight</title>
    <meta name="description" content="${escapeHtml(description)}">
    <link rel="icon" href="data:image/svg+xml,${encodeURIComponent(LOGO_SVG)}">
    ${headHtml}
    <style>${PAGE_STYLES}</style>
  </head>
  <body>
    <header>${LOGO_SVG}Sidelight</header>
    <main>${mainHtml}</main>
  </body>
</html>`;
}

export function renderButton(label: string, url: string, variant: 'primary' | 'secondary'): string {
  return `<a class="button ${variant}" href="${escapeHtml(url)}">${escapeHtml(label)}</a>`;
}
