import {
  createContext,
  useCallback,
  useContext,
  useEffect,
  useMemo,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { AccessibilityInfo, View } from 'react-native';
import Animated, { FadeInDown, FadeOut, ZoomIn } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useErrorMessage } from '../../hooks/useErrorMessage';
import { createThemedStyles, durations, radii, shadows, spacing, useTheme } from '../../theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

const TOAST_DURATION_MS = 4000;
/** Clears an `ActionBar`, or a tab bar and the `Fab` above it. */
const TOAST_OFFSET = 140;

interface ToastActions {
  showToast: (message: string, icon?: IconName) => void;
  /** Words a rejected request with `useErrorMessage`. */
  showError: (error: unknown) => void;
  hideToast: () => void;
}

const ToastContext = createContext<ToastActions | null>(null);

export function ToastProvider({ children }: { children: ReactNode }): ReactElement {
  const { colors } = useTheme();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const getErrorMessage = useErrorMessage();
  const [toast, setToast] = useState<{ message: string; icon?: IconName } | null>(null);

  const showToast = useCallback((message: string, icon?: IconName) => setToast({ message, icon }), []);
  const showError = useCallback(
    (error: unknown) => setToast({ message: getErrorMessage(error), icon: 'alert-circle-outline' }),
    [getErrorMessage],
  );
  const hideToast = useCallback(() => setToast(null), []);
  const actions = useMemo(() => ({ showToast, showError, hideToast }), [showToast, showError, hideToast]);

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(() => setToast(null), TOAST_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <ToastContext value={actions}>
      <View style={styles.container}>
        {children}
        {toast && (
          <Animated.View
            key={toast.message}
            entering={FadeInDown.duration(durations.move)}
            exiting={FadeOut.duration(durations.fade)}
            role="status"
            style={[styles.toast, { bottom: insets.bottom + TOAST_OFFSET }]}
          >
            {toast.icon && (
              <Animated.View entering={ZoomIn.springify()}>
                <Icon name={toast.icon} size={24} color={colors.secondary} />
              </Animated.View>
            )}
            <Text variant="label" weight="medium" color="onInverseSurface">
              {toast.message}
            </Text>
          </Animated.View>
        )}
      </View>
    </ToastContext>
  );
}

export function useToast(): ToastActions {
  const actions = useContext(ToastContext);
  if (!actions) throw new Error('useToast requires an OverlayProvider ancestor');
  return actions;
}

const useStyles = createThemedStyles(({ colors }) => ({
  container: { flex: 1 },
  toast: {
    position: 'absolute',
    start: spacing.lg,
    end: spacing.lg,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.lg,
    pointerEvents: 'none',
    borderRadius: radii.md,
    backgroundColor: colors.inverseSurface,
    boxShadow: shadows.floating,
  },
}));
