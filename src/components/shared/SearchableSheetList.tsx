import { BottomSheetFlatList } from '@gorhom/bottom-sheet';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type FlatListProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '../../theme';
import { SearchField } from './SearchField';
import { Text } from './Text';

interface SearchableSheetListProps<Item> extends Pick<
  FlatListProps<Item>,
  'data' | 'renderItem' | 'keyExtractor' | 'ListHeaderComponent' | 'ListEmptyComponent' | 'onEndReached'
> {
  title: string;
  onSearchChange: (search: string) => void;
}

/** The content of a full-height `SheetModal`: a title and a search field over a virtualised list. */
export function SearchableSheetList<Item>({
  title,
  onSearchChange,
  ...listProps
}: SearchableSheetListProps<Item>): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const [search, setSearch] = useState('');

  function changeSearch(text: string): void {
    setSearch(text);
    onSearchChange(text);
  }

  return (
    <>
      <View style={styles.header}>
        <Text role="heading" variant="title" weight="bold">
          {title}
        </Text>
        <SearchField placeholder={t('actions.search')} value={search} onChangeText={changeSearch} />
      </View>
      <BottomSheetFlatList
        {...listProps}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ paddingHorizontal: spacing.lg, paddingBottom: insets.bottom + spacing.lg }}
      />
    </>
  );
}

export function SheetEmptyMessage({ message }: { message: string }): ReactElement {
  return (
    <Text color="textSecondary" centered style={styles.emptyMessage}>
      {message}
    </Text>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingBottom: spacing.xs },
  emptyMessage: { paddingVertical: spacing.xl },
});
