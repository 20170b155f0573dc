import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { DriverStop } from '../../../store/api';
import { Button, IconDisc, joinParts, ListRow } from '../../shared';
import { getUnexpectedCodes, getUnscannedCodes } from '../stopQueries';

interface PackagesStepProps {
  stop: DriverStop;
  onScan: () => void;
}

export function PackagesStep({ stop, onScan }: PackagesStepProps): ReactElement {
  const { t } = useTranslation('driver');
  const total = stop.expected_codes.length;
  const done = total - getUnscannedCodes(stop).length;
  const unexpectedCount = getUnexpectedCodes(stop).length;
  const isArrived = stop.status === 'arrived';

  return (
    <ListRow
      title={t('stop.packages')}
      subtitle={joinParts(
        total === 0 ? t('stop.noPackages') : t('stop.scannedCount', { done, total }),
        unexpectedCount > 0 && t('stop.unexpectedCount', { count: unexpectedCount }),
      )}
      leading={
        total > 0 && done === total ? (
          <IconDisc icon="check" tone="success" />
        ) : (
          <IconDisc icon="package-variant-closed" tone={isArrived && total > 0 ? 'primary' : 'neutral'} />
        )
      }
      trailing={isArrived && <Button label={t('stop.scan')} variant="text" onPress={onScan} style={styles.scan} />}
    />
  );
}

const styles = StyleSheet.create({ scan: { justifyContent: 'flex-end' } });
