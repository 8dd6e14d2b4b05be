import { screen } from '@testing-library/react-native';

import { finishAnswerDelay, playAnswers, startGame } from '../../../test/steps/game';
import { renderApp } from '../../../test/renderApp';

function renderStreetBases() {
  const app = renderApp();
  startGame('Street Bases');
  finishAnswerDelay();
  return app;
}

it('names the base that the runner reached', () => {
  renderStreetBases();

  playAnswers([true, true]);

  expect(screen.getByText('Second: the car')).toBeOnTheScreen();
});

it('warns after one wrong answer', () => {
  renderStreetBases();

  playAnswers([false]);

  expect(screen.getByText('Miss again and you’re out')).toBeOnTheScreen();
});

it('stores the runs as the score, and XP for every correct answer', () => {
  const app = renderStreetBases();

  playAnswers([...Array(5).fill(true), ...Array(6).fill(false)]);

  expect(app.getSessionRecords()).toMatchObject([{ type: 'bases', score: 1, xpEarned: 50 }]);
});
