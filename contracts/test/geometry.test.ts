import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import {
  getBounds,
  getDistanceM,
  getPathLengthM,
  projectToMercator,
  slicePath,
  unprojectFromMercator,
  wrapLongitude,
} from '../src/geometry.ts';

fc.configureGlobal({ seed: 20_270_108, numRuns: 300 });

function createDegreeArbitrary(limit) {
  return fc.integer({ min: -limit * 1e6, max: limit * 1e6 }).map((microdegrees) => microdegrees / 1e6);
}

const pointArbitrary = fc.record({
  lat: createDegreeArbitrary(84),
  lng: fc.oneof(createDegreeArbitrary(180), fc.constantFrom(179.99, -179.99)),
});

/** Half of these paths are near the 180th meridian. */
const pathArbitrary = fc
  .tuple(pointArbitrary, fc.array(fc.tuple(createDegreeArbitrary(0.02), createDegreeArbitrary(0.02)), { minLength: 2 }))
  .map(([{ lat, lng }, offsets]) =>
    offsets.map(([latOffset, lngOffset]) => [lat + latOffset, wrapLongitude(lng + lngOffset)]),
  );

describe('getDistanceM', () => {
  it('takes the short way across the 180th meridian', () => {
    expect(getDistanceM({ lat: -16.8, lng: 179.995 }, { lat: -16.8, lng: -179.995 })).toBeCloseTo(1064.5, 1);
  });

  it('is symmetric', () => {
    fc.assert(
      fc.property(pointArbitrary, pointArbitrary, (from, to) => {
        expect(getDistanceM(from, to)).toBeCloseTo(getDistanceM(to, from), 3);
      }),
    );
  });

  it('satisfies the triangle inequality', () => {
    fc.assert(
      fc.property(pointArbitrary, pointArbitrary, pointArbitrary, (from, via, to) => {
        expect(getDistanceM(from, to)).toBeLessThanOrEqual(getDistanceM(from, via) + getDistanceM(via, to) + 1);
      }),
    );
  });
});

describe('getBounds', () => {
  it('contains every coordinate', () => {
    fc.assert(
      fc.property(pathArbitrary, (path) => {
        const { south, west, north, east } = getBounds(path);
        const isOutside = ([lat, lng]) =>
          lat < south || lat > north || Math.abs(wrapLongitude(lng - (west + east) / 2)) > (east - west) / 2 + 1e-9;

        expect(path.filter(isOutside)).toEqual([]);
      }),
    );
  });

  it('is never wider than the path', () => {
    fc.assert(
      fc.property(pathArbitrary, (path) => {
        const { west, east } = getBounds(path);

        expect(east - west).toBeLessThan(0.0401);
      }),
    );
  });
});

describe('slicePath', () => {
  it('returns a path of the requested length', () => {
    fc.assert(
      fc.property(pathArbitrary, fc.nat(100), (path, percent) => {
        const lengthM = (getPathLengthM(path) * percent) / 100;

        expect(getPathLengthM(slicePath(path, lengthM))).toBeCloseTo(lengthM, 0);
      }),
    );
  });

  it('keeps the coordinates before the cut', () => {
    fc.assert(
      fc.property(pathArbitrary, fc.nat(10_000), (path, lengthM) => {
        const keptCoordinates = slicePath(path, lengthM).slice(0, -1);

        expect(keptCoordinates).toEqual(path.slice(0, keptCoordinates.length));
      }),
    );
  });

  it('returns the whole path for a length beyond its end', () => {
    fc.assert(
      fc.property(pathArbitrary, (path) => {
        expect(slicePath(path, getPathLengthM(path) + 1)).toEqual(path);
      }),
    );
  });
});

describe('projectToMercator', () => {
  it('maps the equator at the prime meridian to the centre', () => {
    expect(projectToMercator({ lat: 0, lng: 0 })).toEqual({ x: 0.5, y: 0.5 });
  });

  it('clamps a pole to the edge of the world', () => {
    expect(projectToMercator({ lat: 90, lng: 0 }).y).toBeCloseTo(0, 3);
  });

  it('is inverted by unprojectFromMercator', () => {
    fc.assert(
      fc.property(pointArbitrary, (point) => {
        expect(getDistanceM(unprojectFromMercator(projectToMercator(point)), point)).toBeLessThan(0.001);
      }),
    );
  });
});
