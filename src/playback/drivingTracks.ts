import type { Catalog } from '../data/catalog';
import type { AudioFile } from '../domain/content';
import type { DrivingLesson } from '../domain/drivingLessons';
import { type DrivingSegment, GAP_STEP, getStepFile, planLesson } from '../domain/drivingPlanner';
import type { Direction } from '../domain/language';
import type { AudioRate } from '../domain/preferences';
import type { DrivingPosition } from './drivingState';

export interface DrivingTrack {
  file: AudioFile;
  lesson: DrivingLesson;
  lessonIndex: number;
  lessonCount: number;
  /** The tracks of one segment share this object. */
  segment: DrivingSegment;
  isSpeech: boolean;
  /** The segment's last clip. Only the gap follows it. */
  isLastStep: boolean;
}

/** Flattens the lessons into one track for each clip, pause and gap. */
export function createDrivingTracks(
  lessons: readonly DrivingLesson[],
  direction: Direction,
  rate: AudioRate,
  catalog: Pick<Catalog, 'getAnnouncement'>,
): DrivingTrack[] {
  return lessons.flatMap((lesson, lessonIndex) =>
    planLesson(lesson.items, direction, catalog.getAnnouncement).flatMap((segment) =>
      [...segment.steps, GAP_STEP].map((step, stepIndex) => ({
        file: getStepFile(step, segment.audio, rate),
        lesson,
        lessonIndex,
        lessonCount: lessons.length,
        segment,
        isSpeech: step.type === 'clip',
        isLastStep: stepIndex === segment.steps.length - 1,
      })),
    ),
  );
}

export function getTrackPosition(track: DrivingTrack): DrivingPosition {
  const { lesson, segment } = track;
  return {
    categoryId: lesson.categoryId,
    lessonNumber: track.lessonIndex + 1,
    lessonCount: track.lessonCount,
    round: segment.round,
    itemNumber: segment.item === null ? segment.itemIndex : segment.itemIndex + 1,
    itemCount: lesson.items.length,
  };
}
