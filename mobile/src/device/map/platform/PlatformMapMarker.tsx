import { useEffect, useEffectEvent, useRef, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Marker, type MapMarker, type MarkerDragStartEndEvent } from 'react-native-maps';
import { CENTER_ANCHOR, type MapMarkerProps } from '../mapAdapter.ts';
import { fromLatLng, toLatLng } from './mapConversion.ts';

/** Google Maps copies a tracked marker into a bitmap on every frame, so tracking ends soon after each change. */
const TRACKING_DURATION_MS = 500;

/** Android reads a marker's `zIndex` only when it creates the marker. */
export function PlatformMapMarker(props: MapMarkerProps): ReactElement {
  return <SnapshotMarker key={props.zIndex} {...props} />;
}

function SnapshotMarker({
  point,
  accessibilityLabel,
  size,
  anchor = CENTER_ANCHOR,
  zIndex,
  opacity,
  redrawKey = '',
  onPress,
  onDragEnd,
  children,
}: MapMarkerProps): ReactElement {
  const markerRef = useRef<MapMarker>(null);
  const [drawnKey, setDrawnKey] = useState<string | null>(null);
  const [dragCount, setDragCount] = useState(0);

  useEffect(() => {
    // Android stops updating the bitmap by itself even while tracking, so it is redrawn before and after.
    markerRef.current?.redraw();
    const timer = setTimeout(() => {
      markerRef.current?.redraw();
      setDrawnKey(redrawKey);
    }, TRACKING_DURATION_MS);
    return () => clearTimeout(timer);
  }, [redrawKey]);

  // A native marker stays where it was dropped, even when the caller refuses the move and leaves `point` unchanged.
  const restorePosition = useEffectEvent(() => markerRef.current?.setCoordinates(toLatLng(point)));
  useEffect(() => {
    if (dragCount > 0) restorePosition();
  }, [dragCount]);

  function handleDragEnd({ nativeEvent }: MarkerDragStartEndEvent): void {
    onDragEnd?.(fromLatLng(nativeEvent.coordinate));
    setDragCount(dragCount + 1);
  }

  return (
    <Marker
      ref={markerRef}
      coordinate={toLatLng(point)}
      accessibilityLabel={accessibilityLabel}
      // Google Maps reads `anchor` and Apple Maps `centerOffset`.
      anchor={anchor}
      centerOffset={{ x: (0.5 - anchor.x) * size.width, y: (0.5 - anchor.y) * size.height }}
      zIndex={zIndex}
      opacity={opacity}
      tracksViewChanges={drawnKey !== redrawKey}
      draggable={onDragEnd !== undefined}
      stopPropagation
      onPress={() => onPress?.()}
      onDragEnd={handleDragEnd}
    >
      {/* Without `collapsable={false}`, React Native removes this view and the bitmap is cropped. */}
      <View collapsable={false} style={size}>
        {children}
      </View>
    </Marker>
  );
}
