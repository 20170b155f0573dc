import { useTranslation } from 'react-i18next';

import type { OutboxItem } from '../../store/outbox/outboxItem';
import { splitAddress } from '../driver/splitAddress';

/** Names the item's stop, or its task if it has no stop. */
export function useSubjectText({ subject }: OutboxItem): string {
  const { t } = useTranslation('sync');
  const { taskRef, stopNumber, address = '' } = subject;
  return stopNumber === undefined
    ? taskRef
    : t('stopSubject', { number: stopNumber, address: splitAddress(address).street });
}
