import type { LifeTopic } from '../domain/content';
import { isTopicCompleted } from '../domain/lifeCheck';
import { useProgress } from './useProgress';
import { useRuntime } from './useRuntime';

/** Returns the first American Life topic that is not completed. */
export function useNextTopic(): LifeTopic | undefined {
  const { lifeTopics } = useRuntime().catalog;
  return useProgress(({ results }) =>
    lifeTopics.find((topic) => !isTopicCompleted(topic, results.lifeTopics[topic.id]?.bestScore)),
  );
}
