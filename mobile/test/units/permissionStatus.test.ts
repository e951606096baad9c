import { getLocationStatus } from '../../src/screens/Settings/permissionStatus.ts';

const FULL_ACCESS = { foreground: 'granted', background: 'granted', isPrecise: true, isServiceEnabled: true };

it.each([
  [{}, 'Can share when locked'],
  [{ background: 'denied' }, 'Pauses when locked'],
  [{ isPrecise: false }, 'Precise location is off'],
  [{ isServiceEnabled: false }, 'Off for the whole phone'],
  [{ foreground: 'promptable' }, 'Tap to turn on'],
  [{ foreground: 'denied' }, 'Turn on in phone settings'],
])('describes the location access %j as "%s"', (changes, expectedDescription) => {
  expect(getLocationStatus({ ...FULL_ACCESS, ...changes }).description).toBe(expectedDescription);
});
