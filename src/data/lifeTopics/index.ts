import type { LifeTopicSource } from '../../domain/contentSources';

export const lifeTopics: LifeTopicSource[] = [];
