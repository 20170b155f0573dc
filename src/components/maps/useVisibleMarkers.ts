import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import type { MapMarker } from '../../services/device';
import { isInView, projectPoint, type MapCamera, type Size } from './mapCamera';
import { buildClusterIndex, getZoom, listClusters, type Cluster } from './markerClusters';

export type ClusterMarker = Cluster & { accessibilityLabel: string };

export type VisibleMarker = MapMarker | ClusterMarker;

type Viewport = { camera: MapCamera; size: Size; margin: number };

/** Returns what a map draws. On a crowded map, that is clusters and only what lies within `margin` dp of the view. */
export function useVisibleMarkers(
  markers: MapMarker[] | undefined,
  { camera, size, margin }: Viewport,
): VisibleMarker[] {
  const { t } = useTranslation('dispatcher');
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
  return [
    ...clusteredMarkers.filter((marker) => isInView(projectPoint(marker, camera, size), size, margin)),
    ...index.singleMarkers,
  ];
}
