import { getElement } from '../domain/arrays';
import type { AudioFile, Item } from '../domain/content';
import {
  DRIVING_ROUNDS,
  type DrivingRound,
  type DrivingSegment,
  LAST_DRIVING_ROUND,
} from '../domain/drivingPlanner';
import type { Clock } from '../services/Clock';
import type { ProgressActions } from '../store/actions';
import type { DrivingTrack } from './drivingTracks';

type CompletedLesson = Parameters<ProgressActions['completeDrivingLesson']>[0];

/** Follows the position in a drive's tracks, and decides which items and lessons count. */
export interface DriveTracker {
  getActiveTrack(): DrivingTrack;
  /** Returns null during the last segment of the drive. */
  findNextSegmentIndex(): number | null;
  /**
   * Moves forward to the track at `index`, and returns the lessons that this completes. An earlier
   * `index` is an event that was in flight during a skip, and is ignored.
   */
  advanceTo(index: number, cause: 'playback' | 'skip'): CompletedLesson[];
  recordFailure(file: AudioFile): void;
  /** Returns the active item if one of its clips failed. */
  getFailedItem(): Item | null;
  /** True once every item of the active round has a failed clip. */
  hasRoundFailed(): boolean;
  getCompletedLessonCount(): number;
  /** Returns the distinct items that played to their end in any round. */
  getHeardItems(): Item[];
}

/** What has happened so far in the active lesson. */
interface LessonLog {
  startedAt: number;
  heardItems: Set<Item>;
  heardRounds: Set<DrivingRound>;
  failedSegments: Set<DrivingSegment>;
}

function createLessonLog(startedAt: number): LessonLog {
  return { startedAt, heardItems: new Set(), heardRounds: new Set(), failedSegments: new Set() };
}

function endsLastRound({ isLastStep, segment, lesson }: DrivingTrack): boolean {
  return (
    isLastStep &&
    segment.round === LAST_DRIVING_ROUND &&
    segment.item !== null &&
    segment.itemIndex === lesson.items.length - 1
  );
}

export function createDriveTracker(tracks: readonly DrivingTrack[], clock: Clock): DriveTracker {
  const heardItems = new Set<Item>();
  let activeIndex = 0;
  let completedLessonCount = 0;
  let lessonLog = createLessonLog(clock.getEpochMs());

  function getActiveTrack(): DrivingTrack {
    return getElement(tracks, activeIndex);
  }

  function recordPlayedTrack({ isLastStep, segment }: DrivingTrack): void {
    if (isLastStep && segment.item !== null && !lessonLog.failedSegments.has(segment)) {
      heardItems.add(segment.item);
      lessonLog.heardItems.add(segment.item);
      lessonLog.heardRounds.add(segment.round);
    }
  }

  function advanceTo(index: number, cause: 'playback' | 'skip'): CompletedLesson[] {
    const completedLessons: CompletedLesson[] = [];
    while (activeIndex < index) {
      const track = getActiveTrack();
      if (cause === 'playback') {
        recordPlayedTrack(track);
      }
      if (endsLastRound(track) && lessonLog.heardRounds.size === DRIVING_ROUNDS.length) {
        const { categoryId, listId, nextCursor, nextCategoryId } = track.lesson;
        completedLessons.push({
          categoryId,
          listId,
          nextCursor,
          nextCategoryId,
          startedAt: lessonLog.startedAt,
          itemCount: lessonLog.heardItems.size,
        });
      }
      activeIndex += 1;
      if (getActiveTrack().lesson !== track.lesson) {
        lessonLog = createLessonLog(clock.getEpochMs());
      }
    }
    completedLessonCount += completedLessons.length;
    return completedLessons;
  }

  return {
    getActiveTrack,
    findNextSegmentIndex() {
      const { segment } = getActiveTrack();
      const nextIndex = tracks.findIndex(
        (track, index) => index > activeIndex && track.segment !== segment,
      );
      return nextIndex === -1 ? null : nextIndex;
    },
    advanceTo,
    recordFailure(file) {
      const track = getActiveTrack();
      if (track.file === file && track.isSpeech && track.segment.item !== null) {
        lessonLog.failedSegments.add(track.segment);
      }
    },
    getFailedItem() {
      const { segment } = getActiveTrack();
      return lessonLog.failedSegments.has(segment) ? segment.item : null;
    },
    hasRoundFailed() {
      const { segment, lesson } = getActiveTrack();
      const failures = [...lessonLog.failedSegments].filter(({ round }) => round === segment.round);
      return failures.length === lesson.items.length;
    },
    getCompletedLessonCount: () => completedLessonCount,
    getHeardItems: () => [...heardItems],
  };
}
