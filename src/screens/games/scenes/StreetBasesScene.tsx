import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Scoreboard } from '../../../components/Scoreboard';
import { ThemedText } from '../../../components/ThemedText';
import { getElement } from '../../../domain/arrays';
import { BASES, type BasesScore } from '../../../domain/games/streetBases';
import { BlockBackdrop, GRASS } from '../art/BlockBackdrop';
import { Runner } from './Runner';
import { Stage } from './Stage';

interface StreetBasesSceneProps {
  score: BasesScore;
  questionIndex: number;
  isAnswered: boolean;
}

export function StreetBasesScene({
  score,
  questionIndex,
  isAnswered,
}: StreetBasesSceneProps): ReactElement {
  const { t } = useTranslation();
  const play = isAnswered ? score.lastPlay : null;
  const startBaseIndex = play?.startBaseIndex ?? score.baseIndex;
  const isOutImminent = score.lastPlay?.type === 'miss';

  return (
    <>
      <Stage
        fit="height"
        backgroundColor={GRASS}
        backdrop={<BlockBackdrop baseIndex={startBaseIndex} />}
      >
        <Runner key={questionIndex} startBaseIndex={startBaseIndex} play={play?.type} />
      </Stage>
      {!isAnswered && (
        <View className="absolute bottom-2 left-2 max-w-[40%]">
          <Scoreboard contentClassName="px-3 py-1.5">
            <ThemedText variant="compact" color={isOutImminent ? 'error' : 'foreground'}>
              {isOutImminent
                ? t('games.bases.outWarning')
                : t(`games.bases.positions.${getElement(BASES, score.baseIndex)}`)}
            </ThemedText>
          </Scoreboard>
        </View>
      )}
    </>
  );
}
