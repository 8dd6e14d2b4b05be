import type { Item } from './content';

export const MAX_BOX = 5;
const MASTERED_BOX = 4;

export interface ItemProgress {
  /** How many times the item was shown on a card or asked. */
  seen: number;
  correct: number;
  wrong: number;
  box: number;
  starred: boolean;
  /** An ISO 8601 instant, or null for an item that was never seen. */
  lastSeenAt: string | null;
}

/** By category id, then by item id, so that a change copies one category and not every item. */
export type ProgressByCategory = Readonly<Record<string, Readonly<Record<string, ItemProgress>>>>;

export interface MasterySummary {
  itemCount: number;
  masteredCount: number;
  /** From 0 to 1; also counts the boxes below `MASTERED_BOX`. */
  partialFraction: number;
}

const INITIAL_PROGRESS: ItemProgress = {
  seen: 0,
  correct: 0,
  wrong: 0,
  box: 0,
  starred: false,
  lastSeenAt: null,
};

export function getItemProgress(progressByCategory: ProgressByCategory, item: Item): ItemProgress {
  return progressByCategory[item.categoryId]?.[item.id] ?? INITIAL_PROGRESS;
}

export function applyView(progress: ItemProgress, seenAt: string): ItemProgress {
  return { ...progress, seen: progress.seen + 1, lastSeenAt: seenAt };
}

export function applyAnswer(
  progress: ItemProgress,
  isCorrect: boolean,
  answeredAt: string,
): ItemProgress {
  const viewed = applyView(progress, answeredAt);
  return isCorrect
    ? { ...viewed, correct: progress.correct + 1, box: Math.min(MAX_BOX, progress.box + 1) }
    : { ...viewed, wrong: progress.wrong + 1, box: 0 };
}

export function isSeen(progress: ItemProgress): boolean {
  return progress.lastSeenAt !== null;
}

export function isMastered(progress: ItemProgress): boolean {
  return progress.box >= MASTERED_BOX;
}

export function isMissed(progress: ItemProgress): boolean {
  return progress.box === 0 && progress.wrong > 0;
}

export function summarizeMastery(
  items: readonly Item[],
  progressByCategory: ProgressByCategory,
): MasterySummary {
  let masteredCount = 0;
  let boxTotal = 0;
  for (const item of items) {
    const progress = getItemProgress(progressByCategory, item);
    masteredCount += isMastered(progress) ? 1 : 0;
    boxTotal += Math.min(progress.box, MASTERED_BOX);
  }
  const itemCount = items.length;
  const partialFraction = itemCount === 0 ? 0 : boxTotal / (MASTERED_BOX * itemCount);
  return { itemCount, masteredCount, partialFraction };
}
