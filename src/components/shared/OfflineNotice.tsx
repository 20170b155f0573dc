import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppSelector } from '../../store/hooks';
import { selectIsOnline } from '../../store/slices/networkSlice';
import { Notice } from './Notice';

/** Says that a live screen shows what was last loaded. Renders nothing while the phone is online. */
export function OfflineNotice({ style }: Pick<ComponentProps<typeof Notice>, 'style'>): ReactElement | null {
  const { t } = useTranslation();
  const isOnline = useAppSelector(selectIsOnline);
  return isOnline ? null : (
    <Notice tone="neutral" icon="cloud-off-outline" message={t('states.offline')} style={style} />
  );
}
