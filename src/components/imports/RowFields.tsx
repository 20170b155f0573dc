import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInputProps } from 'react-native';

import type { ImportEdits, ImportStop } from '../../store/api';
import { RECEIPT_MODES, ReceiptModesField } from '../editor/ReceiptModesField';
import { DateField } from '../pickers/DateField';
import { TextField } from '../shared';
import { useStopProblems } from './useStopProblems';

export type RowField = Exclude<keyof ImportEdits, 'address'>;

const INPUT_PROPS: Partial<Record<RowField, TextInputProps>> = {
  contact_phone: { keyboardType: 'phone-pad' },
  recipient_email: { keyboardType: 'email-address', autoCapitalize: 'none' },
  expected_codes: { autoCapitalize: 'characters', multiline: true },
  notes: { multiline: true },
};
const USUAL_FIELDS: RowField[] = ['customer_name', 'contact_phone', 'expected_codes', 'notes'];
const FIELDS_SHOWN_WHEN_FILLED: RowField[] = [
  'recipient_name',
  'recipient_email',
  'order_reference',
  'account_number',
  'window',
  'window_start',
  'window_end',
];
const FIELDS_SHOWN_WHEN_INVALID: RowField[] = ['task_ref', 'delivery_date', 'receipt_modes'];

/** Divides a row's fields into those with an error, which the form shows first, and the others. */
export function listRowFields(stop: ImportStop): { invalidFields: RowField[]; otherFields: RowField[] } {
  const isInvalid = (field: RowField) => stop.errors.some((error) => error.field === field);
  const filledFields = FIELDS_SHOWN_WHEN_FILLED.filter((field) => stop.values[field]);
  return {
    invalidFields: [...USUAL_FIELDS, ...FIELDS_SHOWN_WHEN_FILLED, ...FIELDS_SHOWN_WHEN_INVALID].filter(isInvalid),
    otherFields: [...USUAL_FIELDS, ...filledFields].filter((field) => !isInvalid(field)),
  };
}

type RowFieldsProps = { stop: ImportStop; fields: RowField[]; edits: ImportEdits; onChange(edits: ImportEdits): void };

/** Edits cell text. The server reads it with the file's own rules, so none is repeated here. */
export function RowFields({ stop, fields, edits, onChange }: RowFieldsProps): ReactElement[] {
  const { t } = useTranslation('imports');
  const { describeError } = useStopProblems();

  return fields.map((field) => {
    const label = t(`fields.${field}`);
    const editedText = edits[field];
    const cellError = stop.errors.find((error) => error.field === field);
    const error = cellError && editedText === undefined ? describeError(cellError) : undefined;
    const setText = (text: string) => onChange({ ...edits, [field]: text });

    if (field === 'delivery_date')
      return <DateField key={field} label={label} value={editedText ?? null} error={error} onChange={setText} />;
    if (field === 'receipt_modes') {
      const modes = RECEIPT_MODES.filter((mode) => editedText?.includes(mode));
      return <ReceiptModesField key={field} value={modes} error={error} onChange={(next) => setText(next.join())} />;
    }
    return (
      <TextField
        key={field}
        label={label}
        value={editedText ?? stop.values[field]}
        error={error}
        autoCorrect={false}
        onChangeText={setText}
        {...INPUT_PROPS[field]}
      />
    );
  });
}
