import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { SpeakerAvatar } from '../../../components/art/SpeakerAvatar';
import { ScreenHeader } from '../../../components/ScreenHeader';
import { ThemedText } from '../../../components/ThemedText';
import type { Episode } from '../../../domain/content';
import { useEpisodeTitle } from '../useEpisodeTitle';

const AVATAR_SIZE = 40;

export function ChatHeader({ episode }: { episode: Episode }): ReactElement {
  const { t } = useTranslation();
  const title = useEpisodeTitle(episode);
  return (
    <View className="border-b border-outline pb-1">
      <ScreenHeader exit="close">
        <SpeakerAvatar speaker="coach" size={AVATAR_SIZE} />
        <View className="flex-1 pl-3">
          <ThemedText variant="labelCompact" role="heading" numberOfLines={1}>
            {t('conversation.coachName')}
          </ThemedText>
          <ThemedText variant="compact" color="foregroundMuted" numberOfLines={1}>
            {title}
          </ThemedText>
        </View>
      </ScreenHeader>
    </View>
  );
}
