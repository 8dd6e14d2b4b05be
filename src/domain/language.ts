export const LANGUAGES = ['en', 'es'] as const;
export type Language = (typeof LANGUAGES)[number];

export const DIRECTIONS = ['en_to_es', 'es_to_en'] as const;
export type Direction = (typeof DIRECTIONS)[number];

export interface LanguagePair {
  /** The language of prompts and of the interface. */
  base: Language;
  /** The language being learned. */
  target: Language;
}

const LANGUAGE_PAIRS: Record<Direction, LanguagePair> = {
  en_to_es: { base: 'en', target: 'es' },
  es_to_en: { base: 'es', target: 'en' },
};

/** The locales that format numbers and dates. Both write one thousand as 1,000. */
export const LOCALES: Record<Language, string> = { en: 'en-US', es: 'es-MX' };

export function getLanguagePair(direction: Direction): LanguagePair {
  return LANGUAGE_PAIRS[direction];
}

export function getDefaultDirection(deviceLocale: string): Direction {
  return /^es([-_]|$)/i.test(deviceLocale) ? 'es_to_en' : 'en_to_es';
}

/** `getLocalized(category, 'name', 'es')` returns `category.nameEs`. */
export function getLocalized<
  Field extends string,
  Source extends Partial<Record<`${Field}En` | `${Field}Es`, unknown>>,
>(source: Source, field: Field, language: Language): Source[`${Field}En`] | Source[`${Field}Es`] {
  return language === 'en' ? source[`${field}En`] : source[`${field}Es`];
}
