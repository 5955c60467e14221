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
const HEADPHONE_NOTICE_EXPIRY_MS = 15_000;

function addListener(listeners: Set<() => void>, listener: () => void): Unsubscribe {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

export function createAnnouncer({ adapters, settings, getFormatter }: CoreServices): Announcer {
  const { audioOutput, haptics } = adapters;
  const store = createStore<AnnouncerState>(() => ({ latestUtterance: null, isSpeaking: false }));
  const audioClock = createAudioClock(adapters.clock, audioOutput);
  const outputSession = createOutputSession(audioOutput, audioClock);
  const resumeListeners = new Set<() => void>();
  const heartbeatListeners = new Set<() => void>();
  const speechHolds = new Set<object>();
  const outputLeases = new Set<Unsubscribe>();
  let cancelHeartbeat: Unsubscribe | undefined;
  let isCrossing = false;
  let isInterrupted = false;

  const scheduler = createScheduler(
    { adapters, settings, audioClock, outputSession, store },
    () => ({
      isCrossing,
      isHeld: speechHolds.size > 0,
    }),
  );

  const setBeacon = createBeaconPlayer(audioClock, (pan) => {
    const isMuted = isCrossing || isInterrupted || speechHolds.size > 0 || !scheduler.isIdle();
    if (!isMuted && settings.store.getState().spatialAudio) audioOutput.playBeaconPulse(pan);
  });

  function announce(announcement: Announcement): void {
    if (!isInterrupted) return scheduler.enqueue(announcement);
    // A call owns the audio, but the walker can still feel a turn or an obstacle.
    if (announcement.earcon) haptics.vibrate(announcement.earcon);
    announcement.onFinish?.('dropped');
  }

  function notifyResume(): void {
    [...resumeListeners].forEach((listener) => listener());
  }

  async function resumeAfterInterruption(): Promise<void> {
    if (!isInterrupted) return;
    const canPlay = !outputSession.isOpen() || (await audioOutput.open());
    if (!canPlay || !isInterrupted) return;
    isInterrupted = false;
    notifyResume();
  }

  function handleAudioEvent(event: AudioEvent): void {
    if (event === 'interruptionBegan') {
      isInterrupted = true;
      scheduler.clear();
    } else if (event === 'interruptionEnded') {
      void resumeAfterInterruption();
    } else if (outputLeases.size > 0 && !isInterrupted) {
      notifyResume();
      announce({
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
      scheduler.update();
      [...heartbeatListeners].forEach((listener) => listener());
    }, HEARTBEAT_INTERVAL_MS);
  }

  function keepOutputOpen(): Unsubscribe {
    const releaseOutput = outputSession.acquire();
    outputLeases.add(releaseOutput);
    if (outputLeases.size === 1) scheduleHeartbeat();
    return () => {
      if (outputLeases.delete(releaseOutput) && outputLeases.size === 0) cancelHeartbeat?.();
      releaseOutput();
    };
  }

  function holdSpeech(): Unsubscribe {
    const hold = {};
    speechHolds.add(hold);
    scheduler.update();
    return () => {
      if (!speechHolds.delete(hold) || speechHolds.size > 0) return;
      // Speech recognition reconfigures the audio session.
      if (outputSession.isOpen()) void audioOutput.open();
      scheduler.update();
    };
  }

  audioOutput.watchEvents(handleAudioEvent);
  // Neither system promises to report the end of an interruption, hence this and `tick`.
  adapters.isForeground.subscribe(() => void resumeAfterInterruption());

  return {
    store,
    announce,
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
