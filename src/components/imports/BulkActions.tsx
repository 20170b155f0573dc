import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAcceptImportPinsMutation, useSkipUnfixedImportRowsMutation, type ImportDetail } from '../../store/api';
import { Pill, PillRow, useConfirm, useToast } from '../shared';

export function BulkActions({ detail }: { detail: ImportDetail }): ReactElement | null {
  const { t } = useTranslation('imports');
  const confirm = useConfirm();
  const { showError } = useToast();
  const [acceptPins] = useAcceptImportPinsMutation();
  const [skipRows] = useSkipUnfixedImportRowsMutation();

  const actions = (
    [
      { key: 'skipRows', icon: 'debug-step-over', count: detail.counts.to_fix_count, send: skipRows },
      { key: 'acceptPins', icon: 'map-marker-check', count: detail.counts.unconfirmed_pin_count, send: acceptPins },
    ] as const
  ).filter(({ count }) => count > 1);

  async function runAction({ key, count, send }: (typeof actions)[number]): Promise<void> {
    const isConfirmed = await confirm({
      title: t(`bulk.${key}.title`),
      message: t(`bulk.${key}.message`),
      confirmLabel: t(`bulk.${key}.action`, { count }),
    });
    if (isConfirmed) await send({ importId: detail.id }).unwrap().catch(showError);
  }

  if (actions.length === 0) return null;
  return (
    <PillRow wrap>
      {actions.map((action) => (
        <Pill
          key={action.key}
          icon={action.icon}
          label={t(`bulk.${action.key}.action`, { count: action.count })}
          onPress={() => runAction(action)}
        />
      ))}
    </PillRow>
  );
}
