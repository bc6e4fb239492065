import { type } from 'arktype';
import { MAX_CAPTION_LENGTH, MAX_NOTE_LENGTH, MAX_VOYAGE_NAME_LENGTH, MAX_WAYPOINT_NAME_LENGTH } from './limits';

// XML 1.0 forbids these control characters, and TinyBase reserves U+FFFC and U+FFFD.
const UNSTORABLE_CHARACTERS = /[\u0000-\u0008\u000B\u000C\u000E-\u001F\uFFFC-\uFFFF]/g;

export function countCodePoints(text: string): number {
  return Array.from(text).length;
}

export function truncateToCodePoints(text: string, maxLength: number): string {
  return Array.from(text).slice(0, maxLength).join('');
}

export function removeUnstorableCharacters(text: string): string {
  return text.replace(UNSTORABLE_CHARACTERS, '');
}

/** Returns `text` as it is stored: trimmed, without unstorable characters. */
export function cleanText(text: string): string {
  return removeUnstorableCharacters(text).trim();
}

function createTextSchema(minLength: number, maxLength: number) {
  return type('string').narrow((text, context) => {
    const length = countCodePoints(text);
    return (
      (length >= minLength && length <= maxLength) || context.mustBe(`${minLength} to ${maxLength} code points long`)
    );
  });
}

// Input fields and storage validate with the same schemas.
export const voyageNameSchema = createTextSchema(1, MAX_VOYAGE_NAME_LENGTH);
export const waypointNameSchema = createTextSchema(1, MAX_WAYPOINT_NAME_LENGTH);
export const noteSchema = createTextSchema(0, MAX_NOTE_LENGTH);
export const captionSchema = createTextSchema(0, MAX_CAPTION_LENGTH);
