import { unsafeUniformIntDistribution, xoroshiro128plus } from 'pure-rand';

const RESOLUTION = 2 ** 30;

export interface Random {
  getUniform(min: number, max: number): number;
  /** Returns a sample of the standard normal distribution. */
  getNormal(): number;
}

export function createRandom(seed: number): Random {
  const generator = xoroshiro128plus(seed);
  // The first outputs of neighbouring seeds are correlated.
  generator.unsafeJump?.();
  const getFraction = (): number =>
    unsafeUniformIntDistribution(1, RESOLUTION, generator) / RESOLUTION;
  return {
    getUniform: (min, max) => min + (max - min) * getFraction(),
    // Box-Muller transform.
    getNormal: () =>
      Math.sqrt(-2 * Math.log(getFraction())) * Math.cos(2 * Math.PI * getFraction()),
  };
}
