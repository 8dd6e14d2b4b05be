import VolumeOff from 'lucide-react-native/icons/volume-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { LinearProgress } from '../../../components/LinearProgress';
import { ThemedIcon } from '../../../components/ThemedIcon';
import { ThemedText } from '../../../components/ThemedText';
import type { Item } from '../../../domain/content';
import {
  DRIVING_ROUNDS,
  type DrivingRound,
  LAST_DRIVING_ROUND,
} from '../../../domain/drivingPlanner';
import { useLanguages } from '../../../hooks/useLanguages';
import type { DrivingPosition } from '../../../playback/drivingState';

function RoundNumber({ round }: { round: DrivingRound }): ReactElement {
  const { t } = useTranslation();
  return (
    <View
      accessible
      role="img"
      aria-label={t('driving.roundPosition', { round, total: LAST_DRIVING_ROUND })}
      className="items-center"
    >
      <ThemedText variant="heading" color="foregroundMuted">
        {t('driving.round')}
      </ThemedText>
      <View className="flex-row items-baseline gap-3">
        <ThemedText variant="scoreHuge">{round}</ThemedText>
        <ThemedText variant="scoreLarge" color="foregroundMuted">
          {`/ ${LAST_DRIVING_ROUND}`}
        </ThemedText>
      </View>
    </View>
  );
}

function FailedItemText({ item }: { item: Item }): ReactElement {
  const { t } = useTranslation();
  const { target } = useLanguages();
  return (
    <View
      accessible
      role="img"
      aria-label={t('common.audio.unavailable', { text: item[target] })}
      className="items-center gap-2"
    >
      <ThemedIcon icon={VolumeOff} size={32} />
      <ThemedText variant="title" numberOfLines={3} adjustsFontSizeToFit className="text-center">
        {item[target]}
      </ThemedText>
    </View>
  );
}

interface RoundIndicatorProps {
  position: DrivingPosition;
  /** Its text replaces the round number, so that the buttons do not move under a driver's thumb. */
  failedItem: Item | null;
}

export function RoundIndicator({ position, failedItem }: RoundIndicatorProps): ReactElement {
  const { t } = useTranslation();
  const { round: activeRound, itemNumber, itemCount } = position;
  return (
    <View>
      <View className="h-48 justify-center">
        {failedItem ? <FailedItemText item={failedItem} /> : <RoundNumber round={activeRound} />}
      </View>
      <View className="flex-row gap-1.5 px-6">
        {DRIVING_ROUNDS.map((round) => (
          <View key={round} className="flex-1">
            <LinearProgress
              label={t(`driving.rounds.round${round}.title`)}
              fraction={
                round === activeRound ? itemNumber / itemCount : Number(round < activeRound)
              }
            />
          </View>
        ))}
      </View>
    </View>
  );
}
