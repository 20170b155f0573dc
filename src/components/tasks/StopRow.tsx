import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing, type DisplayStatus } from '../../theme';
import { StatusChip, Text } from '../shared';

interface StopRowProps {
  leading?: ReactNode;
  title: string;
  status?: DisplayStatus;
  address?: string;
  /** A small line under the address. */
  note?: string;
  isWarning?: boolean;
}

/** A stop in the office's lists. The status shares only the title's line, which leaves the address the full width. */
export function StopRow({ leading, title, status, address, note, isWarning }: StopRowProps): ReactElement {
  return (
    <View style={styles.row}>
      {leading}
      <View style={styles.texts}>
        <View style={styles.heading}>
          <Text variant="subtitle" numberOfLines={2} style={styles.title}>
            {title}
          </Text>
          {status && <StatusChip status={status} />}
        </View>
        {address ? (
          <Text variant="bodySmall" color="textSecondary" numberOfLines={2}>
            {address}
          </Text>
        ) : null}
        {note ? (
          <Text variant="caption" weight="medium" color="textSecondary" tone={isWarning ? 'warning' : undefined}>
            {note}
          </Text>
        ) : null}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: spacing.md },
  texts: { flex: 1, gap: 2 },
  heading: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.sm },
  title: { flex: 1 },
});
