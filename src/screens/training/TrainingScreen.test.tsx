import { act, fireEvent, screen } from '@testing-library/react-native';

import { catalog } from '../../../test/createTestRuntime';
import { DEFAULT_TODAY } from '../../../test/fakes/fakeClock';
import { advanceTime, pressButton, pressResultButton, renderApp } from '../../../test/renderApp';
import {
  answerQuestion,
  finishCards,
  finishQuiz,
  reachQuiz,
  readQuestion,
} from '../../../test/steps/training';

const [firstItem] = catalog.items;
const [firstDialogue] = catalog.dialogues;

function flipFirstCard() {
  pressButton(/^Start Training/);
  pressButton('Flip the card');
}

describe('a card', () => {
  it('plays its answer when it is flipped', () => {
    const app = renderApp();

    flipFirstCard();

    expect(app.services.audioPlayer.playedFiles).toEqual([firstItem.audioEs]);
  });

  it('is counted as seen once for two taps before a render', () => {
    const app = renderApp();
    pressButton(/^Start Training/);
    const button = screen.getByRole('button', { name: 'Flip the card' });

    act(() => {
      fireEvent.press(button);
      fireEvent.press(button);
    });

    expect(app.getProgressByItemId()[firstItem.id]?.seen).toBe(1);
  });

  it('plays its answer slowly', () => {
    const app = renderApp();
    flipFirstCard();

    pressButton(`Play slowly: ${firstItem.es}`);

    expect(app.services.audioPlayer.playedRates).toEqual([1, 0.7]);
  });

  it('plays English for a Spanish speaker', () => {
    const app = renderApp({ seed: { profile: { direction: 'es_to_en' } } });

    pressButton(/^Empezar a entrenar/);
    pressButton('Voltear la tarjeta');

    expect(app.services.audioPlayer.playedFiles).toEqual([firstItem.audioEn]);
  });

  it('shows the muted icon with the text when its clip is missing', () => {
    const app = renderApp();
    app.services.audioPlayer.missingFiles.add(firstItem.audioEs);

    flipFirstCard();
    advanceTime(1);

    expect(
      screen.getAllByRole('button', { name: `Audio unavailable: ${firstItem.es}` }),
    ).toHaveLength(2);
    expect(screen.getByText(firstItem.es)).toBeOnTheScreen();
  });
});

it('shows and plays the dialogue one line at a time', () => {
  const app = renderApp();
  pressButton(/^Start Training/);
  finishCards();

  pressButton('Next line');

  expect(app.services.audioPlayer.playedFiles.at(-1)).toBe(firstDialogue.lines[1].audioEs);
  expect(screen.queryByText(firstDialogue.lines[2].es)).toBeNull();
});

describe('the quiz', () => {
  it('says what a wrong pick meant', () => {
    renderApp();
    reachQuiz();

    const { wrong } = answerQuestion(false);

    expect(screen.getByText(`That means “${wrong.en}”`)).toBeOnTheScreen();
  });

  it('records one answer for two taps before a render', () => {
    const app = renderApp();
    reachQuiz();
    const option = screen.getByRole('button', { name: readQuestion().correct.es });

    act(() => {
      fireEvent.press(option);
      fireEvent.press(option);
    });

    expect(app.getXp()).toBe(10);
  });
});

describe('the Summary', () => {
  it('lists the missed items', () => {
    renderApp();
    reachQuiz();

    const missedItem = finishQuiz(7)[7];

    expect(screen.getByRole('button', { name: `Play: ${missedItem.es}` })).toBeOnTheScreen();
  });

  it('ignores a tap that lands on Again as the summary appears', () => {
    renderApp();
    reachQuiz();
    finishQuiz(7);

    pressButton('Again');

    expect(screen.getByLabelText('Score: 7/8')).toBeOnTheScreen();
  });

  it('starts the next session with a missed item', () => {
    renderApp();
    reachQuiz();
    const missedItem = finishQuiz(7)[7];

    pressResultButton('Again');

    expect(screen.getByText(missedItem.en)).toBeOnTheScreen();
  });

  it("leaves a daily goal bonus out of the session's XP", () => {
    renderApp({ seed: { activeSeconds: { [DEFAULT_TODAY]: 299 } } });
    reachQuiz();
    advanceTime(5000);

    finishQuiz(8);

    expect(screen.getByLabelText('XP earned: +130')).toBeOnTheScreen();
  });
});

describe('leaving', () => {
  it('keeps the answers and stores no session', () => {
    const app = renderApp();
    reachQuiz();
    answerQuestion(true);

    pressButton('Close');
    pressButton('Leave');

    expect(app.getXp()).toBe(10);
    expect(app.getSessionRecords()).toEqual([]);
  });

  it('can be cancelled', () => {
    renderApp();
    flipFirstCard();

    pressButton('Close');
    pressButton('Keep going');

    expect(screen.getByText(firstItem.es)).toBeOnTheScreen();
  });

  it('stops the audio', () => {
    const app = renderApp();
    flipFirstCard();

    pressButton('Close');
    pressButton('Leave');

    expect(app.services.audioPlayer.isPlaying()).toBe(false);
  });
});
