import type { ReactElement, ReactNode } from 'react';

import { ConfirmProvider } from './ConfirmProvider';
import { ToastProvider } from './ToastProvider';

/** Hosts sheets, dialogs and toasts. Their content reads the contexts above this provider, not those of its screen. */
export function OverlayProvider({ children }: { children: ReactNode }): ReactElement {
  return (
    <ToastProvider>
      <ConfirmProvider>{children}</ConfirmProvider>
    </ToastProvider>
  );
}
