import { createStore } from 'zustand/vanilla';

import type { Announcement } from '@/domain/announcements/announcement';
import type { AudioEvent } from '@/ports/audio';
import type { Unsubscribe } from '@/ports/core';
import type { Announcer, AnnouncerState } from '@/services/audio/announcer';
import { createAudioClock } from '@/services/audio/audioClock';
import { createBeaconPlayer } from '@/services/audio/beaconPlayer';
import { createOutputSession } from '@/services/audio/outputSession';
import { createScheduler } from '@/services/audio/scheduler';
import type { CoreServices } from '@/services/core/createCoreServices';

const HEARTBEAT_INTERVAL_MS = 1000;
const VIBRATION_REPEAT_MS = 10_000;
const HEADPHONE_NOTICE_EXPIRY_MS = 15_000;

function addListener(listeners: Set<() => void>, listener: () => void): Unsubscribe {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

export function createAnnouncer({ adapters, settings, getFormatter }: CoreServices): Announcer {
  const { audioOutput, haptics } = adapters;
  const store = createStore<AnnouncerState>(() => ({ latestUtterance: null, isSpeaking: false }));
  const audioClock = createAudioClock(adapters.clock, audioOutput);
  const outputSession = createOutputSession(audioOutput, audioClock, beginInterruption);
  const resumeListeners = new Set<() => void>();
  const heartbeatListeners = new Set<() => void>();
  const speechHolds = new Set<Unsubscribe>();
  const outputLeases = new Set<Unsubscribe>();
  const vibratedAtMsByKey = new Map<string, number>();
  let cancelHeartbeat: Unsubscribe | undefined;
  let isCrossing = false;
  let isInterrupted = false;

  const scheduler = createScheduler(
    { adapters, settings, audioClock, outputSession, store },
    () => ({ isCrossing, isHeld: speechHolds.size > 0 }),
  );

  const setBeacon = createBeaconPlayer(audioClock, (pan) => {
    const isMuted = isCrossing || isInterrupted || speechHolds.size > 0 || !scheduler.isIdle();
    if (!isMuted && settings.store.getState().spatialAudio) audioOutput.playBeaconPulse(pan);
  });

  /** A call owns the audio, but the walker can still feel a turn or an obstacle. */
  function vibrateDuringCall({ key, earcon }: Announcement): void {
    const nowMs = audioClock.getNowMs();
    // A dropped hazard is announced again on every fix.
    const isRepeat = nowMs - (vibratedAtMsByKey.get(key) ?? -Infinity) < VIBRATION_REPEAT_MS;
    if (!earcon || isRepeat) return;
    vibratedAtMsByKey.set(key, nowMs);
    haptics.vibrate(earcon);
  }

  function enqueueAnnouncement(announcement: Announcement): void {
    if (!isInterrupted) return scheduler.enqueue(announcement);
    vibrateDuringCall(announcement);
    announcement.onFinish?.('dropped');
  }

  function notifyResume(): void {
    [...resumeListeners].forEach((listener) => listener());
  }

  function beginInterruption(): void {
    // Outside a walk nothing would notice an unreported end, and the app would stay silent.
    isInterrupted = outputLeases.size > 0;
    outputSession.markInterrupted();
    vibratedAtMsByKey.clear();
    scheduler.clear();
  }

  /** Also called every second, because iOS does not always report the end of an interruption. */
  async function resumeAfterInterruption(): Promise<void> {
    if (!isInterrupted) return;
    const canPlay = await outputSession.open();
    if (!canPlay || !isInterrupted) return;
    isInterrupted = false;
    notifyResume();
  }

  function handleAudioEvent(event: AudioEvent): void {
    if (event === 'interruptionBegan') {
      beginInterruption();
    } else if (event === 'interruptionEnded') {
      void resumeAfterInterruption();
    } else if (outputLeases.size > 0 && !isInterrupted) {
      // The walker may have missed the words that were playing.
      notifyResume();
      enqueueAnnouncement({
        key: 'audio/headphones',
        kind: 'headphonesDisconnected',
        priority: 'information',
        getText: () => getFormatter().t('audio.headphonesDisconnected'),
        expiresAtMs: audioClock.getNowMs() + HEADPHONE_NOTICE_EXPIRY_MS,
      });
    }
  }

  function scheduleHeartbeat(): void {
    cancelHeartbeat = audioClock.setTimer(() => {
      scheduleHeartbeat();
      void resumeAfterInterruption();
      scheduler.update();
      [...heartbeatListeners].forEach((listener) => listener());
    }, HEARTBEAT_INTERVAL_MS);
  }

  function keepOutputOpen(): Unsubscribe {
    const releaseOutput = outputSession.acquire();
    outputLeases.add(releaseOutput);
    if (outputLeases.size === 1) scheduleHeartbeat();
    return () => {
      releaseOutput();
      if (!outputLeases.delete(releaseOutput) || outputLeases.size > 0) return;
      cancelHeartbeat?.();
      isInterrupted = false;
    };
  }

  function holdSpeech(): Unsubscribe {
    // Closing the output would deactivate the session under the microphone.
    const releaseOutput = outputSession.acquire();
    speechHolds.add(releaseOutput);
    audioOutput.allowRecording();
    scheduler.update();
    return () => {
      releaseOutput();
      if (!speechHolds.delete(releaseOutput) || speechHolds.size > 0) return;
      void audioOutput.open();
      scheduler.update();
    };
  }

  audioOutput.watchEvents(handleAudioEvent);

  return {
    store,
    announce: enqueueAnnouncement,
    cancel: scheduler.cancel,
    setCrossing: (isNowCrossing) => {
      isCrossing = isNowCrossing;
      scheduler.update();
    },
    setBeacon,
    keepOutputOpen,
    holdSpeech,
    tick: () => {
      void resumeAfterInterruption();
      audioClock.fireOverdueTimers();
      scheduler.update();
    },
    watchResume: (listener) => addListener(resumeListeners, listener),
    watchHeartbeat: (listener) => addListener(heartbeatListeners, listener),
  };
}
