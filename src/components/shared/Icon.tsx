import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useIsRtl } from '../../i18n';
import { useTheme } from '../../theme';

export type IconName = ComponentProps<typeof MaterialCommunityIcons>['name'];

const DIRECTIONAL_ICONS: IconName[] = ['arrow-left', 'arrow-right', 'chevron-left', 'chevron-right', 'logout'];

interface IconProps {
  name: IconName;
  size?: number;
  /** A colour value from the theme; defaults to `textSecondary`. */
  color?: string;
}

/** A decorative icon, hidden from screen readers. Arrows and chevrons mirror in right-to-left languages. */
export function Icon({ name, size = 20, color }: IconProps): ReactElement {
  const { colors } = useTheme();
  const isMirrored = useIsRtl() && DIRECTIONAL_ICONS.includes(name);
  return (
    <MaterialCommunityIcons
      aria-hidden
      name={name}
      size={size}
      color={color ?? colors.textSecondary}
      style={isMirrored && styles.mirrored}
    />
  );
}

const styles = StyleSheet.create({ mirrored: { transform: [{ scaleX: -1 }] } });
