import type { Runtime } from '../../createRuntime';
import type { Dialogue } from '../../domain/content';
import { isAskable } from '../../domain/questions';
import { selectDialogue } from '../../domain/selection';
import type { StudySource } from '../../domain/studySource';
import { planQuiz, type QuizPlan } from '../../store/quizPlan';

export interface TrainingPlan extends QuizPlan {
  dialogue: Dialogue;
}

export function planTraining(source: StudySource, runtime: Runtime): TrainingPlan {
  const plan = planQuiz(source, runtime, isAskable);
  const { dialogueCursors } = runtime.progress.state.getState().study;
  const dialogue = selectDialogue(plan.items, runtime.catalog.dialogues, dialogueCursors);
  return { ...plan, dialogue };
}
