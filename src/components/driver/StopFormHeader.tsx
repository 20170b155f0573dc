import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { DriverStop } from '../../store/api';
import { joinParts, ScreenHeader } from '../shared';

/** It has no offline banner, which would move the form under the user's finger as the signal comes and goes. */
export function StopFormHeader({ title, stop }: { title: string; stop: DriverStop }): ReactElement {
  const { t } = useTranslation();
  return <ScreenHeader title={title} subtitle={joinParts(t('stopNumber', { number: stop.number }), stop.name)} />;
}
