import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { CircularProgress } from '../../../components/CircularProgress';
import { ThemedText } from '../../../components/ThemedText';
import { calculateGoalMinutes, DAILY_GOAL_MINUTES } from '../../../domain/dailyGoal';
import { useProgress } from '../../../hooks/useProgress';
import { useStreak } from '../../../hooks/useStreak';
import { getActiveSeconds } from '../../../store/selectors';

export function DailyGoal(): ReactElement {
  const { t } = useTranslation();
  const streak = useStreak();
  const minutes = useProgress((state) =>
    calculateGoalMinutes(getActiveSeconds(state, state.today)),
  );
  const count = DAILY_GOAL_MINUTES - minutes;
  const [headline, detail] =
    count === 0
      ? [t('home.goal.met'), t('home.goal.metDetail')]
      : [
          t(minutes === 0 ? 'home.goal.minutesToday' : 'home.goal.minutesLeft', { count }),
          t(streak === 0 ? 'home.goal.startsStreak' : 'home.goal.keepsStreak'),
        ];

  return (
    <View className="flex-row items-center gap-3">
      <ThemedText variant="title" role="heading" className="flex-1">
        <ThemedText variant="title" color="primary">
          {headline}
        </ThemedText>
        {`\n${detail}`}
      </ThemedText>
      <View
        accessible
        role="img"
        aria-label={t('home.goal.progress', { minutes, total: DAILY_GOAL_MINUTES })}
      >
        <CircularProgress
          size={74}
          strokeWidth={7}
          color="reward"
          fraction={minutes / DAILY_GOAL_MINUTES}
        >
          <ThemedText variant="score">{`${minutes}/${DAILY_GOAL_MINUTES}`}</ThemedText>
          <ThemedText variant="compact" color="foregroundMuted" className="-mt-1">
            {t('home.goal.unit')}
          </ThemedText>
        </CircularProgress>
      </View>
    </View>
  );
}
