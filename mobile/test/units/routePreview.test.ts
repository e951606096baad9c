import { getLegGeometry } from '@sidelight/contracts';
import fc from 'fast-check';
import { buildRoutePreview } from '../../src/screens/Route/editor/routePreview.ts';

const [START, FIRST, SECOND, NEW] = [
  [57.7, 11.96],
  [57.701, 11.96],
  [57.702, 11.96],
  [57.703, 11.96],
];
const [SNAPPED_START, CORNER, SNAPPED_FIRST] = [
  [57.7, 11.9601],
  [57.7005, 11.961],
  [57.701, 11.9601],
];

const LAST_RESULT = {
  requestedWaypoints: [START, FIRST, SECOND],
  route: {
    waypoints: [SNAPPED_START, SNAPPED_FIRST, SECOND],
    geometry: [SNAPPED_START, CORNER, SNAPPED_FIRST, SECOND],
    distanceM: 265,
    legs: [
      { distanceM: 154, isSnapped: true, endIndex: 2 },
      { distanceM: 111, isSnapped: false, endIndex: 3 },
    ],
  },
};

describe('buildRoutePreview', () => {
  it('equals the snapped route for the requested waypoints', () => {
    expect(buildRoutePreview([START, FIRST, SECOND], LAST_RESULT)).toEqual({
      ...LAST_RESULT.route,
      pendingLegIndexes: [],
    });
  });

  it('draws straight legs before the first result', () => {
    expect(buildRoutePreview([START, FIRST], null)).toMatchObject({
      geometry: [START, FIRST],
      distanceM: 111,
      pendingLegIndexes: [0],
    });
  });

  it.each([
    ['an appended', [START, FIRST, SECOND, NEW], [2]],
    ['an inserted', [START, NEW, FIRST, SECOND], [0, 1]],
    ['a moved', [START, FIRST, NEW], [1]],
    ['a deleted', [START, SECOND], [0]],
  ])('marks only the legs at %s waypoint as pending', (_description, waypoints, expected) => {
    expect(buildRoutePreview(waypoints, LAST_RESULT).pendingLegIndexes).toEqual(expected);
  });

  it('connects the waypoints in order, whatever the last result covers', () => {
    fc.assert(
      fc.property(fc.array(fc.constantFrom(START, FIRST, SECOND, NEW), { minLength: 2 }), (waypoints) => {
        const preview = buildRoutePreview(waypoints, LAST_RESULT);
        const legEnds = preview.legs.map((_, legIndex) => getLegGeometry(preview, legIndex).at(-1));

        expect([preview.geometry[0], ...legEnds]).toEqual(preview.waypoints);
      }),
      { seed: 20_270_108 },
    );
  });
});
