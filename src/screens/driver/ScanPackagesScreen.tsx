import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ActiveStopGuard } from '../../components/driver/ActiveStopGuard';
import { InterruptedStopScreen } from '../../components/driver/InterruptedStopScreen';
import type { PackageEntry } from '../../components/driver/scanner/PackageRow';
import { PackageScanner, type ScanNotice } from '../../components/driver/scanner/PackageScanner';
import { getUnexpectedCodes } from '../../components/driver/stopQueries';
import { useDriverActions } from '../../hooks/useDriverActions';
import { useFormatters } from '../../i18n';
import type { AppScreenProps } from '../../navigation/types';
import type { DriverStop } from '../../store/api';

function ScanPackages({ stop }: { stop: DriverStop }): ReactElement {
  const { t } = useTranslation('driver');
  const { formatTime } = useFormatters();
  const { scanPackage } = useDriverActions();

  const expectedEntries = stop.expected_codes.map((code): PackageEntry => {
    const scan = stop.attempt?.scans.find(({ matched_code }) => matched_code === code);
    const description = scan ? t('scanner.scannedAt', { time: formatTime(scan.scanned_at) }) : t('scanner.notScanned');
    return { key: code, code, state: scan ? 'scanned' : 'waiting', description };
  });
  const unexpectedEntries = getUnexpectedCodes(stop).map((code): PackageEntry => ({
    key: `unexpected/${code}`,
    code,
    state: 'unexpected',
    description: t('scanner.unexpected'),
  }));

  async function handleCode(code: string): Promise<ScanNotice> {
    const { expectedCode, otherStop, isDuplicate } = await scanPackage(stop.id, code);
    if (expectedCode !== undefined) {
      return isDuplicate
        ? { tone: 'info', title: t('scanner.duplicateTitle'), message: expectedCode }
        : { tone: 'success', title: t('scanner.matchTitle'), message: expectedCode };
    }
    const message = otherStop
      ? t('scanner.otherStopMessage', { code, number: otherStop.number, name: otherStop.name })
      : t('scanner.foreignMessage', { code });
    return { tone: 'warning', title: t('scanner.foreignTitle'), message };
  }

  return (
    <PackageScanner
      title={t('scanner.title')}
      subtitle={stop.name}
      entries={[...expectedEntries, ...unexpectedEntries]}
      onCode={handleCode}
    />
  );
}

export function ScanPackagesScreen({ route }: AppScreenProps<'ScanPackages'>): ReactElement {
  return (
    <ActiveStopGuard {...route.params}>
      {({ task, stop, isInterrupted }) =>
        isInterrupted ? <InterruptedStopScreen task={task} stop={stop} /> : <ScanPackages stop={stop} />
      }
    </ActiveStopGuard>
  );
}
