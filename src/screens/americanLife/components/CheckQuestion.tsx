import type { ReactElement } from 'react';

import { QuizLayout } from '../../../components/QuizLayout';
import { SessionHeader } from '../../../components/SessionHeader';
import { ThemedText } from '../../../components/ThemedText';
import type { LifeTopic } from '../../../domain/content';
import { getLocalized } from '../../../domain/language';
import type { LifeQuestion } from '../../../domain/lifeCheck';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { useLanguages } from '../../../hooks/useLanguages';
import type { Quiz } from '../../../hooks/useQuiz';

interface CheckQuestionProps {
  topic: LifeTopic;
  quiz: Quiz<LifeQuestion>;
}

export function CheckQuestion({ topic, quiz }: CheckQuestionProps): ReactElement {
  const { base } = useLanguages();
  const { question, fraction } = quiz;
  const prompt = getLocalized(question, 'prompt', base);
  useAnnouncement(prompt);

  return (
    <QuizLayout
      quiz={quiz}
      header={
        <SessionHeader stepLabels={[getLocalized(topic, 'title', base)]} fraction={fraction} />
      }
      optionTexts={question.options.map((option) => option[base])}
      optionLanguage={base}
      feedbackLines={[getLocalized(question, 'explanation', base)]}
    >
      <ThemedText variant="heading" role="heading" className="pt-1">
        {prompt}
      </ThemedText>
    </QuizLayout>
  );
}
