import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';

import { getLoadReport, type LoadReport } from '../../domain/loadReport';
import { isStopCounted } from '../../domain/officeRules';
import type { Stop } from '../../store/api';
import { IconDisc, ListRow, Notice, SheetModal, Text } from '../shared';
import { SheetList } from './SheetList';

type IncompleteStop = LoadReport<Stop>['incompleteStops'][number];

interface LoadCheckNoticeProps {
  stops: readonly Stop[];
  style?: StyleProp<ViewStyle>;
}

function renderIncompleteStop({ item: { stop, missingCodes } }: { item: IncompleteStop }): ReactElement {
  return (
    <ListRow
      leading={<IconDisc text={stop.number} tone="warning" />}
      title={stop.name ?? stop.address}
      subtitle={missingCodes.join(', ')}
    />
  );
}

/** The result of the driver's load check. It opens the list of packages that were not loaded. */
export function LoadCheckNotice({ stops, style }: LoadCheckNoticeProps): ReactElement | null {
  const { t } = useTranslation('dispatcher');
  const [isOpen, setIsOpen] = useState(false);
  const report = useMemo(() => getLoadReport(stops.filter(isStopCounted)), [stops]);
  if (!report) return null;

  const message = t('loadCheck.summary', { loaded: report.loadedCount, count: report.packageCount });
  if (report.incompleteStops.length === 0) {
    return <Notice tone="success" icon="package-variant-closed" message={message} style={style} />;
  }
  return (
    <>
      <Notice icon="package-variant" message={message} onPress={() => setIsOpen(true)} style={style} />
      {isOpen && (
        <SheetModal accessibilityLabel={t('loadCheck.missingTitle')} onClose={() => setIsOpen(false)}>
          <SheetList
            data={report.incompleteStops}
            keyExtractor={({ stop }) => stop.id}
            renderItem={renderIncompleteStop}
            ListHeaderComponent={
              <Text role="heading" variant="title" weight="bold">
                {t('loadCheck.missingTitle')}
              </Text>
            }
          />
        </SheetModal>
      )}
    </>
  );
}
