import { StatusBar } from 'expo-status-bar';
import type { ReactElement, ReactNode } from 'react';
import { Modal } from 'react-native';

interface CameraModalProps {
  accessibilityLabel: string;
  onClose: () => void;
  children: ReactNode;
}

/** Covers the whole screen for as long as it is mounted, so the form under it keeps its input. */
export function CameraModal({ accessibilityLabel, onClose, children }: CameraModalProps): ReactElement {
  return (
    <Modal
      aria-label={accessibilityLabel}
      animationType="fade"
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={onClose}
    >
      <StatusBar style="light" />
      {children}
    </Modal>
  );
}
