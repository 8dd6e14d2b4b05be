import type { Item } from '../domain/content';
import { useRuntime } from './useRuntime';

/** Returns a function that gives haptic feedback and stores an answer, with its item if it has one. */
export function useAnswerRecorder(): (isCorrect: boolean, item?: Item) => void {
  const { services, progress } = useRuntime();

  return (isCorrect, item) => {
    if (isCorrect) {
      services.haptics.signalSuccess();
    } else {
      services.haptics.signalFailure();
    }
    if (item !== undefined) {
      progress.actions.recordItemAnswer(item, isCorrect);
    } else if (isCorrect) {
      progress.actions.awardAnswerXp();
    }
  };
}
