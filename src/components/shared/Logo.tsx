import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Circle, Path, Rect } from 'react-native-svg';

import { fixedColors } from '../../theme';

/** The mark: a signed slip with a map pin. `assets/icon.svg` has the same shapes. */
export function Logo({ size = 88 }: { size?: number }): ReactElement {
  const { t } = useTranslation();
  return (
    <View accessible role="img" aria-label={t('appName')}>
      <Svg width={size} height={size} viewBox="0 0 96 96">
        <Rect width={96} height={96} rx={24} fill={fixedColors.brand} />
        <Path d="M30 16h36a6 6 0 0 1 6 6v58l-8-5-8 5-8-5-8 5-8-5-8 5V22a6 6 0 0 1 6-6z" fill={fixedColors.white} />
        <Path
          d="M48 24a12 12 0 0 1 12 12c0 8.5-12 19-12 19S36 44.5 36 36a12 12 0 0 1 12-12z"
          fill={fixedColors.amber}
        />
        <Circle cx={48} cy={36} r={4.5} fill={fixedColors.white} />
        <Path
          d="M33 65q2.5-5 5.5-1.5t5.5 0 4.5 0 4.5 0 10-.5"
          fill="none"
          stroke={fixedColors.ink}
          strokeWidth={2.6}
          strokeLinecap="round"
        />
      </Svg>
    </View>
  );
}
