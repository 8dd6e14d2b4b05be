import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Language } from '../domain/language';
import type { QuizQuestion } from '../domain/quiz';
import type { Quiz } from '../hooks/useQuiz';
import { useScrollReset } from '../hooks/useScrollReset';
import { AnswerOption, getAnswerStatus } from './AnswerOption';
import { FeedbackPanel } from './FeedbackPanel';
import { ScreenLayout } from './ScreenLayout';
import { ThemedText } from './ThemedText';

interface QuizLayoutProps {
  quiz: Quiz<QuizQuestion>;
  header: ReactNode;
  optionTexts: readonly string[];
  optionLanguage: Language;
  /** Shown once the question is answered. `*asterisks*` mark bold words. */
  feedbackLines: readonly string[];
  /** The prompt. */
  children: ReactNode;
}

/** The screen of one multiple-choice question and its feedback. */
export function QuizLayout({
  quiz,
  header,
  optionTexts,
  optionLanguage,
  feedbackLines,
  children,
}: QuizLayoutProps): ReactElement {
  const { t } = useTranslation();
  const { pickedIndex, questionNumber, questionCount } = quiz;
  const { correctIndex } = quiz.question;
  const scrollRef = useScrollReset(questionNumber);

  return (
    <ScreenLayout
      header={header}
      scrollRef={scrollRef}
      contentClassName="pt-5"
      footer={
        pickedIndex !== null && (
          <FeedbackPanel
            isCorrect={pickedIndex === correctIndex}
            lines={feedbackLines}
            onContinue={quiz.continueQuiz}
          />
        )
      }
    >
      <ThemedText variant="detail" color="foregroundMuted">
        {t('quiz.position', { number: questionNumber, total: questionCount })}
      </ThemedText>
      {children}
      <View className="gap-2.5 pt-5">
        {optionTexts.map((text, index) => (
          <AnswerOption
            key={index}
            text={text}
            language={optionLanguage}
            status={getAnswerStatus(index, pickedIndex, correctIndex)}
            onPick={() => getAnswerStatus(index, quiz.pickOption(index), correctIndex)}
          />
        ))}
      </View>
    </ScreenLayout>
  );
}
