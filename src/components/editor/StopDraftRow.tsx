import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useFormatters } from '../../i18n';
import { spacing } from '../../theme';
import { IconButton, IconDisc, joinParts, Touchable } from '../shared';
import { StopRow } from '../tasks/StopRow';
import { getStopProblem, isStopLocked, type StopDraft } from './taskDraft';

type StopDraftRowProps = {
  stop: StopDraft;
  number: number;
  onEdit(stopKey: string): void;
  onOpenMenu(stopKey: string): void;
};

export const StopDraftRow = memo(function StopDraftRow({
  stop,
  number,
  onEdit,
  onOpenMenu,
}: StopDraftRowProps): ReactElement {
  const { t } = useTranslation(['editor', 'common']);
  const { formatWindow } = useFormatters();
  const { address, customer, recipient_name, expected_codes, window_start, window_end } = stop.content;
  const problem = getStopProblem(stop.content);
  const stopName = t('common:stopNumber', { number });
  const packageText = expected_codes.length > 0 && t('common:counts.packages', { count: expected_codes.length });
  const name = recipient_name ?? customer?.name;
  const note = problem ? t(`stop.problem.${problem}`) : joinParts(packageText, formatWindow(window_start, window_end));
  const isLocked = isStopLocked(stop);

  return (
    <View style={styles.row}>
      <Touchable
        aria-label={[stopName, address, name, note].filter(Boolean).join(', ')}
        disabled={isLocked}
        onPress={() => onEdit(stop.key)}
        style={styles.summary}
      >
        <StopRow
          leading={<IconDisc text={number} tone={problem ? 'warning' : 'neutral'} />}
          title={name ?? stopName}
          status={isLocked ? stop.status : undefined}
          address={address}
          note={note}
          isWarning={Boolean(problem)}
        />
      </Touchable>
      {!isLocked && (
        <IconButton
          icon="dots-vertical"
          label={t('stops.menu', { number })}
          onPress={() => onOpenMenu(stop.key)}
          style={styles.menuButton}
        />
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  summary: { flex: 1 },
  menuButton: { marginEnd: -spacing.md },
});
