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

// The top padding keeps the halo of a timeline's first row from being clipped.
const styles = StyleSheet.create({ content: { paddingTop: 6, paddingHorizontal: spacing.lg } });
