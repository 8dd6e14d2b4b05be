import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleX from 'lucide-react-native/icons/circle-x';
import Timer from 'lucide-react-native/icons/timer';
import TimerOff from 'lucide-react-native/icons/timer-off';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionButton } from '../../components/ActionButton';
import { ScreenFooter } from '../../components/ScreenFooter';
import { SegmentedControl } from '../../components/SegmentedControl';
import {
  MAX_STRIKES,
  PRACTICE_PITCH_COUNT,
  STREETBALL_PRACTICE_RULES,
  STREETBALL_RULES,
} from '../../domain/games/streetball';
import { ChoicePanel } from './components/ChoicePanel';
import { GameFlow, type RoundProps } from './components/GameFlow';
import { GameFrame } from './components/GameFrame';
import { CountLights, ScoreReading } from './components/ScoreboardReadings';
import { StreetballScene } from './scenes/StreetballScene';
import { useGame } from './useGame';

const MODES = ['timed', 'practice'] as const;
type Mode = (typeof MODES)[number];

function StreetballRound({ categoryId, onAgain }: RoundProps): ReactElement {
  const { t } = useTranslation();
  const game = useGame({
    gameId: 'streetball',
    rules: STREETBALL_RULES,
    categoryId,
    usesShortItems: true,
  });
  const { score, questionIndex, phaseTimer } = game.state;

  return (
    <GameFrame
      game={game}
      readings={
        <>
          <ScoreReading label={t('games.streetball.points')} value={score.points} />
          <CountLights
            label={t('games.streetball.strikes')}
            value={score.strikes}
            total={MAX_STRIKES}
          />
        </>
      }
      scene={
        <StreetballScene
          questionIndex={questionIndex}
          timer={phaseTimer}
          outcome={game.answer?.outcome}
        />
      }
      correctCall={t('games.streetball.hitCall')}
      missedCall={t('games.streetball.strikeCall', { number: score.strikes })}
      onAgain={onAgain}
    >
      <ChoicePanel game={game} />
    </GameFrame>
  );
}

function PracticeRound({ categoryId, onAgain }: RoundProps): ReactElement {
  const { t } = useTranslation();
  const game = useGame({
    gameId: 'streetball',
    rules: STREETBALL_PRACTICE_RULES,
    categoryId,
    usesShortItems: true,
    isPractice: true,
  });
  const { phase, questionIndex } = game.state;

  return (
    <GameFrame
      game={game}
      readings={
        <ScoreReading
          label={t('games.practice.pitch')}
          value={`${questionIndex + 1}/${PRACTICE_PITCH_COUNT}`}
        />
      }
      scene={<StreetballScene questionIndex={questionIndex} outcome={game.answer?.outcome} />}
      correctCall={t('games.streetball.hitCall')}
      missedCall={t('games.practice.missCall')}
      footer={
        <ScreenFooter>
          <ActionButton
            label={t('games.practice.next')}
            disabled={phase !== 'feedback'}
            onPress={() => game.dispatch({ type: 'continue' })}
          />
        </ScreenFooter>
      }
      onAgain={onAgain}
    >
      <ChoicePanel game={game} />
    </GameFrame>
  );
}

export function StreetballScreen(): ReactElement {
  const { t } = useTranslation();
  const [mode, setMode] = useState<Mode>('timed');
  const isTimed = mode === 'timed';
  const rulesKey = isTimed ? 'games.streetball.rules' : 'games.practice.rules';

  return (
    <GameFlow
      gameId="streetball"
      instructions={[
        { icon: isTimed ? Timer : TimerOff, text: t(`${rulesKey}.time`) },
        { icon: CircleCheck, text: t(`${rulesKey}.hit`) },
        { icon: CircleX, text: t(`${rulesKey}.strike`) },
      ]}
      modeControl={
        <SegmentedControl<Mode>
          label={t('games.modeLabel')}
          options={MODES}
          value={mode}
          getOptionLabel={(option) => t(`games.streetball.modes.${option}`)}
          onChange={setMode}
        />
      }
      Round={isTimed ? StreetballRound : PracticeRound}
    />
  );
}
