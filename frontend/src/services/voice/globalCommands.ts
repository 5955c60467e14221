import { MAX_SPEECH_RATE, MIN_SPEECH_RATE } from '@/domain/settings/settings';
import type { GlobalCommand } from '@/domain/voice/interpretSpeech';
import type { BaseServices } from '@/services/createBaseServices';
import type { GuidanceServices } from '@/services/guidance/createGuidanceServices';
import type { SceneDescription } from '@/services/scene/sceneDescription';

const SPEECH_RATE_STEP = 0.2;

/** What voice commands need from the navigation container. */
export interface VoiceNavigator {
  /** Returns false on a screen that has nothing behind it. */
  goBack(): boolean;
  openTab(tab: 'Home' | 'RouteBook' | 'Settings'): void;
  openSearch(query: string): void;
}

export type CommandServices = BaseServices &
  GuidanceServices & { sceneDescription: SceneDescription };

export type GlobalCommands = Record<Exclude<GlobalCommand, 'help' | 'cancel'>, () => void> & {
  searchPlace(query: string): void;
};

export function createGlobalCommands(
  services: CommandServices,
  navigator: VoiceNavigator,
): GlobalCommands {
  const { announcer, messages, navigationSession, sceneDescription, settings } = services;
  const { t } = services.getFormatter();
  const isWalking = navigationSession.store.getState().walk !== null;

  function reportRefusal(text: string): void {
    messages.showToast({ text, tone: 'error' });
  }

  /** No command may skip the safety notice, or leave a walk without its confirmation. */
  function leaveScreen(navigate: () => void): void {
    if (!settings.store.getState().isOnboarded) reportRefusal(t('voice.refusal.onboarding'));
    else if (isWalking) reportRefusal(t('voice.refusal.walking'));
    else navigate();
  }

  function changeSpeechRate(change: number): void {
    const rate = Math.round((settings.store.getState().speechRate + change) * 10) / 10;
    const speechRate = Math.min(Math.max(rate, MIN_SPEECH_RATE), MAX_SPEECH_RATE);
    settings.update({ speechRate }).then(
      () => messages.showToast({ text: t('voice.speechRate', { speechRate }), tone: 'success' }),
      () => reportRefusal(t('common.saveFailed')),
    );
  }

  function repeatLatestSpeech(): void {
    const text = announcer.store.getState().latestUtterance?.text;
    if (text) messages.speak(text);
    else reportRefusal(t('voice.refusal.nothingToRepeat'));
  }

  return {
    whereAmI: () => void sceneDescription.speakSurroundings(),
    describe: () =>
      isWalking ? sceneDescription.open() : reportRefusal(t('voice.refusal.notWalking')),
    repeat: () => (isWalking ? navigationSession.repeatInstruction() : repeatLatestSpeech()),
    freeWalk: () => leaveScreen(() => navigationSession.startFreeWalk()),
    routeBook: () => leaveScreen(() => navigator.openTab('RouteBook')),
    settings: () => leaveScreen(() => navigator.openTab('Settings')),
    home: () => leaveScreen(() => navigator.openTab('Home')),
    searchPlace: (query) => leaveScreen(() => navigator.openSearch(query)),
    back: () => {
      if (!navigator.goBack()) reportRefusal(t('voice.refusal.firstScreen'));
    },
    faster: () => changeSpeechRate(SPEECH_RATE_STEP),
    slower: () => changeSpeechRate(-SPEECH_RATE_STEP),
  };
}
