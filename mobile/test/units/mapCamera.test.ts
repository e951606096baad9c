import { getDistanceM, toPoint, wrapLongitude } from '@sidelight/contracts';
import fc from 'fast-check';
import {
  fitCamera,
  interpolateCamera,
  panCamera,
  projectToScreen,
  unprojectFromScreen,
  zoomCamera,
} from '../../src/device/map/camera.ts';

fc.configureGlobal({ seed: 20_270_108, numRuns: 300 });

const VIEWPORT = { width: 390, height: 844, insets: { top: 100, bottom: 200 } };

const centerArbitrary = fc.record({
  lat: fc.integer({ min: -80, max: 80 }),
  lng: fc.oneof(fc.integer({ min: -180, max: 180 }), fc.constantFrom(179.999, -179.999)),
});
const cameraArbitrary = fc.record({ center: centerArbitrary, zoom: fc.integer({ min: 9, max: 19 }) });
const positionArbitrary = fc.record({ x: fc.nat(390), y: fc.nat(844) });
const offsetArbitrary = fc.integer({ min: -2000, max: 2000 }).map((offset) => offset / 10_000);
const routeArbitrary = fc
  .tuple(centerArbitrary, fc.array(fc.tuple(offsetArbitrary, offsetArbitrary), { minLength: 1 }))
  .map(([{ lat, lng }, offsets]) =>
    offsets.map(([latOffset, lngOffset]) => [lat + latOffset, wrapLongitude(lng + lngOffset)]),
  );

function expectPosition(actual, { x, y }) {
  expect(actual).toEqual({ x: expect.closeTo(x, 2), y: expect.closeTo(y, 2) });
}

describe('projectToScreen', () => {
  it('puts the centre midway between the insets', () => {
    const center = { lat: 57.7, lng: 11.96 };

    expect(projectToScreen(center, { center, zoom: 15 }, VIEWPORT)).toEqual({ x: 195, y: 372 });
  });

  it('inverts unprojectFromScreen', () => {
    fc.assert(
      fc.property(cameraArbitrary, positionArbitrary, (camera, position) => {
        expectPosition(projectToScreen(unprojectFromScreen(position, camera, VIEWPORT), camera, VIEWPORT), position);
      }),
    );
  });
});

it('panCamera moves the content by the translation', () => {
  fc.assert(
    fc.property(cameraArbitrary, positionArbitrary, (camera, translation) => {
      const position = projectToScreen(camera.center, panCamera(camera, translation), VIEWPORT);

      expectPosition(position, { x: 195 + translation.x, y: 372 + translation.y });
    }),
  );
});

describe('zoomCamera', () => {
  it('keeps the point below the focus in place', () => {
    fc.assert(
      fc.property(cameraArbitrary, positionArbitrary, fc.constantFrom(0.5, 0.9, 1.3, 4), (camera, focus, scale) => {
        const point = unprojectFromScreen(focus, camera, VIEWPORT);

        expectPosition(projectToScreen(point, zoomCamera(camera, scale, focus, VIEWPORT), VIEWPORT), focus);
      }),
    );
  });

  it.each([
    [1e9, 19],
    [0, 3],
  ])('clamps a scale of %d to zoom %d', (scale, expectedZoom) => {
    expect(zoomCamera({ center: { lat: 0, lng: 0 }, zoom: 15 }, scale, { x: 0, y: 0 }, VIEWPORT).zoom).toBe(
      expectedZoom,
    );
  });
});

describe('fitCamera', () => {
  it('shows every coordinate between the insets, with a margin', () => {
    fc.assert(
      fc.property(routeArbitrary, (coordinates) => {
        const camera = fitCamera(coordinates, VIEWPORT);
        const positions = coordinates.map((coordinate) => projectToScreen(toPoint(coordinate), camera, VIEWPORT));

        expect(positions.filter(({ x, y }) => !(x > 40 && x < 350 && y > 140 && y < 604))).toEqual([]);
      }),
    );
  });

  it('fits closely across the 180th meridian', () => {
    expect(
      fitCamera(
        [
          [-16.8, 179.995],
          [-16.8, -179.995],
        ],
        VIEWPORT,
      ).zoom,
    ).toBeGreaterThan(15);
  });

  it('shows a single coordinate at street level', () => {
    expect(fitCamera([[57.7, 11.96]], VIEWPORT).zoom).toBe(15.5);
  });
});

it('interpolateCamera takes the short way across the 180th meridian', () => {
  const { center } = interpolateCamera(
    { center: { lat: 0, lng: 179 }, zoom: 10 },
    { center: { lat: 0, lng: -179 }, zoom: 10 },
    0.5,
  );

  expect(getDistanceM(center, { lat: 0, lng: 180 })).toBeCloseTo(0);
});
