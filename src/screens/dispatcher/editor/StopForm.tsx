import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { StopDetailFields } from '../../../components/editor/StopDetailFields';
import {
  createStopSchema,
  toStopContent,
  toStopFormValues,
  type StopFormValues,
} from '../../../components/editor/stopForm';
import { getPins, putStop } from '../../../components/editor/stopListEdits';
import { StopDestinationFields } from '../../../components/editor/StopDestinationFields';
import {
  createStopDraft,
  EMPTY_STOP_CONTENT,
  MAX_STOP_COUNT,
  type StopDraft,
} from '../../../components/editor/taskDraft';
import {
  ActionBar,
  Button,
  HeaderButton,
  joinParts,
  Notice,
  Screen,
  ScreenHeader,
  useCloseForm,
} from '../../../components/shared';
import { hasCoordinates } from '../../../domain/distance';
import { useCompany } from '../../../hooks/useSession';
import { useDevice } from '../../../services/device';
import type { TaskEditor } from './useTaskEditor';

type StopFormProps = { editor: TaskEditor; stopKey: string | undefined; taskTitle: string; onOpenNewStop(): void };

/** The stops of one task usually accept the same receipts, so a new one follows the last. */
function createNextStop(key: string, stops: StopDraft[]): StopDraft {
  const { allowed_receipt_modes } = stops.at(-1)?.content ?? EMPTY_STOP_CONTENT;
  return createStopDraft(key, { ...EMPTY_STOP_CONTENT, allowed_receipt_modes });
}

/** Saves into the task's form. Nothing reaches the server until the task is saved. */
export function StopForm({ editor, stopKey, taskTitle, onOpenNewStop }: StopFormProps): ReactElement {
  const { t } = useTranslation(['editor', 'common']);
  const { createId } = useDevice();
  const { phone_region: phoneRegion } = useCompany();
  const { stops, isPublished } = editor;
  const [stop] = useState(() => stops.find(({ key }) => key === stopKey) ?? createNextStop(createId(), stops));
  const [number] = useState(editor.stopNumbers.get(stop.key) ?? editor.nextStopNumber);
  const form = useForm({
    mode: 'onTouched',
    resolver: zodResolver(createStopSchema(phoneRegion, isPublished)),
    defaultValues: toStopFormValues(stop.content, phoneRegion),
  });
  const { isDirty, errors, isSubmitted } = form.formState;
  const closeForm = useCloseForm(isDirty);
  const [customer, location] = useWatch({ control: form.control, name: ['customer', 'location'] });
  const willBeReplaced =
    stop.number !== null &&
    (customer?.id !== stop.content.customer?.id || location.address.trim() !== stop.content.address);

  function saveStop(values: StopFormValues): void {
    editor.setStops(putStop(stops, { ...stop, content: toStopContent(values, phoneRegion) }));
    closeForm();
  }

  function saveAndOpenNext(values: StopFormValues): void {
    saveStop(values);
    onOpenNewStop();
  }

  function getHint(): string | undefined {
    if (isSubmitted && Object.keys(errors).length > 0) return t('stop.hasErrors');
    if (location.address.trim() === '') return undefined;
    if (!hasCoordinates(location)) return t('stop.problem.pin');
    return customer ? undefined : t('stop.problem.customer');
  }

  async function removeStop(): Promise<void> {
    if (await editor.removeStop(stop)) closeForm();
  }

  return (
    <Screen
      header={
        <ScreenHeader
          title={t('common:stopNumber', { number })}
          subtitle={joinParts(taskTitle, editor.form.getValues('ref').trim())}
          actions={
            stopKey !== undefined && (
              <HeaderButton icon="trash-can-outline" label={t('stop.remove')} onPress={removeStop} />
            )
          }
        />
      }
      footer={
        <ActionBar hint={getHint()}>
          {stopKey === undefined && stops.length + 1 < MAX_STOP_COUNT && (
            <Button variant="outlined" label={t('stop.addAnother')} onPress={form.handleSubmit(saveAndOpenNext)} />
          )}
          <Button label={t('stop.save')} onPress={form.handleSubmit(saveStop)} />
        </ActionBar>
      }
    >
      <StopDestinationFields form={form} fallbackCenter={getPins(stops).at(-1)} />
      {willBeReplaced && <Notice tone="info" message={t('stop.willBeReplaced')} />}
      <StopDetailFields control={form.control} />
    </Screen>
  );
}
