import { buildMapsLink } from './mapsLink';

test('the Android link has the coordinates of the pin, with decimal points', () => {
  expect(buildMapsLink({ lat: 48.85696, lng: 2.3522 }, 'android')).toBe('geo:48.856960,2.352200?q=48.856960,2.352200');
});

test('the iOS link asks Apple Maps for driving directions', () => {
  expect(buildMapsLink({ lat: -33.9, lng: 18.4 }, 'ios')).toBe(
    'https://maps.apple.com/?daddr=-33.900000,18.400000&dirflg=d',
  );
});

test('a coordinate near zero has no exponent', () => {
  expect(buildMapsLink({ lat: 51.4779, lng: 1e-7 }, 'android')).toContain('51.477900,0.000000');
});
