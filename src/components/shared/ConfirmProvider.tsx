import { createContext, useCallback, useContext, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Dialog, Portal } from 'react-native-paper';
import Animated, { FadeIn, FadeOut } from 'react-native-reanimated';

import { durations, radii, spacing } from '../../theme';
import { Button } from './Button';
import { ModalPortal } from './ModalPortal';
import { Text } from './Text';
import { useToast } from './ToastProvider';

interface ConfirmOptions {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
}

type Confirm = (options: ConfirmOptions) => Promise<boolean>;

interface ConfirmRequest extends ConfirmOptions {
  resolve: (isConfirmed: boolean) => void;
}

const ConfirmContext = createContext<Confirm | null>(null);

export function ConfirmProvider({ children }: { children: ReactNode }): ReactElement {
  const { t } = useTranslation();
  const [request, setRequest] = useState<ConfirmRequest | null>(null);
  const { hideToast } = useToast();
  const confirm = useCallback<Confirm>(
    (options) => {
      // A toast is drawn above the dialog, where it can cover a button.
      hideToast();
      return new Promise((resolve) => setRequest({ ...options, resolve }));
    },
    [hideToast],
  );

  function settleRequest(isConfirmed: boolean): void {
    setRequest(null);
    request?.resolve(isConfirmed);
  }

  return (
    <ConfirmContext value={confirm}>
      <Portal.Host>
        {children}
        {/* Mounted on demand: portals stack in mount order, and the dialog must cover an open sheet. */}
        {request && (
          <ModalPortal onBackPress={() => settleRequest(false)}>
            <Animated.View
              entering={FadeIn.duration(durations.fade)}
              exiting={FadeOut.duration(durations.fade)}
              style={StyleSheet.absoluteFill}
            >
              <Dialog visible onDismiss={() => settleRequest(false)} style={styles.dialog}>
                <View role="alertdialog" aria-label={request.title} style={styles.content}>
                  <ScrollView contentContainerStyle={styles.group}>
                    <Text role="heading" variant="title" weight="bold">
                      {request.title}
                    </Text>
                    {request.message ? <Text color="textSecondary">{request.message}</Text> : null}
                  </ScrollView>
                  <View style={styles.group}>
                    <Button
                      label={request.confirmLabel}
                      variant={request.destructive ? 'danger' : 'primary'}
                      onPress={() => settleRequest(true)}
                    />
                    <Button
                      label={request.cancelLabel ?? t('actions.cancel')}
                      variant="outlined"
                      onPress={() => settleRequest(false)}
                    />
                  </View>
                </View>
              </Dialog>
            </Animated.View>
          </ModalPortal>
        )}
      </Portal.Host>
    </ConfirmContext>
  );
}

/** Returns a function that opens a dialog and resolves to true when the user confirms. */
export function useConfirm(): Confirm {
  const confirm = useContext(ConfirmContext);
  if (!confirm) throw new Error('useConfirm requires an OverlayProvider ancestor');
  return confirm;
}

const styles = StyleSheet.create({
  dialog: { maxHeight: '90%', borderRadius: radii.sheet },
  // Paper's Dialog adds the top margin.
  content: { flexShrink: 1, gap: spacing.xl, paddingHorizontal: spacing.xl, paddingBottom: spacing.xl },
  group: { gap: spacing.sm },
});
