export type Coordinates = { lat: number; lng: number };

/** About 1 km from the first stop. A browser context starts here. */
export const DEPOT: Coordinates = { lat: 39.8028, lng: -105.0875 };

const STREETS = ['Everett Street', 'Kipling Parkway', 'Marshall Street', 'Cole Drive', 'Ralston Road'];
const RECIPIENTS = ['Harbor Café', 'Priya Nair', 'Olde Town Books', 'Marcus Whitfield', 'Ridge Dental'];

/** Returns a complete stop. Stops are at least 600 m apart, and each is further from the depot than the one before. */
export function buildDefaultStop(index: number) {
  return {
    address: `${100 + index * 12} ${STREETS[index % STREETS.length]}, Arvada, CO`,
    recipient_name: RECIPIENTS[index % RECIPIENTS.length],
    lat: DEPOT.lat + 0.008 + index * 0.006,
    lng: DEPOT.lng + (index % 2 === 0 ? -0.004 : 0.002),
    allowed_receipt_modes: ['signature' as const],
  };
}
