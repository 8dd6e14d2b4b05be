import { getElement } from './arrays';
import type { LifeTopic } from './content';
import { type RandomSource, shuffleArray } from './random';

export type LifeQuestion = LifeTopic['questions'][number];

const PASSING_FRACTION = 0.8;

export function shuffleOptions(question: LifeQuestion, random: RandomSource): LifeQuestion {
  const correctOption = getElement(question.options, question.correctIndex);
  const options = shuffleArray(question.options, random);
  return { ...question, options, correctIndex: options.indexOf(correctOption) };
}

export type CheckGrade = 'perfect' | 'passed' | 'failed';

export function calculateGrade(correctCount: number, questionCount: number): CheckGrade {
  if (correctCount === questionCount) {
    return 'perfect';
  }
  return correctCount / questionCount >= PASSING_FRACTION ? 'passed' : 'failed';
}

/** `bestScore` is undefined until the topic's check is taken. */
export function isTopicCompleted(topic: LifeTopic, bestScore: number | undefined): boolean {
  return bestScore !== undefined && calculateGrade(bestScore, topic.questions.length) !== 'failed';
}
