export interface QuizQuestion {
  correctIndex: number;
}

export interface QuizState<Question extends QuizQuestion> {
  questions: readonly Question[];
  /** Equals the number of questions once the quiz is finished. */
  questionIndex: number;
  /** The picked option of each answered question. */
  pickedIndexes: readonly number[];
}

export type QuizEvent = { type: 'answer'; optionIndex: number } | { type: 'continue' };

export function createQuiz<Question extends QuizQuestion>(
  questions: readonly Question[],
): QuizState<Question> {
  return { questions, questionIndex: 0, pickedIndexes: [] };
}

export function isQuizFinished(state: QuizState<QuizQuestion>): boolean {
  return state.questionIndex === state.questions.length;
}

/** Returns `state` itself for an event that does not apply, such as a second tap. */
export function reduceQuiz<Question extends QuizQuestion>(
  state: QuizState<Question>,
  event: QuizEvent,
): QuizState<Question> {
  const isAnswered = state.pickedIndexes.length > state.questionIndex;
  if (event.type === 'answer' && !isAnswered && !isQuizFinished(state)) {
    return { ...state, pickedIndexes: [...state.pickedIndexes, event.optionIndex] };
  }
  if (event.type === 'continue' && isAnswered) {
    return { ...state, questionIndex: state.questionIndex + 1 };
  }
  return state;
}

/** Returns whether each answered question was answered correctly. */
export function listOutcomes(state: QuizState<QuizQuestion>): boolean[] {
  return state.pickedIndexes.map(
    (picked, index) => picked === state.questions[index]?.correctIndex,
  );
}

export function countCorrect(outcomes: readonly boolean[]): number {
  return outcomes.filter(Boolean).length;
}
