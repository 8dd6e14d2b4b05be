import { createSeededRandom } from '../../dev/seededRandom';
import { createRange } from './arrays';
import { calculateGrade, type LifeQuestion, shuffleOptions } from './lifeCheck';

const question: LifeQuestion = {
  promptEn: 'prompt',
  promptEs: 'prompt',
  options: ['first', 'correct', 'last'].map((text) => ({ en: text, es: text })),
  correctIndex: 1,
  explanationEn: 'explanation',
  explanationEs: 'explanation',
};

function shuffleRepeatedly() {
  const random = createSeededRandom();
  return createRange(30).map(() => shuffleOptions(question, random));
}

it('keeps correctIndex on the correct option', () => {
  const texts = shuffleRepeatedly().map(({ options, correctIndex }) => options[correctIndex].en);

  expect(new Set(texts)).toEqual(new Set(['correct']));
});

it('moves the correct option to every index', () => {
  const indexes = shuffleRepeatedly().map(({ correctIndex }) => correctIndex);

  expect(new Set(indexes)).toEqual(new Set([0, 1, 2]));
});

it.each([
  [5, 'perfect'],
  [4, 'passed'],
  [3, 'failed'],
])('grades %d of 5 as %s', (correctCount, expectedGrade) => {
  expect(calculateGrade(correctCount, 5)).toBe(expectedGrade);
});
