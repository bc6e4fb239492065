import { XMLParser } from 'fast-xml-parser';

/** fast-xml-parser gives a string for an element with text only, and otherwise an object of attributes and children. */
export type XmlElement = string | { [key: string]: XmlElement | XmlElement[] | undefined };

const ESCAPED_CHARACTERS: Record<string, string> = { '&': '&amp;', '<': '&lt;', '>': '&gt;', '"': '&quot;' };

const parser = new XMLParser({
  ignoreAttributes: false,
  attributeNamePrefix: '@',
  removeNSPrefix: true,
  // Keeps a name such as "001" a string.
  parseTagValue: false,
  // Decodes character references such as "&#382;".
  htmlEntities: true,
  // Leaves the depth and wind readings that plotters log with each track point unparsed.
  stopNodes: ['document.gpx.trk.trkseg.trkpt.extensions'],
  jPath: false,
});

/** Returns the parent of the top-level elements. Throws when opening and closing tags are unbalanced. */
export function parseXml(text: string): XmlElement {
  // The parser does not match closing tags, so one missing or extra tag moves every later element to another parent.
  // <sentinel> stays a child of <document> only when the tags balance. XMLValidator would parse the text a second time,
  // and reject the bare "&" that some tools write.
  const [parent = ''] = listChildren(parser.parse(`<document>${text}<sentinel/></document>`), 'document');
  if (listChildren(parent, 'sentinel').length === 0) throw new SyntaxError('text has unbalanced XML tags');
  return parent;
}

export function listChildren(parent: XmlElement, tagName: string): XmlElement[] {
  const children = typeof parent === 'string' ? [] : (parent[tagName] ?? []);
  return Array.isArray(children) ? children : [children];
}

export function getText(element: XmlElement): string {
  const text = typeof element === 'string' ? element : element['#text'];
  return typeof text === 'string' ? text : '';
}

export function getAttribute(element: XmlElement, attributeName: string): string {
  const value = typeof element === 'string' ? '' : element[`@${attributeName}`];
  return typeof value === 'string' ? value : '';
}

/** Escapes `text` for the content or a double-quoted attribute of an XML or HTML element. */
export function escapeMarkup(text: string): string {
  return text.replace(/[&<>"]/g, (character) => ESCAPED_CHARACTERS[character] ?? character);
}
