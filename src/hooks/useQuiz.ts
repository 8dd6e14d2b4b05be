import { getElement } from '../domain/arrays';
import {
  createQuiz,
  isQuizFinished,
  listOutcomes,
  type QuizEvent,
  type QuizQuestion,
  type QuizState,
  reduceQuiz,
} from '../domain/quiz';
import { useStateMachine } from './useStateMachine';

interface QuizOptions<Question> {
  questions: readonly Question[];
  onAnswer(question: Question, isCorrect: boolean): void;
  onFinish(outcomes: boolean[]): void;
}

export interface Quiz<Question> {
  question: Question;
  questionNumber: number;
  questionCount: number;
  /** Null until the current question is answered. */
  pickedIndex: number | null;
  /** The answered share of the questions, from 0 to 1. */
  fraction: number;
  /** Returns the question's picked index, which a second pick does not change. */
  pickOption(optionIndex: number): number | null;
  continueQuiz(): void;
}

export function useQuiz<Question extends QuizQuestion>({
  questions,
  onAnswer,
  onFinish,
}: QuizOptions<Question>): Quiz<Question> {
  const [state, dispatch] = useStateMachine<QuizState<Question>, QuizEvent>(
    reduceQuiz,
    () => createQuiz(questions),
    (next, _previous, event) => {
      if (event.type === 'answer') {
        const question = getElement(questions, next.questionIndex);
        onAnswer(question, event.optionIndex === question.correctIndex);
      } else if (isQuizFinished(next)) {
        onFinish(listOutcomes(next));
      }
    },
  );
  const questionIndex = Math.min(state.questionIndex, questions.length - 1);

  return {
    question: getElement(questions, questionIndex),
    questionNumber: questionIndex + 1,
    questionCount: questions.length,
    pickedIndex: state.pickedIndexes[questionIndex] ?? null,
    fraction: state.pickedIndexes.length / questions.length,
    pickOption: (optionIndex) =>
      dispatch({ type: 'answer', optionIndex }).pickedIndexes[questionIndex] ?? null,
    continueQuiz: () => dispatch({ type: 'continue' }),
  };
}
