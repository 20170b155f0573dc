import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { bindDriverActions } from '../../hooks/useDriverActions';
import type { Role } from '../../store/api';
import { profileLoaded } from '../../store/slices/sessionSlice';
import { buildDriverTask, buildMe, createDriverStore, renderScreen } from '../../testing';
import { RoleChangePrompt } from './RoleChangePrompt';

async function renderPrompt(role: Role, hasUnsentItem: boolean) {
  const testStore = createDriverStore([buildDriverTask()]);
  if (hasUnsentItem) await bindDriverActions(testStore.store.dispatch).goToStop('stop-1');
  testStore.store.dispatch(profileLoaded(buildMe(role, { id: 'member-driver' })));
  return renderScreen(<RoleChangePrompt />, { testStore });
}

test('a former driver with an unsent item is led to the Sync screen', async () => {
  const { navigations } = await renderPrompt('dispatcher', true);

  fireEvent.press(await screen.findByRole('button', { name: 'Show updates' }));

  await waitFor(() => expect(navigations).toMatchObject([{ name: 'Sync' }]));
});

test.each([
  ['a driver with an unsent item', 'driver', true],
  ['a former driver with no unsent item', 'dispatcher', false],
] as const)('%s gets no prompt', async (_description, role, hasUnsentItem) => {
  await renderPrompt(role, hasUnsentItem);

  expect(screen.queryByRole('button', { name: 'Show updates' })).toBeNull();
});
