import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { getStopDisplayStatus } from '../../domain/officeRules';
import type { StopWithTask } from '../../store/api';
import { spacing, statusTones } from '../../theme';
import { Card, IconDisc, ListRow, StatusChip } from '../shared';

/** Names the stop that a form acts on. */
export function StopSummaryCard({ stop, children }: { stop: StopWithTask; children?: ReactNode }): ReactElement {
  const status = getStopDisplayStatus(stop, stop.task);
  return (
    <Card style={[styles.card, Boolean(children) && styles.extendedCard]}>
      <ListRow
        leading={<IconDisc text={stop.number} tone={statusTones[status]} />}
        title={stop.name ?? stop.address}
        subtitle={stop.address}
        trailing={<StatusChip status={status} />}
      />
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingVertical: 0 },
  extendedCard: { paddingBottom: spacing.md },
});
