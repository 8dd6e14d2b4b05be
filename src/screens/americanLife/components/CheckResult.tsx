import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MenuGroup } from '../../../components/MenuGroup';
import { MenuItem } from '../../../components/MenuItem';
import { ResultLayout } from '../../../components/result/ResultLayout';
import type { LifeTopic } from '../../../domain/content';
import { getLocalized } from '../../../domain/language';
import { calculateGrade } from '../../../domain/lifeCheck';
import { countCorrect } from '../../../domain/quiz';
import { calculateSessionXp } from '../../../domain/xp';
import { useLanguages } from '../../../hooks/useLanguages';
import { useNextTopic } from '../../../hooks/useNextTopic';
import { TopicIllustration } from '../art/TopicIllustration';

const ILLUSTRATION_SIZE = 104;

interface CheckResultProps {
  topic: LifeTopic;
  outcomes: readonly boolean[];
  onAgain(): void;
}

export function CheckResult({ topic, outcomes, onAgain }: CheckResultProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { base } = useLanguages();
  const nextTopic = useNextTopic();
  const correctCount = countCorrect(outcomes);
  const grade = calculateGrade(correctCount, outcomes.length);
  const missedQuestions = topic.questions.filter((_, index) => !outcomes[index]);

  const primaryAction =
    nextTopic === undefined || grade === 'failed'
      ? { label: t('results.again'), onPress: onAgain }
      : {
          label: t('americanLife.nextTopic'),
          onPress: () =>
            navigation.dispatch(StackActions.popTo('LifeLesson', { topicId: nextTopic.id })),
        };

  return (
    <ResultLayout
      illustration={<TopicIllustration topicId={topic.id} size={ILLUSTRATION_SIZE} />}
      title={t(`americanLife.grades.${grade}`)}
      subtitle={getLocalized(topic, 'title', base)}
      isCelebration={grade === 'perfect'}
      outcomes={outcomes}
      primaryStatistic={{ label: t('results.score'), value: `${correctCount}/${outcomes.length}` }}
      xpEarned={calculateSessionXp('life', correctCount)}
      secondaryAction={{
        label: t('americanLife.topics'),
        onPress: () => navigation.dispatch(StackActions.popTo('AmericanLife')),
      }}
      primaryAction={primaryAction}
    >
      {missedQuestions.length > 0 && (
        <MenuGroup title={t('americanLife.review')}>
          {missedQuestions.map((question) => (
            <MenuItem
              key={question.promptEn}
              title={getLocalized(question, 'prompt', base)}
              subtitle={getLocalized(question, 'explanation', base)}
            />
          ))}
        </MenuGroup>
      )}
    </ResultLayout>
  );
}
