import type { Language } from '../../src/domain/language';

/** Text that is synthesized in one run. */
export interface Segment {
  text: string;
  hasFinalRise: boolean;
}

const CONJUNCTION = '(?:(?:and|but|so|then) )?';
const WH_CLAUSE = new RegExp(
  `^${CONJUNCTION}(?:(?:at|by|for|from|in|like|on|since|to|until|with) )?` +
    '(?:how|what|when|where|which|who|whose|why)\\b',
  'i',
);
const AUXILIARY_CLAUSE = new RegExp(
  `^${CONJUNCTION}(?:am|are|can|could|did|do|does|has|have|is|may|should|was|were|will|would)` +
    "(?:n't)?\\b",
  'i',
);

/** Returns whether the last sentence of English `text` is a question answered by yes or no. */
export function endsInYesNoQuestion(text: string): boolean {
  const sentence = text.split(/(?<=[.!?:])\s+/).at(-1) ?? '';
  const offersAlternatives = /\bor\b/.test(sentence);
  if (!sentence.endsWith('?') || offersAlternatives) {
    return false;
  }
  const interrogativeClause = sentence
    .split(/,\s+/)
    .filter((clause) => WH_CLAUSE.test(clause) || AUXILIARY_CLAUSE.test(clause))
    .at(-1);
  // A question with neither form is elliptical, such as "Ready?", and rises too.
  return interrogativeClause === undefined || !WH_CLAUSE.test(interrogativeClause);
}

/**
 * Splits English text after each question, so that a rise can be added to the end of a segment.
 * The Spanish voice intones questions itself.
 */
export function splitIntoSegments(text: string, language: Language): Segment[] {
  if (language === 'es') {
    return [{ text, hasFinalRise: false }];
  }
  return text
    .split(/(?<=\?)\s+/)
    .map((segmentText) => ({ text: segmentText, hasFinalRise: endsInYesNoQuestion(segmentText) }));
}
