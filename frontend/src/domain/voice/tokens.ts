/** A normalised word and its range in the original text. */
export type Token = { word: string; start: number; end: number };

// Chinese and Japanese are written without spaces, so each character is a token.
const CJK = '[\\u3041-\\u3096\\u30a1-\\u30fa\\u30fc\\u3400-\\u9fff]';
const TOKEN_PATTERN = new RegExp(`${CJK}\\p{M}*|(?:(?!${CJK})[\\p{L}\\p{M}\\p{N}])+`, 'gu');
// Accents, Arabic vowel marks and the optional nukta: other Devanagari and kana marks distinguish words.
const DIACRITICS_PATTERN = /[\u0300-\u036f\u0640\u064b-\u065f\u0670\u093c]/g;
const LETTERS_WITHOUT_DECOMPOSITION: Record<string, string> = { ß: 'ss', ı: 'i', ł: 'l', œ: 'oe' };

function normalizeWord(word: string): string {
  return word
    .toLowerCase()
    .normalize('NFKD')
    .replace(DIACRITICS_PATTERN, '')
    .replace(/[ßıłœ]/g, (letter) => LETTERS_WITHOUT_DECOMPOSITION[letter] ?? letter);
}

/** Splits `text` into words, ignoring case, accents, punctuation and spacing. */
export function tokenizeText(text: string): Token[] {
  return [...text.matchAll(TOKEN_PATTERN)].map((match) => ({
    word: normalizeWord(match[0]),
    start: match.index,
    end: match.index + match[0].length,
  }));
}

export function splitWords(text: string): string[] {
  return tokenizeText(text).map(({ word }) => word);
}

export function hasWordsAt(words: string[], part: string[], index: number): boolean {
  return part.length > 0 && part.every((word, offset) => words[index + offset] === word);
}

export function containsWords(words: string[], part: string[]): boolean {
  return words.some((_, index) => hasWordsAt(words, part, index));
}

/** Returns `words` without any occurrence of `phrases`. */
export function removePhrases(words: string[], phrases: string[][]): string[] {
  let phraseEnd = 0;
  return words.filter((word, index) => {
    for (const phrase of phrases) {
      if (phrase[0] === word && hasWordsAt(words, phrase, index)) {
        phraseEnd = Math.max(phraseEnd, index + phrase.length);
      }
    }
    return index >= phraseEnd;
  });
}
