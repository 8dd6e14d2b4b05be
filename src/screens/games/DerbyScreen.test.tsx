import { fireEvent, screen } from '@testing-library/react-native';

import {
  finishAnswerDelay,
  finishFeedback,
  readPromptItem,
  startGame,
  submitTypedAnswer,
} from '../../../test/steps/game';
import { advanceTime, pressButton, renderApp, setForeground } from '../../../test/renderApp';

function renderTypedDerby() {
  const app = renderApp();
  startGame('Derby', 'Type');
  finishAnswerDelay();
  return app;
}

it('counts only unpaused time on the clock', () => {
  const app = renderApp();
  startGame('Derby');
  advanceTime(3000);
  setForeground(app, false);
  advanceTime(60_000);
  setForeground(app, true);

  pressButton('Resume');
  advanceTime(2000);

  expect(screen.getByRole('timer')).toHaveTextContent('0:55');
});

describe('typed mode', () => {
  it('is remembered', () => {
    expect(renderTypedDerby().getState().profile?.derbyMode).toBe('typed');
  });

  it('scores an inexact answer and shows its exact spelling', () => {
    renderTypedDerby();
    const item = readPromptItem();

    submitTypedAnswer(`${item.es.toUpperCase()}x`);
    finishFeedback();

    expect(screen.getByLabelText('Home runs: 1')).toBeOnTheScreen();
    expect(screen.getByText(item.es)).toBeOnTheScreen();
  });

  it('stores a wrong answer', () => {
    const app = renderTypedDerby();
    const item = readPromptItem();

    submitTypedAnswer('xyz');

    expect(app.getProgressByItemId()[item.id]).toMatchObject({ wrong: 1 });
  });

  it('clears the field after an answer', () => {
    renderTypedDerby();

    submitTypedAnswer('xyz');

    expect(screen.getByLabelText('Your answer')).toHaveDisplayValue('');
  });

  it('discards what is typed during the feedback of a miss', () => {
    renderTypedDerby();
    submitTypedAnswer('xyz');

    fireEvent.changeText(screen.getByLabelText('Your answer'), 'la cur');
    finishFeedback();

    expect(screen.getByLabelText('Your answer')).toHaveDisplayValue('');
  });

  it('keeps a half-typed answer when a double tap on Resume lands on Swing', () => {
    renderTypedDerby();
    fireEvent.changeText(screen.getByLabelText('Your answer'), 'la cur');
    pressButton('Pause');

    pressButton('Resume');
    pressButton('Swing');

    expect(screen.getByLabelText('Your answer')).toHaveDisplayValue('la cur');
  });

  it('ignores blank input', () => {
    renderTypedDerby();
    const item = readPromptItem();

    submitTypedAnswer('  ');
    finishFeedback();

    expect(readPromptItem()).toBe(item);
  });

  it('moves on after a pass without storing an answer', () => {
    const app = renderTypedDerby();
    const item = readPromptItem();

    pressButton('Pass');
    finishFeedback();

    expect(readPromptItem()).not.toBe(item);
    expect(app.getProgressByItemId()).toEqual({});
  });

  it('keeps a half-typed answer through a pause', () => {
    renderTypedDerby();
    fireEvent.changeText(screen.getByLabelText('Your answer'), 'la cur');

    pressButton('Pause');
    pressButton('Resume');

    expect(screen.getByLabelText('Your answer')).toHaveDisplayValue('la cur');
  });
});
