import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { createThemedStyles, radii, spacing, useTheme, type Tone } from '../../theme';
import type { IconName } from './Icon';
import { IconDisc } from './IconDisc';
import { Text } from './Text';
import { TitleRow } from './TitleRow';
import { Touchable } from './Touchable';
import { usePulse } from './usePulse';

export interface TimelineItem {
  id: string;
  icon: IconName;
  tone: Tone;
  title: string;
  description?: string;
  time?: string;
  /** Pulses the disc. */
  isCurrent?: boolean;
  /** Content under the description, such as `Tag`s. */
  extra?: ReactNode;
  onPress?: () => void;
}

function PulsingHalo({ tone }: { tone: Tone }): ReactElement {
  const { tones } = useTheme();
  const styles = useStyles();
  const pulse = usePulse(900);
  const animatedStyle = useAnimatedStyle(() => ({ transform: [{ scale: 1.1 + pulse.get() * 0.35 }] }), [pulse]);
  return (
    <Animated.View
      style={[StyleSheet.absoluteFill, styles.halo, { backgroundColor: tones[tone].solid }, animatedStyle]}
    />
  );
}

/** One step. A virtualised list renders these directly. */
export function TimelineRow({ item, isLast }: { item: TimelineItem; isLast: boolean }): ReactElement {
  const styles = useStyles();
  const Container = item.onPress ? Touchable : View;
  return (
    <Container accessible onPress={item.onPress} style={styles.row}>
      <View style={styles.rail}>
        <View>
          {item.isCurrent && <PulsingHalo tone={item.tone} />}
          <IconDisc icon={item.icon} tone={item.tone} size={32} />
        </View>
        {!isLast && <View style={styles.line} />}
      </View>
      <View style={styles.texts}>
        <TitleRow
          alignTop
          trailing={
            item.time && (
              <Text variant="caption" color="textSecondary" style={styles.time}>
                {item.time}
              </Text>
            )
          }
        >
          <Text variant="label">{item.title}</Text>
        </TitleRow>
        {item.description ? (
          <Text variant="caption" color="textSecondary">
            {item.description}
          </Text>
        ) : null}
        {item.extra}
      </View>
    </Container>
  );
}

export function Timeline({ items }: { items: readonly TimelineItem[] }): ReactElement {
  return (
    <View>
      {items.map((item, index) => (
        <TimelineRow key={item.id} item={item} isLast={index === items.length - 1} />
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: { minHeight: 50, flexDirection: 'row', gap: spacing.md },
  rail: { alignItems: 'center' },
  line: { flex: 1, width: 2, backgroundColor: colors.border },
  halo: { borderRadius: radii.pill, opacity: 0.25 },
  texts: { flex: 1, paddingBottom: spacing.md },
  time: { paddingTop: 2 },
}));
