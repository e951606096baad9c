export interface Size {
  width: number;
  height: number;
}

interface Offset {
  x: number;
  y: number;
}

/** A translation in points, applied after scaling about the viewport's centre. */
interface ZoomTransform extends Offset {
  scale: number;
}

export const NO_ZOOM: ZoomTransform = { scale: 1, x: 0, y: 0 };

const MAX_SCALE = 6;

/** Multiplies the scale by `factor`, keeping the part of the photo under `focalPoint` where it is. */
export function scaleAboutPoint(
  transform: ZoomTransform,
  factor: number,
  focalPoint: Offset,
  viewport: Size,
): ZoomTransform {
  'worklet';
  const scale = Math.min(Math.max(transform.scale * factor, 1), MAX_SCALE);
  const appliedFactor = scale / transform.scale;
  const focalX = focalPoint.x - viewport.width / 2;
  const focalY = focalPoint.y - viewport.height / 2;
  return {
    scale,
    x: focalX + (transform.x - focalX) * appliedFactor,
    y: focalY + (transform.y - focalY) * appliedFactor,
  };
}

/** Keeps the photo's edges outside the viewport, and centres it on an axis on which it fits. */
export function clampTranslation({ scale, x, y }: ZoomTransform, photo: Size, viewport: Size): ZoomTransform {
  'worklet';
  const pointsPerPixel = scale * Math.min(viewport.width / photo.width, viewport.height / photo.height);
  const maxX = Math.max(0, (photo.width * pointsPerPixel - viewport.width) / 2);
  const maxY = Math.max(0, (photo.height * pointsPerPixel - viewport.height) / 2);
  return { scale, x: Math.min(Math.max(x, -maxX), maxX), y: Math.min(Math.max(y, -maxY), maxY) };
}
