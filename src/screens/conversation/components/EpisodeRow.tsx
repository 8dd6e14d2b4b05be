import Check from 'lucide-react-native/icons/check';
import Lock from 'lucide-react-native/icons/lock';
import Play from 'lucide-react-native/icons/play';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Badge } from '../../../components/Badge';
import { IllustratedRow } from '../../../components/IllustratedRow';
import { ThemedIcon } from '../../../components/ThemedIcon';
import type { Episode } from '../../../domain/content';
import { getLocalized } from '../../../domain/language';
import { useLanguages } from '../../../hooks/useLanguages';
import { useEpisodeTitle } from '../useEpisodeTitle';

const MARKERS = {
  completed: { icon: Check, color: 'primary', className: 'bg-primary-container' },
  next: { icon: Play, color: 'foregroundInverse', className: 'bg-foreground' },
  locked: { icon: Lock, color: 'foregroundMuted', className: 'bg-muted-background' },
} as const;

interface EpisodeRowProps {
  episode: Episode;
  isLocked: boolean;
  /** Undefined until the episode is completed. */
  bestMistakes: number | undefined;
  onPress(): void;
}

export function EpisodeRow({
  episode,
  isLocked,
  bestMistakes,
  onPress,
}: EpisodeRowProps): ReactElement {
  const { t } = useTranslation();
  const { base } = useLanguages();
  const title = useEpisodeTitle(episode);
  const unlockedMarker = bestMistakes === undefined ? MARKERS.next : MARKERS.completed;
  const { icon, color, className } = isLocked ? MARKERS.locked : unlockedMarker;

  return (
    <IllustratedRow
      illustration={
        <View className={`h-11 w-11 items-center justify-center rounded-full ${className}`}>
          <ThemedIcon icon={icon} color={color} size={20} />
        </View>
      }
      title={title}
      subtitle={
        isLocked
          ? t('conversation.locked', { number: episode.order - 1 })
          : getLocalized(episode, 'setting', base)
      }
      disabled={isLocked}
      onPress={onPress}
    >
      {bestMistakes === 0 && <Badge tone="reward" label={t('conversation.noMistakes')} />}
      {bestMistakes !== undefined && bestMistakes > 0 && (
        <Badge label={t('conversation.best', { count: bestMistakes })} />
      )}
    </IllustratedRow>
  );
}
