import type { ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';

import { MAX_NAME_LENGTH } from '../../../domain/textLimits';
import { spacing } from '../../../theme';
import { FormTextField, Pill } from '../../shared';
import type { ReceiptValues } from './receiptForm';

interface ReceiverNameFieldProps {
  control: Control<ReceiptValues>;
  /** Offered for one tap, and never filled in unasked: the receipt must name who really signed. */
  suggestedName: string;
  isOptional: boolean;
}

export function ReceiverNameField({ control, suggestedName, isOptional }: ReceiverNameFieldProps): ReactElement {
  const { t } = useTranslation('driver');
  const { field } = useController({ control, name: 'receiverName' });

  function applySuggestion(): void {
    field.onChange(suggestedName);
    Keyboard.dismiss();
  }

  return (
    <View>
      <FormTextField
        control={control}
        name="receiverName"
        label={t(isOptional ? 'receipt.optionalReceiverName' : 'receipt.receiverName')}
        maxLength={MAX_NAME_LENGTH}
        autoCapitalize="words"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="done"
      />
      <View style={styles.suggestion}>
        <Pill
          label={suggestedName}
          accessibilityLabel={t('receipt.useName', { name: suggestedName })}
          icon="account-plus-outline"
          onPress={applySuggestion}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  suggestion: { alignSelf: 'flex-start', maxWidth: '100%', marginTop: spacing.xs },
});
