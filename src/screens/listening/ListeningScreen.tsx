import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { LeaveConfirmation } from '../../components/LeaveConfirmation';
import { QuizSummary } from '../../components/result/QuizSummary';
import type { StudySource } from '../../domain/studySource';
import { ListeningQuiz } from './components/ListeningQuiz';
import { useListeningSession } from './useListeningSession';

export function ListeningScreen({
  route,
}: StaticScreenProps<{ source: StudySource }>): ReactElement {
  const { source } = route.params;
  const { plan, outcomes, finishSession, restartSession } = useListeningSession(source);

  if (outcomes !== null) {
    return (
      <QuizSummary
        sessionType="listening"
        plan={plan}
        outcomes={outcomes}
        onAgain={restartSession}
      />
    );
  }
  return (
    <>
      <ListeningQuiz source={source} questions={plan.questions} onFinish={finishSession} />
      <LeaveConfirmation />
    </>
  );
}
