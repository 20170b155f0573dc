import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useErrorMessage } from '../../hooks/useErrorMessage';
import { isConnectionError, toApiError } from '../../store/api/apiError';
import { Button } from './Button';
import { EmptyState } from './EmptyState';

interface ErrorStateProps {
  error: unknown;
  onRetry: () => void;
  isRetrying?: boolean;
}

export function ErrorState({ error, onRetry, isRetrying }: ErrorStateProps): ReactElement {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const isUnreachable = isConnectionError(toApiError(error));
  return (
    <EmptyState
      icon={isUnreachable ? 'cloud-off-outline' : 'alert-circle-outline'}
      tone={isUnreachable ? 'neutral' : 'danger'}
      title={t(isUnreachable ? 'states.unreachableTitle' : 'states.errorTitle')}
      message={getErrorMessage(error)}
    >
      <Button label={t('actions.retry')} icon="refresh" loading={isRetrying} onPress={onRetry} />
    </EmptyState>
  );
}
