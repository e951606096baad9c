import type { Photo } from '@sidelight/contracts';
import { useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { PhotoImage } from './PhotoImage.tsx';
import { clampTranslation, NO_ZOOM, scaleAboutPoint, type Size } from './zoomGeometry.ts';

const DOUBLE_TAP_SCALE = 2.5;
const DOUBLE_TAP_DELAY_MS = 250;
const MAX_TAP_DISTANCE = 12;
/** A pinch that ends below this scale returns to the whole photo. */
const MIN_ZOOMED_SCALE = 1.1;

interface ZoomablePhotoProps {
  photo: Photo;
  viewport: Size;
  /** While true, dragging moves the photo. Setting it to false shows the whole photo again. */
  isZoomed: boolean;
  onZoomChange: (isZoomed: boolean) => void;
  onPress: () => void;
}

export function ZoomablePhoto({ photo, viewport, isZoomed, onZoomChange, onPress }: ZoomablePhotoProps): ReactElement {
  const photoSize: Size = { width: photo.width, height: photo.height };
  const zoom = useSharedValue({ ...NO_ZOOM });
  const zoomStyle = useAnimatedStyle(() => {
    const { x, y, scale } = zoom.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });

  useEffect(() => {
    if (!isZoomed) zoom.set(withTiming({ ...NO_ZOOM }));
  }, [isZoomed, zoom]);

  const pinch = Gesture.Pinch()
    .onChange(({ scaleChange, focalX, focalY }) => {
      const scaledZoom = scaleAboutPoint(zoom.get(), scaleChange, { x: focalX, y: focalY }, viewport);
      zoom.set(clampTranslation(scaledZoom, photoSize, viewport));
    })
    .onEnd(() => {
      const remainsZoomed = zoom.get().scale >= MIN_ZOOMED_SCALE;
      if (!remainsZoomed) zoom.set(withTiming({ ...NO_ZOOM }));
      scheduleOnRN(onZoomChange, remainsZoomed);
    });

  // The short distance activates it before the surrounding list starts to scroll.
  const pan = Gesture.Pan()
    .enabled(isZoomed)
    .minDistance(4)
    .averageTouches(true)
    .onChange(({ changeX, changeY }) => {
      const { scale, x, y } = zoom.get();
      zoom.set(clampTranslation({ scale, x: x + changeX, y: y + changeY }, photoSize, viewport));
    });

  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .maxDelay(DOUBLE_TAP_DELAY_MS)
    .maxDistance(3 * MAX_TAP_DISTANCE)
    .onStart(({ x, y }) => {
      if (!isZoomed) {
        const scaledZoom = scaleAboutPoint(NO_ZOOM, DOUBLE_TAP_SCALE, { x, y }, viewport);
        zoom.set(withTiming({ ...clampTranslation(scaledZoom, photoSize, viewport) }));
      }
      scheduleOnRN(onZoomChange, !isZoomed);
    });

  const singleTap = Gesture.Tap()
    .maxDistance(MAX_TAP_DISTANCE)
    .onStart(() => scheduleOnRN(onPress));

  return (
    <GestureDetector gesture={Gesture.Simultaneous(pinch, pan, Gesture.Exclusive(doubleTap, singleTap))}>
      <View collapsable={false} style={styles.viewport}>
        <Animated.View style={[styles.photo, zoomStyle]}>
          <PhotoImage photo={photo} size="full" style={styles.photo} />
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  viewport: { flex: 1, overflow: 'hidden' },
  photo: { flex: 1 },
});
