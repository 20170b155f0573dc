/**
 * A stored copy of the projected tasks, which a cold start shows while it loads the queue.
 * It can lag behind the queue, so nothing is saved, sent or tracked on its basis.
 */
import AsyncStorage from '@react-native-async-storage/async-storage';

import type { DriverTask } from '../api';
import { countBytes, parseEntry } from './storageFormat';

const FORMAT_VERSION = 1;

/** The members who use a phone share one key, so the copy takes at most `MAX_BYTE_COUNT` from the items. */
const KEY = 'driverTaskCache';
const MAX_BYTE_COUNT = 1_000_000;

export type TaskCache = { ownerId: string; tasks: DriverTask[] };

/** Resolves to undefined if there is no readable copy. */
export async function readTaskCache(): Promise<TaskCache | undefined> {
  return parseEntry<TaskCache>(await AsyncStorage.getItem(KEY).catch(() => null), FORMAT_VERSION);
}

/** If the copy is too large or cannot be written, the outdated one is deleted. It never rejects. */
export async function writeTaskCache(cache: TaskCache): Promise<void> {
  const json = JSON.stringify({ version: FORMAT_VERSION, ...cache });
  const deleteCache = () => AsyncStorage.removeItem(KEY).catch(() => undefined);
  if (countBytes(json) > MAX_BYTE_COUNT) await deleteCache();
  else await AsyncStorage.setItem(KEY, json).catch(deleteCache);
}
