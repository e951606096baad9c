import type { SystemAdapter } from '../../../mobile/src/device/system/systemAdapter.ts';
import { showSystemBanner } from '../SystemBanner.tsx';

export function simulateSystemApp(appName: string, text: string, imageUri?: string): Promise<void> {
  showSystemBanner({ appName, text, imageUri });
  return Promise.resolve();
}

export const browserSystem: SystemAdapter = {
  is24HourClock: () => !new Intl.DateTimeFormat(undefined, { hour: 'numeric' }).resolvedOptions().hour12,
  openSettings: () => simulateSystemApp('System settings', 'A phone opens Sidelight’s permissions here.'),
  openDirections: ({ lat, lng }) =>
    simulateSystemApp('Maps', `Walking directions to ${lat.toFixed(5)}, ${lng.toFixed(5)}`),
  openUrl: (url) => simulateSystemApp('Browser', url),
  shareText: (text) => simulateSystemApp('Share sheet', text),
  shareImage: (uri) => simulateSystemApp('Share sheet', 'PNG image', uri),
  openCalendarEvent: (event) =>
    simulateSystemApp('Calendar', `${event.title}, ${event.startDate.toLocaleString()}, ${event.location}`),

  // The address `/#/w/<walk id>` acts as a link into the app.
  subscribeToLinks(listener) {
    const reportLink = (): void => listener(window.location.href);
    reportLink();
    window.addEventListener('hashchange', reportLink);
    return () => window.removeEventListener('hashchange', reportLink);
  },
};
