/** Letters that Unicode does not decompose into a base letter and an accent. */
const PLAIN_LETTERS: Record<string, string> = { đ: 'd', ı: 'i', ł: 'l', ø: 'o', æ: 'ae', œ: 'oe', ß: 'ss' };
const ACCENTS_AND_APOSTROPHES = /[\u0300-\u036f'`´ʻʼ‘’]/g;
/** White space, the four ASCII punctuation ranges, and typographic dashes and quotation marks. */
const SEPARATORS = /[\s!-/:-@[-`{-~·\u2010-\u2027]+/g;

const EQUIVALENT_WORDS = [
  ['st', 'ste', 'saint', 'sainte'],
  ['harbour', 'harbor'],
  ['ko', 'koh'],
];

function foldCharacter(character: string): string {
  return PLAIN_LETTERS[character] ?? character.normalize('NFD').replace(ACCENTS_AND_APOSTROPHES, '');
}

/** Removes case, accents and apostrophes, and turns each run of other punctuation into one space. */
function foldText(text: string): string {
  return text
    .toLowerCase()
    .replace(/[^a-z0-9 ]/g, foldCharacter)
    .replace(SEPARATORS, ' ');
}

/** Returns the folded text between two spaces, so that a space precedes and follows every word. */
export function createSearchKey(text: string): string {
  return ` ${foldText(text)} `;
}

/**
 * Returns the folded query, then its variants with one equivalent word substituted. A substituted word ends in a
 * space, so that "saint" matches "St George's" but not "Stari Grad".
 */
export function listQuerySpellings(query: string): string[] {
  const words = foldText(query).trim().split(' ');
  const variants = words.flatMap((word, index) => {
    const equivalents = EQUIVALENT_WORDS.find((group) => group.includes(word)) ?? [];
    return equivalents
      .filter((equivalent) => equivalent !== word)
      .map((equivalent) => [...words.slice(0, index), equivalent, words.slice(index + 1).join(' ')].join(' '));
  });
  return [words.join(' '), ...variants];
}

/** Returns a range of `foldText(text)`, preferring a match at the start of a word. */
function findFoldedRange(text: string, spellings: readonly string[]): { start: number; length: number } | undefined {
  const key = createSearchKey(text);
  const wordMatches = spellings.map((spelling) => ({ spelling, start: key.indexOf(` ${spelling}`) }));
  const innerMatches = spellings.map((spelling) => ({ spelling, start: key.slice(1).indexOf(spelling) }));
  const match = [...wordMatches, ...innerMatches].find(({ spelling, start }) => spelling !== '' && start >= 0);
  return match && { start: match.start, length: match.spelling.trimEnd().length };
}

/** Returns the UTF-16 indexes of the part of `text` that `query` matches; `end` is exclusive. */
export function findMatchRange(text: string, query: string): [start: number, end: number] | null {
  const range = findFoldedRange(text, listQuerySpellings(query));
  if (!range) return null;
  // Folding changes lengths, so each index of `text` is mapped to its index in the folded text.
  const foldedIndexes = Array.from({ length: text.length + 1 }, (_, index) => foldText(text.slice(0, index)).length);
  return [
    foldedIndexes.findIndex((foldedIndex) => foldedIndex > range.start) - 1,
    foldedIndexes.findIndex((foldedIndex) => foldedIndex >= range.start + range.length),
  ];
}
