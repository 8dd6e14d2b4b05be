import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ThemedText } from '../../../components/ThemedText';
import { useMasteredCount } from '../../../hooks/useMasteredCount';
import { useXp } from '../../../hooks/useProgress';
import { useStreak } from '../../../hooks/useStreak';

function Statistic({ label, value }: { label: string; value: number }): ReactElement {
  const { t } = useTranslation();
  const valueText = t('progress.statistics.value', { value });
  return (
    <View accessible role="group" aria-label={`${label}: ${valueText}`} className="grow">
      <ThemedText variant="scoreLarge">{valueText}</ThemedText>
      <ThemedText variant="detail" color="foregroundMuted">
        {label}
      </ThemedText>
    </View>
  );
}

export function Statistics(): ReactElement {
  const { t } = useTranslation();
  const streak = useStreak();
  const masteredCount = useMasteredCount();
  const xp = useXp();
  return (
    <View className="-mt-2 flex-row flex-wrap gap-x-3 gap-y-2 border-b border-outline pb-4">
      <Statistic label={t('progress.statistics.streak')} value={streak} />
      <Statistic label={t('progress.statistics.mastered')} value={masteredCount} />
      <Statistic label={t('progress.statistics.xp')} value={xp} />
    </View>
  );
}
