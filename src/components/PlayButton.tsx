import type { LucideIcon } from 'lucide-react-native';
import Turtle from 'lucide-react-native/icons/turtle';
import Volume2 from 'lucide-react-native/icons/volume-2';
import VolumeOff from 'lucide-react-native/icons/volume-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { AudioFile } from '../domain/content';
import { type ClipStatus, useClip } from '../hooks/useClip';
import { BasePressable } from './BasePressable';
import { ThemedIcon } from './ThemedIcon';
import { ThemedText } from './ThemedText';

const MUTED = 'bg-muted-background';
const ACTIVE = 'bg-primary-container';

const VARIANTS = {
  filled: {
    shape: 'min-h-12 min-w-12 rounded-control px-3',
    idle: MUTED,
    playing: ACTIVE,
    iconSize: 20,
  },
  /** For a muted surface. */
  raised: {
    shape: 'h-12 w-12 rounded-control',
    idle: 'bg-screen-background',
    playing: ACTIVE,
    iconSize: 20,
  },
  plain: { shape: 'h-12 w-12', idle: '', playing: '', iconSize: 20 },
  round: { shape: 'h-12 w-12 rounded-full', idle: MUTED, playing: ACTIVE, iconSize: 22 },
  large: {
    shape: 'h-16 w-16 rounded-full',
    idle: ACTIVE,
    playing: 'bg-primary-muted',
    iconSize: 28,
  },
  /** Shares a row equally with its siblings. */
  wide: { shape: 'min-h-16 grow rounded-control px-3', idle: MUTED, playing: ACTIVE, iconSize: 26 },
};

interface PlayButtonProps {
  file: AudioFile;
  /** What the clip says or is about, for the accessible name. */
  text: string;
  /** Visible text beside the icon, such as "EN". */
  caption?: string;
  variant?: keyof typeof VARIANTS;
  isSlow?: boolean;
}

export function getClipIcon(status: ClipStatus, isSlow: boolean): LucideIcon {
  if (status === 'failed') {
    return VolumeOff;
  }
  return isSlow ? Turtle : Volume2;
}

export function PlayButton({
  file,
  text,
  caption,
  variant = 'filled',
  isSlow = false,
}: PlayButtonProps): ReactElement {
  const { t } = useTranslation();
  const { status, playClip } = useClip(file, isSlow);
  const { shape, idle, playing, iconSize } = VARIANTS[variant];
  const isPlaying = status === 'playing';
  const playLabel = isSlow ? 'common.audio.playSlowly' : 'common.audio.play';
  const activeColor = isPlaying || variant === 'large' ? 'primary' : 'foreground';
  const color = status === 'failed' ? 'foregroundMuted' : activeColor;

  return (
    <BasePressable
      aria-label={t(status === 'failed' ? 'common.audio.unavailable' : playLabel, { text })}
      onPress={playClip}
      className={`flex-row items-center justify-center gap-1.5 ${shape} ${isPlaying ? playing : idle}`}
    >
      <ThemedIcon icon={getClipIcon(status, isSlow)} color={color} size={iconSize} />
      {caption !== undefined && (
        <ThemedText variant={variant === 'wide' ? 'label' : 'detailStrong'} color={color}>
          {caption}
        </ThemedText>
      )}
    </BasePressable>
  );
}
