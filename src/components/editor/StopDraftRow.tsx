import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useFormatters } from '../../i18n';
import { spacing } from '../../theme';
import { IconButton, IconDisc, joinParts, StatusChip, Text, Touchable } from '../shared';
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
  const detailLines = [
    recipient_name ?? customer?.name,
    joinParts(packageText, formatWindow(window_start, window_end)),
  ].filter(Boolean);
  const problemText = problem && t(`stop.problem.${problem}`);

  return (
    <View style={styles.row}>
      <Touchable
        aria-label={[stopName, address, ...detailLines, problemText].filter(Boolean).join(', ')}
        disabled={isStopLocked(stop)}
        onPress={() => onEdit(stop.key)}
        style={styles.summary}
      >
        <IconDisc text={number} tone={problem ? 'warning' : 'neutral'} />
        <View style={styles.texts}>
          <Text variant="subtitle" numberOfLines={2}>
            {address || stopName}
          </Text>
          {detailLines.map((line, index) => (
            <Text key={index} variant="bodySmall" color="textSecondary" numberOfLines={1}>
              {line}
            </Text>
          ))}
          {problemText ? (
            <Text variant="label" tone="warning">
              {problemText}
            </Text>
          ) : null}
        </View>
      </Touchable>
      {isStopLocked(stop) ? (
        <StatusChip status={stop.status} />
      ) : (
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
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  summary: {
    flex: 1,
    minHeight: 64,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md,
  },
  texts: { flex: 1 },
  menuButton: { marginEnd: -spacing.md },
});
