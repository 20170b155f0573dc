import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing, type DisplayStatus } from '../../theme';
import { StatusChip, Text, TitleRow } from '../shared';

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
        <TitleRow alignTop trailing={status && <StatusChip status={status} />}>
          <Text variant="subtitle" numberOfLines={2}>
            {title}
          </Text>
        </TitleRow>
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
});
