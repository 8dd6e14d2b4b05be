import type { Catalog } from './data/catalog';
import { type ClipPlayer, createClipPlayer } from './playback/clipPlayer';
import type { Services } from './services/Services';
import { type ActiveTimeTracker, startActiveTimeTracker } from './store/activeTimeTracker';
import { createProgress, type Progress } from './store/progress';

export interface Runtime {
  services: Services;
  catalog: Catalog;
  progress: Progress;
  clipPlayer: ClipPlayer;
  activeTime: ActiveTimeTracker;
}

/** The composition root. What it builds lives outside React, and so runs with the screen locked. */
export function createRuntime(services: Services, catalog: Catalog): Runtime {
  const categoryIds = catalog.categories.map((category) => category.id);
  const progress = createProgress(services, categoryIds);
  return {
    services,
    catalog,
    progress,
    clipPlayer: createClipPlayer(services, progress),
    activeTime: startActiveTimeTracker(services, progress),
  };
}
