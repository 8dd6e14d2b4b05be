import { memo, type ReactElement } from 'react';
import { type LayoutChangeEvent, View } from 'react-native';

import { ChatBubble } from '../../../components/ChatBubble';
import { EntranceView } from '../../../components/EntranceView';
import { ThemedText } from '../../../components/ThemedText';
import type { EpisodeReply, Utterance } from '../../../domain/content';
import type { Turn } from '../../../domain/conversation';
import { getLocalized } from '../../../domain/language';
import { useLanguages } from '../../../hooks/useLanguages';

function getReplyUtterance({ textEn, textEs, audioEn, audioEs }: EpisodeReply): Utterance {
  if (audioEn === undefined || audioEs === undefined) {
    throw new TypeError(`reply "${textEn}" has no audio files`);
  }
  return { en: textEn, es: textEs, audioEn, audioEs };
}

interface ChatTurnProps {
  turn: Turn;
  /** Called for each of the two messages, with its position in the turn's parent. */
  onMessageLayout(event: LayoutChangeEvent): void;
}

/** The coach's line below its scene direction, then the user's accepted reply. */
export const ChatTurn = memo(function ChatTurn({
  turn,
  onMessageLayout,
}: ChatTurnProps): ReactElement {
  const { base } = useLanguages();
  const { node, acceptedReply } = turn;
  const scene = getLocalized(node, 'scene', base);

  return (
    <>
      <View onLayout={onMessageLayout} className="pt-3">
        <EntranceView>
          {scene !== undefined && (
            <ThemedText
              variant="detail"
              color="foregroundMuted"
              className="px-2 pb-4 pt-1 text-center"
            >
              {scene}
            </ThemedText>
          )}
          <ChatBubble
            side="left"
            speaker="coach"
            utterance={{ ...node, en: node.coachEn, es: node.coachEs }}
          />
        </EntranceView>
      </View>
      {acceptedReply !== null && (
        <View onLayout={onMessageLayout} className="pt-3">
          <EntranceView>
            <ChatBubble side="right" utterance={getReplyUtterance(acceptedReply)} />
          </EntranceView>
        </View>
      )}
    </>
  );
});
