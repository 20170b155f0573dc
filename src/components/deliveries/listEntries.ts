import { getDeliverySection, isDeliveryOpen, type DeliverySection } from '../../domain/deliveries';
import type { Delivery } from '../../store/api';

export type ListEntry = { id: string } & (
  | { kind: 'title'; section: DeliverySection; isFirst: boolean }
  | { kind: 'card'; delivery: Delivery }
  | { kind: 'row'; delivery: Delivery; isFirst: boolean; isLast: boolean }
);

const SECTIONS: DeliverySection[] = ['today', 'upcoming', 'earlier'];

/** Flattens the sections for a virtualised list. Today's open deliveries are cards; the others join into rows. */
export function buildListEntries(deliveries: readonly Delivery[], today: string): ListEntry[] {
  const entries: ListEntry[] = [];
  for (const section of SECTIONS) {
    const sectionDeliveries = deliveries.filter((delivery) => getDeliverySection(delivery, today) === section);
    if (sectionDeliveries.length === 0) continue;
    const isCard = (delivery: Delivery): boolean => section === 'today' && isDeliveryOpen(delivery);
    entries.push({ kind: 'title', id: section, section, isFirst: entries.length === 0 });
    for (const delivery of sectionDeliveries.filter(isCard)) entries.push({ kind: 'card', id: delivery.id, delivery });
    sectionDeliveries
      .filter((delivery) => !isCard(delivery))
      .forEach((delivery, index, rows) => {
        entries.push({
          kind: 'row',
          id: delivery.id,
          delivery,
          isFirst: index === 0,
          isLast: index === rows.length - 1,
        });
      });
  }
  return entries;
}
