import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '../../i18n';
import type { OutboxItem } from '../../store/outbox/outboxItem';
import { IconDisc, ListRow, Text } from '../shared';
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
      subtitle={subjectText}
      leading={<IconDisc icon={actionIcons[type]} tone="primary" />}
      trailing={
        <Text variant="bodySmall" color="textSecondary">
          {formatTime(at)}
        </Text>
      }
    />
  );
}
