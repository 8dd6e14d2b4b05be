import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { QuizLayout } from '../../../components/QuizLayout';
import { SessionHeader } from '../../../components/SessionHeader';
import { getLocalized } from '../../../domain/language';
import type { Question } from '../../../domain/questions';
import type { StudySource } from '../../../domain/studySource';
import { useAnswerRecorder } from '../../../hooks/useAnswerRecorder';
import { useLanguages } from '../../../hooks/useLanguages';
import { useQuiz } from '../../../hooks/useQuiz';
import { useRuntime } from '../../../hooks/useRuntime';
import { useSourceName } from '../../../hooks/useSourceName';
import { ListeningPrompt } from './ListeningPrompt';

interface ListeningQuizProps {
  source: StudySource;
  questions: readonly Question[];
  onFinish(outcomes: boolean[]): void;
}

export function ListeningQuiz({ source, questions, onFinish }: ListeningQuizProps): ReactElement {
  const { t } = useTranslation();
  const { clipPlayer } = useRuntime();
  const { base, target } = useLanguages();
  const headerLabel = t('listening.header', { source: useSourceName(source) });
  const recordAnswer = useAnswerRecorder();
  const quiz = useQuiz({
    questions,
    onAnswer: (question, isCorrect) => recordAnswer(isCorrect, question.item),
    onFinish,
  });
  const { item, options } = quiz.question;
  const file = getLocalized(item, 'audio', target);

  useEffect(() => clipPlayer.playClip(file), [clipPlayer, file]);

  return (
    <QuizLayout
      quiz={quiz}
      header={<SessionHeader stepLabels={[headerLabel]} fraction={quiz.fraction} />}
      optionTexts={options.map((option) => option[base])}
      optionLanguage={base}
      feedbackLines={[
        t('listening.heard', { text: item[target] }),
        t('listening.meaning', { text: item[base] }),
      ]}
    >
      <ListeningPrompt file={file} text={item[target]} isAnswered={quiz.pickedIndex !== null} />
    </QuizLayout>
  );
}
