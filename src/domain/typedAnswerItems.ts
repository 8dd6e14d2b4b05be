import type { Item } from './content';
import { isWithinOneEdit } from './editDistance';
import type { Language, LanguagePair } from './language';
import { memoizeByIdentity } from './memoize';
import { listItemForms } from './questions';
import { normalizeText } from './text';
import { isExactMatch, isWithinTolerance, parseAnswer, type ParsedAnswer } from './typedAnswer';

const NORMALIZED_FORM_GETTERS = {
  en: memoizeByIdentity((item: Item) => listItemForms(item, 'en').map(normalizeText)),
  es: memoizeByIdentity((item: Item) => listItemForms(item, 'es').map(normalizeText)),
};

/** Returns `item`, then the others that have its prompt as their text or as an alternative. */
function listItemsWithSamePrompt(item: Item, allItems: readonly Item[], base: Language): Item[] {
  const promptKey = normalizeText(item[base]);
  const getNormalizedForms = NORMALIZED_FORM_GETTERS[base];
  const others = allItems.filter(
    (other) => other !== item && getNormalizedForms(other).includes(promptKey),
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

/** Returns each text that the comparison of `answer` involves. */
function listVariants({ full, withoutArticle }: ParsedAnswer): string[] {
  return full.variants.concat(withoutArticle.variants);
}

/** The answer of each variant, grouped by the variant's length. */
type LengthIndex = Map<number, { variant: string; answer: ParsedAnswer }[]>;

const lengthIndexCaches = {
  en: new WeakMap<readonly Item[], LengthIndex>(),
  es: new WeakMap<readonly Item[], LengthIndex>(),
};

function buildLengthIndex(allItems: readonly Item[], language: Language): LengthIndex {
  const index: LengthIndex = new Map();
  for (const answer of allItems.flatMap((item) => listItemForms(item, language)).map(parseAnswer)) {
    for (const variant of new Set(listVariants(answer))) {
      const entries = index.get(variant.length) ?? [];
      entries.push({ variant, answer });
      index.set(variant.length, entries);
    }
  }
  return index;
}

function getLengthIndex(allItems: readonly Item[], language: Language): LengthIndex {
  const index = lengthIndexCaches[language].get(allItems) ?? buildLengthIndex(allItems, language);
  lengthIndexCaches[language].set(allItems, index);
  return index;
}

function findAnswersWithinOneEdit(text: string, index: LengthIndex): ParsedAnswer[] {
  return [text.length - 1, text.length, text.length + 1]
    .flatMap((length) => index.get(length) ?? [])
    .filter(({ variant }) => isWithinOneEdit(text, variant))
    .map(({ answer }) => answer);
}

/**
 * Returns whether one tolerated typo separates an accepted answer from another item's answer, as
 * with "sprain" and "strain". The first call for `allItems` parses all of their answers.
 */
export function hasConfusableAnswer(
  item: Item,
  allItems: readonly Item[],
  languages: LanguagePair,
): boolean {
  const acceptedAnswers = listAcceptedAnswers(item, allItems, languages).map(parseAnswer);
  const index = getLengthIndex(allItems, languages.target);

  function isConfusable(answer: ParsedAnswer): boolean {
    return (
      acceptedAnswers.some(
        (accepted) => isWithinTolerance(answer, accepted) || isWithinTolerance(accepted, answer),
      ) && !acceptedAnswers.some((accepted) => isExactMatch(answer, accepted))
    );
  }

  return [...new Set(acceptedAnswers.flatMap(listVariants))].some((variant) =>
    findAnswersWithinOneEdit(variant, index).some(isConfusable),
  );
}
