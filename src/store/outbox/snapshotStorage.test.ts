import AsyncStorage from '@react-native-async-storage/async-storage';

import { buildDriverStop, buildDriverTask } from '../../testing';
import type { DriverTask } from '../api';
import { readSnapshot, writeSnapshot } from './snapshotStorage';

/** Each task takes 0.5 MB in UTF-8, and half as many characters. */
function buildLargeTask(id: string, overrides: Partial<DriverTask> = {}): DriverTask {
  return buildDriverTask({ id, stops: [buildDriverStop(1, { notes: 'ع'.repeat(250_000) })], ...overrides });
}

async function storeAndReadTaskIds(tasks: DriverTask[]): Promise<string[] | undefined> {
  await writeSnapshot('member-driver', { tasks, includedActionIds: [] });
  return (await readSnapshot('member-driver'))?.tasks.map(({ id }) => id);
}

test('a snapshot too large for Android is stored without its latest tasks', async () => {
  const tasks = ['today', 'tomorrow', 'later'].map((id) => buildLargeTask(id));

  expect(await storeAndReadTaskIds(tasks)).toEqual(['today', 'tomorrow']);
});

test('a completed task is left out before a later one', async () => {
  const tasks = [buildLargeTask('done', { status: 'completed' }), buildLargeTask('today'), buildLargeTask('later')];

  expect(await storeAndReadTaskIds(tasks)).toEqual(['today', 'later']);
});

test('a snapshot that cannot be read counts as missing', async () => {
  jest.mocked(AsyncStorage.getItem).mockRejectedValueOnce(new Error('Row too big to fit into CursorWindow'));

  expect(await readSnapshot('member-driver')).toBeNull();
});
