import { truncateToCodePoints } from '../voyage';

const RESERVED_CHARACTERS = /[\u0000-\u001F\u007F/\\:*?"<>|#%^[\]]/g;
/** 60 code points of 4 bytes, with an extension, stay under the 255-byte limit of a file name. */
const MAX_STEM_LENGTH = 60;

/** Returns a file name for `title` that is one visible path segment on iOS, Windows and a plotter's memory card. */
export function createFileName(title: string, extension: string): string {
  const words = truncateToCodePoints(title, MAX_STEM_LENGTH).replace(RESERVED_CHARACTERS, ' ').replace(/\s+/g, ' ');
  const stem = words.replace(/^[. ]+|[. ]+$/g, '');
  return `${stem || 'Voyage'}.${extension}`;
}
