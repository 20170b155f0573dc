export type PushMessage = { id: string };

export type PushGateway = {
  /** Starts delivering the member's new notifications. Returns the function that stops it. */
  register(memberId: string): () => void;
  /** Returns the function that removes the handler. */
  onMessage(handler: (message: PushMessage) => void): () => void;
};
