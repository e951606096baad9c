import { getLightDurationMs, type LightKind, type WalkLight } from '@sidelight/contracts';
import { formatTime } from '../../utils/timeFormat.ts';
import { POLAR_SEASON_APPEARANCES, SUN_EVENT_APPEARANCES, type LightAppearance } from './lightAppearance.ts';

interface LightDescription extends LightAppearance {
  detail: string;
}

/** The two parts of a line such as "Sunset 17:42 · you’ll catch blue hour too". */
export function describeLight(light: WalkLight, startAt: Date, endAt: Date): LightDescription {
  const { sunEvent, polarSeason } = light;
  const detail = describeTimeWindow(light, startAt, endAt);
  if (!sunEvent) return { ...POLAR_SEASON_APPEARANCES[polarSeason ?? 'night'], detail };

  const appearance = SUN_EVENT_APPEARANCES[sunEvent.kind];
  return { ...appearance, label: `${appearance.label} ${formatTime(sunEvent.at, sunEvent.utcOffsetMinutes)}`, detail };
}

function describeTimeWindow({ periods, sunEvent }: WalkLight, startAt: Date, endAt: Date): string {
  const hasLight = (kind: LightKind): boolean => getLightDurationMs(periods, kind, startAt, endAt) > 0;
  const hasSunEvent = sunEvent !== null && new Date(sunEvent.at) >= startAt && new Date(sunEvent.at) <= endAt;

  if (hasLight('blue_hour')) return hasSunEvent ? 'you’ll catch blue hour too' : 'you’ll catch blue hour';
  if (hasLight('golden_hour')) return 'you’ll catch golden hour';
  return hasLight('daylight') ? 'daylight all the way' : 'dark all the way';
}
