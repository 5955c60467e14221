import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { AppState, Platform, Vibration } from 'react-native';

import { EARCON_DESIGNS } from '@/domain/announcements/earcons';
import type { Haptics } from '@/ports/audio';

const PULSE_GAP_MS = 110;
/** Every iOS vibration lasts 400 ms. */
const IOS_VIBRATION_INTERVAL_MS = 600;

function playImpacts(pulsesMs: number[]): void {
  let delayMs = 0;
  for (const pulseMs of pulsesMs) {
    setTimeout(() => void impactAsync(ImpactFeedbackStyle.Heavy), delayMs);
    delayMs += pulseMs + PULSE_GAP_MS;
  }
}

export const haptics: Haptics = {
  vibrate: (earcon) => {
    const { pulsesMs } = EARCON_DESIGNS[earcon];
    if (pulsesMs.length === 0) return;
    if (Platform.OS === 'android') {
      // Pairs of pause and pulse, which the system times.
      Vibration.vibrate(
        pulsesMs.flatMap((pulseMs, index) => [index === 0 ? 0 : PULSE_GAP_MS, pulseMs]),
      );
    } else if (AppState.currentState === 'active') {
      playImpacts(pulsesMs);
    } else {
      // iOS ignores impacts from the background. Here each entry is the pause before a vibration.
      Vibration.vibrate(
        pulsesMs.map((_pulseMs, index) => (index === 0 ? 0 : IOS_VIBRATION_INTERVAL_MS)),
      );
    }
  },
};
