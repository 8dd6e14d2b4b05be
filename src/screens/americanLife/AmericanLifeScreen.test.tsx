import { fireEvent, screen } from '@testing-library/react-native';

import { catalog } from '../../../test/createTestRuntime';
import { advanceTime, pressButton, pressResultButton, renderApp } from '../../../test/renderApp';

const [topic, secondTopic] = catalog.lifeTopics;
const [section] = topic.sections;
const phrase = catalog.getItem(topic.phraseItemIds[0]);

function openTopics() {
  const app = renderApp({ seed: { profile: { showAmericanLife: true } } });
  pressButton(/^American Life/);
  return app;
}

function openLesson() {
  const app = openTopics();
  pressButton(/^Banking/);
  return app;
}

function startCheck() {
  const app = openLesson();
  pressButton('Test yourself');
  return app;
}

function answerQuestion(questionIndex: number, isCorrect: boolean) {
  const { options, correctIndex } = topic.questions[questionIndex];
  pressButton(options[isCorrect ? correctIndex : (correctIndex + 1) % options.length].en);
}

/** Answers the first `correctCount` questions correctly. */
function finishCheck(correctCount: number) {
  for (const index of topic.questions.keys()) {
    answerQuestion(index, index < correctCount);
    pressButton('Continue');
  }
}

describe('the topic list', () => {
  it('shows every topic', () => {
    openTopics();

    for (const { titleEn } of catalog.lifeTopics) {
      expect(screen.getByText(titleEn)).toBeOnTheScreen();
    }
  });

  it('shows a topic as done after a passed check', () => {
    startCheck();
    finishCheck(4);

    pressResultButton('Topics');

    expect(screen.getByRole('button', { name: /^Banking/ })).toHaveTextContent(/Done · 4\/5/);
    expect(screen.getByRole('progressbar', { name: '1 of 12 topics done' })).toBeOnTheScreen();
  });
});

describe('a topic whose check was failed', () => {
  function renderFailedTopic() {
    const results = { lifeTopics: { [topic.id]: { bestScore: 3 } } };
    renderApp({ seed: { profile: { showAmericanLife: true }, results } });
  }

  it('stays up next, with its best score', () => {
    renderFailedTopic();

    pressButton(/^American Life/);

    expect(screen.getByRole('button', { name: /^Banking/ })).toHaveTextContent(
      /Up next.*Best: 3\/5/,
    );
  });

  it('does not count as done', () => {
    renderFailedTopic();

    pressButton(/^American Life/);

    expect(screen.getByRole('progressbar', { name: '0 of 12 topics done' })).toBeOnTheScreen();
  });

  it('stays next on Home', () => {
    renderFailedTopic();

    expect(screen.getByText(`Next: ${topic.titleEn}`)).toBeOnTheScreen();
  });
});

describe('a lesson', () => {
  it('is in Spanish for a Spanish speaker', () => {
    renderApp({ seed: { profile: { direction: 'es_to_en' } } });

    pressButton(/^Vida en Estados Unidos/);
    pressButton(/^El banco/);

    expect(screen.getByText(section.bodyEs)).toBeOnTheScreen();
  });

  it('reads a section aloud in Spanish', () => {
    const app = openLesson();

    pressButton(`Listen in Spanish: ${section.titleEn}`);

    expect(app.services.audioPlayer.playedFiles).toEqual([section.audioEs]);
  });

  it('stops reading on a second press', () => {
    const app = openLesson();
    pressButton(`Listen in Spanish: ${section.titleEn}`);

    pressButton(`Stop reading: ${section.titleEn}`);

    expect(app.services.audioPlayer.isPlaying()).toBe(false);
  });

  it('shows the muted icon with the text when a narration is missing', () => {
    const app = openLesson();
    app.services.audioPlayer.missingFiles.add(section.audioEs);

    pressButton(`Listen in Spanish: ${section.titleEn}`);
    advanceTime(1);

    expect(
      screen.getByRole('button', { name: `Audio unavailable: ${section.titleEn}` }),
    ).toBeOnTheScreen();
    expect(screen.getByText(section.bodyEn)).toBeOnTheScreen();
  });

  it('toggles a checklist entry', () => {
    openLesson();
    const checkbox = screen.getByRole('checkbox', { name: /^Valid passport/ });

    fireEvent.press(checkbox);
    expect(checkbox).toBeChecked();
    fireEvent.press(checkbox);
    expect(checkbox).not.toBeChecked();
  });

  it('plays a key phrase in English for an English speaker too', () => {
    const app = openLesson();

    pressButton(`Play: ${phrase.en}`);

    expect(app.services.audioPlayer.playedFiles).toEqual([phrase.audioEn]);
  });

  it('opens a key phrase with the English in large type', () => {
    openLesson();

    fireEvent.press(screen.getByText(phrase.en));

    expect(screen.getByRole('heading', { name: phrase.en })).toBeOnTheScreen();
  });
});

describe('the check', () => {
  it('explains an answer', () => {
    startCheck();

    answerQuestion(0, false);

    expect(screen.getByText(topic.questions[0].explanationEn)).toBeOnTheScreen();
  });

  it('awards 10 XP for each correct answer and stores a session', () => {
    const app = startCheck();

    finishCheck(3);

    expect(app.getXp()).toBe(30);
    expect(app.getSessionRecords()).toMatchObject([{ type: 'life', score: 3, xpEarned: 30 }]);
  });

  it('keeps the XP and stores no session when it is left', () => {
    const app = startCheck();
    answerQuestion(0, true);

    pressButton('Close');
    pressButton('Leave');

    expect(app.getXp()).toBe(10);
    expect(app.getSessionRecords()).toEqual([]);
  });
});

describe('the result', () => {
  it('repeats the explanation of a missed question', () => {
    startCheck();

    finishCheck(4);

    expect(screen.getByText(topic.questions[4].explanationEn)).toBeOnTheScreen();
  });

  it('offers the next topic after a passed check', () => {
    startCheck();
    finishCheck(4);

    pressResultButton('Next topic');

    expect(screen.getByRole('heading', { name: secondTopic.titleEn })).toBeOnTheScreen();
  });

  it('offers another attempt after a failed check', () => {
    startCheck();
    finishCheck(3);

    pressResultButton('Again');

    expect(screen.getByText('Question 1 of 5')).toBeOnTheScreen();
  });
});
