import { fireEvent, render, screen } from '@testing-library/react-native';
import { GestureHandlerRootView, State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { Path } from 'react-native-svg';
import { createPlainMap } from '../../src/device/map/plain/createPlainMap.tsx';
import { GridBackdrop } from '../../src/device/map/plain/GridBackdrop.tsx';

const { MapView, MapLine } = createPlainMap(GridBackdrop);

function renderMap(props) {
  render(<MapView accessibilityLabel="Map" {...props} />, { wrapper: GestureHandlerRootView });
  fireEvent(screen.getByLabelText('Map'), 'layout', { nativeEvent: { layout: { width: 390, height: 844 } } });
}

it('draws a route across the 180th meridian from margin to margin', () => {
  const coordinates = [
    [-16.8, 179.995],
    [-16.8, -179.995],
  ];

  renderMap({
    initialCoordinates: coordinates,
    children: <MapLine coordinates={coordinates} color="#22D3EE" width={5} zIndex={1} />,
  });

  expect(screen.UNSAFE_getAllByType(Path).at(-1).props.d).toBe('M52.0 422.0L338.0 422.0');
});

it('reports the point below a tap', () => {
  const onPress = jest.fn();
  renderMap({ initialCoordinates: [[57.7, 11.96]], onPress });

  fireGestureHandler(getByGestureTestId('map-tap'), [{ state: State.ACTIVE, x: 195, y: 422 }]);

  expect(onPress).toHaveBeenCalledWith({ lat: expect.closeTo(57.7, 6), lng: expect.closeTo(11.96, 6) });
});

it('labels its scale bar with the length of a grid cell', () => {
  renderMap({ initialCoordinates: [[57.7, 11.96]] });

  expect(screen.getByText('160 m', { includeHiddenElements: true })).toBeOnTheScreen();
});
