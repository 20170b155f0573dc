import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ActiveStopGuard, type ActiveStopProps } from '../../components/driver/ActiveStopGuard';
import { CategoryGrid } from '../../components/driver/feedback/CategoryGrid';
import { findMissingInput, getInitialValues, type FeedbackValues } from '../../components/driver/feedback/feedbackForm';
import { OutcomeField } from '../../components/driver/feedback/OutcomeField';
import { PhotoGrid } from '../../components/driver/feedback/PhotoGrid';
import { UndeliveredPackages } from '../../components/driver/feedback/UndeliveredPackages';
import { StopFormHeader } from '../../components/driver/StopFormHeader';
import { usePendingAction } from '../../components/driver/usePendingAction';
import { ActionBar, Button, Screen, SectionTitle, TextField, useDiscardGuard, useToast } from '../../components/shared';
import { MAX_NOTE_LENGTH } from '../../domain/textLimits';
import { useDriverActions } from '../../hooks/useDriverActions';
import type { AppScreenProps } from '../../navigation/types';

function ReportIssue({ stop, isInterrupted, endAttempt }: ActiveStopProps): ReactElement {
  const { t } = useTranslation(['driver', 'common']);
  const navigation = useNavigation();
  const { fileFeedback } = useDriverActions();
  const { showToast } = useToast();
  const [initialValues] = useState(() => getInitialValues(stop.attempt));
  const [values, setValues] = useState(initialValues);
  const { allowLeave } = useDiscardGuard(values !== initialValues);
  const { category, note, photos, outcome, undeliveredCodes } = values;
  const missingInput = findMissingInput(values, stop.expected_codes);

  function getHint(): string {
    if (missingInput) return t(`feedback.missing.${missingInput}`);
    if (isInterrupted) return t('interrupted.formHint');
    // On a small phone the outcome field is scrolled out of view, with its default chosen.
    return t('feedback.outcomeSummary', { outcome: t(`common:feedbackOutcome.${outcome}`) });
  }

  function updateValues(changes: Partial<FeedbackValues>): void {
    setValues((current) => ({ ...current, ...changes }));
  }

  async function saveReport(): Promise<void> {
    if (category === null) return;
    await fileFeedback(stop.id, {
      category,
      note,
      outcome,
      keptPhotoKeys: photos.flatMap((photo) => ('mediaKey' in photo ? photo.mediaKey : [])),
      photoUris: photos.flatMap((photo) => ('uri' in photo ? photo.uri : [])),
      undeliveredCodes: outcome === 'partial' ? undeliveredCodes : [],
    });
    allowLeave();
  }

  const send = usePendingAction(async () => {
    if (outcome === 'retry' && !isInterrupted) {
      await endAttempt(saveReport);
      showToast(t('feedback.retrySaved', { number: stop.number }));
    } else {
      await saveReport();
      navigation.goBack();
    }
  });

  return (
    <Screen
      header={<StopFormHeader title={t('feedback.title')} stop={stop} />}
      footer={
        <ActionBar hint={getHint()}>
          <Button
            label={t('feedback.send')}
            disabled={missingInput !== undefined}
            loading={send.isPending}
            onPress={send.run}
          />
        </ActionBar>
      }
    >
      <SectionTitle title={t('feedback.category')} />
      <CategoryGrid
        value={category}
        onChange={(chosen) => updateValues({ category: chosen, outcome: chosen === 'partial' ? 'partial' : outcome })}
      />
      <TextField
        label={t('feedback.note')}
        value={note}
        onChangeText={(text) => updateValues({ note: text })}
        maxLength={MAX_NOTE_LENGTH}
        showCounter
        multiline
      />
      <PhotoGrid photos={photos} onChange={(chosen) => updateValues({ photos: chosen })} />
      <OutcomeField value={outcome} onChange={(chosen) => updateValues({ outcome: chosen })} />
      {outcome === 'partial' && stop.expected_codes.length > 0 && (
        <UndeliveredPackages
          expectedCodes={stop.expected_codes}
          value={undeliveredCodes}
          onChange={(codes) => updateValues({ undeliveredCodes: codes })}
        />
      )}
    </Screen>
  );
}

export function ReportIssueScreen({ route }: AppScreenProps<'ReportIssue'>): ReactElement {
  return <ActiveStopGuard {...route.params}>{(props) => <ReportIssue {...props} />}</ActiveStopGuard>;
}
