import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ConfirmProvider } from './ConfirmProvider';
import { ModalCountContext } from './ModalPortal';
import { ToastProvider } from './ToastProvider';

/** Hosts sheets, dialogs and toasts. Their content reads the contexts above this provider, not those of its screen. */
export function OverlayProvider({ children }: { children: ReactNode }): ReactElement {
  const [modalCount, setModalCount] = useState(0);
  const isCovered = modalCount > 0;

  return (
    <ToastProvider>
      <ModalCountContext value={setModalCount}>
        <ConfirmProvider>
          {/* TalkBack ignores `aria-modal`, and VoiceOver applies it only to the modal's sibling views. */}
          <View
            collapsable={false}
            accessibilityElementsHidden={isCovered}
            importantForAccessibility={isCovered ? 'no-hide-descendants' : 'auto'}
            style={styles.screens}
          >
            {children}
          </View>
        </ConfirmProvider>
      </ModalCountContext>
    </ToastProvider>
  );
}

const styles = StyleSheet.create({ screens: { flex: 1 } });
