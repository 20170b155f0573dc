import type { AxiosRequestConfig } from 'axios';

import type { StoreDependencies } from '..';
import type { DriverAction } from '../../domain/driverAction';
import type { AcceptInput, DeclineInput, DriverSnapshot, EventInput, EventResult, MediaKey, ScanInput } from '../api';
import { getAuthorizationHeaders } from '../api/httpClient';
import { OutboxError } from './outboxError';
import type { OutboxSender } from './sender';

function buildActionRequest(action: DriverAction): AxiosRequestConfig {
  const { id, task_id, at } = action;
  const stop_id = 'stop_id' in action ? action.stop_id : undefined;
  const attempt_id = 'attempt_id' in action ? action.attempt_id : undefined;
  switch (action.type) {
    case 'accepted':
      return { method: 'POST', url: `/tasks/${task_id}/accept`, data: { client_id: id, at } satisfies AcceptInput };
    case 'declined': {
      const data: DeclineInput = { client_id: id, at, reason: action.reason };
      return { method: 'POST', url: `/tasks/${task_id}/decline`, data };
    }
    case 'loaded':
    case 'scanned': {
      const matched = action.scan.matched_code !== null;
      const data: ScanInput = { ...action.scan, task_id, stop_id: action.stop_id, attempt_id, matched, scanned_at: at };
      return { method: 'PUT', url: `/scans/${id}`, data };
    }
    default: {
      const receipt = action.type === 'receipt' ? action.receipt : undefined;
      const feedback = action.type === 'feedback' ? action.feedback : undefined;
      const { type, position } = action;
      const data: EventInput = { type, task_id, stop_id, attempt_id, at, ...position, receipt, feedback };
      return { method: 'PUT', url: `/events/${id}`, data };
    }
  }
}

export function createHttpSender({ httpClient, adapters }: StoreDependencies): OutboxSender {
  async function sendRequest<Body>(
    config: AxiosRequestConfig,
    token: string,
    expectedField: keyof Body,
  ): Promise<Body> {
    const { data } = await httpClient.request<Body | null>({ ...config, headers: getAuthorizationHeaders(token) });
    // A captive portal answers 200 with its own page, which must not count as an acknowledgement.
    if (!data?.[expectedField]) {
      throw new OutboxError('server_error', `The response to ${config.url} has no ${String(expectedField)}.`);
    }
    return data;
  }

  return {
    async uploadMedia(fileName, token) {
      const uri = adapters.files.getMediaUri(fileName);
      if (!uri) throw new OutboxError('media_not_found', `No local file has name=${fileName}.`);
      const [clientId = fileName, extension] = fileName.split('.');
      const form = new FormData();
      form.append('client_id', clientId);
      await adapters.files.appendFormPart(form, 'file', { uri, name: fileName, mimeType: `image/${extension}` });
      return (await sendRequest<MediaKey>({ method: 'POST', url: '/media', data: form }, token, 'key')).key;
    },
    sendAction: (action, token) => sendRequest<EventResult>(buildActionRequest(action), token, 'received_at'),
    fetchSnapshot: (token) => sendRequest<DriverSnapshot>({ url: '/driver/tasks' }, token, 'tasks'),
  };
}
