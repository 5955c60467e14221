/** CJK, Devanagari and Arabic terminators end a sentence anywhere, Latin ones before a space. */
const TERMINATOR = /[。！？।॥؟۔][」』”）]?\s*|[.!?…]["”»)]?\s+/gu;
const LAST_WORD = /[\p{L}\p{M}\p{N}]*$/u;
const MAX_WORD_LENGTH = 24;

// prettier-ignore
const ABBREVIATIONS = new Set([
  'approx', 'av', 'avda', 'bd', 'blvd', 'bulv', 'burg', 'cad', 'capt', 'gen', 'gral', 'im', 'ks',
  'pl', 'prof', 'pza', 'sok', 'św', 'ul', 'al', 'os',
  'бул', 'им', 'наб', 'пер', 'пл', 'пр', 'просп', 'св', 'ул', 'डॉ',
]);
/** An initial, a short capitalized word such as "St", an ordinal number or "Hauptstr". */
const ABBREVIATION_PATTERN = /^\p{L}$|^\p{Lu}\p{L}{0,2}$|^\d+$|str$/u;

function isSentenceEnd(text: string, startIndex: number, endIndex: number): boolean {
  if (text[startIndex] !== '.') return true;
  if (/\p{Ll}/u.test(text.charAt(endIndex))) return false;
  const precedingText = text.slice(Math.max(0, startIndex - MAX_WORD_LENGTH), startIndex);
  const word = LAST_WORD.exec(precedingText)?.[0] ?? '';
  return !ABBREVIATIONS.has(word.toLowerCase()) && !ABBREVIATION_PATTERN.test(word);
}

/**
 * Splits `text` into sentences that keep their trailing space. In doubt it does not split: a
 * missed boundary only delays an interruption, while a false one cuts a street name in two.
 */
export function splitSentences(text: string): string[] {
  const sentences: string[] = [];
  let startIndex = 0;
  for (const match of text.matchAll(TERMINATOR)) {
    const endIndex = match.index + match[0].length;
    if (!isSentenceEnd(text, match.index, endIndex)) continue;
    sentences.push(text.slice(startIndex, endIndex));
    startIndex = endIndex;
  }
  return [...sentences, text.slice(startIndex)].filter((sentence) => sentence.trim() !== '');
}
