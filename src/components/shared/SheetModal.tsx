import BottomSheet from '@gorhom/bottom-sheet';
import { useRef, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, Pressable, StyleSheet, View } from 'react-native';
import Animated, { Easing, FadeOut, interpolate, useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createThemedStyles, durations, spacing } from '../../theme';
import { ModalPortal } from './ModalPortal';
import { SheetBackground, SheetHandle } from './SheetChrome';
import { useConfirmDiscard } from './useDiscardGuard';

const FULL_HEIGHT_SNAP_POINTS = ['90%'];
/** The default on iOS is a spring, which keeps the screen covered for half a second after the sheet has left. */
const ANIMATION_CONFIG = { duration: durations.move, easing: Easing.out(Easing.cubic) };

interface SheetModalProps {
  accessibilityLabel: string;
  onClose: () => void;
  /** Asks before closing, and turns off the swipe that closes. */
  isDirty?: boolean;
  /** False sizes the sheet to its content. */
  fullHeight?: boolean;
  /** One of @gorhom/bottom-sheet's scrollable components, after any fixed header. */
  children: ReactNode;
}

/** A modal bottom sheet, open for as long as it is mounted. */
export function SheetModal({
  accessibilityLabel,
  onClose,
  isDirty = false,
  fullHeight = false,
  children,
}: SheetModalProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const confirmDiscard = useConfirmDiscard();
  const sheetRef = useRef<BottomSheet>(null);
  const animatedIndex = useSharedValue(-1);
  const scrimStyle = useAnimatedStyle(
    () => ({ opacity: interpolate(animatedIndex.get(), [-1, 0], [0, 1], 'clamp') }),
    [animatedIndex],
  );

  async function requestClose(): Promise<void> {
    if (!isDirty || (await confirmDiscard())) sheetRef.current?.close();
  }

  return (
    <ModalPortal onBackPress={requestClose}>
      <Animated.View
        exiting={FadeOut.duration(durations.fade)}
        role="dialog"
        aria-modal
        aria-label={accessibilityLabel}
        style={styles.fill}
      >
        <Animated.View style={[StyleSheet.absoluteFill, styles.scrim, scrimStyle]} />
        {/* The container shrinks for the keyboard, so a sheet takes ordinary text inputs. */}
        <KeyboardAvoidingView behavior="padding" style={styles.fill}>
          <View style={styles.fill}>
            <Pressable role="button" aria-label={t('actions.close')} onPress={requestClose} style={styles.fill} />
            <BottomSheet
              ref={sheetRef}
              accessible={false}
              accessibilityRole={null}
              accessibilityLabel={null}
              animatedIndex={animatedIndex}
              animationConfigs={ANIMATION_CONFIG}
              topInset={insets.top + spacing.xl}
              snapPoints={fullHeight ? FULL_HEIGHT_SNAP_POINTS : undefined}
              enableDynamicSizing={!fullHeight}
              enablePanDownToClose={!isDirty}
              // Over-drag pads the sheet below the screen, and focusing an input can scroll that padding into view.
              enableOverDrag={false}
              overDragResistanceFactor={0}
              backgroundComponent={SheetBackground}
              handleComponent={SheetHandle}
              onClose={onClose}
            >
              {children}
            </BottomSheet>
          </View>
        </KeyboardAvoidingView>
      </Animated.View>
    </ModalPortal>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  fill: { flex: 1 },
  scrim: { backgroundColor: colors.scrim },
}));
