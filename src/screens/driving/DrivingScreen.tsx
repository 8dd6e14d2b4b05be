import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { DeferredContent } from '../../components/DeferredContent';
import { useRuntime } from '../../hooks/useRuntime';
import { ActiveDrive } from './components/ActiveDrive';
import { AudioUnavailable } from './components/AudioUnavailable';
import { DriveSummary } from './components/DriveSummary';

/** Shows the runner's drive, which must be started before navigating here, and then its result. */
export function DrivingScreen(): ReactElement | null {
  const state = useStore(useRuntime().drivingRunner.state);

  if (state.status === 'idle') {
    return null;
  }
  if (state.status === 'ended') {
    const { endReason, heardItems } = state.result;
    const hasNothingPlayed = endReason === 'audioUnavailable' && heardItems.length === 0;
    return hasNothingPlayed ? <AudioUnavailable /> : <DriveSummary result={state.result} />;
  }
  return (
    <DeferredContent>
      <ActiveDrive
        isPaused={state.status === 'paused'}
        position={state.position}
        failedItem={state.failedItem}
      />
    </DeferredContent>
  );
}
