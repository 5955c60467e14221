import { type NativeModule, requireOptionalNativeModule } from 'expo';

import type { HeadSample } from '@/domain/gestures/strokes';
import type { HeadMotionSource } from '@/ports/headMotion';

type HeadphoneMotionEvents = { onSample(sample: HeadSample): void; onDisconnect(): void };
type HeadphoneMotionModule = InstanceType<typeof NativeModule<HeadphoneMotionEvents>>;

/** Wraps modules/headphone-motion, which exists on iOS only. */
export function createHeadphoneMotion(): HeadMotionSource {
  const nativeModule = requireOptionalNativeModule<HeadphoneMotionModule>('HeadphoneMotion');
  return {
    isSupported: nativeModule !== null,
    watchMotion: ({ onSample, onDisconnect }) => {
      const subscriptions = [
        nativeModule?.addListener('onDisconnect', onDisconnect),
        nativeModule?.addListener('onSample', onSample),
      ];
      return () => subscriptions.forEach((subscription) => subscription?.remove());
    },
  };
}
