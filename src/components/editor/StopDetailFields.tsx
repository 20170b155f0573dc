import type { ReactElement } from 'react';
import { Controller, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { MAX_NAME_LENGTH } from '../../domain/textLimits';
import { EMAIL_INPUT_PROPS, PHONE_INPUT_PROPS } from '../customers/contactSchemas';
import { FormTextField, SectionTitle } from '../shared';
import { DeliveryWindowField } from './DeliveryWindowField';
import { PackageCodesField } from './PackageCodesField';
import { ReceiptModesField } from './ReceiptModesField';
import type { StopFormValues } from './stopForm';

export function StopDetailFields({ control }: { control: Control<StopFormValues> }): ReactElement {
  const { t } = useTranslation('editor');
  return (
    <>
      <FormTextField control={control} name="contact_phone" label={t('stop.contactPhone')} {...PHONE_INPUT_PROPS} />
      <Controller
        control={control}
        name="packages"
        render={({ field, fieldState }) => (
          <PackageCodesField value={field.value} onChange={field.onChange} error={fieldState.error?.message} />
        )}
      />
      <Controller
        control={control}
        name="allowed_receipt_modes"
        render={({ field, fieldState }) => (
          <ReceiptModesField value={field.value} onChange={field.onChange} error={fieldState.error?.message} />
        )}
      />
      <FormTextField control={control} name="notes" label={t('stop.notes')} multiline maxLength={1000} />
      <Controller
        control={control}
        name="window"
        render={({ field, fieldState }) => (
          <DeliveryWindowField
            value={field.value}
            onChange={(deliveryWindow) => {
              field.onChange(deliveryWindow);
              // A picker never blurs, and the form validates a field only once it has.
              field.onBlur();
            }}
            error={fieldState.error?.message}
          />
        )}
      />
      <SectionTitle title={t('stop.recipientSection')} />
      <FormTextField
        control={control}
        name="recipient_name"
        label={t('stop.recipientName')}
        placeholder={t('stop.recipientPlaceholder')}
        autoCapitalize="words"
        maxLength={MAX_NAME_LENGTH}
      />
      <FormTextField control={control} name="recipient_email" label={t('stop.recipientEmail')} {...EMAIL_INPUT_PROPS} />
      <FormTextField
        control={control}
        name="order_reference"
        label={t('stop.orderReference')}
        autoCorrect={false}
        maxLength={100}
      />
    </>
  );
}
