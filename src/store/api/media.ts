import type { AppThunk } from '..';

export function getMediaUrl(mediaKey: string): AppThunk<string> {
  return (_dispatch, _getState, { httpClient }) => httpClient.getUri({ url: `/media/${encodeURIComponent(mediaKey)}` });
}
