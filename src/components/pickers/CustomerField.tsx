import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { usePagedQuery } from '../../hooks/usePagedQuery';
import { useCompany } from '../../hooks/useSession';
import { api, type Customer } from '../../store/api';
import { CustomerFormSheet } from '../customers/CustomerFormSheet';
import { getCustomerSummary } from '../customers/getCustomerSummary';
import { Avatar, FieldButton, IconDisc, ListRow, OptionRow } from '../shared';
import { SearchPickerSheet } from './SearchPickerSheet';

type CustomerFieldProps = {
  value: Pick<Customer, 'id' | 'name'> | null;
  onChange(customer: Customer): void;
  error?: string;
  hint?: string;
};

type CustomerPickerSheetProps = {
  selectedId: string | undefined;
  onSelect(customer: Customer): void;
  onCreate(name: string): void;
  onClose(): void;
};

function CustomerPickerSheet({ selectedId, onSelect, onCreate, onClose }: CustomerPickerSheetProps): ReactElement {
  const { t } = useTranslation('customers');
  const { phone_region: phoneRegion } = useCompany();
  const [search, setSearch] = useState('');
  const name = search.trim();
  const customers = usePagedQuery(api.endpoints.listCustomers, { search: useDebouncedValue(name) || undefined });

  return (
    <SearchPickerSheet
      title={t('customer')}
      search={search}
      onSearchChange={setSearch}
      list={customers}
      emptyMessage={t('list.emptyTitle')}
      onClose={onClose}
      firstRow={
        <ListRow
          title={t('newCustomer')}
          titleTone="primary"
          subtitle={name}
          leading={<IconDisc icon="plus" tone="primary" />}
          trailing={null}
          onPress={() => onCreate(name)}
        />
      }
      renderItem={(customer) => (
        <OptionRow
          label={customer.name}
          description={getCustomerSummary(customer, phoneRegion)}
          leading={<Avatar name={customer.name} />}
          selected={customer.id === selectedId}
          onPress={() => onSelect(customer)}
        />
      )}
    />
  );
}

/** Chooses a customer of the company, or creates one on the spot. */
export function CustomerField({ value, onChange, ...fieldProps }: CustomerFieldProps): ReactElement {
  const { t } = useTranslation('customers');
  const [sheet, setSheet] = useState<{ kind: 'picker' } | { kind: 'form'; name: string } | null>(null);

  function selectCustomer(customer: Customer): void {
    setSheet(null);
    onChange(customer);
  }

  return (
    <>
      <FieldButton
        {...fieldProps}
        label={t('customer')}
        valueText={value?.name}
        onPress={() => setSheet({ kind: 'picker' })}
      />
      {sheet?.kind === 'picker' && (
        <CustomerPickerSheet
          selectedId={value?.id}
          onSelect={selectCustomer}
          onCreate={(name) => setSheet({ kind: 'form', name })}
          onClose={() => setSheet(null)}
        />
      )}
      {sheet?.kind === 'form' && (
        <CustomerFormSheet initialName={sheet.name} onSaved={selectCustomer} onClose={() => setSheet(null)} />
      )}
    </>
  );
}
