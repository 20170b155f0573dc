import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing, type Tone } from '../../../theme';
import { IconDisc, Text, type IconName } from '../../shared';

type PackageState = 'scanned' | 'waiting' | 'unexpected';

export interface PackageEntry {
  key: string;
  code: string;
  state: PackageState;
  description: string;
}

const STATE_DISCS: Record<PackageState, { icon: IconName; tone: Tone }> = {
  scanned: { icon: 'check', tone: 'success' },
  waiting: { icon: 'package-variant-closed', tone: 'neutral' },
  unexpected: { icon: 'alert-outline', tone: 'warning' },
};

export function PackageRow({ entry }: { entry: PackageEntry }): ReactElement {
  return (
    <View accessible style={styles.row}>
      <IconDisc {...STATE_DISCS[entry.state]} />
      <View style={styles.texts}>
        <Text variant="subtitle">{entry.code}</Text>
        <Text variant="bodySmall" color="textSecondary">
          {entry.description}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: spacing.xs + 2 },
  texts: { flex: 1 },
});
