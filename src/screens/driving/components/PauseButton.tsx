import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { DeferredContent } from '../../../components/DeferredContent';
import { SpringPressable } from '../../../components/SpringPressable';
import { ThemedIcon } from '../../../components/ThemedIcon';
import { ThemedText } from '../../../components/ThemedText';
import { useRuntime } from '../../../hooks/useRuntime';

/** A circle as tall as its parent allows, up to the content width of a 320-point screen. */
const CONTAINER_STYLE = { flex: 1, maxHeight: 280, aspectRatio: 1 };

/** Reads the runner's state itself, because the screen around it updates a frame later. */
export function PauseButton(): ReactElement {
  const { t } = useTranslation();
  const { state, pause, resume } = useRuntime().drivingRunner;
  const isPaused = useStore(state, ({ status }) => status === 'paused');
  return (
    <SpringPressable
      onPress={isPaused ? resume : pause}
      containerStyle={CONTAINER_STYLE}
      className="items-center justify-center rounded-full bg-primary pb-2"
    >
      <DeferredContent>
        <ThemedIcon icon={isPaused ? Play : Pause} color="onPrimary" fill="onPrimary" size={96} />
      </DeferredContent>
      <ThemedText variant="title" color="onPrimary">
        {t(isPaused ? 'driving.resume' : 'driving.pause')}
      </ThemedText>
    </SpringPressable>
  );
}
