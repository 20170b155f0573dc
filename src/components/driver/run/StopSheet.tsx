import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { isStopFinished } from '../../../domain/driverTasks';
import { useIsSentToOffice } from '../../../hooks/useIsSentToOffice';
import type { DriverStop } from '../../../store/api';
import { joinParts, Notice, Sheet } from '../../shared';
import { Fact } from '../Fact';
import { splitAddress } from '../splitAddress';
import { FeedbackSummary } from '../stop/FeedbackSummary';
import { ReceiptSummary } from '../stop/ReceiptSummary';
import { StopNotices } from '../StopNotices';
import { StopStatusChip } from '../StopStatusChip';
import { StopTravelFacts } from './StopTravelFacts';

interface StopSheetProps {
  stop: DriverStop;
  onClose: () => void;
  /** The stop's buttons. */
  children?: ReactNode;
}

/** Everything about one stop, with its proof once it is finished. */
export function StopSheet({ stop, onClose, children }: StopSheetProps): ReactElement {
  const { t } = useTranslation(['driver', 'common']);
  const { street, locality } = splitAddress(stop.address);
  const isFinished = isStopFinished(stop);
  const isSentToOffice = useIsSentToOffice(stop.id);

  return (
    <Sheet
      visible
      title={street}
      subtitle={joinParts(t('common:stopNumber', { number: stop.number }), locality)}
      titleTrailing={<StopStatusChip stop={stop} />}
      onClose={onClose}
    >
      <Fact icon="account-outline" text={joinParts(stop.name, stop.order_reference)} />
      {stop.expected_codes.length > 0 && <Fact icon="package-variant-closed" text={stop.expected_codes.join(', ')} />}
      <StopTravelFacts stop={stop} />
      {isSentToOffice && <Notice icon="office-building-outline" message={t('stop.sentToOffice')} />}
      {stop.is_recorded_by_office && <Notice tone="neutral" message={t('common:recordedByOffice')} />}
      {isFinished && stop.attempt?.receipt && <ReceiptSummary receipt={stop.attempt.receipt} />}
      {isFinished && stop.attempt?.feedback && <FeedbackSummary feedback={stop.attempt.feedback} />}
      {!isFinished && <StopNotices stop={stop} />}
      {children}
    </Sheet>
  );
}
