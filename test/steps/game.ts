import { fireEvent, screen } from '@testing-library/react-native';

import { ANSWER_DELAY_MS } from '../../src/domain/games/game';
import { catalog } from '../createTestRuntime';
import { advanceTime, pressButton, pressRadio, pressTab } from '../renderApp';
import { answerQuestion } from './training';

/** These steps operate the English interface. */

/** At least as long as the longest feedback, and as the ending. */
const FEEDBACK_DURATION_MS = 2000;

type GameName = 'Streetball' | 'Street Bases' | 'Derby';

export function openGame(name: GameName) {
  pressTab('Games');
  pressButton(new RegExp(`^${name}`));
}

export function startGame(name: GameName, mode?: 'Practice' | 'Type') {
  openGame(name);
  if (mode !== undefined) {
    pressRadio(mode);
  }
  pressButton('Play ball');
}

export function finishAnswerDelay() {
  advanceTime(ANSWER_DELAY_MS);
}

export function finishFeedback() {
  advanceTime(FEEDBACK_DURATION_MS);
}

/** Picks an option for each outcome, taking 2 s for each, and returns the items asked. */
export function playAnswers(outcomes: readonly boolean[]) {
  return outcomes.map((isCorrect) => {
    const { correct } = answerQuestion(isCorrect);
    finishFeedback();
    return correct;
  });
}

export function readPromptItem() {
  const prompt = screen.getByRole('heading').props.children;
  const item = catalog.items.find((candidate) => candidate.en === prompt);
  if (item === undefined) {
    throw new Error(`prompt "${prompt}" is not the English text of an item`);
  }
  return item;
}

export function submitTypedAnswer(text: string) {
  fireEvent.changeText(screen.getByLabelText('Your answer'), text);
  fireEvent(screen.getByLabelText('Your answer'), 'submitEditing');
}
