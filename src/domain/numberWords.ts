import { getElement } from './arrays';
import type { Language } from './language';

/** Zero to nineteen. */
const ENGLISH_WORDS = `zero one two three four five six seven eight nine ten eleven twelve thirteen
  fourteen fifteen sixteen seventeen eighteen nineteen`.split(/\s+/);
const ENGLISH_TENS = 'twenty thirty forty fifty sixty seventy eighty ninety'.split(' ');

/** Zero to twenty-nine. */
const SPANISH_WORDS = `cero uno dos tres cuatro cinco seis siete ocho nueve diez once doce trece
  catorce quince dieciséis diecisiete dieciocho diecinueve veinte veintiuno veintidós veintitrés
  veinticuatro veinticinco veintiséis veintisiete veintiocho veintinueve`.split(/\s+/);
const SPANISH_TENS = 'veinte treinta cuarenta cincuenta sesenta setenta ochenta noventa'.split(' ');

const NUMBER_WORDS = {
  en: { words: ENGLISH_WORDS, tens: ENGLISH_TENS, separator: '-' },
  es: { words: SPANISH_WORDS, tens: SPANISH_TENS, separator: ' y ' },
};

/** The word that has several readings: a count is "three and oh", and "uno" agrees with its noun. */
const AMBIGUOUS_WORDS = {
  en: { word: 'zero', readings: ['zero', 'oh'] },
  es: { word: 'uno', readings: ['uno', 'un', 'una'] },
};

/** `value` is an integer from 0 to 99. */
function spellNumber(value: number, language: Language): string {
  const { words, tens, separator } = NUMBER_WORDS[language];
  if (value < words.length) {
    return getElement(words, value);
  }
  const tensWord = getElement(tens, Math.floor(value / 10) - 2);
  return value % 10 === 0 ? tensWord : tensWord + separator + getElement(words, value % 10);
}

/** Returns each reading of `text` with its numbers from 0 to 99 written as words. */
export function listSpelledForms(text: string, language: Language): string[] {
  const { word, readings } = AMBIGUOUS_WORDS[language];
  return readings.map((reading) =>
    text.replace(/\b\d{1,2}\b/g, (digits) =>
      spellNumber(Number(digits), language).replace(word, reading),
    ),
  );
}
