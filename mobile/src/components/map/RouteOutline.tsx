import { projectToMercator, wrapLongitude, type Coordinate, type PlanePoint } from '@sidelight/contracts';
import type { ReactElement } from 'react';
import Svg, { Circle, Path } from 'react-native-svg';
import { colors, mapColors } from '../../config/theme.ts';
import { formatSvgPath } from '../../utils/svgPath.ts';

interface RouteOutlineProps {
  coordinates: Coordinate[];
  width: number;
  height: number;
  color?: string;
  strokeWidth?: number;
}

/** Centres the route in the box, as large as `margin` allows and in its true proportions. */
export function fitToBox(coordinates: Coordinate[], width: number, height: number, margin: number): PlanePoint[] {
  const startLng = coordinates[0][1];
  const positions = coordinates.map(([lat, lng]) => projectToMercator({ lat, lng: wrapLongitude(lng - startLng) }));
  const xValues = positions.map(({ x }) => x);
  const yValues = positions.map(({ y }) => y);
  const [left, right] = [Math.min(...xValues), Math.max(...xValues)];
  const [top, bottom] = [Math.min(...yValues), Math.max(...yValues)];

  const fitScale = Math.min((width - 2 * margin) / (right - left), (height - 2 * margin) / (bottom - top));
  const scale = Number.isFinite(fitScale) ? fitScale : 0;
  return positions.map(({ x, y }) => ({
    x: width / 2 + (x - (left + right) / 2) * scale,
    y: height / 2 + (y - (top + bottom) / 2) * scale,
  }));
}

/** The shape of a route without a map, with a dot at each end. Renders nothing for fewer than two coordinates. */
export function RouteOutline({
  coordinates,
  width,
  height,
  color = mapColors.route,
  strokeWidth = 2.5,
}: RouteOutlineProps): ReactElement | null {
  if (coordinates.length < 2) return null;

  const startRadius = strokeWidth * 1.6;
  const positions = fitToBox(coordinates, width, height, startRadius + 1);
  const [start, end] = [positions[0], positions[positions.length - 1]];
  return (
    <Svg aria-hidden width={width} height={height}>
      <Path
        d={formatSvgPath(positions)}
        fill="none"
        stroke={color}
        strokeWidth={strokeWidth}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
      <Circle cx={end.x} cy={end.y} r={strokeWidth * 1.2} fill={colors.text} />
      <Circle cx={start.x} cy={start.y} r={startRadius} fill={colors.highlight} />
    </Svg>
  );
}
