import { fireEvent, render, screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';

import type { MapMarker, MapViewProps } from '../../services/device';
import { buildStopMarkers } from '../../testing/markerFixtures';
import { PlotMap } from './PlotMap';

const MARKERS: MapMarker[] = [
  { kind: 'stop', id: 'north', status: 'pending', number: 1, lat: 39.9, lng: -105, accessibilityLabel: 'North' },
  { kind: 'stop', id: 'south', status: 'failed', number: 2, lat: 39.7, lng: -105, accessibilityLabel: 'South' },
];

function renderMap(props: Partial<MapViewProps> = {}): void {
  render(<PlotMap accessibilityLabel="Map" markers={MARKERS} {...props} />);
  fireEvent(screen.getByLabelText('Map'), 'layout', { nativeEvent: { layout: { width: 400, height: 600 } } });
}

test('with no tiles, markers are framed with north at the top', () => {
  renderMap();

  expect(screen.getByLabelText('North')).toHaveStyle({ top: expect.closeTo(22) });
  expect(screen.getByLabelText('South')).toHaveStyle({ top: expect.closeTo(534) });
});

test('a pressed marker reports its id', () => {
  const onMarkerPress = jest.fn();
  renderMap({ onMarkerPress });

  fireEvent.press(screen.getByRole('button', { name: 'South' }));

  expect(onMarkerPress).toHaveBeenCalledWith('south');
});

test('500 stops are drawn as fewer than 50 markers', () => {
  renderMap({ markers: buildStopMarkers(500), onMarkerPress: jest.fn() });

  expect(screen.getAllByRole('button').length).toBeLessThan(50);
});

test('a pressed cluster shows its stops', () => {
  const remoteStop = { kind: 'destination', id: 'remote', lat: 45, lng: -100, accessibilityLabel: 'Remote' } as const;
  renderMap({ markers: [...buildStopMarkers(40).map((marker) => ({ ...marker, lng: -105.1 })), remoteStop] });

  fireEvent.press(screen.getByRole('button', { name: 'Group of 40 stops' }));

  expect(screen.queryByLabelText('Group of 40 stops')).toBeNull();
  expect(screen.getByLabelText('Stop 40')).toBeOnTheScreen();
});

test('a cluster is drawn beside the underway stop that it would lie under', () => {
  const markers = buildStopMarkers(41).map((marker) => ({ ...marker, lat: 39.8, lng: -105.1 }));
  renderMap({ markers: markers.map((marker) => (marker.number === 1 ? { ...marker, status: 'underway' } : marker)) });

  const { left, top } = StyleSheet.flatten(screen.getByLabelText('Group of 40 stops').props.style);

  // The stop is at the map's centre, and the cluster's box is 52 dp wide.
  expect(Math.hypot(left + 26 - 200, top + 26 - 300)).toBeCloseTo(38);
});
