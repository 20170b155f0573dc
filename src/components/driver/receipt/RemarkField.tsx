import { useState, type ReactElement } from 'react';
import type { Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { MAX_NOTE_LENGTH } from '../../../domain/textLimits';
import { Button, FormTextField } from '../../shared';
import type { ReceiptValues } from './receiptForm';

interface RemarkFieldProps {
  control: Control<ReceiptValues>;
  hasSavedRemark: boolean;
}

/** Most receipts have no remark, so the field stays behind a button. */
export function RemarkField({ control, hasSavedRemark }: RemarkFieldProps): ReactElement {
  const { t } = useTranslation('driver');
  const [isRequested, setIsRequested] = useState(false);

  if (!isRequested && !hasSavedRemark) {
    return (
      <Button
        label={t('receipt.addRemark')}
        icon="comment-plus-outline"
        variant="text"
        onPress={() => setIsRequested(true)}
        style={styles.button}
      />
    );
  }
  return (
    <FormTextField
      control={control}
      name="remark"
      label={t('receipt.remark')}
      hint={t('receipt.remarkHint')}
      maxLength={MAX_NOTE_LENGTH}
      autoFocus={isRequested}
      multiline
    />
  );
}

const styles = StyleSheet.create({
  button: { alignSelf: 'flex-start' },
});
