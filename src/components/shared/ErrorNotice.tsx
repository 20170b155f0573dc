import type { ReactElement } from 'react';

import { useErrorMessage } from '../../hooks/useErrorMessage';
import { Notice } from './Notice';

/** Words a failed save beside its form. Renders nothing while `error` is unset. */
export function ErrorNotice({ error }: { error: unknown }): ReactElement | null {
  const getErrorMessage = useErrorMessage();
  return error ? <Notice tone="danger" message={getErrorMessage(error)} /> : null;
}
