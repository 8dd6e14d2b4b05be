import { screen } from '@testing-library/react-native';

import { pressButton, pressResultButton, renderApp } from '../renderApp';
import {
  answerQuestion,
  finishCards,
  finishDialogue,
  finishQuiz,
  reachQuiz,
} from '../steps/training';

function earnTenXpAndLeave() {
  reachQuiz();
  answerQuestion(true);
  pressButton('Close');
  pressButton('Leave');
}

it('check 10, level change: 10 XP after 7,990 reach the major leagues', () => {
  renderApp({ seed: { profile: { xp: 7990 } } });
  expect(screen.getByText('Triple A')).toBeOnTheScreen();

  earnTenXpAndLeave();

  expect(screen.getByText('Major leagues')).toBeOnTheScreen();
});

it('check 10, level change: 13,000 XP show the prestige rank bench player', () => {
  renderApp({ seed: { profile: { xp: 13_000 } } });

  expect(screen.getByText('Bench player')).toBeOnTheScreen();
});

it('celebrates a promotion from an abandoned session on the next result screen', () => {
  renderApp({ seed: { profile: { xp: 490 } } });
  earnTenXpAndLeave();

  reachQuiz();
  finishQuiz(0);

  expect(screen.getByText('Rookie summer league → Low A')).toBeOnTheScreen();
});

it('celebrates a promotion once', () => {
  renderApp({ seed: { profile: { xp: 490 } } });
  reachQuiz();
  finishQuiz(0);

  pressResultButton('Again');
  finishCards();
  finishDialogue();
  finishQuiz(0);

  expect(screen.queryByText('You got called up')).toBeNull();
});
