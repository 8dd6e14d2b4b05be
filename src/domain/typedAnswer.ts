import { isWithinOneEdit } from './editDistance';
import { LANGUAGES } from './language';
import { listSpelledForms } from './numberWords';
import { normalizeText, removeLeadingArticle } from './text';

/** Longer input is wrong without being normalized. */
export const MAX_TYPED_ANSWER_LENGTH = 100;
const MIN_TYPO_TOLERANT_LENGTH = 6;

/** Applied in order. The apostrophe is optional where the word is unmistakable without it. */
const CONTRACTIONS: readonly [RegExp, string][] = [
  [/\bi'?m\b/g, 'i am'],
  [/\blet'?s\b/g, 'let us'],
  [/\bcan(?:'?t|not)\b/g, 'can not'],
  [/\bwon'?t\b/g, 'will not'],
  [/\b(do|does|did|is|are|was|were|has|have|had|could|should|would)n'?t\b/g, '$1 not'],
  [/'re\b/g, ' are'],
  [/'ve\b/g, ' have'],
  [/'ll\b/g, ' will'],
];

/** `'s` and `'d` each have several long forms. */
const AMBIGUOUS_EXPANSIONS = [
  { s: ' is', d: ' would' },
  { s: ' has', d: ' had' },
  { s: ' is', d: ' did' },
];

/** Most texts have no contraction, and one test is much cheaper than every replacement. */
const ANY_CONTRACTION = new RegExp(
  ["'", ...CONTRACTIONS.map(([contraction]) => contraction.source)].join('|'),
);

interface ComparisonForm {
  /** The normalized text, and its spellings with the English contractions written out. */
  variants: string[];
  allowsTypo: boolean;
}

export interface ParsedAnswer {
  full: ComparisonForm;
  withoutArticle: ComparisonForm;
}

function listLongForms(text: string): string[] {
  const contracted = text.toLowerCase().replace(/[’‘´ʼ`]/g, "'");
  if (!ANY_CONTRACTION.test(contracted)) {
    return [];
  }
  const expanded = CONTRACTIONS.reduce(
    (result, [contraction, longForm]) => result.replace(contraction, longForm),
    contracted,
  );
  const longForms = AMBIGUOUS_EXPANSIONS.map(({ s, d }) =>
    expanded.replace(/'s\b/g, s).replace(/'d\b/g, d),
  );
  return [...new Set(longForms)];
}

function createComparisonForm(normalizedText: string, longForms: string[]): ComparisonForm {
  return {
    variants: [normalizedText, ...longForms],
    allowsTypo: normalizedText.length >= MIN_TYPO_TOLERANT_LENGTH,
  };
}

export function parseAnswer(text: string): ParsedAnswer {
  const normalizedText = normalizeText(text);
  const longForms = listLongForms(text).map(normalizeText);
  return {
    full: createComparisonForm(normalizedText, longForms),
    withoutArticle: createComparisonForm(
      removeLeadingArticle(normalizedText),
      longForms.map(removeLeadingArticle),
    ),
  };
}

function areFormsEqual(input: ComparisonForm, expected: ComparisonForm): boolean {
  return input.variants.some((variant) => expected.variants.includes(variant));
}

function isTypoOf(input: ComparisonForm, expected: ComparisonForm): boolean {
  return (
    expected.allowsTypo &&
    input.variants.some((first) =>
      expected.variants.some((second) => isWithinOneEdit(first, second)),
    )
  );
}

export function isExactMatch(input: ParsedAnswer, expected: ParsedAnswer): boolean {
  return (
    areFormsEqual(input.full, expected.full) ||
    areFormsEqual(input.withoutArticle, expected.withoutArticle)
  );
}

export function isWithinTolerance(input: ParsedAnswer, expected: ParsedAnswer): boolean {
  return (
    isTypoOf(input.full, expected.full) || isTypoOf(input.withoutArticle, expected.withoutArticle)
  );
}

/** Returns whether `input` has no letter and no digit. */
export function isTypedAnswerBlank(input: string): boolean {
  return !/[\p{L}\p{N}]/u.test(input);
}

/**
 * Returns the accepted answer that `input` matches, preferring an exact match to a typo. Digits in
 * `input` also stand for their number words, in either language.
 */
export function findMatchingAnswer(
  input: string,
  acceptedAnswers: readonly string[],
): string | undefined {
  if (input.length > MAX_TYPED_ANSWER_LENGTH || isTypedAnswerBlank(input)) {
    return undefined;
  }
  const spelledForms = LANGUAGES.flatMap((language) => listSpelledForms(input, language));
  const readings = [...new Set([input, ...spelledForms])].map(parseAnswer);

  function findAnswer(isMatch: typeof isExactMatch): string | undefined {
    return acceptedAnswers.find((answer) => {
      const expected = parseAnswer(answer);
      return readings.some((reading) => isMatch(reading, expected));
    });
  }

  return findAnswer(isExactMatch) ?? findAnswer(isWithinTolerance);
}

export function isTypedAnswerCorrect(input: string, acceptedAnswers: readonly string[]): boolean {
  return findMatchingAnswer(input, acceptedAnswers) !== undefined;
}
