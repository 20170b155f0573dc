import { Platform } from 'react-native';

import { PlotMap } from '../../components/maps/PlotMap';
import { NativeMapView } from './NativeMapView';
import { selectMapView } from './selectMapView';

jest.mock('react-native-maps', () => ({}));

afterEach(() => jest.restoreAllMocks());

test('Android with no Maps key gets the tile-less plot', () => {
  jest.replaceProperty(Platform, 'OS', 'android');

  expect(selectMapView()).toBe(PlotMap);
});

test('iOS gets map tiles with no key', () => {
  jest.replaceProperty(Platform, 'OS', 'ios');

  expect(selectMapView()).toBe(NativeMapView);
});
