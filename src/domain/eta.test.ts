import { computeEta, getEtaReading } from './eta';

const toIso = (time: string) => `2027-01-12T${time}.000Z`;
const NOW_MS = Date.parse(toIso('10:45:30'));

function readEta(status: string, eta: string, updatedAt = '10:43:00') {
  return getEtaReading({ status, eta: toIso(eta), eta_updated_at: toIso(updatedAt) }, NOW_MS);
}

test('the ETA is now plus the driving time', () => {
  const fiveKilometersNorth = { lat: 5000 / 111_195, lng: 0 };
  expect(computeEta({ lat: 0, lng: 0 }, fiveKilometersNorth, 30, NOW_MS)).toBe(toIso('10:55:30'));
});

test('an underway stop reads as an arrival time', () => {
  expect(readEta('underway', '10:49:00')).toEqual({ kind: 'arrival', at: toIso('10:49:00') });
});

test('a pending stop reads as a lower bound', () => {
  expect(readEta('pending', '10:55:00')).toEqual({ kind: 'not_before', at: toIso('10:55:00') });
});

test('an underway stop with a past ETA is running late', () => {
  expect(readEta('underway', '10:44:59')).toEqual({ kind: 'running_late' });
});

test('an ETA in the current minute is not late', () => {
  expect(readEta('underway', '10:45:00')?.kind).toBe('arrival');
});

test('a pending stop with a past ETA shows the age of the ETA', () => {
  expect(readEta('pending', '10:44:00')).toEqual({ kind: 'stale', ageMinutes: 2 });
});

test('the ETA is stale after 15 minutes without a position', () => {
  expect(readEta('underway', '11:20:00', '10:30:30')).toEqual({ kind: 'stale', ageMinutes: 15 });
});

test.each(['arrived', 'delivered', 'partial', 'failed'])('a stop with status %s has no ETA', (status) => {
  expect(readEta(status, '10:49:00')).toBeUndefined();
});
