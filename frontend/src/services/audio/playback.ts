import type { StoreApi } from 'zustand/vanilla';

import {
  type Announcement,
  type AnnouncementOutcome,
  CENTER_POSITION,
  type Earcon,
  type Utterance,
} from '@/domain/announcements/announcement';
import { EARCON_DESIGNS, getMelodyDurationMs } from '@/domain/announcements/earcons';
import { getStartIndex, type QueueItem } from '@/domain/announcements/queue';
import { splitSentences } from '@/domain/announcements/sentences';
import type { Clock, Unsubscribe } from '@/ports/core';
import type { AnnouncerState } from '@/services/audio/announcer';
import type { OutputSession } from '@/services/audio/outputSession';
import { type SentenceResult, speakSentence } from '@/services/audio/sentenceSpeaker';
import type { CoreServices } from '@/services/core/createCoreServices';

export type PlaybackContext = Pick<CoreServices, 'adapters' | 'settings'> & {
  audioClock: Clock;
  outputSession: OutputSession;
  store: StoreApi<AnnouncerState>;
};

export type PlaybackRequest = {
  item: QueueItem;
  text: string;
  leadEarcon: Earcon | null;
  /** Called between two sentences. It may stop the playback. */
  onSentenceBoundary: () => void;
  onEnd: (outcome: AnnouncementOutcome) => void;
};

/** One announcement on its way out: its earcon, then its sentences one by one. */
export interface Playback {
  item: QueueItem;
  hasStartedSpeech(): boolean;
  /** Stops at once without calling `onEnd`, and returns the item that would continue it. */
  stop(): QueueItem;
}

export function playEarcon(
  { adapters, settings, outputSession }: PlaybackContext,
  earcon: Earcon,
  { position }: Pick<Announcement, 'position'> = {},
): void {
  const spatialPosition = position ?? { pan: EARCON_DESIGNS[earcon].pan, gain: 1 };
  const releaseOutput = outputSession.acquire();
  adapters.audioOutput.playEarcon(
    earcon,
    settings.store.getState().spatialAudio ? spatialPosition : CENTER_POSITION,
  );
  adapters.haptics.vibrate(earcon);
  releaseOutput();
}

export function startPlayback(context: PlaybackContext, request: PlaybackRequest): Playback {
  const { adapters, settings, audioClock, outputSession, store } = context;
  const { item, leadEarcon } = request;
  const { announcement } = item;
  const sentences = splitSentences(request.text);
  const releaseOutput = outputSession.acquire();
  let sentenceIndex = getStartIndex(item, sentences.length);
  let hasStartedSpeech = false;
  let hasTimedOut = false;
  let isStopped = false;
  let stopCurrentStep: Unsubscribe;

  function releaseResources(): void {
    isStopped = true;
    stopCurrentStep();
    releaseOutput();
    if (hasStartedSpeech) store.setState({ isSpeaking: false });
  }

  function endPlayback(outcome: AnnouncementOutcome): void {
    releaseResources();
    request.onEnd(outcome);
  }

  function reportFailure(): void {
    playEarcon(context, 'speechFailure');
    if (adapters.screenReader.isEnabled.getState()) {
      adapters.screenReader.announce(sentences.slice(sentenceIndex).join(''));
    }
    endPlayback('failed');
  }

  function continueSpeech(utterance: Utterance, result: SentenceResult): void {
    if (result === 'failed') return reportFailure();
    // After a timeout the sentence may have been heard, so it is not repeated.
    hasTimedOut ||= result === 'timedOut';
    sentenceIndex++;
    if (sentenceIndex === sentences.length) return endPlayback(hasTimedOut ? 'failed' : 'spoken');
    request.onSentenceBoundary();
    if (!isStopped) speakNextSentence(utterance);
  }

  function speakNextSentence(utterance: Utterance): void {
    const { language, speechRate, spatialAudio } = settings.store.getState();
    // Turn prompts never depend on the synthesis to a file that panning needs.
    const isPanned = spatialAudio && announcement.priority !== 'turnPrompt';
    stopCurrentStep = speakSentence(adapters, audioClock, {
      sentence: sentences[sentenceIndex] ?? '',
      options: { language, rate: speechRate, utterance },
      position: (isPanned && announcement.position) || null,
      onEnd: (result) => continueSpeech(utterance, result),
    });
  }

  function startSpeech(): void {
    if (sentences.length === 0) return endPlayback('spoken');
    const utterance = {
      kind: announcement.kind,
      text: sentences.slice(sentenceIndex).join(''),
      stepIndexes: announcement.stepIndexes ?? [],
      startedAtMs: audioClock.getNowMs(),
    };
    hasStartedSpeech = true;
    speakNextSentence(utterance);
    store.setState({ latestUtterance: utterance, isSpeaking: true });
  }

  if (leadEarcon) playEarcon(context, leadEarcon, announcement);
  const earconMs = leadEarcon ? getMelodyDurationMs(EARCON_DESIGNS[leadEarcon]) : 0;
  const leadMs = Math.max(earconMs, outputSession.getRemainingWarmUpMs());
  stopCurrentStep = audioClock.setTimer(startSpeech, leadMs);

  return {
    item,
    hasStartedSpeech: () => hasStartedSpeech,
    stop: () => {
      releaseResources();
      if (!hasStartedSpeech) return item;
      return {
        announcement,
        queuedAtMs: audioClock.getNowMs(),
        hasPlayedEarcon: true,
        resumePoint: { sentenceIndex, sentenceCount: sentences.length },
      };
    },
  };
}
