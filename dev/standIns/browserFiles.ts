import type { FileAdapter } from '../../src/services/device';
import { showSystemNotice } from './showSystemNotice';

const MEDIA_KEY_PREFIX = 'dropslip.media.';

/** The camera and signature stand-ins produce data URLs, which localStorage keeps across a reload. */
export const browserFiles: FileAdapter = {
  saveMedia: async (sourceUri, name) => localStorage.setItem(MEDIA_KEY_PREFIX + name, sourceUri),
  getMediaUri: (name) => localStorage.getItem(MEDIA_KEY_PREFIX + name),
  deleteMedia: async (name) => localStorage.removeItem(MEDIA_KEY_PREFIX + name),
  appendFormPart: async (form, fieldName, { uri, name }) =>
    form.append(fieldName, await (await fetch(uri)).blob(), name),
  pickDocument: (mimeTypes) =>
    new Promise((resolve) => {
      const input = Object.assign(document.createElement('input'), { type: 'file', accept: mimeTypes.join() });
      input.addEventListener('cancel', () => resolve(null));
      input.addEventListener('change', () => {
        const file = input.files?.[0];
        resolve(
          file ? { uri: URL.createObjectURL(file), name: file.name, mimeType: file.type, sizeBytes: file.size } : null,
        );
      });
      input.click();
    }),
  shareFile: async (content, fileName, mimeType) => {
    const href = URL.createObjectURL(new Blob([content.slice()], { type: mimeType }));
    Object.assign(document.createElement('a'), { href, download: fileName }).click();
  },
  shareText: async (text) => showSystemNotice('A phone shares', text),
};
