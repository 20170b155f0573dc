import type { ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { fixedColors, fontFamilies, radii, statusTones, useTheme, type Tone } from '../../theme';
import type { Cluster } from './markerClusters';

const BADGE_SIZE = 44;
const CENTER = BADGE_SIZE / 2;
const RING_WIDTH = 5;
const RING_RADIUS = 17.5;
const RING_LENGTH = 2 * Math.PI * RING_RADIUS;
/** One failed stop among hundreds must still show. */
const MIN_ARC_LENGTH = 5;
/** Clockwise from the top. */
const TONE_ORDER: Tone[] = ['danger', 'warning', 'success', 'primary', 'neutral'];

/** Returns the arcs of a cluster's ring: stops by their status, and drivers by the age of their position. */
export function getClusterArcs({ members }: Cluster): { tone: Tone; start: number; length: number }[] {
  const memberTones = members.map((member): Tone => {
    if (member.kind === 'stop') return statusTones[member.status];
    return member.isStale ? 'neutral' : 'primary';
  });
  const tones = TONE_ORDER.filter((tone) => memberTones.includes(tone));
  const lengthPerMember = (RING_LENGTH - tones.length * MIN_ARC_LENGTH) / members.length;
  let end = 0;
  return tones.map((tone) => {
    const start = end;
    end += MIN_ARC_LENGTH + memberTones.filter((memberTone) => memberTone === tone).length * lengthPerMember;
    return { tone, start, length: end - start };
  });
}

/** White with a ring, so that its count is not read as a stop's number. */
export function ClusterBadge({ cluster }: { cluster: Cluster }): ReactElement {
  const { tones } = useTheme();
  return (
    <View style={styles.badge}>
      <Svg width={BADGE_SIZE} height={BADGE_SIZE} style={StyleSheet.absoluteFill}>
        {getClusterArcs(cluster).map(({ tone, start, length }) => (
          <Circle
            key={tone}
            cx={CENTER}
            cy={CENTER}
            r={RING_RADIUS}
            fill="none"
            stroke={tones[tone].solid}
            strokeWidth={RING_WIDTH}
            strokeDasharray={[length, RING_LENGTH]}
            transform={`rotate(${(start / RING_LENGTH) * 360 - 90} ${CENTER} ${CENTER})`}
          />
        ))}
      </Svg>
      <Text allowFontScaling={false} style={styles.count}>
        {cluster.members.length}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    width: BADGE_SIZE,
    height: BADGE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: fixedColors.white,
    boxShadow: '0 1px 3px rgba(16, 24, 40, 0.35)',
  },
  count: { fontFamily: fontFamilies.bold, fontSize: 12, color: fixedColors.ink },
});
