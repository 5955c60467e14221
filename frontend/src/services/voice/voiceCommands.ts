import { createStore } from 'zustand/vanilla';

import type { AnnouncementOutcome } from '@/domain/announcements/announcement';
import { type Intent, interpretChoice, interpretSpeech } from '@/domain/voice/interpretSpeech';
import {
  formatChoiceQuestion,
  formatDialogAnswers,
  formatSpokenHelp,
} from '@/i18n/voice/formatVoicePrompts';
import { MAX_OPTION_COUNT, readVocabulary } from '@/i18n/voice/readVocabulary';
import type { Observable, Unsubscribe } from '@/ports/core';
import type { Control } from '@/services/core/controlRegistry';
import {
  type CommandServices,
  createGlobalCommands,
  type VoiceNavigator,
} from '@/services/voice/globalCommands';
import type { VoiceInput } from '@/services/voice/voiceInput';

const PROMPT_KEY = 'voice/prompt';
const DIALOG_OPEN_DELAY_MS = 500;

/** `help` lists the screen's `controls`; `choice` asks which of them was meant. */
export type VoicePrompt = { type: 'help' | 'choice'; controls: Control[] };

export interface VoiceCommands {
  prompt: Observable<VoicePrompt | null>;
  /** Listens for one command and runs it. While the microphone is open, it ends the utterance. */
  listen(): void;
  showHelp(): void;
  /** Presses `control` unless it has left the screen since it was offered. */
  pressControl(control: Control): void;
  /** Closes the microphone and the prompt. */
  dismiss(): void;
  attachNavigator(navigator: VoiceNavigator): Unsubscribe;
}

export function createVoiceCommands(
  services: CommandServices & { voiceInput: VoiceInput },
): VoiceCommands {
  const { adapters, announcer, controls, getFormatter, messages, voiceInput } = services;
  const prompt = createStore<VoicePrompt | null>(() => null);
  let navigator: VoiceNavigator | null = null;

  function closePrompt(): void {
    prompt.setState(null, true);
    announcer.cancel(PROMPT_KEY);
  }

  function openPrompt(nextPrompt: VoicePrompt, text: string): Promise<AnnouncementOutcome> {
    prompt.setState(nextPrompt, true);
    return new Promise((onFinish) =>
      announcer.announce({
        key: PROMPT_KEY,
        kind: 'voicePrompt',
        priority: 'information',
        getText: () => text,
        isResumable: true,
        onFinish,
      }),
    );
  }

  function showHelp(): void {
    voiceInput.cancel();
    const screenControls = controls.getControls();
    const text = formatSpokenHelp(getFormatter().t, screenControls);
    void openPrompt({ type: 'help', controls: screenControls }, text);
  }

  function showError(text: string): void {
    messages.showToast({ text, tone: 'error' });
  }

  /** Without a screen reader, nothing else would read out the buttons of a dialog. */
  function speakDialogAnswers(pressedControl: Control): void {
    const answers = controls
      .getControls()
      .filter(({ layer }) => layer === pressedControl.layer + 1);
    if (answers.length === 0 || adapters.screenReader.isEnabled.getState()) return;
    announcer.announce({
      key: PROMPT_KEY,
      kind: 'voicePrompt',
      priority: 'information',
      getText: () => formatDialogAnswers(getFormatter().t, answers),
    });
  }

  function pressControl(control: Control): void {
    dismissPanel();
    if (!controls.getControls().includes(control)) {
      showError(getFormatter().t('voice.controlGone'));
      return;
    }
    control.press();
    adapters.clock.setTimer(() => speakDialogAnswers(control), DIALOG_OPEN_DELAY_MS);
  }

  async function askForChoice(options: Control[], speech: string): Promise<void> {
    const { t } = getFormatter();
    if (options.length > MAX_OPTION_COUNT) {
      showError(t('voice.tooManyMatches', { speech }));
      return;
    }
    const choice: VoicePrompt = { type: 'choice', controls: options };
    const outcome = await openPrompt(choice, formatChoiceQuestion(t, options));
    if (outcome === 'spoken' && prompt.getState() === choice) await listenForCommand();
  }

  function runIntent(intent: Intent<Control>, speech: string): void {
    const commands = navigator && createGlobalCommands(services, navigator, pressControl);
    switch (intent.type) {
      case 'press':
        return pressControl(intent.control);
      case 'ambiguous':
        return void askForChoice(intent.controls, speech);
      case 'search':
        return commands?.searchPlace(intent.query);
      case 'command':
        return intent.command === 'help' ? showHelp() : commands?.[intent.command]();
      case 'unknown':
        return showError(getFormatter().t('voice.unknown', { speech }));
    }
  }

  async function listenForCommand(): Promise<void> {
    const openChoice = prompt.getState()?.type === 'choice' ? prompt.getState() : null;
    if (openChoice) announcer.cancel(PROMPT_KEY);
    else closePrompt();

    const vocabulary = readVocabulary(getFormatter().t);
    const labels = (openChoice?.controls ?? controls.getControls()).map(({ label }) => label);
    const hints = [...labels, ...Object.values(vocabulary.commandPhrases).flat()];
    const speech = await voiceInput.listen('command', hints);
    if (prompt.getState() === openChoice) closePrompt();
    if (speech === null) return;

    const intent = openChoice
      ? interpretChoice(speech, openChoice.controls, vocabulary)
      : interpretSpeech(speech, controls.getControls(), vocabulary);
    runIntent(intent, speech);
  }

  function dismissPanel(): void {
    voiceInput.cancel();
    closePrompt();
  }

  return {
    prompt,
    listen: () => (voiceInput.store.getState() ? voiceInput.finish() : void listenForCommand()),
    showHelp,
    pressControl,
    dismiss: dismissPanel,
    attachNavigator: (nextNavigator) => {
      navigator = nextNavigator;
      return () => (navigator = null);
    },
  };
}
