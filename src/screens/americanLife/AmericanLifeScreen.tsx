import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { LinearProgress } from '../../components/LinearProgress';
import { MenuGroup } from '../../components/MenuGroup';
import { ScreenHeader } from '../../components/ScreenHeader';
import { ScreenLayout } from '../../components/ScreenLayout';
import { ScreenTitle } from '../../components/ScreenTitle';
import { ThemedText } from '../../components/ThemedText';
import { isTopicCompleted } from '../../domain/lifeCheck';
import { useNextTopic } from '../../hooks/useNextTopic';
import { useProgress } from '../../hooks/useProgress';
import { useRuntime } from '../../hooks/useRuntime';
import { TopicRow } from './components/TopicRow';

export function AmericanLifeScreen(): ReactElement {
  const { t } = useTranslation();
  const { lifeTopics } = useRuntime().catalog;
  const topicResults = useProgress((state) => state.results.lifeTopics);
  const nextTopic = useNextTopic();
  const total = lifeTopics.length;
  const completed = lifeTopics.filter((topic) =>
    isTopicCompleted(topic, topicResults[topic.id]?.bestScore),
  ).length;
  const progressLabel = t('americanLife.completedCount', { completed, total });

  return (
    <ScreenLayout header={<ScreenHeader />}>
      <ScreenTitle title={t('americanLife.title')} subtitle={t('americanLife.subtitle')} />
      <View className="gap-2 pb-3 pt-5">
        <ThemedText aria-hidden variant="detailStrong">
          {progressLabel}
        </ThemedText>
        <LinearProgress fraction={completed / total} label={progressLabel} />
      </View>
      <MenuGroup>
        {lifeTopics.map((topic) => (
          <TopicRow
            key={topic.id}
            topic={topic}
            bestScore={topicResults[topic.id]?.bestScore}
            isNext={topic === nextTopic}
          />
        ))}
      </MenuGroup>
    </ScreenLayout>
  );
}
