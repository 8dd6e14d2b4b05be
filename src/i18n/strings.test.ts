import * as stringGroups from './strings';

function flattenStrings(value: unknown, key: string): [string, string][] {
  if (typeof value === 'string') {
    return [[key, value]];
  }
  return Object.entries(value as object).flatMap(([name, child]) =>
    flattenStrings(child, `${key}.${name}`),
  );
}

function listStrings(language: 'en' | 'es') {
  return new Map(
    Object.entries(stringGroups).flatMap(([name, group]) => flattenStrings(group[language], name)),
  );
}

const english = listStrings('en');
const spanish = listStrings('es');
const PLACEHOLDER = /\{\{(\w+)[^}]*\}\}/g;

/** Abbreviations and baseball terms that Spanish writes as English does. */
const SHARED_WORDS = ['XP', 'MX', 'min', 'Triple A', 'ES', 'Strikes', 'Outs'];

function listPlaceholders(text = '') {
  return [...text.matchAll(PLACEHOLDER)].map(([, name]) => name).sort();
}

it('has the same keys in both languages', () => {
  expect([...spanish.keys()].sort()).toEqual([...english.keys()].sort());
});

it('has no empty string', () => {
  expect([...english, ...spanish].filter(([, text]) => text.trim() === '')).toEqual([]);
});

it('uses the same placeholders in both languages', () => {
  const mismatches = [...english].filter(
    ([key, text]) => String(listPlaceholders(text)) !== String(listPlaceholders(spanish.get(key))),
  );

  expect(mismatches).toEqual([]);
});

it('leaves no English string untranslated', () => {
  const untranslated = [...english].filter(([key, text]) => {
    const ownText = SHARED_WORDS.reduce(
      (rest, word) => rest.replaceAll(word, ''),
      text.replace(PLACEHOLDER, ''),
    );
    return spanish.get(key) === text && /\p{L}{2}/u.test(ownText);
  });

  expect(untranslated).toEqual([]);
});
