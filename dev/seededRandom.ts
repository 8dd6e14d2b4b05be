import type { RandomSource } from '../src/domain/random';

const MODULUS = 2 ** 31 - 1;
const MULTIPLIER = 48_271;

/** The Park-Miller generator, for repeatable tests, screenshots and benchmarks. */
export function createSeededRandom(seed = 2027): RandomSource {
  let state = seed;
  return () => {
    state = (state * MULTIPLIER) % MODULUS;
    return state / MODULUS;
  };
}
