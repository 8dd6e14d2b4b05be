import type { Language } from '../../src/domain/language';
import englishDictionary from './pronunciations/en.json';
import spanishDictionary from './pronunciations/es.json';

/**
 * Maps a word or phrase to a spelling that the voice reads correctly. A lowercase key matches in
 * any case; a key with a capital letter matches only as written (`ERA`, but not `era`).
 */
export type PronunciationDictionary = Record<string, string>;

export type Respeller = (text: string) => string;

function escapeRegExp(text: string): string {
  return text.replace(/[.*+?^${}()|[\]\\]/g, '\\$&');
}

function createKeyPattern(key: string): string {
  const pattern = escapeRegExp(key);
  const isCaseSensitive = key !== key.toLowerCase();
  return isCaseSensitive
    ? pattern
    : pattern.replace(/\p{L}/gu, (letter) => `[${letter}${letter.toUpperCase()}]`);
}

function capitalizeText(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

/** Creates a function that replaces whole words in one pass, preferring the longest key. */
export function createRespeller(dictionary: PronunciationDictionary): Respeller {
  const respellings = new Map(Object.entries(dictionary));
  const keyPatterns = [...respellings.keys()]
    .sort((first, second) => second.length - first.length)
    .map(createKeyPattern);
  const wordPattern = new RegExp(
    `(?<![\\p{L}\\p{N}])(?:${keyPatterns.join('|')})(?![\\p{L}\\p{N}])`,
    'gu',
  );

  return (text) =>
    text.replace(wordPattern, (match) => {
      const respelling = respellings.get(match) ?? respellings.get(match.toLowerCase()) ?? match;
      // RHVoice detects the start of a sentence by its capital letter.
      return /^\p{Lu}/u.test(match) ? capitalizeText(respelling) : respelling;
    });
}

const RESPELLERS: Record<Language, Respeller> = {
  en: createRespeller(englishDictionary),
  es: createRespeller(spanishDictionary),
};

export function applyPronunciations(text: string, language: Language): string {
  return RESPELLERS[language](text);
}
