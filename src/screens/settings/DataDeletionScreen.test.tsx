import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { bindDriverActions } from '../../hooks/useDriverActions';
import { selectToken } from '../../store/slices/sessionSlice';
import { buildDriverTask, createDriverStore, createErrorResponse, renderScreen } from '../../testing';
import { DataDeletionScreen } from './DataDeletionScreen';

async function confirmDeletion(): Promise<void> {
  fireEvent.press(screen.getByRole('button', { name: 'Delete my data' }));
  const confirmButton = await screen.findByRole('button', { name: 'Delete' });
  await act(async () => fireEvent.press(confirmButton));
}

test('a confirmed deletion ends the session', async () => {
  const { store } = renderScreen(DataDeletionScreen, { http: { 'DELETE /me': null } });

  await confirmDeletion();

  await waitFor(() => expect(selectToken(store.getState())).toBeNull());
});

test('the last admin is refused and stays signed in', async () => {
  const { store } = renderScreen(DataDeletionScreen, {
    http: { 'DELETE /me': createErrorResponse(409, 'last_admin') },
  });

  await confirmDeletion();

  expect(await screen.findByText(/A company needs one active admin/)).toBeOnTheScreen();
  expect(selectToken(store.getState())).not.toBeNull();
});

test('deletion waits for an empty outbox', async () => {
  const testStore = createDriverStore([buildDriverTask({ status: 'assigned' })]);
  await bindDriverActions(testStore.store.dispatch).acceptTask('task-1');

  renderScreen(DataDeletionScreen, { testStore });

  expect(screen.getByRole('button', { name: 'Delete my data' })).toBeDisabled();
});
