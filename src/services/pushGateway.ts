import type { Notification } from '../store/api';

export type PushMessage = Notification;

export type PushGateway = {
  /** Starts delivering the member's new notifications. Returns the function that stops it. */
  register(memberId: string): () => void;
  /** Returns the function that removes the handler. */
  onMessage(handler: (message: PushMessage) => void): () => void;
};

/** Polls the signed-in member's latest notifications, newest first. Returns the function that stops polling. */
export type NotificationPoller = (onResponse: (messages: PushMessage[]) => void) => () => void;

/** With no push vendor, a message is a notification that the previous poll did not have. */
export function createPollingPushGateway(startPolling: NotificationPoller): PushGateway {
  const handlers = new Set<(message: PushMessage) => void>();

  return {
    // The poller's token already identifies the member.
    register: () => {
      let knownIds: Set<number> | null = null;
      return startPolling((messages) => {
        // The first response is the backlog, which the bell lists without a banner for each entry.
        const newMessages = messages.filter(({ id, read_at }) => knownIds && !knownIds.has(id) && !read_at);
        knownIds = new Set(messages.map(({ id }) => id));
        for (const message of newMessages.reverse()) handlers.forEach((handler) => handler(message));
      });
    },
    onMessage: (handler) => {
      handlers.add(handler);
      return () => void handlers.delete(handler);
    },
  };
}
