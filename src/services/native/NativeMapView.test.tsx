import { fireEvent, render, screen } from '@testing-library/react-native';

import { buildStopMarkers } from '../../testing/markerFixtures';
import type { MapMarker, MapViewProps } from '../device';
import { NativeMapView } from './NativeMapView';

const mockAnimateToRegion = jest.fn();

jest.mock('react-native-maps', () => {
  const { Component, createElement } = jest.requireActual<typeof import('react')>('react');
  class TileMap extends Component {
    animateToRegion = mockAnimateToRegion;
    render() {
      return createElement('TileMap', this.props);
    }
  }
  return { __esModule: true, default: TileMap, Marker: 'Marker' };
});

const DRIVER: MapMarker = { kind: 'driver', id: 'driver', lat: 48.85, lng: 2.35, accessibilityLabel: 'Sam' };

function renderReadyMap(props: Partial<MapViewProps>): void {
  render(<NativeMapView accessibilityLabel="Map" {...props} />);
  fireEvent(screen.getByLabelText('Map'), 'layout', { nativeEvent: { layout: { width: 390, height: 600 } } });
  fireEvent(screen.getByTestId('tile-map'), 'mapReady');
}

beforeEach(() => mockAnimateToRegion.mockClear());

test('a single marker is framed with the streets around it', () => {
  renderReadyMap({ markers: [DRIVER] });

  const [region] = mockAnimateToRegion.mock.lastCall;
  expect(region.latitude).toBeCloseTo(DRIVER.lat, 4);
  expect(region.longitudeDelta).toBeCloseTo(0.006, 3);
});

test('the camera does not move before the map is ready', () => {
  render(<NativeMapView accessibilityLabel="Map" markers={[DRIVER]} />);

  expect(mockAnimateToRegion).not.toHaveBeenCalled();
});

test('a marker that moves leaves the view where the user put it', () => {
  renderReadyMap({ markers: [DRIVER] });

  screen.rerender(<NativeMapView accessibilityLabel="Map" markers={[{ ...DRIVER, lat: 49 }]} />);

  expect(mockAnimateToRegion).toHaveBeenCalledTimes(1);
});

test('dropping the pin reports its new point', () => {
  const onMove = jest.fn();
  renderReadyMap({ pin: { lat: 1, lng: 2, accessibilityLabel: 'Pin', onMove } });

  fireEvent(screen.getByLabelText('Pin'), 'dragEnd', { nativeEvent: { coordinate: { latitude: 3, longitude: 4 } } });

  expect(onMove).toHaveBeenCalledWith({ lat: 3, lng: 4 });
});

test('a press on a marker is not a press on the map', () => {
  const onPress = jest.fn();
  renderReadyMap({ markers: [DRIVER], onPress });

  const nativeEvent = { action: 'marker-press', coordinate: { latitude: 3, longitude: 4 } };
  fireEvent(screen.getByTestId('tile-map'), 'press', { nativeEvent });

  expect(onPress).not.toHaveBeenCalled();
});

test("a marker's picture is one native view of the marker's full size", () => {
  renderReadyMap({ markers: [DRIVER] });

  const picture = screen.getByLabelText('Sam').findByProps({ collapsable: false });

  expect(picture.props.style).toContainEqual({ width: 92, height: 92 });
});

describe('with 500 stops', () => {
  function moveCamera(longitudeDelta: number): void {
    const region = { latitude: 39.8, longitude: -105.1, latitudeDelta: longitudeDelta, longitudeDelta };
    fireEvent(screen.getByTestId('tile-map'), 'regionChangeComplete', region);
  }

  beforeEach(() => renderReadyMap({ markers: buildStopMarkers(500) }));

  test('a close view draws only the stops near it', () => {
    moveCamera(0.004);

    expect(screen.getByLabelText('Stop 1')).toBeOnTheScreen();
    expect(screen.queryByLabelText('Stop 500')).toBeNull();
  });

  test('a pressed cluster frames its stops', () => {
    moveCamera(10);

    fireEvent.press(screen.getByLabelText('Group of 500 stops'));

    expect(mockAnimateToRegion).toHaveBeenLastCalledWith(
      expect.objectContaining({ longitude: expect.closeTo(-105.076, 3), longitudeDelta: expect.closeTo(0.06, 2) }),
      300,
    );
  });
});
