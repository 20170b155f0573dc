import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { AttentionItem, AttentionKind, TaskReference } from '../../store/api';
import { createThemedStyles, spacing, type Tone } from '../../theme';
import { Button, Card, IconButton, IconDisc, Text, TitleRow, Touchable, type IconName } from '../shared';
import { getAttentionFix } from './attentionFix';
import { useAttentionActions } from './useAttentionActions';
import { useAttentionText } from './useAttentionText';

const APPEARANCES: Record<AttentionKind, { icon: IconName; tone: Tone }> = {
  sync_conflict: { icon: 'sync-alert', tone: 'danger' },
  no_active_driver: { icon: 'account-off-outline', tone: 'danger' },
  declined: { icon: 'thumb-down-outline', tone: 'danger' },
  not_accepted: { icon: 'account-clock-outline', tone: 'warning' },
  silent_driver: { icon: 'signal-off', tone: 'warning' },
  late_stop: { icon: 'clock-alert-outline', tone: 'warning' },
  overdue_task: { icon: 'calendar-alert', tone: 'warning' },
  failed_stop: { icon: 'package-variant-remove', tone: 'danger' },
  partial_stop: { icon: 'circle-half-full', tone: 'warning' },
  code_mismatch: { icon: 'shield-alert-outline', tone: 'warning' },
  flagged_arrival: { icon: 'map-marker-alert', tone: 'warning' },
};

interface AttentionCardProps {
  item: AttentionItem;
  now: number;
  onReassign: (task: TaskReference) => void;
}

export function AttentionCard({ item, now, onReassign }: AttentionCardProps): ReactElement {
  const { t } = useTranslation('dispatcher');
  const styles = useStyles();
  const { title, description, context } = useAttentionText(item, now);
  const { openItem, fixHandlers, isFixing, dismissItem, isDismissing } = useAttentionActions(item, onReassign);
  const fix = getAttentionFix(item);

  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        <Touchable onPress={openItem} style={styles.summary}>
          <IconDisc {...APPEARANCES[item.kind]} />
          <View style={styles.fill}>
            <Text variant="subtitle">{title}</Text>
            <Text variant="bodySmall" color="textSecondary" numberOfLines={4}>
              {description}
            </Text>
          </View>
        </Touchable>
        <IconButton
          icon="close"
          label={`${t('actions.dismiss')}, ${title}`}
          disabled={isDismissing}
          onPress={dismissItem}
        />
      </View>
      <TitleRow
        style={styles.footer}
        trailing={
          <Button
            variant="text"
            label={t(`actions.${fix}`)}
            accessibilityLabel={`${t(`actions.${fix}`)}, ${title}`}
            loading={isFixing}
            onPress={fixHandlers[fix]}
          />
        }
      >
        <Text variant="caption" color="textSecondary" numberOfLines={2} style={styles.context}>
          {context}
        </Text>
      </TitleRow>
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: { gap: 0, padding: 0 },
  row: { flexDirection: 'row' },
  fill: { flex: 1 },
  summary: { flex: 1, flexDirection: 'row', gap: spacing.md, paddingVertical: spacing.md, paddingStart: spacing.lg },
  footer: {
    marginHorizontal: spacing.lg,
    borderTopWidth: 1,
    borderColor: colors.border,
  },
  context: { marginVertical: spacing.sm },
}));
