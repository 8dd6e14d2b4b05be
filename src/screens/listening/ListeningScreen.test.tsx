import { screen } from '@testing-library/react-native';

import { catalog, type TestRuntime } from '../../../test/createTestRuntime';
import { createItemProgress } from '../../../test/factories';
import { advanceTime, pressButton, pressResultButton, renderApp } from '../../../test/renderApp';
import { createRange } from '../../domain/arrays';
import { isAskable } from '../../domain/questions';
import { SESSION_ITEM_COUNT } from '../../domain/selection';

function startListening(app = renderApp()) {
  pressButton(/^Listening/);
  return app;
}

function getPlayedItem({ services }: TestRuntime) {
  const file = services.audioPlayer.playedFiles.at(-1);
  const item = catalog.items.find(({ audioEs }) => audioEs === file);
  if (item === undefined) {
    throw new Error(`file "${file}" is not the Spanish clip of an item`);
  }
  return item;
}

/** Picks an option and returns the item that was asked. */
function answerQuestion(app: TestRuntime, isCorrect: boolean) {
  const item = getPlayedItem(app);
  const labels = screen.getAllByRole('button').map((button) => button.props.accessibilityLabel);
  const wrongLabel = labels.find(
    (label) => label !== item.en && catalog.items.some(({ en }) => en === label),
  );
  pressButton(isCorrect ? item.en : wrongLabel);
  return item;
}

/** Answers the first `correctCount` questions correctly, and returns the items asked. */
function finishListening(app: TestRuntime, correctCount: number) {
  return createRange(SESSION_ITEM_COUNT).map((index) => {
    const item = answerQuestion(app, index < correctCount);
    pressButton('Continue');
    return item;
  });
}

describe('a question', () => {
  it('plays the target language without its text, also for a screen reader', () => {
    const item = getPlayedItem(startListening());

    expect(screen.queryByText(item.es, { exact: false })).toBeNull();
    expect(screen.queryByLabelText(item.es, { exact: false })).toBeNull();
  });

  it('replays at normal speed and slowly', () => {
    const app = startListening();
    const { audioEs } = getPlayedItem(app);

    pressButton('Play: the question');
    pressButton('Play slowly: the question');

    expect(app.services.audioPlayer.playedFiles).toEqual([audioEs, audioEs, audioEs]);
    expect(app.services.audioPlayer.playedRates).toEqual([1, 1, 0.7]);
  });

  it('shows the text and its meaning once it is answered', () => {
    const item = answerQuestion(startListening(), false);

    expect(screen.getByRole('heading', { name: item.es })).toBeOnTheScreen();
    expect(screen.getByText(`It means ${item.en}`)).toBeOnTheScreen();
  });

  it('counts as a quiz answer', () => {
    const app = startListening();

    const item = answerQuestion(app, true);

    expect(app.getProgressByItemId()[item.id]).toMatchObject({ box: 1, correct: 1 });
  });

  it('shows the text when its clip fails', () => {
    const app = startListening();
    const item = getPlayedItem(app);
    app.services.audioPlayer.missingFiles.add(item.audioEs);

    pressButton('Play: the question');
    advanceTime(1);

    expect(screen.getByRole('heading', { name: item.es })).toBeOnTheScreen();
    expect(screen.getAllByLabelText(`Audio unavailable: ${item.es}`)).toHaveLength(2);
  });
});

describe('a session', () => {
  it('stores a listening record with 10 XP for each correct answer', () => {
    const app = startListening();

    finishListening(app, 6);

    expect(screen.getByLabelText('XP earned: +60')).toBeOnTheScreen();
    expect(app.getSessionRecords()).toMatchObject([{ type: 'listening', score: 6, xpEarned: 60 }]);
    expect(app.getXp()).toBe(60);
  });

  it('asks an item that both languages spell alike', () => {
    const [loanword] = catalog.items.filter((item) => !isAskable(item));
    const itemProgress = { [loanword.id]: createItemProgress() };
    const app = startListening(renderApp({ seed: { itemProgress } }));

    expect(finishListening(app, 8)).toContain(loanword);
  });

  it('starts over on Again', () => {
    finishListening(startListening(), 8);

    pressResultButton('Again');

    expect(screen.getByText('Question 1 of 8')).toBeOnTheScreen();
  });

  it('asks before it is left, and then writes no record', () => {
    const app = startListening();

    pressButton('Close');
    pressButton('Leave');

    expect(screen.getByRole('button', { name: /^Start Training/ })).toBeOnTheScreen();
    expect(app.getSessionRecords()).toEqual([]);
  });
});
