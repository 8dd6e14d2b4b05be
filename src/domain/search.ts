import type { Item } from './content';
import { getLocalized, LANGUAGES } from './language';
import {
  type IndexedItem,
  type IndexedText,
  type ItemIndex,
  type NoteIndex,
  toLiteralText,
} from './searchIndex';
import { createTypoMatcher, isWithinOneTypo } from './searchTypos';
import { normalizeText, toComparisonKey } from './text';

/** In UTF-16 code units. Every item's text is shorter. */
export const MAX_QUERY_LENGTH = 100;
/** A shorter query matches only at the start of a word. */
const MIN_SUBSTRING_LENGTH = 3;

export type SearchResult =
  | { status: 'blank' | 'tooLong' | 'notFound' }
  /** `approximate`: nothing matches as typed, and `items` match with a typo corrected. */
  | { status: 'found' | 'approximate'; items: Item[] };

type Matcher = (entry: IndexedItem) => boolean;

/** Orders the matching items by the first matcher that they pass, then words before phrases. */
function rankItems(itemIndex: ItemIndex, matchers: readonly Matcher[]): Item[] {
  const buckets = matchers.map((): Record<Item['kind'], Item[]> => ({ word: [], phrase: [] }));
  for (const entry of itemIndex) {
    const rank = matchers.findIndex((isMatch) => isMatch(entry));
    if (rank !== -1) {
      buckets[rank]?.[entry.item.kind].push(entry.item);
    }
  }
  return buckets.flatMap(({ word, phrase }) => word.concat(phrase));
}

function containsAll(indexed: IndexedText | undefined, fragments: readonly string[]): boolean {
  return indexed !== undefined && fragments.every((fragment) => indexed.text.includes(fragment));
}

function rankDirectMatches(queryKey: string, itemIndex: ItemIndex, noteIndex: NoteIndex): Item[] {
  const terms = queryKey.split(' ');
  const wordStarts = terms.map((term) => ` ${term}`);
  const fragments = queryKey.length >= MIN_SUBSTRING_LENGTH ? terms : wordStarts;
  const isInNote: Matcher = ({ item }) => containsAll(noteIndex.get(item.id), fragments);
  const isInItem: Matcher = (entry) => containsAll(entry, fragments);
  // The first three ranks imply `isInItem`, so only the matching items are ranked.
  const matches = itemIndex.filter((entry) => isInItem(entry) || isInNote(entry));
  return rankItems(matches, [
    ({ keys }) => keys.includes(queryKey),
    ({ keys }) => keys.some((key) => key.startsWith(queryKey)),
    (entry) => containsAll(entry, wordStarts),
    isInNote,
    isInItem,
  ]);
}

function createApproximateMatchers(queryKey: string, noteIndex: NoteIndex): Matcher[] {
  const typoMatchers = queryKey.split(' ').map(createTypoMatcher);

  function hasAllTerms(indexed: IndexedText | undefined): boolean {
    return indexed !== undefined && typoMatchers.every((isMatch) => indexed.words.some(isMatch));
  }

  return [
    ({ keys }) => keys.some((key) => isWithinOneTypo(queryKey, key)),
    hasAllTerms,
    ({ item }) => hasAllTerms(noteIndex.get(item.id)),
  ];
}

function createLiteralMatcher(literalQuery: string, noteIndex: NoteIndex): Matcher {
  return ({ item }) => noteIndex.get(item.id)?.literalText.includes(literalQuery) ?? false;
}

/** Searches both languages, the alternatives and the notes, in at most two passes over the items. */
export function searchItems(
  query: string,
  itemIndex: ItemIndex,
  noteIndex: NoteIndex,
): SearchResult {
  if (query.length > MAX_QUERY_LENGTH) {
    return { status: 'tooLong' };
  }
  const literalQuery = toLiteralText(query);
  if (literalQuery === '') {
    return { status: 'blank' };
  }

  function createResult(status: 'found' | 'approximate', items: Item[]): SearchResult {
    return items.length > 0 ? { status, items } : { status: 'notFound' };
  }

  const queryKey = toComparisonKey(query);
  // Normalization leaves nothing of a query that has only emoji and punctuation.
  if (queryKey === '') {
    return createResult(
      'found',
      rankItems(itemIndex, [createLiteralMatcher(literalQuery, noteIndex)]),
    );
  }
  const directResult = createResult('found', rankDirectMatches(queryKey, itemIndex, noteIndex));
  return directResult.status === 'found'
    ? directResult
    : createResult(
        'approximate',
        rankItems(itemIndex, createApproximateMatchers(queryKey, noteIndex)),
      );
}

/** Returns the alternative that explains why `query` found `item`, unless its own texts do. */
export function findMatchingAlternative(query: string, item: Item): string | undefined {
  const terms = toComparisonKey(query).split(' ');

  function containsTerms(text: string): boolean {
    const words = normalizeText(text).split(' ');
    return terms.every(
      (term) => words.some((word) => word.includes(term)) || words.some(createTypoMatcher(term)),
    );
  }

  if (LANGUAGES.some((language) => containsTerms(item[language]))) {
    return undefined;
  }
  return LANGUAGES.flatMap((language) => getLocalized(item, 'alternatives', language) ?? []).find(
    containsTerms,
  );
}
