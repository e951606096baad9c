import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, mapColors, radii, spacing } from '../../config/theme.ts';
import { getDevice } from '../../device/device.ts';
import type { MapLineProps, MapMarkerProps, MapViewProps } from '../../device/map/mapAdapter.ts';
import { AppText } from '../AppText.tsx';

/** The height above `insets.bottom` that the data credit and the map provider's logo occupy. */
export const MAP_CREDIT_HEIGHT = 36;

/** Fills its parent. Routes and addresses come from OpenStreetMap whoever draws the map, so the credit is always shown. */
export function AppMap(props: MapViewProps): ReactElement {
  const { MapView } = getDevice().map;
  return (
    <View style={styles.container}>
      <MapView {...props} />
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
