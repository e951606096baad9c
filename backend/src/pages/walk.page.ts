import { TZDate } from '@date-fns/tz';
import { formatTimeZoneName } from '@sidelight/contracts';
import { format } from 'date-fns/format';
import escapeHtml from 'escape-html';
import type { ServerSettings } from '../config/environment.ts';
import type { PublicWalk } from '../services/publicWalk.service.ts';
import { getShareUrl } from '../walks/shareUrl.ts';
import { renderButton, renderPage } from './pageLayout.ts';

// Walks are shared by link; they are not meant to be found by a search engine.
const NO_INDEX_TAG = '<meta name="robots" content="noindex">';

const CLOCK_ICON = '<circle cx="12" cy="12" r="9"/><path d="M12 7v5l3 2"/>';
const PIN_ICON =
  '<path d="M12 22c-3-4-7.5-8-7.5-12.5a7.5 7.5 0 0 1 15 0C19.5 14 15 18 12 22Z"/><circle cx="12" cy="9.5" r="2.5"/>';

const PHASE_LABELS: Record<PublicWalk['phase'], string> = {
  upcoming: 'Photo walk',
  live: 'Live now',
  ended: 'Ended',
  cancelled: 'Cancelled',
};

const PHASE_MESSAGES: Record<PublicWalk['phase'], string> = {
  upcoming: 'See the route and ask for a spot in the app.',
  live: 'The group is out now. If you have a spot, find them on the live map.',
  ended: 'This walk has ended. If you were there, the album is in the app.',
  cancelled: 'The host cancelled this walk. Find another one nearby in the app.',
};

export function renderWalkPage(walk: PublicWalk, settings: ServerSettings): string {
  const formatLocalTime = (instant: Date, pattern: string): string =>
    format(new TZDate(instant, walk.timeZone), pattern);
  const date = formatLocalTime(walk.startAt, 'EEEE d MMMM yyyy');
  const times = [walk.startAt, walk.endAt].map((instant) => formatLocalTime(instant, 'HH:mm')).join(' – ');
  const timeWindow = `${times} ${formatTimeZoneName(walk.timeZone)}`;
  const description = [PHASE_LABELS[walk.phase], walk.city, `${date}, ${timeWindow}`].filter(Boolean).join(' · ');

  const mainHtml = `
    <article class="card">
      <div class="cover">
        ${walk.coverUrl ? `<img src="${escapeHtml(walk.coverUrl)}" alt="">` : '<div class="artwork"></div>'}
        <span class="badge ${walk.phase}">${PHASE_LABELS[walk.phase]}</span>
      </div>
      <div class="content">
        <h1 dir="auto">${escapeHtml(walk.title)}</h1>
        ${renderFact(CLOCK_ICON, date, timeWindow)}
        ${walk.city ? renderFact(PIN_ICON, walk.city, 'The meeting point is in the app') : ''}
        <div class="buttons">${renderButton('Open in Sidelight', `sidelight://w/${walk.id}`, 'primary')}</div>
        <p class="centered">${PHASE_MESSAGES[walk.phase]}</p>
      </div>
    </article>
    ${renderStoreLinks(settings)}`;
  return renderPage({
    title: walk.title,
    description,
    headHtml: renderPreviewTags(walk, description, settings),
    mainHtml,
  });
}

export function renderWalkNotFoundPage(settings: ServerSettings): string {
  const description = 'This walk isn’t available. The link may be incomplete, so ask the host to send it again.';
  const mainHtml = `
    <article class="card">
      <div class="cover"><div class="artwork"></div></div>
      <div class="content centered">
        <h1>Out of frame</h1>
        <p>${description}</p>
        <div class="buttons">${renderButton('Find a walk in Sidelight', 'sidelight://', 'primary')}</div>
      </div>
    </article>
    ${renderStoreLinks(settings)}`;
  return renderPage({ title: 'Walk not found', description, headHtml: NO_INDEX_TAG, mainHtml });
}

function renderFact(iconSvg: string, title: string, detail: string): string {
  const iconHtml = `<svg viewBox="0 0 24 24" aria-hidden="true">${iconSvg}</svg>`;
  return `<p class="fact">${iconHtml}<span><strong>${escapeHtml(title)}</strong> ${escapeHtml(detail)}</span></p>`;
}

function renderPreviewTags(walk: PublicWalk, description: string, settings: ServerSettings): string {
  const properties = {
    'og:type': 'website',
    'og:site_name': 'Sidelight',
    'og:title': walk.title,
    'og:description': description,
    'og:url': getShareUrl(settings, walk.id),
    ...(walk.coverUrl !== null && { 'og:image': settings.publicUrl + walk.coverUrl }),
  };
  return [
    ...Object.entries(properties).map(([name, value]) => `<meta property="${name}" content="${escapeHtml(value)}">`),
    `<meta name="twitter:card" content="${walk.coverUrl ? 'summary_large_image' : 'summary'}">`,
    NO_INDEX_TAG,
  ].join('\n');
}

function renderStoreLinks({ appStoreUrl, playStoreUrl }: ServerSettings): string {
  if (!appStoreUrl && !playStoreUrl) return '';
  return `
    <p class="centered">New to Sidelight? Get the app first.</p>
    <div class="buttons">
      ${appStoreUrl ? renderButton('App Store', appStoreUrl, 'secondary') : ''}
      ${playStoreUrl ? renderButton('Google Play', playStoreUrl, 'secondary') : ''}
    </div>`;
}
