/** One AsyncStorage key per item, so that a write costs the same however long the queue is. */
import AsyncStorage from '@react-native-async-storage/async-storage';

import type { OutboxItem } from './outboxItem';
import { parseEntry } from './storageFormat';

const FORMAT_VERSION = 1;

export type StoredItems = { items: OutboxItem[]; unreadableCount: number };

function getKeyPrefix(ownerId: string): string {
  return `outbox/${ownerId}/`;
}

function getKey({ ownerId, action }: OutboxItem): string {
  return getKeyPrefix(ownerId) + action.id;
}

/** Rejects if the storage fails. A damaged item, or one in another format, is counted and left where it is. */
export async function readItems(ownerId: string): Promise<StoredItems> {
  const keyPrefix = getKeyPrefix(ownerId);
  const keys = (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(keyPrefix));
  const entries = keys.length > 0 ? await AsyncStorage.multiGet(keys) : [];
  const items = entries.flatMap(([, json]) => parseEntry<{ item: OutboxItem }>(json, FORMAT_VERSION)?.item ?? []);
  items.sort((first, second) => first.sequence - second.sequence);
  return { items, unreadableCount: keys.length - items.length };
}

export function writeItem(item: OutboxItem): Promise<void> {
  return AsyncStorage.setItem(getKey(item), JSON.stringify({ version: FORMAT_VERSION, item }));
}

export function deleteItems(items: readonly OutboxItem[]): Promise<void> {
  return AsyncStorage.multiRemove(items.map(getKey));
}
