import { screen } from '@testing-library/react-native';

import { ANSWER_DELAY_MS } from '../../src/domain/games/game';
import { finishAnswerDelay, finishFeedback, playAnswers, startGame } from '../steps/game';
import { advanceTime, renderApp } from '../renderApp';

it.each([
  { previousBest: 5, expectedBest: 7 },
  { previousBest: 9, expectedBest: 9 },
])(
  'check 7, derby: 7 correct answers end at 60 s as 7 home runs, and a best of $previousBest becomes $expectedBest',
  ({ previousBest, expectedBest }) => {
    const app = renderApp({ seed: { results: { gameBests: { derby: previousBest } } } });
    startGame('Derby');
    finishAnswerDelay();

    playAnswers(Array(7).fill(true));
    advanceTime(60_000 - ANSWER_DELAY_MS - 7 * 2000 - 1);
    expect(app.getSessionRecords()).toEqual([]);
    advanceTime(1);

    expect(app.getSessionRecords()).toMatchObject([{ type: 'derby', score: 7, xpEarned: 70 }]);
    expect(app.getState().results.gameBests.derby).toBe(expectedBest);
    finishFeedback();
    expect(screen.getByLabelText('Home runs: 7')).toBeOnTheScreen();
    expect(screen.getByLabelText(`Best: ${expectedBest}`)).toBeOnTheScreen();
  },
);

it('check 8, streetball: 6 s without an answer is a strike, and the third ends the game', () => {
  renderApp();
  startGame('Streetball');

  for (const strikeCount of [1, 2, 3]) {
    advanceTime(5999);
    expect(screen.getByLabelText(`Strikes: ${strikeCount - 1} of 3`)).toBeOnTheScreen();
    advanceTime(1);
    expect(screen.getByLabelText(`Strikes: ${strikeCount} of 3`)).toBeOnTheScreen();
    finishFeedback();
  }

  expect(screen.getByRole('button', { name: 'Again' })).toBeOnTheScreen();
});
