import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import type { FileImport } from '../services/Services';

/** The picker names its copy with a UUID, so the user's name for the file is kept here. */
const pickedNamesByUri = new Map<string, string>();

/** "Open in" gives a path under /private/var, and `Paths` gives the same directory through the /var symbolic link. */
function getCanonicalUri(directory: Directory): string {
  return directory.uri.replace(/^file:\/\/\/private\//, 'file:///');
}

/** A link can name any file of the app, the voyage database included, so only these two directories hold copies. */
function isTemporaryCopy(file: File): boolean {
  const copyDirectories = [new Directory(Paths.cache, 'DocumentPicker'), new Directory(Paths.document, 'Inbox')];
  return copyDirectories.map(getCanonicalUri).includes(getCanonicalUri(file.parentDirectory));
}

export const fileImport: FileImport = {
  async pickFile() {
    // Another app's declaration of the GPX type can make those files unselectable under a narrower filter.
    const { assets } = await getDocumentAsync({ type: '*/*' });
    const asset = assets?.[0];
    if (!asset) return null;
    pickedNamesByUri.set(asset.uri, asset.name);
    return asset.uri;
  },
  openFile(uri) {
    const file = new File(uri);
    if (!file.exists) throw new Error(`uri must name a readable file; received "${uri}"`);
    return {
      name: pickedNamesByUri.get(uri) ?? file.name,
      sizeBytes: file.size,
      readText: () => file.text(),
      deleteCopy() {
        if (isTemporaryCopy(file) && file.exists) file.delete();
      },
    };
  },
};
