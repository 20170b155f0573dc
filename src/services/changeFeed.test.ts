import { EventEmitter } from 'node:events';

import { COALESCE_INTERVAL_MS, openChangeFeed, POLL_INTERVAL_MS } from './changeFeed';

function createSocket() {
  return Object.assign(new EventEmitter(), {
    connected: true,
    active: true,
    connect: jest.fn(),
    disconnect: jest.fn(),
  });
}

let mockSocket = createSocket();

jest.mock('socket.io-client', () => ({ io: () => mockSocket }));

function openFeed() {
  mockSocket = createSocket();
  const handlers = { onChange: jest.fn(), onPoll: jest.fn() };
  return { ...handlers, close: openChangeFeed({ apiUrl: 'https://api.example.com', token: 'token', ...handlers }) };
}

beforeEach(() => jest.useFakeTimers());

test('a burst of messages is reported at once and then once more', () => {
  const { onChange } = openFeed();

  for (const tag of ['tasks', 'tasks', 'positions', 'tasks']) mockSocket.emit('changed', { tags: [tag] });
  jest.advanceTimersByTime(COALESCE_INTERVAL_MS * 3);

  expect(onChange.mock.calls).toEqual([[['tasks']], [['tasks', 'positions']]]);
});

test('a connected socket needs no polling', () => {
  const { onPoll } = openFeed();

  jest.advanceTimersByTime(60_000);

  expect(onPoll).not.toHaveBeenCalled();
});

test('with no socket, a poll comes within 5 seconds', () => {
  const { onPoll } = openFeed();
  mockSocket.connected = false;

  jest.advanceTimersByTime(5000);

  expect(onPoll).toHaveBeenCalled();
});

test('connecting polls once, for the messages that were missed', () => {
  const { onPoll } = openFeed();

  mockSocket.emit('connect');

  expect(onPoll).toHaveBeenCalledTimes(1);
});

test('a socket that the server closed is reopened', () => {
  openFeed();
  Object.assign(mockSocket, { connected: false, active: false });

  jest.advanceTimersByTime(POLL_INTERVAL_MS);

  expect(mockSocket.connect).toHaveBeenCalledTimes(1);
});

test('a closed feed stops polling', () => {
  const { onPoll, close } = openFeed();
  mockSocket.connected = false;

  close();
  jest.advanceTimersByTime(60_000);

  expect(onPoll).not.toHaveBeenCalled();
});
