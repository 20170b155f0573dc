import Supercluster, { type ClusterFeature, type PointFeature } from 'supercluster';

import type { DriverMarker, MapMarker, MapPoint, StopMarker } from '../../services/device';
import type { ScaleRange } from './mapCamera';

type ClusterMember = StopMarker | DriverMarker;

/** Stands for markers of one kind that would overlap. */
export type Cluster = MapPoint & {
  kind: 'cluster';
  id: string;
  memberKind: ClusterMember['kind'];
  members: ClusterMember[];
  /** The scales at which the members are no longer one cluster. */
  expansionRange: ScaleRange;
};

export type ClusterIndex = {
  singleMarkers: MapMarker[];
  groups: { memberKind: ClusterMember['kind']; tree: Supercluster<ClusterMember> }[];
};

/** Up to this many markers of a kind are all drawn, even where they overlap. */
const MAX_UNCLUSTERED_COUNT = 30;
/** The world's width at zoom 0, in dp. */
const BASE_SCALE = 512;
const CLUSTER_RADIUS = 46;
/** Markers about 40 m apart separate above this zoom. */
const MAX_CLUSTER_ZOOM = 16;
/** Keeps a requested scale clear of a zoom's boundary, which a native map's rounding could cross. */
const ZOOM_MARGIN = 0.25;

export function getZoom(scale: number): number {
  return Math.floor(Math.log2(scale / BASE_SCALE));
}

function getScale(zoom: number): number {
  return BASE_SCALE * 2 ** (zoom + ZOOM_MARGIN);
}

/** The selected marker and the stop that the driver is serving always stay visible. */
function canJoinCluster(marker: MapMarker): marker is ClusterMember {
  if (marker.isSelected || marker.kind === 'destination') return false;
  return marker.kind === 'driver' || (marker.status !== 'underway' && marker.status !== 'arrived');
}

function toFeature(marker: ClusterMember): PointFeature<ClusterMember> {
  return { type: 'Feature', properties: marker, geometry: { type: 'Point', coordinates: [marker.lng, marker.lat] } };
}

export function buildClusterIndex(markers: readonly MapMarker[]): ClusterIndex {
  const groups: ClusterIndex['groups'] = [];
  for (const memberKind of ['stop', 'driver'] as const) {
    const members = markers.filter(canJoinCluster).filter(({ kind }) => kind === memberKind);
    if (members.length <= MAX_UNCLUSTERED_COUNT) continue;
    const tree = new Supercluster<ClusterMember>({
      extent: BASE_SCALE,
      radius: CLUSTER_RADIUS,
      maxZoom: MAX_CLUSTER_ZOOM,
    });
    groups.push({ memberKind, tree: tree.load(members.map(toFeature)) });
  }
  const isIndexed = (marker: MapMarker) =>
    canJoinCluster(marker) && groups.some(({ memberKind }) => memberKind === marker.kind);
  return { groups, singleMarkers: markers.filter((marker) => !isIndexed(marker)) };
}

function toCluster(
  { memberKind, tree }: ClusterIndex['groups'][number],
  { properties: { cluster_id: clusterId }, geometry }: ClusterFeature<object>,
): Cluster {
  const [lng = 0, lat = 0] = geometry.coordinates;
  return {
    kind: 'cluster',
    id: `${memberKind}-cluster-${clusterId}`,
    lat,
    lng,
    memberKind,
    members: tree.getLeaves(clusterId, Infinity).map(({ properties }) => properties),
    expansionRange: {
      minScale: getScale(tree.getClusterExpansionZoom(clusterId)),
      maxScale: getScale(MAX_CLUSTER_ZOOM + 1),
    },
  };
}

function isCluster(feature: PointFeature<object>): feature is ClusterFeature<object> {
  return 'cluster' in feature.properties;
}

/** Returns every indexed marker at `zoom`, as itself or as part of a cluster. */
export function listClusters({ groups }: ClusterIndex, zoom: number): (ClusterMember | Cluster)[] {
  return groups.flatMap((group) =>
    group.tree
      .getClusters([-180, -90, 180, 90], zoom)
      .map((feature) => (isCluster(feature) ? toCluster(group, feature) : feature.properties)),
  );
}
