import { useState, type CSSProperties, type FormEvent, type ReactElement } from 'react';
import { View } from 'react-native';

import type { ScannerViewProps } from '../../src/services/device';

const BAR_COUNT = 44;

function drawBars(code: string): string {
  let x = 0;
  return Array.from({ length: BAR_COUNT }, (_, index) => {
    const seed = (code.charCodeAt(index % code.length) + index * index) % 7;
    const width = 1 + (seed % 3);
    const bar = `M${x} 0h${width}v56h${-width}z`;
    x += width + 1 + (seed % 2) * 2;
    return bar;
  }).join('');
}

/** A parcel label whose number can be typed over. Enter scans it. */
export function TypedScannerView({ onScan, isTorchOn, isActive = true, style }: ScannerViewProps): ReactElement {
  const [code, setCode] = useState('');

  function scanCode(event: FormEvent): void {
    event.preventDefault();
    if (!isActive || !code) return;
    onScan(code);
    setCode('');
  }

  return (
    <View style={style}>
      <div style={{ ...SCENE_STYLE, filter: isTorchOn ? 'brightness(1.6)' : undefined }} />
      <form onSubmit={scanCode} style={LABEL_STYLE}>
        <svg aria-hidden viewBox="0 0 156 56" width="100%" height={64} preserveAspectRatio="none">
          <path d={drawBars(code || 'DROPSLIP')} />
        </svg>
        <input
          data-testid="scanner-input"
          aria-label="Barcode in view"
          placeholder="Type a code, press Enter"
          value={code}
          onChange={(event) => setCode(event.target.value)}
          style={INPUT_STYLE}
        />
      </form>
    </View>
  );
}

const SCENE_STYLE: CSSProperties = {
  position: 'absolute',
  inset: 0,
  background: 'radial-gradient(circle at 55% 35%, #5a4630, #33281b 55%, #1f1912)',
};

const LABEL_STYLE: CSSProperties = {
  position: 'absolute',
  top: 'calc(50% + 24px)',
  left: '50%',
  width: 200,
  padding: '16px 18px 6px',
  background: '#f5f2ec',
  transform: 'translate(-50%, -50%) rotate(-3deg)',
};

const INPUT_STYLE: CSSProperties = {
  width: '100%',
  padding: 0,
  border: 0,
  background: 'none',
  color: '#1a1a2e',
  font: '14px/22px Inter_400Regular, sans-serif',
  textAlign: 'center',
};
