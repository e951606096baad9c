import { clampTranslation, NO_ZOOM, scaleAboutPoint } from '../../src/screens/Album/zoomGeometry.ts';

const VIEWPORT = { width: 400, height: 800 };
const PHOTO = { width: 3200, height: 1600 };

it('keeps the focal point in place while scaling', () => {
  expect(scaleAboutPoint(NO_ZOOM, 2, { x: 300, y: 350 }, VIEWPORT)).toEqual({ scale: 2, x: -100, y: 50 });
});

it.each([
  [0.5, 1],
  [20, 6],
])('limits a factor of %d to a scale of %d', (factor, expectedScale) => {
  expect(scaleAboutPoint(NO_ZOOM, factor, { x: 200, y: 400 }, VIEWPORT).scale).toBe(expectedScale);
});

it('stops a drag at the edge of the photo', () => {
  expect(clampTranslation({ scale: 2, x: -900, y: 0 }, PHOTO, VIEWPORT).x).toBe(-200);
});

it('centres the photo on an axis on which it fits', () => {
  expect(clampTranslation({ scale: 2, x: 0, y: 120 }, PHOTO, VIEWPORT).y).toBe(0);
});
