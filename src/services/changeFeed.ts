import { io } from 'socket.io-client';

/** Leaves 2 s of the 5 s within which a change must appear for the request itself. */
export const POLL_INTERVAL_MS = 3000;
/** A driver who syncs a whole day causes hundreds of messages, and they need not each cause a refetch. */
export const COALESCE_INTERVAL_MS = 400;

type ChangeFeedOptions = {
  apiUrl: string;
  token: string;
  /** The server named the tags whose data changed. */
  onChange(tags: string[]): void;
  /** Changes may have been missed: the socket has just connected, or is down and a poll is due. */
  onPoll(): void;
};

/** Follows the server's `changed` messages, and polls while there is no socket. Returns the function that stops it. */
export function openChangeFeed({ apiUrl, token, onChange, onPoll }: ChangeFeedOptions): () => void {
  const socket = io(apiUrl, { transports: ['websocket'], auth: { token }, forceNew: true });
  const pendingTags = new Set<string>();
  let coalesceTimer: ReturnType<typeof setTimeout> | undefined;

  function flushTags(): void {
    coalesceTimer = undefined;
    if (pendingTags.size === 0) return;
    onChange([...pendingTags]);
    pendingTags.clear();
    coalesceTimer = setTimeout(flushTags, COALESCE_INTERVAL_MS);
  }

  socket.on('connect', onPoll);
  socket.on('changed', ({ tags }: { tags: string[] }) => {
    tags.forEach((tag) => pendingTags.add(tag));
    if (coalesceTimer === undefined) flushTags();
  });

  const pollTimer = setInterval(() => {
    if (socket.connected) return;
    onPoll();
    // Socket.IO does not reconnect by itself after the server closed the socket, as it does on a role change.
    if (!socket.active) socket.connect();
  }, POLL_INTERVAL_MS);

  return () => {
    clearInterval(pollTimer);
    clearTimeout(coalesceTimer);
    socket.disconnect();
  };
}
