import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppSelector } from '../../../store/hooks';
import { selectPosition } from '../../../store/tracking/positionSlice';
import { Button, PickerSheet } from '../../shared';
import { STOP_SORTS, type StopSort } from './usePendingStops';

interface SortButtonProps {
  sort: StopSort;
  onChange: (sort: StopSort) => void;
}

export function SortButton({ sort, onChange }: SortButtonProps): ReactElement {
  const { t } = useTranslation('driver');
  const position = useAppSelector(selectPosition);
  const [isOpen, setIsOpen] = useState(false);
  const options = STOP_SORTS.map((value) => ({
    value,
    label: t(`sort.${value}`),
    description: value === 'nearest' && !position ? t('sort.needsLocation') : t(`sort.${value}Description`),
  }));

  return (
    <>
      <Button label={t(`sort.${sort}`)} icon="sort" variant="text" onPress={() => setIsOpen(true)} />
      <PickerSheet
        visible={isOpen}
        title={t('sort.title')}
        options={options}
        value={sort}
        onSelect={onChange}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
