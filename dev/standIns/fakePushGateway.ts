import type { PushGateway, PushMessage } from '../../src/services/pushGateway';

export type FakePushGateway = PushGateway & {
  /** Delivers `message` to the handlers, provided that a member is registered. */
  injectMessage(message: PushMessage): void;
};

export function createFakePushGateway(): FakePushGateway {
  const handlers = new Set<(message: PushMessage) => void>();
  let isRegistered = false;

  return {
    register: () => {
      isRegistered = true;
      return () => {
        isRegistered = false;
      };
    },
    onMessage: (handler) => {
      handlers.add(handler);
      return () => void handlers.delete(handler);
    },
    injectMessage: (message) => {
      if (isRegistered) handlers.forEach((handler) => handler(message));
    },
  };
}
