import { createItem, createItemProgress } from '../../test/factories';
import { applyAnswer, isMissed, summarizeMastery } from './mastery';

const ANSWERED_AT = '2027-03-10T17:00:00.000Z';

it.each([
  [0, true, 1],
  [5, true, 5],
  [4, false, 0],
])('moves box %i with isCorrect %s to box %i', (box, isCorrect, expectedBox) => {
  expect(applyAnswer(createItemProgress({ box }), isCorrect, ANSWERED_AT).box).toBe(expectedBox);
});

it('does not count an item as missed before its first wrong answer', () => {
  expect(isMissed(createItemProgress({ box: 0, wrong: 0 }))).toBe(false);
});

describe('summarizeMastery', () => {
  const items = ['a', 'b', 'c', 'd'].map((id) => createItem(id));
  const progressByCategory = {
    pitching: {
      a: createItemProgress({ box: 5 }),
      b: createItemProgress({ box: 4 }),
      c: createItemProgress({ box: 3 }),
    },
  };

  it('counts an item as mastered from box 4', () => {
    expect(summarizeMastery(items, progressByCategory).masteredCount).toBe(2);
  });

  it('counts each box up to 4 as partial progress', () => {
    expect(summarizeMastery(items, progressByCategory).partialFraction).toBe(11 / 16);
  });
});
