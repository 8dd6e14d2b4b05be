import { getElement } from './arrays';

/** Returns a number in [0, 1), like `Math.random`. */
export type RandomSource = () => number;

/** Yields each value once, in random order, and calls `random` only for the values that are taken. */
export function* drawValues<Value>(
  values: readonly Value[],
  random: RandomSource,
): Generator<Value> {
  const remaining = [...values];
  for (let count = remaining.length; count > 0; count -= 1) {
    // Fisher-Yates: the last remaining value fills the index of the drawn one.
    const index = Math.floor(random() * count);
    yield getElement(remaining, index);
    remaining[index] = getElement(remaining, count - 1);
  }
}

export function shuffleArray<Value>(values: readonly Value[], random: RandomSource): Value[] {
  return [...drawValues(values, random)];
}
