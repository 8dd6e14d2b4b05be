import { getElement } from '../arrays';
import type { Item } from '../content';
import { getItemProgress, isSeen, type ProgressByCategory } from '../mastery';
import { buildQuestion, isAskable, type Question } from '../questions';
import { type RandomSource, shuffleArray } from '../random';

const MAX_SHORT_ITEM_LENGTH = 24;

/** Returns whether both texts are short enough to read or type against a clock. */
export function isShortItem(item: Item): boolean {
  return Math.max(item.en.length, item.es.length) <= MAX_SHORT_ITEM_LENGTH;
}

export interface QuestionSequenceOptions {
  /** The items that may be an option. */
  candidates: readonly Item[];
  /** Limits the asked items. Null stands for all categories. */
  categoryId: string | null;
  progressByCategory: ProgressByCategory;
  random: RandomSource;
  /** Called only for an item that is about to be asked, so it may be slow. */
  isEligible?(item: Item): boolean;
}

/**
 * Returns an endless sequence as a function of the index, building each question on first use.
 * Items are drawn without replacement, seen ones first, and never twice in a row.
 */
export function createQuestionSequence({
  candidates,
  categoryId,
  progressByCategory,
  random,
  isEligible = () => true,
}: QuestionSequenceOptions): (questionIndex: number) => Question {
  const items = candidates.filter((item) => categoryId === null || item.categoryId === categoryId);
  const questions: Question[] = [];
  let queue: Item[] = [];

  function refillQueue(): void {
    const shuffled = shuffleArray(items, random);
    const isItemSeen = (item: Item): boolean => isSeen(getItemProgress(progressByCategory, item));
    queue = [...shuffled.filter(isItemSeen), ...shuffled.filter((item) => !isItemSeen(item))];
  }

  function dequeueItem(): Item | undefined {
    const previousItem = questions[questions.length - 1]?.item;
    for (let item = queue.shift(); item !== undefined; item = queue.shift()) {
      if (item !== previousItem && isAskable(item) && isEligible(item)) {
        return item;
      }
    }
    return undefined;
  }

  function drawItem(): Item {
    let item = dequeueItem();
    if (item === undefined) {
      refillQueue();
      item = dequeueItem();
    }
    if (item === undefined) {
      throw new RangeError(`categoryId ${categoryId} has fewer than 2 eligible items`);
    }
    return item;
  }

  return (questionIndex) => {
    while (questions.length <= questionIndex) {
      questions.push(buildQuestion(drawItem(), candidates, random));
    }
    return getElement(questions, questionIndex);
  };
}
