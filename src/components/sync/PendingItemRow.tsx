import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '../../i18n';
import type { OutboxItem } from '../../store/outbox/outboxItem';
import { IconDisc, joinParts, ListRow } from '../shared';
import { actionIcons } from './actionIcons';
import { useSubjectText } from './useSubjectText';

export function PendingItemRow({ item }: { item: OutboxItem }): ReactElement {
  const { t } = useTranslation('sync');
  const { formatTime } = useFormatters();
  const subjectText = useSubjectText(item);
  const { type, at } = item.action;

  return (
    <ListRow
      title={t(`action.${type}`)}
      subtitle={joinParts(formatTime(at), subjectText)}
      leading={<IconDisc icon={actionIcons[type]} tone="primary" />}
    />
  );
}
