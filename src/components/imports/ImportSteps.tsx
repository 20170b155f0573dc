import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconDisc, ListCard, ListRow } from '../shared';

const STEPS = ['upload', 'review', 'publish'] as const;

export function ImportSteps(): ReactElement {
  const { t } = useTranslation('imports');
  return (
    <ListCard>
      {STEPS.map((step, index) => (
        <ListRow
          key={step}
          title={t(`start.steps.${step}.title`)}
          subtitle={t(`start.steps.${step}.message`)}
          leading={<IconDisc text={index + 1} tone="primary" />}
        />
      ))}
    </ListCard>
  );
}
