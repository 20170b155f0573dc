import type { AppThunk } from '..';
import type { MediaKey } from './generated';

/** Uploads a JPEG and resolves to its media key. Repeating it with the same `clientId` stores nothing twice. */
export function uploadPhoto(uri: string, clientId: string): AppThunk<Promise<string>> {
  return async (_dispatch, _getState, { adapters, httpClient }) => {
    const form = new FormData();
    form.append('client_id', clientId);
    await adapters.files.appendFormPart(form, 'file', { uri, name: `${clientId}.jpg`, mimeType: 'image/jpeg' });
    const response = await httpClient.post<MediaKey>('/media', form);
    return response.data.key;
  };
}
