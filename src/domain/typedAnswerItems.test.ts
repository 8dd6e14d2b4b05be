import { createItem } from '../../test/factories';
import { getLanguagePair } from './language';
import { hasConfusableAnswer, listAcceptedAnswers } from './typedAnswerItems';

const TO_SPANISH = getLanguagePair('en_to_es');
const TO_ENGLISH = getLanguagePair('es_to_en');

const dominican = createItem('dr', {
  en: 'T-shirt',
  es: 'el poloché',
  alternativesEs: ['el polo'],
});
const mexican = createItem('mx', { en: 'T-shirt', es: 'la playera' });

it('accepts the alternatives, and the answers of other dialects with the same prompt', () => {
  const items = [mexican, dominican, createItem('other')];

  expect(listAcceptedAnswers(dominican, items, TO_SPANISH)).toEqual([
    'el poloché',
    'el polo',
    'la playera',
  ]);
});

it('accepts the answer of an item that lists the prompt as an alternative', () => {
  const baseHit = createItem('baseHit', { en: 'base hit', es: 'el hit' });
  const single = createItem('single', {
    en: 'single',
    es: 'el sencillo',
    alternativesEn: ['base hit'],
  });

  expect(listAcceptedAnswers(baseHit, [baseHit, single], TO_SPANISH)).toEqual([
    'el hit',
    'el sencillo',
  ]);
});

it.each([
  ['slide', 'slider', true],
  ['sprain', 'strain', true],
  ['bat', 'bag', false],
  ['glove', 'glove', false],
])('finds %j and %j confusable: %s', (firstAnswer, secondAnswer, expected) => {
  const items = [
    createItem('first', { en: firstAnswer }),
    createItem('second', { en: secondAnswer }),
  ];

  const results = items.map((item) => hasConfusableAnswer(item, items, TO_ENGLISH));

  expect(results).toEqual([expected, expected]);
});

it('does not confuse an answer with its own alternative', () => {
  const item = createItem('pitcher', { es: 'el pícher', alternativesEs: ['el pitcher'] });

  expect(hasConfusableAnswer(item, [item], TO_SPANISH)).toBe(false);
});
