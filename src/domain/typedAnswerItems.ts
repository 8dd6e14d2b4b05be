import type { Item } from './content';
import type { Language, LanguagePair } from './language';
import { listItemForms, memoizeByItem } from './questions';
import { normalizeText } from './text';
import { isExactMatch, isWithinTolerance, parseAnswer, type ParsedAnswer } from './typedAnswer';

function memoizeByItemAndLanguage<Value>(
  compute: (item: Item, language: Language) => Value,
): (item: Item, language: Language) => Value {
  const caches = {
    en: memoizeByItem((item) => compute(item, 'en')),
    es: memoizeByItem((item) => compute(item, 'es')),
  };
  return (item, language) => caches[language](item);
}

const getPromptKey = memoizeByItemAndLanguage((item, language) => normalizeText(item[language]));

const getParsedAnswers = memoizeByItemAndLanguage((item, language) =>
  listItemForms(item, language).map(parseAnswer),
);

/** Returns `item`, then the others that show the same prompt, such as its other dialects. */
function listItemsWithSamePrompt(item: Item, allItems: readonly Item[], base: Language): Item[] {
  const promptKey = getPromptKey(item, base);
  const others = allItems.filter(
    (other) => other !== item && getPromptKey(other, base) === promptKey,
  );
  return [item, ...others];
}

export function listAcceptedAnswers(
  item: Item,
  allItems: readonly Item[],
  { base, target }: LanguagePair,
): string[] {
  return listItemsWithSamePrompt(item, allItems, base).flatMap((accepted) =>
    listItemForms(accepted, target),
  );
}

/**
 * Returns whether one tolerated typo separates an accepted answer from another item's answer, as
 * with "sprain" and "strain". It is linear in `allItems`, so call it only for an item being drawn.
 */
export function hasConfusableAnswer(
  item: Item,
  allItems: readonly Item[],
  { base, target }: LanguagePair,
): boolean {
  const acceptedAnswers = listItemsWithSamePrompt(item, allItems, base).flatMap((accepted) =>
    getParsedAnswers(accepted, target),
  );

  function isConfusable(answer: ParsedAnswer): boolean {
    return (
      acceptedAnswers.some(
        (accepted) => isWithinTolerance(answer, accepted) || isWithinTolerance(accepted, answer),
      ) && !acceptedAnswers.some((accepted) => isExactMatch(answer, accepted))
    );
  }

  return allItems.some((other) => getParsedAnswers(other, target).some(isConfusable));
}
