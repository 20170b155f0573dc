import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { FeedbackOutcome } from '../../../store/api';
import { SectionTitle, SegmentedControl, Text } from '../../shared';

const OUTCOMES: FeedbackOutcome[] = ['retry', 'partial', 'failed'];

interface OutcomeFieldProps {
  value: FeedbackOutcome;
  onChange: (outcome: FeedbackOutcome) => void;
}

export function OutcomeField({ value, onChange }: OutcomeFieldProps): ReactElement {
  const { t } = useTranslation(['driver', 'common']);
  return (
    <>
      <SectionTitle title={t('feedback.outcome')} />
      <SegmentedControl
        accessibilityLabel={t('feedback.outcome')}
        options={OUTCOMES.map((outcome) => ({ value: outcome, label: t(`common:feedbackOutcome.${outcome}`) }))}
        value={value}
        onChange={onChange}
      />
      <Text aria-live="polite" variant="bodySmall" color="textSecondary">
        {t(`feedback.outcomeHint.${value}`)}
      </Text>
    </>
  );
}
