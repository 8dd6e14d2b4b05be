import type { Catalog } from './data/catalog';
import * as reminderStrings from './i18n/strings/reminders';
import { type ClipPlayer, createClipPlayer } from './playback/clipPlayer';
import { createDrivingRunner, type DrivingRunner } from './playback/drivingRunner';
import { type ReminderScheduler, startReminderScheduler } from './reminders/reminderScheduler';
import type { Services } from './services/Services';
import { type ActiveTimeTracker, startActiveTimeTracker } from './store/activeTimeTracker';
import { createProgress, type Progress } from './store/progress';

export interface Runtime {
  services: Services;
  catalog: Catalog;
  progress: Progress;
  clipPlayer: ClipPlayer;
  drivingRunner: DrivingRunner;
  activeTime: ActiveTimeTracker;
  reminderScheduler: ReminderScheduler;
}

/** The composition root. What it builds lives outside React, and so runs with the screen locked. */
export function createRuntime(services: Services, catalog: Catalog): Runtime {
  const categoryIds = catalog.categories.map((category) => category.id);
  const progress = createProgress(services, categoryIds);
  const { audioPlayer, clock } = services;
  return {
    services,
    catalog,
    progress,
    clipPlayer: createClipPlayer(services, progress),
    drivingRunner: createDrivingRunner({ audioPlayer, catalog, progress, clock }),
    activeTime: startActiveTimeTracker(services, progress),
    reminderScheduler: startReminderScheduler(
      services,
      progress,
      (language) => reminderStrings[language],
    ),
  };
}
