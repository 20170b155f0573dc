import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { DriverStop } from '../../store/api';
import { Notice } from '../shared';

/** What the driver must know before knocking: the office's notes and an approximate pin. */
export function StopNotices({ stop }: { stop: DriverStop }): ReactElement {
  const { t } = useTranslation('driver');
  return (
    <>
      {stop.notes ? <Notice icon="note-text-outline" message={stop.notes} /> : null}
      {stop.pin_is_approximate && (
        <Notice tone="neutral" icon="map-marker-question-outline" message={t('stop.approximatePinMessage')} />
      )}
    </>
  );
}
