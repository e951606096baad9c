import { getLegGeometry, getPathLengthM, type Coordinate, type SnappedRoute } from '@sidelight/contracts';

export interface SnappingResult {
  requestedWaypoints: Coordinate[];
  route: SnappedRoute;
}

export interface RoutePreview extends SnappedRoute {
  /** Legs that are drawn straight only until the server answers. */
  pendingLegIndexes: number[];
}

/** The route through `waypoints` as far as it is known: the legs that `lastResult` also has, and straight ones between. */
export function buildRoutePreview(waypoints: Coordinate[], lastResult: SnappingResult | null): RoutePreview {
  const keys = waypoints.map(String);
  const knownKeys = lastResult?.requestedWaypoints.map(String) ?? [];
  const positions = waypoints.map(
    (waypoint, index) => lastResult?.route.waypoints[knownKeys.indexOf(keys[index])] ?? waypoint,
  );
  const preview: RoutePreview = {
    waypoints: positions,
    geometry: [positions[0]],
    distanceM: 0,
    legs: [],
    pendingLegIndexes: [],
  };

  function appendLeg(geometry: Coordinate[], distanceM: number, isSnapped: boolean): void {
    preview.geometry.push(...geometry.slice(1));
    preview.legs.push({ distanceM, isSnapped, endIndex: preview.geometry.length - 1 });
    preview.distanceM += distanceM;
  }

  for (let legIndex = 0; legIndex < waypoints.length - 1; legIndex += 1) {
    const knownLegIndex = knownKeys.findIndex(
      (key, index) => key === keys[legIndex] && knownKeys[index + 1] === keys[legIndex + 1],
    );
    if (lastResult && knownLegIndex !== -1) {
      const { distanceM, isSnapped } = lastResult.route.legs[knownLegIndex];
      appendLeg(getLegGeometry(lastResult.route, knownLegIndex), distanceM, isSnapped);
    } else {
      const geometry = positions.slice(legIndex, legIndex + 2);
      appendLeg(geometry, Math.round(getPathLengthM(geometry)), true);
      preview.pendingLegIndexes.push(legIndex);
    }
  }
  return preview;
}
