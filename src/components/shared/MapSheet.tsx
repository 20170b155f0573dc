import BottomSheet from '@gorhom/bottom-sheet';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { sizes, spacing } from '../../theme';
import { SheetBackground, SheetHandle } from './SheetChrome';

const DEFAULT_SNAP_POINTS = ['24%', '58%', '100%'];

interface MapSheetProps {
  /** Heights, as shares of the space under the map's top buttons. */
  snapPoints?: (string | number)[];
  initialIndex?: number;
  /** Padded content that does not scroll. */
  header?: ReactNode;
  /** A `BottomSheetScrollView` or `BottomSheetFlatList` from @gorhom/bottom-sheet. */
  children: ReactNode;
}

/** The sheet that stays over a full-screen map. Render it after the map, in the same flex container. */
export function MapSheet({
  snapPoints = DEFAULT_SNAP_POINTS,
  initialIndex = 1,
  header,
  children,
}: MapSheetProps): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <BottomSheet
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      index={initialIndex}
      snapPoints={snapPoints}
      topInset={insets.top + sizes.touchTarget + spacing.lg}
      animateOnMount={false}
      enableDynamicSizing={false}
      backgroundComponent={SheetBackground}
      handleComponent={SheetHandle}
    >
      {header ? <View style={styles.header}>{header}</View> : null}
      {children}
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
});
