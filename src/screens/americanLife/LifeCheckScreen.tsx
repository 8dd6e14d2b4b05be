import type { StaticScreenProps } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';

import { LeaveConfirmation } from '../../components/LeaveConfirmation';
import type { LifeTopic } from '../../domain/content';
import { useRuntime } from '../../hooks/useRuntime';
import { CheckQuestion } from './components/CheckQuestion';
import { CheckResult } from './components/CheckResult';
import { useLifeCheck } from './useLifeCheck';

interface CheckFlowProps {
  topic: LifeTopic;
  onAgain(): void;
}

function CheckFlow({ topic, onAgain }: CheckFlowProps): ReactElement {
  const { quiz, outcomes } = useLifeCheck(topic);
  if (outcomes !== null) {
    return <CheckResult topic={topic} outcomes={outcomes} onAgain={onAgain} />;
  }
  return (
    <>
      <CheckQuestion topic={topic} quiz={quiz} />
      <LeaveConfirmation />
    </>
  );
}

export function LifeCheckScreen({ route }: StaticScreenProps<{ topicId: string }>): ReactElement {
  const topic = useRuntime().catalog.getLifeTopic(route.params.topicId);
  const [attemptNumber, setAttemptNumber] = useState(1);
  return (
    <CheckFlow
      key={attemptNumber}
      topic={topic}
      onAgain={() => setAttemptNumber(attemptNumber + 1)}
    />
  );
}
