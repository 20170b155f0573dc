import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { nativeFiles } from './files';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

function createTemporaryFile(content: string): File {
  const file = new File(Paths.cache, 'photo.jpg');
  file.create({ overwrite: true });
  file.write(content);
  return file;
}

test('saved media survives a purge of the cache directory', async () => {
  const photo = createTemporaryFile('proof');

  await nativeFiles.saveMedia(photo.uri, 'kept.jpg');
  photo.delete();

  expect(await new File(nativeFiles.getMediaUri('kept.jpg') ?? '').text()).toBe('proof');
});

test('deleted media has no URI', async () => {
  await nativeFiles.saveMedia(createTemporaryFile('proof').uri, 'sent.jpg');

  await nativeFiles.deleteMedia('sent.jpg');

  expect(nativeFiles.getMediaUri('sent.jpg')).toBeNull();
});

test('deleting media that is already gone succeeds', async () => {
  await expect(nativeFiles.deleteMedia('absent.jpg')).resolves.toBeUndefined();
});

test('a form part refers to the file on disk', async () => {
  const form = new FormData();
  const append = jest.spyOn(form, 'append').mockImplementation();

  await nativeFiles.appendFormPart(form, 'file', { uri: 'file:///a.png', name: 'a.png', mimeType: 'image/png' });

  expect(append).toHaveBeenCalledWith('file', { uri: 'file:///a.png', name: 'a.png', type: 'image/png' });
});

test('a cancelled document picker gives null', async () => {
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });

  expect(await nativeFiles.pickDocument(['text/csv'])).toBeNull();
});

test('a document of unknown type gets one, which Android requires for an upload', async () => {
  const asset = { uri: 'file:///orders', name: 'orders', lastModified: 0 };
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: false, assets: [asset] });

  expect(await nativeFiles.pickDocument(['text/csv'])).toMatchObject({ mimeType: 'application/octet-stream' });
});

test('sharing a name again shares the new content', async () => {
  await nativeFiles.shareFile(Uint8Array.of(1, 2, 3), 'proof.pdf', 'application/pdf');
  await nativeFiles.shareFile(Uint8Array.of(4), 'proof.pdf', 'application/pdf');

  const sharedUri = jest.mocked(shareAsync).mock.lastCall?.[0] ?? '';
  expect([...(await new File(sharedUri).bytes())]).toEqual([4]);
});
