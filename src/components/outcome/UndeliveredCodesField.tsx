import type { ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { FieldError, Pill, PillRow, SectionTitle } from '../shared';
import type { OutcomeValues } from './outcomeSchema';

interface UndeliveredCodesFieldProps {
  control: Control<OutcomeValues>;
  expectedCodes: readonly string[];
}

export function UndeliveredCodesField({ control, expectedCodes }: UndeliveredCodesFieldProps): ReactElement {
  const { t } = useTranslation('dispatcher');
  const { field, fieldState } = useController({ control, name: 'undeliveredCodes' });

  function toggleCode(code: string): void {
    const isChosen = field.value.includes(code);
    field.onChange(isChosen ? field.value.filter((chosenCode) => chosenCode !== code) : [...field.value, code]);
  }

  return (
    <View>
      <SectionTitle title={t('outcome.packages')} />
      <PillRow wrap>
        {expectedCodes.map((code) => (
          <Pill
            key={code}
            role="checkbox"
            label={code}
            selected={field.value.includes(code)}
            onPress={() => toggleCode(code)}
          />
        ))}
      </PillRow>
      <FieldError message={fieldState.error?.message} />
    </View>
  );
}
