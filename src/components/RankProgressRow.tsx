import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { calculateRankProgress } from '../domain/levels';
import { useXp } from '../hooks/useProgress';
import { LevelBadge } from './LevelBadge';
import { LinearProgress } from './LinearProgress';
import { ThemedText } from './ThemedText';

export function RankProgressRow(): ReactElement {
  const { t } = useTranslation();
  const xp = useXp();
  const { rank, nextRank, fraction } = calculateRankProgress(xp);
  return (
    <View className="flex-row items-center gap-3">
      <LevelBadge rank={rank} />
      <View className="flex-1 gap-2">
        <View className="flex-row flex-wrap items-center justify-between gap-x-2">
          <ThemedText variant="label">{t(`ranks.${rank.id}`)}</ThemedText>
          <ThemedText variant="detail" color="foregroundMuted">
            {nextRank === null
              ? t('common.xp', { xp })
              : t('results.xpToNextRank', {
                  xp: nextRank.minXp - xp,
                  rank: t(`ranks.${nextRank.id}`),
                })}
          </ThemedText>
        </View>
        <LinearProgress fraction={fraction} label={t('results.rankProgress')} />
      </View>
    </View>
  );
}
