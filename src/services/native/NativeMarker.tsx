import { useEffect, useState, type ReactElement } from 'react';
import { Marker, type MapMarkerProps } from 'react-native-maps';

/** Long enough for the marker's icon font to be drawn. */
const REDRAW_DURATION_MS = 600;

/**
 * Android redraws a custom marker on every frame for as long as it tracks view changes, which stalls a full map.
 * This one tracks only just after it mounts, so give it a new `key` when its picture changes.
 */
export function NativeMarker(props: MapMarkerProps): ReactElement {
  const [isTracking, setIsTracking] = useState(true);

  useEffect(() => {
    const timer = setTimeout(() => setIsTracking(false), REDRAW_DURATION_MS);
    return () => clearTimeout(timer);
  }, []);

  return <Marker {...props} tracksViewChanges={isTracking} />;
}
