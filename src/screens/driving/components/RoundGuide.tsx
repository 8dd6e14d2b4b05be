import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ThemedText } from '../../../components/ThemedText';
import { DRIVING_ROUNDS } from '../../../domain/drivingPlanner';

export function RoundGuide(): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="gap-2 pt-0.5">
      {DRIVING_ROUNDS.map((round) => (
        <View key={round} accessible className="flex-row items-center gap-3">
          <View className="h-10 w-9 items-center justify-center rounded-tag bg-muted-background">
            <ThemedText variant="score">{round}</ThemedText>
          </View>
          <View className="flex-1">
            <ThemedText variant="detailStrong">
              {t(`driving.rounds.round${round}.title`)}
            </ThemedText>
            <ThemedText variant="detail" color="foregroundMuted">
              {t(`driving.rounds.round${round}.detail`)}
            </ThemedText>
          </View>
        </View>
      ))}
    </View>
  );
}
