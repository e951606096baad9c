import { getScheduledStops } from '../../src/screens/Route/stopSchedule.ts';

/** From a start at 16:00, the group is at the stops from 16:15 to 16:25 and from 16:55 to 17:05. */
const ROUTE = {
  waypoints: [
    [57.7, 11.96],
    [57.71, 11.96],
    [57.73, 11.96],
  ],
  legs: [{ distanceM: 1000 }, { distanceM: 2000 }],
  stops: [
    { waypointIndex: 1, name: 'Arch' },
    { waypointIndex: 2, name: 'Pier' },
  ],
};

function getStops(sunEvent) {
  return getScheduledStops(ROUTE, { startAt: '2027-03-06T16:00Z', endAt: '2027-03-06T18:00Z', light: { sunEvent } });
}

describe('getScheduledStops', () => {
  it('measures each stop from the start', () => {
    expect(getStops(null).map((stop) => stop.distanceM)).toEqual([1000, 3000]);
  });

  it.each([
    ['sunset', '17:00', [null, 'Sunset']],
    ['sunrise', '16:30', ['Sunrise', null]],
    ['sunset', '15:59', [null, null]],
    ['sunset', '17:45', [null, null]],
  ])('labels the stops for a %s at %s', (kind, time, expected) => {
    expect(getStops({ kind, at: `2027-03-06T${time}Z` }).map((stop) => stop.sunEventLabel)).toEqual(expected);
  });

  it('labels no stop during polar night', () => {
    expect(getStops(null).map((stop) => stop.sunEventLabel)).toEqual([null, null]);
  });
});
