import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { PackageEntry } from '../../components/driver/scanner/PackageRow';
import { PackageScanner, type ScanNotice } from '../../components/driver/scanner/PackageScanner';
import { splitAddress } from '../../components/driver/splitAddress';
import { TaskGuard } from '../../components/driver/TaskGuard';
import { joinParts } from '../../components/shared';
import { useDriverActions } from '../../hooks/useDriverActions';
import type { AppScreenProps } from '../../navigation/types';
import type { DriverTask } from '../../store/api';

function LoadCheck({ task }: { task: DriverTask }): ReactElement {
  const { t } = useTranslation(['driver', 'common']);
  const { loadPackage } = useDriverActions();

  const entries = task.stops.flatMap(({ id, number, expected_codes, loaded_codes }) =>
    expected_codes.map((code): PackageEntry => {
      const isLoaded = loaded_codes.includes(code);
      return {
        key: `${id}/${code}`,
        code,
        state: isLoaded ? 'scanned' : 'waiting',
        description: joinParts(t('common:stopNumber', { number }), t(isLoaded ? 'load.loaded' : 'load.notLoaded')),
      };
    }),
  );

  async function handleCode(code: string): Promise<ScanNotice> {
    const { stop, expectedCode, isDuplicate } = await loadPackage(task.id, code);
    if (!stop) return { tone: 'warning', title: t('load.foreignTitle'), message: t('load.foreignMessage', { code }) };
    return {
      tone: isDuplicate ? 'info' : 'success',
      title: joinParts(t('common:stopNumber', { number: stop.number }), isDuplicate && t('load.alreadyLoaded')),
      message: `${expectedCode ?? code}\n${splitAddress(stop.address).street}`,
    };
  }

  return (
    <PackageScanner
      title={t('load.title')}
      subtitle={task.ref}
      entries={[
        ...entries.filter(({ state }) => state === 'waiting'),
        ...entries.filter(({ state }) => state === 'scanned'),
      ]}
      onCode={handleCode}
    />
  );
}

export function LoadCheckScreen({ route }: AppScreenProps<'LoadCheck'>): ReactElement {
  return <TaskGuard taskId={route.params.taskId}>{(task) => <LoadCheck task={task} />}</TaskGuard>;
}
