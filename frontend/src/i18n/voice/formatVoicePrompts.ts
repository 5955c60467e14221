import type { TFunction } from 'i18next';

import { GLOBAL_COMMANDS } from '@/domain/voice/interpretSpeech';
import { readVocabulary } from '@/i18n/voice/readVocabulary';

const MAX_LISTED_CONTROL_COUNT = 15;

type Labeled = { label: string };

export function listControlPhrases(controls: Labeled[]): string[] {
  return [...new Set(controls.map(({ label }) => label))].slice(0, MAX_LISTED_CONTROL_COUNT);
}

/** Returns one way to say each global command. */
export function listCommandPhrases(t: TFunction): string[] {
  const { commandPhrases } = readVocabulary(t);
  const phrases = GLOBAL_COMMANDS.flatMap((command) => commandPhrases[command].slice(0, 1));
  return [t('voice.help.goToPlace'), ...phrases];
}

export function formatSpokenHelp(t: TFunction, controls: Labeled[]): string {
  const joinPhrases = (phrases: string[]): string => phrases.join(t('voice.help.separator'));
  const anywhere = t('voice.help.spokenAnywhere', { phrases: joinPhrases(listCommandPhrases(t)) });
  if (controls.length === 0) return anywhere;
  const here = t('voice.help.spokenHere', { phrases: joinPhrases(listControlPhrases(controls)) });
  return `${here} ${anywhere}`;
}

export function formatDialogAnswers(t: TFunction, answers: Labeled[]): string {
  const phrases = listControlPhrases(answers).join(t('voice.help.separator'));
  return t('voice.dialogAnswers', { phrases });
}

export function formatChoiceQuestion(t: TFunction, options: { description: string }[]): string {
  return [
    t('voice.choice.title'),
    ...options.map(({ description }, index) =>
      t('voice.choice.spokenOption', { number: index + 1, label: description }),
    ),
  ].join(' ');
}
