import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { getStopDisplayStatus } from '../../domain/officeRules';
import type { StopWithTask } from '../../store/api';
import { spacing, statusTones } from '../../theme';
import { Card, IconDisc } from '../shared';
import { StopRow } from '../tasks/StopRow';

/** Names the stop that a form acts on. */
export function StopSummaryCard({ stop, children }: { stop: StopWithTask; children?: ReactNode }): ReactElement {
  const status = getStopDisplayStatus(stop, stop.task);
  return (
    <Card style={[styles.card, Boolean(children) && styles.extendedCard]}>
      <StopRow
        leading={<IconDisc text={stop.number} tone={statusTones[status]} />}
        title={stop.name ?? stop.address}
        status={status}
        address={stop.address}
      />
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingVertical: 0 },
  extendedCard: { paddingBottom: spacing.md },
});
