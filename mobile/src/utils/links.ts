import { getDevice } from '../device/device.ts';
import { showToast } from '../stores/toastStore.ts';

/** A web address, without the sentence's punctuation after it. The group makes `split` return the matches too. */
const LINK_PATTERN = /\b((?:https?:\/\/|www\.)[^\s<>"“”]*[^\s<>"“”'’.,;:!?…)\]])/i;

interface TextSegment {
  text: string;
  /** Null for plain text. */
  url: string | null;
}

/** Android matches a URL's scheme in lower case only, and a keyboard capitalizes the start of a sentence. */
function toWebUrl(address: string): string {
  if (/^www\./i.test(address)) return `https://${address}`;
  return address.replace(/^https?/i, (scheme) => scheme.toLowerCase());
}

export function splitAtLinks(text: string): TextSegment[] {
  return text.split(LINK_PATTERN).map((part, index) => ({ text: part, url: index % 2 === 1 ? toWebUrl(part) : null }));
}

export function findUrls(text: string): string[] {
  return splitAtLinks(text).flatMap(({ url }) => url ?? []);
}

/** Opens `url` in another app. */
export function openExternalUrl(url: string): void {
  getDevice()
    .system.openUrl(url)
    .catch(() => showToast({ icon: 'alert-circle', iconColor: 'danger', message: 'No app on this phone opens that.' }));
}
