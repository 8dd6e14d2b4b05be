import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ResultLayout } from '../../../components/result/ResultLayout';
import { countCorrectAnswers } from '../../../domain/games/game';
import { calculateSessionXp } from '../../../domain/xp';
import { GamePicture } from '../art/GamePicture';
import type { Game } from '../useGame';

interface GameResultProps {
  game: Game;
  onAgain(): void;
}

export function GameResult({ game, onAgain }: GameResultProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { gameId, previousBest = 0 } = game;
  const { score, answers } = game.state;
  const isNewBest = score.points > previousBest;
  const ordinaryTitle = score.points > 0 ? 'games.result.scored' : 'games.result.scoreless';
  const missedItems = answers.flatMap((answer, index) =>
    answer.outcome === 'correct' ? [] : [game.getQuestion(index).item],
  );
  const summary = game.isPractice
    ? {
        title: t('games.practice.resultTitle'),
        primaryStatistic: { label: t('games.practice.pitches'), value: answers.length },
      }
    : {
        title: t(isNewBest ? 'games.result.newBest' : ordinaryTitle),
        isCelebration: isNewBest,
        primaryStatistic: {
          label: t(`games.${gameId}.resultPoints`, { count: score.points }),
          value: score.points,
        },
        secondaryStatistic: {
          label: t('games.result.best'),
          value: Math.max(score.points, previousBest),
        },
      };

  return (
    <ResultLayout
      {...summary}
      illustration={
        <View className="h-32 w-32 overflow-hidden rounded-full">
          <GamePicture gameId={gameId} />
        </View>
      }
      subtitle={t(`games.${gameId}.name`)}
      xpEarned={calculateSessionXp(gameId, countCorrectAnswers(answers))}
      missedItems={[...new Set(missedItems)]}
      secondaryAction={{ label: t('common.tabs.games'), onPress: navigation.goBack }}
      primaryAction={{ label: t('results.again'), onPress: onAgain }}
    />
  );
}
