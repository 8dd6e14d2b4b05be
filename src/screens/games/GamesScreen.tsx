import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { SpeakerPortrait } from '../../components/art/SpeakerAvatar';
import { Badge } from '../../components/Badge';
import { DeferredMount } from '../../components/DeferredMount';
import { ScreenLayout } from '../../components/ScreenLayout';
import { ScreenTitle } from '../../components/ScreenTitle';
import { countCompletedEpisodes } from '../../domain/conversation';
import { useProgress } from '../../hooks/useProgress';
import { useRuntime } from '../../hooks/useRuntime';
import { GamePicture } from './art/GamePicture';
import { BestScoreBadge } from './components/BestScoreBadge';
import { GameTile } from './components/GameTile';
import { useLargeText } from './useLargeText';

const SCORED_GAMES = [
  { gameId: 'streetball', routeName: 'Streetball' },
  { gameId: 'bases', routeName: 'StreetBases' },
  { gameId: 'derby', routeName: 'Derby' },
] as const;

function CompletedEpisodesBadge(): ReactElement {
  const { t } = useTranslation();
  const { episodes } = useRuntime().catalog;
  const completed = useProgress(({ results }) =>
    countCompletedEpisodes(episodes, results.episodes),
  );
  return (
    <Badge
      tone={completed > 0 ? 'reward' : 'neutral'}
      label={t('games.conversation.completed', { completed, total: episodes.length })}
    />
  );
}

export function GamesScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isLargeText, measureLine } = useLargeText('title');

  return (
    <ScreenLayout isTab contentClassName="gap-4 pt-4">
      <View onLayout={measureLine}>
        <ScreenTitle title={t('common.tabs.games')} />
      </View>
      <DeferredMount>
        <View className="flex-row flex-wrap gap-3">
          {SCORED_GAMES.map(({ gameId, routeName }) => (
            <GameTile
              key={gameId}
              name={t(`games.${gameId}.name`)}
              tagline={t(`games.${gameId}.tagline`)}
              picture={<GamePicture gameId={gameId} />}
              badge={<BestScoreBadge gameId={gameId} />}
              isFullWidth={isLargeText}
              onPress={() => navigation.navigate(routeName)}
            />
          ))}
          <GameTile
            name={t('games.conversation.name')}
            tagline={t('games.conversation.tagline')}
            picture={<SpeakerPortrait speaker="coach" />}
            badge={<CompletedEpisodesBadge />}
            isFullWidth={isLargeText}
            onPress={() => navigation.navigate('Episodes')}
          />
        </View>
      </DeferredMount>
    </ScreenLayout>
  );
}
