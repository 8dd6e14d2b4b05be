import { isWithinOneEdit } from './editDistance';

/** A shorter term is one typo away from too many unrelated words. */
const MIN_TYPO_TERM_LENGTH = 4;
const MIN_TYPO_PREFIX_LENGTH = 5;

/** Returns whether swapping two adjacent characters of `first` gives `second`. */
function isTransposition(first: string, second: string): boolean {
  if (first.length !== second.length) {
    return false;
  }
  let index = 0;
  while (index < first.length && first[index] === second[index]) {
    index += 1;
  }
  return (
    first[index] === second[index + 1] &&
    first[index + 1] === second[index] &&
    first.slice(index + 2) === second.slice(index + 2)
  );
}

/** Allows one wrong, missing or extra character, or one swapped pair. */
export function isWithinOneTypo(term: string, text: string): boolean {
  return (
    term.length >= MIN_TYPO_TERM_LENGTH &&
    Math.abs(term.length - text.length) <= 1 &&
    (isWithinOneEdit(term, text) || isTransposition(term, text))
  );
}

/** The prefixes' three lengths cover an extra, a wrong or swapped, and a missing character. */
function isPrefixWithinOneTypo(term: string, word: string): boolean {
  return (
    term.length >= MIN_TYPO_PREFIX_LENGTH &&
    [-1, 0, 1].some((offset) => isWithinOneTypo(term, word.slice(0, term.length + offset)))
  );
}

/**
 * Returns a predicate for the words that `term` spells or starts, with at most one typo. It caches
 * its results, because most words occur in many items.
 */
export function createTypoMatcher(term: string): (word: string) => boolean {
  const resultsByWord = new Map<string, boolean>();
  return (word) => {
    let isMatch = resultsByWord.get(word);
    if (isMatch === undefined) {
      isMatch =
        word.startsWith(term) || isWithinOneTypo(term, word) || isPrefixWithinOneTypo(term, word);
      resultsByWord.set(word, isMatch);
    }
    return isMatch;
  };
}
