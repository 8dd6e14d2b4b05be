import { useState } from 'react';

import type { ProgressByItemId } from '../../domain/mastery';
import { countCorrect } from '../../domain/quiz';
import type { StudySource } from '../../domain/studySource';
import { useRuntime } from '../../hooks/useRuntime';
import { planTraining, type TrainingPlan } from './planTraining';

export type TrainingStage =
  { step: 'vocabulary' | 'dialogue' | 'quiz' } | { step: 'summary'; outcomes: boolean[] };

export interface TrainingSession {
  plan: TrainingPlan;
  stage: TrainingStage;
  /** The item progress when the session began. */
  initialProgress: ProgressByItemId;
  startStep(step: 'dialogue' | 'quiz'): void;
  finishSession(outcomes: boolean[]): void;
}

export function useTrainingSession(source: StudySource): TrainingSession {
  const runtime = useRuntime();
  const [plan] = useState(() => planTraining(source, runtime));
  const [initialProgress] = useState(() => runtime.progress.state.getState().itemProgress);
  const [stage, setStage] = useState<TrainingStage>({ step: 'vocabulary' });

  return {
    plan,
    stage,
    initialProgress,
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
