import { createFakeAdapters, createTestStore, FAKE_POSITION } from '../testing';
import { advanceTime } from '../testing/fakeDriverPhone';
import { launchDriverPhone } from '../testing/launchDriverPhone';
import { saveProfile } from './session';
import { setAppearance } from './slices/preferencesSlice';
import { selectMe } from './slices/sessionSlice';
import { startServices } from './startServices';

test('the fix that launches the app in the background is sent before its handler returns', async () => {
  const { phone } = await launchDriverPhone();
  await phone.actions.goToStop('stop-1');
  const me = selectMe(phone.store.getState());
  if (me) await phone.store.dispatch(saveProfile(me));
  const adapters = createFakeAdapters();
  await adapters.tokenStorage.writeToken('token');
  const { store, http } = createTestStore({ role: null, adapters, http: { 'PUT /positions': null } });

  void startServices(store);
  const reportCount = adapters
    .emitPosition({ ...FAKE_POSITION, timestamp: Date.now() })
    .then(() => http.getRequests('PUT /positions').length);
  await advanceTime();

  expect(await reportCount).toBeGreaterThan(0);
});

test('the phone’s own controls follow the Appearance setting', async () => {
  jest.useFakeTimers();
  const { store, adapters } = createTestStore({ role: null });
  await startServices(store);

  store.dispatch(setAppearance('dark'));

  expect(adapters.setAppearance).toHaveBeenLastCalledWith('dark');
});
