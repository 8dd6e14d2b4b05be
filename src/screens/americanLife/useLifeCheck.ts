import { useState } from 'react';

import type { LifeTopic } from '../../domain/content';
import { type LifeQuestion, shuffleOptions } from '../../domain/lifeCheck';
import { countCorrect } from '../../domain/quiz';
import { useAnswerRecorder } from '../../hooks/useAnswerRecorder';
import { type Quiz, useQuiz } from '../../hooks/useQuiz';
import { useRuntime } from '../../hooks/useRuntime';

export interface LifeCheck {
  quiz: Quiz<LifeQuestion>;
  /** Null until the check is finished. */
  outcomes: readonly boolean[] | null;
}

export function useLifeCheck(topic: LifeTopic): LifeCheck {
  const { progress, services } = useRuntime();
  const recordAnswer = useAnswerRecorder();
  const [startedAt] = useState(() => services.clock.getEpochMs());
  const [questions] = useState(() =>
    topic.questions.map((question) => shuffleOptions(question, services.random)),
  );
  const [outcomes, setOutcomes] = useState<readonly boolean[] | null>(null);

  const quiz = useQuiz({
    questions,
    onAnswer: (_question, isCorrect) => recordAnswer(isCorrect),
    onFinish(finalOutcomes) {
      const correctCount = countCorrect(finalOutcomes);
      progress.actions.completeLifeCheck({ topicId: topic.id, startedAt, correctCount });
      setOutcomes(finalOutcomes);
    },
  });
  return { quiz, outcomes };
}
