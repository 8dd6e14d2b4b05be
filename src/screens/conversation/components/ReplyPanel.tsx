import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { type LayoutChangeEvent, View } from 'react-native';

import { AnswerOption, type AnswerStatus } from '../../../components/AnswerOption';
import { ThemedText } from '../../../components/ThemedText';
import type { EpisodeReply } from '../../../domain/content';
import type { Turn } from '../../../domain/conversation';
import { getLocalized } from '../../../domain/language';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { useLanguages } from '../../../hooks/useLanguages';

const HEADER_CLASS_NAME = '-mx-gutter border-t border-outline px-gutter pb-3 pt-4';

function getReplyStatus({ acceptedReply, wrongReplies }: Turn, reply: EpisodeReply): AnswerStatus {
  if (acceptedReply !== null) {
    return reply === acceptedReply ? 'correct' : 'inactive';
  }
  return wrongReplies.includes(reply) ? 'wrong' : 'idle';
}

function Correction({ reply }: { reply: EpisodeReply }): ReactElement {
  const { t } = useTranslation();
  const { base } = useLanguages();
  const title = t('conversation.tryAgain');
  const meaning = t('conversation.replyMeaning', { text: getLocalized(reply, 'text', base) });
  const explanation = [meaning, getLocalized(reply, 'correction', base)].join(' ');
  useAnnouncement(`${title} ${explanation}`);

  return (
    <ThemedText variant="detail">
      <ThemedText variant="detailStrong" color="error">
        {title}
      </ThemedText>{' '}
      {explanation}
    </ThemedText>
  );
}

interface ReplyPanelProps {
  turn: Turn;
  onReply(reply: EpisodeReply): Turn;
  /** Called for each new correction, with its position in the panel's parent. */
  onCorrectionLayout(event: LayoutChangeEvent): void;
}

export function ReplyPanel({ turn, onReply, onCorrectionLayout }: ReplyPanelProps): ReactElement {
  const { t } = useTranslation();
  const { target } = useLanguages();
  const wrongReply = turn.acceptedReply === null ? turn.wrongReplies.at(-1) : undefined;

  return (
    <>
      {wrongReply === undefined ? (
        <View className={HEADER_CLASS_NAME}>
          <ThemedText variant="detailStrong" color="foregroundMuted">
            {t('conversation.chooseReply')}
          </ThemedText>
        </View>
      ) : (
        <View key={wrongReply.textEn} onLayout={onCorrectionLayout} className={HEADER_CLASS_NAME}>
          <Correction reply={wrongReply} />
        </View>
      )}
      <View className="gap-2.5">
        {turn.node.replies.map((reply) => (
          <AnswerOption
            key={reply.textEn}
            text={getLocalized(reply, 'text', target)}
            language={target}
            status={getReplyStatus(turn, reply)}
            onPick={() => getReplyStatus(onReply(reply), reply)}
          />
        ))}
      </View>
    </>
  );
}
