import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { DriverStop } from '../../../store/api';
import { spacing } from '../../../theme';
import { ListCardItem, PagedList, SectionTitle } from '../../shared';
import { FinishedStopRow } from './FinishedStopRow';
import { UnfinishedStopRow } from './UnfinishedStopRow';

type StopListRow = { type: 'pending' | 'finished'; stop: DriverStop; isFirst: boolean; isLast: boolean };

function toRows(type: StopListRow['type'], stops: readonly DriverStop[]): StopListRow[] {
  return stops.map((stop, index) => ({ type, stop, isFirst: index === 0, isLast: index === stops.length - 1 }));
}

interface StopListProps {
  /** Scrolls with the rows. It ends with the title of `pendingStops`, if there are any. */
  header: ReactNode;
  pendingStops?: readonly DriverStop[];
  finishedStops: readonly DriverStop[];
  /** Offers "Go to this stop" on each pending stop. */
  canGo?: boolean;
  isRefreshing: boolean;
  onRefresh: () => void;
  onStopPress: (stopId: string) => void;
}

export function StopList({
  header,
  pendingStops = [],
  finishedStops,
  canGo = false,
  isRefreshing,
  onRefresh,
  onStopPress,
}: StopListProps): ReactElement {
  const { t } = useTranslation('driver');
  const items = [...toRows('pending', pendingStops), ...toRows('finished', finishedStops)];

  function renderRow({ type, stop, isFirst, isLast }: StopListRow): ReactElement {
    const openStop = () => onStopPress(stop.id);
    return (
      <>
        {type === 'finished' && isFirst && (
          <SectionTitle
            title={t('run.finishedStops', { count: finishedStops.length })}
            style={[styles.title, pendingStops.length > 0 && styles.spacedTitle]}
          />
        )}
        <ListCardItem isFirst={isFirst} isLast={isLast}>
          {type === 'pending' ? (
            <UnfinishedStopRow stop={stop} canGo={canGo} onPress={openStop} />
          ) : (
            <FinishedStopRow stop={stop} onPress={openStop} />
          )}
        </ListCardItem>
      </>
    );
  }

  return (
    <PagedList
      list={{ items, isLoading: false, isRefreshing, refresh: onRefresh }}
      header={header}
      empty={null}
      spaced={false}
      keyExtractor={({ stop }) => stop.id}
      getItemType={({ type }) => type}
      renderItem={({ item }) => renderRow(item)}
    />
  );
}

const styles = StyleSheet.create({
  title: { marginBottom: spacing.sm },
  spacedTitle: { marginTop: spacing.lg },
});
