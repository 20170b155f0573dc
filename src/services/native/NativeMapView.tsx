import {
  memo,
  useCallback,
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useRef,
  useState,
  type ReactElement,
} from 'react';
import { StyleSheet, View } from 'react-native';
import TileMap, { type LatLng, type MapPressEvent, type Region } from 'react-native-maps';

import { getClusterArcs } from '../../components/maps/ClusterBadge';
import {
  centerCamera,
  framePoints,
  getMapPoints,
  unprojectPixel,
  type MapCamera,
  type ScaleRange,
  type Size,
} from '../../components/maps/mapCamera';
import { getMarkerZIndex, MarkerBadge } from '../../components/maps/MarkerBadge';
import { PIN_SIZE, PinIcon } from '../../components/maps/PinIcon';
import { useVisibleMarkers, type VisibleMarker } from '../../components/maps/useVisibleMarkers';
import { useTheme } from '../../theme';
import type { MapPoint, MapViewProps } from '../device';
import { NativeMarker } from './NativeMarker';

const ANIMATION_DURATION_MS = 300;
/** The map reports its region only when it comes to rest, so markers this far outside it are drawn for a pan. */
const VIEW_MARGIN = 200;
const CENTER_ANCHOR = { x: 0.5, y: 0.5 };
/** Google positions a marker by `anchor` and Apple by `centerOffset`. Both put the pin's tip on its coordinate. */
const PIN_PLACEMENT = { anchor: { x: 0.5, y: 1 }, centerOffset: { x: 0, y: -PIN_SIZE / 2 } };

function toLatLng({ lat, lng }: MapPoint): LatLng {
  return { latitude: lat, longitude: lng };
}

function toMapPoint({ latitude, longitude }: LatLng): MapPoint {
  return { lat: latitude, lng: longitude };
}

/** Unlike `fitToCoordinates`, this does not zoom all the way in on a single point. */
function getRegion(points: MapPoint[], size: Size, scaleRange?: ScaleRange): Region {
  const camera = framePoints(points, size, {}, scaleRange);
  const northWest = unprojectPixel({ x: 0, y: 0 }, camera, size);
  const southEast = unprojectPixel({ x: size.width, y: size.height }, camera, size);
  return {
    latitude: (northWest.lat + southEast.lat) / 2,
    longitude: (northWest.lng + southEast.lng) / 2,
    latitudeDelta: northWest.lat - southEast.lat,
    longitudeDelta: southEast.lng - northWest.lng,
  };
}

function toCamera(region: Region, size: Size): MapCamera {
  return centerCamera(toMapPoint(region), (size.width * 360) / region.longitudeDelta);
}

function getPictureKey(marker: VisibleMarker): string {
  if (marker.kind === 'cluster') return JSON.stringify([marker.id, marker.members.length, getClusterArcs(marker)]);
  const { lat, lng, accessibilityLabel, ...picture } = marker;
  return JSON.stringify(picture);
}

/** Takes the marker's fields as props, so that a moving driver does not render the unchanged stops again. */
const BadgeMarker = memo(function BadgeMarker({
  onPress,
  ...marker
}: VisibleMarker & { onPress(marker: VisibleMarker): void }): ReactElement {
  return (
    <NativeMarker
      coordinate={toLatLng(marker)}
      anchor={CENTER_ANCHOR}
      zIndex={getMarkerZIndex(marker)}
      accessibilityLabel={marker.accessibilityLabel}
      stopPropagation
      onPress={() => onPress(marker)}
    >
      <MarkerBadge marker={marker} />
    </NativeMarker>
  );
});

export function NativeMapView({ ref, ...props }: MapViewProps): ReactElement {
  const { pin, fallbackCenter, isInteractive = true, onMarkerPress, onPress } = props;
  const { top = 0, bottom = 0 } = props.padding ?? {};
  const { isDark } = useTheme();
  const mapRef = useRef<TileMap>(null);
  const [size, setSize] = useState<Size>({ width: 0, height: 0 });
  const [region, setRegion] = useState<Region | null>(null);
  const [isMapReady, setIsMapReady] = useState(false);
  const points = getMapPoints(props);
  // Android throws when the camera moves before the map has a size.
  const canFrame = isMapReady && size.width > 0;
  const camera = region ? toCamera(region, size) : framePoints(points, size, props.padding);
  const markers = useVisibleMarkers(props.markers, { camera, size, margin: VIEW_MARGIN });

  function showPoints(targetPoints: MapPoint[], durationMs: number, scaleRange?: ScaleRange): void {
    if (!canFrame || targetPoints.length === 0) return;
    const paddedSize = { width: size.width, height: Math.max(size.height - top - bottom, 1) };
    mapRef.current?.animateToRegion(getRegion(targetPoints, paddedSize, scaleRange), durationMs);
  }

  useImperativeHandle(ref, () => ({
    fitToPoints: (requestedPoints = points) => showPoints(requestedPoints, ANIMATION_DURATION_MS),
  }));

  const frameContent = useEffectEvent(() => {
    showPoints(points.length === 0 && fallbackCenter ? [fallbackCenter] : points, 0);
  });
  const framingKey = JSON.stringify(isInteractive ? points.length > 0 || fallbackCenter : points);
  useEffect(() => frameContent(), [canFrame, framingKey]);

  function handleMarkerPress(marker: VisibleMarker): void {
    if (marker.kind === 'cluster') showPoints(marker.members, ANIMATION_DURATION_MS, marker.expansionRange);
    else onMarkerPress?.(marker.id);
  }

  const markerPressRef = useRef(handleMarkerPress);
  useEffect(() => {
    markerPressRef.current = handleMarkerPress;
  });
  const pressMarker = useCallback((marker: VisibleMarker) => markerPressRef.current(marker), []);

  function handlePress({ nativeEvent }: MapPressEvent): void {
    if (nativeEvent.action === 'marker-press') return;
    const point = toMapPoint(nativeEvent.coordinate);
    pin?.onMove(point);
    onPress?.(point);
  }

  return (
    <View
      aria-label={props.accessibilityLabel}
      onLayout={({ nativeEvent: { layout } }) => setSize({ width: layout.width, height: layout.height })}
      style={[styles.frame, !isInteractive && styles.still, props.style]}
    >
      <TileMap
        ref={mapRef}
        testID="tile-map"
        mapPadding={{ top, bottom, left: 0, right: 0 }}
        userInterfaceStyle={isDark ? 'dark' : 'light'}
        rotateEnabled={false}
        pitchEnabled={false}
        toolbarEnabled={false}
        moveOnMarkerPress={false}
        onMapReady={() => setIsMapReady(true)}
        onRegionChangeComplete={setRegion}
        onPress={handlePress}
        style={StyleSheet.absoluteFill}
      >
        {markers.map((marker) => (
          <BadgeMarker key={getPictureKey(marker)} {...marker} onPress={pressMarker} />
        ))}
        {pin && (
          <NativeMarker
            {...PIN_PLACEMENT}
            coordinate={toLatLng(pin)}
            accessibilityLabel={pin.accessibilityLabel}
            draggable
            stopPropagation
            onDragEnd={({ nativeEvent }) => pin.onMove(toMapPoint(nativeEvent.coordinate))}
          >
            <PinIcon />
          </NativeMarker>
        )}
      </TileMap>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden' },
  still: { pointerEvents: 'none' },
});
