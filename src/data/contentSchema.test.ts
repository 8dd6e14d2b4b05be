import { readdirSync } from 'node:fs';
import path from 'node:path';
import { z } from 'zod';
import { bundledContent } from './bundledContent';

const text = z
  .string()
  .min(1)
  .refine((value) => !/^\s|\s$|\s\s/.test(value), 'has leading, trailing or repeated whitespace')
  .refine((value) => value === value.normalize('NFC'), 'is not in Unicode form NFC');
const usageNote = text.refine(
  (value) => value.split('*').length % 2 === 1,
  'has an unpaired asterisk',
);
const id = z.string().regex(/^[a-z][a-z0-9]*(_[a-z0-9]+)*$/);
const speaker = z.enum(['coach', 'player', 'teammate', 'trainer', 'umpire', 'reporter', 'clerk']);
const bilingualText = { en: text, es: text };
const title = { titleEn: text, titleEs: text };
const setting = { settingEn: text, settingEs: text };
const summary = { summaryEn: text, summaryEs: text };

const categorySchema = z.strictObject({
  id,
  nameEn: text,
  nameEs: text,
  order: z.int(),
  isLifeCurriculum: z.boolean(),
});

const itemSchema = z.strictObject({
  id,
  ...bilingualText,
  dialect: z.enum(['DR', 'MX', 'neutral']),
  kind: z.enum(['word', 'phrase']),
  alternativesEn: z.array(text).min(1).optional(),
  alternativesEs: z.array(text).min(1).optional(),
  usageNoteEn: usageNote.optional(),
  usageNoteEs: usageNote.optional(),
});

const dialogueSchema = z.strictObject({
  id: id.startsWith('dialogue_'),
  ...title,
  ...setting,
  lines: z
    .array(z.strictObject({ speaker, ...bilingualText }))
    .min(6)
    .max(8),
});

const replySchema = z.discriminatedUnion('correct', [
  z.strictObject({
    textEn: text,
    textEs: text,
    correct: z.literal(true),
    nextNodeId: id.nullable(),
  }),
  z.strictObject({
    textEn: text,
    textEs: text,
    correct: z.literal(false),
    nextNodeId: z.null(),
    correctionEn: text,
    correctionEs: text,
  }),
]);

const episodeNodeSchema = z
  .strictObject({
    id,
    sceneEn: text.optional(),
    sceneEs: text.optional(),
    coachEn: text,
    coachEs: text,
    replies: z.array(replySchema).min(2).max(3),
  })
  .refine((node) => Boolean(node.sceneEn) === Boolean(node.sceneEs), 'has a scene in one language');

const episodeSchema = z.strictObject({
  id: id.startsWith('episode_'),
  order: z.int(),
  ...title,
  ...setting,
  epilogueEn: text,
  epilogueEs: text,
  nodes: z.array(episodeNodeSchema).min(8),
});

const lifeQuestionSchema = z
  .strictObject({
    promptEn: text,
    promptEs: text,
    options: z.array(z.strictObject(bilingualText)).min(2).max(4),
    correctIndex: z.int().nonnegative(),
    explanationEn: text,
    explanationEs: text,
  })
  .refine((question) => question.correctIndex < question.options.length, 'has no correct option');

const lifeTopicSchema = z.strictObject({
  id: id.startsWith('life_'),
  order: z.int(),
  ...title,
  ...summary,
  sections: z
    .array(z.strictObject({ id, ...title, bodyEn: text, bodyEs: text }))
    .min(4)
    .max(5),
  checklist: z.array(z.strictObject(bilingualText)).min(1).optional(),
  phraseItemIds: z.array(id).min(6),
  questions: z.array(lifeQuestionSchema).length(5),
});

const situationSchema = z.strictObject({
  id: id.startsWith('situation_'),
  ...title,
  ...summary,
  lines: z
    .array(z.strictObject({ itemId: id, speaker }))
    .min(8)
    .max(12),
});

const announcementSchema = z.strictObject({ id, ...bilingualText });

describe('content schema', () => {
  it.each([
    ['category', categorySchema, bundledContent.categories],
    ['item', itemSchema, Object.values(bundledContent.itemsByCategory).flat()],
    ['dialogue', dialogueSchema, Object.values(bundledContent.dialoguesByCategory).flat()],
    ['episode', episodeSchema, bundledContent.episodes],
    ['life topic', lifeTopicSchema, bundledContent.lifeTopics],
    ['situation', situationSchema, bundledContent.situations],
    ['announcement', announcementSchema, bundledContent.announcements],
  ])('accepts every %s', (_name, schema, entries) => {
    const errors = entries.flatMap((entry) => {
      const { error } = schema.safeParse(entry);
      return error ? [`${entry.id}: ${z.prettifyError(error)}`] : [];
    });

    expect(errors).toEqual([]);
  });
});

describe('content indexes', () => {
  it.each([
    ['items', Object.keys(bundledContent.itemsByCategory)],
    ['dialogues', Object.keys(bundledContent.dialoguesByCategory)],
    ['episodes', bundledContent.episodes.map((episode) => episode.id)],
    ['lifeTopics', bundledContent.lifeTopics.map((topic) => topic.id)],
  ])('bundle every JSON file in %s/ under its file name', (directory, bundledIds) => {
    const fileIds = readdirSync(path.join(__dirname, directory))
      .filter((file) => file.endsWith('.json'))
      .map((file) => path.basename(file, '.json'));

    expect(new Set(bundledIds)).toEqual(new Set(fileIds));
  });
});
