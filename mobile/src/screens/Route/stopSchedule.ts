import {
  estimateDurationMinutes,
  getWaypointDistanceM,
  MINUTE_MS,
  type Coordinate,
  type Route,
  type Walk,
} from '@sidelight/contracts';

export interface ScheduledStop {
  number: number;
  name: string;
  coordinate: Coordinate;
  distanceM: number;
  /** Set for the one stop at which the group is expected when the sun rises or sets. */
  sunEventLabel: 'Sunrise' | 'Sunset' | null;
}

type WalkTiming = Pick<Walk, 'startAt' | 'endAt' | 'light'>;

/** From the middle of the visit to a stop. */
const MAX_SUN_EVENT_OFFSET_MINUTES = 20;

/** -1 when the sun neither rises nor sets during the walk, or does so far from any stop. */
function findSunEventStopIndex(stopDistancesM: number[], { startAt, endAt, light }: WalkTiming): number {
  if (!startAt || !endAt || !light?.sunEvent) return -1;
  const eventTimeMs = Date.parse(light.sunEvent.at);
  if (eventTimeMs < Date.parse(startAt) || eventTimeMs > Date.parse(endAt)) return -1;

  const eventMinutes = (eventTimeMs - Date.parse(startAt)) / MINUTE_MS;
  const offsetsMinutes = stopDistancesM.map((distanceM, stopIndex) =>
    Math.abs(estimateDurationMinutes(distanceM, stopIndex + 0.5) - eventMinutes),
  );
  const minOffsetMinutes = Math.min(...offsetsMinutes);
  return minOffsetMinutes <= MAX_SUN_EVENT_OFFSET_MINUTES ? offsetsMinutes.indexOf(minOffsetMinutes) : -1;
}

export function getScheduledStops(route: Route, timing: WalkTiming): ScheduledStop[] {
  const distancesM = route.stops.map(({ waypointIndex }) => getWaypointDistanceM(route, waypointIndex));
  const sunEventStopIndex = findSunEventStopIndex(distancesM, timing);
  const sunEventLabel = timing.light?.sunEvent?.kind === 'sunrise' ? 'Sunrise' : 'Sunset';
  return route.stops.map(({ waypointIndex, name }, stopIndex) => ({
    number: stopIndex + 1,
    name,
    coordinate: route.waypoints[waypointIndex],
    distanceM: distancesM[stopIndex],
    sunEventLabel: stopIndex === sunEventStopIndex ? sunEventLabel : null,
  }));
}
