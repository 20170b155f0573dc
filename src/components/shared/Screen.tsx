import type { ReactElement, ReactNode } from 'react';
import {
  KeyboardAvoidingView,
  RefreshControl,
  ScrollView,
  StyleSheet,
  View,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useBottomInset } from '../../hooks/useBottomInset';
import { spacing, useTheme } from '../../theme';
import { FocusedStatusBar } from './FocusedStatusBar';

interface ScreenProps {
  /** A `ScreenHeader`, and any banner under it. Without one, content starts below the status bar. */
  header?: ReactNode;
  /** An `ActionBar`. It stays above the keyboard. */
  footer?: ReactNode;
  /** True: a padded scroll view with gaps between children. False: a bare flex container, for a list or a map. */
  scroll?: boolean;
  background?: 'background' | 'surface';
  onRefresh?: () => void;
  refreshing?: boolean;
  contentStyle?: StyleProp<ViewStyle>;
  children: ReactNode;
}

export function Screen({
  header,
  footer,
  scroll = true,
  background = 'background',
  onRefresh,
  refreshing = false,
  contentStyle,
  children,
}: ScreenProps): ReactElement {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const bottomInset = useBottomInset();

  return (
    // Android is edge to edge, so its window does not resize for the keyboard either.
    <KeyboardAvoidingView behavior="padding" style={[styles.fill, { backgroundColor: colors[background] }]}>
      <FocusedStatusBar onDarkBackground={Boolean(header)} />
      {header ?? <View style={{ height: insets.top }} />}
      {scroll ? (
        <ScrollView
          keyboardShouldPersistTaps="handled"
          refreshControl={
            onRefresh && <RefreshControl refreshing={refreshing} onRefresh={onRefresh} tintColor={colors.primary} />
          }
          contentContainerStyle={[
            styles.content,
            { paddingBottom: spacing.lg + (footer ? 0 : bottomInset) },
            contentStyle,
          ]}
        >
          {children}
        </ScrollView>
      ) : (
        <View style={[styles.fill, contentStyle]}>{children}</View>
      )}
      {footer}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: { flexGrow: 1, gap: spacing.md, padding: spacing.lg },
});
