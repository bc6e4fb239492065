import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths, type Directory } from 'expo-file-system';
import { fileImport } from './fileImport';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));

function createFile(directory: Directory, ...pathSegments: string[]): File {
  const file = new File(directory, ...pathSegments);
  file.create({ intermediates: true, overwrite: true });
  return file;
}

it('throws for a missing file', () => {
  expect(() => fileImport.openFile(new File(Paths.document, 'Inbox', 'absent.gpx').uri)).toThrow('absent.gpx');
});

it("reports a picked file under the user's name for it", async () => {
  const { uri } = createFile(Paths.cache, 'DocumentPicker', '6F9619FF.gpx');
  const assets = [{ uri, name: 'Dalmatia.gpx', lastModified: 0 }];
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: false, assets });
  await fileImport.pickFile();
  expect(fileImport.openFile(uri).name).toBe('Dalmatia.gpx');
});

describe('deleteCopy', () => {
  it.each([
    ['DocumentPicker', Paths.cache],
    ['Inbox', Paths.document],
  ])('deletes a file in %s', (directoryName, parentDirectory) => {
    const file = createFile(parentDirectory, directoryName, 'My route.gpx');
    fileImport.openFile(file.uri).deleteCopy();
    expect(file.exists).toBe(false);
  });

  it.each(['SQLite/voyages.db', 'Inbox/../SQLite/voyages.db', 'Inbox copy/route.gpx', 'Other/Inbox/route.gpx'])(
    'keeps %s',
    (relativePath) => {
      const file = createFile(Paths.document, relativePath);
      fileImport.openFile(Paths.document.uri + relativePath).deleteCopy();
      expect(file.exists).toBe(true);
    },
  );
});
