import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import type { DriverTask, Me } from '../../store/api';
import { bindDriverActions } from '../../hooks/useDriverActions';
import { selectAppearance } from '../../store/slices/preferencesSlice';
import { selectToken } from '../../store/slices/sessionSlice';
import {
  buildDriverTask,
  buildMe,
  createDriverStore,
  NETWORK_FAILURE,
  renderScreen,
  type TestStore,
} from '../../testing';
import { SettingsScreen } from './SettingsScreen';

const TWO_COMPANY_DRIVER: Me = {
  ...buildMe('driver'),
  memberships: [{ id: 'member-other', role: 'driver', company_id: 'company-2', company_name: 'Harbor Freight' }],
};

function createStore(task: DriverTask): TestStore {
  return createDriverStore([task], { me: TWO_COMPANY_DRIVER });
}

async function renderWithUnsentAction(): Promise<TestStore> {
  const testStore = createStore(buildDriverTask({ status: 'assigned' }));
  await bindDriverActions(testStore.store.dispatch).acceptTask('task-1');
  return renderScreen(SettingsScreen, { testStore });
}

async function pressButton(name: string | RegExp): Promise<void> {
  fireEvent.press(await screen.findByRole('button', { name }));
}

test('only an admin sees company settings', async () => {
  renderScreen(SettingsScreen, { role: 'dispatcher' });

  await screen.findByText('Sign out');

  expect(screen.queryByText('Company settings')).toBeNull();
});

test('the chosen appearance is stored', async () => {
  const { store } = renderScreen(SettingsScreen);
  await pressButton(/^Appearance/);

  fireEvent.press(await screen.findByRole('radio', { name: 'Dark' }));

  expect(selectAppearance(store.getState())).toBe('dark');
});

test('the chosen language is sent to the server for e-mails', async () => {
  const { http } = renderScreen(SettingsScreen, { http: { 'PATCH /me': buildMe('dispatcher') } });
  await pressButton(/^Language/);

  fireEvent.press(await screen.findByRole('radio', { name: 'Français' }));

  await waitFor(() => expect(http.getRequests('PATCH /me')[0]?.body).toEqual({ language: 'fr' }));
});

test('a banner switch that fails to save says so and reverts', async () => {
  renderScreen(SettingsScreen, { http: { 'PATCH /me': NETWORK_FAILURE } });

  fireEvent(screen.getByRole('switch'), 'valueChange', false);

  await screen.findByText(/Can’t reach the server/);
  await waitFor(() => expect(screen.getByRole('switch')).toHaveProp('value', true));
});

test('signing out with an unsent action warns first', async () => {
  const { store } = await renderWithUnsentAction();

  await pressButton('Sign out');

  expect(await screen.findByRole('button', { name: 'Sign out anyway' })).toBeOnTheScreen();
  expect(selectToken(store.getState())).not.toBeNull();
});

test('the company cannot be switched with an unsent action', async () => {
  await renderWithUnsentAction();

  await pressButton(/^Switch company/);

  expect(await screen.findByText('You can switch once your updates are sent.')).toBeOnTheScreen();
  expect(screen.queryByText('Harbor Freight')).toBeNull();
});

test('the company cannot be switched with a task in progress', async () => {
  renderScreen(SettingsScreen, { testStore: createStore(buildDriverTask({ status: 'in_progress' })) });

  await pressButton(/^Switch company/);

  expect(await screen.findByText('You can switch once your task in progress has ended.')).toBeOnTheScreen();
  expect(screen.queryByText('Harbor Freight')).toBeNull();
});
