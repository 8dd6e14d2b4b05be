import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleX from 'lucide-react-native/icons/circle-x';
import Keyboard from 'lucide-react-native/icons/keyboard';
import Timer from 'lucide-react-native/icons/timer';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SegmentedControl } from '../../components/SegmentedControl';
import { DERBY_RULES } from '../../domain/games/derby';
import { DERBY_MODES } from '../../domain/preferences';
import { hasConfusableAnswer } from '../../domain/typedAnswerItems';
import { useLanguages } from '../../hooks/useLanguages';
import { useRuntime } from '../../hooks/useRuntime';
import { useSetting } from '../../hooks/useSetting';
import { ChoicePanel } from './components/ChoicePanel';
import { DerbyClock } from './components/DerbyClock';
import { GameFlow, type RoundProps } from './components/GameFlow';
import { GameFrame } from './components/GameFrame';
import { ScoreReading } from './components/ScoreboardReadings';
import { TypedPanel } from './components/TypedPanel';
import { DerbyScene } from './scenes/DerbyScene';
import { useGame } from './useGame';

function DerbyRound({ categoryId, onAgain }: RoundProps): ReactElement {
  const { t } = useTranslation();
  const { items } = useRuntime().catalog;
  const languages = useLanguages();
  const isTyped = useSetting('derbyMode') === 'typed';
  const game = useGame({
    gameId: 'derby',
    rules: DERBY_RULES,
    categoryId,
    usesShortItems: isTyped,
    isEligible: (item) => !isTyped || !hasConfusableAnswer(item, items, languages),
  });
  const { score, answers, gameTimer } = game.state;

  return (
    <GameFrame
      game={game}
      readings={
        <>
          <ScoreReading label={t('games.derby.points')} value={score.points} />
          <DerbyClock timer={gameTimer} />
        </>
      }
      scene={<DerbyScene answers={answers} />}
      correctCall={t('games.derby.homeRunCall')}
      missedCall={t('games.derby.missCall')}
      endCall={t('games.derby.endCall')}
      hasKeyboard={isTyped}
      onAgain={onAgain}
    >
      {isTyped ? <TypedPanel game={game} /> : <ChoicePanel game={game} />}
    </GameFrame>
  );
}

export function DerbyScreen(): ReactElement {
  const { t } = useTranslation();
  const { actions } = useRuntime().progress;
  const mode = useSetting('derbyMode');

  return (
    <GameFlow
      gameId="derby"
      instructions={[
        { icon: Timer, text: t('games.derby.rules.time') },
        { icon: CircleCheck, text: t('games.derby.rules.homeRun') },
        { icon: mode === 'typed' ? Keyboard : CircleX, text: t(`games.derby.rules.${mode}`) },
      ]}
      modeControl={
        <SegmentedControl
          label={t('games.modeLabel')}
          options={DERBY_MODES}
          value={mode}
          getOptionLabel={(option) => t(`games.derby.modes.${option}`)}
          onChange={(derbyMode) => actions.updateSettings({ derbyMode })}
        />
      }
      Round={DerbyRound}
    />
  );
}
