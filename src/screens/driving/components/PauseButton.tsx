import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SpringPressable } from '../../../components/SpringPressable';
import { ThemedIcon } from '../../../components/ThemedIcon';
import { ThemedText } from '../../../components/ThemedText';

/** A circle as tall as its parent allows, up to the content width of a 320-point screen. */
const CONTAINER_STYLE = { flex: 1, maxHeight: 280, aspectRatio: 1 };

interface PauseButtonProps {
  isPaused: boolean;
  onPress(): void;
}

export function PauseButton({ isPaused, onPress }: PauseButtonProps): ReactElement {
  const { t } = useTranslation();
  return (
    <SpringPressable
      onPress={onPress}
      containerStyle={CONTAINER_STYLE}
      className="items-center justify-center rounded-full bg-primary pb-2"
    >
      <ThemedIcon icon={isPaused ? Play : Pause} color="onPrimary" fill="onPrimary" size={96} />
      <ThemedText variant="title" color="onPrimary">
        {t(isPaused ? 'driving.resume' : 'driving.pause')}
      </ThemedText>
    </SpringPressable>
  );
}
