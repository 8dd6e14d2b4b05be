import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Catalog } from '../data/catalog';
import {
  type DrivingLesson,
  type ListItems,
  selectCategoryLessons,
  selectListLessons,
} from '../domain/drivingLessons';
import { LAST_DRIVING_ROUND } from '../domain/drivingPlanner';
import type { AudioRate, DrivingLengthMinutes } from '../domain/preferences';
import { XP_AWARDS } from '../domain/xp';
import type { AudioPlayer, QueueTrack } from '../services/AudioPlayer';
import type { Clock } from '../services/Clock';
import type { Progress } from '../store/progress';
import { createDriveTracker, type DriveTracker } from './driveTracker';
import type { DrivingEndReason, DrivingState, RoundPosition } from './drivingState';
import { createDrivingTracks, type DrivingTrack, getTrackPosition } from './drivingTracks';

export interface DrivingOptions {
  /** Must have items. A category or a list continues at its stored cursor. */
  source: { categoryId: string } | ListItems;
  rate: AudioRate;
  lengthMinutes: DrivingLengthMinutes;
  /** Also called while the screen is locked, when a later lesson is queued. */
  formatLockScreenText(position: RoundPosition): Pick<QueueTrack, 'title' | 'subtitle'>;
}

/** Runs on the audio player's events alone: it needs no timer and no mounted screen. */
export interface DrivingRunner {
  state: StoreApi<DrivingState>;
  /** Replaces any drive or clip that is playing. */
  start(options: DrivingOptions): void;
  pause(): void;
  resume(): void;
  /** Moves to the next item, or to the announcement that follows the last item of a round. */
  skip(): void;
  stop(): void;
}

interface DrivingRunnerDependencies {
  audioPlayer: AudioPlayer;
  catalog: Catalog;
  progress: Progress;
  clock: Clock;
}

/** `manual` lasts until the user resumes: a pause by the user, an unplug or lost audio focus. */
type PauseReason = 'manual' | 'interruption' | 'storageFailure';

interface Drive {
  options: DrivingOptions;
  tracks: DrivingTrack[];
  tracker: DriveTracker;
  queuedLessonCount: number;
  /** The drive plays while this is empty. */
  pauseReasons: Set<PauseReason>;
}

function createQueueTracks({ tracks, options }: Drive, lessonIndex: number): QueueTrack[] {
  return tracks
    .filter((track) => track.lessonIndex === lessonIndex)
    .map((track) => ({
      file: track.file,
      ...options.formatLockScreenText(getTrackPosition(track)),
    }));
}

export function createDrivingRunner({
  audioPlayer,
  catalog,
  progress,
  clock,
}: DrivingRunnerDependencies): DrivingRunner {
  const state = createStore<DrivingState>(() => ({ status: 'idle' }));
  let drive: Drive | null = null;

  function selectLessons({ source, lengthMinutes }: DrivingOptions): DrivingLesson[] {
    const { drivingCursors } = progress.state.getState().study;
    if ('listId' in source) {
      return selectListLessons(source, drivingCursors, lengthMinutes);
    }
    const categories = catalog.categories.map(({ id }) => ({
      categoryId: id,
      items: catalog.getCategoryItems(id),
    }));
    return selectCategoryLessons(categories, source.categoryId, drivingCursors, lengthMinutes);
  }

  function publishState(): void {
    if (drive !== null) {
      const status = drive.pauseReasons.size > 0 ? 'paused' : 'playing';
      const position = getTrackPosition(drive.tracker.getActiveTrack());
      state.setState({ status, position, failedItem: drive.tracker.getFailedItem() }, true);
    }
  }

  function startDrive(options: DrivingOptions): void {
    const { profile, failure } = progress.state.getState();
    if (profile === null || failure !== null) {
      return;
    }
    const lessons = selectLessons(options);
    const tracks = createDrivingTracks(lessons, profile.direction, options.rate, catalog);
    const nextDrive: Drive = {
      options,
      tracks,
      tracker: createDriveTracker(tracks, clock),
      queuedLessonCount: 1,
      pauseReasons: new Set(),
    };
    // `playQueue` emits `sourceChanged`, which ends whichever drive is current.
    drive = null;
    audioPlayer.playQueue(createQueueTracks(nextDrive, 0), options.rate);
    drive = nextDrive;
    publishState();
  }

  function endDrive(endReason: DrivingEndReason): void {
    if (drive !== null) {
      const completedLessonCount = drive.tracker.getCompletedLessonCount();
      const xpEarned = completedLessonCount * XP_AWARDS.drivingLesson;
      const heardItems = drive.tracker.getHeardItems();
      drive = null;
      const result = { endReason, completedLessonCount, xpEarned, heardItems };
      state.setState({ status: 'ended', result }, true);
    }
  }

  function stopDrive(endReason: DrivingEndReason): void {
    if (drive !== null) {
      endDrive(endReason);
      audioPlayer.stop();
    }
  }

  function addPauseReason(reason: PauseReason): void {
    if (drive !== null) {
      drive.pauseReasons.add(reason);
      audioPlayer.pause();
      publishState();
    }
  }

  function removePauseReason(reason: PauseReason): void {
    if (drive?.pauseReasons.delete(reason) && drive.pauseReasons.size === 0) {
      audioPlayer.resume();
      publishState();
    }
  }

  function pauseDrive(): void {
    addPauseReason('manual');
  }

  function resumeDrive(): void {
    // The system does not report the end of every interruption.
    removePauseReason('interruption');
    removePauseReason('manual');
  }

  function advanceTo(index: number, cause: 'playback' | 'skip'): void {
    if (drive === null) {
      return;
    }
    const completedLessons = drive.tracker.advanceTo(index, cause);
    // Android holds a file descriptor for each queued track, so the next lesson is queued late.
    const { segment, lessonIndex, lessonCount } = drive.tracker.getActiveTrack();
    const isNextLessonDue = segment.round === LAST_DRIVING_ROUND && lessonIndex + 1 < lessonCount;
    if (isNextLessonDue && drive.queuedLessonCount === lessonIndex + 1) {
      drive.queuedLessonCount += 1;
      audioPlayer.appendToQueue(createQueueTracks(drive, lessonIndex + 1));
    }
    completedLessons.forEach((lesson) => progress.actions.completeDrivingLesson(lesson));
    publishState();
  }

  function skipItem(): void {
    if (drive === null || drive.pauseReasons.has('storageFailure')) {
      return;
    }
    const index = drive.tracker.findNextSegmentIndex();
    if (index === null) {
      stopDrive('finished');
    } else {
      advanceTo(index, 'skip');
      audioPlayer.skipToIndex(index);
    }
  }

  audioPlayer.addListener('activeIndexChanged', ({ index }) => advanceTo(index, 'playback'));
  audioPlayer.addListener('error', ({ file }) => {
    drive?.tracker.recordFailure(file);
    if (drive?.tracker.hasRoundFailed()) {
      stopDrive('audioUnavailable');
    }
    publishState();
  });
  audioPlayer.addListener('ended', () => {
    // A queue ends before its last segment only if the player itself failed.
    endDrive(drive?.tracker.findNextSegmentIndex() === null ? 'finished' : 'audioUnavailable');
  });
  audioPlayer.addListener('sourceChanged', () => endDrive('stopped'));
  audioPlayer.addListener('interrupted', () => addPauseReason('interruption'));
  audioPlayer.addListener('resumed', () => removePauseReason('interruption'));
  audioPlayer.addListener('pausedBySystem', pauseDrive);
  const remoteCommandHandlers = { play: resumeDrive, pause: pauseDrive, next: skipItem };
  audioPlayer.addListener('remoteCommand', ({ command }) => remoteCommandHandlers[command]());

  progress.state.subscribe(({ profile, failure }, previous) => {
    if (profile === null) {
      stopDrive('stopped');
      state.setState({ status: 'idle' }, true);
    } else if (failure === null) {
      removePauseReason('storageFailure');
    } else if (previous.failure === null) {
      addPauseReason('storageFailure');
    }
  });

  return {
    state,
    start: startDrive,
    pause: pauseDrive,
    resume: resumeDrive,
    skip: skipItem,
    stop: () => stopDrive('stopped'),
  };
}
