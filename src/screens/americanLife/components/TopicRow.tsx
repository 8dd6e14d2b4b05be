import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Badge } from '../../../components/Badge';
import { IllustratedRow } from '../../../components/IllustratedRow';
import type { LifeTopic } from '../../../domain/content';
import { getLocalized } from '../../../domain/language';
import { isTopicCompleted } from '../../../domain/lifeCheck';
import { useLanguages } from '../../../hooks/useLanguages';
import { TopicIllustration } from '../art/TopicIllustration';

const ILLUSTRATION_SIZE = 72;

interface TopicRowProps {
  topic: LifeTopic;
  /** Undefined until the topic's check is taken. */
  bestScore: number | undefined;
  isNext: boolean;
}

export const TopicRow = memo(function TopicRow({
  topic,
  bestScore,
  isNext,
}: TopicRowProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { base } = useLanguages();
  const total = topic.questions.length;
  const scoreKey = isTopicCompleted(topic, bestScore) ? 'completedScore' : 'bestScore';

  return (
    <IllustratedRow
      illustration={<TopicIllustration topicId={topic.id} size={ILLUSTRATION_SIZE} />}
      title={getLocalized(topic, 'title', base)}
      subtitle={getLocalized(topic, 'summary', base)}
      onPress={() => navigation.navigate('LifeLesson', { topicId: topic.id })}
    >
      {(isNext || bestScore !== undefined) && (
        <View className="flex-row flex-wrap gap-1.5">
          {isNext && <Badge tone="primary" label={t('americanLife.upNext')} />}
          {bestScore !== undefined && (
            <Badge
              tone={bestScore === total ? 'reward' : 'neutral'}
              label={t(`americanLife.${scoreKey}`, { score: bestScore, total })}
            />
          )}
        </View>
      )}
    </IllustratedRow>
  );
});
