import { FlashList } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Stop } from '../../store/api';
import { spacing, statusTones } from '../../theme';
import { splitAddress } from '../driver/splitAddress';
import { Button, IconDisc, joinParts, ListCardItem, ListCell, OptionRow, SectionTitle } from '../shared';

interface StopChecklistProps {
  stops: readonly Stop[];
  /** A subset of the ids of `stops`. */
  chosenIds: ReadonlySet<string>;
  onChange: (chosenIds: Set<string>) => void;
  /** Scrolls with the stops. */
  header: ReactNode;
}

export function StopChecklist({ stops, chosenIds, onChange, header }: StopChecklistProps): ReactElement {
  const { t } = useTranslation(['dispatcher', 'common']);
  const isAllChosen = chosenIds.size === stops.length;

  function toggleStop(stopId: string): void {
    const nextIds = new Set(chosenIds);
    if (nextIds.has(stopId)) nextIds.delete(stopId);
    else nextIds.add(stopId);
    onChange(nextIds);
  }

  function toggleAllStops(): void {
    onChange(new Set(isAllChosen ? [] : stops.map((stop) => stop.id)));
  }

  return (
    <FlashList
      data={stops}
      extraData={chosenIds}
      CellRendererComponent={ListCell}
      keyExtractor={(stop) => stop.id}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.list}
      ListHeaderComponent={
        <View style={styles.header}>
          {header}
          <SectionTitle
            title={t('move.stops')}
            action={
              <Button
                variant="text"
                label={t(isAllChosen ? 'move.selectNone' : 'move.selectAll')}
                onPress={toggleAllStops}
              />
            }
            style={styles.title}
          />
        </View>
      }
      renderItem={({ item: stop, index }) => (
        <ListCardItem isFirst={index === 0} isLast={index === stops.length - 1}>
          <OptionRow
            role="checkbox"
            leading={<IconDisc text={stop.number} tone={statusTones[stop.status]} />}
            label={stop.name ?? stop.address}
            description={joinParts(
              stop.status !== 'pending' && t(`common:status.${stop.status}`),
              splitAddress(stop.address).street,
            )}
            selected={chosenIds.has(stop.id)}
            onPress={() => toggleStop(stop.id)}
          />
        </ListCardItem>
      )}
    />
  );
}

const styles = StyleSheet.create({
  list: { padding: spacing.lg },
  header: { gap: spacing.md, marginBottom: spacing.md },
  title: { marginTop: spacing.sm },
});
