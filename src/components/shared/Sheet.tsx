import { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '../../theme';
import { SheetModal } from './SheetModal';
import { Text } from './Text';
import { TitleRow } from './TitleRow';

interface SheetProps {
  visible: boolean;
  onClose: () => void;
  title: string;
  subtitle?: string;
  /** A `StatusChip` beside the title. */
  titleTrailing?: ReactNode;
  /** Asks before a dismissal discards typed input. */
  isDirty?: boolean;
  children: ReactNode;
}

/** A modal sheet as tall as its content, which scrolls when it exceeds the screen. */
export function Sheet({
  visible,
  onClose,
  title,
  subtitle,
  titleTrailing,
  isDirty,
  children,
}: SheetProps): ReactElement | null {
  const insets = useSafeAreaInsets();
  if (!visible) return null;
  return (
    <SheetModal accessibilityLabel={title} isDirty={isDirty} onClose={onClose}>
      <BottomSheetScrollView keyboardShouldPersistTaps="handled">
        <View style={[styles.content, { paddingBottom: insets.bottom + spacing.lg }]}>
          <View style={styles.heading}>
            <TitleRow alignTop trailing={titleTrailing}>
              <Text role="heading" variant="title" weight="bold">
                {title}
              </Text>
            </TitleRow>
            {subtitle ? (
              <Text variant="bodySmall" color="textSecondary">
                {subtitle}
              </Text>
            ) : null}
          </View>
          {children}
        </View>
      </BottomSheetScrollView>
    </SheetModal>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md, paddingHorizontal: spacing.lg },
  heading: { gap: 2 },
});
