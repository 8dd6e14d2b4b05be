import Square from 'lucide-react-native/icons/square';
import Volume2 from 'lucide-react-native/icons/volume-2';
import VolumeOff from 'lucide-react-native/icons/volume-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { BasePressable } from '../../../components/BasePressable';
import { ThemedIcon } from '../../../components/ThemedIcon';
import { ThemedText } from '../../../components/ThemedText';
import type { AudioFile } from '../../../domain/content';
import { useClip } from '../../../hooks/useClip';
import { useRuntime } from '../../../hooks/useRuntime';

const STATUSES = {
  idle: { icon: Volume2, color: 'foreground', labelKey: 'americanLife.readAloud.play' },
  playing: { icon: Square, color: 'primary', labelKey: 'americanLife.readAloud.stop' },
  failed: { icon: VolumeOff, color: 'foregroundMuted', labelKey: 'common.audio.unavailable' },
} as const;

interface ReadAloudButtonProps {
  file: AudioFile;
  /** The section's title, for the accessible name. */
  title: string;
}

/** Unlike `PlayButton`, a second press stops the clip, because a narration is long. */
export function ReadAloudButton({ file, title }: ReadAloudButtonProps): ReactElement {
  const { t } = useTranslation();
  const { clipPlayer } = useRuntime();
  const { status, playClip } = useClip(file);
  const { icon, color, labelKey } = STATUSES[status];
  const isPlaying = status === 'playing';

  return (
    <BasePressable
      aria-label={t(labelKey, { text: title })}
      onPress={isPlaying ? clipPlayer.stopClip : playClip}
      className={`min-h-12 flex-row items-center gap-1.5 rounded-control px-3 ${isPlaying ? 'bg-primary-container' : 'bg-muted-background'}`}
    >
      <ThemedIcon icon={icon} color={color} fill={isPlaying ? color : undefined} size={20} />
      <ThemedText variant="compact" color={color}>
        {t('americanLife.readAloud.caption')}
      </ThemedText>
    </BasePressable>
  );
}
