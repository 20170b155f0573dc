import { useId, type ReactElement } from 'react';

import type { BackdropProps } from '../../src/components/maps/GridBackdrop';
import { PlotMap } from '../../src/components/maps/PlotMap';
import type { MapViewProps } from '../../src/services/device';
import { useTheme } from '../../src/theme';

const LIGHT_PALETTE = { land: '#E9EEEA', street: '#FFFFFF', park: '#CBE5CB', water: '#B7DCF0' };
const DARK_PALETTE = { land: '#222236', street: '#34344F', park: '#1F3A33', water: '#1D3557' };

const TILE_SIZE = 1000;
const MIN_TILE_WIDTH = 720;
const ROTATION_DEGREES = -14;
const WHEEL_ZOOM_RATE = 0.002;

function drawStreets(columns: number[], rows: number[]): string {
  return [...columns.map((x) => `M${x} 0V${TILE_SIZE}`), ...rows.map((y) => `M0 ${y}H${TILE_SIZE}`)].join('');
}

const MINOR_STREETS = drawStreets(
  [30, 160, 225, 370, 430, 560, 690, 750, 900, 960],
  [25, 150, 215, 350, 480, 545, 680, 745, 890, 955],
);
const MAIN_STREETS = drawStreets([95, 295, 495, 625, 825], [85, 285, 415, 615, 820]);
const PARKS = 'M165 290h125v120H165zM630 90h115v120H630zM375 685h115v130H375zM830 485h125v125H830zM35 825h120v125H35z';
// Both ends have the same x and slope, so the river continues from one tile into the next.
const RIVER = 'M590 -20V0C590 150 540 220 560 340S740 520 720 680 590 850 590 1000v20';

/** An invented town, fixed to the ground so that it pans and zooms with the markers. */
function StreetBackdrop({ camera, size, onZoom }: BackdropProps): ReactElement {
  const patternId = useId();
  const palette = useTheme().isDark ? DARK_PALETTE : LIGHT_PALETTE;
  const tileCount = 2 ** Math.floor(Math.log2(camera.scale / MIN_TILE_WIDTH));
  const angle = (-ROTATION_DEGREES * Math.PI) / 180;
  const offsetX = (((camera.x * Math.cos(angle) - camera.y * Math.sin(angle)) * tileCount) % 1) * TILE_SIZE;
  const offsetY = (((camera.x * Math.sin(angle) + camera.y * Math.cos(angle)) * tileCount) % 1) * TILE_SIZE;
  const transform = [
    `translate(${size.width / 2} ${size.height / 2})`,
    `rotate(${ROTATION_DEGREES})`,
    `scale(${camera.scale / tileCount / TILE_SIZE})`,
    `translate(${-offsetX} ${-offsetY})`,
  ].join(' ');

  return (
    <svg
      width="100%"
      height="100%"
      onWheel={({ deltaY, nativeEvent }) =>
        onZoom(2 ** (-deltaY * WHEEL_ZOOM_RATE), { x: nativeEvent.offsetX, y: nativeEvent.offsetY })
      }
    >
      <pattern
        id={patternId}
        width={TILE_SIZE}
        height={TILE_SIZE}
        patternUnits="userSpaceOnUse"
        patternTransform={transform}
      >
        <rect width={TILE_SIZE} height={TILE_SIZE} fill={palette.land} />
        <path d={MINOR_STREETS} stroke={palette.street} strokeWidth={4} />
        <path d={PARKS} fill={palette.park} />
        <path d={RIVER} fill="none" stroke={palette.water} strokeWidth={30} />
        <path d={MAIN_STREETS} stroke={palette.street} strokeWidth={10} />
      </pattern>
      <rect width="100%" height="100%" fill={`url(#${patternId})`} />
    </svg>
  );
}

export function StreetMap(props: MapViewProps): ReactElement {
  return <PlotMap {...props} Backdrop={StreetBackdrop} />;
}
