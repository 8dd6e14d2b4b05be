import { getElement } from './arrays';
import type { Item } from './content';
import { countDaysSinceEpoch, type LocalDate } from './dates';

/** Steps through the phrases of `items`, one a day. */
export function selectDailyPhrase(items: readonly Item[], date: LocalDate): Item {
  const phrases = items.filter((item) => item.kind === 'phrase');
  return getElement(phrases, countDaysSinceEpoch(date) % phrases.length);
}
