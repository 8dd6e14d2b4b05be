import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Utterance } from '../domain/content';
import type { Speaker } from '../domain/contentSources';
import { getLocalized } from '../domain/language';
import { useLanguages } from '../hooks/useLanguages';
import { SpeakerAvatar } from './art/SpeakerAvatar';
import { PlayButton } from './PlayButton';
import { ThemedText } from './ThemedText';

const AVATAR_SIZE = 36;

interface ChatBubbleProps {
  utterance: Utterance;
  side: 'left' | 'right';
  /** Shows this speaker's avatar beside the bubble. */
  speaker?: Speaker;
}

/** Shows a line in the target language, with its translation and its audio. */
export function ChatBubble({ utterance, side, speaker }: ChatBubbleProps): ReactElement {
  const { t } = useTranslation();
  const { base, target } = useLanguages();
  const isLeft = side === 'left';
  const bubbleClassName = isLeft
    ? 'rounded-br-card bg-muted-background'
    : 'rounded-bl-card bg-primary-container';

  return (
    <View className={`items-end gap-2 ${isLeft ? 'flex-row pr-4' : 'flex-row-reverse pl-4'}`}>
      {speaker !== undefined && (
        <View accessible role="img" aria-label={t(`common.speakers.${speaker}`)}>
          <SpeakerAvatar speaker={speaker} size={AVATAR_SIZE} />
        </View>
      )}
      <View className={`shrink rounded-t-card pb-3 pl-4 ${bubbleClassName}`}>
        <View className="flex-row justify-between">
          <ThemedText variant="label" language={target} className="shrink pt-3">
            {utterance[target]}
          </ThemedText>
          <View className="-mb-3">
            <PlayButton
              variant="plain"
              file={getLocalized(utterance, 'audio', target)}
              text={utterance[target]}
            />
          </View>
        </View>
        <View className="pointer-events-none pr-4 pt-0.5">
          <ThemedText variant="detail" color="foregroundMuted">
            {utterance[base]}
          </ThemedText>
        </View>
      </View>
    </View>
  );
}
