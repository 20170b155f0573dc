import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionSheet } from '../shared';
import type { StopDraft } from './taskDraft';

type StopMenuProps = {
  stop: StopDraft;
  number: number;
  index: number;
  stopCount: number;
  onMove(toIndex: number): void;
  onChoosePosition(): void;
  onRemove(): void;
  onClose(): void;
};

export function StopMenu({
  stop,
  number,
  index,
  stopCount,
  onMove,
  onChoosePosition,
  onRemove,
  onClose,
}: StopMenuProps): ReactElement {
  const { t } = useTranslation(['editor', 'common']);
  return (
    <ActionSheet
      visible
      title={t('common:stopNumber', { number })}
      subtitle={stop.content.address}
      onClose={onClose}
      actions={[
        index > 0 && { label: t('stops.moveUp'), icon: 'arrow-up', onPress: () => onMove(index - 1) },
        index < stopCount - 1 && { label: t('stops.moveDown'), icon: 'arrow-down', onPress: () => onMove(index + 1) },
        stopCount > 2 && { label: t('stops.moveToPosition'), icon: 'format-list-numbered', onPress: onChoosePosition },
        { label: t('stop.remove'), icon: 'trash-can-outline', destructive: true, onPress: onRemove },
      ]}
    />
  );
}
