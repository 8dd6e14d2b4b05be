import { getDefaultDirection } from './language';

it.each([
  ['es', 'es_to_en'],
  ['es-DO', 'es_to_en'],
  ['es_MX', 'es_to_en'],
  ['en-US', 'en_to_es'],
  ['fr-HT', 'en_to_es'],
  ['esu', 'en_to_es'],
])('preselects for the device locale %s the direction %s', (locale, direction) => {
  expect(getDefaultDirection(locale)).toBe(direction);
});
