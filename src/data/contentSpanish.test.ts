import { listItemForms } from '../domain/questions';
import { bundledContent } from './bundledContent';
import { createCatalog } from './catalog';

function createWordPattern(alternatives: string): RegExp {
  return new RegExp(`(?<!\\p{L})(?:${alternatives})(?!\\p{L})`, 'iu');
}

/** Vulgar or insulting in Mexico, the Dominican Republic or both. */
const FORBIDDEN_WORDS = createWordPattern(
  '(?:chaqueta|pinche|cuero|pato|pájaro|palomo|bicho)s?|rap(?:ar|ando|ó)|cabr[oó]n(?:a|as|es)?',
);
/** Ordinary in the Dominican Republic and sexual in Mexico. */
const COGER_FORMS = createWordPattern('c[oó]g[eií]\\p{L}*|c[oó]j[ao](?:n|s|mos)?(?:l[aeo]s?)?');
const RECOGNITION_ONLY_WORDS = createWordPattern('güey|wey|vainas?');
const MISLEADING_WORDS = createWordPattern('guap[oa]s?|ahorita|molestias?');

const { items, dialogues, episodes, lifeTopics } = createCatalog(bundledContent);

const itemTexts = items.flatMap((item) => listItemForms(item, 'es'));
const dialogueTexts = dialogues.flatMap(({ lines }) => lines.map((line) => line.es));
const episodeTexts = episodes
  .flatMap((episode) => episode.nodes)
  .flatMap((node) => [node.coachEs, ...node.replies.map((reply) => reply.textEs)]);
const lifeTopicTexts = lifeTopics.flatMap(({ sections }) => sections.map(({ bodyEs }) => bodyEs));
const textsWithoutUsageNotes = [...dialogueTexts, ...episodeTexts, ...lifeTopicTexts];
const allTexts = [...itemTexts, ...textsWithoutUsageNotes];

describe('Spanish text', () => {
  it.each([
    ['¿', '?'],
    ['¡', '!'],
  ])('has a %s for each %s', (openingMark, closingMark) => {
    const invalidTexts = allTexts.filter(
      (text) => text.split(openingMark).length !== text.split(closingMark).length,
    );

    expect(invalidTexts).toEqual([]);
  });

  it('has no word that is vulgar in either country', () => {
    expect(allTexts.filter((text) => FORBIDDEN_WORDS.test(text))).toEqual([]);
  });

  it('uses coger, güey and vaina only in items', () => {
    const invalidTexts = textsWithoutUsageNotes.filter(
      (text) => COGER_FORMS.test(text) || RECOGNITION_ONLY_WORDS.test(text),
    );

    expect(invalidTexts).toEqual([]);
  });

  it('uses coger only in items tagged DR', () => {
    const invalidItems = items.filter(
      (item) => item.dialect !== 'DR' && COGER_FORMS.test(listItemForms(item, 'es').join(' ')),
    );

    expect(invalidItems).toEqual([]);
  });

  it.each([
    ['coger', COGER_FORMS],
    ['güey or vaina', RECOGNITION_ONLY_WORDS],
    ['guapo, ahorita or molestia', MISLEADING_WORDS],
  ])('has a usage note on each item that teaches %s', (_words, pattern) => {
    expect(items.filter((item) => pattern.test(item.es) && !item.usageNoteEn)).toEqual([]);
  });
});
