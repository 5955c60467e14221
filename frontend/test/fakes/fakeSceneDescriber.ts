export const EMPTY_OBSERVATION = {
  objects: [],
  surfaces: { left: null, center: null, right: null },
};

/** A `SceneDescriber` that answers with `caption` after `delayMs`, or fails with `error`. */
export function createFakeSceneDescriber(
  clock,
  { caption = '', delayMs = 0, error = null, hasFrame = true },
) {
  const signals = [];
  return {
    signals,
    describe: async (signal) => {
      signals.push(signal);
      await new Promise((resolve) => clock.setTimer(resolve, delayMs));
      if (error) throw error;
      return hasFrame ? { observation: EMPTY_OBSERVATION, caption } : null;
    },
  };
}
