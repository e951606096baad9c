import type { PlanePoint } from '@sidelight/contracts';

/** The `d` attribute of an SVG path through `positions`. */
export function formatSvgPath(positions: PlanePoint[]): string {
  return `M${positions.map(({ x, y }) => `${x.toFixed(1)} ${y.toFixed(1)}`).join('L')}`;
}
