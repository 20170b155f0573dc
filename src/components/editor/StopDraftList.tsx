import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useCallback, useState, type ReactElement, type Ref } from 'react';
import { StyleSheet } from 'react-native';

import { spacing } from '../../theme';
import { ListCardItem, ListCell } from '../shared';
import { StopDraftRow } from './StopDraftRow';
import { moveStop } from './stopListEdits';
import { StopMenu } from './StopMenu';
import { StopPositionSheet } from './StopPositionSheet';
import type { StopDraft } from './taskDraft';

type StopDraftListProps = {
  ref: Ref<FlashListRef<StopDraft>>;
  stops: StopDraft[];
  stopNumbers: Map<string, number>;
  header: ReactElement;
  footer: ReactElement;
  onEdit(stopKey: string): void;
  onReorder(stops: StopDraft[]): void;
  onRemove(stop: StopDraft): void;
};

export function StopDraftList({
  ref,
  stops,
  stopNumbers,
  header,
  footer,
  onEdit,
  onReorder,
  onRemove,
}: StopDraftListProps): ReactElement {
  const [sheet, setSheet] = useState<{ kind: 'menu' | 'position'; stopKey: string } | null>(null);
  const selectedIndex = stops.findIndex(({ key }) => key === sheet?.stopKey);
  const selectedStop = stops[selectedIndex];
  const openMenu = useCallback((stopKey: string) => setSheet({ kind: 'menu', stopKey }), []);
  const closeSheet = () => setSheet(null);
  const moveSelectedStop = (toIndex: number) => onReorder(moveStop(stops, selectedIndex, toIndex));

  return (
    <>
      <FlashList
        ref={ref}
        data={stops}
        keyExtractor={({ key }) => key}
        renderItem={({ item, index }) => (
          <ListCardItem isFirst={index === 0} isLast={index === stops.length - 1}>
            <StopDraftRow
              stop={item}
              number={stopNumbers.get(item.key) ?? index + 1}
              onEdit={onEdit}
              onOpenMenu={openMenu}
            />
          </ListCardItem>
        )}
        ListHeaderComponent={header}
        ListFooterComponent={footer}
        // Otherwise the list scrolls along with a stop that is moved.
        maintainVisibleContentPosition={{ disabled: true }}
        CellRendererComponent={ListCell}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      />
      {selectedStop && sheet?.kind === 'menu' && (
        <StopMenu
          stop={selectedStop}
          number={stopNumbers.get(selectedStop.key) ?? selectedIndex + 1}
          index={selectedIndex}
          stopCount={stops.length}
          onMove={moveSelectedStop}
          onChoosePosition={() => setSheet({ kind: 'position', stopKey: selectedStop.key })}
          onRemove={() => onRemove(selectedStop)}
          onClose={closeSheet}
        />
      )}
      {selectedStop && sheet?.kind === 'position' && (
        <StopPositionSheet
          address={selectedStop.content.address}
          stopCount={stops.length}
          onMove={moveSelectedStop}
          onClose={closeSheet}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ content: { padding: spacing.lg } });
