import AsyncStorage from '@react-native-async-storage/async-storage';

import type { Snapshot } from './outboxItem';

const FORMAT_VERSION = 1;

/** Android reads at most 2 MB per entry and stores 6 MB in all, which the outbox items share. */
const MAX_JSON_LENGTH = 1_200_000;

function getKey(ownerId: string): string {
  return `driverSnapshot/${ownerId}`;
}

/** Returns null if the snapshot is missing or unreadable, since the server can replace it. */
export async function readSnapshot(ownerId: string): Promise<Snapshot | null> {
  try {
    const json = await AsyncStorage.getItem(getKey(ownerId));
    const stored = JSON.parse(json ?? '{}') as { version?: number; snapshot: Snapshot };
    return stored.version === FORMAT_VERSION ? stored.snapshot : null;
  } catch {
    return null;
  }
}

/** If the snapshot is too large, completed tasks are left out first, then those of the latest dates. */
export function writeSnapshot(ownerId: string, snapshot: Snapshot): Promise<void> {
  const json = JSON.stringify({ version: FORMAT_VERSION, snapshot });
  const { tasks } = snapshot;
  if (json.length <= MAX_JSON_LENGTH || tasks.length === 0) return AsyncStorage.setItem(getKey(ownerId), json);
  const omittedTask = tasks.find(({ status }) => status === 'completed') ?? tasks.at(-1);
  return writeSnapshot(ownerId, { ...snapshot, tasks: tasks.filter((task) => task !== omittedTask) });
}
