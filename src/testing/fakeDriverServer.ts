import type { DriverAction } from '../domain/driverAction';
import { projectAction } from '../domain/taskProjection';
import type { ApiError, DriverTask, EventResult } from '../store/api';
import type { OutboxSender } from '../store/outbox/sender';

export type RequestKind = keyof OutboxSender;

/** `lost_response` takes effect on the server first. An error, like `lost_request`, does not. */
export type Fault = 'lost_request' | 'lost_response' | ApiError;

export const CORRECT_RECEIPT_CODE = '123456';

export function buildApiError(status: number | null, errorCode: string, isConflict = false): ApiError {
  return { status, error_code: errorCode, message: errorCode, field_errors: [], is_conflict: isConflict };
}

/** An idempotent server behind the outbox's sender interface, with injectable faults. */
export class FakeDriverServer {
  /** Each stored action once, in the order of arrival. */
  readonly actions: DriverAction[] = [];
  readonly requests: { kind: RequestKind; token: string }[] = [];
  /** The content of each upload, by media key. */
  readonly media = new Map<string, string>();
  /** Decides the fate of each request. It can also delay one, by returning a promise. */
  getFault: (kind: RequestKind) => Fault | undefined | Promise<Fault | undefined> = () => undefined;
  /** Decides which actions are stored but refused. */
  getRefusal: (action: DriverAction) => ApiError | undefined = () => undefined;

  constructor(public tasks: DriverTask[]) {}

  getActionTypes(): string[] {
    return this.actions.map(({ type }) => type);
  }

  countRequests(kind: RequestKind): number {
    return this.requests.filter((request) => request.kind === kind).length;
  }

  /** Fails the next request of `kind`, and no other. */
  failOnce(kind: RequestKind, fault: Fault): void {
    let isUsed = false;
    this.getFault = (requestKind) => {
      if (isUsed || requestKind !== kind) return undefined;
      isUsed = true;
      return fault;
    };
  }

  createSender(readFile: (fileName: string) => string): OutboxSender {
    return {
      uploadMedia: (fileName, token) =>
        this.handleRequest('uploadMedia', token, () => {
          this.media.set(`key-${fileName}`, readFile(fileName));
          return `key-${fileName}`;
        }),
      sendAction: (action, token) => this.handleRequest('sendAction', token, () => this.storeAction(action)),
      fetchSnapshot: (token) =>
        this.handleRequest('fetchSnapshot', token, () => ({
          tasks: this.tasks,
          event_ids: this.actions
            .filter(({ task_id }) => this.tasks.some(({ id }) => id === task_id))
            .map(({ id }) => id),
        })),
    };
  }

  private async handleRequest<Body>(kind: RequestKind, token: string, respond: () => Body): Promise<Body> {
    this.requests.push({ kind, token });
    const fault = await this.getFault(kind);
    if (fault === undefined) return respond();
    if (fault === 'lost_response') respond();
    throw typeof fault === 'string' ? buildApiError(null, 'network_error') : fault;
  }

  private storeAction(action: DriverAction): EventResult {
    const refusal = this.getRefusal(action);
    const stored = this.actions.find(({ id }) => id === action.id);
    if (stored && JSON.stringify(stored) !== JSON.stringify(action)) throw buildApiError(409, 'client_id_reused');
    if (!stored) {
      this.actions.push(action);
      // A refused Complete still ends its attempt, which the projection also does.
      if (!refusal || action.type === 'completed') this.tasks = projectAction(this.tasks, action);
    }
    if (refusal) throw refusal;
    const code = action.type === 'receipt' ? action.receipt.code : null;
    const code_verified = code === null ? null : code === CORRECT_RECEIPT_CODE;
    return { id: action.id, received_at: new Date().toISOString(), flags: [], code_verified };
  }
}
