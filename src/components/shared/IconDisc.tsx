import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii, useTheme, type Tone } from '../../theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface IconDiscProps {
  icon?: IconName;
  /** Shown when there is no `icon`: a stop number or initials. */
  text?: string | number;
  tone?: Tone;
  size?: number;
}

export function IconDisc({ icon, text, tone = 'neutral', size = 36 }: IconDiscProps): ReactElement {
  const { foreground, background } = useTheme().tones[tone];
  return (
    <View style={[styles.disc, { width: size, height: size, backgroundColor: background }]}>
      {icon ? (
        <Icon name={icon} size={Math.round(size * 0.55)} color={foreground} />
      ) : (
        <Text variant={size > 48 ? 'title' : 'label'} tone={tone} allowFontScaling={false}>
          {text}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  disc: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill },
});
