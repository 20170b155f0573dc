import { act, fireEvent, screen } from '@testing-library/react-native';

import { OfflineBanner } from '../../components/sync';
import { bindDriverActions } from '../../hooks/useDriverActions';
import type { ApiError } from '../../store/api';
import { itemUpdated, outboxLoadFailed, ownerChanged } from '../../store/outbox/outboxSlice';
import { selectItems } from '../../store/outbox/selectors';
import { setOnline } from '../../store/slices/networkSlice';
import { profileLoaded } from '../../store/slices/sessionSlice';
import { buildDriverTask, buildMe, createDriverStore, renderScreen, type TestStore } from '../../testing';
import { buildApiError } from '../../testing/fakeDriverServer';
import { SyncScreen } from './SyncScreen';

/** The store has two items for stop 1. With `lastError`, both have failed. */
async function createStoreWithItems(lastError?: ApiError): Promise<TestStore> {
  const testStore = createDriverStore([buildDriverTask()]);
  const { store } = testStore;
  const actions = bindDriverActions(store.dispatch);
  await actions.goToStop('stop-1');
  await actions.arriveAtStop('stop-1', null);
  if (lastError) {
    selectItems(store.getState()).forEach((item) =>
      store.dispatch(itemUpdated({ ...item, status: 'failed', lastError })),
    );
  }
  return testStore;
}

function getStatuses({ store }: TestStore): string[] {
  return selectItems(store.getState()).map(({ status }) => status);
}

async function pressButton(name: string): Promise<void> {
  const button = await screen.findByRole('button', { name });
  await act(async () => {
    fireEvent.press(button);
  });
}

describe("a former driver's Sync screen", () => {
  async function renderAsDispatcher(): Promise<TestStore> {
    const testStore = await createStoreWithItems();
    testStore.store.dispatch(profileLoaded(buildMe('dispatcher', { id: 'member-driver' })));
    return renderScreen(SyncScreen, { testStore });
  }

  test('says why the items wait', async () => {
    await renderAsDispatcher();
    expect(await screen.findByText(/as soon as an admin makes you a driver again/)).toBeOnTheScreen();
  });

  test('discards the items after a confirmation', async () => {
    const testStore = await renderAsDispatcher();
    await pressButton('Discard all');
    expect(getStatuses(testStore)).toHaveLength(2);
    await pressButton('Discard');
    expect(getStatuses(testStore)).toEqual([]);
  });
});

describe('the Sync screen', () => {
  test('says when everything is synced', () => {
    renderScreen(SyncScreen, { testStore: createDriverStore([]) });
    expect(screen.getByText('Everything is synced')).toBeOnTheScreen();
  });

  test('shows a failed load as an error, and not as an empty queue', () => {
    const testStore = createDriverStore([]);
    testStore.store.dispatch(ownerChanged('member-driver'));
    testStore.store.dispatch(outboxLoadFailed('member-driver'));
    renderScreen(SyncScreen, { testStore });
    expect(screen.getByRole('button', { name: 'Try again' })).toBeOnTheScreen();
  });

  test('lists each pending item with its stop', async () => {
    renderScreen(SyncScreen, { testStore: await createStoreWithItems() });
    expect(await screen.findAllByText(/ · Stop 1 · 1 Alder Street$/)).toHaveLength(2);
  });

  test('gives the reason for a refusal in words, with no Retry', async () => {
    renderScreen(SyncScreen, { testStore: await createStoreWithItems(buildApiError(409, 'stop_withdrawn')) });
    expect(await screen.findByText('The office removed this stop from the task.')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Retry' })).toBeNull();
  });

  test('says what to do with an invalid item, which cannot be edited', async () => {
    renderScreen(SyncScreen, { testStore: await createStoreWithItems(buildApiError(422, 'invalid_request')) });
    expect(await screen.findByText(/Retry, or tell the office before you discard it/)).toBeOnTheScreen();
  });

  test('gives the time of the next try after a server failure', async () => {
    const testStore = await createStoreWithItems();
    const [item] = selectItems(testStore.store.getState());
    const lastError = buildApiError(500, 'server_error');
    testStore.store.dispatch(itemUpdated({ ...item, lastError, nextRetryAt: Date.now() + 60_000 }));
    renderScreen(SyncScreen, { testStore });
    expect(await screen.findByText(/^The server can’t take updates right now\. Next try at /)).toBeOnTheScreen();
  });

  test('queues failed items again on Retry', async () => {
    const testStore = await createStoreWithItems(buildApiError(413, 'payload_too_large'));
    renderScreen(SyncScreen, { testStore });
    await pressButton('Retry');
    expect(getStatuses(testStore)).toEqual(['pending', 'pending']);
  });

  test('asks before it discards items that exist only on the phone', async () => {
    const testStore = await createStoreWithItems(buildApiError(413, 'payload_too_large'));
    renderScreen(SyncScreen, { testStore });
    await pressButton('Discard');
    expect(screen.getByText('Discard this update?')).toBeOnTheScreen();
    expect(getStatuses(testStore)).toHaveLength(2);
  });

  test('clears a sync conflict once the driver has read it', async () => {
    renderScreen(SyncScreen, { testStore: await createStoreWithItems(buildApiError(409, 'task_cancelled', true)) });
    expect(await screen.findByText('Sent to the office')).toBeOnTheScreen();
    await pressButton('Got it');
    expect(screen.getByText('Everything is synced')).toBeOnTheScreen();
  });
});

describe('the banner', () => {
  test('is hidden while items are being sent normally', async () => {
    renderScreen(<OfflineBanner />, { testStore: await createStoreWithItems() });
    expect(screen.queryByRole('button')).toBeNull();
  });

  test('counts the saved items while offline, and opens Sync', async () => {
    const testStore = await createStoreWithItems();
    testStore.store.dispatch(setOnline(false));
    const { navigations } = renderScreen(<OfflineBanner />, { testStore });
    await pressButton('Offline · 2 updates saved on this phone');
    expect(navigations).toMatchObject([{ name: 'Sync' }]);
  });

  test('tells the driver about a refusal', async () => {
    renderScreen(<OfflineBanner />, { testStore: await createStoreWithItems(buildApiError(409, 'stop_withdrawn')) });
    expect(screen.getByRole('button', { name: 'Not accepted · 1 update to check' })).toBeOnTheScreen();
  });
});
