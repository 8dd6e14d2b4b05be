import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { PlayButton } from '../../../components/PlayButton';
import { QuizLayout } from '../../../components/QuizLayout';
import { ThemedText } from '../../../components/ThemedText';
import { getElement } from '../../../domain/arrays';
import { getLocalized } from '../../../domain/language';
import type { Question } from '../../../domain/questions';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { useAnswerRecorder } from '../../../hooks/useAnswerRecorder';
import { useLanguages } from '../../../hooks/useLanguages';
import { useQuiz } from '../../../hooks/useQuiz';
import { useRuntime } from '../../../hooks/useRuntime';
import { TrainingHeader } from './TrainingHeader';

interface QuizStepProps {
  questions: readonly Question[];
  onFinish(outcomes: boolean[]): void;
}

export function QuizStep({ questions, onFinish }: QuizStepProps): ReactElement {
  const { t } = useTranslation();
  const { clipPlayer } = useRuntime();
  const { base, target } = useLanguages();
  const recordAnswer = useAnswerRecorder();
  const quiz = useQuiz({
    questions,
    onAnswer(question, isCorrect) {
      recordAnswer(isCorrect, question.item);
      clipPlayer.playClip(getLocalized(question.item, 'audio', target));
    },
    onFinish,
  });
  const { item, options, correctIndex } = quiz.question;
  const picked = getElement(options, quiz.pickedIndex ?? correctIndex);
  useAnnouncement(item[base]);

  // Once the answer is known, the button replays it instead of the prompt.
  const audioLanguage = quiz.pickedIndex === null ? base : target;
  const feedbackLines =
    picked === item
      ? [`*${item[target]}*`]
      : [
          t('quiz.pickedMeaning', { text: picked[base] }),
          t('quiz.correctAnswer', { text: item[target] }),
        ];

  return (
    <QuizLayout
      quiz={quiz}
      header={<TrainingHeader step="quiz" fraction={quiz.fraction} />}
      optionTexts={options.map((option) => option[target])}
      optionLanguage={target}
      feedbackLines={feedbackLines}
    >
      <View className="flex-row items-center gap-3">
        <ThemedText variant="display" role="heading" className="flex-1">
          {item[base]}
        </ThemedText>
        <PlayButton file={getLocalized(item, 'audio', audioLanguage)} text={item[audioLanguage]} />
      </View>
    </QuizLayout>
  );
}
