import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createThemedStyles, radii, useTheme, type Tone } from '../../theme';

interface ProgressBarProps {
  /** From 0 to 1. */
  ratio: number;
  tone?: Tone;
  accessibilityLabel: string;
}

export function ProgressBar({ ratio, tone = 'success', accessibilityLabel }: ProgressBarProps): ReactElement {
  const { tones } = useTheme();
  const styles = useStyles();
  const percent = Math.round(ratio * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={accessibilityLabel}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.fill, { width: `${percent}%`, backgroundColor: tones[tone].solid }]} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  track: { height: 6, overflow: 'hidden', borderRadius: radii.pill, backgroundColor: colors.border },
  fill: { flex: 1, borderRadius: radii.pill },
}));
