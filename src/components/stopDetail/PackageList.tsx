import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { findStopByCode } from '../../domain/packageCodes';
import type { Scan, Stop } from '../../store/api';
import { spacing, useTheme, type Tone } from '../../theme';
import { Icon, SectionTitle, Text, TitleRow, type IconName } from '../shared';

interface PackageRowProps {
  code: string;
  note?: string;
  icon: IconName;
  tone: Tone;
}

function PackageRow({ code, note, icon, tone }: PackageRowProps): ReactElement {
  const { tones } = useTheme();
  return (
    <View accessible style={styles.row}>
      <Icon name={icon} color={tones[tone].foreground} />
      <TitleRow
        style={styles.code}
        trailing={
          note && (
            <Text variant="bodySmall" color="textSecondary">
              {note}
            </Text>
          )
        }
      >
        <Text variant="label" weight="medium">
          {code}
        </Text>
      </TitleRow>
    </View>
  );
}

interface PackageListProps {
  expectedCodes: readonly string[];
  /** Undefined before the driver has arrived. */
  scans?: readonly Scan[];
  /** The task's stops, to say whose an unexpected code is. */
  taskStops: readonly Stop[];
  formatTime: (instant: string) => string;
}

export function PackageList({ expectedCodes, scans, taskStops, formatTime }: PackageListProps): ReactElement | null {
  const { t } = useTranslation(['dispatcher', 'common']);
  const scanTimes = new Map(
    scans?.filter((scan) => scan.matched).map((scan) => [scan.matched_code ?? scan.code, scan.scanned_at]),
  );
  const unmatchedCodes = [...new Set(scans?.filter((scan) => !scan.matched).map((scan) => scan.code))];
  if (expectedCodes.length === 0 && unmatchedCodes.length === 0) return null;

  const scannedCount = expectedCodes.filter((code) => scanTimes.has(code)).length;
  const title = scans
    ? t('packages.scannedTitle', { scannedCount, expectedCount: expectedCodes.length })
    : t('common:counts.packages', { count: expectedCodes.length });

  function renderExpectedCode(code: string): ReactElement {
    const scannedAt = scanTimes.get(code);
    if (scannedAt)
      return <PackageRow key={code} code={code} note={formatTime(scannedAt)} icon="check-circle" tone="success" />;
    return (
      <PackageRow
        key={code}
        code={code}
        note={scans && t('packages.notScanned')}
        icon="package-variant-closed"
        tone="neutral"
      />
    );
  }

  function renderUnmatchedCode(code: string): ReactElement {
    const owner = findStopByCode(code, taskStops)?.stop;
    const note = owner ? t('packages.belongsTo', { number: owner.number }) : t('flag.unmatched_scan');
    return <PackageRow key={code} code={code} note={note} icon="alert" tone="warning" />;
  }

  return (
    <View style={styles.list}>
      <SectionTitle title={title} />
      {expectedCodes.map(renderExpectedCode)}
      {unmatchedCodes.map(renderUnmatchedCode)}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  code: { flex: 1 },
});
