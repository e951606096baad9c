import { fireEvent, screen } from '@testing-library/react-native';
import { useImperativeHandle } from 'react';
import { Pressable, View } from 'react-native';

function MapMarker({ accessibilityLabel, point, opacity, onPress, onDragEnd, children }) {
  return (
    <Pressable
      role={onPress ? 'button' : 'img'}
      aria-label={accessibilityLabel}
      point={point}
      style={{ opacity }}
      onPress={onPress}
      onDragEnd={onDragEnd}
    >
      {children}
    </Pressable>
  );
}

function MapLine(props) {
  return <View testID="map-line" {...props} />;
}

/**
 * Find a map or a marker by its label; a marker has `props.point`. Lines have the test id `map-line`.
 * `handle` records the calls of `MapHandle`.
 */
export function createFakeMap() {
  const handle = { fitCoordinates: jest.fn(), centerOnPoint: jest.fn() };

  function MapView({ ref, onPress, ...props }) {
    useImperativeHandle(ref, () => handle);
    return <View onMapPress={onPress} {...props} />;
  }

  return { MapView, MapMarker, MapLine, handle };
}

export async function pressMap(mapLabel, point) {
  fireEvent(await screen.findByLabelText(mapLabel), 'mapPress', point);
}

export async function panMap(mapLabel, center) {
  fireEvent(await screen.findByLabelText(mapLabel), 'panStart');
  fireEvent(screen.getByLabelText(mapLabel), 'panEnd', center);
}

export async function dragMarker(markerLabel, point) {
  fireEvent(await screen.findByLabelText(markerLabel), 'dragEnd', point);
}
