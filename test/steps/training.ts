import { screen } from '@testing-library/react-native';

import { SESSION_ITEM_COUNT } from '../../src/domain/selection';
import { catalog } from '../createTestRuntime';
import { pressButton } from '../renderApp';

/** These steps operate the English interface. */

export function finishCards() {
  for (let index = 0; index < SESSION_ITEM_COUNT; index += 1) {
    pressButton('Flip the card');
    pressButton('Next');
  }
}

export function finishDialogue() {
  while (screen.queryByText('Next line')) {
    pressButton('Next line');
  }
  pressButton('Start the quiz');
}

export function reachQuiz() {
  pressButton(/^Start Training/);
  finishCards();
  finishDialogue();
}

/** Returns the items of the correct option and of a wrong one, for the prompt in the heading. */
export function readQuestion() {
  const prompt = screen.getByRole('heading').props.children;
  const labels = screen.getAllByRole('button').map((button) => button.props.accessibilityLabel);
  const options = catalog.items.filter((item) => labels.includes(item.es));
  const correct = options.find((item) => item.en === prompt);
  const wrong = options.find((item) => item.en !== prompt);
  if (correct === undefined || wrong === undefined) {
    throw new Error(`prompt "${prompt}" has no correct or no wrong option among ${labels}`);
  }
  return { correct, wrong };
}

/** Picks an option and returns the question. */
export function answerQuestion(isCorrect: boolean) {
  const question = readQuestion();
  pressButton((isCorrect ? question.correct : question.wrong).es);
  return question;
}

/** Answers the first `correctCount` questions correctly, and returns the items asked. */
export function finishQuiz(correctCount: number) {
  return Array.from({ length: SESSION_ITEM_COUNT }, (_, index) => {
    const { correct } = answerQuestion(index < correctCount);
    pressButton('Continue');
    return correct;
  });
}
