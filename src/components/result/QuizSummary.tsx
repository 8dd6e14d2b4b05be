import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import Ear from 'lucide-react-native/icons/ear';
import Trophy from 'lucide-react-native/icons/trophy';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getItemProgress, isMastered } from '../../domain/mastery';
import { countCorrect } from '../../domain/quiz';
import { calculateSessionXp } from '../../domain/xp';
import { useHomeAction } from '../../hooks/useHomeAction';
import { useProgress } from '../../hooks/useProgress';
import type { QuizPlan } from '../../store/quizPlan';
import { FieldEmblem } from '../art/FieldEmblem';
import { ResultLayout } from './ResultLayout';

const SESSION_ICONS = { training: ClipboardCheck, listening: Ear };

interface QuizSummaryProps {
  /** Also names the string group that holds the titles. */
  sessionType: keyof typeof SESSION_ICONS;
  plan: QuizPlan;
  outcomes: readonly boolean[];
  onAgain(): void;
}

export function QuizSummary({
  sessionType,
  plan,
  outcomes,
  onAgain,
}: QuizSummaryProps): ReactElement {
  const { t } = useTranslation();
  const homeAction = useHomeAction();
  const itemProgress = useProgress((state) => state.itemProgress);
  const items = plan.questions.map((question) => question.item);
  const correctCount = countCorrect(outcomes);
  const isPerfect = correctCount === items.length;
  const imperfectTitle = correctCount > items.length / 2 ? 'summaryGood' : 'summaryLow';
  const newlyMasteredCount = items.filter(
    (item) =>
      isMastered(getItemProgress(itemProgress, item)) &&
      !isMastered(getItemProgress(plan.initialProgress, item)),
  ).length;

  return (
    <ResultLayout
      illustration={<FieldEmblem icon={isPerfect ? Trophy : SESSION_ICONS[sessionType]} />}
      title={t(`${sessionType}.${isPerfect ? 'summaryPerfect' : imperfectTitle}`)}
      subtitle={t(`${sessionType}.summarySubtitle`)}
      isCelebration={isPerfect}
      outcomes={outcomes}
      primaryStatistic={{ label: t('results.score'), value: `${correctCount}/${items.length}` }}
      secondaryStatistic={{
        label: t('results.newlyMastered', { count: newlyMasteredCount }),
        value: newlyMasteredCount,
      }}
      xpEarned={calculateSessionXp(sessionType, correctCount)}
      missedItems={items.filter((_, index) => !outcomes[index])}
      secondaryAction={homeAction}
      primaryAction={{ label: t('results.again'), onPress: onAgain }}
    />
  );
}
