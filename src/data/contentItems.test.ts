import { findDuplicates } from '../../test/findDuplicates';
import type { Item } from '../domain/content';
import { LANGUAGES } from '../domain/language';
import { buildQuestion, isAskable, listItemForms, OPTION_COUNT } from '../domain/questions';
import { normalizeText } from '../domain/text';
import { bundledContent } from './bundledContent';
import { createCatalog } from './catalog';

const { items } = createCatalog(bundledContent);

function listItemIds(isMatch: (item: Item) => boolean): string[] {
  return items.filter(isMatch).map((item) => item.id);
}

/** Unlike `normalizeText`, keeps the accents that distinguish words such as "sí" and "si". */
function removeCaseAndPunctuation(text: string): string {
  return text.toLowerCase().replace(/[¿?¡!.,]/g, '');
}

describe('items', () => {
  it('have ids that start with the category id', () => {
    expect(listItemIds((item) => !item.id.startsWith(`${item.categoryId}_`))).toEqual([]);
  });

  it('do not share a Spanish text', () => {
    expect(findDuplicates(items.map((item) => removeCaseAndPunctuation(item.es)))).toEqual([]);
  });

  it('do not share an English text within a dialect', () => {
    const keys = items.map((item) => `${item.dialect}: ${removeCaseAndPunctuation(item.en)}`);

    expect(findDuplicates(keys)).toEqual([]);
  });

  it.each(LANGUAGES)('have no slash or parenthesis in any %s form', (language) => {
    expect(listItemIds((item) => /[/()]/.test(listItemForms(item, language).join()))).toEqual([]);
  });

  it.each(LANGUAGES)('do not repeat a form among their %s alternatives', (language) => {
    expect(items.flatMap((item) => findDuplicates(listItemForms(item, language)))).toEqual([]);
  });

  it.each(['DR', 'MX'])('include at least 80 tagged %s', (dialect) => {
    expect(listItemIds((item) => item.dialect === dialect).length).toBeGreaterThanOrEqual(80);
  });

  it('have a usage note for English speakers when tagged with a dialect', () => {
    expect(listItemIds((item) => item.dialect !== 'neutral' && !item.usageNoteEn)).toEqual([]);
  });
});

// The constant random values draw the distractors from different parts of each category.
describe.each([0, 0.5, 0.99])('questions built with the random value %d', (randomValue) => {
  const questions = items
    .filter(isAskable)
    .map((item) => buildQuestion(item, items, () => randomValue));

  it.each(LANGUAGES)('have four distinct %s options', (language) => {
    const invalidQuestions = questions.filter(
      ({ options }) =>
        new Set(options.map((option) => normalizeText(option[language]))).size !== OPTION_COUNT,
    );

    expect(invalidQuestions.map((question) => question.item.id)).toEqual([]);
  });

  it.each(LANGUAGES)('have exactly one option that shares an %s form with the item', (language) => {
    const invalidQuestions = questions.filter(({ item, options }) => {
      const acceptedForms = listItemForms(item, language).map(normalizeText);
      const validOptions = options.filter((option) =>
        listItemForms(option, language).some((form) => acceptedForms.includes(normalizeText(form))),
      );
      return validOptions.length !== 1;
    });

    expect(invalidQuestions.map((question) => question.item.id)).toEqual([]);
  });
});
