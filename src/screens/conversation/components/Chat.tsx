import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ActionButton } from '../../../components/ActionButton';
import { ScreenLayout } from '../../../components/ScreenLayout';
import { ThemedText } from '../../../components/ThemedText';
import type { EpisodeReply } from '../../../domain/content';
import { type ConversationState, getCurrentTurn, type Turn } from '../../../domain/conversation';
import { getLocalized } from '../../../domain/language';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { useLanguages } from '../../../hooks/useLanguages';
import { useAnchorScroll } from '../useAnchorScroll';
import { ChatHeader } from './ChatHeader';
import { ChatTurn } from './ChatTurn';
import { ReplyPanel } from './ReplyPanel';

interface ChatProps {
  state: ConversationState;
  onReply(reply: EpisodeReply): Turn;
  onFinish(): void;
}

export function Chat({ state, onReply, onFinish }: ChatProps): ReactElement {
  const { t } = useTranslation();
  const { base } = useLanguages();
  const { scrollRef, setAnchor, scrollToAnchor } = useAnchorScroll();
  const { episode, turns, phase } = state;
  const currentTurn = getCurrentTurn(state);
  useAnnouncement(getLocalized(currentTurn.node, 'scene', base) ?? null);

  return (
    <ScreenLayout
      header={<ChatHeader episode={episode} />}
      scrollRef={scrollRef}
      onContentSizeChange={scrollToAnchor}
    >
      <ThemedText variant="detailStrong" className="px-4 pt-5 text-center">
        {getLocalized(episode, 'setting', base)}
      </ThemedText>
      {turns.map((turn) => (
        <ChatTurn key={turn.node.id} turn={turn} onMessageLayout={setAnchor} />
      ))}
      <View className="min-h-5 grow" />
      {phase === 'ended' ? (
        <ActionButton label={t('conversation.finish')} onPress={onFinish} />
      ) : (
        <ReplyPanel turn={currentTurn} onReply={onReply} onCorrectionLayout={setAnchor} />
      )}
    </ScreenLayout>
  );
}
