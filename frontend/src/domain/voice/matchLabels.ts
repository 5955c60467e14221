import { containsWords, removePhrases, splitWords } from '@/domain/voice/tokens';

/**
 * A shorter part of a label, such as "on", is too easily misheard. In UTF-8 bytes, so that one
 * threshold asks for 4 Latin letters and for 2 Chinese characters.
 */
const MIN_PART_BYTES = 4;

/** Each phrase is the result of `splitWords`. */
export type Grammar = {
  /** Phrases that carry no meaning in a command, such as "please". */
  fillers: string[][];
  /** Phrases that reverse a label's meaning, such as "not". */
  negations: string[][];
};

type Labeled = { label: string };

/** Equal for texts that have the same words apart from fillers, however they are spaced. */
function getPhraseKey(text: string, { fillers }: Grammar): string {
  const words = splitWords(text);
  // A phrase that consists of fillers, such as the label "Open", is compared whole.
  return removePhrases(words, fillers).join('') || words.join('');
}

/** Returns a predicate that is true for a text with the words of `speech`, apart from fillers. */
export function createPhraseMatcher(speech: string, grammar: Grammar): (text: string) => boolean {
  const key = getPhraseKey(speech, grammar);
  return (text) => key !== '' && getPhraseKey(text, grammar) === key;
}

/** Returns the `items` whose label contains the words of `speech` consecutively. */
export function findPartialMatches<Item extends Labeled>(
  speech: string,
  items: Item[],
  { fillers, negations }: Grammar,
): Item[] {
  const speechWords = splitWords(speech);
  const part = removePhrases(speechWords, fillers);
  if (new TextEncoder().encode(part.join('')).length < MIN_PART_BYTES) return [];
  // "Save" must not press "Don't save".
  const omittedNegations = negations.filter((negation) => !containsWords(speechWords, negation));
  return items.filter(({ label }) => {
    const labelWords = splitWords(label);
    return (
      containsWords(removePhrases(labelWords, fillers), part) &&
      !omittedNegations.some((negation) => containsWords(labelWords, negation))
    );
  });
}
