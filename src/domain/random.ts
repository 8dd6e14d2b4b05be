import { getElement } from './arrays';

/** Returns a number in [0, 1), like `Math.random`. */
export type RandomSource = () => number;

export function shuffleArray<Value>(values: readonly Value[], random: RandomSource): Value[] {
  const remaining = [...values];
  const shuffled: Value[] = [];
  for (let count = remaining.length; count > 0; count -= 1) {
    // Fisher-Yates: the last remaining value fills the index of the drawn one.
    const index = Math.floor(random() * count);
    shuffled.push(getElement(remaining, index));
    remaining[index] = getElement(remaining, count - 1);
  }
  return shuffled;
}
