import mobilePackage from '../../../mobile/package.json';
import type { Device } from '../../../mobile/src/device/device.ts';
import { API_URL } from '../apiUrl.ts';
import { BrowserDateTimePicker } from './BrowserDateTimePicker.tsx';
import { browserLocation } from './browserLocation.ts';
import { browserMap } from './browserMap.ts';
import { browserNotifications } from './browserNotifications.ts';
import { browserPhotos } from './browserPhotos.ts';
import { browserSystem } from './browserSystem.ts';

const TOKEN_KEY = 'sessionToken';

export const browserDevice: Device = {
  apiUrl: API_URL,
  appVersion: mobilePackage.version,
  map: browserMap,
  location: browserLocation,
  notifications: browserNotifications,
  photos: browserPhotos,
  system: browserSystem,
  tokenStorage: {
    readToken: () => Promise.resolve(localStorage.getItem(TOKEN_KEY)),
    writeToken: (token) => Promise.resolve(localStorage.setItem(TOKEN_KEY, token)),
    deleteToken: () => Promise.resolve(localStorage.removeItem(TOKEN_KEY)),
  },
  DateTimePicker: BrowserDateTimePicker,
};
