import type { TFunction } from 'i18next';

import { GLOBAL_COMMANDS, PLACE_SLOT, type Vocabulary } from '@/domain/voice/interpretSpeech';
import { splitWords } from '@/domain/voice/tokens';

const ORDINALS = ['first', 'second', 'third', 'fourth', 'fifth'] as const;

export const MAX_OPTION_COUNT = ORDINALS.length;

/** Under `voice.phrases` in a locale file, "|" separates alternative phrases. */
function splitPhrases(text: string): string[] {
  return text.split('|').map((phrase) => phrase.trim());
}

export function readVocabulary(t: TFunction): Vocabulary {
  const commandPhrases = GLOBAL_COMMANDS.map((command) => [
    command,
    splitPhrases(t(`voice.phrases.commands.${command}`)),
  ]);
  return {
    commandPhrases: Object.fromEntries(commandPhrases),
    placeTemplates: splitPhrases(t('voice.phrases.goToPlace', { place: PLACE_SLOT })),
    ordinalPhrases: ORDINALS.map((ordinal) => splitPhrases(t(`voice.phrases.ordinals.${ordinal}`))),
    fillers: splitPhrases(t('voice.phrases.fillers')).map(splitWords),
    negations: splitPhrases(t('voice.phrases.negations')).map(splitWords),
  };
}
