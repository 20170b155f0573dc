import type { ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { toLatinDigits } from '../../domain/digits';
import { Button, FormTextField, Sheet } from '../shared';

type StopPositionSheetProps = { address: string; stopCount: number; onMove(toIndex: number): void; onClose(): void };

export function StopPositionSheet({ address, stopCount, onMove, onClose }: StopPositionSheetProps): ReactElement {
  const { t } = useTranslation('editor');
  const { control } = useForm({ defaultValues: { text: '' } });
  const text = useWatch({ control, name: 'text' });
  const position = Number(toLatinDigits(text));
  const isValid = Number.isInteger(position) && position >= 1 && position <= stopCount;
  const rangeText = t('stops.positionRange', { last: stopCount });

  return (
    <Sheet visible title={t('stops.moveToPosition')} subtitle={address} onClose={onClose}>
      <FormTextField
        control={control}
        name="text"
        label={t('stops.position')}
        hint={rangeText}
        error={text !== '' && !isValid ? rangeText : undefined}
        keyboardType="number-pad"
        maxLength={3}
      />
      <Button
        label={t('stops.move')}
        disabled={!isValid}
        onPress={() => {
          onClose();
          onMove(position - 1);
        }}
      />
    </Sheet>
  );
}
