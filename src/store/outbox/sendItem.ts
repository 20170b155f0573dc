import type { AppThunk } from '..';
import type { DriverAction } from '../../domain/driverAction';
import { type ApiError, type EventResult, toApiError } from '../api';
import { updateItem } from './itemChanges';
import type { OutboxItem } from './outboxItem';
import { mediaUploaded } from './outboxSlice';
import { getRetryDelayMs, isPermanentError } from './retryPolicy';
import type { OutboxSender } from './sender';

function replaceFileNames(action: DriverAction, mediaKeys: Record<string, string>): DriverAction {
  const getKey = (name: string) => mediaKeys[name] ?? name;
  if (action.type === 'receipt' && action.receipt.image_key) {
    return { ...action, receipt: { ...action.receipt, image_key: getKey(action.receipt.image_key) } };
  }
  if (action.type === 'feedback') {
    return { ...action, feedback: { ...action.feedback, photo_keys: action.feedback.photo_keys.map(getKey) } };
  }
  return action;
}

function uploadAndSend(
  item: OutboxItem,
  sender: OutboxSender,
  token: string,
  uploadedKeys: Record<string, string>,
): AppThunk<Promise<EventResult>> {
  return async (dispatch) => {
    const mediaKeys: Record<string, string> = {};
    for (const fileName of item.fileNames) {
      const key = uploadedKeys[fileName] ?? (await sender.uploadMedia(fileName, token));
      mediaKeys[fileName] = key;
      dispatch(mediaUploaded({ fileName, key }));
    }
    return sender.sendAction(replaceFileNames(item.action, mediaKeys), token);
  };
}

function toAcknowledgedItem(item: OutboxItem, { code_verified }: EventResult): OutboxItem {
  const action =
    item.action.type === 'receipt' && code_verified !== null ? { ...item.action, code_verified } : item.action;
  return { ...item, action, status: 'acknowledged', nextRetryAt: null, lastError: null };
}

function toUnsuccessfulItem(item: OutboxItem, lastError: ApiError, isRetryDue: boolean): OutboxItem {
  const failureCount = item.failureCount + 1;
  if (isPermanentError(lastError)) return { ...item, status: 'failed', failureCount, nextRetryAt: null, lastError };
  const nextRetryAt = isRetryDue ? null : Date.now() + getRetryDelayMs(failureCount);
  return { ...item, failureCount, nextRetryAt, lastError };
}

/** Uploads the item's images, sends its action and stores the outcome. It never rejects. */
export function sendItem(item: OutboxItem, sender: OutboxSender, token: string): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const { mediaKeys, retryRequestCount } = getState().outbox;
    try {
      const result = await dispatch(uploadAndSend(item, sender, token, mediaKeys)).catch((error: unknown) => {
        // The server deletes an upload that no event has claimed in time.
        if (toApiError(error).error_code !== 'media_not_found') throw error;
        return dispatch(uploadAndSend(item, sender, token, {}));
      });
      await dispatch(updateItem(toAcknowledgedItem(item, result)));
    } catch (error) {
      // The connection came back while this request was still failing on the old one.
      const isRetryDue = getState().outbox.retryRequestCount !== retryRequestCount;
      await dispatch(updateItem(toUnsuccessfulItem(item, toApiError(error), isRetryDue)));
    }
  };
}
