import { act, fireEvent, render, screen } from '@testing-library/react-native';
import Constants from 'expo-constants';
import { createRef } from 'react';
import { Platform, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { commands } from 'react-native-maps';
import { Path } from 'react-native-svg';
import { selectNativeMap } from '../../src/device/map/nativeMap.ts';

jest.mock('expo-constants', () => ({ __esModule: true, default: { expoConfig: { extra: {} } } }));

jest.mock('react-native-maps', () => {
  const { useImperativeHandle } = require('react');
  const { View } = require('react-native');
  const commands = {
    animateToRegion: jest.fn(),
    animateCamera: jest.fn(),
    redraw: jest.fn(),
    setCoordinates: jest.fn(),
  };
  const createComponent = (testID) =>
    function NativeComponent({ ref, ...props }) {
      useImperativeHandle(ref, () => commands);
      return <View testID={testID} {...props} />;
    };
  return {
    __esModule: true,
    default: createComponent('native-map'),
    Marker: createComponent('native-marker'),
    Polyline: createComponent('native-line'),
    PROVIDER_GOOGLE: 'google',
    commands,
  };
});

const ROUTE = [
  [57.7, 11.96],
  [57.71, 11.98],
];
const POINT = { lat: 57.7, lng: 11.96 };
const OTHER_LAT_LNG = { latitude: 57.71, longitude: 11.98 };

function selectMap({ hasKey }) {
  Constants.expoConfig.extra.hasGoogleMapsKey = { ios: hasKey, android: hasKey };
  return selectNativeMap();
}

function renderMap({ MapView }, props) {
  render(<MapView accessibilityLabel="Map" initialCoordinates={ROUTE} {...props} />, {
    wrapper: GestureHandlerRootView,
  });
  fireEvent(screen.getByLabelText('Map'), 'layout', { nativeEvent: { layout: { width: 390, height: 844 } } });
}

function emitMapEvent(eventName, ...values) {
  fireEvent(screen.getByTestId('native-map'), eventName, ...values);
}

function runTimers() {
  act(() => jest.runOnlyPendingTimers());
}

beforeEach(() => {
  jest.useFakeTimers();
  Object.values(commands).forEach((command) => command.mockClear());
});
afterEach(() => jest.useRealTimers());

describe('the Google map', () => {
  function renderGoogleMap(props) {
    renderMap(selectMap({ hasKey: true }), props);
  }

  it('uses the dark style', () => {
    renderGoogleMap();

    expect(screen.getByTestId('native-map').props).toMatchObject({
      provider: 'google',
      userInterfaceStyle: 'dark',
      customMapStyle: expect.arrayContaining([
        { featureType: 'all', elementType: 'geometry', stylers: [{ color: '#161B26' }] },
      ]),
    });
  });

  it('shows the outline of the route before it is ready', () => {
    renderGoogleMap();

    expect(screen.getByTestId('map-placeholder').findAllByType(Path)).toHaveLength(1);
  });

  it('removes the outline when it is ready', () => {
    renderGoogleMap();

    emitMapEvent('mapReady');

    expect(screen.queryByTestId('map-placeholder')).not.toBeOnTheScreen();
  });

  it('fits the route once, although the layout changes later', () => {
    renderGoogleMap();

    emitMapEvent('mapReady');
    runTimers();
    fireEvent(screen.getByLabelText('Map'), 'layout', { nativeEvent: { layout: { width: 390, height: 500 } } });
    runTimers();

    expect(commands.animateToRegion).toHaveBeenCalledTimes(1);
  });

  it('postpones a fit until it is ready', () => {
    const ref = createRef();
    renderGoogleMap({ ref });

    act(() => ref.current.fitCoordinates([[59.91, 10.75]]));
    emitMapEvent('mapReady');
    runTimers();

    expect(commands.animateToRegion.mock.calls).toMatchObject([[{ latitude: expect.closeTo(59.91) }, 0]]);
  });

  it('sends no fit in the frame of its request, which can also change the padding', () => {
    const ref = createRef();
    renderGoogleMap({ ref });
    emitMapEvent('mapReady');

    act(() => ref.current.fitCoordinates(ROUTE));

    expect(commands.animateToRegion).not.toHaveBeenCalled();
  });

  it.each([0.0167, -359.9833])('reports zoom 15 for a longitudeDelta of %d', (longitudeDelta) => {
    const onZoomChange = jest.fn();
    renderGoogleMap({ onZoomChange });

    emitMapEvent('regionChangeComplete', { ...OTHER_LAT_LNG, longitudeDelta }, { isGesture: true });

    expect(onZoomChange).toHaveBeenCalledWith(expect.closeTo(15, 1));
  });

  it('limits a padding that would cover the whole map', () => {
    renderGoogleMap({ insets: { top: 300, bottom: 600 } });

    expect(screen.getByTestId('native-map').props.mapPadding).toMatchObject({ top: 300, bottom: 504 });
  });

  it('starts with a narrow region across the 180th meridian', () => {
    renderGoogleMap({
      initialCoordinates: [
        [-16.8, 179.995],
        [-16.8, -179.995],
      ],
    });

    expect(screen.getByTestId('native-map').props.initialRegion.longitudeDelta).toBeLessThan(0.02);
  });

  it('keeps the logo above the bottom inset', () => {
    renderGoogleMap({ insets: { top: 100, bottom: 200 } });

    expect(screen.getByTestId('native-map').props.mapPadding).toEqual({ top: 100, bottom: 200, left: 0, right: 0 });
  });

  it('takes no touches when it is not interactive', () => {
    renderGoogleMap({ isInteractive: false });

    expect(screen.getByLabelText('Map')).toHaveStyle({ pointerEvents: 'none' });
  });

  it.each([
    ['press', [[{ lat: 57.71, lng: 11.98 }]]],
    ['marker-press', []],
  ])('filters a press with action %s', (action, expectedCalls) => {
    const onPress = jest.fn();
    renderGoogleMap({ onPress });

    emitMapEvent('press', { nativeEvent: { action, coordinate: OTHER_LAT_LNG } });

    expect(onPress.mock.calls).toEqual(expectedCalls);
  });

  it.each([
    [true, [[{ lat: 57.71, lng: 11.98 }]]],
    [false, []],
  ])('filters a camera change with isGesture %s', (isGesture, expectedCalls) => {
    const onPanEnd = jest.fn();
    renderGoogleMap({ onPanEnd });

    emitMapEvent('regionChangeStart', OTHER_LAT_LNG, { isGesture });
    emitMapEvent('regionChangeComplete', OTHER_LAT_LNG, { isGesture });

    expect(onPanEnd.mock.calls).toEqual(expectedCalls);
  });

  it('unmounts a line of fewer than two coordinates', () => {
    const { MapLine } = selectMap({ hasKey: true });

    render(<MapLine coordinates={[ROUTE[0]]} color="#22D3EE" width={5} zIndex={1} />);

    expect(screen.queryByTestId('native-line')).not.toBeOnTheScreen();
  });
});

describe('a native marker', () => {
  function createMarker(props) {
    const { MapMarker } = selectMap({ hasKey: true });
    return (
      <MapMarker point={POINT} accessibilityLabel="Pin" size={{ width: 36, height: 44 }} {...props}>
        <View />
      </MapMarker>
    );
  }

  it('has one child of a fixed size that cannot be flattened', () => {
    render(createMarker());

    expect(screen.getByTestId('native-marker').props.children.props).toMatchObject({
      collapsable: false,
      style: { width: 36, height: 44 },
    });
  });

  it('stops tracking its view after it is drawn', () => {
    render(createMarker());

    act(() => jest.advanceTimersByTime(500));

    expect(screen.getByTestId('native-marker').props.tracksViewChanges).toBe(false);
  });

  it.each([
    ['redrawKey', { redrawKey: 'loaded' }, 1],
    ['point', { point: { lat: 57.71, lng: 11.98 } }, 0],
  ])('redraws as often as a changed %s needs', (_propName, props, expectedCount) => {
    render(createMarker());
    act(() => jest.advanceTimersByTime(500));
    commands.redraw.mockClear();

    screen.rerender(createMarker(props));

    expect(commands.redraw).toHaveBeenCalledTimes(expectedCount);
  });

  it('converts its anchor to an offset for Apple Maps', () => {
    render(createMarker({ anchor: { x: 0.5, y: 1 } }));

    expect(screen.getByTestId('native-marker').props.centerOffset).toEqual({ x: 0, y: -22 });
  });

  it('reports where a drag ends', () => {
    const onDragEnd = jest.fn();
    render(createMarker({ onDragEnd }));

    fireEvent(screen.getByTestId('native-marker'), 'dragEnd', { nativeEvent: { coordinate: OTHER_LAT_LNG } });

    expect(onDragEnd).toHaveBeenCalledWith({ lat: 57.71, lng: 11.98 });
  });

  it('returns to its point after a refused drag', () => {
    render(createMarker({ onDragEnd: jest.fn() }));

    fireEvent(screen.getByTestId('native-marker'), 'dragEnd', { nativeEvent: { coordinate: OTHER_LAT_LNG } });

    expect(commands.setCoordinates).toHaveBeenCalledWith({ latitude: 57.7, longitude: 11.96 });
  });
});

describe('a build without a key', () => {
  it('mounts a native map only on iOS, with the default provider', () => {
    renderMap(selectMap({ hasKey: false }));

    const providers = screen.queryAllByTestId('native-map').map((map) => map.props.provider ?? 'default');
    expect(providers).toEqual(Platform.select({ ios: ['default'], android: [] }));
  });

  it('treats a camera change after a touch as a pan on Apple Maps', () => {
    const onPanEnd = jest.fn();
    const platformMap = selectMap({ hasKey: true });
    Constants.expoConfig.extra.hasGoogleMapsKey = {};
    renderMap(platformMap, { onPanEnd });

    fireEvent(screen.getByLabelText('Map'), 'touchStart');
    emitMapEvent('regionChangeStart', OTHER_LAT_LNG, { isGesture: false });
    emitMapEvent('regionChangeComplete', OTHER_LAT_LNG, { isGesture: false });

    expect(onPanEnd).toHaveBeenCalledWith({ lat: 57.71, lng: 11.98 });
  });
});
