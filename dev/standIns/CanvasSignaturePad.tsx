import { useImperativeHandle, useRef, useState, type PointerEvent, type ReactElement } from 'react';
import { View } from 'react-native';

import type { SignaturePadProps } from '../../src/services/device';
import { fixedColors } from '../../src/theme';

const STROKE_WIDTH = 2.5;
const PIXEL_RATIO = 2;

function formatPosition({ clientX, clientY, currentTarget }: PointerEvent): string {
  const { left, top } = currentTarget.getBoundingClientRect();
  return `${clientX - left} ${clientY - top}`;
}

function renderPng(pathData: string, { width, height }: DOMRect): string {
  const canvas = Object.assign(document.createElement('canvas'), {
    width: width * PIXEL_RATIO,
    height: height * PIXEL_RATIO,
  });
  const context = canvas.getContext('2d');
  if (!context) throw new Error('The browser gave no 2D canvas context');
  context.scale(PIXEL_RATIO, PIXEL_RATIO);
  context.fillStyle = fixedColors.white;
  context.fillRect(0, 0, width, height);
  Object.assign(context, {
    strokeStyle: fixedColors.ink,
    lineWidth: STROKE_WIDTH,
    lineCap: 'round',
    lineJoin: 'round',
  });
  context.stroke(new Path2D(pathData));
  return canvas.toDataURL('image/png');
}

export function CanvasSignaturePad({
  ref,
  accessibilityLabel,
  onStrokeStart,
  onStrokeEnd,
  style,
}: SignaturePadProps): ReactElement {
  const svgRef = useRef<SVGSVGElement>(null);
  const [pathData, setPathData] = useState('');

  useImperativeHandle(ref, () => ({
    clear: () => setPathData(''),
    readSignature: async () =>
      pathData && svgRef.current ? renderPng(pathData, svgRef.current.getBoundingClientRect()) : null,
  }));

  function startStroke(event: PointerEvent): void {
    event.currentTarget.setPointerCapture(event.pointerId);
    const command = `M${formatPosition(event)}l0 0`;
    setPathData((previous) => previous + command);
    onStrokeStart?.();
  }

  function extendStroke(event: PointerEvent): void {
    if (!event.currentTarget.hasPointerCapture(event.pointerId)) return;
    const command = `L${formatPosition(event)}`;
    setPathData((previous) => previous + command);
  }

  return (
    <View style={style}>
      <svg
        ref={svgRef}
        role="img"
        aria-label={accessibilityLabel}
        data-testid="signature-pad"
        onPointerDown={startStroke}
        onPointerMove={extendStroke}
        onLostPointerCapture={onStrokeEnd}
        style={{
          position: 'absolute',
          width: '100%',
          height: '100%',
          background: fixedColors.white,
          touchAction: 'none',
        }}
      >
        <path
          d={pathData}
          fill="none"
          stroke={fixedColors.ink}
          strokeWidth={STROKE_WIDTH}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </svg>
    </View>
  );
}
