import { useState, type ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { offsetPoint, projectToScreen } from '../camera.ts';
import { CENTER_ANCHOR, type MapMarkerProps } from '../mapAdapter.ts';
import { usePlainMap } from './plainMapContext.ts';

/** Markers cover every line, as they do on the native maps. */
const BASE_Z_INDEX = 100;
const MIN_DRAG_DISTANCE = 4;
const NO_TRANSLATION = { x: 0, y: 0 };

export function PlainMapMarker({
  point,
  accessibilityLabel,
  size,
  anchor = CENTER_ANCHOR,
  zIndex = 0,
  opacity,
  onPress,
  onDragEnd,
  children,
}: MapMarkerProps): ReactElement {
  const { camera, viewport } = usePlainMap();
  const [translation, setTranslation] = useState(NO_TRANSLATION);

  const { x, y } = projectToScreen(point, camera, viewport);
  const frameStyle = {
    ...size,
    left: x + translation.x - anchor.x * size.width,
    top: y + translation.y - anchor.y * size.height,
    zIndex: BASE_Z_INDEX + zIndex,
    opacity,
  };

  if (!onPress && !onDragEnd) {
    return (
      <View accessible role="img" aria-label={accessibilityLabel} style={[styles.staticMarker, frameStyle]}>
        {children}
      </View>
    );
  }

  const drag = Gesture.Pan()
    .runOnJS(true)
    .enabled(onDragEnd !== undefined)
    .minDistance(MIN_DRAG_DISTANCE)
    .onUpdate(({ translationX, translationY }) => setTranslation({ x: translationX, y: translationY }))
    .onEnd(({ translationX, translationY }, isCompleted) => {
      if (isCompleted) onDragEnd?.(offsetPoint(point, { x: translationX, y: translationY }, camera.zoom));
      setTranslation(NO_TRANSLATION);
    });

  return (
    <GestureDetector gesture={drag}>
      <Pressable role="button" aria-label={accessibilityLabel} onPress={onPress} style={[styles.marker, frameStyle]}>
        {children}
      </Pressable>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  marker: { position: 'absolute' },
  staticMarker: { position: 'absolute', pointerEvents: 'none' },
});
