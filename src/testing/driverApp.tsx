import { NavigationContainer } from '@react-navigation/native';
import { act, fireEvent, render, screen } from '@testing-library/react-native';

import { AppProviders } from '../AppProviders';
import { OverlayProvider } from '../components/shared';
import type { DriverAction } from '../domain/driverAction';
import { bindDriverActions, type DriverActions } from '../hooks/useDriverActions';
import { MemberNavigator } from '../navigation/MemberNavigator';
import type { DriverStop, DriverTask } from '../store/api';
import { snapshotReceived } from '../store/outbox/outboxSlice';
import { buildDriverStop, buildDriverTask, createDriverStore } from './driverFixtures';
import { FAKE_POSITION } from './fakeAdapters';
import type { TestStore, TestStoreOptions } from './testStore';

const TODAY = '2027-01-12';
export const YESTERDAY = '2027-01-11';
export const TOMORROW = '2027-01-13';

// A fixed morning in the company's time zone, so that no test can cross midnight.
beforeEach(() => jest.useFakeTimers({ now: Date.parse(`${TODAY}T10:00:00-05:00`) }));

export interface DriverAppOptions extends TestStoreOptions {
  tasks?: DriverTask[];
  /** The screens that are open above the tabs, bottom first. */
  routes?: { name: string; params: object }[];
  /** What the driver did before the screen opened. */
  prepare?: (actions: DriverActions) => Promise<unknown>;
}

export interface DriverApp extends TestStore {
  /** The actions in the outbox, oldest first, without those of `prepare`. */
  getSavedActions(): DriverAction[];
  /** Replaces the tasks with the server's, as after a change by the office. */
  receiveTasks(tasks: DriverTask[]): Promise<void>;
}

export function buildTodayTask(overrides: Partial<DriverTask> = {}): DriverTask {
  return buildDriverTask({ delivery_date: TODAY, ...overrides });
}

/** Mounts the driver's real navigator over an outbox that sends nothing. */
export async function renderDriverApp(options: DriverAppOptions = {}): Promise<DriverApp> {
  const { tasks = [buildTodayTask()], routes = [], prepare, ...storeOptions } = options;
  const testStore = createDriverStore(tasks, storeOptions);
  const { store, adapters } = testStore;
  await prepare?.(bindDriverActions(store.dispatch));
  const getActions = (): DriverAction[] => store.getState().outbox.items.map(({ action }) => action);
  const preparedCount = getActions().length;

  render(
    <AppProviders adapters={adapters} store={store}>
      <NavigationContainer initialState={{ routes: [{ name: 'Tabs' }, ...routes] }}>
        <OverlayProvider>
          <MemberNavigator role="driver" />
        </OverlayProvider>
      </NavigationContainer>
    </AppProviders>,
  );
  // Permissions and the position are read asynchronously after mounting.
  await act(async () => undefined);

  return {
    ...testStore,
    getSavedActions: () => getActions().slice(preparedCount),
    receiveTasks: (newTasks) =>
      act(async () => {
        store.dispatch(snapshotReceived({ tasks: newTasks, includedActionIds: getActions().map(({ id }) => id) }));
      }),
  };
}

export const RUN_ROUTE = { name: 'TaskRun', params: { taskId: 'task-1' } };

interface StopScreenOptions extends Omit<DriverAppOptions, 'routes'> {
  /** The fields in which stop 1 differs from the default. */
  stop?: Partial<DriverStop>;
  isArrived?: boolean;
}

/** Opens the screen of stop 1, the first of two, which is by default already arrived. */
export function renderStopScreen(options: StopScreenOptions = {}): Promise<DriverApp> {
  const { stop, isArrived = true, prepare, ...appOptions } = options;
  return renderDriverApp({
    tasks: [buildTodayTask({ stops: [buildDriverStop(1, stop), buildDriverStop(2, { expected_codes: ['PK-9'] })] })],
    ...appOptions,
    routes: [RUN_ROUTE, { name: 'StopExecution', params: { taskId: 'task-1', stopId: 'stop-1' } }],
    prepare: async (actions) => {
      await actions.goToStop('stop-1');
      if (isArrived) await actions.arriveAtStop('stop-1', FAKE_POSITION);
      await prepare?.(actions);
    },
  });
}

/** Reports stop 1, which must be active, as failed. */
export function reportFailure(actions: DriverActions): Promise<unknown> {
  const details = { note: '', photoUris: [], undeliveredCodes: [] };
  return actions.fileFeedback('stop-1', { category: 'recipient_absent', outcome: 'failed', ...details });
}

/** Presses a control once it exists, and waits for the asynchronous work that the press starts. */
export async function pressControl(
  name: string | RegExp,
  role: 'button' | 'radio' | 'checkbox' = 'button',
): Promise<void> {
  const control = await screen.findByRole(role, { name });
  // The handler's promise is not awaited: it stays pending for as long as a confirmation is open.
  await act(async () => void fireEvent.press(control));
}

export async function scanCode(code: string): Promise<void> {
  const scanner = await screen.findByTestId('scanner');
  await act(async () => fireEvent(scanner, 'scan', code));
}
