import { screen } from '@testing-library/react-native';
import { enterText, launchApp, navigateTo, pressButton } from './appDriver.tsx';
import { pressMap } from './fakeMap.tsx';

/** Without `walk`, opens a new walk. Returns the fake device. */
export async function openWalkEditor(backend, { host, walk }) {
  const device = await launchApp(backend, { user: host });
  await navigateTo('WalkEditor', { walkId: walk?.id });
  await screen.findByLabelText('Title');
  return device;
}

/** `fieldLabel` is "Start" or "End". */
export async function pickTime(fieldLabel, localTime) {
  await pressButton(new RegExp(`^${fieldLabel}, `));
  await enterText(`${fieldLabel} of the walk`, localTime);
}

/** Accepts the device's position. */
export async function pickMeetingPoint() {
  await pressButton(/^Meeting point, /);
  await pressButton('Set meeting point');
}

export async function drawRoute() {
  await pressButton(/^Route, /);
  await pressMap('Route editor map', { lat: 57.6989, lng: 11.9569 });
  await pressButton('Done');
}
