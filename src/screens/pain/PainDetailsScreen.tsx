import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import Volume2 from 'lucide-react-native/icons/volume-2';
import { type ReactElement, useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionButton } from '../../components/ActionButton';
import { ScreenFooter } from '../../components/ScreenFooter';
import { ScreenLayout } from '../../components/ScreenLayout';
import { ThemedText } from '../../components/ThemedText';
import type { PainQuestion } from '../../domain/content';
import { toggleAnswerId } from '../../domain/painReport';
import { useRuntime } from '../../hooks/useRuntime';
import { ComplaintSummary } from './components/ComplaintSummary';
import { PainHeader } from './components/PainHeader';
import { QuestionSection } from './components/QuestionSection';
import { UrgentWarning } from './components/UrgentWarning';

export function PainDetailsScreen({
  route,
}: StaticScreenProps<{ regionId: string; complaintId: string }>): ReactElement {
  const { regionId, complaintId } = route.params;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { catalog } = useRuntime();
  const [answerIds, setAnswerIds] = useState<string[]>([]);
  const toggleAnswer = useCallback((question: PainQuestion, answerId: string) => {
    setAnswerIds((currentIds) => toggleAnswerId(currentIds, question, answerId));
  }, []);

  return (
    <ScreenLayout
      header={<PainHeader title={t('pain.detailsTitle')} />}
      contentClassName="gap-5"
      footer={
        <ScreenFooter className="border-t border-outline">
          <ActionButton
            icon={Volume2}
            label={t('pain.sayInEnglish')}
            onPress={() => navigation.navigate('PainReport', { complaintId, answerIds })}
          />
        </ScreenFooter>
      }
    >
      {catalog.getBodyRegion(regionId).isUrgent && <UrgentWarning />}
      <ComplaintSummary regionId={regionId} complaint={catalog.getPainSentence(complaintId)} />
      <ThemedText variant="detail" color="foregroundMuted" className="-mb-2">
        {t('pain.detailsHint')}
      </ThemedText>
      {catalog.pain.questions.map((question) => (
        <QuestionSection
          key={question.id}
          question={question}
          answerIds={answerIds}
          onToggle={toggleAnswer}
        />
      ))}
    </ScreenLayout>
  );
}
