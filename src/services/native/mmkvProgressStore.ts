import { createMMKV, type MMKV } from 'react-native-mmkv';

import type { ProgressStore } from '../ProgressStore';

/**
 * MMKV reports no error for a file that it cannot recover: it opens it empty, like a first launch.
 * So the first write stores this key in both the progress file and a separate marker file. If only
 * the marker file has it, the progress file was lost.
 */
const MARKER_KEY = 'progressStore.hasData';

interface Instances {
  progress: MMKV;
  marker: MMKV;
}

export function createMmkvProgressStore(): ProgressStore {
  let instances: Instances | undefined;

  /** Opens on first use, so that a failure to open is thrown to a caller that can offer Retry. */
  function openInstances(): Instances {
    instances ??= {
      progress: createMMKV({ id: 'progress', recoveryStrategy: 'recover-on-error' }),
      marker: createMMKV({ id: 'progress-marker', recoveryStrategy: 'recover-on-error' }),
    };
    return instances;
  }

  function openVerifiedInstances(): Instances {
    const { progress, marker } = openInstances();
    if (marker.contains(MARKER_KEY) && !progress.contains(MARKER_KEY)) {
      throw new Error(`MMKV instance "progress" is corrupt: key "${MARKER_KEY}" is missing`);
    }
    return { progress, marker };
  }

  return {
    get(key) {
      return openVerifiedInstances().progress.getString(key);
    },
    set(key, value) {
      const { progress, marker } = openVerifiedInstances();
      if (!marker.contains(MARKER_KEY)) {
        // In this order, a crash between the two writes does not look like corruption.
        progress.set(MARKER_KEY, true);
        marker.set(MARKER_KEY, true);
      }
      progress.set(key, value);
    },
    delete(key) {
      const { progress } = openVerifiedInstances();
      // `remove` returns false, without throwing, both for an absent key and for a failed write.
      if (!progress.remove(key) && progress.contains(key)) {
        throw new Error(`MMKV instance "progress" failed to remove key "${key}"`);
      }
    },
    clearAll() {
      const { progress, marker } = openInstances();
      // In this order, a crash between the two calls does not look like corruption.
      marker.clearAll();
      progress.clearAll();
    },
  };
}
