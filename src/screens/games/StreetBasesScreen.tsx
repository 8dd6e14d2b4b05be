import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleX from 'lucide-react-native/icons/circle-x';
import Diamond from 'lucide-react-native/icons/diamond';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MAX_OUTS, STREET_BASES_RULES } from '../../domain/games/streetBases';
import { ChoicePanel } from './components/ChoicePanel';
import { GameFlow, type RoundProps } from './components/GameFlow';
import { GameFrame } from './components/GameFrame';
import { CountLights, ScoreReading } from './components/ScoreboardReadings';
import { StreetBasesScene } from './scenes/StreetBasesScene';
import { useGame } from './useGame';

function StreetBasesRound({ categoryId, onAgain }: RoundProps): ReactElement {
  const { t } = useTranslation();
  const game = useGame({ gameId: 'bases', rules: STREET_BASES_RULES, categoryId });
  const { score, questionIndex } = game.state;
  const lastPlayType = score.lastPlay?.type;

  return (
    <GameFrame
      game={game}
      readings={
        <>
          <ScoreReading label={t('games.bases.points')} value={score.points} />
          <CountLights label={t('games.bases.outs')} value={score.outs} total={MAX_OUTS} />
        </>
      }
      scene={
        <StreetBasesScene
          score={score}
          questionIndex={questionIndex}
          isAnswered={game.answer !== undefined}
        />
      }
      correctCall={t(`games.bases.calls.${lastPlayType === 'run' ? 'run' : 'advance'}`)}
      missedCall={t(`games.bases.calls.${lastPlayType === 'out' ? 'out' : 'miss'}`)}
      onAgain={onAgain}
    >
      <ChoicePanel game={game} />
    </GameFrame>
  );
}

export function StreetBasesScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <GameFlow
      gameId="bases"
      instructions={[
        { icon: CircleCheck, text: t('games.bases.rules.advance') },
        { icon: Diamond, text: t('games.bases.rules.run') },
        { icon: CircleX, text: t('games.bases.rules.out') },
      ]}
      Round={StreetBasesRound}
    />
  );
}
