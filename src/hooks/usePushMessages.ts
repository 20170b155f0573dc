import { useEffect, useEffectEvent } from 'react';

import { runWhileVisible } from '../services/appVisibility';
import { useDevice } from '../services/device';
import type { PushMessage } from '../services/pushGateway';
import { createNotificationPoller } from '../store/notificationPoller';
import { useAppSelector, useAppStore } from '../store/hooks';
import { selectMember } from '../store/slices/sessionSlice';

/** Calls `onMessage` for each notification that reaches the signed-in member while the app is open. */
export function usePushMessages(onMessage: (message: PushMessage) => void): void {
  const { createPushGateway } = useDevice();
  const store = useAppStore();
  const memberId = useAppSelector((state) => selectMember(state)?.id);
  const handleMessage = useEffectEvent(onMessage);

  useEffect(() => {
    if (!memberId) return;
    const gateway = createPushGateway(createNotificationPoller(store));
    const removeHandler = gateway.onMessage((message) => handleMessage(message));
    const unregister = runWhileVisible(() => gateway.register(memberId));
    return () => {
      removeHandler();
      unregister();
    };
  }, [createPushGateway, store, memberId]);
}
