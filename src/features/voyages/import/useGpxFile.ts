import { useEffect, useState } from 'react';
import { parseGpx, type GpxDocument, type GpxFailure } from '../../../domain/gpx';
import type { FileImport, ImportedFile } from '../../../services/Services';
import { useServices } from '../../../services/ServicesContext';
import { waitForPaint } from '../../../ui/waitForPaint';

export const MAX_FILE_SIZE_MB = 10;
const BYTES_PER_MB = 1024 * 1024;

export type ImportFailure = GpxFailure | { status: 'missing' | 'tooLarge' | 'notText' };
type GpxFileResult = { status: 'parsed'; fileName: string; gpxDocument: GpxDocument } | ImportFailure;

function findFile(fileImport: FileImport, uri: string): ImportedFile | null {
  try {
    return fileImport.openFile(uri);
  } catch {
    return null;
  }
}

async function readGpxFile(file: ImportedFile): Promise<GpxFileResult> {
  if (file.sizeBytes > MAX_FILE_SIZE_MB * BYTES_PER_MB) return { status: 'tooLarge' };
  const text = await file.readText().catch(() => null);
  if (text === null) return { status: 'notText' };
  const result = parseGpx(text);
  return result.status === 'parsed' ? { status: 'parsed', fileName: file.name, gpxDocument: result } : result;
}

/** Reads the file at `uri` once and deletes the app's copy of it. Returns `null` until then. */
export function useGpxFile(uri: string): GpxFileResult | null {
  const { fileImport } = useServices();
  const [result, setResult] = useState<GpxFileResult | null>(null);

  useEffect(() => {
    let isCancelled = false;
    async function loadFile() {
      // Parsing blocks the JavaScript thread, so the busy state is drawn first.
      await waitForPaint();
      if (isCancelled) return;
      const file = findFile(fileImport, uri);
      setResult(file ? await readGpxFile(file) : { status: 'missing' });
      file?.deleteCopy();
    }
    loadFile();
    return () => {
      isCancelled = true;
    };
  }, [fileImport, uri]);

  return result;
}
