import { z } from 'zod';

import type { LocalMonth } from '../domain/dates';
import { DIRECTIONS } from '../domain/language';
import { RANKS } from '../domain/levels';
import { MAX_BOX } from '../domain/mastery';
import {
  APPEARANCES,
  AUDIO_RATES,
  DERBY_MODES,
  DRIVING_LENGTHS_MINUTES,
} from '../domain/preferences';
import { SESSION_TYPES } from '../domain/xp';

export const SCHEMA_VERSION = 1;

const countSchema = z.int().nonnegative();
const instantSchema = z.iso.datetime();
const monthsSchema = z.array(z.string().regex(/^\d{4}-\d{2}$/));

const profileSchema = z.object({
  id: z.string(),
  createdAt: instantSchema,
  xp: countSchema,
  /** The highest index in `RANKS` whose promotion a result screen has shown. */
  celebratedRankIndex: countSchema.max(RANKS.length - 1),
  direction: z.enum(DIRECTIONS),
  /** `HH:mm`, or null while reminders are off. */
  reminderTime: z.iso.time({ precision: -1 }).nullable(),
  crashReportsOn: z.boolean(),
  audioRate: z.literal(AUDIO_RATES),
  appearance: z.enum(APPEARANCES),
  showAmericanLife: z.boolean(),
  drivingRate: z.literal(AUDIO_RATES),
  drivingLengthMinutes: z.literal(DRIVING_LENGTHS_MINUTES),
  derbyMode: z.enum(DERBY_MODES),
});

const studySchema = z.object({
  lastPracticedCategoryId: z.string().nullable(),
  /** By category id: the number of its dialogues completed. */
  dialogueCursors: z.record(z.string(), countSchema),
  /** By category id or list id: the index of the first item of the next driving lesson. */
  drivingCursors: z.record(z.string(), countSchema),
  /** Null until a driving lesson from a category is completed. */
  nextDrivingCategoryId: z.string().nullable(),
});

const resultsSchema = z.object({
  gameBests: z.partialRecord(z.enum(['streetball', 'bases', 'derby']), countSchema),
  /** By episode id. An entry means that the episode is completed. */
  episodes: z.record(z.string(), z.object({ bestMistakes: countSchema })),
  /** By topic id. An entry means that the check was taken. */
  lifeTopics: z.record(z.string(), z.object({ bestScore: countSchema })),
});

const itemProgressSchema = z.object({
  seen: countSchema,
  correct: countSchema,
  wrong: countSchema,
  box: countSchema.max(MAX_BOX),
  starred: z.boolean(),
  lastSeenAt: instantSchema.nullable(),
});

const sessionRecordSchema = z.object({
  id: z.string(),
  type: z.enum(SESSION_TYPES),
  categoryId: z.string().nullable(),
  startedAt: instantSchema,
  endedAt: instantSchema,
  score: countSchema,
  xpEarned: countSchema,
});

const monthIndexSchema = z.object({ activity: monthsSchema, sessions: monthsSchema });
const categoryProgressSchema = z.record(z.string(), itemProgressSchema);
const categoryNotesSchema = z.record(z.string(), z.string());
/** Active seconds by date. A date's goal is met from `DAILY_GOAL_SECONDS` on. */
const monthActivitySchema = z.record(z.iso.date(), countSchema);
const monthSessionsSchema = z.array(sessionRecordSchema);

export type Profile = z.infer<typeof profileSchema>;
export type Settings = Omit<Profile, 'id' | 'createdAt' | 'xp' | 'celebratedRankIndex'>;
export type Study = z.infer<typeof studySchema>;
export type Results = z.infer<typeof resultsSchema>;
export type ScoredGame = keyof Results['gameBests'];
export type SessionRecord = z.infer<typeof sessionRecordSchema>;
export type MonthActivity = z.infer<typeof monthActivitySchema>;

/** One JSON value in the `ProgressStore`. */
export interface StoredDocument<Value> {
  key: string;
  schema: z.ZodType<Value>;
  /** The value of a missing key. */
  emptyValue: Value;
}

function defineDocument<Value>(
  key: string,
  schema: z.ZodType<Value>,
  emptyValue: NoInfer<Value>,
): StoredDocument<Value> {
  return { key, schema, emptyValue };
}

export const DOCUMENTS = {
  schemaVersion: defineDocument('schemaVersion', z.int().positive(), SCHEMA_VERSION),
  pendingWrites: defineDocument('pendingWrites', z.record(z.string(), z.unknown()), {}),
  profile: defineDocument('profile', profileSchema.nullable(), null),
  study: defineDocument('study', studySchema, {
    lastPracticedCategoryId: null,
    dialogueCursors: {},
    drivingCursors: {},
    nextDrivingCategoryId: null,
  }),
  results: defineDocument('results', resultsSchema, {
    gameBests: {},
    episodes: {},
    lifeTopics: {},
  }),
  /** The months that have a document, since the store cannot list its keys. */
  months: defineDocument('months', monthIndexSchema, { activity: [], sessions: [] }),
  items: (categoryId: string) => defineDocument(`items/${categoryId}`, categoryProgressSchema, {}),
  /** Apart from `items`, so that notes do not add to the bytes written for an answer. */
  notes: (categoryId: string) => defineDocument(`notes/${categoryId}`, categoryNotesSchema, {}),
  activity: (month: LocalMonth) => defineDocument(`activity/${month}`, monthActivitySchema, {}),
  sessions: (month: LocalMonth) => defineDocument(`sessions/${month}`, monthSessionsSchema, []),
};
