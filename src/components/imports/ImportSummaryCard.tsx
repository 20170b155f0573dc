import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { countKeptStops, scaleSegmentCounts } from '../../domain/importReview';
import type { ImportCounts } from '../../store/api';
import { spacing, type Tone } from '../../theme';
import { Card, SegmentBar, Tag, Text, useIsNarrow } from '../shared';

const MAX_SEGMENT_COUNT = 22;

export function ImportSummaryCard({ counts }: { counts: ImportCounts }): ReactElement {
  const { t } = useTranslation(['imports', 'common']);
  const isNarrow = useIsNarrow();
  const groups = (
    [
      { key: 'ready', tone: 'success', count: counts.ready_count },
      { key: 'toCheck', tone: 'warning', count: counts.to_check_count },
      { key: 'toFix', tone: 'danger', count: counts.to_fix_count },
      { key: 'skipped', tone: 'neutral', count: counts.skipped_count },
    ] as const
  )
    .filter(({ count }) => count > 0)
    .map((group) => ({ ...group, label: t(`summary.${group.key}`, { count: group.count }) }));
  const segmentCounts = scaleSegmentCounts(
    groups.map(({ count }) => count),
    MAX_SEGMENT_COUNT,
  );

  return (
    <Card style={styles.card}>
      <Text role="heading" variant={isNarrow ? 'title' : 'headline'} weight="bold">
        {t('summary.title', {
          stops: t('common:counts.stops', { count: countKeptStops(counts) }),
          tasks: t('common:counts.tasks', { count: counts.task_count }),
        })}
      </Text>
      <SegmentBar
        tones={groups.flatMap(({ tone }, index) => Array<Tone>(segmentCounts[index] ?? 0).fill(tone))}
        accessibilityLabel={groups.map(({ label }) => label).join(', ')}
      />
      <View style={styles.tags}>
        {groups.map(({ key, tone, label }) => (
          <Tag key={key} tone={tone} label={label} />
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  tags: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
