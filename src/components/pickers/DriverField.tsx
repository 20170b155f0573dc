import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { usePagedQuery } from '../../hooks/usePagedQuery';
import { api, type MemberReference } from '../../store/api';
import { Avatar, FieldButton, IconDisc, ListRow, OptionRow } from '../shared';
import { SearchPickerSheet } from './SearchPickerSheet';

type DriverChoiceProps = { value: MemberReference | null; onChange(driver: MemberReference): void };

type DriverPickerSheetProps = DriverChoiceProps & {
  /** Adds a row that invites a driver. */
  onInvite?: () => void;
  onClose(): void;
};

type DriverFieldProps = DriverChoiceProps &
  Pick<DriverPickerSheetProps, 'onInvite'> & { error?: string; hint?: string; disabled?: boolean };

/** Lists the company's active drivers, and closes when one is chosen. */
export function DriverPickerSheet({ value, onChange, onInvite, onClose }: DriverPickerSheetProps): ReactElement {
  const { t } = useTranslation(['editor', 'people']);
  const [search, setSearch] = useState('');
  const drivers = usePagedQuery(api.endpoints.listMembers, {
    role: ['driver'],
    active: true,
    search: useDebouncedValue(search.trim()) || undefined,
  });

  return (
    <SearchPickerSheet
      title={t('driver.label')}
      search={search}
      onSearchChange={setSearch}
      list={drivers}
      emptyMessage={t('driver.empty')}
      onClose={onClose}
      firstRow={
        onInvite && (
          <ListRow
            title={t('people:invite.driver')}
            titleTone="primary"
            leading={<IconDisc icon="account-plus-outline" tone="primary" />}
            trailing={null}
            onPress={() => {
              onClose();
              onInvite();
            }}
          />
        )
      }
      renderItem={({ id, display_name, active }) => (
        <OptionRow
          label={display_name}
          leading={<Avatar name={display_name} />}
          selected={id === value?.id}
          onPress={() => {
            onClose();
            onChange({ id, display_name, active });
          }}
        />
      )}
    />
  );
}

export function DriverField({ value, onChange, onInvite, ...fieldProps }: DriverFieldProps): ReactElement {
  const { t } = useTranslation('editor');
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <FieldButton
        {...fieldProps}
        label={t('driver.label')}
        valueText={value?.display_name}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <DriverPickerSheet value={value} onChange={onChange} onInvite={onInvite} onClose={() => setIsOpen(false)} />
      )}
    </>
  );
}
