import type { ImportedFile } from '../../src/services/Services';

/** `readText` rejects when `text` is absent, as it does on the phone for a binary file. */
export type TestFile = { name: string; text?: string; sizeBytes?: number };

/** A `FileImport` over files in memory. `pickFile` resolves to the file that was added last, or cancels without one. */
export function createTestFileImport() {
  const filesByUri = new Map<string, TestFile>();
  return {
    /** Returns the file's URI. */
    addFile(file: TestFile): string {
      const uri = `file:///Documents/Inbox/${encodeURIComponent(file.name)}`;
      filesByUri.set(uri, file);
      return uri;
    },
    hasFile: (uri: string) => filesByUri.has(uri),
    pickFile: jest.fn(async () => [...filesByUri.keys()].at(-1) ?? null),
    openFile(uri: string): ImportedFile {
      const file = filesByUri.get(uri);
      if (!file) throw new Error(`uri must come from addFile; received "${uri}"`);
      const { name, text, sizeBytes = Buffer.byteLength(text ?? '') } = file;
      return {
        name,
        sizeBytes,
        readText: async () => text ?? Promise.reject(new Error(`File "${name}" is not text`)),
        deleteCopy: () => filesByUri.delete(uri),
      };
    },
  };
}
