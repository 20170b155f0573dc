import { useRef, type ReactElement } from 'react';
import { useController, type UseFormReturn } from 'react-hook-form';

import { formatPhone } from '../../domain/phone';
import { useCompany } from '../../hooks/useSession';
import type { MapPoint } from '../../services/device';
import type { Customer, PastAddress } from '../../store/api';
import { CustomerField } from '../pickers/CustomerField';
import { AddressField } from './AddressField';
import { PastAddressList } from './PastAddressList';
import type { StopFormValues } from './stopForm';

type StopDestinationFieldsProps = { form: UseFormReturn<StopFormValues>; fallbackCenter?: MapPoint };

type TextFieldName = 'contact_phone' | 'recipient_name' | 'recipient_email' | 'notes';

const SET_OPTIONS = { shouldDirty: true, shouldValidate: true };

/** The customer and the address. Choosing either fills in other fields, but never over what the dispatcher typed. */
export function StopDestinationFields({ form, fallbackCenter }: StopDestinationFieldsProps): ReactElement {
  const { phone_region: phoneRegion } = useCompany();
  const { control, getValues, setValue } = form;
  const customer = useController({ control, name: 'customer' });
  const location = useController({ control, name: 'location' });
  const suggestedValues = useRef<Partial<Record<TextFieldName, string>>>({});

  function suggestValue(name: TextFieldName, text: string | null): void {
    const currentText = getValues(name);
    if (currentText !== '' && currentText !== suggestedValues.current[name]) return;
    suggestedValues.current[name] = text ?? '';
    setValue(name, text ?? '', SET_OPTIONS);
  }

  function chooseCustomer({ id, name, phone }: Customer): void {
    customer.field.onChange({ id, name });
    suggestValue('contact_phone', formatPhone(phone, phoneRegion));
  }

  function choosePastAddress({ address, lat, lng, pin_is_approximate, ...details }: PastAddress): void {
    location.field.onChange({ address, lat, lng, pin_is_approximate });
    if (details.contact_phone) suggestValue('contact_phone', formatPhone(details.contact_phone, phoneRegion));
    for (const name of ['recipient_name', 'recipient_email', 'notes'] as const) suggestValue(name, details[name]);
    const { start, end } = getValues('window');
    if (!start && !end) setValue('window', { start: details.window_start, end: details.window_end }, SET_OPTIONS);
  }

  return (
    <>
      <CustomerField
        value={customer.field.value}
        onChange={chooseCustomer}
        error={customer.fieldState.error?.message}
      />
      <AddressField
        value={location.field.value}
        onChange={location.field.onChange}
        fallbackCenter={fallbackCenter}
        error={location.fieldState.error?.message}
      />
      {customer.field.value && location.field.value.address === '' && (
        <PastAddressList customerId={customer.field.value.id} onSelect={choosePastAddress} />
      )}
    </>
  );
}
