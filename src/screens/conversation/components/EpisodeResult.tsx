import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { SpeakerAvatar } from '../../../components/art/SpeakerAvatar';
import { Badge } from '../../../components/Badge';
import { ResultLayout } from '../../../components/result/ResultLayout';
import { ThemedText } from '../../../components/ThemedText';
import type { Episode } from '../../../domain/content';
import type { ConversationScore } from '../../../domain/conversation';
import { getLocalized } from '../../../domain/language';
import { calculateSessionXp } from '../../../domain/xp';
import { useHomeAction } from '../../../hooks/useHomeAction';
import { useLanguages } from '../../../hooks/useLanguages';
import { useRuntime } from '../../../hooks/useRuntime';
import { useEpisodeTitle } from '../useEpisodeTitle';

const AVATAR_SIZE = 120;

interface EpisodeResultProps {
  episode: Episode;
  score: ConversationScore;
  previousBestMistakes: number | undefined;
}

export function EpisodeResult({
  episode,
  score,
  previousBestMistakes,
}: EpisodeResultProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { base } = useLanguages();
  const homeAction = useHomeAction();
  const subtitle = useEpisodeTitle(episode);
  const nextEpisode = useRuntime().catalog.episodes.find(
    ({ order }) => order === episode.order + 1,
  );
  const { turnCount, firstTryCount, mistakeCount } = score;
  const isPerfect = mistakeCount === 0;
  const isNewBest = previousBestMistakes !== undefined && mistakeCount < previousBestMistakes;
  const episodeTitleKey = isPerfect ? 'perfectTitle' : 'title';

  const episodesAction = { label: t('conversation.result.episodes'), onPress: navigation.goBack };
  const nextAction = nextEpisode && {
    label: t('conversation.result.nextEpisode'),
    onPress: () => navigation.navigate('Conversation', { episodeId: nextEpisode.id }),
  };

  return (
    <ResultLayout
      illustration={<SpeakerAvatar speaker="coach" size={AVATAR_SIZE} />}
      title={t(`conversation.result.${nextEpisode ? episodeTitleKey : 'seasonTitle'}`)}
      subtitle={subtitle}
      isCelebration={isPerfect || isNewBest || nextEpisode === undefined}
      primaryStatistic={{
        label: t('conversation.result.firstTry'),
        value: `${firstTryCount}/${turnCount}`,
      }}
      secondaryStatistic={{
        label: t('conversation.result.mistakes', { count: mistakeCount }),
        value: mistakeCount,
      }}
      xpEarned={calculateSessionXp('conversation', firstTryCount)}
      secondaryAction={nextAction ? episodesAction : homeAction}
      primaryAction={nextAction ?? episodesAction}
    >
      {isNewBest && (
        <View className="items-center">
          <Badge
            tone="reward"
            label={t('conversation.result.newBest', { count: previousBestMistakes })}
          />
        </View>
      )}
      <View className="gap-2 rounded-card bg-muted-background p-4">
        <ThemedText>{getLocalized(episode, 'epilogue', base)}</ThemedText>
        {nextEpisode && (
          <ThemedText variant="label">
            {t('conversation.result.upNext', { title: getLocalized(nextEpisode, 'title', base) })}
          </ThemedText>
        )}
      </View>
    </ResultLayout>
  );
}
