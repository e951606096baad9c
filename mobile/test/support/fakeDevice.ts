import { FakeDateTimePicker } from './FakeDateTimePicker.tsx';
import { createFakeLocation } from './fakeLocation.ts';
import { createFakeMap } from './fakeMap.tsx';
import { createFakeNotifications } from './fakeNotifications.ts';
import { createFakePhotos } from './fakePhotos.ts';

function createFakeTokenStorage() {
  let storedToken = null;
  return {
    readToken: async () => storedToken,
    writeToken: async (token) => void (storedToken = token),
    deleteToken: async () => void (storedToken = null),
  };
}

function createFakeSystem() {
  const linkListeners = new Set();
  return {
    is24HourClock: () => true,
    openSettings: jest.fn().mockResolvedValue(),
    openDirections: jest.fn().mockResolvedValue(),
    openUrl: jest.fn().mockResolvedValue(),
    shareText: jest.fn().mockResolvedValue(),
    shareImage: jest.fn().mockResolvedValue(),
    openCalendarEvent: jest.fn().mockResolvedValue(),
    subscribeToLinks(listener) {
      linkListeners.add(listener);
      return () => linkListeners.delete(listener);
    },
    emitLink: (url) => linkListeners.forEach((listener) => listener(url)),
  };
}

export function createFakeDevice(apiUrl = '') {
  return {
    apiUrl,
    appVersion: '1.0.0',
    map: createFakeMap(),
    location: createFakeLocation(),
    notifications: createFakeNotifications(),
    photos: createFakePhotos(),
    system: createFakeSystem(),
    tokenStorage: createFakeTokenStorage(),
    DateTimePicker: FakeDateTimePicker,
  };
}
