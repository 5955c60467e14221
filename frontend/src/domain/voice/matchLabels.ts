import { containsWords, removePhrases, splitWords } from '@/domain/voice/tokens';

/** A shorter part of a label, such as "on", is too easily misheard. In UTF-8 bytes, so that one
 * threshold asks for 4 Latin letters and for 2 Chinese characters. */
const MIN_PART_BYTES = 4;

export type Grammar = {
  /** Words that carry no meaning in a command, such as "please". */
  fillers: string[];
  /** Words that reverse a label's meaning, such as "not". */
  negations: string[];
};

type Labeled = { label: string };

/** True when the texts have the same words apart from fillers, however they are spaced. */
export function isSamePhrase(first: string, second: string, { fillers }: Grammar): boolean {
  // A phrase that consists of fillers, such as the label "Open", is compared whole.
  const getKey = (text: string): string =>
    removePhrases(text, fillers).join('') || splitWords(text).join('');
  return getKey(first) !== '' && getKey(first) === getKey(second);
}

function isPartOfLabel(speech: string, label: string, { fillers, negations }: Grammar): boolean {
  const spokenWords = removePhrases(speech, fillers);
  if (new TextEncoder().encode(spokenWords.join('')).length < MIN_PART_BYTES) return false;
  // "Save" must not press "Don't save".
  const omitsNegation = negations
    .map(splitWords)
    .some(
      (negation) =>
        containsWords(splitWords(label), negation) && !containsWords(splitWords(speech), negation),
    );
  return !omitsNegation && containsWords(removePhrases(label, fillers), spokenWords);
}

export function findWholeMatches<Item extends Labeled>(
  speech: string,
  items: Item[],
  grammar: Grammar,
): Item[] {
  return items.filter(({ label }) => isSamePhrase(speech, label, grammar));
}

export function findPartialMatches<Item extends Labeled>(
  speech: string,
  items: Item[],
  grammar: Grammar,
): Item[] {
  return items.filter(({ label }) => isPartOfLabel(speech, label, grammar));
}
