import AsyncStorage from '@react-native-async-storage/async-storage';

import type { Snapshot } from './outboxItem';
import { countBytes, parseEntry } from './storageFormat';

const FORMAT_VERSION = 1;

const MAX_BYTE_COUNT = 1_500_000;

function getKey(ownerId: string): string {
  return `driverSnapshot/${ownerId}`;
}

/** Returns null if the snapshot is missing or unreadable, since the server can replace it. */
export async function readSnapshot(ownerId: string): Promise<Snapshot | null> {
  const json = await AsyncStorage.getItem(getKey(ownerId)).catch(() => null);
  return parseEntry<{ snapshot: Snapshot }>(json, FORMAT_VERSION)?.snapshot ?? null;
}

/** If the snapshot is too large, completed tasks are left out first, then those of the latest dates. */
export function writeSnapshot(ownerId: string, snapshot: Snapshot): Promise<void> {
  const json = JSON.stringify({ version: FORMAT_VERSION, snapshot });
  const { tasks } = snapshot;
  if (countBytes(json) <= MAX_BYTE_COUNT || tasks.length === 0) return AsyncStorage.setItem(getKey(ownerId), json);
  const omittedTask = tasks.find(({ status }) => status === 'completed') ?? tasks.at(-1);
  return writeSnapshot(ownerId, { ...snapshot, tasks: tasks.filter((task) => task !== omittedTask) });
}
