import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { LeaveConfirmation } from '../../components/LeaveConfirmation';
import type { Episode } from '../../domain/content';
import { calculateScore, isConversationCompleted } from '../../domain/conversation';
import { useRuntime } from '../../hooks/useRuntime';
import { Chat } from './components/Chat';
import { EpisodeResult } from './components/EpisodeResult';
import { useConversation } from './useConversation';

function EpisodeFlow({ episode }: { episode: Episode }): ReactElement {
  const { state, previousBestMistakes, pickReply, finishEpisode } = useConversation(episode);
  if (state.phase === 'finished') {
    return (
      <EpisodeResult
        episode={episode}
        score={calculateScore(state)}
        previousBestMistakes={previousBestMistakes}
      />
    );
  }
  return (
    <>
      <Chat state={state} onReply={pickReply} onFinish={finishEpisode} />
      {!isConversationCompleted(state) && <LeaveConfirmation />}
    </>
  );
}

export function ConversationScreen({
  route,
}: StaticScreenProps<{ episodeId: string }>): ReactElement {
  const episode = useRuntime().catalog.getEpisode(route.params.episodeId);
  return <EpisodeFlow key={episode.id} episode={episode} />;
}
