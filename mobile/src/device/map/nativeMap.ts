import { Platform } from 'react-native';
import type { MapAdapter } from './mapAdapter.ts';
import { createPlainMap } from './plain/createPlainMap.tsx';
import { GridBackdrop } from './plain/GridBackdrop.tsx';
import { hasGoogleMapsKey } from './platform/googleMapsKey.ts';
import { PlatformMapLine } from './platform/PlatformMapLine.tsx';
import { PlatformMapMarker } from './platform/PlatformMapMarker.tsx';
import { PlatformMapView } from './platform/PlatformMapView.tsx';

const platformMap: MapAdapter = { MapView: PlatformMapView, MapMarker: PlatformMapMarker, MapLine: PlatformMapLine };

/** Without a key, iOS falls back to Apple Maps. Android has no other provider, and a keyless Google map crashes there. */
export function selectNativeMap(): MapAdapter {
  return Platform.OS === 'ios' || hasGoogleMapsKey() ? platformMap : createPlainMap(GridBackdrop);
}

export const nativeMap = selectNativeMap();
