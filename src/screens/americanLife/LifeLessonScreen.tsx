import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionButton } from '../../components/ActionButton';
import { ScreenFooter } from '../../components/ScreenFooter';
import { ScreenHeader } from '../../components/ScreenHeader';
import { ScreenLayout } from '../../components/ScreenLayout';
import { ScreenTitle } from '../../components/ScreenTitle';
import { getLocalized } from '../../domain/language';
import { useLanguages } from '../../hooks/useLanguages';
import { useRuntime } from '../../hooks/useRuntime';
import { TopicIllustration } from './art/TopicIllustration';
import { Checklist } from './components/Checklist';
import { KeyPhrases } from './components/KeyPhrases';
import { LessonSection } from './components/LessonSection';

const BANNER_HEIGHT = 148;

export function LifeLessonScreen({ route }: StaticScreenProps<{ topicId: string }>): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { base } = useLanguages();
  const { topicId } = route.params;
  const topic = useRuntime().catalog.getLifeTopic(topicId);

  return (
    <ScreenLayout
      // A check's result reuses this route for the next topic, which starts at the top, unchecked.
      key={topicId}
      header={<ScreenHeader />}
      contentClassName="gap-5"
      footer={
        <ScreenFooter className="border-t border-outline">
          <ActionButton
            label={t('americanLife.startCheck')}
            onPress={() => navigation.navigate('LifeCheck', { topicId })}
          />
        </ScreenFooter>
      }
    >
      <TopicIllustration isBanner topicId={topicId} size={BANNER_HEIGHT} />
      <ScreenTitle
        title={getLocalized(topic, 'title', base)}
        subtitle={getLocalized(topic, 'summary', base)}
      />
      {topic.sections.map((section) => (
        <LessonSection key={section.id} section={section} />
      ))}
      {topic.checklist && <Checklist entries={topic.checklist.map((entry) => entry[base])} />}
      <KeyPhrases itemIds={topic.phraseItemIds} />
    </ScreenLayout>
  );
}
