import { StatusBar } from 'expo-status-bar';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, StyleSheet, View } from 'react-native';

interface CameraModalProps {
  accessibilityLabel: string;
  onClose: () => void;
  children: ReactNode;
}

/** Covers the whole screen for as long as it is mounted, so the form under it keeps its input. */
export function CameraModal({ accessibilityLabel, onClose, children }: CameraModalProps): ReactElement {
  // A modal is outside the app's root view, which sets the layout direction.
  const direction = useTranslation().i18n.dir();
  return (
    <Modal
      aria-label={accessibilityLabel}
      animationType="fade"
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={onClose}
    >
      <StatusBar style="light" />
      <View style={[styles.content, { direction }]}>{children}</View>
    </Modal>
  );
}

const styles = StyleSheet.create({ content: { flex: 1 } });
