import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import Trophy from 'lucide-react-native/icons/trophy';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FieldEmblem } from '../../../components/art/FieldEmblem';
import { ResultLayout } from '../../../components/result/ResultLayout';
import { getItemProgress, isMastered, type ProgressByItemId } from '../../../domain/mastery';
import type { Question } from '../../../domain/questions';
import { countCorrect } from '../../../domain/quiz';
import { calculateSessionXp } from '../../../domain/xp';
import { useHomeAction } from '../../../hooks/useHomeAction';
import { useProgress } from '../../../hooks/useProgress';

interface TrainingSummaryProps {
  questions: readonly Question[];
  outcomes: readonly boolean[];
  initialProgress: ProgressByItemId;
  onAgain(): void;
}

export function TrainingSummary({
  questions,
  outcomes,
  initialProgress,
  onAgain,
}: TrainingSummaryProps): ReactElement {
  const { t } = useTranslation();
  const homeAction = useHomeAction();
  const itemProgress = useProgress((state) => state.itemProgress);
  const items = questions.map((question) => question.item);
  const correctCount = countCorrect(outcomes);
  const isPerfect = correctCount === items.length;
  const imperfectTitle =
    correctCount > items.length / 2 ? 'training.summaryGood' : 'training.summaryLow';
  const newlyMasteredCount = items.filter(
    (item) =>
      isMastered(getItemProgress(itemProgress, item)) &&
      !isMastered(getItemProgress(initialProgress, item)),
  ).length;

  return (
    <ResultLayout
      illustration={<FieldEmblem icon={isPerfect ? Trophy : ClipboardCheck} />}
      title={t(isPerfect ? 'training.summaryPerfect' : imperfectTitle)}
      subtitle={t('training.summarySubtitle')}
      isCelebration={isPerfect}
      outcomes={outcomes}
      primaryStatistic={{ label: t('results.score'), value: `${correctCount}/${items.length}` }}
      secondaryStatistic={{ label: t('training.newlyMastered'), value: newlyMasteredCount }}
      xpEarned={calculateSessionXp('training', correctCount)}
      missedItems={items.filter((_, index) => !outcomes[index])}
      secondaryAction={homeAction}
      primaryAction={{ label: t('results.again'), onPress: onAgain }}
    />
  );
}
