import { useImperativeHandle, useRef, type ReactElement } from 'react';
import { View } from 'react-native';

import type { CameraViewProps } from '../../src/services/device';

const PHOTO_SIZE = { width: 600, height: 800 };

const SCENE_SVG = `<svg xmlns="http://www.w3.org/2000/svg" width="600" height="800" font-family="sans-serif">
  <rect width="600" height="800" fill="#8a929c"/>
  <path d="M0 60h600M0 130h600M0 200h600M0 270h600M0 340h600M0 410h600M0 480h600" stroke="#747c87" stroke-width="8"/>
  <rect y="540" width="600" height="260" fill="#565a61"/>
  <path d="M90 220l50-60h330l50 60z" fill="#d6ab72"/>
  <rect x="90" y="220" width="430" height="430" fill="#c0925a"/>
  <path d="M280 160h50l5 60v430h-60V220z" fill="#e3c596"/>
  <g transform="rotate(-4 305 430)">
    <rect x="175" y="275" width="260" height="320" fill="#fbfaf6"/>
    <text x="198" y="318" font-size="23" font-weight="bold" fill="#1a1a2e">DELIVERY SLIP</text>
    <path d="M198 352h214M198 380h160M198 408h190M198 436h120" stroke="#c3c8cf" stroke-width="9"/>
    <path d="M205 535c15-70 30-60 22-10 20-50 28-30 28-2 15-35 25-25 32-3s25-40 35-45-5 55 20 45 35-12 58-8"
      fill="none" stroke="#1d3fa0" stroke-width="3.5" stroke-linecap="round"/>
    <path d="M198 556h214" stroke="#1a1a2e" stroke-width="2"/>
  </g>
</svg>`;

/** A fixed scene: a parcel with its signed slip, in front of a shutter. */
export function DrawnCameraView({ ref, onReady, isTorchOn, style }: CameraViewProps): ReactElement {
  const imageRef = useRef<HTMLImageElement>(null);

  useImperativeHandle(ref, () => ({
    takePhoto: async () => {
      if (!imageRef.current) throw new Error('takePhoto requires a mounted camera view');
      const canvas = Object.assign(document.createElement('canvas'), PHOTO_SIZE);
      canvas.getContext('2d')?.drawImage(imageRef.current, 0, 0);
      return canvas.toDataURL('image/jpeg', 0.7);
    },
  }));

  return (
    <View style={style}>
      <img
        ref={imageRef}
        alt=""
        src={`data:image/svg+xml,${encodeURIComponent(SCENE_SVG)}`}
        onLoad={onReady}
        style={{
          position: 'absolute',
          width: '100%',
          height: '100%',
          objectFit: 'cover',
          filter: `brightness(${isTorchOn ? 1.1 : 0.85})`,
        }}
      />
    </View>
  );
}
