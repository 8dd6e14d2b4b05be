import type { Item } from '../domain/content';
import { DAILY_GOAL_SECONDS } from '../domain/dailyGoal';
import { getMonth, type LocalDate, type LocalMonth } from '../domain/dates';
import { getItemProgress, type ItemProgress } from '../domain/mastery';
import type { ProgressStore } from '../services/ProgressStore';
import { readDocument, type Writes } from './documentStorage';
import type { ProgressData } from './progressData';
import {
  DOCUMENTS,
  type Profile,
  type Results,
  SCHEMA_VERSION,
  type SessionRecord,
  type StoredDocument,
  type Study,
} from './schema';

/**
 * Collects one action's changes, as the next `data` and the `writes` that store it.
 * It reads from the store and never writes to it.
 */
export class Transaction {
  readonly writes: Writes = {};

  constructor(
    public data: ProgressData,
    private readonly store: ProgressStore,
  ) {}

  createProfile(profile: Profile): void {
    this.writeDocument(DOCUMENTS.schemaVersion, SCHEMA_VERSION);
    this.writeDocument(DOCUMENTS.profile, profile);
    this.data = { ...this.data, profile };
  }

  updateProfile(changes: Partial<Profile>): void {
    const profile = { ...this.getProfile(), ...changes };
    this.writeDocument(DOCUMENTS.profile, profile);
    this.data = { ...this.data, profile };
  }

  addXp(xp: number): void {
    if (xp > 0) {
      this.updateProfile({ xp: this.getProfile().xp + xp });
    }
  }

  updateStudy(changes: Partial<Study>): void {
    const study = { ...this.data.study, ...changes };
    this.writeDocument(DOCUMENTS.study, study);
    this.data = { ...this.data, study };
  }

  updateResults(changes: Partial<Results>): void {
    const results = { ...this.data.results, ...changes };
    this.writeDocument(DOCUMENTS.results, results);
    this.data = { ...this.data, results };
  }

  updateItemProgress(item: Item, update: (progress: ItemProgress) => ItemProgress): void {
    const { itemProgress } = this.data;
    const definition = DOCUMENTS.items(item.categoryId);
    const categoryProgress = {
      ...this.readDocument(definition),
      [item.id]: update(getItemProgress(itemProgress, item)),
    };
    this.writeDocument(definition, categoryProgress);
    this.data = {
      ...this.data,
      itemProgress: { ...itemProgress, [item.categoryId]: categoryProgress },
    };
  }

  /** An empty `note` removes the item's entry. */
  setNote(item: Item, note: string): void {
    function replaceNote(notes: ProgressData['notes']): ProgressData['notes'] {
      const { [item.id]: previousNote, ...otherNotes } = notes;
      return note === '' ? otherNotes : { ...otherNotes, [item.id]: note };
    }

    const definition = DOCUMENTS.notes(item.categoryId);
    this.writeDocument(definition, replaceNote(this.readDocument(definition)));
    this.data = { ...this.data, notes: replaceNote(this.data.notes) };
  }

  /** Returns whether these seconds met the date's goal. */
  addActiveSeconds(date: LocalDate, seconds: number): boolean {
    const { activityByMonth, goalDates } = this.data;
    const month = getMonth(date);
    if (activityByMonth[month] === undefined) {
      this.addMonthToIndex('activity', month);
    }
    const activeSeconds = (activityByMonth[month]?.[date] ?? 0) + seconds;
    const activity = { ...activityByMonth[month], [date]: activeSeconds };
    const isGoalNewlyMet = activeSeconds >= DAILY_GOAL_SECONDS && !goalDates.has(date);

    this.writeDocument(DOCUMENTS.activity(month), activity);
    this.data = {
      ...this.data,
      activityByMonth: { ...activityByMonth, [month]: activity },
      goalDates: isGoalNewlyMet ? new Set([...goalDates, date]) : goalDates,
    };
    return isGoalNewlyMet;
  }

  addSessionRecord(month: LocalMonth, record: SessionRecord): void {
    const definition = DOCUMENTS.sessions(month);
    const records = this.readDocument(definition);
    if (records.length === 0) {
      this.addMonthToIndex('sessions', month);
    }
    this.writeDocument(definition, [...records, record]);
  }

  private getProfile(): Profile {
    if (this.data.profile === null) {
      throw new Error('profile is null; createProfile must run first');
    }
    return this.data.profile;
  }

  private addMonthToIndex(indexName: 'activity' | 'sessions', month: LocalMonth): void {
    const index = this.readDocument(DOCUMENTS.months);
    const months = [...new Set([...index[indexName], month])].sort();
    this.writeDocument(DOCUMENTS.months, { ...index, [indexName]: months });
  }

  private readDocument<Value>(definition: StoredDocument<Value>): Value {
    return definition.key in this.writes
      ? definition.schema.parse(this.writes[definition.key])
      : readDocument(this.store, definition);
  }

  private writeDocument<Value>(definition: StoredDocument<Value>, value: Value): void {
    this.writes[definition.key] = value;
  }
}
