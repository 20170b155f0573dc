import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { isAreaPrecision, type StopLocation } from '../../domain/addressMatch';
import { useChangeImportRowMutation, type ImportEdits, type ImportStop, type ImportStopChange } from '../../store/api';
import { AddressField } from '../editor/AddressField';
import { ActionBar, Button, Notice, Screen, useCloseForm } from '../shared';
import { listRowFields, RowFields } from './RowFields';
import { RowTaskField } from './RowTaskField';
import { useStopProblems } from './useStopProblems';

type ImportRowFormProps = { importId: string; stop: ImportStop; header: ReactNode };

function getStoredLocation(stop: ImportStop): StopLocation {
  const isApproximate = stop.pin_status === 'approximate' || isAreaPrecision(stop.precision);
  return { address: stop.values.address, lat: stop.lat, lng: stop.lng, pin_is_approximate: isApproximate };
}

export function ImportRowForm({ importId, stop, header }: ImportRowFormProps): ReactElement {
  const { t } = useTranslation(['imports', 'common']);
  const { describeError, describePin, describeDuplicate } = useStopProblems();
  const [changeRow, { isLoading, error, originalArgs }] = useChangeImportRowMutation();
  const [edits, setEdits] = useState<ImportEdits>({});
  const [editedLocation, setEditedLocation] = useState<StopLocation | null>(null);
  const closeForm = useCloseForm(editedLocation !== null || Object.keys(edits).length > 0);

  const location = editedLocation ?? getStoredLocation(stop);
  const isSkipped = stop.state === 'skipped';
  const isSkipping = originalArgs?.importStopChange.is_skipped === true;
  const confirmsPin = stop.pin_status === 'unconfirmed' && editedLocation === null;
  const { invalidFields, otherFields } = listRowFields(stop);
  const addressError = stop.errors.find(({ field }) => field === 'address');
  // These have no input of their own: saving accepts extra cells, and a pin replaces bad coordinates.
  const rowErrors = stop.errors.filter(({ field }) => field === null || field === 'latitude');
  const pinProblem = editedLocation === null ? describePin(stop) : undefined;
  const duplicate = describeDuplicate(stop);

  async function sendChange(importStopChange: ImportStopChange): Promise<void> {
    const { data: savedStop } = await changeRow({ importId, rowNumber: stop.row_number, importStopChange });
    if (!savedStop) return;
    if (savedStop.state === 'ready' || savedStop.state === 'skipped') return closeForm();
    // The server kept the changes, and its row now shows what is still wrong.
    setEdits({});
    setEditedLocation(null);
  }

  function saveRow(): void {
    const { address, lat, lng, pin_is_approximate: isApproximate } = location;
    const sendsPin = editedLocation !== null || confirmsPin || rowErrors.some(({ field }) => field === 'latitude');
    void sendChange({
      values: editedLocation ? { ...edits, address } : edits,
      pin: sendsPin && lat !== null && lng !== null ? { lat, lng, is_approximate: isApproximate } : undefined,
      is_skipped: isSkipped ? false : undefined,
    });
  }

  function getSaveLabel(): string {
    if (isSkipped) return t('row.include');
    return confirmsPin ? t('row.confirmPin') : t('common:actions.save');
  }

  return (
    <Screen
      header={header}
      footer={
        <ActionBar error={error}>
          {!isSkipped && (
            <Button
              variant="outlined"
              label={t('row.skip')}
              loading={isLoading && isSkipping}
              onPress={() => sendChange({ is_skipped: true })}
            />
          )}
          <Button label={getSaveLabel()} loading={isLoading && !isSkipping} onPress={saveRow} />
        </ActionBar>
      }
    >
      {isSkipped && (
        <Notice tone="neutral" icon="debug-step-over" message={t(`skipReason.${stop.skip_reason ?? 'chosen'}`)} />
      )}
      {rowErrors.map((rowError) => (
        <Notice key={`${rowError.row_number}${rowError.error_code}`} tone="danger" message={describeError(rowError)} />
      ))}
      {duplicate && !isSkipped && <Notice {...duplicate} />}
      <RowFields stop={stop} fields={invalidFields} edits={edits} onChange={setEdits} />
      {pinProblem && <Notice {...pinProblem} />}
      <AddressField
        key={stop.values.address}
        value={confirmsPin ? { ...location, pin_is_approximate: true } : location}
        error={addressError && editedLocation === null ? describeError(addressError) : undefined}
        onChange={setEditedLocation}
      />
      <RowFields stop={stop} fields={otherFields} edits={edits} onChange={setEdits} />
      {!isSkipped && stop.task_id && stop.delivery_date && (
        <RowTaskField importId={importId} rowNumber={stop.row_number} taskId={stop.task_id} date={stop.delivery_date} />
      )}
    </Screen>
  );
}
