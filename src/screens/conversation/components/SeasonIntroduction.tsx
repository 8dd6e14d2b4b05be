import Ear from 'lucide-react-native/icons/ear';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { SpeakerAvatar } from '../../../components/art/SpeakerAvatar';
import { ScreenTitle } from '../../../components/ScreenTitle';
import { ThemedIcon } from '../../../components/ThemedIcon';
import { ThemedText } from '../../../components/ThemedText';

const AVATAR_SIZE = 80;

const HOW_TO_PLAY_STEPS = [
  { name: 'listen', icon: Ear },
  { name: 'reply', icon: MessageCircle },
  { name: 'retry', icon: RotateCcw },
] as const;

export function SeasonIntroduction({ episodeCount }: { episodeCount: number }): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="gap-4">
      <View className="flex-row items-center gap-3">
        <ScreenTitle
          title={t('conversation.seasonTitle')}
          subtitle={t('conversation.seasonSubtitle', { total: episodeCount })}
          className="flex-1"
        />
        <SpeakerAvatar speaker="coach" size={AVATAR_SIZE} />
      </View>
      <View className="gap-2.5 rounded-card bg-muted-background p-4">
        {HOW_TO_PLAY_STEPS.map(({ name, icon }) => (
          <View key={name} className="flex-row items-center gap-3">
            <ThemedIcon icon={icon} size={18} />
            <ThemedText variant="detail" className="flex-1">
              {t(`conversation.howToPlay.${name}`)}
            </ThemedText>
          </View>
        ))}
      </View>
    </View>
  );
}
