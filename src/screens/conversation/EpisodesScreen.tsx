import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionButton } from '../../components/ActionButton';
import { MenuGroup } from '../../components/MenuGroup';
import { ScreenFooter } from '../../components/ScreenFooter';
import { ScreenHeader } from '../../components/ScreenHeader';
import { ScreenLayout } from '../../components/ScreenLayout';
import type { Episode } from '../../domain/content';
import { countCompletedEpisodes, isEpisodeLocked } from '../../domain/conversation';
import { useProgress } from '../../hooks/useProgress';
import { useRuntime } from '../../hooks/useRuntime';
import { EpisodeRow } from './components/EpisodeRow';
import { SeasonIntroduction } from './components/SeasonIntroduction';

export function EpisodesScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { episodes } = useRuntime().catalog;
  const episodeResults = useProgress((state) => state.results.episodes);
  const nextEpisode = episodes.find(({ id }) => episodeResults[id] === undefined);
  const total = episodes.length;
  const completed = countCompletedEpisodes(episodes, episodeResults);

  function openEpisode(episode: Episode): void {
    navigation.navigate('Conversation', { episodeId: episode.id });
  }

  return (
    <ScreenLayout
      header={<ScreenHeader />}
      contentClassName="gap-6"
      footer={
        nextEpisode && (
          <ScreenFooter className="border-t border-outline">
            <ActionButton
              label={t('conversation.play', { number: nextEpisode.order })}
              onPress={() => openEpisode(nextEpisode)}
            />
          </ScreenFooter>
        )
      }
    >
      <SeasonIntroduction episodeCount={total} />
      <MenuGroup title={t('conversation.completedCount', { completed, total })}>
        {episodes.map((episode) => (
          <EpisodeRow
            key={episode.id}
            episode={episode}
            isLocked={isEpisodeLocked(episode, episodes, episodeResults)}
            bestMistakes={episodeResults[episode.id]?.bestMistakes}
            onPress={() => openEpisode(episode)}
          />
        ))}
      </MenuGroup>
    </ScreenLayout>
  );
}
