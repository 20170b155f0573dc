import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../../theme';
import { ProgressBar, Text } from '../../shared';
import type { PackageEntry } from './PackageRow';

interface ScanProgressProps {
  entries: PackageEntry[];
  subtitle: string;
}

export function ScanProgress({ entries, subtitle }: ScanProgressProps): ReactElement {
  const { t } = useTranslation('driver');
  const total = entries.filter(({ state }) => state !== 'unexpected').length;
  const done = entries.filter(({ state }) => state === 'scanned').length;

  if (total === 0) return <Text color="textSecondary">{t('scanner.noExpectedCodes')}</Text>;
  return (
    <View style={styles.progress}>
      <View style={styles.heading}>
        <Text variant="headline" style={styles.count}>
          {t('scanner.progress', { done, total })}
        </Text>
        <Text variant="bodySmall" color="textSecondary" numberOfLines={1} style={styles.subtitle}>
          {subtitle}
        </Text>
      </View>
      <ProgressBar ratio={done / total} accessibilityLabel={t('stop.scannedCount', { done, total })} />
    </View>
  );
}

const styles = StyleSheet.create({
  progress: { gap: spacing.sm },
  heading: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', gap: spacing.lg },
  count: { flexShrink: 0 },
  subtitle: { flexShrink: 1 },
});
