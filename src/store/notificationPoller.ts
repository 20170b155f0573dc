import type { AppStore } from '.';
import type { NotificationPoller } from '../services/pushGateway';
import { api } from './api';
import { observeStore } from './observeStore';

/** The socket triggers a poll at once. The interval finds what background jobs record, since jobs send no message. */
const POLL_INTERVAL_MS = 30_000;

const selectFirstPage = api.endpoints.listNotifications.select({});

export function createNotificationPoller(store: AppStore): NotificationPoller {
  return (onResponse) => {
    const subscriptionOptions = { pollingInterval: POLL_INTERVAL_MS };
    const subscription = store.dispatch(api.endpoints.listNotifications.initiate({}, { subscriptionOptions }));
    const stopObserving = observeStore(
      store,
      (state) => selectFirstPage(state).data,
      (page) => page && onResponse(page.items),
    );
    return () => {
      stopObserving();
      subscription.unsubscribe();
    };
  };
}
