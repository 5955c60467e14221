import { createPhraseMatcher, findPartialMatches, type Grammar } from '@/domain/voice/matchLabels';
import { hasWordsAt, splitWords, tokenizeText } from '@/domain/voice/tokens';

/** The commands that work on every screen, in the order in which help lists them. */
export const GLOBAL_COMMANDS = [
  'whereAmI',
  'describe',
  'repeat',
  'freeWalk',
  'endWalk',
  'routeBook',
  'settings',
  'home',
  'back',
  'faster',
  'slower',
  'cancel',
  'help',
] as const;

/** Marks where the place's name stands in a `Vocabulary.placeTemplates` entry. */
export const PLACE_SLOT = '*';

export type GlobalCommand = (typeof GLOBAL_COMMANDS)[number];

export type Vocabulary = Grammar & {
  commandPhrases: Record<GlobalCommand, string[]>;
  placeTemplates: string[];
  /** The phrases that pick each option of a question, such as "two" and "second". */
  ordinalPhrases: string[][];
};

export type Intent<Control> =
  | { type: 'press'; control: Control }
  | { type: 'ambiguous'; controls: Control[] }
  | { type: 'command'; command: GlobalCommand }
  | { type: 'search'; query: string }
  | { type: 'unknown' };

function extractPlace(speech: string, template: string): string | null {
  const [prefix = [], suffix = []] = template.split(PLACE_SLOT).map(splitWords);
  const tokens = tokenizeText(speech);
  const words = tokens.map(({ word }) => word);
  const suffixIndex = words.length - suffix.length;
  const placeTokens = tokens.slice(prefix.length, Math.max(suffixIndex, 0));
  const isMatch =
    placeTokens.length > 0 &&
    (prefix.length === 0 || hasWordsAt(words, prefix, 0)) &&
    (suffix.length === 0 || hasWordsAt(words, suffix, suffixIndex));
  return isMatch ? speech.slice(placeTokens[0]?.start, placeTokens.at(-1)?.end) : null;
}

/** The longest template wins, so that "search for X" does not search for "for X". */
function findPlace(speech: string, { placeTemplates }: Vocabulary): string | undefined {
  return placeTemplates
    .flatMap((template) => extractPlace(speech, template) ?? [])
    .sort((first, second) => first.length - second.length)[0];
}

function findCommand(speech: string, vocabulary: Vocabulary): GlobalCommand | undefined {
  const matchesSpeech = createPhraseMatcher(speech, vocabulary);
  return GLOBAL_COMMANDS.find((command) => vocabulary.commandPhrases[command].some(matchesSpeech));
}

function selectControl<Control>(controls: Control[]): Intent<Control> {
  const [control] = controls;
  if (control === undefined) return { type: 'unknown' };
  return controls.length === 1 ? { type: 'press', control } : { type: 'ambiguous', controls };
}

/** Tries a control's whole label, a global command, a place, and last a part of a label. */
export function interpretSpeech<Control extends { label: string }>(
  speech: string,
  controls: Control[],
  vocabulary: Vocabulary,
): Intent<Control> {
  const matchesSpeech = createPhraseMatcher(speech, vocabulary);
  const wholeMatches = controls.filter(({ label }) => matchesSpeech(label));
  if (wholeMatches.length === 1) return selectControl(wholeMatches);

  const command = findCommand(speech, vocabulary);
  if (command) return { type: 'command', command };
  if (wholeMatches.length > 1) return selectControl(wholeMatches);

  const query = findPlace(speech, vocabulary);
  if (query === undefined) return selectControl(findPartialMatches(speech, controls, vocabulary));
  // "Go to settings" names a screen, not a place.
  const screen = findCommand(query, vocabulary);
  return screen === 'home' || screen === 'routeBook' || screen === 'settings'
    ? { type: 'command', command: screen }
    : { type: 'search', query };
}

/** Interprets the answer to "Which one?": an option's number, or anything that is a command. */
export function interpretChoice<Control extends { label: string }>(
  speech: string,
  options: Control[],
  vocabulary: Vocabulary,
): Intent<Control> {
  const matchesSpeech = createPhraseMatcher(speech, vocabulary);
  const index = vocabulary.ordinalPhrases.findIndex((phrases) => phrases.some(matchesSpeech));
  const control = options[index];
  return control ? { type: 'press', control } : interpretSpeech(speech, options, vocabulary);
}
