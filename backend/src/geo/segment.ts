/** The position, from 0 to 1, on a planar segment that is nearest to the origin (0, 0). */
export function getNearestFraction(startX: number, startY: number, deltaX: number, deltaY: number): number {
  const squaredLength = deltaX * deltaX + deltaY * deltaY;
  if (squaredLength === 0) return 0;
  return Math.max(0, Math.min(1, -(startX * deltaX + startY * deltaY) / squaredLength));
}

/** Several times faster than `Math.hypot`. */
export function getVectorLength(x: number, y: number): number {
  return Math.sqrt(x * x + y * y);
}
