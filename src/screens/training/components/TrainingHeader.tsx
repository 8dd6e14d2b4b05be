import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SessionHeader } from '../../../components/SessionHeader';

const STEPS = ['vocabulary', 'dialogue', 'quiz'] as const;

interface TrainingHeaderProps {
  step: (typeof STEPS)[number];
  fraction: number;
}

export function TrainingHeader({ step, fraction }: TrainingHeaderProps): ReactElement {
  const { t } = useTranslation();
  return (
    <SessionHeader
      stepLabels={STEPS.map((name) => t(`training.steps.${name}`))}
      stepIndex={STEPS.indexOf(step)}
      fraction={fraction}
    />
  );
}
