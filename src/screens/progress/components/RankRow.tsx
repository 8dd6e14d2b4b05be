import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { LevelBadge } from '../../../components/LevelBadge';
import { ThemedText } from '../../../components/ThemedText';
import { calculateRankProgress, type Rank } from '../../../domain/levels';
import { useXp } from '../../../hooks/useProgress';

const BADGE_SIZE = 36;
/** The two texts share a line until large text needs one for each. */
const TITLE_LINE_CLASS_NAME = 'flex-row flex-wrap items-center justify-between gap-x-3';

export function RankRow({ rank, isReached }: { rank: Rank; isReached: boolean }): ReactElement {
  const { t } = useTranslation();
  const name = t(`ranks.${rank.id}`);
  const threshold = t('common.xp', { xp: rank.minXp });
  const status = t(isReached ? 'progress.ladder.reached' : 'progress.ladder.unreached');

  return (
    <View
      accessible
      role="group"
      aria-label={`${name}, ${threshold}, ${status}`}
      className="flex-row items-center gap-3 py-2"
    >
      <LevelBadge rank={rank} size={BADGE_SIZE} isReached={isReached} />
      <View className={`flex-1 ${TITLE_LINE_CLASS_NAME}`}>
        <ThemedText
          variant="label"
          color={isReached ? 'foreground' : 'foregroundMuted'}
          className="shrink"
        >
          {name}
        </ThemedText>
        <ThemedText variant="detail" color="foregroundMuted">
          {threshold}
        </ThemedText>
      </View>
    </View>
  );
}

export function CurrentRankRow(): ReactElement {
  const { t } = useTranslation();
  const xp = useXp();
  const { rank, nextRank } = calculateRankProgress(xp);
  const name = t(`ranks.${rank.id}`);
  const status = t('progress.ladder.current');
  const detail =
    nextRank === null
      ? t('progress.ladder.top')
      : t('results.xpToNextRank', { xp: nextRank.minXp - xp, rank: t(`ranks.${nextRank.id}`) });

  return (
    <View
      accessible
      role="group"
      aria-label={`${name}, ${status}, ${detail}`}
      className="-mx-2.5 my-1 flex-row items-center gap-3 rounded-control bg-primary-container p-2.5"
    >
      <LevelBadge rank={rank} size={BADGE_SIZE} />
      <View className="flex-1">
        <View className={TITLE_LINE_CLASS_NAME}>
          <ThemedText variant="label" className="shrink">
            {name}
          </ThemedText>
          <ThemedText variant="detailStrong" color="primary">
            {status}
          </ThemedText>
        </View>
        <ThemedText variant="detail" color="foregroundMuted">
          {detail}
        </ThemedText>
      </View>
    </View>
  );
}
