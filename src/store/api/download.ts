import { isAxiosError } from 'axios';

import type { AppThunk } from '..';
import { FILE_TRANSFER_TIMEOUT_MS } from '../../config/api';
import { toApiError } from './apiError';

export type DownloadRequest = { path: string; params?: Record<string, unknown>; fileName: string; mimeType: string };

/** File names come from users' references, which may hold a path separator. */
const UNSAFE_FILE_NAME_CHARACTERS = /[\\/:*?"<>|#%]/g;

/** Arabic translations put these around a Latin value. */
const DIRECTION_MARKS = /[\u2066-\u2069]/g;

/** The response type applies to error responses too, so their JSON body arrives as bytes. */
function decodeErrorBody(error: unknown): void {
  if (!isAxiosError<unknown>(error) || !error.response) return;
  if (!String(error.response.headers['content-type']).includes('json')) return;
  error.response.data = JSON.parse(new TextDecoder().decode(error.response.data as ArrayBuffer));
}

export function downloadAndShare({ path, params, fileName, mimeType }: DownloadRequest): AppThunk<Promise<void>> {
  return async (_dispatch, _getState, { adapters, httpClient }) => {
    try {
      const response = await httpClient.get<ArrayBuffer>(path, {
        params,
        responseType: 'arraybuffer',
        timeout: FILE_TRANSFER_TIMEOUT_MS,
      });
      const safeFileName = fileName.replace(DIRECTION_MARKS, '').replace(UNSAFE_FILE_NAME_CHARACTERS, '-');
      await adapters.files.shareFile(new Uint8Array(response.data), safeFileName, mimeType);
    } catch (error) {
      decodeErrorBody(error);
      throw toApiError(error);
    }
  };
}
