import { Camera, CameraView as ExpoCameraView, type BarcodeScanningResult, type BarcodeType } from 'expo-camera';
import { File } from 'expo-file-system';
import { useImperativeHandle, useRef, type ReactElement } from 'react';

import type { CameraAdapter, CameraViewProps, ScannerViewProps } from '../device';
import { toPermissionStatus } from './permissionStatus';
import { shrinkImage } from './shrinkImage';

/** PDF417 is left out: on carriers' labels it holds the whole address, not a package code. */
const BARCODE_TYPES: BarcodeType[] = [
  'code128',
  'code39',
  'code93',
  'codabar',
  'itf14',
  'ean13',
  'ean8',
  'upc_a',
  'upc_e',
  'qr',
  'datamatrix',
  'aztec',
];

/** How long a code must be out of view before it counts as scanned again. */
const RESCAN_DELAY_MS = 2000;

function ScannerView({ onScan, isTorchOn, isActive = true, style }: ScannerViewProps): ReactElement {
  // Kept per code, because Android reports one barcode per frame and alternates between those in view.
  const lastSeenAtByCode = useRef(new Map<string, number>());

  function handleBarcode({ raw, data }: BarcodeScanningResult): void {
    // On Android, `data` is a display value that drops GS1 separators and URL parts.
    const code = raw ?? data;
    const lastSeenAt = lastSeenAtByCode.current.get(code) ?? -Infinity;
    lastSeenAtByCode.current.set(code, Date.now());
    if (isActive && code && Date.now() - lastSeenAt > RESCAN_DELAY_MS) onScan(code);
  }

  return (
    <ExpoCameraView
      testID="camera-view"
      enableTorch={isTorchOn}
      barcodeScannerSettings={{ barcodeTypes: BARCODE_TYPES }}
      onBarcodeScanned={handleBarcode}
      style={style}
    />
  );
}

function CameraView({ ref, onReady, isTorchOn, style }: CameraViewProps): ReactElement {
  const cameraRef = useRef<ExpoCameraView>(null);

  useImperativeHandle(ref, () => ({
    takePhoto: async () => {
      const photo = await cameraRef.current?.takePictureAsync();
      if (!photo) throw new Error('takePhoto requires a mounted camera view that is ready');
      const shrunkUri = await shrinkImage(photo);
      // The original takes several megabytes, and Android clears the cache only once the phone is full.
      new File(photo.uri).delete();
      return shrunkUri;
    },
  }));

  return <ExpoCameraView ref={cameraRef} enableTorch={isTorchOn} onCameraReady={onReady} style={style} />;
}

export const nativeCamera: CameraAdapter = {
  getPermission: async () => toPermissionStatus(await Camera.getCameraPermissionsAsync()),
  requestPermission: async () => toPermissionStatus(await Camera.requestCameraPermissionsAsync()),
  ScannerView,
  CameraView,
};
