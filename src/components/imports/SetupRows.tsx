import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ImportDetail } from '../../store/api';
import { IconDisc, joinParts, ListRow, Text, useIsNarrow } from '../shared';

function ChangeLabel(): ReactElement {
  const { t } = useTranslation();
  return (
    <Text variant="label" color="primary">
      {t('actions.change')}
    </Text>
  );
}

export function ColumnsRow({ detail }: { detail: ImportDetail }): ReactElement {
  const { t } = useTranslation('imports');
  const navigation = useNavigation();
  const isNarrow = useIsNarrow();
  const columns = detail.columns.filter((column) => column.header || column.sample_value);
  const unusedColumns = columns.filter((column) => !column.field);
  const [firstUnused] = unusedColumns;

  function describeUnusedColumns(): string | undefined {
    if (!firstUnused) return undefined;
    const header = firstUnused.header || firstUnused.sample_value;
    const otherCount = unusedColumns.length - 1;
    return otherCount ? t('columns.unusedWithOthers', { header, count: otherCount }) : t('columns.unused', { header });
  }

  const sheet = detail.sheet_names.length > 1 && t('columns.sheetSummary', { name: detail.sheet_name });
  return (
    <ListRow
      title={t('columns.matched', { matched: columns.length - unusedColumns.length, count: columns.length })}
      subtitle={joinParts(sheet, describeUnusedColumns())}
      leading={<IconDisc icon="table-column" tone="primary" />}
      trailing={isNarrow ? undefined : <ChangeLabel />}
      onPress={() => navigation.navigate('ImportColumns', { importId: detail.id })}
    />
  );
}

export function OptionsRow({ detail }: { detail: ImportDetail }): ReactElement {
  const { t } = useTranslation('imports');
  const navigation = useNavigation();
  const isNarrow = useIsNarrow();
  return (
    <ListRow
      title={t(`grouping.${detail.grouping ?? 'none'}`)}
      subtitle={
        detail.shipper
          ? t('customerSource.shipper.summary', { name: detail.shipper.name })
          : t('customerSource.file.label')
      }
      leading={<IconDisc icon="tune-variant" tone="primary" />}
      trailing={isNarrow ? undefined : <ChangeLabel />}
      onPress={() => navigation.navigate('ImportOptions', { importId: detail.id })}
    />
  );
}
