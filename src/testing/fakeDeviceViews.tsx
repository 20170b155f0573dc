import { useEffect, useImperativeHandle, useRef, type ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import type {
  CameraViewProps,
  DateTimePickerProps,
  MapViewProps,
  ScannerViewProps,
  SignaturePadProps,
} from '../services/device';

// Testing Library's fireEvent finds a handler on an ancestor component, so `fireEvent(view, 'scan', code)` calls onScan.

export const FAKE_PHOTO_URI = 'file:///cache/photo.jpg';
export const FAKE_SIGNATURE_URI = 'file:///cache/signature.png';

function FakePin({ accessibilityLabel }: NonNullable<MapViewProps['pin']>): ReactElement {
  return <View testID="map-pin" aria-label={accessibilityLabel} />;
}

/** Press a marker by its label, and move the pin with `fireEvent(getByTestId('map-pin'), 'move', point)`. */
export function FakeMapView({ ref, accessibilityLabel, markers = [], pin, onMarkerPress }: MapViewProps): ReactElement {
  useImperativeHandle(ref, () => ({ fitToPoints: () => undefined }));
  return (
    <View testID="map" aria-label={accessibilityLabel}>
      {markers.map(({ id, accessibilityLabel: label }) => (
        <Pressable key={id} role="button" aria-label={label} onPress={() => onMarkerPress?.(id)} />
      ))}
      {pin && <FakePin {...pin} />}
    </View>
  );
}

/** `fireEvent(getByTestId('scanner'), 'scan', code)` reads a code. */
export function FakeScannerView(_props: ScannerViewProps): ReactElement {
  return <View testID="scanner" />;
}

export function FakeCameraView({ ref, onReady }: CameraViewProps): ReactElement {
  useImperativeHandle(ref, () => ({ takePhoto: async () => FAKE_PHOTO_URI }));
  useEffect(() => onReady?.(), [onReady]);
  return <View testID="camera" />;
}

/** `fireEvent.press(getByTestId('signature-pad'))` draws a stroke. */
export function FakeSignaturePad({
  ref,
  accessibilityLabel,
  onStrokeStart,
  onStrokeEnd,
}: SignaturePadProps): ReactElement {
  const hasStroke = useRef(false);
  useImperativeHandle(ref, () => ({
    clear: () => {
      hasStroke.current = false;
    },
    readSignature: async () => (hasStroke.current ? FAKE_SIGNATURE_URI : null),
  }));

  function drawStroke(): void {
    onStrokeStart?.();
    hasStroke.current = true;
    onStrokeEnd?.();
  }

  return <Pressable testID="signature-pad" aria-label={accessibilityLabel} onPress={drawStroke} />;
}

/** `fireEvent(getByTestId('date-time-picker'), 'confirm', value)` picks a value. */
export function FakeDateTimePicker({ title }: DateTimePickerProps): ReactElement {
  return <View testID="date-time-picker" aria-label={title} />;
}
