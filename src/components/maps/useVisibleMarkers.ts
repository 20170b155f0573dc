import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import type { MapMarker } from '../../services/device';
import { isInView, projectPoint, unprojectPixel, type MapCamera, type Pixel, type Size } from './mapCamera';
import { buildClusterIndex, getZoom, listClusters, type Cluster } from './markerClusters';

export type ClusterMarker = Cluster & { accessibilityLabel: string };

export type VisibleMarker = MapMarker | ClusterMarker;

type Viewport = { camera: MapCamera; size: Size; margin: number };

/** The distance in dp at which a marker no longer covers a cluster's count. */
const CLUSTER_CLEARANCE = 38;

/** A cluster's position is only an average, so it gives way to a marker that would cover it. */
function moveClearOf(cluster: ClusterMarker, markerPositions: Pixel[], { camera, size }: Viewport): ClusterMarker {
  const { x, y } = projectPoint(cluster, camera, size);
  const cover = markerPositions.find((position) => Math.hypot(x - position.x, y - position.y) < CLUSTER_CLEARANCE);
  if (!cover) return cluster;
  const angle = Math.atan2(y - cover.y, x - cover.x);
  const position = {
    x: cover.x + CLUSTER_CLEARANCE * Math.cos(angle),
    y: cover.y + CLUSTER_CLEARANCE * Math.sin(angle),
  };
  return { ...cluster, ...unprojectPixel(position, camera, size) };
}

/** Returns what a map draws. On a crowded map, that is clusters and only what lies within `margin` dp of the view. */
export function useVisibleMarkers(markers: MapMarker[] | undefined, viewport: Viewport): VisibleMarker[] {
  const { t } = useTranslation('dispatcher');
  const { camera, size, margin } = viewport;
  const zoom = getZoom(camera.scale);
  const index = useMemo(() => buildClusterIndex(markers ?? []), [markers]);
  const clusteredMarkers = useMemo(
    () =>
      listClusters(index, zoom).map((marker) =>
        marker.kind === 'cluster'
          ? { ...marker, accessibilityLabel: t(`map.cluster.${marker.memberKind}`, { count: marker.members.length }) }
          : marker,
      ),
    [index, zoom, t],
  );
  const singlePositions = index.singleMarkers.map((marker) => projectPoint(marker, camera, size));
  const markersInView = clusteredMarkers
    .filter((marker) => isInView(projectPoint(marker, camera, size), size, margin))
    .map((marker) => (marker.kind === 'cluster' ? moveClearOf(marker, singlePositions, viewport) : marker));
  return [...markersInView, ...index.singleMarkers];
}
