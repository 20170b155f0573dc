import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { listDateReadings } from '../../domain/importReview';
import { useFormatters } from '../../i18n';
import type { DateOrder, ImportGrouping, ImportShipper } from '../../store/api';
import { CustomerField } from '../pickers/CustomerField';
import { OptionRow } from '../shared';

const DATE_ORDERS = ['day_first', 'month_first'] as const;

type DateOrderOptionsProps = { example: string | null; value: DateOrder | null; onChange(order: DateOrder): void };

export function DateOrderOptions({ example, value, onChange }: DateOrderOptionsProps): ReactElement[] {
  const { t } = useTranslation('imports');
  const { formatLongDate } = useFormatters();
  const readings = example ? listDateReadings(example) : null;
  return DATE_ORDERS.map((order) => (
    <OptionRow
      key={order}
      label={readings ? formatLongDate(readings[order]) : t(`dateOrder.${order}`)}
      description={readings ? t(`dateOrder.${order}`) : undefined}
      selected={order === value}
      onPress={() => onChange(order)}
    />
  ));
}

type GroupingOptionsProps = {
  groupings: ImportGrouping[];
  value: ImportGrouping | null;
  onChange(grouping: ImportGrouping): void;
};

export function GroupingOptions({ groupings, value, onChange }: GroupingOptionsProps): ReactElement[] {
  const { t } = useTranslation('imports');
  return groupings.map((grouping) => (
    <OptionRow
      key={grouping}
      label={t(`grouping.${grouping}`)}
      selected={grouping === value}
      onPress={() => onChange(grouping)}
    />
  ));
}

/** `shipper` is null while the choice is "one shipper" and none is picked yet. */
export type CustomerSource = { kind: 'file' } | { kind: 'shipper'; shipper: ImportShipper | null };

type CustomerSourceFieldsProps = {
  isFileAllowed: boolean;
  value: CustomerSource;
  onChange(value: CustomerSource): void;
};

export function CustomerSourceFields({ isFileAllowed, value, onChange }: CustomerSourceFieldsProps): ReactElement {
  const { t } = useTranslation('imports');
  return (
    <>
      {isFileAllowed &&
        (['file', 'shipper'] as const).map((kind) => (
          <OptionRow
            key={kind}
            label={t(`customerSource.${kind}.label`)}
            description={t(`customerSource.${kind}.description`)}
            selected={value.kind === kind}
            onPress={() => kind !== value.kind && onChange(kind === 'file' ? { kind } : { kind, shipper: null })}
          />
        ))}
      {value.kind === 'shipper' && (
        <CustomerField value={value.shipper} onChange={(shipper) => onChange({ kind: 'shipper', shipper })} />
      )}
    </>
  );
}
