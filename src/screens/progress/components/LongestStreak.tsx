import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { StreakFlame } from '../../../components/art/StreakFlame';
import { ThemedText } from '../../../components/ThemedText';
import { calculateLongestStreak } from '../../../domain/streak';
import { useProgress } from '../../../hooks/useProgress';

export function LongestStreak(): ReactElement {
  const { t } = useTranslation();
  const goalDates = useProgress((state) => state.goalDates);
  const today = useProgress((state) => state.today);
  const dayCount = calculateLongestStreak(goalDates, today);
  const title = t('progress.longestStreak.title');
  const value = t('progress.longestStreak.days', { count: dayCount });

  return (
    <View
      accessible
      role="group"
      aria-label={`${title}: ${value}`}
      className="flex-row items-center gap-2 border-y border-outline py-3"
    >
      <StreakFlame isLit={dayCount > 0} />
      <View className="flex-1 flex-row flex-wrap items-center justify-between gap-x-3">
        <ThemedText className="shrink">{title}</ThemedText>
        <ThemedText variant="label">{value}</ThemedText>
      </View>
    </View>
  );
}
