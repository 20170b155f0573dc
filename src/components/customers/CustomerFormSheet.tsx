import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { formatPhone, toE164 } from '../../domain/phone';
import { MAX_NAME_LENGTH } from '../../domain/textLimits';
import { useErrorMessage } from '../../hooks/useErrorMessage';
import { useCompany } from '../../hooks/useSession';
import { useDevice } from '../../services/device';
import { toApiError, useCreateCustomerMutation, useUpdateCustomerMutation, type Customer } from '../../store/api';
import { Button, ErrorNotice, FormTextField, Sheet } from '../shared';
import {
  createOptionalEmailSchema,
  createOptionalPhoneSchema,
  EMAIL_INPUT_PROPS,
  PHONE_INPUT_PROPS,
} from './contactSchemas';

type CustomerFormSheetProps = {
  /** Omit it to create a customer. */
  customer?: Customer;
  initialName?: string;
  onSaved(customer: Customer): void;
  onClose(): void;
};

const FIELD_BY_ERROR_CODE: Partial<Record<string, 'phone' | 'account_number'>> = {
  invalid_phone: 'phone',
  account_number_exists: 'account_number',
};

/** Open for as long as it is mounted. */
export function CustomerFormSheet({
  customer,
  initialName = '',
  onSaved,
  onClose,
}: CustomerFormSheetProps): ReactElement {
  const { t } = useTranslation(['customers', 'common']);
  const { phone_region: phoneRegion } = useCompany();
  const getErrorMessage = useErrorMessage();
  const [createCustomer] = useCreateCustomerMutation();
  const [updateCustomer] = useUpdateCustomerMutation();
  // One id for every try, so that a retry after a lost response creates no second customer.
  const [newCustomerId] = useState(useDevice().createId);
  const [saveError, setSaveError] = useState<unknown>();
  const { control, handleSubmit, setError, formState } = useForm({
    mode: 'onTouched',
    resolver: zodResolver(
      z.object({
        name: z.string().trim().min(1, t('form.nameRequired')),
        phone: createOptionalPhoneSchema(phoneRegion),
        email: createOptionalEmailSchema(),
        account_number: z.string().trim(),
      }),
    ),
    defaultValues: {
      name: customer?.name ?? initialName,
      phone: formatPhone(customer?.phone, phoneRegion),
      email: customer?.email ?? '',
      account_number: customer?.account_number ?? '',
    },
  });

  const saveCustomer = handleSubmit(async ({ name, phone, email, account_number }) => {
    const customerInput = {
      name,
      phone: toE164(phone, phoneRegion),
      email: email || null,
      account_number: account_number || null,
    };
    setSaveError(undefined);
    const result = await (customer
      ? updateCustomer({ customerId: customer.id, customerInput })
      : createCustomer({ customerCreation: { ...customerInput, id: newCustomerId } }));
    if (result.data) return onSaved(result.data);
    const fieldName = FIELD_BY_ERROR_CODE[toApiError(result.error).error_code];
    if (fieldName) setError(fieldName, { message: getErrorMessage(result.error) });
    else setSaveError(result.error);
  });

  return (
    <Sheet visible title={t(customer ? 'editCustomer' : 'newCustomer')} isDirty={formState.isDirty} onClose={onClose}>
      <FormTextField
        control={control}
        name="name"
        label={t('form.name')}
        autoCapitalize="words"
        maxLength={MAX_NAME_LENGTH}
      />
      <FormTextField control={control} name="phone" label={t('form.phone')} {...PHONE_INPUT_PROPS} />
      <FormTextField
        control={control}
        name="email"
        label={t('form.email')}
        hint={t('form.emailHint')}
        {...EMAIL_INPUT_PROPS}
      />
      <FormTextField
        control={control}
        name="account_number"
        label={t('form.accountNumber')}
        hint={t('form.accountNumberHint')}
        autoCapitalize="characters"
        autoCorrect={false}
        maxLength={64}
      />
      <ErrorNotice error={saveError} />
      <Button label={t('form.save')} loading={formState.isSubmitting} onPress={saveCustomer} />
    </Sheet>
  );
}
