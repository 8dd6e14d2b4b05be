import { DAILY_GOAL_SECONDS } from '../domain/dailyGoal';
import type { LocalDate, LocalMonth } from '../domain/dates';
import type { ProgressByCategory } from '../domain/mastery';
import type { ProgressStore } from '../services/ProgressStore';
import { readDocument, replayPendingWrites } from './documentStorage';
import {
  DOCUMENTS,
  type MonthActivity,
  type Profile,
  type Results,
  SCHEMA_VERSION,
  type Study,
} from './schema';

/** The stored progress that is kept in memory: everything but the session records. */
export interface ProgressData {
  /** Null until onboarding is completed. */
  profile: Profile | null;
  study: Study;
  results: Results;
  itemProgress: ProgressByCategory;
  /** By item id. */
  notes: Readonly<Record<string, string>>;
  activityByMonth: Readonly<Record<LocalMonth, MonthActivity>>;
  /** Derived from `activityByMonth`, and replaced only when a goal is met. */
  goalDates: ReadonlySet<LocalDate>;
}

export const EMPTY_PROGRESS_DATA: ProgressData = {
  profile: DOCUMENTS.profile.emptyValue,
  study: DOCUMENTS.study.emptyValue,
  results: DOCUMENTS.results.emptyValue,
  itemProgress: {},
  notes: {},
  activityByMonth: {},
  goalDates: new Set(),
};

export class NewerSchemaError extends Error {
  constructor(storedVersion: number) {
    super(`stored schemaVersion ${storedVersion} is newer than SCHEMA_VERSION ${SCHEMA_VERSION}`);
  }
}

function collectGoalDates(activityByMonth: ProgressData['activityByMonth']): Set<LocalDate> {
  const goalDates = new Set<LocalDate>();
  for (const activity of Object.values(activityByMonth)) {
    for (const [date, activeSeconds] of Object.entries(activity)) {
      if (activeSeconds >= DAILY_GOAL_SECONDS) {
        goalDates.add(date);
      }
    }
  }
  return goalDates;
}

export function loadProgressData(
  store: ProgressStore,
  categoryIds: readonly string[],
): ProgressData {
  const storedVersion = readDocument(store, DOCUMENTS.schemaVersion);
  if (storedVersion > SCHEMA_VERSION) {
    throw new NewerSchemaError(storedVersion);
  }
  replayPendingWrites(store);

  const itemProgress = Object.fromEntries(
    categoryIds.map((categoryId) => [categoryId, readDocument(store, DOCUMENTS.items(categoryId))]),
  );
  const notes = {};
  for (const categoryId of categoryIds) {
    Object.assign(notes, readDocument(store, DOCUMENTS.notes(categoryId)));
  }
  const activityByMonth = Object.fromEntries(
    readDocument(store, DOCUMENTS.months).activity.map((month) => [
      month,
      readDocument(store, DOCUMENTS.activity(month)),
    ]),
  );
  return {
    profile: readDocument(store, DOCUMENTS.profile),
    study: readDocument(store, DOCUMENTS.study),
    results: readDocument(store, DOCUMENTS.results),
    itemProgress,
    notes,
    activityByMonth,
    goalDates: collectGoalDates(activityByMonth),
  };
}
