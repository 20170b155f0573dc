import { BottomSheetFlatList } from '@gorhom/bottom-sheet';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '../../theme';
import { matchesSearch } from './matchesSearch';
import { OptionRow } from './OptionRow';
import { SearchField } from './SearchField';
import { Sheet } from './Sheet';
import { SheetModal } from './SheetModal';
import { Text } from './Text';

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

function EmptyMessage({ message }: { message: string }): ReactElement {
  return (
    <Text color="textSecondary" centered style={styles.emptyMessage}>
      {message}
    </Text>
  );
}

function SearchableOptions<Value extends string>({
  title,
  options,
  renderOption,
}: SearchableOptionsProps<Value>): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const [query, setQuery] = useState('');
  return (
    <>
      <View style={styles.header}>
        <Text role="heading" variant="title" weight="bold">
          {title}
        </Text>
        <SearchField placeholder={t('actions.search')} value={query} onChangeText={setQuery} />
      </View>
      <BottomSheetFlatList
        data={options.filter(({ label, description }) => matchesSearch(query, [label, description]))}
        keyExtractor={(option: PickerOption<Value>) => option.value}
        renderItem={({ item }: { item: PickerOption<Value> }) => renderOption(item)}
        ListEmptyComponent={<EmptyMessage message={t('states.noMatches', { query })} />}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ paddingHorizontal: spacing.lg, paddingBottom: insets.bottom + spacing.lg }}
      />
    </>
  );
}

/** Picks one option and closes. A long list gets a search field. */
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
    return (
      <SheetModal fullHeight accessibilityLabel={title} onClose={onClose}>
        <SearchableOptions title={title} options={options} renderOption={renderOption} />
      </SheetModal>
    );
  }
  return (
    <Sheet visible title={title} onClose={onClose}>
      {options.length > 0 ? (
        <View>{options.map(renderOption)}</View>
      ) : (
        <EmptyMessage message={emptyMessage ?? t('states.noOptions')} />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingBottom: spacing.xs },
  emptyMessage: { paddingVertical: spacing.xl },
});
