import { screen } from '@testing-library/react-native';

import { playAnswers, startGame } from '../../../test/gameSteps';
import { renderApp } from '../../../test/renderApp';

it('names the base that the runner reached', () => {
  renderApp();
  startGame('Street Bases');

  playAnswers([true, true]);

  expect(screen.getByText('Second: the car')).toBeOnTheScreen();
});

it('warns after one wrong answer', () => {
  renderApp();
  startGame('Street Bases');

  playAnswers([false]);

  expect(screen.getByText('Miss again and you’re out')).toBeOnTheScreen();
});

it('stores the runs as the score, and XP for every correct answer', () => {
  const app = renderApp();
  startGame('Street Bases');

  playAnswers([...Array(5).fill(true), ...Array(6).fill(false)]);

  expect(app.getSessionRecords()).toMatchObject([{ type: 'bases', score: 1, xpEarned: 50 }]);
});
