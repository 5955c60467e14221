import type { SpatialPosition } from '@/domain/announcements/announcement';
import { BEACON_PULSE, EARCON_DESIGNS, type Melody } from '@/domain/announcements/earcons';
import { createMelodyBuffer, playBuffer } from '@/platform/audio/playBuffer';
import type { AudioStandIns } from '@dev/standIns/audio/createAudioStandIns';

/** Makes the stand-ins audible. They keep their own timing, so a browser without voices works. */
export function playInBrowser({ currentSentence, earcons, beaconPulses }: AudioStandIns): void {
  let context: AudioContext | undefined;

  function playMelody(melody: Melody, position: SpatialPosition): void {
    // Browsers start an audio context only after a click, so it is created on first use.
    context ??= new AudioContext();
    void context.resume();
    playBuffer(context, createMelodyBuffer(context, melody), position);
  }

  earcons.subscribe((played) => {
    const latest = played.at(-1);
    if (latest) playMelody(EARCON_DESIGNS[latest.earcon], latest.position);
  });
  beaconPulses.subscribe((pulses) => {
    const latest = pulses.at(-1);
    if (latest) playMelody(BEACON_PULSE, { pan: latest.pan, gain: 1 });
  });
  currentSentence.subscribe((current) => {
    // A waiting sentence means that the voice has fallen behind the simulated clock.
    if (current === null || speechSynthesis.pending) speechSynthesis.cancel();
    if (current === null) return;
    const utterance = new SpeechSynthesisUtterance(current.sentence);
    utterance.lang = current.options.language;
    utterance.rate = current.options.rate;
    speechSynthesis.speak(utterance);
  });
}
