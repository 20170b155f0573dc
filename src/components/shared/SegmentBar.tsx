import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii, useTheme, type Tone } from '../../theme';
import { getProgressSegments } from './progressSegments';

interface SegmentBarProps {
  /** One tone per item; `neutral` is an unfilled segment. */
  tones: readonly Tone[];
  accessibilityLabel: string;
}

export function SegmentBar({ tones, accessibilityLabel }: SegmentBarProps): ReactElement {
  const theme = useTheme();
  return (
    <View accessible role="img" aria-label={accessibilityLabel} style={styles.bar}>
      {getProgressSegments(tones).map(({ tone, count }, index) => (
        <View
          key={index}
          style={[
            styles.segment,
            { flexGrow: count, backgroundColor: tone === 'neutral' ? theme.colors.border : theme.tones[tone].solid },
          ]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { height: 6, flexDirection: 'row', gap: 3 },
  segment: { flexBasis: 0, minWidth: 6, borderRadius: radii.pill },
});
