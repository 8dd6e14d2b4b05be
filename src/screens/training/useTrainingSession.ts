import { useState } from 'react';

import { countCorrect } from '../../domain/quiz';
import type { StudySource } from '../../domain/studySource';
import { useRuntime } from '../../hooks/useRuntime';
import { planTraining, type TrainingPlan } from './planTraining';

export type TrainingStage =
  { step: 'vocabulary' | 'dialogue' | 'quiz' } | { step: 'summary'; outcomes: boolean[] };

export interface TrainingSession {
  plan: TrainingPlan;
  stage: TrainingStage;
  startStep(step: 'dialogue' | 'quiz'): void;
  finishSession(outcomes: boolean[]): void;
}

export function useTrainingSession(source: StudySource): TrainingSession {
  const runtime = useRuntime();
  const [plan] = useState(() => planTraining(source, runtime));
  const [stage, setStage] = useState<TrainingStage>({ step: 'vocabulary' });

  return {
    plan,
    stage,
    startStep(step) {
      runtime.clipPlayer.stopClip();
      setStage({ step });
    },
    finishSession(outcomes) {
      const { startedAt, categoryId, dialogue } = plan;
      const correctCount = countCorrect(outcomes);
      runtime.progress.actions.completeTraining({ startedAt, categoryId, dialogue, correctCount });
      setStage({ step: 'summary', outcomes });
    },
  };
}
