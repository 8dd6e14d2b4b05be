/** Returns the element at an index that the caller knows to be in range. */
export function getElement<Value>(values: readonly Value[], index: number): Value {
  const value = values[index];
  if (value === undefined) {
    throw new RangeError(`index ${index} is out of range for length ${values.length}`);
  }
  return value;
}

/** Returns 0, 1, …, `length` - 1. */
export function createRange(length: number): number[] {
  return Array.from({ length }, (_, index) => index);
}

/** Returns the values starting at `startIndex`, followed by those before it. */
export function rotateArray<Value>(values: readonly Value[], startIndex: number): Value[] {
  const offset = startIndex % values.length;
  return [...values.slice(offset), ...values.slice(0, offset)];
}
