import { selectLabelledStops } from '../../src/components/map/StopLabels.tsx';

const WAYPOINTS = [
  [57.7, 11.96],
  [57.7, 11.9605],
  [57.71, 11.96],
];
const STOPS = ['Arch', 'Kiosk', 'Pier'].map((name, waypointIndex) => ({ name, waypointIndex }));

it.each([
  [10, ['Pier']],
  [14, ['Arch', 'Pier']],
  [17, ['Arch', 'Kiosk', 'Pier']],
])('selectLabelledStops omits the names that would be covered at zoom %d', (zoom, expectedNames) => {
  expect(selectLabelledStops(WAYPOINTS, STOPS, zoom).map((stop) => stop.name)).toEqual(expectedNames);
});
