import type { AudioContext, AudioScheduledSourceNode } from 'react-native-audio-api';

import type { Unsubscribe } from '@/ports/core';

/** Calls `onEnd` when the started `source` ends. The result stops it without that call. */
export function watchSourceEnd(source: AudioScheduledSourceNode, onEnd: () => void): Unsubscribe {
  // The handler must refer to `source`: the library drops the event once the node is collected.
  source.onEnded = () => {
    source.onEnded = null;
    onEnd();
  };
  return () => {
    source.onEnded = null;
    source.stop();
  };
}

/** A silent node whose end comes from the audio thread, and so needs no JavaScript timer. */
export function setStreamTimer(
  context: AudioContext,
  callback: () => void,
  delayMs: number,
): Unsubscribe {
  const source = context.createConstantSource();
  source.offset.value = 0;
  source.connect(context.destination);
  const cancel = watchSourceEnd(source, callback);
  source.start();
  source.stop(context.currentTime + delayMs / 1000);
  return cancel;
}
