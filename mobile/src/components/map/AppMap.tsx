import { createContext, use, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, mapColors, radii, spacing } from '../../config/theme.ts';
import { getDevice } from '../../device/device.ts';
import { STREET_ZOOM } from '../../device/map/camera.ts';
import type { MapLineProps, MapMarkerProps, MapViewProps } from '../../device/map/mapAdapter.ts';
import { AppText } from '../AppText.tsx';

/** The height above `insets.bottom` that the data credit and the map provider's logo occupy. */
export const MAP_CREDIT_HEIGHT = 36;

/** Children that depend on the zoom level render again in steps of this size. */
const ZOOM_STEP = 0.25;

const MapZoomContext = createContext(STREET_ZOOM);

/** The zoom level of the enclosing `AppMap`. */
export function useMapZoom(): number {
  return use(MapZoomContext);
}

/** Fills its parent. Routes and addresses come from OpenStreetMap whoever draws the map, so the credit is always shown. */
export function AppMap(props: Omit<MapViewProps, 'onZoomChange'>): ReactElement {
  const { MapView } = getDevice().map;
  const [zoom, setZoom] = useState(STREET_ZOOM);
  return (
    <View style={styles.container}>
      <MapZoomContext value={zoom}>
        <MapView {...props} onZoomChange={(exactZoom) => setZoom(Math.floor(exactZoom / ZOOM_STEP) * ZOOM_STEP)} />
      </MapZoomContext>
      <View style={[styles.credit, { bottom: (props.insets?.bottom ?? 0) + spacing.sm }]}>
        <AppText variant="caption" color="secondaryText" allowFontScaling={false} style={styles.creditText}>
          © OpenStreetMap contributors
        </AppText>
      </View>
    </View>
  );
}

export function AppMapMarker(props: MapMarkerProps): ReactElement {
  const { MapMarker } = getDevice().map;
  return <MapMarker {...props} />;
}

export function AppMapLine(props: MapLineProps): ReactElement {
  const { MapLine } = getDevice().map;
  return <MapLine {...props} />;
}

const styles = StyleSheet.create({
  container: { ...StyleSheet.absoluteFill, backgroundColor: mapColors.land },
  credit: {
    position: 'absolute',
    right: spacing.md,
    paddingHorizontal: 7,
    borderRadius: radii.round,
    backgroundColor: colors.overlay,
    pointerEvents: 'none',
  },
  creditText: { fontSize: 11 },
});
