import { fireEvent, screen } from '@testing-library/react-native';
import { useState, type ReactElement } from 'react';

import type { StopLocation } from '../../domain/addressMatch';
import type { Precision } from '../../store/api';
import { NETWORK_FAILURE, renderScreen } from '../../testing';
import { FakeMapView } from '../../testing/fakeDeviceViews';
import { AddressField } from './AddressField';

const MATCH_POINT = { lat: 39.8, lng: -105.1 };

function buildMatches(label: string, precision: Precision, needsConfirmation = true): object {
  return { items: [{ label, precision, ...MATCH_POINT, needs_confirmation: needsConfirmation, delivery_count: 0 }] };
}

/** Returns a function that reads the field's current value. */
function typeAddress(text: string, response: object): () => StopLocation | undefined {
  const locations: StopLocation[] = [];
  function Form(): ReactElement {
    const [location, setLocation] = useState<StopLocation>({
      address: '',
      lat: null,
      lng: null,
      pin_is_approximate: false,
    });
    return (
      <AddressField
        value={location}
        onChange={(newLocation) => {
          locations.push(newLocation);
          setLocation(newLocation);
        }}
      />
    );
  }
  renderScreen(<Form />, { http: { 'GET /addresses': response } });
  fireEvent.changeText(screen.getByLabelText('Address'), text);
  return () => locations.at(-1);
}

async function chooseStreetMatch(): Promise<() => StopLocation | undefined> {
  const getLocation = typeAddress('999 Alder St', buildMatches('Alder Street, Riverton', 'street'));
  fireEvent.press(await screen.findByText('Street only'));
  return getLocation;
}

test('a match is not taken until it is chosen', async () => {
  const getLocation = typeAddress('18 Alder', buildMatches('18 Alder Street', 'house'));

  await screen.findByText('Exact address');

  expect(getLocation()).toMatchObject({ address: '18 Alder', lat: null });
});

test('choosing a house sets its address and pin', async () => {
  const getLocation = typeAddress('18 Alder', buildMatches('18 Alder Street', 'house'));

  fireEvent.press(await screen.findByText('Exact address'));

  expect(getLocation()).toEqual({ address: '18 Alder Street', ...MATCH_POINT, pin_is_approximate: false });
});

test('a street match has no pin until it is confirmed', async () => {
  const getLocation = await chooseStreetMatch();

  expect(getLocation()).toMatchObject({ address: '999 Alder St', lat: null });
});

test('a street match confirmed where it is stays approximate', async () => {
  const getLocation = await chooseStreetMatch();

  fireEvent.press(screen.getByText('Confirm pin'));

  expect(getLocation()).toEqual({ address: '999 Alder St', ...MATCH_POINT, pin_is_approximate: true });
});

test('a pin moved by hand is exact', async () => {
  const getLocation = await chooseStreetMatch();

  fireEvent(screen.getByTestId('map-pin'), 'move', { lat: 1, lng: 2 });

  expect(getLocation()).toMatchObject({ lat: 1, lng: 2, pin_is_approximate: false });
});

test('editing the text asks for the pin to be confirmed again', async () => {
  const getLocation = typeAddress('18 Alder', buildMatches('18 Alder Street', 'house'));
  fireEvent.press(await screen.findByText('Exact address'));

  fireEvent.changeText(screen.getByLabelText('Address'), '81 Birch Road');

  expect(await screen.findByText('The address changed. Is the pin still right?')).toBeOnTheScreen();
  expect(getLocation()?.lat).toBeNull();
});

test.each([
  ['has no match', { items: [] }, /^No match/],
  ['cannot be searched', NETWORK_FAILURE, /^Address search isn’t available/],
])('an address that %s stays as typed and is pinned by hand', async (_case, response, message) => {
  const getLocation = typeAddress('The old mill', response);
  await screen.findByText(message);

  fireEvent.press(screen.getByTestId('map'), { lat: 1, lng: 2 });

  expect(getLocation()).toEqual({ address: 'The old mill', lat: 1, lng: 2, pin_is_approximate: false });
});

test.each([
  ['takes an exact match', false, MATCH_POINT.lat],
  ['leaves a near match', true, null],
])('the keyboard’s return key %s', async (_name, needsConfirmation, expectedLatitude) => {
  const getLocation = typeAddress('18 Alder Street', buildMatches('18 Alder Street', 'house', needsConfirmation));
  await screen.findByText('Exact address');

  fireEvent(screen.getByLabelText('Address'), 'submitEditing');

  expect(getLocation()?.lat).toBe(expectedLatitude);
});

test('with no pin, the map shows the best match', async () => {
  typeAddress('999 Alder St', buildMatches('Alder Street, Riverton', 'street'));

  await screen.findByText('Street only');

  expect(screen.UNSAFE_getByType(FakeMapView).props.fallbackCenter).toMatchObject(MATCH_POINT);
});
