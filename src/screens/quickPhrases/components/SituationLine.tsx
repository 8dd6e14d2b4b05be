import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { SpeakerAvatar } from '../../../components/art/SpeakerAvatar';
import { ItemLink } from '../../../components/ItemLink';
import { ItemText } from '../../../components/ItemText';
import { PlayButton } from '../../../components/PlayButton';
import { ThemedText } from '../../../components/ThemedText';
import type { Item } from '../../../domain/content';
import type { Speaker } from '../../../domain/contentSources';
import { getLocalized } from '../../../domain/language';
import { useLanguages } from '../../../hooks/useLanguages';

const AVATAR_SIZE = 36;

const FIRST_SPEAKER_CLASS_NAMES = {
  row: 'flex-row',
  bubble: 'rounded-br-card bg-muted-background',
};
const SECOND_SPEAKER_CLASS_NAMES = {
  row: 'flex-row-reverse',
  bubble: 'rounded-bl-card bg-primary-container',
};

interface SituationLineProps {
  item: Item;
  speaker: Speaker;
  isFirstSpeaker: boolean;
}

export function SituationLine({ item, speaker, isFirstSpeaker }: SituationLineProps): ReactElement {
  const { t } = useTranslation();
  const { base, target } = useLanguages();
  const { row, bubble } = isFirstSpeaker ? FIRST_SPEAKER_CLASS_NAMES : SECOND_SPEAKER_CLASS_NAMES;

  return (
    <View className={`items-end gap-2 ${row}`}>
      <SpeakerAvatar speaker={speaker} size={AVATAR_SIZE} />
      <View className={`flex-1 flex-row items-center rounded-t-card py-2.5 pl-3.5 ${bubble}`}>
        <ItemLink item={item}>
          <ThemedText variant="caption" color="foregroundMuted">
            {t(`common.speakers.${speaker}`)}
          </ThemedText>
          <ItemText item={item} languages={{ base, target }} />
        </ItemLink>
        <PlayButton
          variant="plain"
          file={getLocalized(item, 'audio', target)}
          text={item[target]}
        />
      </View>
    </View>
  );
}
