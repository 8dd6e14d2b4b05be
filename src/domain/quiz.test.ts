import { createQuiz, isQuizFinished, listOutcomes, type QuizEvent, reduceQuiz } from './quiz';

const quiz = createQuiz([{ correctIndex: 1 }, { correctIndex: 2 }]);
const CONTINUE: QuizEvent = { type: 'continue' };

function createAnswer(optionIndex: number): QuizEvent {
  return { type: 'answer', optionIndex };
}

it('keeps the first of two answers to a question', () => {
  const state = [createAnswer(0), createAnswer(1)].reduce(reduceQuiz, quiz);

  expect(listOutcomes(state)).toEqual([false]);
});

it('does not continue past an unanswered question', () => {
  const state = [createAnswer(1), CONTINUE, CONTINUE].reduce(reduceQuiz, quiz);

  expect(state.questionIndex).toBe(1);
});

it('finishes when the last answer is continued from', () => {
  const state = [createAnswer(1), CONTINUE, createAnswer(0), CONTINUE].reduce(reduceQuiz, quiz);

  expect(isQuizFinished(state)).toBe(true);
});
