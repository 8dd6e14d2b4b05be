import { useState } from 'react';

import { countCorrect } from '../../domain/quiz';
import type { StudySource } from '../../domain/studySource';
import { useRuntime } from '../../hooks/useRuntime';
import { planQuiz, type QuizPlan } from '../../store/quizPlan';

export interface ListeningSession {
  plan: QuizPlan;
  /** Null until the last question is finished. */
  outcomes: boolean[] | null;
  finishSession(outcomes: boolean[]): void;
  restartSession(): void;
}

export function useListeningSession(source: StudySource): ListeningSession {
  const runtime = useRuntime();
  // Every item is eligible: a word that both languages spell alike still sounds different.
  const [plan, setPlan] = useState(() => planQuiz(source, runtime));
  const [outcomes, setOutcomes] = useState<boolean[] | null>(null);

  return {
    plan,
    outcomes,
    finishSession(finalOutcomes) {
      const { startedAt, categoryId } = plan;
      const correctCount = countCorrect(finalOutcomes);
      runtime.progress.actions.completeListening({ startedAt, categoryId, correctCount });
      setOutcomes(finalOutcomes);
    },
    restartSession() {
      setPlan(planQuiz(source, runtime));
      setOutcomes(null);
    },
  };
}
