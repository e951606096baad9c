import { selectLabelledStops } from '../../src/components/map/StopLabels.tsx';

it('selectLabelledStops leaves out a label that would overlap an earlier one', () => {
  const waypoints = [
    [57.7, 11.96],
    [57.7002, 11.9605],
    [57.71, 11.96],
  ];
  const stops = ['Arch', 'Kiosk', 'Pier'].map((name, waypointIndex) => ({ name, waypointIndex }));

  expect(selectLabelledStops({ waypoints, stops }, 390).map((stop) => stop.name)).toEqual(['Arch', 'Pier']);
});
