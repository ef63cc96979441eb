import type { RandomSource } from '../../src/lib/random';

const MODULUS = 2 ** 31 - 1;

/** A Lehmer generator: the same `seed` gives the same sequence. */
export function createSeededRandom(seed = 20270108): RandomSource {
  let state = seed;
  return () => {
    state = (state * 48271) % MODULUS;
    return state / MODULUS;
  };
}
