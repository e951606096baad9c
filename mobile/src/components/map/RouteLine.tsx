import { getLegGeometry, slicePath, type Coordinate, type SnappedRoute } from '@sidelight/contracts';
import type { ReactElement } from 'react';
import { colors, mapColors } from '../../config/theme.ts';
import { AppMapLine } from './AppMap.tsx';

export const ROUTE_LINE_WIDTH = 5;

/** The geometry of each run of consecutive legs that follow no path. */
function getStraightSections(route: SnappedRoute): Coordinate[][] {
  const sections: Coordinate[][] = [];
  route.legs.forEach((leg, legIndex) => {
    if (leg.isSnapped) return;
    const [start, ...rest] = getLegGeometry(route, legIndex);
    if (legIndex === 0 || route.legs[legIndex - 1].isSnapped) sections.push([start]);
    sections[sections.length - 1].push(...rest);
  });
  return sections;
}

interface RouteLineProps {
  route: SnappedRoute;
  walkedDistanceM?: number;
}

export function RouteLine({ route, walkedDistanceM = 0 }: RouteLineProps): ReactElement {
  return (
    <>
      <AppMapLine coordinates={route.geometry} color={mapColors.routeCasing} width={2 * ROUTE_LINE_WIDTH} zIndex={1} />
      <AppMapLine coordinates={route.geometry} color={mapColors.route} width={ROUTE_LINE_WIDTH} zIndex={2} />
      {/* Apple Maps ignores `zIndex` and draws the last changed line on top, so these remount with the route. */}
      {getStraightSections(route).map((section, index) => (
        <AppMapLine
          key={`${index},${route.distanceM}`}
          coordinates={section}
          color={colors.warning}
          width={ROUTE_LINE_WIDTH}
          zIndex={3}
        />
      ))}
      {walkedDistanceM > 0 && (
        <AppMapLine
          coordinates={slicePath(route.geometry, walkedDistanceM)}
          color={mapColors.routeWalked}
          width={ROUTE_LINE_WIDTH}
          zIndex={4}
        />
      )}
    </>
  );
}
