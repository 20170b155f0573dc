import { BottomSheetFlatList } from '@gorhom/bottom-sheet';
import type { ReactElement } from 'react';
import { StyleSheet, type FlatListProps } from 'react-native';
import { Divider } from 'react-native-paper';

import { useBottomInset } from '../../hooks/useBottomInset';
import { spacing } from '../../theme';

type SheetListProps<Item> = Pick<
  FlatListProps<Item>,
  | 'data'
  | 'renderItem'
  | 'keyExtractor'
  | 'ListHeaderComponent'
  | 'ListEmptyComponent'
  | 'ListFooterComponent'
  | 'onEndReached'
> & { divided?: boolean };

function RowDivider(): ReactElement {
  return <Divider />;
}

/** A virtualised list inside a bottom sheet, with the sheet's padding. */
export function SheetList<Item>({ divided, ...listProps }: SheetListProps<Item>): ReactElement {
  const bottomInset = useBottomInset();
  return (
    <BottomSheetFlatList
      {...listProps}
      ItemSeparatorComponent={divided ? RowDivider : undefined}
      windowSize={5}
      contentContainerStyle={[styles.content, { paddingBottom: bottomInset + spacing.lg }]}
    />
  );
}

const styles = StyleSheet.create({ content: { paddingHorizontal: spacing.lg } });
