import type { PlanePoint } from '@sidelight/contracts';
import { useImperativeHandle, useLayoutEffect, useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { mapColors } from '../../../config/theme.ts';
import { fitCamera, NO_INSETS, panCamera, unprojectFromScreen, zoomCamera } from '../camera.ts';
import type { MapViewProps } from '../mapAdapter.ts';
import { PlainMapContext } from './plainMapContext.ts';
import { useCamera } from './useCamera.ts';

const MAX_TAP_DISTANCE = 8;
const MAX_TAP_DURATION_MS = 3000;

interface PlainMapViewProps extends MapViewProps {
  /** Drawn below the lines and markers; reads the camera through `usePlainMap`. */
  backdrop: ReactNode;
}

/** A map that needs no map service: projection and gestures over a backdrop of the caller's choice. */
export function PlainMapView({
  ref,
  accessibilityLabel,
  initialCoordinates,
  insets: { top, bottom } = NO_INSETS,
  isInteractive = true,
  onPress,
  onPanStart,
  onPanEnd,
  onZoomChange,
  backdrop,
  children,
}: PlainMapViewProps): ReactElement {
  const [{ width, height }, setSize] = useState({ width: 0, height: 0 });
  const [fittedCoordinates] = useState(initialCoordinates);
  const viewport = useMemo(() => ({ width, height, insets: { top, bottom } }), [width, height, top, bottom]);
  const fittedCamera = useMemo(() => fitCamera(fittedCoordinates, viewport), [fittedCoordinates, viewport]);
  const { camera, getCamera, setCamera, animateCamera } = useCamera(fittedCamera);

  useLayoutEffect(() => {
    onZoomChange?.(camera.zoom);
  }, [onZoomChange, camera.zoom]);

  useImperativeHandle(ref, () => ({
    fitCoordinates: (coordinates) => animateCamera(fitCamera(coordinates, viewport)),
    centerOnPoint: ({ lat, lng }) => animateCamera({ center: { lat, lng }, zoom: getCamera().zoom }),
  }));

  function applyZoom(scale: number, focus: PlanePoint): void {
    setCamera(zoomCamera(getCamera(), scale, focus, viewport));
  }

  function applyZoomStep(scale: number, focus: PlanePoint): void {
    onPanStart?.();
    applyZoom(scale, focus);
    onPanEnd?.(getCamera().center);
  }

  const tap = Gesture.Tap()
    .withTestId('map-tap')
    .runOnJS(true)
    .maxDistance(MAX_TAP_DISTANCE)
    .maxDuration(MAX_TAP_DURATION_MS)
    .onStart((position) => onPress?.(unprojectFromScreen(position, getCamera(), viewport)));
  const pan = Gesture.Pan()
    .runOnJS(true)
    .minDistance(MAX_TAP_DISTANCE)
    .averageTouches(true)
    .onStart(() => onPanStart?.())
    .onChange(({ changeX, changeY }) => setCamera(panCamera(getCamera(), { x: changeX, y: changeY })))
    .onEnd(() => onPanEnd?.(getCamera().center));
  const pinch = Gesture.Pinch()
    .runOnJS(true)
    .onStart(() => onPanStart?.())
    .onChange(({ scaleChange, focalX, focalY }) => applyZoom(scaleChange, { x: focalX, y: focalY }))
    .onEnd(() => onPanEnd?.(getCamera().center));

  return (
    <View
      role="group"
      aria-label={accessibilityLabel}
      onLayout={({ nativeEvent }) => nativeEvent.layout.width > 0 && setSize(nativeEvent.layout)}
      style={[styles.map, !isInteractive && styles.nonInteractive]}
    >
      {width > 0 && (
        <PlainMapContext value={{ camera, viewport, applyZoomStep }}>
          {/* Markers are siblings of the gesture surface, so that a tap on one is not also a tap on the map. */}
          <GestureDetector gesture={Gesture.Race(Gesture.Simultaneous(pan, pinch), tap)}>
            <View collapsable={false} style={StyleSheet.absoluteFill}>
              {backdrop}
            </View>
          </GestureDetector>
          {children}
        </PlainMapContext>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  map: { ...StyleSheet.absoluteFill, overflow: 'hidden', backgroundColor: mapColors.land },
  nonInteractive: { pointerEvents: 'none' },
});
