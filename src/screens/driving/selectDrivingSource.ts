import type { Catalog } from '../../data/catalog';
import { selectSessionItems, SESSION_ITEM_COUNT } from '../../domain/selection';
import type { StudySource } from '../../domain/studySource';
import type { DrivingOptions } from '../../playback/drivingRunner';
import type { ProgressData } from '../../store/progressData';
import { listItemsOrReview } from '../../store/quizPlan';

/** A list keeps its order, unless it is shorter than a session and so is filled like one. */
export function selectDrivingSource(
  source: StudySource,
  data: ProgressData,
  catalog: Catalog,
): DrivingOptions['source'] {
  if (source.type === 'category') {
    return { categoryId: source.categoryId };
  }
  const items = listItemsOrReview(source, data, catalog);
  const listId = `list/${source.type === 'situation' ? source.situationId : source.type}`;
  if (items.length >= SESSION_ITEM_COUNT) {
    return { listId, items };
  }
  return { listId, items: selectSessionItems(items, catalog.items, data.itemProgress) };
}
