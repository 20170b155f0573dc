import type { DriverAction } from '../../domain/driverAction';
import type { DriverSnapshot, EventResult } from '../api';

/** The outbox's only way to the server. Each call names its token, so an item is never sent as another member. */
export type OutboxSender = {
  /** Resolves to the media key. Repeating it for the same file returns the same key. */
  uploadMedia(fileName: string, token: string): Promise<string>;
  sendAction(action: DriverAction, token: string): Promise<EventResult>;
  fetchSnapshot(token: string): Promise<DriverSnapshot>;
};
