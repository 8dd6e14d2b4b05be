import { act, fireEvent, screen } from '@testing-library/react-native';

import { answerEveryTurn, finishEpisode, openEpisodes } from '../../../test/steps/conversation';
import { catalog } from '../../../test/createTestRuntime';
import { FAKE_CLIP_DURATION_MS } from '../../../test/fakes/fakeServices';
import {
  advanceTime,
  pressButton,
  pressResultButton,
  pressTab,
  renderApp,
} from '../../../test/renderApp';
import type { Results } from '../../store/schema';
import { ADVANCE_DELAY_MS } from './useConversation';

const [episode, secondEpisode] = catalog.episodes;
const [firstNode, secondNode] = episode.nodes;
const [wrongReply, , correctReply] = firstNode.replies;

function startEpisode(number = 1, episodes: Results['episodes'] = {}) {
  const app = renderApp({ seed: { results: { episodes } } });
  openEpisodes();
  pressButton(new RegExp(`^Episode ${number}`));
  return app;
}

describe("the coach's line", () => {
  it('is spoken when the episode opens', () => {
    const { audioPlayer } = startEpisode().services;

    expect(audioPlayer.playedFiles).toEqual([firstNode.audioEs]);
    expect(audioPlayer.isPlaying()).toBe(true);
  });

  it('is in English for a Spanish speaker', () => {
    const app = renderApp({ seed: { profile: { direction: 'es_to_en' } } });

    pressTab('Juegos');
    pressButton(/^Conversación/);
    pressButton('Jugar el episodio 1');

    expect(app.services.audioPlayer.playedFiles).toEqual([firstNode.audioEn]);
  });

  it('follows its scene direction', () => {
    startEpisode();

    expect(screen.getByText(/^A gray-haired man blocks the clubhouse door/)).toBeOnTheScreen();
  });

  it('shows the muted icon with the text when its clip is missing', () => {
    const app = startEpisode();
    app.services.audioPlayer.missingFiles.add(secondNode.audioEs);

    pressButton(correctReply.textEs);
    advanceTime(ADVANCE_DELAY_MS);

    expect(
      screen.getByRole('button', { name: `Audio unavailable: ${secondNode.coachEs}` }),
    ).toBeOnTheScreen();
    expect(screen.getByText(secondNode.coachEs)).toBeOnTheScreen();
  });
});

describe('a correct reply', () => {
  it("is spoken before the coach's next line", () => {
    const app = startEpisode();

    pressButton(correctReply.textEs);
    advanceTime(FAKE_CLIP_DURATION_MS);

    expect(app.services.audioPlayer.playedFiles.slice(1)).toEqual([
      correctReply.audioEs,
      secondNode.audioEs,
    ]);
  });

  it('counts once for two taps before a render', () => {
    const app = startEpisode();
    const option = screen.getByRole('button', { name: correctReply.textEs });

    act(() => {
      fireEvent.press(option);
      fireEvent.press(option);
    });

    expect(app.getXp()).toBe(10);
  });

  it('leaves no reply for the second tap of a double tap to land on', () => {
    startEpisode();

    pressButton(correctReply.textEs);
    advanceTime(300);

    expect(screen.getByRole('button', { name: wrongReply.textEs })).toBeDisabled();
    expect(screen.queryByText(secondNode.replies[0].textEs)).toBeNull();
  });

  it('signals success on a retry', () => {
    const app = startEpisode();
    pressButton(wrongReply.textEs);

    pressButton(correctReply.textEs);

    expect(app.services.haptics.signalSuccess).toHaveBeenCalledTimes(1);
  });

  it('earns no XP on a retry', () => {
    const app = startEpisode();
    pressButton(wrongReply.textEs);

    pressButton(correctReply.textEs);

    expect(app.getXp()).toBe(0);
  });
});

describe('a wrong reply', () => {
  it('shows its meaning and the correction', () => {
    startEpisode();

    pressButton(wrongReply.textEs);

    expect(
      screen.getByText(`Try again. That means “${wrongReply.textEn}” ${wrongReply.correctionEn}`),
    ).toBeOnTheScreen();
  });

  it('signals failure', () => {
    const app = startEpisode();

    pressButton(wrongReply.textEs);

    expect(app.services.haptics.signalFailure).toHaveBeenCalledTimes(1);
  });
});

describe('the last reply', () => {
  it('stores the completion before the result is opened', () => {
    const app = startEpisode();

    answerEveryTurn(episode, 1);

    expect(app.getState().results.episodes).toEqual({ [episode.id]: { bestMistakes: 1 } });
  });

  it('ends the need to confirm leaving', () => {
    startEpisode();
    answerEveryTurn(episode);

    pressButton('Close');

    expect(screen.getByRole('button', { name: 'Play episode 2' })).toBeOnTheScreen();
  });
});

describe('the result', () => {
  it('labels one mistake in the singular', () => {
    startEpisode();

    finishEpisode(episode, 1);

    expect(screen.getByLabelText('Mistake: 1')).toBeOnTheScreen();
  });

  it('awards 100 XP plus 10 for each first try', () => {
    const app = startEpisode();

    finishEpisode(episode, 2);

    expect(screen.getByLabelText('First try: 6/8')).toBeOnTheScreen();
    expect(app.getXp()).toBe(160);
  });

  it('notes a new best', () => {
    startEpisode(1, { [episode.id]: { bestMistakes: 2 } });

    finishEpisode(episode, 1);

    expect(screen.getByText('New best! Before: 2 mistakes')).toBeOnTheScreen();
  });

  it('does not note an equaled best', () => {
    startEpisode(1, { [episode.id]: { bestMistakes: 1 } });

    finishEpisode(episode, 1);

    expect(screen.queryByText(/^New best/)).toBeNull();
  });

  it('starts the next episode with its opening line', () => {
    const app = startEpisode();
    finishEpisode(episode);

    pressResultButton('Next episode');

    expect(app.services.audioPlayer.playedFiles.at(-1)).toBe(secondEpisode.nodes[0].audioEs);
    expect(app.services.audioPlayer.isPlaying()).toBe(true);
  });

  it('closes the season after the last episode', () => {
    startEpisode(
      6,
      Object.fromEntries(catalog.episodes.map(({ id }) => [id, { bestMistakes: 0 }])),
    );

    finishEpisode(catalog.episodes[5]);

    expect(screen.getByRole('heading', { name: 'What a season!' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Next episode' })).toBeNull();
  });
});

it('keeps the XP and does not complete an episode that is left', () => {
  const app = startEpisode();
  pressButton(correctReply.textEs);

  pressButton('Close');
  pressButton('Leave');

  expect(app.getXp()).toBe(10);
  expect(app.getState().results.episodes).toEqual({});
});
