import {
  captionSchema,
  cleanText,
  MAX_CAPTION_LENGTH,
  MAX_NOTE_LENGTH,
  MAX_VOYAGE_NAME_LENGTH,
  MAX_WAYPOINT_NAME_LENGTH,
  noteSchema,
  voyageNameSchema,
  waypointNameSchema,
} from '../domain/voyage';

/** Pairs the schema of a stored text with the message that its field shows. */
export type TextRule = { schema: { allows: (text: string) => boolean }; maxLength: number; errorMessage: string };

export const VOYAGE_NAME_RULE: TextRule = {
  schema: voyageNameSchema,
  maxLength: MAX_VOYAGE_NAME_LENGTH,
  errorMessage: `Enter a name of 1 to ${MAX_VOYAGE_NAME_LENGTH} characters.`,
};

export const WAYPOINT_NAME_RULE: TextRule = {
  schema: waypointNameSchema,
  maxLength: MAX_WAYPOINT_NAME_LENGTH,
  errorMessage: `Enter a name of 1 to ${MAX_WAYPOINT_NAME_LENGTH} characters.`,
};

export const NOTE_RULE: TextRule = {
  schema: noteSchema,
  maxLength: MAX_NOTE_LENGTH,
  errorMessage: `A note holds up to ${MAX_NOTE_LENGTH} characters.`,
};

export const CAPTION_RULE: TextRule = {
  schema: captionSchema,
  maxLength: MAX_CAPTION_LENGTH,
  errorMessage: `A caption holds up to ${MAX_CAPTION_LENGTH} characters.`,
};

export function findTextError(text: string, rule: TextRule): string | null {
  return rule.schema.allows(cleanText(text)) ? null : rule.errorMessage;
}
