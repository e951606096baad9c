import { addDays } from 'date-fns/addDays';
import { addMinutes } from 'date-fns/addMinutes';
import { roundToNearestMinutes } from 'date-fns/roundToNearestMinutes';
import { getTimes } from 'suncalc';
import { getLocalTime, toInstant } from '../../backend/src/walks/timeZone.ts';
import { DEMO_ROUTES } from './demoRoutes.ts';
import type { DemoStart } from './demoWalks.ts';

export const DEMO_TIME_ZONE = 'Europe/Stockholm';

const DURATION_MINUTES = 120;
const LIVE_DURATION_MINUTES = 180;

function computeStartTime(start: DemoStart, now: Date): Date {
  if (start === 'live') return roundToNearestMinutes(addMinutes(now, -60), { nearestTo: 15 });

  const localDate = getLocalTime(addDays(now, start.dayOffset), DEMO_TIME_ZONE).slice(0, 10);
  const getLocalHour = (hour: number): Date =>
    toInstant(`${localDate}T${String(hour).padStart(2, '0')}:00`, DEMO_TIME_ZONE);
  if (start.hour !== 'sunset') return getLocalHour(start.hour);

  // Gothenburg is south of the polar circle, so every day has a sunset.
  const { lat, lng } = DEMO_ROUTES.canals.meetingPoint;
  const sunset = getTimes(getLocalHour(12), lat, lng).sunset as Date;
  return roundToNearestMinutes(addMinutes(sunset, -85), { nearestTo: 15 });
}

export function getDemoTimeWindow(start: DemoStart, now: Date): { startAt: Date; endAt: Date } {
  const startAt = computeStartTime(start, now);
  return { startAt, endAt: addMinutes(startAt, start === 'live' ? LIVE_DURATION_MINUTES : DURATION_MINUTES) };
}
