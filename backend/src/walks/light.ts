import {
  DAY_MS,
  getLightDurationMs,
  getTimeWindowError,
  HOUR_MS,
  isNotableLight,
  MINUTE_MS,
  type LightKind,
  type LightPeriod,
  type LightPreview,
  type LightQuery,
  type Point,
  type SunEvent,
  type WalkLight,
} from '@sidelight/contracts';
import { LRUCache } from 'lru-cache';
import { addTime, getPosition, getTimes, type SunTimes } from 'suncalc';
import { getTimeZone, getUtcOffsetMinutes, toInstant } from './timeZone.ts';

// The lowest altitude of the sun, in degrees, for each kind of light.
const DAYLIGHT_ALTITUDE = 6;
const GOLDEN_HOUR_ALTITUDE = -4;
const BLUE_HOUR_ALTITUDE = -8;

const TIMELINE_MARGIN_MS = 30 * MINUTE_MS;
const MIN_NOTABLE_DURATION_MS = 15 * MINUTE_MS;
const MAX_SUN_EVENT_DISTANCE_MS = 12 * HOUR_MS;

// suncalc's own `goldenHourEnd` and `goldenHour` are the crossings of DAYLIGHT_ALTITUDE.
addTime(GOLDEN_HOUR_ALTITUDE, 'morningBlueHourEnd', 'eveningBlueHourStart');
addTime(BLUE_HOUR_ALTITUDE, 'morningBlueHourStart', 'eveningBlueHourEnd');

/** The light that begins at each suncalc time, in the order of a solar day. */
const LIGHT_BY_SUN_TIME: Record<string, LightKind> = {
  morningBlueHourStart: 'blue_hour',
  morningBlueHourEnd: 'golden_hour',
  goldenHourEnd: 'daylight',
  goldenHour: 'golden_hour',
  eveningBlueHourStart: 'blue_hour',
  eveningBlueHourEnd: 'night',
};

interface ScheduledWalk {
  startAt: Date;
  endAt: Date;
  timeZone: string;
  meetingPoint: Point;
}

type LightInput = { [Field in keyof ScheduledWalk]: ScheduledWalk[Field] | null };

/** Null for a draft without a meeting point or a valid time window. */
export function getWalkLight(walk: LightInput): WalkLight | null {
  if (!isScheduled(walk)) return null;

  const solarDays = getSurroundingSolarDays(walk);
  const periods = getLightPeriods(walk, solarDays).map((period) => ({
    ...period,
    startUtcOffsetMinutes: getUtcOffsetMinutes(new Date(period.startAt), walk.timeZone),
  }));
  const sunEvent = findNearestSunEvent(walk, solarDays);
  if (sunEvent) return { periods, sunEvent, polarSeason: null };
  return { periods, sunEvent, polarSeason: solarDays[1].alwaysDown ? 'night' : 'day' };
}

// Every row of every walk list needs its light, which takes three solar days to compute.
const lightKindCache = new LRUCache<string, LightKind, ScheduledWalk>({
  max: 50_000,
  memoMethod: (_key, _staleKind, { context }) => computeLightKind(context),
});

export function getWalkLightKind(walk: LightInput): LightKind | null {
  if (!isScheduled(walk)) return null;
  const { startAt, endAt, meetingPoint } = walk;
  const key = [startAt.getTime(), endAt.getTime(), meetingPoint.lat, meetingPoint.lng].join();
  return lightKindCache.memo(key, { context: walk });
}

/** Golden or blue hour when the walk has enough of either; otherwise the light that lasts longest. */
function computeLightKind(walk: ScheduledWalk): LightKind {
  const periods = getLightPeriods(walk, getSurroundingSolarDays(walk));
  const durations = periods
    .map(({ kind }) => ({ kind, durationMs: getLightDurationMs(periods, kind, walk.startAt, walk.endAt) }))
    .sort((first, second) => second.durationMs - first.durationMs);
  const notableLight = durations.find(
    ({ kind, durationMs }) => isNotableLight(kind) && durationMs >= MIN_NOTABLE_DURATION_MS,
  );
  return (notableLight ?? durations[0]).kind;
}

export function getLightPreview(query: LightQuery): LightPreview {
  const timeZone = getTimeZone(query);
  const startAt = toInstant(query.startAt, timeZone);
  const endAt = toInstant(query.endAt, timeZone);
  return {
    timeZone,
    startAt: startAt.toISOString(),
    endAt: endAt.toISOString(),
    startUtcOffsetMinutes: getUtcOffsetMinutes(startAt, timeZone),
    endUtcOffsetMinutes: getUtcOffsetMinutes(endAt, timeZone),
    light: getWalkLight({ startAt, endAt, timeZone, meetingPoint: query }),
  };
}

function isScheduled(walk: LightInput): walk is ScheduledWalk {
  const { startAt, endAt, meetingPoint } = walk;
  return meetingPoint !== null && startAt !== null && endAt !== null && getTimeWindowError(startAt, endAt) === null;
}

function getMidpointMs({ startAt, endAt }: ScheduledWalk): number {
  return (startAt.getTime() + endAt.getTime()) / 2;
}

/** The solar day of the walk's midpoint, between the previous and the next one. */
function getSurroundingSolarDays(walk: ScheduledWalk): SunTimes[] {
  const { lat, lng } = walk.meetingPoint;
  const solarDay = getTimes(new Date(getMidpointMs(walk)), lat, lng);
  const noonMs = solarDay.solarNoon.getTime();
  return [getTimes(new Date(noonMs - DAY_MS), lat, lng), solarDay, getTimes(new Date(noonMs + DAY_MS), lat, lng)];
}

/** The named suncalc times that occur on `solarDays`, each with its kind. At high latitudes some do not occur. */
function listOccurrences<Kind>(solarDays: SunTimes[], kindByName: Record<string, Kind>): { kind: Kind; at: Date }[] {
  return solarDays.flatMap((solarDay) =>
    Object.entries(kindByName).flatMap(([name, kind]) => {
      const at = solarDay[name];
      return at instanceof Date ? [{ kind, at }] : [];
    }),
  );
}

function getLightPeriods(walk: ScheduledWalk, solarDays: SunTimes[]): LightPeriod[] {
  const rangeStart = new Date(walk.startAt.getTime() - TIMELINE_MARGIN_MS);
  const rangeEnd = new Date(walk.endAt.getTime() + TIMELINE_MARGIN_MS);
  const transitions = listOccurrences(solarDays, LIGHT_BY_SUN_TIME);
  const initialKind =
    transitions.findLast(({ at }) => at <= rangeStart)?.kind ?? getLightKindFromAltitude(rangeStart, walk.meetingPoint);

  const periodStarts = [
    { kind: initialKind, at: rangeStart },
    ...transitions.filter(({ at }) => at > rangeStart && at < rangeEnd),
  ];
  return periodStarts.map(({ kind, at }, index) => ({
    kind,
    startAt: at.toISOString(),
    endAt: (periodStarts.at(index + 1)?.at ?? rangeEnd).toISOString(),
  }));
}

function getLightKindFromAltitude(instant: Date, { lat, lng }: Point): LightKind {
  const { altitude } = getPosition(instant, lat, lng);
  if (altitude >= DAYLIGHT_ALTITUDE) return 'daylight';
  if (altitude >= GOLDEN_HOUR_ALTITUDE) return 'golden_hour';
  return altitude >= BLUE_HOUR_ALTITUDE ? 'blue_hour' : 'night';
}

function findNearestSunEvent(walk: ScheduledWalk, solarDays: SunTimes[]): SunEvent | null {
  const getDistanceMs = ({ at }: { at: Date }): number => Math.abs(at.getTime() - getMidpointMs(walk));
  const event = listOccurrences<SunEvent['kind']>(solarDays, { sunrise: 'sunrise', sunset: 'sunset' })
    .sort((first, second) => getDistanceMs(first) - getDistanceMs(second))
    .at(0);
  if (!event || getDistanceMs(event) > MAX_SUN_EVENT_DISTANCE_MS) return null;
  return {
    kind: event.kind,
    at: event.at.toISOString(),
    utcOffsetMinutes: getUtcOffsetMinutes(event.at, walk.timeZone),
  };
}
