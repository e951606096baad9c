import type { Point } from '@sidelight/contracts';
import * as Calendar from 'expo-calendar/legacy';
import * as Linking from 'expo-linking';
import { getCalendars } from 'expo-localization';
import { shareAsync } from 'expo-sharing';
import { Platform, Share } from 'react-native';
import type { SystemAdapter } from './systemAdapter.ts';

function getDirectionsUrl({ lat, lng }: Point): string {
  return Platform.OS === 'ios'
    ? `https://maps.apple.com/?daddr=${lat},${lng}&dirflg=w`
    : `https://www.google.com/maps/dir/?api=1&destination=${lat},${lng}&travelmode=walking`;
}

export const nativeSystem: SystemAdapter = {
  is24HourClock: () => getCalendars()[0].uses24hourClock ?? true,

  openSettings: () => Linking.openSettings(),

  async openDirections(destination) {
    await Linking.openURL(getDirectionsUrl(destination));
  },

  async openUrl(url) {
    await Linking.openURL(url);
  },

  async shareText(text) {
    await Share.share({ message: text });
  },

  // On iOS, react-native-view-shot returns a path without a scheme.
  shareImage: (uri) =>
    shareAsync(uri.startsWith('/') ? `file://${uri}` : uri, { mimeType: 'image/png', UTI: 'public.png' }),

  async openCalendarEvent(event) {
    // The system's event editor needs calendar access only before iOS 17.
    if (Platform.OS === 'ios' && parseInt(Platform.Version, 10) < 17) await Calendar.requestCalendarPermissionsAsync();
    await Calendar.createEventInCalendarAsync(event);
  },

  subscribeToLinks(listener) {
    // The library keeps the latest link for the life of the process, in which Android can mount the UI again.
    function reportLink(url: string): void {
      Linking.clearInitialURL();
      listener(url);
    }

    const launchUrl = Linking.getLinkingURL();
    if (launchUrl) reportLink(launchUrl);
    const subscription = Linking.addEventListener('url', ({ url }) => reportLink(url));
    return () => subscription.remove();
  },
};
