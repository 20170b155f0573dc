import { screen, waitFor } from '@testing-library/react-native';

import { renderScreen } from '../../testing';
import { FakeMapView } from '../../testing/fakeDeviceViews';
import { PinMap } from './PinMap';

const LATEST_PIN = { lat: 39.8, lng: -105.1 };
const CITY_CENTER = { lat: 40.71, lng: -74.01 };

function renderEmptyMap(stops: object[]): ReturnType<typeof renderScreen> {
  return renderScreen(<PinMap ref={null} point={null} statusTag={null} onPlace={jest.fn()} />, {
    http: {
      'GET /search/stops': { items: stops, next_cursor: null },
      'GET /addresses/main-town': { town: { label: 'New York City', ...CITY_CENTER } },
    },
  });
}

function getFallbackCenter(): unknown {
  return screen.UNSAFE_getByType(FakeMapView).props.fallbackCenter;
}

test('a map with no pin starts at the company’s latest stop', async () => {
  renderEmptyMap([LATEST_PIN]);

  await waitFor(() => expect(getFallbackCenter()).toEqual(LATEST_PIN));
});

test('in a company with no stops, it starts at the main town', async () => {
  renderEmptyMap([]);

  await waitFor(() => expect(getFallbackCenter()).toEqual(CITY_CENTER));
});
