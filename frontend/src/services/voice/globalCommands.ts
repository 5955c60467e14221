import { clamp } from '@/domain/numeric';
import { MAX_SPEECH_RATE, MIN_SPEECH_RATE } from '@/domain/settings/settings';
import type { GlobalCommand } from '@/domain/voice/interpretSpeech';
import type { Control } from '@/services/core/controlRegistry';
import type { BaseServices } from '@/services/createBaseServices';
import type { GuidanceServices } from '@/services/guidance/createGuidanceServices';
import type { SceneDescription } from '@/services/scene/sceneDescription';

const SPEECH_RATE_STEP = 0.2;

/** What voice commands need from the navigation container. */
export interface VoiceNavigator {
  canGoBack(): boolean;
  goBack(): void;
  openTab(tab: 'Home' | 'RouteBook' | 'Settings'): void;
  openSearch(query: string): void;
}

export type CommandServices = BaseServices &
  GuidanceServices & { sceneDescription: SceneDescription };

export type GlobalCommands = Record<Exclude<GlobalCommand, 'help'>, () => void> & {
  searchPlace(query: string): void;
};

export function createGlobalCommands(
  services: CommandServices,
  navigator: VoiceNavigator,
  pressControl: (control: Control) => void,
): GlobalCommands {
  const { announcer, controls, messages, navigationSession, sceneDescription, settings } = services;
  const { t } = services.getFormatter();
  const isWalking = navigationSession.store.getState().walk !== null;

  function reportRefusal(text: string): void {
    messages.showToast({ text, tone: 'error' });
  }

  /** A dialog would stay open above the next screen, so it has to be answered first. */
  function leaveScreen(navigate: () => void): void {
    const isDescribing = sceneDescription.store.getState() !== null;
    const hasDialog = !isDescribing && controls.getControls().some(({ layer }) => layer > 0);
    sceneDescription.close();
    if (hasDialog) reportRefusal(t('voice.refusal.dialog'));
    else navigate();
  }

  /** No command may skip the safety notice. */
  function openScreen(navigate: () => void): void {
    if (settings.store.getState().isOnboarded) leaveScreen(navigate);
    else reportRefusal(t('voice.refusal.onboarding'));
  }

  function goBack(): void {
    if (sceneDescription.store.getState()) sceneDescription.close();
    else if (navigator.canGoBack()) leaveScreen(navigator.goBack);
    else reportRefusal(t('voice.refusal.firstScreen'));
  }

  /** Goes through the End control, which asks first. */
  function requestEndOfWalk(): void {
    const control = controls.getControls().find(({ label }) => label === t('walk.end.label'));
    if (control) pressControl(control);
    else reportRefusal(t('voice.refusal.noEndControl'));
  }

  function changeSpeechRate(change: number): void {
    const rate = Math.round((settings.store.getState().speechRate + change) * 10) / 10;
    const speechRate = clamp(rate, MIN_SPEECH_RATE, MAX_SPEECH_RATE);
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
    freeWalk: () =>
      isWalking
        ? reportRefusal(t('voice.refusal.walking'))
        : openScreen(navigationSession.startFreeWalk),
    endWalk: requestEndOfWalk,
    routeBook: () => openScreen(() => navigator.openTab('RouteBook')),
    settings: () => openScreen(() => navigator.openTab('Settings')),
    home: () => openScreen(() => navigator.openTab('Home')),
    searchPlace: (query) => openScreen(() => navigator.openSearch(query)),
    back: goBack,
    cancel: sceneDescription.close,
    faster: () => changeSpeechRate(SPEECH_RATE_STEP),
    slower: () => changeSpeechRate(-SPEECH_RATE_STEP),
  };
}
