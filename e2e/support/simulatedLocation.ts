// `changes` is any part of the preview's `SimulatedLocation`, such as `{ foreground: 'denied' }` or `{ lat, lng }`.

/** The `storedValues` of `openApp` that apply `changes` from the launch on. */
export function createLocationValues(changes) {
  return { simulatedLocation: JSON.stringify(changes) };
}

export function updateSimulatedLocation(page, changes) {
  return page.evaluate((detail) => window.dispatchEvent(new CustomEvent('simulatedLocation', { detail })), changes);
}
