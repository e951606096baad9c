import type { ComponentType } from 'react';
import type { DateTimePickerProps } from './dateTimePicker/dateTimePickerProps.ts';
import type { LocationAdapter } from './location/locationAdapter.ts';
import type { MapAdapter } from './map/mapAdapter.ts';
import type { NotificationAdapter } from './notifications/notificationAdapter.ts';
import type { PhotoAdapter } from './photos/photoAdapter.ts';
import type { SystemAdapter } from './system/systemAdapter.ts';
import type { TokenStorage } from './tokenStorage/tokenStorage.ts';

/** Everything that needs a real phone. Each entry point passes its own implementation to `App`. */
export interface Device {
  apiUrl: string;
  appVersion: string;
  map: MapAdapter;
  location: LocationAdapter;
  notifications: NotificationAdapter;
  photos: PhotoAdapter;
  system: SystemAdapter;
  tokenStorage: TokenStorage;
  DateTimePicker: ComponentType<DateTimePickerProps>;
}

let registeredDevice: Device | undefined;

export function registerDevice(device: Device): void {
  registeredDevice = device;
}

export function getDevice(): Device {
  if (!registeredDevice) throw new Error('getDevice was called before registerDevice');
  return registeredDevice;
}
