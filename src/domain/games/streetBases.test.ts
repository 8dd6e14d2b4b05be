import type { Outcome } from './game';
import { STREET_BASES_RULES } from './streetBases';

const { initialScore, reduceScore, isGameOver } = STREET_BASES_RULES;

function playOutcomes(outcomes: Outcome[]) {
  return outcomes.reduce(reduceScore, initialScore);
}

it('advances one base for each correct answer', () => {
  expect(playOutcomes(['correct', 'correct', 'correct'])).toMatchObject({
    baseIndex: 3,
    points: 0,
  });
});

it('scores a run on the fourth correct answer', () => {
  expect(playOutcomes(Array(4).fill('correct'))).toMatchObject({ baseIndex: 0, points: 1 });
});

it('keeps the base after one wrong answer', () => {
  expect(playOutcomes(['correct', 'wrong'])).toMatchObject({ baseIndex: 1, outs: 0 });
});

it('makes an out and clears the bases after two consecutive wrong answers', () => {
  expect(playOutcomes(['correct', 'wrong', 'wrong'])).toMatchObject({ baseIndex: 0, outs: 1 });
});

it('resets the count of wrong answers on a correct answer', () => {
  expect(playOutcomes(['wrong', 'correct', 'wrong']).outs).toBe(0);
});

it('resets the count of wrong answers after an out', () => {
  expect(playOutcomes(['wrong', 'wrong', 'wrong']).outs).toBe(1);
});

it.each([
  [5, false],
  [6, true],
])('after %i consecutive wrong answers the game is over: %s', (count, expected) => {
  expect(isGameOver(playOutcomes(Array(count).fill('wrong')))).toBe(expected);
});
