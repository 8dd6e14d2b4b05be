import type { Catalog } from '../data/catalog';
import type { Item } from '../domain/content';
import type { ProgressByCategory } from '../domain/mastery';
import { buildQuestion, type Question } from '../domain/questions';
import { shuffleArray } from '../domain/random';
import { selectSessionItems } from '../domain/selection';
import type { StudySource } from '../domain/studySource';
import type { Services } from '../services/Services';
import type { Progress } from './progress';
import type { ProgressData } from './progressData';
import { getSourceCategoryId, listSourceItems } from './selectors';

export interface QuizPlan {
  /** Epoch milliseconds. */
  startedAt: number;
  categoryId: string | null;
  /** In order of review priority. */
  items: Item[];
  /** One for each of `items`, shuffled. */
  questions: Question[];
  /** The item progress when the session began. */
  initialProgress: ProgressByCategory;
}

interface QuizPlanDependencies {
  catalog: Catalog;
  progress: Progress;
  services: Pick<Services, 'clock' | 'random'>;
}

/** A session can empty its own list, so an empty `source` gives the items of a review. */
export function listItemsOrReview(
  source: StudySource,
  data: ProgressData,
  catalog: Catalog,
): readonly Item[] {
  const items = listSourceItems(source, data, catalog);
  return items.length > 0 ? items : listSourceItems({ type: 'review' }, data, catalog);
}

/** Selects the items and questions of a training or listening session. */
export function planQuiz(
  source: StudySource,
  { catalog, progress, services }: QuizPlanDependencies,
  isEligible?: (item: Item) => boolean,
): QuizPlan {
  const data = progress.state.getState();
  const sourceItems = listItemsOrReview(source, data, catalog);
  const items = selectSessionItems(sourceItems, catalog.items, data.itemProgress, isEligible);
  return {
    startedAt: services.clock.getEpochMs(),
    categoryId: getSourceCategoryId(source, data, catalog),
    items,
    questions: shuffleArray(items, services.random).map((item) =>
      buildQuestion(item, catalog.items, services.random),
    ),
    initialProgress: data.itemProgress,
  };
}
