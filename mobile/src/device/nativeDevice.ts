import Constants from 'expo-constants';
import { NativeDateTimePicker } from './dateTimePicker/NativeDateTimePicker.tsx';
import type { Device } from './device.ts';
import { nativeLocation } from './location/nativeLocation.ts';
import { nativeMap } from './map/nativeMap.ts';
import { nativeNotifications } from './notifications/nativeNotifications.ts';
import { nativePhotos } from './photos/nativePhotos.ts';
import { nativeSystem } from './system/nativeSystem.ts';
import { nativeTokenStorage } from './tokenStorage/nativeTokenStorage.ts';

function getApiUrl(): string {
  const apiUrl: unknown = process.env.EXPO_PUBLIC_API_URL;
  if (typeof apiUrl !== 'string') throw new Error('EXPO_PUBLIC_API_URL must be set when the app is bundled');
  return apiUrl.replace(/\/+$/, '');
}

export const nativeDevice: Device = {
  apiUrl: getApiUrl(),
  appVersion: Constants.expoConfig?.version ?? '',
  map: nativeMap,
  location: nativeLocation,
  notifications: nativeNotifications,
  photos: nativePhotos,
  system: nativeSystem,
  tokenStorage: nativeTokenStorage,
  DateTimePicker: NativeDateTimePicker,
};
