import fc from 'fast-check';

import { isWithinOneEdit } from './editDistance';

function calculateLevenshtein(first: string, second: string): number {
  if (first === '' || second === '') {
    return first.length + second.length;
  }
  return Math.min(
    calculateLevenshtein(first.slice(1), second) + 1,
    calculateLevenshtein(first, second.slice(1)) + 1,
    calculateLevenshtein(first.slice(1), second.slice(1)) + Number(first[0] !== second[0]),
  );
}

it('agrees with the recursive definition of the Levenshtein distance', () => {
  const text = fc.string({ unit: fc.constantFrom('a', 'b'), maxLength: 5 });

  fc.assert(
    fc.property(text, text, (first, second) => {
      expect(isWithinOneEdit(first, second)).toBe(calculateLevenshtein(first, second) <= 1);
    }),
    { seed: 1, numRuns: 500 },
  );
});
