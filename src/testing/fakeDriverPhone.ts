import { bindDriverActions, type DriverActions } from '../hooks/useDriverActions';
import type { AppStore } from '../store';
import type { DriverStop, Role } from '../store/api';
import { startOutbox } from '../store/outbox/outboxWorker';
import { selectDriverTasks, selectItems } from '../store/outbox/selectors';
import type { OutboxItem } from '../store/outbox/outboxItem';
import { setOnline } from '../store/slices/networkSlice';
import { profileLoaded, sessionEnded, sessionStarted } from '../store/slices/sessionSlice';
import { createFakeAdapters, FAKE_POSITION } from './fakeAdapters';
import type { FakeDriverServer } from './fakeDriverServer';
import type { FakeHttp } from './fakeHttp';
import { buildMe } from './sessionFixtures';
import { createTestStore } from './testStore';

/** Lets every promise settle and `durationMs` pass. The test must use Jest's fake timers. */
export async function advanceTime(durationMs = 0): Promise<void> {
  await jest.advanceTimersByTimeAsync(durationMs);
}

/** A driver's phone with a running outbox. Its AsyncStorage and files outlive a restart of the app. */
export class FakeDriverPhone {
  /** The source URI of each saved image, which stands for its content, by file name. */
  readonly files = new Map<string, string>();
  readonly adapters = createFakeAdapters();
  store!: AppStore;
  /** Serves the requests that bypass the outbox. */
  http!: FakeHttp;
  actions!: DriverActions;
  private role: Role = 'driver';
  private stopOutbox?: () => void;

  constructor(readonly server: FakeDriverServer) {
    const { files } = this;
    Object.assign(this.adapters.files, {
      saveMedia: jest.fn(async (uri: string, name: string) => void files.set(name, uri)),
      getMediaUri: (name: string) => files.get(name) ?? null,
      deleteMedia: async (name: string) => void files.delete(name),
    });
  }

  /** Starts the app, or kills and restarts it. */
  async launch(): Promise<void> {
    this.stopOutbox?.();
    ({ store: this.store, http: this.http } = createTestStore({ role: null, adapters: this.adapters }));
    this.actions = bindDriverActions(this.store.dispatch);
    const sender = this.server.createSender((name) => this.files.get(name) ?? 'missing file');
    this.stopOutbox = startOutbox(this.store, sender);
    await this.signIn();
  }

  /** The member's token is `token-of-<memberId>`. */
  async signIn(memberId = 'member-driver'): Promise<void> {
    this.store.dispatch(sessionStarted({ token: `token-of-${memberId}`, me: buildMe(this.role, { id: memberId }) }));
    await advanceTime();
  }

  /** Does what a reloaded profile does after an admin has changed the role of `member-driver`. */
  async changeRole(role: Role): Promise<void> {
    this.role = role;
    this.store.dispatch(profileLoaded(buildMe(role, { id: 'member-driver' })));
    await advanceTime();
  }

  signOut(): void {
    this.store.dispatch(sessionEnded());
  }

  disconnect(): void {
    this.server.getFault = () => 'lost_request';
    this.store.dispatch(setOnline(false));
  }

  async reconnect(): Promise<void> {
    this.store.dispatch(setOnline(false));
    this.server.getFault = () => undefined;
    this.store.dispatch(setOnline(true));
    await advanceTime();
  }

  async arrive(stopId: string): Promise<void> {
    await this.actions.goToStop(stopId);
    await this.actions.arriveAtStop(stopId, FAKE_POSITION);
  }

  /** Takes four actions. The signature's content is `signature-of-<stopId>`. */
  async deliver(stopId: string): Promise<void> {
    await this.arrive(stopId);
    await this.actions.saveReceipt(stopId, {
      mode: 'signature',
      receiverName: 'Jo',
      imageUri: `signature-of-${stopId}`,
    });
    await this.actions.completeStop(stopId);
  }

  getItems(): OutboxItem[] {
    return selectItems(this.store.getState());
  }

  getStop(stopId: string): DriverStop | undefined {
    return selectDriverTasks(this.store.getState())
      ?.flatMap(({ stops }) => stops)
      .find(({ id }) => id === stopId);
  }
}
