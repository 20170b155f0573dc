import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

import type { FileAdapter } from '../device';

/** The system purges the cache directory, so unsent proof is kept with the documents. */
function getMediaDirectory(): Directory {
  return new Directory(Paths.document, 'outbox-media');
}

export const nativeFiles: FileAdapter = {
  saveMedia: async (sourceUri, name) => {
    const directory = getMediaDirectory();
    directory.create({ idempotent: true });
    await new File(sourceUri).copy(new File(directory, name), { overwrite: true });
  },
  getMediaUri: (name) => {
    const file = new File(getMediaDirectory(), name);
    return file.exists ? file.uri : null;
  },
  deleteMedia: async (name) => {
    const file = new File(getMediaDirectory(), name);
    if (file.exists) file.delete();
  },
  appendFormPart: async (form, fieldName, { uri, name, mimeType }) => {
    // React Native streams a part of this shape from disk. The DOM's FormData type does not know it.
    form.append(fieldName, { uri, name, type: mimeType } as unknown as Blob);
  },
  pickDocument: async (mimeTypes) => {
    const asset = (await getDocumentAsync({ type: mimeTypes, copyToCacheDirectory: true })).assets?.[0];
    if (!asset) return null;
    const { uri, name, mimeType = 'application/octet-stream', size = null } = asset;
    return { uri, name, mimeType, sizeBytes: size };
  },
  shareFile: async (content, fileName, mimeType) => {
    const file = new File(Paths.cache, fileName);
    file.create({ overwrite: true });
    file.write(content);
    await shareAsync(file.uri, { mimeType });
  },
  shareText: async (text) => void (await Share.share({ message: text })),
};
