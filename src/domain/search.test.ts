import fc from 'fast-check';

import { catalog } from '../../test/createTestRuntime';
import { createItem } from '../../test/factories';
import { LANGUAGES } from './language';
import { findMatchingAlternative, MAX_QUERY_LENGTH, searchItems } from './search';
import { createItemIndex, createNoteIndex } from './searchIndex';

const ITEMS = [
  createItem('trust', { en: 'Trust your fastball.', es: 'Confía en tu recta.', kind: 'phrase' }),
  createItem('fastball', { en: 'fastball', es: 'la recta', alternativesEn: ['heater'] }),
  createItem('goodBall', { en: 'Good ball!', es: '¡Buena bola!', kind: 'phrase' }),
  createItem('ballpark', { en: 'ballpark', es: 'el estadio', alternativesEs: ['el play'] }),
  createItem('ball', { en: 'ball', es: 'la pelota' }),
  createItem('sign', { en: 'sign', es: 'la seña' }),
  createItem('homeRun', { en: 'home run', es: 'el jonrón' }),
];

function runSearch(query: string, notes: Record<string, string> = {}) {
  return searchItems(query, createItemIndex(ITEMS), createNoteIndex(notes));
}

function findIds(query: string, notes?: Record<string, string>) {
  const result = runSearch(query, notes);
  return 'items' in result ? result.items.map((item) => item.id) : [];
}

describe('matching', () => {
  it.each([
    ['English text', 'sign', 'sign'],
    ['Spanish text', 'pelota', 'ball'],
    ['an English alternative', 'heater', 'fastball'],
    ['a Spanish alternative', 'play', 'ballpark'],
    ['text in another case', 'JONRÓN', 'homeRun'],
    ['text without its accent', 'sena', 'sign'],
    ['text with a decomposed accent', 'jonro\u0301n', 'homeRun'],
    ['text with another article', 'una pelota', 'ball'],
    ['words in another order', 'recta confia', 'trust'],
  ])('finds %s', (_, query, expectedId) => {
    expect(findIds(query)).toEqual([expectedId]);
  });

  it('matches a two-letter query only at the start of a word', () => {
    expect(findIds('es')).toEqual(['ballpark']);
    expect(findIds('ll')).toEqual([]);
  });

  it('reports notFound for an unknown word', () => {
    expect(runSearch('touchdown')).toEqual({ status: 'notFound' });
  });

  it('reports blank for whitespace', () => {
    expect(runSearch(' \n')).toEqual({ status: 'blank' });
  });

  it('refuses only a query above MAX_QUERY_LENGTH', () => {
    expect(runSearch('x'.repeat(MAX_QUERY_LENGTH)).status).toBe('notFound');
    expect(runSearch('x'.repeat(MAX_QUERY_LENGTH + 1)).status).toBe('tooLong');
  });
});

describe('ranking', () => {
  it('orders exact, prefix, word and substring matches', () => {
    expect(findIds('ball')).toEqual(['ball', 'ballpark', 'goodBall', 'fastball', 'trust']);
  });

  it('puts a word before a phrase of the same rank', () => {
    expect(findIds('stbal')).toEqual(['fastball', 'trust']);
  });

  it('puts a match in a note after a match in the text', () => {
    expect(findIds('pelota', { trust: 'pelota' })).toEqual(['ball', 'trust']);
  });
});

describe('typos', () => {
  it.each([
    ['a wrong letter', 'fastbell'],
    ['a missing letter', 'fatball'],
    ['an extra letter', 'fasstball'],
    ['a swapped pair', 'fsatball'],
    ['a swapped first pair', 'afstball'],
    ['a typo in an unfinished word', 'fsatb'],
  ])('tolerates %s', (_, query) => {
    expect(findIds(query)).toEqual(['fastball', 'trust']);
  });

  it('tolerates a typo in one of several words', () => {
    expect(findIds('tu retca')).toEqual(['trust']);
  });

  it('tolerates a missing space', () => {
    expect(findIds('homerun')).toEqual(['homeRun']);
  });

  it('reports corrected matches as approximate', () => {
    expect(runSearch('peolta').status).toBe('approximate');
  });

  it('corrects no word with two typos', () => {
    expect(findIds('pwlpta')).toEqual([]);
  });

  it('corrects no term of three letters', () => {
    expect(findIds('rum')).toEqual([]);
  });

  it('adds no corrected matches to a direct match', () => {
    expect(findIds('bola', { sign: 'bota' })).toEqual(['goodBall']);
  });
});

describe('notes', () => {
  it.each([
    ['a word without its accent', 'Tell Ramírez', 'ramirez'],
    ['a word with a typo', 'Tell Ramírez', 'ramriez'],
    ['a time', 'Bullpen at 3:00', '3:00'],
    ['an emoji', 'Good one 🔥', '🔥'],
    ['an emoji with a variation selector', 'Good one ⚾', '⚾\uFE0F'],
    ['punctuation', 'Ask again (?!)', '(?!'],
  ])('finds a note by %s', (_, note, query) => {
    expect(findIds(query, { sign: note, ball: 'Other' })).toEqual(['sign']);
  });

  it.each(['.*', '[', '\\', '$&', '^'])('treats %s as text', (query) => {
    expect(findIds(query, { sign: `a ${query} b`, ball: 'Other' })).toEqual(['sign']);
  });

  it('ignores the note of an unknown item', () => {
    expect(findIds('🔥', { removedItem: '🔥' })).toEqual([]);
  });
});

describe('findMatchingAlternative', () => {
  const item = createItem('curveball', { en: 'curveball', alternativesEn: ['curve', 'hammer'] });

  it.each(['hamm', 'hamemr'])('returns the alternative that "%s" matches', (query) => {
    expect(findMatchingAlternative(query, item)).toBe('hammer');
  });

  it('returns undefined when the item’s own text matches', () => {
    expect(findMatchingAlternative('curve', item)).toBeUndefined();
  });
});

describe('the bundled items', () => {
  const itemIndex = createItemIndex(catalog.items);

  it('are found by their whole text in either language', () => {
    const unmatched = itemIndex.filter((entry) =>
      LANGUAGES.some(
        (language) => searchItems(entry.item[language], [entry], new Map()).status !== 'found',
      ),
    );

    expect(unmatched).toEqual([]);
  });

  it('are returned at most once for any query', () => {
    const queries = fc.oneof(fc.string(), fc.string({ unit: 'binary' }));

    fc.assert(
      fc.property(queries, (query) => {
        const result = searchItems(query, itemIndex, new Map());
        const items = 'items' in result ? result.items : [];
        expect(new Set(items).size).toBe(items.length);
      }),
      { seed: 1 },
    );
  });
});
