import type { MapMarker } from '../../services/device';
import { buildStopMarkers } from '../../testing/markerFixtures';
import { buildClusterIndex, getZoom, listClusters, type Cluster } from './markerClusters';

const TOWN_ZOOM = 11;

function findClusters(markers: MapMarker[], zoom: number): Cluster[] {
  return listClusters(buildClusterIndex(markers), zoom).filter((marker) => marker.kind === 'cluster');
}

test.each([
  [30, 0],
  [31, 1],
])('%d stops seen from afar form %d clusters', (stopCount, expectedCount) => {
  expect(findClusters(buildStopMarkers(stopCount), 0)).toHaveLength(expectedCount);
});

test('each stop is drawn once, as itself or in one cluster', () => {
  const markers = buildStopMarkers(500);

  const drawnIds = listClusters(buildClusterIndex(markers), TOWN_ZOOM)
    .flatMap((marker) => (marker.kind === 'cluster' ? marker.members : [marker]))
    .map(({ id }) => id);

  expect(drawnIds.sort()).toEqual(markers.map(({ id }) => id).sort());
});

test.each([{ isSelected: true }, { status: 'underway' }, { status: 'arrived' }] as const)(
  'a stop with %j stays out of every cluster',
  (fields) => {
    const markers = buildStopMarkers(100).map((marker) => (marker.number === 7 ? { ...marker, ...fields } : marker));

    expect(buildClusterIndex(markers).singleMarkers.map(({ id }) => id)).toEqual(['stop-7']);
  },
);

test('a driver does not join a cluster of stops', () => {
  const driver: MapMarker = { kind: 'driver', id: 'driver', lat: 39.8, lng: -105.1, accessibilityLabel: 'Sam' };

  expect(buildClusterIndex([...buildStopMarkers(100), driver]).singleMarkers).toEqual([driver]);
});

test('stops at one address separate at their cluster’s expansion scale', () => {
  const markers = buildStopMarkers(40).map((marker) => ({ ...marker, lat: 39.8, lng: -105.1 }));

  const expansionZooms = findClusters(markers, TOWN_ZOOM).map(({ expansionRange }) => getZoom(expansionRange.minScale));

  expect(expansionZooms.map((zoom) => findClusters(markers, zoom))).toEqual([[]]);
});
