import type { ReactElement, ReactNode } from 'react';

import { useDevice } from '../../services/device';
import { CameraModal } from './CameraModal';
import { CodeScanner } from './CodeScanner';

interface ScannerModalProps {
  title: string;
  /** Called for each code until the modal is unmounted. */
  onScan: (code: string) => void;
  onClose: () => void;
  /** An `ActionBar` under the camera. */
  footer?: ReactNode;
}

export function ScannerModal({ title, onScan, onClose, footer }: ScannerModalProps): ReactElement {
  const { playHaptic } = useDevice();

  function handleScan(code: string): void {
    playHaptic('success');
    onScan(code);
  }

  return (
    <CameraModal accessibilityLabel={title} onClose={onClose}>
      <CodeScanner title={title} onScan={handleScan} onClose={onClose} />
      {footer}
    </CameraModal>
  );
}
