import type { Item } from '../domain/content';
import type { DrivingRound } from '../domain/drivingPlanner';

export interface RoundPosition {
  /** The lesson's category, which changes in a long drive. Null for a plain list of items. */
  categoryId: string | null;
  /** From 1 to `lessonCount`. */
  lessonNumber: number;
  lessonCount: number;
  round: DrivingRound;
}

export interface DrivingPosition extends RoundPosition {
  /** From 1 to `itemCount`, and 0 while the round is announced. */
  itemNumber: number;
  itemCount: number;
}

export type DrivingEndReason = 'finished' | 'stopped' | 'audioUnavailable';

export interface DrivingResult {
  endReason: DrivingEndReason;
  /** Can be 0 for a finished drive, if every item of a round was skipped. */
  completedLessonCount: number;
  xpEarned: number;
  heardItems: Item[];
}

export type DrivingState =
  | { status: 'idle' }
  | {
      status: 'playing' | 'paused';
      position: DrivingPosition;
      /** The active item, if one of its clips failed. */
      failedItem: Item | null;
    }
  | { status: 'ended'; result: DrivingResult };
