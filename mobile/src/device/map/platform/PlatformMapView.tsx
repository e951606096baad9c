import type { Coordinate } from '@sidelight/contracts';
import { useEffect, useImperativeHandle, useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import MapView, { PROVIDER_GOOGLE, type Details, type MapPressEvent, type Region } from 'react-native-maps';
import { useReducedMotion } from 'react-native-reanimated';
import { RouteOutline } from '../../../components/map/RouteOutline.tsx';
import { mapColors } from '../../../config/theme.ts';
import { CAMERA_ANIMATION_MS, getFitSize, NO_INSETS } from '../camera.ts';
import type { MapViewProps } from '../mapAdapter.ts';
import { hasGoogleMapsKey } from './googleMapsKey.ts';
import googleMapStyle from './googleMapStyle.json';
import { fromLatLng, getFittedRegion, toLatLng } from './mapConversion.ts';

/** Google Maps, or Apple Maps in an iOS build without a key. */
export function PlatformMapView({
  ref,
  accessibilityLabel,
  initialCoordinates,
  insets: { top, bottom } = NO_INSETS,
  isInteractive = true,
  onPress,
  onPanStart,
  onPanEnd,
  children,
}: MapViewProps): ReactElement {
  const mapRef = useRef<MapView>(null);
  const [{ width, height }, setSize] = useState({ width: 0, height: 0 });
  const [isReady, setIsReady] = useState(false);
  // The native map ignores camera changes until it is ready, so the last one requested is applied then.
  const pendingCoordinates = useRef<Coordinate[] | null>(initialCoordinates);
  const hasTouchSinceCameraChange = useRef(false);
  const isPanning = useRef(false);
  const durationMs = useReducedMotion() ? 0 : CAMERA_ANIMATION_MS;
  const isGoogleMap = hasGoogleMapsKey();
  const viewport = { width, height, insets: { top, bottom } };

  useEffect(() => {
    if (!isReady || !pendingCoordinates.current) return;
    const region = getFittedRegion(pendingCoordinates.current, { width, height, insets: { top, bottom } });
    pendingCoordinates.current = null;
    mapRef.current?.animateToRegion(region, 0);
  }, [isReady, width, height, top, bottom]);

  useImperativeHandle(ref, () => ({
    fitCoordinates(coordinates) {
      hasTouchSinceCameraChange.current = false;
      if (isReady) mapRef.current?.animateToRegion(getFittedRegion(coordinates, viewport), durationMs);
      else pendingCoordinates.current = coordinates;
    },
    centerOnPoint(point) {
      hasTouchSinceCameraChange.current = false;
      if (isReady) mapRef.current?.animateCamera({ center: toLatLng(point) }, { duration: durationMs });
      else pendingCoordinates.current = [[point.lat, point.lng]];
    },
  }));

  function handlePress({ nativeEvent }: MapPressEvent): void {
    // A marker's press also reaches the map.
    if (nativeEvent.action !== 'marker-press') onPress?.(fromLatLng(nativeEvent.coordinate));
  }

  function handleRegionChangeStart(_region: Region, { isGesture }: Details): void {
    // Apple Maps does not report what moved the camera.
    isPanning.current = isGoogleMap ? isGesture === true : hasTouchSinceCameraChange.current;
    if (isPanning.current) onPanStart?.();
  }

  function handleRegionChangeComplete(region: Region): void {
    if (isPanning.current) onPanEnd?.(fromLatLng(region));
    isPanning.current = false;
  }

  return (
    <View
      role="group"
      aria-label={accessibilityLabel}
      onLayout={({ nativeEvent }) => nativeEvent.layout.width > 0 && setSize(nativeEvent.layout)}
      onTouchStart={() => (hasTouchSinceCameraChange.current = true)}
      style={[StyleSheet.absoluteFill, !isInteractive && styles.nonInteractive]}
    >
      {width > 0 && (
        <MapView
          ref={mapRef}
          provider={isGoogleMap ? PROVIDER_GOOGLE : undefined}
          customMapStyle={googleMapStyle}
          userInterfaceStyle="dark"
          initialRegion={getFittedRegion(initialCoordinates, viewport)}
          mapPadding={{ top, bottom, left: 0, right: 0 }}
          paddingAdjustmentBehavior="never"
          rotateEnabled={false}
          pitchEnabled={false}
          toolbarEnabled={false}
          showsIndoors={false}
          moveOnMarkerPress={false}
          onMapReady={() => setIsReady(true)}
          onPress={handlePress}
          onPoiClick={({ nativeEvent }) => onPress?.(fromLatLng(nativeEvent.coordinate))}
          onRegionChangeStart={handleRegionChangeStart}
          onRegionChangeComplete={handleRegionChangeComplete}
          style={StyleSheet.absoluteFill}
        >
          {children}
        </MapView>
      )}
      {!isReady && (
        <View testID="map-placeholder" style={[styles.placeholder, { paddingTop: top, paddingBottom: bottom }]}>
          {width > 0 && <RouteOutline coordinates={initialCoordinates} {...getFitSize(viewport)} strokeWidth={4} />}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  nonInteractive: { pointerEvents: 'none' },
  placeholder: {
    ...StyleSheet.absoluteFill,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: mapColors.land,
  },
});
