import type { LifeTopic } from '../../domain/content';
import { useProgress } from '../../hooks/useProgress';
import { useRuntime } from '../../hooks/useRuntime';

/** Returns the first topic whose check is not completed. */
export function useNextTopic(): LifeTopic | undefined {
  const { lifeTopics } = useRuntime().catalog;
  return useProgress(({ results }) =>
    lifeTopics.find(({ id }) => results.lifeTopics[id] === undefined),
  );
}
