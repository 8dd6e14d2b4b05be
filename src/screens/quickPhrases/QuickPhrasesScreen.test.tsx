import { screen, within } from '@testing-library/react-native';

import { catalog } from '../../../test/createTestRuntime';
import { advanceTime, pressButton, renderApp } from '../../../test/renderApp';

const moundVisitItems = catalog
  .getSituation('situation_mound_visit')
  .lines.map(({ itemId }) => catalog.getItem(itemId));
const [firstItem] = moundVisitItems;

function openQuickPhrases() {
  pressButton(/^Quick Phrases/);
}

function openMoundVisit() {
  openQuickPhrases();
  pressButton(/^Mound visit/);
}

it('plays a mound-visit phrase within 3 taps from Home', () => {
  const { audioPlayer } = renderApp().services;

  pressButton(/^Quick Phrases/);
  pressButton(/^Mound visit/);
  pressButton(`Play: ${firstItem.es}`);

  expect(audioPlayer.playedFiles).toEqual([firstItem.audioEs]);
});

it('lists every situation', () => {
  renderApp();

  openQuickPhrases();

  for (const { titleEn } of catalog.situations) {
    expect(screen.getByText(titleEn)).toBeOnTheScreen();
  }
});

describe.each([
  ['the list', openQuickPhrases],
  ['a situation', openMoundVisit],
])('the essential phrases on %s', (_, openScreen) => {
  it('each play with one tap', () => {
    const { audioPlayer } = renderApp().services;
    openScreen();

    pressButton(/Slower, please/);
    pressButton(/I don't understand/);
    pressButton(/I need an interpreter/);

    expect(audioPlayer.playedFiles).toEqual([
      'es/first_words_slower_please.mp3',
      'es/first_words_i_dont_understand.mp3',
      'es/first_words_i_need_an_interpreter.mp3',
    ]);
  });
});

it('shows the text of an essential phrase whose clip fails', () => {
  const { audioPlayer } = renderApp().services;
  audioPlayer.missingFiles.add('es/first_words_i_dont_understand.mp3');
  openQuickPhrases();

  pressButton(/I don't understand/);
  advanceTime(1);

  const tile = screen.getByRole('button', { name: /^Audio unavailable/ });
  expect(within(tile).getByText('No entiendo.')).toBeOnTheScreen();
});

describe('a situation', () => {
  it('shows its conversation in order, with who says each line', () => {
    renderApp();

    openMoundVisit();

    const lines = screen.getAllByHintText('Shows it in large type');
    expect(lines).toHaveLength(moundVisitItems.length);
    moundVisitItems.forEach(({ es }, index) => {
      expect(lines[index]).toHaveTextContent(es, { exact: false });
    });
    expect(lines[0]).toHaveTextContent(/^Coach/);
    expect(lines[1]).toHaveTextContent(/^Player/);
  });

  it('opens a line in large type', () => {
    renderApp();
    openMoundVisit();

    pressButton(firstItem.en);

    expect(screen.getByRole('heading', { name: firstItem.es })).toBeOnTheScreen();
  });

  it('starts a training session with its phrases', () => {
    renderApp();
    openMoundVisit();

    pressButton('Practice');

    expect(screen.getByText(firstItem.en)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Flip the card' })).toBeOnTheScreen();
  });

  it('starts listening practice with its phrases', () => {
    const { audioPlayer } = renderApp().services;
    openMoundVisit();

    pressButton('Listen');

    expect(moundVisitItems.map((item) => item.audioEs)).toContain(audioPlayer.playedFiles[0]);
  });

  it('says first to call 911 in an emergency', () => {
    renderApp();
    openQuickPhrases();

    pressButton(/^Emergency/);

    expect(screen.getAllByRole('heading')[0]).toHaveTextContent('Call 911 first');
  });
});
