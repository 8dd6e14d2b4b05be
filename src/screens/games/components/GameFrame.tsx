import Pause from 'lucide-react-native/icons/pause';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';

import { DeferredContent } from '../../../components/DeferredContent';
import { IconButton } from '../../../components/IconButton';
import { LeaveConfirmation } from '../../../components/LeaveConfirmation';
import { Scoreboard } from '../../../components/Scoreboard';
import { ScreenHeader } from '../../../components/ScreenHeader';
import { ScreenLayout } from '../../../components/ScreenLayout';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { useLanguages } from '../../../hooks/useLanguages';
import { useScrollReset } from '../../../hooks/useScrollReset';
import type { Game } from '../useGame';
import { CallBanner } from './CallBanner';
import { GameResult } from './GameResult';
import { PausePanel } from './PausePanel';

interface GameFrameProps {
  game: Game;
  /** The contents of the scoreboard. */
  readings: ReactNode;
  scene: ReactNode;
  /** Shown over the scene and announced after a correct answer. */
  correctCall: string;
  missedCall: string;
  /** Replaces the last answer's call when the game ends. */
  endCall?: string;
  /** Lets the scene give up all of its height to the question. */
  hasKeyboard?: boolean;
  footer?: ReactNode;
  onAgain(): void;
  /** The question. */
  children: ReactNode;
}

function PlayLayout({
  game,
  readings,
  scene,
  correctCall,
  missedCall,
  endCall,
  hasKeyboard = false,
  footer,
  children,
}: Omit<GameFrameProps, 'onAgain'>): ReactElement {
  const { t } = useTranslation();
  const { base, target } = useLanguages();
  const { phase, isPaused, questionIndex } = game.state;
  const { item } = game.question;
  const scrollRef = useScrollReset(questionIndex);
  const isEnding = phase === 'ending';
  const isCorrect = game.answer?.outcome === 'correct';
  const answerCall = game.answer && (isCorrect ? correctCall : missedCall);
  const finalCall = isEnding ? endCall : undefined;
  const call = finalCall ?? answerCall;
  const feedback =
    answerCall &&
    t('games.answerAnnouncement', { call: answerCall, prompt: item[base], answer: item[target] });
  useAnnouncement(isPaused ? t('games.pause.title') : (finalCall ?? feedback ?? item[base]));

  function pauseGame(): void {
    game.dispatch({ type: 'pause' });
  }

  return (
    <ScreenLayout
      isScrollable={false}
      footer={!isPaused && footer}
      header={
        <DeferredContent>
          <ScreenHeader exit="close">
            <Scoreboard
              className="flex-1"
              contentClassName="min-h-11 flex-row items-center justify-between gap-2 px-3"
            >
              {readings}
            </Scoreboard>
            <View className="w-12">
              {!isPaused && !isEnding && (
                <IconButton icon={Pause} label={t('games.pause.open')} onPress={pauseGame} />
              )}
            </View>
          </ScreenHeader>
        </DeferredContent>
      }
    >
      <View style={[styles.scene, !hasKeyboard && styles.sceneMinimum]}>
        <DeferredContent>
          {scene}
          {call !== undefined && (
            <CallBanner key={call} text={call} isReward={isCorrect || finalCall !== undefined} />
          )}
        </DeferredContent>
      </View>
      <ScrollView
        ref={scrollRef}
        keyboardShouldPersistTaps="always"
        contentContainerClassName="grow px-gutter"
      >
        {isPaused && <PausePanel onResume={() => game.dispatch({ type: 'resume' })} />}
        {/* It stays mounted during a pause, so that a half-typed answer is kept. */}
        <View style={isPaused ? styles.hidden : styles.question}>{children}</View>
      </ScrollView>
      {!isEnding && <LeaveConfirmation onOpen={pauseGame} />}
    </ScreenLayout>
  );
}

/** What the games share: the scoreboard, the scene and its calls, pausing, leaving and the result. */
export function GameFrame({ onAgain, ...playProps }: GameFrameProps): ReactElement {
  if (playProps.game.state.phase === 'finished') {
    return <GameResult game={playProps.game} onAgain={onAgain} />;
  }
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      <PlayLayout {...playProps} />
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  // The large shrink factor makes the scene, and not the question, absorb a lack of height.
  scene: { flexBasis: '42%', flexShrink: 1000, overflow: 'hidden' },
  sceneMinimum: { minHeight: 96 },
  question: { flexGrow: 1 },
  hidden: { display: 'none' },
});
