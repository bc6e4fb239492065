import { escapeMarkup } from '../../domain/gpx';

/** HTML that is safe to insert as it is. */
export type Markup = { source: string };
export type MarkupValue = Markup | string | number | false | null | undefined | MarkupValue[];

function serializeValue(value: MarkupValue): string {
  if (value === false || value === null || value === undefined) return '';
  if (Array.isArray(value)) return value.map(serializeValue).join('');
  return typeof value === 'object' ? value.source : escapeMarkup(String(value));
}

/** A template tag that escapes every interpolated string, so that a user's text stays text. */
export function buildMarkup(literals: TemplateStringsArray, ...values: MarkupValue[]): Markup {
  return { source: literals.map((literal, index) => literal + serializeValue(values[index])).join('') };
}
