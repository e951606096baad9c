import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import {
  advanceProgress,
  createRouteTrack,
  estimateProgress,
  getDistanceM,
  getGroupProgressM,
  getTrackPoint,
  METERS_PER_LATITUDE_DEGREE,
  toCoordinate,
  wrapLongitude,
} from '../src/index.ts';

const PROPERTY_OPTIONS = { seed: 1, numRuns: 200 };
const START_HINTS = { groupDistanceM: null, elapsedFraction: 0 };

/** On the equator, where a degree has the same length in both directions. */
function createPoint(eastM, northM, originLng = 0) {
  const lng = wrapLongitude(originLng + eastM / METERS_PER_LATITUDE_DEGREE);
  return { lat: northM / METERS_PER_LATITUDE_DEGREE, lng, accuracyM: 10 };
}

function createTrack(...offsetsM) {
  return createRouteTrack(offsetsM.map((offsetM) => toCoordinate(createPoint(...offsetM))));
}

const createLoop = (widthM, heightM) => createTrack([0, 0], [widthM, 0], [widthM, heightM], [0, heightM], [0, 0]);
const createOutAndBack = (lengthM) => createTrack([0, 0], [lengthM, 0], [0, 0]);

/** The progress after each point, or null where there is none. */
function followPoints(track, points, hints = START_HINTS) {
  let previous = null;
  return points.map((point) => {
    const progress = previous ? advanceProgress(track, point, previous) : estimateProgress(track, point, hints);
    previous = progress ?? previous;
    return progress && Math.round(progress.distanceM);
  });
}

/** Walks the whole track, displacing the positions by `noisesM` in rotation. */
function getLargestErrorM(track, stepM, noisesM) {
  const distancesM = Array.from({ length: Math.floor(track.lengthM / stepM) + 1 }, (_, index) => index * stepM);
  const points = distancesM.map((distanceM, index) => {
    const { lat, lng } = getTrackPoint(track, distanceM);
    const noise = createPoint(...noisesM[index % noisesM.length]);
    return { ...noise, lat: lat + noise.lat, lng: lng + noise.lng };
  });
  const errorsM = followPoints(track, points).map((actualM, index) =>
    Math.abs((actualM ?? Infinity) - distancesM[index]),
  );
  return Math.max(...errorsM);
}

const sideLengthM = fc.integer({ min: 200, max: 2000 });
const stepLengthM = fc.integer({ min: 5, max: 25 });
const noiseM = fc.integer({ min: -10, max: 10 });
const noiseSequenceM = fc.array(fc.tuple(noiseM, noiseM), { minLength: 1, maxLength: 40 });
const offsetM = fc.tuple(fc.integer({ min: -2000, max: 2000 }), fc.integer({ min: -2000, max: 2000 }));

describe('properties', () => {
  it('follows any loop within 40 m under 10 m of noise', () => {
    const property = fc.property(
      sideLengthM,
      sideLengthM,
      stepLengthM,
      noiseSequenceM,
      (widthM, heightM, stepM, noisesM) => {
        expect(getLargestErrorM(createLoop(widthM, heightM), stepM, noisesM)).toBeLessThanOrEqual(40);
      },
    );

    fc.assert(property, PROPERTY_OPTIONS);
  });

  it('follows any out-and-back route within 100 m under 10 m of noise', () => {
    const property = fc.property(sideLengthM, stepLengthM, noiseSequenceM, (lengthM, stepM, noisesM) => {
      expect(getLargestErrorM(createOutAndBack(lengthM), stepM, noisesM)).toBeLessThanOrEqual(100);
    });

    fc.assert(property, PROPERTY_OPTIONS);
  });

  it('puts a late arrival beside the group on the same pass as the group', () => {
    const track = createOutAndBack(1500);
    const property = fc.property(fc.integer({ min: 0, max: 3000 }), (groupDistanceM) => {
      const point = { ...getTrackPoint(track, groupDistanceM), accuracyM: 10 };

      expect(followPoints(track, [point], { groupDistanceM, elapsedFraction: 0.5 })).toEqual([groupDistanceM]);
    });

    fc.assert(property, PROPERTY_OPTIONS);
  });

  it('reports only a point of the route within 80 m of the position, for any route and positions', () => {
    const property = fc.property(fc.array(offsetM, { minLength: 2 }), fc.array(offsetM), (routeOffsetsM, offsetsM) => {
      const track = createTrack(...routeOffsetsM);
      const points = [...offsetsM, ...routeOffsetsM].map((pointOffsetM) => createPoint(...pointOffsetM));

      const gapsM = followPoints(track, points).flatMap((distanceM, index) =>
        distanceM === null ? [] : getDistanceM(getTrackPoint(track, distanceM), points[index]),
      );

      expect(Math.max(...gapsM)).toBeLessThanOrEqual(81);
    });

    fc.assert(property, PROPERTY_OPTIONS);
  });
});

describe('a first position', () => {
  it.each([0, 0.2, 0.9])(
    'is at the start of a 3 km loop though nearer its end, %s into the walk',
    (elapsedFraction) => {
      const hints = { groupDistanceM: null, elapsedFraction };

      expect(followPoints(createLoop(1000, 500), [createPoint(0, 20)], hints)).toEqual([0]);
    },
  );

  it('is at the start of a loop when the group is two thirds of the way round', () => {
    const hints = { groupDistanceM: 2000, elapsedFraction: 0.7 };

    expect(followPoints(createLoop(1000, 500), [createPoint(0, 0)], hints)).toEqual([0]);
  });

  it.each([
    [0.2, 400],
    [0.8, 1600],
  ])('follows the schedule when nobody shares, %s into the walk', (elapsedFraction, expectedM) => {
    const hints = { groupDistanceM: null, elapsedFraction };

    expect(followPoints(createOutAndBack(1000), [createPoint(400, 0)], hints)).toEqual([expectedM]);
  });

  it('has no progress when it is approximate', () => {
    expect(followPoints(createLoop(1000, 500), [{ ...createPoint(400, 0), accuracyM: 2000 }])).toEqual([null]);
  });
});

describe('later positions', () => {
  it('continue on the same pass after a detour', () => {
    const points = [createPoint(400, 0), createPoint(400, 300), createPoint(450, 0)];

    expect(followPoints(createOutAndBack(1000), points)).toEqual([400, null, 450]);
  });

  it('stay on the outward pass when the walker goes back for a photo', () => {
    const points = [createPoint(400, 0), createPoint(350, 0), createPoint(300, 0)];

    expect(followPoints(createOutAndBack(1000), points)).toEqual([400, 350, 300]);
  });

  it('change to the return pass when the walker turns 40 m early', () => {
    const points = [createPoint(900, 0), createPoint(960, 0), createPoint(850, 0)];

    expect(followPoints(createOutAndBack(1000), points)).toEqual([900, 960, 1150]);
  });

  it('follow a shortcut across a loop', () => {
    expect(followPoints(createLoop(1000, 500), [createPoint(300, 0), createPoint(300, 500)])).toEqual([300, 2200]);
  });

  it('cross the 180th meridian', () => {
    const track = createTrack([-500, 0, 180], [500, 0, 180]);

    expect(followPoints(track, [createPoint(-100, 0, 180), createPoint(100, 0, 180)])).toEqual([400, 600]);
  });
});

describe('the progress of the group', () => {
  const now = new Date('2027-06-11T10:00:00Z');
  const createFix = (userId, progressM, at = '2027-06-11T09:59:50Z') => ({ userId, progressM, at });
  const walkerFixes = [createFix('a', 900), createFix('b', 100), createFix('c', 800), createFix('d', null)];

  it.each([
    ['the host’s', [...walkerFixes, createFix('host', 500)], 500],
    ['the median without the host', walkerFixes, 800],
    ['the median when the host’s fix is stale', [...walkerFixes, createFix('host', 500, '2027-06-11T09:57:00Z')], 800],
    ['null without fixes', [], null],
  ])('is %s', (_description, fixes, expectedM) => {
    expect(getGroupProgressM(fixes, 'host', now)).toBe(expectedM);
  });
});
