import type { ReactElement } from 'react';
import type { Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { spacing, typography } from '../../../theme';
import { FormTextField, Notice } from '../../shared';
import type { ReceiptValues } from './receiptForm';

interface CodeFieldProps {
  control: Control<ReceiptValues>;
  isMismatch: boolean;
}

export function CodeField({ control, isMismatch }: CodeFieldProps): ReactElement {
  const { t } = useTranslation('driver');
  return (
    <>
      {isMismatch && (
        <Notice tone="danger" title={t('receipt.codeMismatch')} message={t('receipt.codeMismatchMessage')} />
      )}
      <FormTextField
        control={control}
        name="code"
        label={t('receipt.code')}
        hint={t('receipt.codeHint')}
        keyboardType="number-pad"
        autoComplete="off"
        autoFocus
        selectTextOnFocus
        style={styles.input}
      />
    </>
  );
}

const styles = StyleSheet.create({
  input: { ...typography.display, letterSpacing: spacing.xs },
});
