import type { ReactElement } from 'react';
import { View } from 'react-native';

import { PlayButton } from '../../../components/PlayButton';
import { type TextVariant, ThemedText } from '../../../components/ThemedText';
import type { Utterance } from '../../../domain/content';
import { getLocalized, type Language } from '../../../domain/language';
import { useClip } from '../../../hooks/useClip';
import type { ColorRole } from '../../../theme/tokens';

interface SpokenLineProps {
  utterance: Utterance;
  language: Language;
  variant: TextVariant;
  color: ColorRole;
  /** Replaces `color` while the line's clip plays. */
  playingColor?: ColorRole;
}

export function SpokenLine({
  utterance,
  language,
  variant,
  color,
  playingColor = color,
}: SpokenLineProps): ReactElement {
  const file = getLocalized(utterance, 'audio', language);
  const isPlaying = useClip(file).status === 'playing';
  return (
    <View className="-mr-3 flex-row items-center">
      <ThemedText
        variant={variant}
        color={isPlaying ? playingColor : color}
        language={language}
        className="flex-1 py-1"
      >
        {utterance[language]}
      </ThemedText>
      <PlayButton variant="plain" file={file} text={utterance[language]} />
    </View>
  );
}
