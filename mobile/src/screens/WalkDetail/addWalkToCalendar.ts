import type { PublishedWalk } from '@sidelight/contracts';
import { getDevice } from '../../device/device.ts';
import { showErrorToast } from '../../stores/toastStore.ts';

export function addWalkToCalendar(walk: PublishedWalk): void {
  const { name, address, note } = walk.meetingPoint;
  const event = {
    title: walk.title,
    startDate: new Date(walk.startAt),
    endDate: new Date(walk.endAt),
    timeZone: walk.timeZone,
    location: [name, address].filter(Boolean).join(', '),
    notes: [note, walk.shareUrl].filter(Boolean).join('\n\n'),
  };
  getDevice().system.openCalendarEvent(event).catch(showErrorToast);
}
