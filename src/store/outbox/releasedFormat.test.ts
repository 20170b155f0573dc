/** `outboxFormat1.json` is what a released version stored. Phones hold such data, so the file must never change. */
import AsyncStorage from '@react-native-async-storage/async-storage';

import { launchDriverPhone } from '../../testing/launchDriverPhone';
import storedEntries from '../../testing/outboxFormat1.json';

async function launchOfflineOnFormat1() {
  const { phone, server } = await launchDriverPhone(2);
  phone.disconnect();
  await AsyncStorage.clear();
  await AsyncStorage.multiSet(Object.entries(storedEntries).map(([key, entry]) => [key, JSON.stringify(entry)]));
  await phone.launch();
  return { phone, server };
}

test('each stored item is loaded, in order and with its status', async () => {
  const { phone } = await launchOfflineOnFormat1();

  expect(phone.getItems().map(({ action, status }) => [action.type, status])).toEqual([
    ['feedback', 'failed'],
    ['stop_released', 'acknowledged'],
    ['stop_underway', 'pending'],
    ['arrived', 'pending'],
    ['receipt', 'pending'],
    ['completed', 'pending'],
  ]);
});

test('the stored snapshot is shown with the stored items applied', async () => {
  const { phone } = await launchOfflineOnFormat1();

  expect(['stop-1', 'stop-2'].map((id) => phone.getStop(id)?.status)).toEqual(['pending', 'delivered']);
});

test('the pending items are sent, with their image', async () => {
  const { phone, server } = await launchOfflineOnFormat1();
  phone.files.set('9a6b19d9-0c31-4848-a7f9-418e780cb39e.png', 'signature');

  await phone.reconnect();

  const stop = server.tasks[0]?.stops[1];
  expect([stop?.status, server.media.get(stop?.attempt?.receipt?.image_key ?? '')]).toEqual(['delivered', 'signature']);
});
