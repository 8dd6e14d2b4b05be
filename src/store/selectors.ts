import type { Catalog } from '../data/catalog';
import type { Item } from '../domain/content';
import { getMonth, type LocalDate } from '../domain/dates';
import { getItemProgress, isMissed, isSeen } from '../domain/mastery';
import { selectCurrentCategoryId } from '../domain/selection';
import type { StudySource } from '../domain/studySource';
import type { ProgressData } from './progressData';

type StudyData = Pick<ProgressData, 'itemProgress' | 'study'>;

export function getActiveSeconds(data: ProgressData, date: LocalDate): number {
  return data.activityByMonth[getMonth(date)]?.[date] ?? 0;
}

export function getCurrentCategoryId(data: StudyData, catalog: Catalog): string {
  return selectCurrentCategoryId(
    catalog.categories.map((category) => category.id),
    data.study.lastPracticedCategoryId,
    catalog.getCategoryItems,
    data.itemProgress,
  );
}

/** Returns the current category if none is stored, or if the content no longer has that one. */
export function getDrivingCategoryId(data: StudyData, catalog: Catalog): string {
  const category = catalog.categories.find(({ id }) => id === data.study.nextDrivingCategoryId);
  return category?.id ?? getCurrentCategoryId(data, catalog);
}

/** Returns the source's category: its own, the current one for a review, and null for a list. */
export function getSourceCategoryId(
  source: StudySource,
  data: StudyData,
  catalog: Catalog,
): string | null {
  if (source.type === 'review') {
    return getCurrentCategoryId(data, catalog);
  }
  return source.type === 'category' ? source.categoryId : null;
}

export function listSourceItems(
  source: StudySource,
  data: StudyData,
  catalog: Catalog,
): readonly Item[] {
  const { itemProgress } = data;
  switch (source.type) {
    case 'review': {
      const categoryId = getCurrentCategoryId(data, catalog);
      return catalog.items.filter(
        (item) => item.categoryId === categoryId || isSeen(getItemProgress(itemProgress, item)),
      );
    }
    case 'category':
      return catalog.getCategoryItems(source.categoryId);
    case 'starred':
      return catalog.items.filter((item) => getItemProgress(itemProgress, item).starred);
    case 'missed':
      return catalog.items.filter((item) => isMissed(getItemProgress(itemProgress, item)));
    case 'situation':
      return catalog
        .getSituation(source.situationId)
        .lines.map((line) => catalog.getItem(line.itemId));
  }
}
