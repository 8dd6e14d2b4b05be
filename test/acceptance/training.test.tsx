import { screen } from '@testing-library/react-native';

import { pressButton, renderApp } from '../renderApp';
import { finishCards, finishDialogue, finishQuiz } from '../steps/training';

it('check 3, training: three steps and a Summary raise XP by 50 plus 10 for each correct answer', () => {
  const app = renderApp();

  pressButton(/^Start Training/);
  expect(screen.getByText('First Words · 1 of 8')).toBeOnTheScreen();
  finishCards();
  expect(screen.getByRole('button', { name: 'Next line' })).toBeOnTheScreen();
  finishDialogue();
  expect(screen.getByText('Question 1 of 8')).toBeOnTheScreen();
  finishQuiz(6);

  expect(screen.getByLabelText('Score: 6/8')).toBeOnTheScreen();
  expect(screen.getByLabelText('XP earned: +110')).toBeOnTheScreen();
  expect(app.getXp()).toBe(110);
});
