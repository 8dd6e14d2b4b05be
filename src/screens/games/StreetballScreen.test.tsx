import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Profiler } from 'react';

import { catalog, createTestRuntime } from '../../../test/createTestRuntime';
import {
  finishAnswerDelay,
  finishFeedback,
  openGame,
  playAnswers,
  startGame,
} from '../../../test/steps/game';
import {
  advanceTime,
  pressButton,
  pressRadio,
  pressResultButton,
  renderApp,
  setForeground,
} from '../../../test/renderApp';
import { answerQuestion, readQuestion } from '../../../test/steps/training';
import { App } from '../../App';
import { PITCH_DURATION_MS, PRACTICE_PITCH_COUNT } from '../../domain/games/streetball';

const THREE_STRIKES = [false, false, false];

function renderStreetball(mode?: 'Practice') {
  const app = renderApp();
  startGame('Streetball', mode);
  finishAnswerDelay();
  return app;
}

function expectCount(hits: number, strikes: number) {
  expect(screen.getByLabelText(`Hits: ${hits}`)).toBeOnTheScreen();
  expect(screen.getByLabelText(`Strikes: ${strikes} of 3`)).toBeOnTheScreen();
}

it('makes no React commit while the broomstick is in flight', () => {
  const onRender = jest.fn();
  render(
    <Profiler id="app" onRender={onRender}>
      <App runtime={createTestRuntime()} />
    </Profiler>,
  );
  openGame('Streetball');
  // The tab navigator commits once more, 32 ms after a tab changes.
  advanceTime(1000);
  pressButton('Play ball');
  onRender.mockClear();

  advanceTime(PITCH_DURATION_MS - 1);
  expect(onRender).not.toHaveBeenCalled();

  advanceTime(1);
  expect(onRender).toHaveBeenCalled();
});

it('asks the chosen category', () => {
  renderApp();
  openGame('Streetball');
  pressButton(/^Category/);
  pressRadio(catalog.getCategory('pitching').nameEn);
  pressButton('Play ball');
  finishAnswerDelay();

  const categoryIds = playAnswers([true, true, true]).map((item) => item.categoryId);

  expect(categoryIds).toEqual(['pitching', 'pitching', 'pitching']);
});

describe('a pitch', () => {
  it('gives haptic feedback for a hit', () => {
    const app = renderStreetball();

    answerQuestion(true);

    expect(app.services.haptics.signalSuccess).toHaveBeenCalledTimes(1);
  });

  it('stores no item answer for a timeout', () => {
    const app = renderStreetball();

    advanceTime(PITCH_DURATION_MS);

    expect(app.getProgressByItemId()).toEqual({});
  });

  it('counts a double tap once', () => {
    const app = renderStreetball();
    const option = screen.getByRole('button', { name: readQuestion().correct.es });

    act(() => {
      fireEvent.press(option);
      fireEvent.press(option);
    });

    expectCount(1, 0);
    expect(app.getXp()).toBe(10);
  });

  it('is one strike when the answer arrives at the instant of the timeout', () => {
    const app = renderStreetball();
    app.services.clock.advanceWithoutTimers(PITCH_DURATION_MS);

    answerQuestion(true);
    advanceTime(PITCH_DURATION_MS);

    expectCount(0, 1);
  });

  it('is one strike when its remaining time passes after backgrounding', () => {
    const app = renderApp();
    startGame('Streetball');
    advanceTime(2000);
    setForeground(app, false);
    advanceTime(30_000);
    setForeground(app, true);
    advanceTime(3000);

    pressButton('Resume');
    advanceTime(3999);
    expectCount(0, 0);
    advanceTime(1);
    expectCount(0, 1);
  });
});

describe('a pause', () => {
  it('hides the prompt', () => {
    renderStreetball();
    const { correct } = readQuestion();

    pressButton('Pause');

    expect(screen.queryByText(correct.en)).not.toBeOnTheScreen();
  });

  it('begins when the leave confirmation opens', () => {
    renderStreetball();

    pressButton('Close');
    advanceTime(PITCH_DURATION_MS);
    pressButton('Keep going');

    expectCount(0, 0);
  });

  it('begins on a storage failure', () => {
    const app = renderStreetball();
    app.services.progressStore.failNext('write');

    answerQuestion(true);
    finishFeedback();
    advanceTime(PITCH_DURATION_MS);
    pressButton('Retry');

    expectCount(1, 0);
    expect(screen.getByRole('button', { name: 'Resume' })).toBeOnTheScreen();
  });
});

it('keeps the XP but stores no result when the player leaves', () => {
  const app = renderStreetball();
  playAnswers([true]);

  pressButton('Close');
  pressButton('Leave');

  expect(app.getXp()).toBe(10);
  expect(app.getSessionRecords()).toEqual([]);
});

describe('the result', () => {
  it('celebrates a new best', () => {
    renderStreetball();

    playAnswers([true, ...THREE_STRIKES]);

    expect(screen.getByRole('heading', { name: 'New best!' })).toBeOnTheScreen();
  });

  it('labels one hit in the singular', () => {
    renderStreetball();

    playAnswers([true, ...THREE_STRIKES]);

    expect(screen.getByLabelText('Hit: 1')).toBeOnTheScreen();
  });

  it('lists the missed items with their audio', () => {
    renderStreetball();

    const missedItems = playAnswers(THREE_STRIKES);

    for (const item of missedItems) {
      expect(screen.getByRole('button', { name: `Play: ${item.es}` })).toBeOnTheScreen();
    }
  });

  it('starts a new game on Again', () => {
    renderStreetball();
    playAnswers([true, ...THREE_STRIKES]);

    pressResultButton('Again');

    expectCount(0, 0);
  });
});

describe('a practice', () => {
  function missEveryPitch() {
    for (let pitchIndex = 0; pitchIndex < PRACTICE_PITCH_COUNT; pitchIndex += 1) {
      answerQuestion(false);
      pressButton('Next pitch');
    }
    finishFeedback();
  }

  it('has no timeout', () => {
    renderStreetball('Practice');

    advanceTime(2 * PITCH_DURATION_MS);

    expect(screen.getByRole('button', { name: 'Next pitch' })).toBeDisabled();
  });

  it('ends after 10 pitches, whatever the misses', () => {
    renderStreetball('Practice');

    missEveryPitch();

    expect(screen.getByLabelText('Pitches: 10')).toBeOnTheScreen();
  });

  it('stores no result', () => {
    const app = renderStreetball('Practice');

    missEveryPitch();

    expect(app.getSessionRecords()).toEqual([]);
  });
});
