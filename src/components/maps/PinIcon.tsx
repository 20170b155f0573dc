import type { ReactElement } from 'react';
import Svg, { Circle, Path } from 'react-native-svg';

import { fixedColors } from '../../theme';

export const PIN_SIZE = 48;

/** The pin's tip is at the middle of the bottom edge. */
export function PinIcon(): ReactElement {
  return (
    <Svg width={PIN_SIZE} height={PIN_SIZE} viewBox="0 0 48 48">
      <Path
        d="M24 47C17 37 10 29 10 21a14 14 0 0 1 28 0c0 8-7 16-14 26Z"
        fill={fixedColors.brand}
        stroke={fixedColors.white}
        strokeWidth={2}
      />
      <Circle cx={24} cy={21} r={5} fill={fixedColors.white} />
    </Svg>
  );
}
