import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ImportStop } from '../../store/api';
import { IconDisc, joinParts, ListRow } from '../shared';
import { useStopProblems, type StopProblem } from './useStopProblems';

export function ImportStopRow({ importId, stop }: { importId: string; stop: ImportStop }): ReactElement {
  const { t } = useTranslation('imports');
  const navigation = useNavigation();
  const { listProblems } = useStopProblems();
  const { customer_name: customerName, recipient_name: recipientName, order_reference: orderReference } = stop.values;

  function describeStop(): StopProblem {
    if (stop.state === 'skipped')
      return { message: t(`skipReason.${stop.skip_reason ?? 'chosen'}`), icon: 'debug-step-over', tone: 'neutral' };
    const problems = listProblems(stop);
    if (problems[0]) return { ...problems[0], message: problems.map(({ message }) => message).join('\n') };
    const icon = stop.pin_status === 'approximate' ? 'map-marker-radius-outline' : 'check';
    return { message: stop.values.address, icon, tone: 'success' };
  }

  const { message, icon, tone } = describeStop();
  const titleParts = [t('row.number', { number: stop.row_number }), customerName || recipientName || orderReference];
  return (
    <ListRow
      title={joinParts(...titleParts)}
      subtitle={message}
      leading={<IconDisc icon={icon} tone={tone} />}
      onPress={() => navigation.navigate('ImportRow', { importId, rowNumber: stop.row_number })}
    />
  );
}
