import { useImperativeHandle, useState, type ComponentType, type ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import type { MapPoint, MapViewProps } from '../../services/device';
import { createThemedStyles } from '../../theme';
import { GridBackdrop, type BackdropProps } from './GridBackdrop';
import { framePoints, getMapPoints, isInView, panCamera, projectPoint, unprojectPixel, zoomCamera } from './mapCamera';
import type { MapCamera, Pixel, Size } from './mapCamera';
import { getMarkerSize, getMarkerZIndex, MarkerBadge } from './MarkerBadge';
import { PlotPin } from './PlotPin';
import { useVisibleMarkers, type VisibleMarker } from './useVisibleMarkers';

type PlotMapProps = MapViewProps & { Backdrop?: ComponentType<BackdropProps> };

/** Coordinates do not mirror in a right-to-left language. */
const LEFT_TO_RIGHT = { direction: 'ltr' } as const;

/** Keeps a marker until all of it has left the view. */
const VIEW_MARGIN = 48;

/** A map that needs no tiles and no native map SDK: markers at their true relative positions, over a backdrop. */
export function PlotMap({ ref, Backdrop = GridBackdrop, ...props }: PlotMapProps): ReactElement {
  const { pin, fallbackCenter, padding, isInteractive = true, onMarkerPress, onPress } = props;
  const styles = useStyles();
  const [size, setSize] = useState<Size>({ width: 0, height: 0 });
  const [framedPoints, setFramedPoints] = useState<MapPoint[]>([]);
  const [userCamera, setUserCamera] = useState<MapCamera | null>(null);

  const points = getMapPoints(props);
  if (framedPoints.length === 0 && points.length > 0) setFramedPoints(points);
  const targetPoints = isInteractive ? framedPoints : points;
  const framingCamera = framePoints(
    targetPoints.length === 0 && fallbackCenter ? [fallbackCenter] : targetPoints,
    size,
    padding,
  );
  const camera = userCamera ?? framingCamera;
  const markers = useVisibleMarkers(props.markers, { camera, size, margin: VIEW_MARGIN });

  useImperativeHandle(ref, () => ({
    fitToPoints: (requestedPoints = points) => {
      setFramedPoints(requestedPoints);
      setUserCamera(null);
    },
  }));

  function zoomAt(factor: number, focus: Pixel): void {
    if (isInteractive) setUserCamera((previous) => zoomCamera(previous ?? framingCamera, factor, focus, size));
  }

  function movePin(position: Pixel): void {
    setUserCamera(camera);
    pin?.onMove(unprojectPixel(position, camera, size));
  }

  function pressMarker(marker: VisibleMarker): void {
    if (marker.kind === 'cluster') setUserCamera(framePoints(marker.members, size, padding, marker.expansionRange));
    else onMarkerPress?.(marker.id);
  }

  const pan = Gesture.Pan()
    .runOnJS(true)
    .enabled(isInteractive)
    .onChange(({ changeX: x, changeY: y }) =>
      setUserCamera((previous) => panCamera(previous ?? framingCamera, { x, y })),
    );
  const pinch = Gesture.Pinch()
    .runOnJS(true)
    .enabled(isInteractive)
    .onChange(({ scaleChange, focalX, focalY }) => zoomAt(scaleChange, { x: focalX, y: focalY }));
  const tap = Gesture.Tap()
    .runOnJS(true)
    .enabled(isInteractive)
    .onStart((position) => {
      movePin(position);
      onPress?.(unprojectPixel(position, camera, size));
    });

  function renderMarker(marker: VisibleMarker): ReactElement | null {
    const position = projectPoint(marker, camera, size);
    const radius = getMarkerSize(marker) / 2;
    if (!isInView(position, size, VIEW_MARGIN)) return null;
    const isPressable = marker.kind === 'cluster' ? isInteractive : onMarkerPress !== undefined;
    const MarkerContainer = isPressable ? Pressable : View;
    return (
      <MarkerContainer
        key={marker.id}
        accessible
        role={isPressable ? 'button' : 'img'}
        aria-label={marker.accessibilityLabel}
        {...(isPressable && { onPress: () => pressMarker(marker) })}
        style={[
          styles.marker,
          { left: position.x - radius, top: position.y - radius, zIndex: getMarkerZIndex(marker) },
        ]}
      >
        <MarkerBadge marker={marker} />
      </MarkerContainer>
    );
  }

  return (
    <View
      role="group"
      aria-label={props.accessibilityLabel}
      onLayout={({ nativeEvent: { layout } }) => {
        // A screen that another one covers can report an empty layout.
        if (layout.width > 0) setSize({ width: layout.width, height: layout.height });
      }}
      style={[styles.map, LEFT_TO_RIGHT, props.style]}
    >
      <GestureDetector gesture={Gesture.Race(Gesture.Simultaneous(pan, pinch), tap)}>
        <View aria-hidden collapsable={false} style={StyleSheet.absoluteFill}>
          <Backdrop camera={camera} size={size} onZoom={zoomAt} />
        </View>
      </GestureDetector>
      {markers.map(renderMarker)}
      {pin && (
        <PlotPin
          position={projectPoint(pin, camera, size)}
          accessibilityLabel={pin.accessibilityLabel}
          isDraggable={isInteractive}
          onDrop={movePin}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  map: { overflow: 'hidden', backgroundColor: colors.surfaceVariant },
  marker: { position: 'absolute' },
}));
