import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { matchesSearch } from './matchesSearch';
import { OptionRow } from './OptionRow';
import { SearchableSheetList, SheetEmptyMessage } from './SearchableSheetList';
import { Sheet } from './Sheet';
import { SheetModal } from './SheetModal';

const MAX_UNSEARCHED_OPTION_COUNT = 8;

export interface PickerOption<Value extends string> {
  value: Value;
  label: string;
  description?: string;
  leading?: ReactNode;
}

interface PickerSheetProps<Value extends string> {
  visible: boolean;
  onClose: () => void;
  title: string;
  options: readonly PickerOption<Value>[];
  value?: Value | null;
  onSelect: (value: Value) => void;
  /** Shown when `options` is empty. */
  emptyMessage?: string;
}

interface SearchableOptionsProps<Value extends string> {
  title: string;
  options: readonly PickerOption<Value>[];
  renderOption: (option: PickerOption<Value>) => ReactElement;
}

function SearchableOptions<Value extends string>({
  title,
  options,
  renderOption,
}: SearchableOptionsProps<Value>): ReactElement {
  const { t } = useTranslation();

  const [query, setQuery] = useState('');
  return (
    <SearchableSheetList
      title={title}
      onSearchChange={setQuery}
      data={options.filter(({ label, description }) => matchesSearch(query, [label, description]))}
      keyExtractor={(option) => option.value}
      renderItem={({ item }) => renderOption(item)}
      ListEmptyComponent={<SheetEmptyMessage message={t('states.noMatches', { query })} />}
    />
  );
}

/** Picks one option and closes. A long list gets a search field, and starts with the selected option. */
export function PickerSheet<Value extends string>({
  visible,
  onClose,
  title,
  options,
  value,
  onSelect,
  emptyMessage,
}: PickerSheetProps<Value>): ReactElement | null {
  const { t } = useTranslation();
  if (!visible) return null;

  function renderOption({ value: optionValue, ...rowProps }: PickerOption<Value>): ReactElement {
    return (
      <OptionRow
        key={optionValue}
        {...rowProps}
        selected={optionValue === value}
        onPress={() => {
          onClose();
          onSelect(optionValue);
        }}
      />
    );
  }

  if (options.length > MAX_UNSEARCHED_OPTION_COUNT) {
    const selectedFirst = [
      ...options.filter((option) => option.value === value),
      ...options.filter((option) => option.value !== value),
    ];
    return (
      <SheetModal fullHeight accessibilityLabel={title} onClose={onClose}>
        <SearchableOptions title={title} options={selectedFirst} renderOption={renderOption} />
      </SheetModal>
    );
  }
  return (
    <Sheet visible title={title} onClose={onClose}>
      {options.length > 0 ? (
        <View>{options.map(renderOption)}</View>
      ) : (
        <SheetEmptyMessage message={emptyMessage ?? t('states.noOptions')} />
      )}
    </Sheet>
  );
}
