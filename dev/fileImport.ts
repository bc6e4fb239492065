import type { FileImport } from '../src/services/Services';

const pickedFiles = new Map<string, File>();

/** Stands in for the document picker with a file input. */
export const fileImport: FileImport = {
  pickFile: () =>
    new Promise((resolve) => {
      const input = Object.assign(document.createElement('input'), { type: 'file' });
      input.addEventListener('cancel', () => resolve(null));
      input.addEventListener('change', () => {
        const file = input.files?.[0];
        const uri = `picked-file-${Date.now()}`;
        if (file) pickedFiles.set(uri, file);
        resolve(file ? uri : null);
      });
      input.click();
    }),
  openFile(uri) {
    const file = pickedFiles.get(uri);
    if (!file) throw new Error(`uri must come from pickFile; received "${uri}"`);
    return {
      name: file.name,
      sizeBytes: file.size,
      // Like the phone, this rejects bytes that are not text.
      readText: async () => new TextDecoder('utf-8', { fatal: true }).decode(await file.arrayBuffer()),
      deleteCopy: () => pickedFiles.delete(uri),
    };
  },
};
