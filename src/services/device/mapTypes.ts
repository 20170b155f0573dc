import type { Ref } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

export type MapPoint = { lat: number; lng: number };

type BaseMarker = MapPoint & { id: string; accessibilityLabel: string; isSelected?: boolean };

export type StopMarker = BaseMarker & {
  kind: 'stop';
  status: 'pending' | 'underway' | 'arrived' | 'delivered' | 'partial' | 'failed';
  number: number;
};

export type DriverMarker = BaseMarker & {
  kind: 'driver';
  /** A caption under the marker, such as the driver's first name. */
  label?: string;
  /** A stale position is drawn grey and without its halo. */
  isStale?: boolean;
};

/** A customer's own address. */
type DestinationMarker = BaseMarker & { kind: 'destination' };

export type MapMarker = StopMarker | DriverMarker | DestinationMarker;

/** A pin that moves when it is dragged and when the map is tapped. */
type DraggablePin = MapPoint & { accessibilityLabel: string; onMove(point: MapPoint): void };

export type MapViewHandle = {
  /** Frames `points`, or every marker and the pin when `points` is omitted. */
  fitToPoints(points?: MapPoint[]): void;
};

export type MapViewProps = {
  ref?: Ref<MapViewHandle>;
  accessibilityLabel: string;
  /** The map frames them when it first has some, and then leaves the user's view alone. It clusters a large number. */
  markers?: MapMarker[];
  pin?: DraggablePin;
  /** What the map shows while it has no marker and no pin. */
  fallbackCenter?: MapPoint;
  /** The edges that a header or a sheet covers, in dp. Framing keeps markers clear of them. */
  padding?: { top?: number; bottom?: number };
  /** False makes the map a still picture, for use inside a list. Defaults to true. */
  isInteractive?: boolean;
  onMarkerPress?(markerId: string): void;
  onPress?(point: MapPoint): void;
  style?: StyleProp<ViewStyle>;
};
