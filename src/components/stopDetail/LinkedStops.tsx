import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getStopDisplayStatus } from '../../domain/officeRules';
import { useFormatters } from '../../i18n';
import type { StopWithTask } from '../../store/api';
import { spacing, statusTones } from '../../theme';
import { joinParts, SectionTitle, statusIcons, Timeline, type TimelineItem } from '../shared';

interface LinkedStopsProps {
  /** The stop and its moved or rescheduled copies, oldest first. */
  stops: readonly StopWithTask[];
  shownStopId: string;
  onOpenStop: (stop: StopWithTask) => void;
}

export function LinkedStops({ stops, shownStopId, onOpenStop }: LinkedStopsProps): ReactElement | null {
  const { t } = useTranslation(['dispatcher', 'common']);
  const { formatDay } = useFormatters();
  if (stops.length < 2) return null;

  function buildItem(stop: StopWithTask): TimelineItem {
    const status = getStopDisplayStatus(stop, stop.task);
    const isShown = stop.id === shownStopId;
    return {
      id: stop.id,
      icon: statusIcons[status],
      tone: statusTones[status],
      title: joinParts(stop.task.ref, t(`common:status.${status}`)),
      description: joinParts(
        stop.task.driver?.display_name,
        stop.is_recorded_by_office && t('common:recordedByOffice'),
        isShown && t('stop.shown'),
      ),
      time: formatDay(stop.task.delivery_date),
      onPress: isShown ? undefined : () => onOpenStop(stop),
    };
  }

  return (
    <View style={styles.section}>
      <SectionTitle title={t('stop.history')} />
      <Timeline items={stops.map(buildItem).reverse()} />
    </View>
  );
}

const styles = StyleSheet.create({ section: { gap: spacing.sm } });
