import type { PublishedWalk } from '@sidelight/contracts';
import { getDevice } from '../../device/device.ts';
import { showErrorToast } from '../../stores/toastStore.ts';
import { formatDate, formatStartTime } from '../../utils/timeFormat.ts';

/** Opens the system's share sheet with the walk's public link. The date is absolute, since it may be read any day. */
export function shareWalk(walk: PublishedWalk): void {
  const date = formatDate(walk.startAt, 'EEE d MMM', walk.startUtcOffsetMinutes);
  const text = `${walk.title}\nA photo walk on ${date}, ${formatStartTime(walk)}\n${walk.shareUrl}`;
  getDevice().system.shareText(text).catch(showErrorToast);
}
