import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getCompletionStatus } from '../../domain/transitions';
import { useApplyConflictMutation, type Attempt, type Stop } from '../../store/api';
import { Button, ButtonRow, ErrorNotice, Text, useToast } from '../shared';
import { useConflictDismissal } from './useConflictDismissal';

export function ConflictActions({ attempt, stop }: { attempt: Attempt; stop: Stop }): ReactElement {
  const { t } = useTranslation(['dispatcher', 'common']);
  const { showToast } = useToast();
  const [applyConflict, { isLoading: isApplying, error }] = useApplyConflictMutation();
  const { requestDismissal, isDismissing } = useConflictDismissal();
  const isDelivered = stop.status === 'delivered';

  function getHint(): string {
    if (isDelivered) return t('conflict.alreadyDelivered');
    const status = getCompletionStatus(attempt.receipt !== null, attempt.feedback?.outcome);
    return status ? t('conflict.applyHint', { status: t(`common:status.${status}`) }) : t('conflict.applyRetryHint');
  }

  async function applyProof(): Promise<void> {
    const result = await applyConflict({ conflictDecision: { attempt_id: attempt.id } });
    if (!result.error) showToast(t('conflict.applied'));
  }

  return (
    <>
      <Text variant="caption" color="textSecondary">
        {getHint()}
      </Text>
      <ErrorNotice error={error} />
      <ButtonRow>
        <Button
          variant="outlined"
          label={t('actions.dismiss')}
          loading={isDismissing}
          disabled={isApplying}
          onPress={() => requestDismissal(attempt.id)}
        />
        <Button
          label={t('conflict.apply')}
          loading={isApplying}
          disabled={isDelivered || isDismissing}
          onPress={applyProof}
        />
      </ButtonRow>
    </>
  );
}
