import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { FieldError, Pill, PillRow, SectionTitle } from '../shared';

export const RECEIPT_MODES = ['signature', 'photo_slip', 'code'] as const;

type ReceiptMode = (typeof RECEIPT_MODES)[number];

type ReceiptModesFieldProps = {
  value: ReceiptMode[];
  onChange(modes: ReceiptMode[]): void;
  error?: string;
  hasTitle?: boolean;
};

export function ReceiptModesField({ value, onChange, error, hasTitle = true }: ReceiptModesFieldProps): ReactElement {
  const { t } = useTranslation(['editor', 'common']);

  function toggleMode(toggledMode: ReceiptMode): void {
    onChange(RECEIPT_MODES.filter((mode) => value.includes(mode) !== (mode === toggledMode)));
  }

  return (
    <View>
      {hasTitle && <SectionTitle title={t('receipt.title')} />}
      <PillRow wrap>
        {RECEIPT_MODES.map((mode) => (
          <Pill
            key={mode}
            role="checkbox"
            label={t(`common:receiptMode.${mode}`)}
            selected={value.includes(mode)}
            onPress={() => toggleMode(mode)}
          />
        ))}
      </PillRow>
      <FieldError message={error} />
    </View>
  );
}
