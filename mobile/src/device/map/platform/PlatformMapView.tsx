import type { Coordinate } from '@sidelight/contracts';
import { useEffect, useEffectEvent, useImperativeHandle, useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import MapView, { PROVIDER_GOOGLE, type Details, type MapPressEvent, type Region } from 'react-native-maps';
import { useReducedMotion } from 'react-native-reanimated';
import { RouteOutline } from '../../../components/map/RouteOutline.tsx';
import { mapColors } from '../../../config/theme.ts';
import { CAMERA_ANIMATION_MS, getFitSize, NO_INSETS } from '../camera.ts';
import type { MapViewProps } from '../mapAdapter.ts';
import { hasGoogleMapsKey } from './googleMapsKey.ts';
import googleMapStyle from './googleMapStyle.json';
import { fromLatLng, getFittedRegion, getRegionZoom, toLatLng } from './mapConversion.ts';

/**
 * Android runs a view's commands before the prop changes of the same frame, and a changed `mapPadding` cancels a
 * camera animation. A fit therefore waits until the padding is applied.
 */
const FIT_DELAY_MS = 50;
/** Google Maps on Android cannot fit a region into a map that its padding covers. */
const MIN_UNPADDED_HEIGHT = 40;

/** Google Maps, or Apple Maps in an iOS build without a key. */
export function PlatformMapView({
  ref,
  accessibilityLabel,
  initialCoordinates,
  insets = NO_INSETS,
  isInteractive = true,
  onPress,
  onPanStart,
  onPanEnd,
  onZoomChange,
  children,
}: MapViewProps): ReactElement {
  const mapRef = useRef<MapView>(null);
  const [{ width, height }, setSize] = useState({ width: 0, height: 0 });
  const [isReady, setIsReady] = useState(false);
  const [fitRequest, setFitRequest] = useState({ coordinates: initialCoordinates, isAnimated: false });
  const hasTouchSinceCameraChange = useRef(false);
  const isPanning = useRef(false);
  const isMotionReduced = useReducedMotion();
  const isGoogleMap = hasGoogleMapsKey();
  const { top } = insets;
  const bottom = Math.max(0, Math.min(insets.bottom, height - top - MIN_UNPADDED_HEIGHT));
  const viewport = { width, height, insets: { top, bottom } };

  const applyFit = useEffectEvent((coordinates: Coordinate[], isAnimated: boolean) => {
    hasTouchSinceCameraChange.current = false;
    const region = getFittedRegion(coordinates, viewport);
    mapRef.current?.animateToRegion(region, isAnimated ? CAMERA_ANIMATION_MS : 0);
    onZoomChange?.(getRegionZoom(region, width));
  });

  useEffect(() => {
    // The native map ignores camera changes until it is ready.
    if (!isReady) return;
    const timer = setTimeout(() => applyFit(fitRequest.coordinates, fitRequest.isAnimated), FIT_DELAY_MS);
    return () => clearTimeout(timer);
  }, [isReady, fitRequest]);

  useImperativeHandle(ref, () => ({
    fitCoordinates: (coordinates) => setFitRequest({ coordinates, isAnimated: isReady && !isMotionReduced }),
    centerOnPoint(point) {
      hasTouchSinceCameraChange.current = false;
      const camera = { center: toLatLng(point) };
      // `animateCamera` replaces a duration of 0 with its default.
      if (isMotionReduced) mapRef.current?.setCamera(camera);
      else mapRef.current?.animateCamera(camera, { duration: CAMERA_ANIMATION_MS });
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
    onZoomChange?.(getRegionZoom(region, width));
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
