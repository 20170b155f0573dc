import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { AttentionItem, AttentionKind, TaskReference } from '../../store/api';
import { radii, sizes, spacing, type Tone } from '../../theme';
import { Button, Card, Icon, IconDisc, Text, Touchable, type IconName } from '../shared';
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
  failed_stop: { icon: 'close', tone: 'danger' },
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
  const { title, description, context } = useAttentionText(item, now);
  const { openItem, fixHandlers, isFixing, dismissItem, isDismissing } = useAttentionActions(item, onReassign);
  const fix = getAttentionFix(item);

  return (
    <Card style={styles.card}>
      <Touchable onPress={openItem} style={styles.summary}>
        <IconDisc {...APPEARANCES[item.kind]} />
        <View style={styles.texts}>
          <Text variant="subtitle">{title}</Text>
          <Text variant="bodySmall" numberOfLines={3}>
            {description}
          </Text>
          <Text variant="caption" color="textSecondary">
            {context}
          </Text>
        </View>
        <Icon name="chevron-right" />
      </Touchable>
      <View style={styles.actions}>
        <Button
          variant="text"
          label={t('actions.dismiss')}
          accessibilityLabel={`${t('actions.dismiss')}, ${title}`}
          loading={isDismissing}
          onPress={dismissItem}
        />
        <Button
          variant="tonal"
          label={t(`actions.${fix}`)}
          accessibilityLabel={`${t(`actions.${fix}`)}, ${title}`}
          loading={isFixing}
          onPress={fixHandlers[fix]}
          style={styles.fix}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingBottom: spacing.md },
  summary: { flexDirection: 'row', gap: spacing.md },
  texts: { flex: 1, gap: 2 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end', columnGap: spacing.xl },
  fix: { minHeight: sizes.touchTarget, paddingHorizontal: spacing.lg, borderRadius: radii.md },
});
