import { createPollingPushGateway, type PushMessage } from './pushGateway';

function buildMessage(id: number, readAt: string | null = null): PushMessage {
  return { id, read_at: readAt } as PushMessage;
}

function getDeliveredIds(responses: PushMessage[][]): number[] {
  const deliveredIds: number[] = [];
  const gateway = createPollingPushGateway((onResponse) => {
    responses.forEach((messages) => onResponse(messages));
    return jest.fn();
  });
  gateway.onMessage(({ id }) => deliveredIds.push(id));
  gateway.register('member-1');
  return deliveredIds;
}

test('the backlog at registration is not delivered', () => {
  expect(getDeliveredIds([[buildMessage(2), buildMessage(1)]])).toEqual([]);
});

test('new notifications are delivered once, oldest first', () => {
  const latestPage = [buildMessage(3), buildMessage(2), buildMessage(1)];

  expect(getDeliveredIds([[buildMessage(1)], latestPage, latestPage])).toEqual([2, 3]);
});

test('a notification already read on another phone is not delivered', () => {
  expect(getDeliveredIds([[], [buildMessage(1, '2027-01-12T10:00:00Z')]])).toEqual([]);
});
