import Check from 'lucide-react-native/icons/check';
import X from 'lucide-react-native/icons/x';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Scoreboard } from '../Scoreboard';
import { ThemedIcon } from '../ThemedIcon';
import { ThemedText } from '../ThemedText';
import { XpCounter } from './XpCounter';

export interface ResultStatistic {
  label: string;
  value: string | number;
}

export interface ResultScoreboardProps {
  /** Left of the XP. */
  primaryStatistic: ResultStatistic;
  /** Right of the XP. */
  secondaryStatistic?: ResultStatistic;
  xpEarned: number;
  /** For a quiz: whether each question was answered correctly. */
  outcomes?: readonly boolean[];
}

function StatisticColumn({
  label,
  value,
  children,
}: ResultStatistic & { children?: ReactNode }): ReactElement {
  return (
    <View accessible role="img" aria-label={`${label}: ${value}`} className="flex-1 items-center">
      {children ?? <ThemedText variant="scoreLarge">{value}</ThemedText>}
      <ThemedText variant="compact" color="foregroundMuted" className="text-center">
        {label}
      </ThemedText>
    </View>
  );
}

function LineScore({ outcomes }: { outcomes: readonly boolean[] }): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="flex-row gap-1">
      {outcomes.map((isCorrect, index) => (
        <View
          key={index}
          accessible
          role="img"
          aria-label={t(isCorrect ? 'results.outcomeCorrect' : 'results.outcomeWrong', {
            number: index + 1,
          })}
          className="flex-1 gap-1"
        >
          <ThemedText variant="compact" color="foregroundMuted" className="text-center">
            {index + 1}
          </ThemedText>
          <View className="h-8 items-center justify-center rounded-tag bg-muted-background">
            <ThemedIcon
              icon={isCorrect ? Check : X}
              color={isCorrect ? 'primary' : 'error'}
              size={18}
            />
          </View>
        </View>
      ))}
    </View>
  );
}

export function ResultScoreboard({
  primaryStatistic,
  secondaryStatistic,
  xpEarned,
  outcomes,
}: ResultScoreboardProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Scoreboard contentClassName="gap-3 p-4">
      {outcomes && <LineScore outcomes={outcomes} />}
      <View className="flex-row gap-1">
        <StatisticColumn {...primaryStatistic} />
        <StatisticColumn label={t('results.xpEarned')} value={`+${xpEarned}`}>
          <XpCounter xp={xpEarned} />
        </StatisticColumn>
        {secondaryStatistic && <StatisticColumn {...secondaryStatistic} />}
      </View>
    </Scoreboard>
  );
}
