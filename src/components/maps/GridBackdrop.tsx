import type { ReactElement } from 'react';
import Svg, { Path } from 'react-native-svg';

import { useTheme } from '../../theme';
import type { MapCamera, Pixel, Size } from './mapCamera';

export type BackdropProps = { camera: MapCamera; size: Size; onZoom(factor: number, focus: Pixel): void };

const MIN_CELL_SIZE = 40;

function getLineOffsets(origin: number, length: number, cellSize: number): number[] {
  return Array.from({ length: Math.ceil(length / cellSize) + 2 }, (_, index) => (origin % cellSize) + index * cellSize);
}

/** A grid fixed to the ground, which shows that the map pans and zooms although it has no tiles. */
export function GridBackdrop({ camera, size }: BackdropProps): ReactElement {
  const { colors } = useTheme();
  const cellSize = camera.scale / 2 ** Math.floor(Math.log2(camera.scale / MIN_CELL_SIZE));
  const columns = getLineOffsets(size.width / 2 - camera.x * camera.scale, size.width, cellSize);
  const rows = getLineOffsets(size.height / 2 - camera.y * camera.scale, size.height, cellSize);
  const lines = [...columns.map((x) => `M${x} 0V${size.height}`), ...rows.map((y) => `M0 ${y}H${size.width}`)];

  return (
    <Svg width={size.width} height={size.height}>
      <Path d={lines.join('')} stroke={colors.border} strokeWidth={1} />
    </Svg>
  );
}
