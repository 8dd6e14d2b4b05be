import { DERBY_DURATION_MS } from '../../src/domain/games/derby';
import { ANSWER_DELAY_MS } from '../../src/domain/games/game';
import { MAX_STRIKES, PRACTICE_PITCH_COUNT } from '../../src/domain/games/streetball';
import { MAX_OUTS } from '../../src/domain/games/streetBases';
import type { DerbyMode } from '../../src/domain/preferences';
import type { ScoredGame } from '../../src/store/schema';
import type { AppDriver, ScreenState } from './AppDriver';

/** At least as long as the longest feedback of any game. */
const FEEDBACK_DURATION_MS = 2000;
/** Shorter than the shortest feedback. */
const SETTLE_DURATION_MS = 300;
/** `pauseAt` rejects a time that the page has already passed. */
const CLOCK_INSTALL_MARGIN_MS = 60_000;

type ModeLabelKey = 'games.streetball.modes.practice' | 'games.derby.modes.typed';

async function openGames(app: AppDriver): Promise<void> {
  await app.pressControl(app.t('common.tabs.games'), 'tab');
}

export async function openGame(app: AppDriver, gameId: ScoredGame): Promise<void> {
  await openGames(app);
  await app.pressControl(app.t(`games.${gameId}.name`));
}

async function startGameFromHub(
  app: AppDriver,
  gameId: ScoredGame,
  modeLabelKey?: ModeLabelKey,
): Promise<void> {
  await app.pressControl(app.t(`games.${gameId}.name`));
  if (modeLabelKey !== undefined) {
    await app.pressControl(app.t(modeLabelKey), 'radio');
  }
  await app.pressControl(app.t('games.start'));
  await app.getControl(app.t('games.pause.open')).waitFor();
}

/** Starts a game in real time, and waits until it accepts an answer. */
export async function startGame(
  app: AppDriver,
  gameId: ScoredGame,
  modeLabelKey?: ModeLabelKey,
): Promise<void> {
  await openGames(app);
  await startGameFromHub(app, gameId, modeLabelKey);
  await app.page.waitForTimeout(ANSWER_DELAY_MS);
}

/** Starts a game whose time passes only through `page.clock`, however slow the machine is. */
export async function startFrozenGame(
  app: AppDriver,
  gameId: ScoredGame,
  modeLabelKey?: ModeLabelKey,
): Promise<void> {
  // The reload makes the app use the installed clock from its first module on.
  await app.page.clock.pauseAt(Date.now() + CLOCK_INSTALL_MARGIN_MS);
  await app.page.reload();
  await openGames(app);
  // A tab navigates from a timer.
  await app.page.clock.runFor(1);
  await startGameFromHub(app, gameId, modeLabelKey);
  await app.page.clock.runFor(ANSWER_DELAY_MS);
}

/** Waits for an open question and then for its feedback, since both render after their cause. */
export async function pickOption(app: AppDriver, isCorrect: boolean): Promise<void> {
  const markedOption = app.page.getByLabel(
    new RegExp(`${app.t('quiz.optionCorrect', { text: '' })}$`),
  );
  await markedOption.waitFor({ state: 'detached' });
  await (await app.findOption(isCorrect)).click();
  await markedOption.waitFor();
}

async function typeAnswer(app: AppDriver, isCorrect: boolean): Promise<void> {
  const prompt = await app.page.getByRole('heading').last().innerText();
  const item = app.catalog.items.find((candidate) => candidate[app.base] === prompt);
  const field = app.getControl(app.t('games.derby.answerField'), 'textbox');
  await field.fill(isCorrect && item !== undefined ? item[app.target] : 'xyz');
  await field.press('Enter');
}

/** In a frozen game, gives each answer and lets its feedback pass. */
export async function playAnswers(
  app: AppDriver,
  outcomes: readonly boolean[],
  giveAnswer = pickOption,
): Promise<void> {
  for (const isCorrect of outcomes) {
    await giveAnswer(app, isCorrect);
    await app.page.clock.fastForward(FEEDBACK_DURATION_MS);
  }
}

function repeatOutcome(isCorrect: boolean, count: number): boolean[] {
  return Array.from({ length: count }, () => isCorrect);
}

/** Stops the game's monotonic clock, and restarts the timers that tools such as axe depend on. */
async function holdGameAfter(app: AppDriver, durationMs: number): Promise<void> {
  await app.page.clock.runFor(durationMs);
  await app.page.evaluate(() => {
    const nowMs = performance.now();
    performance.now = () => nowMs;
  });
  await app.page.clock.resume();
}

async function waitForResult(app: AppDriver): Promise<void> {
  await app.page.clock.resume();
  await app.getControl(app.t('results.again')).waitFor();
}

export async function completeStreetball(app: AppDriver, hitCount: number): Promise<void> {
  await startFrozenGame(app, 'streetball');
  await playAnswers(app, [...repeatOutcome(true, hitCount), ...repeatOutcome(false, MAX_STRIKES)]);
  await waitForResult(app);
}

export async function completeStreetBases(app: AppDriver, correctCount: number): Promise<void> {
  await startFrozenGame(app, 'bases');
  await playAnswers(app, [
    ...repeatOutcome(true, correctCount),
    ...repeatOutcome(false, 2 * MAX_OUTS),
  ]);
  await waitForResult(app);
}

export async function completeDerby(
  app: AppDriver,
  homeRunCount: number,
  mode: DerbyMode = 'choice',
): Promise<void> {
  const isTyped = mode === 'typed';
  await startFrozenGame(app, 'derby', isTyped ? 'games.derby.modes.typed' : undefined);
  await playAnswers(app, repeatOutcome(true, homeRunCount), isTyped ? typeAnswer : pickOption);
  await app.page.clock.fastForward(DERBY_DURATION_MS);
  await waitForResult(app);
}

async function completePractice(app: AppDriver): Promise<void> {
  await startGame(app, 'streetball', 'games.streetball.modes.practice');
  await pickOption(app, false);
  for (let pitchIndex = 1; pitchIndex < PRACTICE_PITCH_COUNT; pitchIndex += 1) {
    await app.pressControl(app.t('games.practice.next'));
    await pickOption(app, true);
  }
  await app.getControl(app.t('results.again')).waitFor();
}

/** A frozen game after `outcomes`: on the next question, or on the last answer's feedback. */
function definePlayState(
  name: string,
  gameId: ScoredGame,
  outcomes: readonly boolean[],
  lastOutcome?: boolean,
): ScreenState {
  return {
    name,
    scenario: 'regular',
    async reach(app) {
      await startFrozenGame(app, gameId);
      await playAnswers(app, outcomes);
      if (lastOutcome === undefined) {
        await holdGameAfter(app, FEEDBACK_DURATION_MS);
      } else {
        await pickOption(app, lastOutcome);
        await holdGameAfter(app, SETTLE_DURATION_MS);
      }
    },
  };
}

export const gamesStates: ScreenState[] = [
  { name: 'games-hub', scenario: 'regular', reach: openGames },
  { name: 'games-hub-new', scenario: 'newProfile', reach: openGames },
  {
    name: 'games-streetball-start',
    scenario: 'regular',
    reach: (app) => openGame(app, 'streetball'),
  },
  definePlayState('games-streetball-pitch', 'streetball', [true, false]),
  definePlayState('games-streetball-hit', 'streetball', [], true),
  definePlayState('games-streetball-strike', 'streetball', [], false),
  {
    name: 'games-streetball-paused',
    scenario: 'regular',
    async reach(app) {
      await startGame(app, 'streetball');
      await app.pressControl(app.t('games.pause.open'));
    },
  },
  {
    name: 'games-streetball-result-muted',
    scenario: 'missingAudio',
    async reach(app) {
      await completeStreetball(app, 1);
      await app.pressControl(app.t('common.audio.play', { text: '' }).trim());
    },
  },
  {
    name: 'games-practice',
    scenario: 'regular',
    async reach(app) {
      await startGame(app, 'streetball', 'games.streetball.modes.practice');
      await pickOption(app, false);
    },
  },
  { name: 'games-practice-result', scenario: 'regular', reach: completePractice },
  { name: 'games-bases-start', scenario: 'newProfile', reach: (app) => openGame(app, 'bases') },
  definePlayState('games-bases-second', 'bases', [true, true]),
  definePlayState('games-bases-run', 'bases', [true, true, true], true),
  definePlayState('games-bases-out', 'bases', [true, false], false),
  {
    name: 'games-bases-leave',
    scenario: 'regular',
    async reach(app) {
      await startGame(app, 'bases');
      await app.pressControl(app.t('common.close'));
    },
  },
  {
    name: 'games-bases-promotion',
    scenario: 'nearPromotion',
    reach: (app) => completeStreetBases(app, 4),
  },
  { name: 'games-derby-start', scenario: 'regular', reach: (app) => openGame(app, 'derby') },
  definePlayState('games-derby-home-run', 'derby', [true, true], true),
  {
    name: 'games-derby-typed',
    scenario: 'regular',
    async reach(app) {
      await startFrozenGame(app, 'derby', 'games.derby.modes.typed');
      await playAnswers(app, [true], typeAnswer);
      await holdGameAfter(app, FEEDBACK_DURATION_MS);
    },
  },
  { name: 'games-derby-new-best', scenario: 'newProfile', reach: (app) => completeDerby(app, 3) },
];
