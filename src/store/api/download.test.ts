import { AxiosError, type AxiosResponse } from 'axios';

import { createTestStore } from '../../testing';
import { downloadAndShare } from './download';

const REQUEST = { path: '/proof', fileName: 'R/2041.pdf', mimeType: 'application/pdf' };

test('the bytes are shared under a name with no path separator', async () => {
  const { store, adapters } = createTestStore({ http: { 'GET /proof': Uint8Array.of(1, 2).buffer } });

  await store.dispatch(downloadAndShare(REQUEST));

  expect(adapters.files.shareFile).toHaveBeenCalledWith(Uint8Array.of(1, 2), 'R-2041.pdf', 'application/pdf');
});

test('a refusal that arrives as bytes keeps its error code', async () => {
  const data = Uint8Array.from(Buffer.from('{"error_code": "forbidden"}'));
  const response = { status: 403, headers: { 'content-type': 'application/json' }, data } as Partial<AxiosResponse>;
  const error = new AxiosError('Request failed', undefined, undefined, null, response as AxiosResponse);
  const { store } = createTestStore({ http: { 'GET /proof': () => Promise.reject(error) } });

  await expect(store.dispatch(downloadAndShare(REQUEST))).rejects.toMatchObject({
    status: 403,
    error_code: 'forbidden',
  });
});
