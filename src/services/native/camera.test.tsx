import { fireEvent, render, screen } from '@testing-library/react-native';

import { nativeCamera } from './camera';

jest.mock('expo-camera', () => ({ CameraView: 'CameraView' }));

function renderScanner(isActive = true): string[] {
  const scannedCodes: string[] = [];
  render(<nativeCamera.ScannerView isActive={isActive} onScan={(code) => scannedCodes.push(code)} />);
  return scannedCodes;
}

function showBarcode(data: string, raw?: string): void {
  fireEvent(screen.getByTestId('camera-view'), 'barcodeScanned', { data, raw });
}

beforeEach(() => jest.useFakeTimers());

test('two labels that stay in view are each reported once', () => {
  const scannedCodes = renderScanner();

  for (const code of ['A', 'B', 'A', 'B', 'A', 'B']) {
    showBarcode(code);
    jest.advanceTimersByTime(500);
  }

  expect(scannedCodes).toEqual(['A', 'B']);
});

test('a label that comes back into view is reported again', () => {
  const scannedCodes = renderScanner();

  showBarcode('A');
  jest.advanceTimersByTime(3000);
  showBarcode('A');

  expect(scannedCodes).toEqual(['A', 'A']);
});

test('the raw value wins over the display value', () => {
  const scannedCodes = renderScanner();

  showBarcode('00106141411234567897', ']C100106141411234567897');

  expect(scannedCodes).toEqual([']C100106141411234567897']);
});

test('an inactive scanner reports nothing', () => {
  const scannedCodes = renderScanner(false);

  showBarcode('A');

  expect(scannedCodes).toEqual([]);
});
