import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { radii, spacing, useTheme, type Tone } from '../../theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface TagProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
  style?: StyleProp<ViewStyle>;
}

/** A small tinted label that cannot be pressed. In a column, give it `alignSelf`. */
export function Tag({ label, tone = 'neutral', icon, style }: TagProps): ReactElement {
  const { foreground, background } = useTheme().tones[tone];
  return (
    <View style={[styles.tag, { backgroundColor: background }, style]}>
      {icon && <Icon name={icon} size={14} color={foreground} />}
      <Text variant="caption" weight="semibold" tone={tone} maxFontSizeMultiplier={1.5}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  tag: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: 10,
    paddingVertical: spacing.xs,
    borderRadius: radii.pill,
  },
});
