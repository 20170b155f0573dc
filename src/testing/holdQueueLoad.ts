import AsyncStorage from '@react-native-async-storage/async-storage';

import { advanceTime } from './fakeDriverPhone';

/** Holds the next load of the outbox items. The returned function lets it finish. */
export function holdQueueLoad(): () => Promise<void> {
  let releaseLoad = () => {};
  const release = new Promise<void>((resolve) => (releaseLoad = resolve));
  jest.mocked(AsyncStorage.getAllKeys).mockImplementationOnce(() => release.then(() => AsyncStorage.getAllKeys()));
  return () => {
    releaseLoad();
    return advanceTime();
  };
}
