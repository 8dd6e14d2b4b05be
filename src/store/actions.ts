import type { Dialogue, Item } from '../domain/content';
import { getMonth, type LocalDate } from '../domain/dates';
import type { Direction } from '../domain/language';
import { applyAnswer, applyView } from '../domain/mastery';
import { countNoteCharacters, MAX_NOTE_LENGTH } from '../domain/notes';
import { calculateSessionXp, COMPLETION_XP, type SessionType, XP_AWARDS } from '../domain/xp';
import type { Services } from '../services/Services';
import type { ScoredGame, Settings } from './schema';
import type { Transaction } from './Transaction';

export type Dispatch = (applyChanges: (transaction: Transaction) => void) => void;

export interface CompletedSession {
  /** Epoch milliseconds. */
  startedAt: number;
  /** The answers that earned XP during the session. */
  correctCount: number;
}

/** Every change to the progress. Each action is stored whole or not at all. */
export interface ProgressActions {
  createProfile(direction: Direction): void;
  updateSettings(changes: Partial<Settings>): void;
  markRankCelebrated(rankIndex: number): void;
  addActiveSeconds(date: LocalDate, seconds: number): void;
  markItemSeen(item: Item): void;
  /** Moves the item's box and awards the XP of a correct answer. */
  recordItemAnswer(item: Item, isCorrect: boolean): void;
  /** For a correct answer that is not about an item. */
  awardAnswerXp(): void;
  toggleStar(item: Item): void;
  /** Throws a RangeError for a note above `MAX_NOTE_LENGTH`. A blank note clears it. */
  saveNote(item: Item, note: string): void;
  /** `categoryId` becomes the last category practiced, unless it is null. */
  completeTraining(
    session: CompletedSession & { categoryId: string | null; dialogue: Dialogue },
  ): void;
  /** Stores `nextCursor` under `categoryId` or `listId`, and `nextCategoryId` if it is given. */
  completeDrivingLesson(lesson: {
    startedAt: number;
    categoryId: string | null;
    listId?: string;
    nextCursor: number;
    nextCategoryId?: string;
    itemCount: number;
  }): void;
  completeGame(
    session: CompletedSession & { game: ScoredGame; categoryId: string | null; score: number },
  ): void;
  completeEpisode(session: CompletedSession & { episodeId: string; mistakeCount: number }): void;
  completeLifeCheck(session: CompletedSession & { topicId: string }): void;
  completeListening(session: CompletedSession & { categoryId: string | null }): void;
}

export const DEFAULT_SETTINGS: Omit<Settings, 'direction'> = {
  reminderTime: null,
  crashReportsOn: false,
  audioRate: 1,
  appearance: 'system',
  showAmericanLife: false,
  drivingRate: 1,
  drivingLengthMinutes: 5,
  derbyMode: 'choice',
};

/** Time is read before `dispatch`, because a storage failure defers the changes until Retry. */
export function createActions(
  dispatch: Dispatch,
  { clock, random }: Pick<Services, 'clock' | 'random'>,
): ProgressActions {
  function getTimestamp(): string {
    return new Date(clock.getEpochMs()).toISOString();
  }

  function createId(): string {
    return `${clock.getEpochMs().toString(36)}-${random().toString(36).slice(2, 8)}`;
  }

  function completeSession(
    type: SessionType,
    session: CompletedSession & { categoryId?: string | null; score?: number },
    applyChanges?: (transaction: Transaction) => void,
  ): void {
    const month = getMonth(clock.toLocalTime(clock.getEpochMs()).date);
    const record = {
      id: createId(),
      type,
      categoryId: session.categoryId ?? null,
      startedAt: new Date(session.startedAt).toISOString(),
      endedAt: getTimestamp(),
      score: session.score ?? session.correctCount,
      xpEarned: calculateSessionXp(type, session.correctCount),
    };
    dispatch((transaction) => {
      transaction.addSessionRecord(month, record);
      transaction.addXp(COMPLETION_XP[type]);
      applyChanges?.(transaction);
    });
  }

  return {
    createProfile(direction) {
      const identity = { id: createId(), createdAt: getTimestamp() };
      const profile = {
        ...identity,
        xp: 0,
        celebratedRankIndex: 0,
        direction,
        ...DEFAULT_SETTINGS,
      };
      dispatch((transaction) => transaction.createProfile(profile));
    },

    updateSettings(changes) {
      dispatch((transaction) => transaction.updateProfile(changes));
    },

    markRankCelebrated(rankIndex) {
      dispatch((transaction) => transaction.updateProfile({ celebratedRankIndex: rankIndex }));
    },

    addActiveSeconds(date, seconds) {
      dispatch((transaction) => {
        const isGoalNewlyMet = transaction.addActiveSeconds(date, seconds);
        transaction.addXp(isGoalNewlyMet ? XP_AWARDS.dailyGoal : 0);
      });
    },

    markItemSeen(item) {
      const seenAt = getTimestamp();
      dispatch((transaction) => {
        transaction.updateItemProgress(item, (progress) => applyView(progress, seenAt));
      });
    },

    recordItemAnswer(item, isCorrect) {
      const answeredAt = getTimestamp();
      dispatch((transaction) => {
        transaction.updateItemProgress(item, (progress) =>
          applyAnswer(progress, isCorrect, answeredAt),
        );
        transaction.addXp(isCorrect ? XP_AWARDS.correctAnswer : 0);
      });
    },

    awardAnswerXp() {
      dispatch((transaction) => transaction.addXp(XP_AWARDS.correctAnswer));
    },

    toggleStar(item) {
      dispatch((transaction) => {
        transaction.updateItemProgress(item, (progress) => ({
          ...progress,
          starred: !progress.starred,
        }));
      });
    },

    saveNote(item, note) {
      const length = countNoteCharacters(note);
      if (length > MAX_NOTE_LENGTH) {
        throw new RangeError(`note length ${length} exceeds MAX_NOTE_LENGTH ${MAX_NOTE_LENGTH}`);
      }
      const storedNote = note.trim() === '' ? '' : note.normalize('NFC');
      dispatch((transaction) => transaction.setNote(item, storedNote));
    },

    completeTraining(session) {
      completeSession('training', session, (transaction) => {
        const { dialogueCursors, lastPracticedCategoryId } = transaction.data.study;
        const { categoryId } = session.dialogue;
        transaction.updateStudy({
          lastPracticedCategoryId: session.categoryId ?? lastPracticedCategoryId,
          dialogueCursors: {
            ...dialogueCursors,
            [categoryId]: (dialogueCursors[categoryId] ?? 0) + 1,
          },
        });
      });
    },

    completeDrivingLesson(lesson) {
      const { startedAt, categoryId, nextCursor, itemCount } = lesson;
      const session = { startedAt, categoryId, correctCount: 0, score: itemCount };
      const cursorKey = categoryId ?? lesson.listId;
      completeSession('driving', session, (transaction) => {
        if (cursorKey !== undefined) {
          const { drivingCursors, nextDrivingCategoryId } = transaction.data.study;
          transaction.updateStudy({
            drivingCursors: { ...drivingCursors, [cursorKey]: nextCursor },
            nextDrivingCategoryId: lesson.nextCategoryId ?? nextDrivingCategoryId,
          });
        }
      });
    },

    completeGame(session) {
      completeSession(session.game, session, (transaction) => {
        const { gameBests } = transaction.data.results;
        const bestScore = Math.max(session.score, gameBests[session.game] ?? 0);
        transaction.updateResults({ gameBests: { ...gameBests, [session.game]: bestScore } });
      });
    },

    completeEpisode(session) {
      completeSession('conversation', session, (transaction) => {
        const { episodes } = transaction.data.results;
        const previousBest = episodes[session.episodeId]?.bestMistakes ?? Infinity;
        const bestMistakes = Math.min(session.mistakeCount, previousBest);
        transaction.updateResults({
          episodes: { ...episodes, [session.episodeId]: { bestMistakes } },
        });
      });
    },

    completeLifeCheck(session) {
      completeSession('life', session, (transaction) => {
        const { lifeTopics } = transaction.data.results;
        const previousBest = lifeTopics[session.topicId]?.bestScore ?? 0;
        const bestScore = Math.max(session.correctCount, previousBest);
        transaction.updateResults({
          lifeTopics: { ...lifeTopics, [session.topicId]: { bestScore } },
        });
      });
    },

    completeListening(session) {
      completeSession('listening', session);
    },
  };
}
