import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useCompany } from '../../hooks/useSession';
import { useFormatters } from '../../i18n';
import { Button, SectionTitle, useToast } from '../shared';
import { applySuggestedOrder, getPins, getRouteMeters } from './stopListEdits';
import { isStopLocked, type StopDraft } from './taskDraft';

type StopsHeadingProps = { stops: StopDraft[]; onReorder(stops: StopDraft[]): void };

export function StopsHeading({ stops, onReorder }: StopsHeadingProps): ReactElement {
  const { t } = useTranslation(['editor', 'common']);
  const { formatDistance } = useFormatters();
  const { showToast } = useToast();
  const { average_speed_kmh: speedKmh } = useCompany();
  const canSuggestOrder = getPins(stops.filter((stop) => !isStopLocked(stop))).length > 2;

  function suggestOrder(): void {
    const orderedStops = applySuggestedOrder(stops, speedKmh);
    const [before, after] = [stops, orderedStops].map((route) => formatDistance(getRouteMeters(route)));
    onReorder(orderedStops);
    showToast(before === after ? t('stops.ordered') : t('stops.orderedWithDistance', { before, after }));
  }

  return (
    <SectionTitle
      title={stops.length > 0 ? t('common:counts.stops', { count: stops.length }) : t('stops.title')}
      action={
        canSuggestOrder && <Button variant="text" icon="sort" label={t('stops.suggestOrder')} onPress={suggestOrder} />
      }
    />
  );
}
