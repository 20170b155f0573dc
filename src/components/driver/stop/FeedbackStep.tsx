import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useDriverActions } from '../../../hooks/useDriverActions';
import type { DriverStop } from '../../../store/api';
import { Button, ButtonRow, ListCard, useConfirm } from '../../shared';
import { usePendingAction } from '../usePendingAction';
import { FeedbackSummary } from './FeedbackSummary';

interface FeedbackStepProps {
  stop: DriverStop;
  onReport: () => void;
}

export function FeedbackStep({ stop, onReport }: FeedbackStepProps): ReactElement {
  const { t } = useTranslation(['driver', 'common']);
  const { withdrawFeedback } = useDriverActions();
  const confirm = useConfirm();
  const feedback = stop.attempt?.feedback;

  const withdraw = usePendingAction(async () => {
    const isConfirmed = await confirm({
      title: t('feedback.withdrawTitle'),
      message: t('feedback.withdrawMessage'),
      confirmLabel: t('feedback.withdrawConfirm'),
    });
    if (isConfirmed) await withdrawFeedback(stop.id);
  });

  if (!feedback) {
    return (
      <Button label={t('feedback.title')} icon="alert-circle-outline" variant="dangerOutlined" onPress={onReport} />
    );
  }
  return (
    <ListCard>
      <FeedbackSummary feedback={feedback}>
        <ButtonRow>
          <Button
            label={t('feedback.withdraw')}
            variant="outlined"
            loading={withdraw.isPending}
            onPress={withdraw.run}
          />
          <Button label={t('common:actions.change')} variant="outlined" onPress={onReport} />
        </ButtonRow>
      </FeedbackSummary>
    </ListCard>
  );
}
