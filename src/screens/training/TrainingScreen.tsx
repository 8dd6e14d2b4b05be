import type { StaticScreenProps } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';

import { LeaveConfirmation } from '../../components/LeaveConfirmation';
import { QuizSummary } from '../../components/result/QuizSummary';
import type { StudySource } from '../../domain/studySource';
import { DialogueStep } from './components/DialogueStep';
import { QuizStep } from './components/QuizStep';
import { VocabularyStep } from './components/VocabularyStep';
import { useTrainingSession } from './useTrainingSession';

interface TrainingFlowProps {
  source: StudySource;
  onAgain(): void;
}

function TrainingFlow({ source, onAgain }: TrainingFlowProps): ReactElement {
  const { plan, stage, startStep, finishSession } = useTrainingSession(source);

  if (stage.step === 'summary') {
    return (
      <QuizSummary sessionType="training" plan={plan} outcomes={stage.outcomes} onAgain={onAgain} />
    );
  }
  return (
    <>
      {stage.step === 'vocabulary' && (
        <VocabularyStep cards={plan.items} onFinish={() => startStep('dialogue')} />
      )}
      {stage.step === 'dialogue' && (
        <DialogueStep dialogue={plan.dialogue} onFinish={() => startStep('quiz')} />
      )}
      {stage.step === 'quiz' && <QuizStep questions={plan.questions} onFinish={finishSession} />}
      <LeaveConfirmation />
    </>
  );
}

export function TrainingScreen({
  route,
}: StaticScreenProps<{ source: StudySource }>): ReactElement {
  const [sessionNumber, setSessionNumber] = useState(1);
  return (
    <TrainingFlow
      key={sessionNumber}
      source={route.params.source}
      onAgain={() => setSessionNumber(sessionNumber + 1)}
    />
  );
}
