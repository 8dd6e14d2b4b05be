import { screen } from '@testing-library/react-native';

import { FAKE_CLIP_DURATION_MS } from '../../../test/fakes/fakeServices';
import { openPain, pressCheckbox } from '../../../test/steps/pain';
import { advanceTime, pressButton, pressRadio, renderApp } from '../../../test/renderApp';

const WARNING = 'Tell the trainer now or call 911.';

function renderPain() {
  const app = renderApp();
  openPain();
  return app;
}

function reportKneePain() {
  pressRadio('Left knee');
  pressCheckbox('Running');
  pressButton('Say it in English');
}

describe('choosing a body part', () => {
  it('offers the hamstring on the back view', () => {
    renderPain();

    pressRadio('Back');
    pressRadio('Left hamstring');

    expect(screen.getByText('My left hamstring hurts.')).toBeOnTheScreen();
  });

  it('asks where in the shoulder from the list too', () => {
    renderPain();

    pressRadio('List');
    pressRadio(/^Left shoulder/);
    pressButton(/^Top/);

    expect(screen.getByText('The top of my left shoulder hurts.')).toBeOnTheScreen();
  });

  it('keeps the selection visible after going back', () => {
    renderPain();

    pressRadio('Left knee');
    pressButton('Back');

    expect(screen.getByRole('radio', { name: 'Left knee' })).toBeChecked();
  });
});

describe('the warning', () => {
  it.each(['Head', 'Chest'])('is shown with the questions for %s', (regionName) => {
    renderPain();

    pressRadio(regionName);

    expect(screen.getByText(WARNING)).toBeOnTheScreen();
  });

  it('is not shown for a knee', () => {
    renderPain();

    pressRadio('Left knee');

    expect(screen.queryByText(WARNING)).not.toBeOnTheScreen();
  });

  it('is shown before an emergency is chosen', () => {
    renderPain();

    pressButton(/^Emergency/);

    expect(screen.getByText(WARNING)).toBeOnTheScreen();
  });

  it('is spoken before an emergency, with no questions', () => {
    const { audioPlayer } = renderPain().services;

    pressButton(/^Emergency/);
    pressButton(/^Trouble breathing/);
    advanceTime(FAKE_CLIP_DURATION_MS);

    expect(audioPlayer.playedFiles).toEqual([
      'en/pain_warning.mp3',
      'en/pain_emergency_breathing.mp3',
    ]);
  });
});

describe('the report', () => {
  it('speaks every sentence in Spanish on request', () => {
    const { audioPlayer } = renderPain().services;
    reportKneePain();

    pressButton('In Spanish');
    advanceTime(FAKE_CLIP_DURATION_MS);

    expect(audioPlayer.playedFiles.slice(-2)).toEqual([
      'es/pain_left_knee.mp3',
      'es/pain_trigger_running.mp3',
    ]);
  });

  it('stops speaking on request', () => {
    const { audioPlayer } = renderPain().services;
    reportKneePain();

    pressButton('Stop');

    expect(audioPlayer.isPlaying()).toBe(false);
  });

  it('marks a failing clip as unavailable', () => {
    const { audioPlayer } = renderPain().services;
    audioPlayer.missingFiles.add('en/pain_left_knee.mp3');

    reportKneePain();
    advanceTime(FAKE_CLIP_DURATION_MS);

    expect(
      screen.getByRole('button', { name: 'Audio unavailable: My left knee hurts.' }),
    ).toBeOnTheScreen();
  });

  it('keeps the screen awake', () => {
    const { keepAwake } = renderPain().services;

    reportKneePain();

    expect(keepAwake.activate).toHaveBeenCalled();
  });

  it('keeps the answers for correction after going back', () => {
    renderPain();
    reportKneePain();

    pressButton('Back');

    expect(screen.getByRole('checkbox', { name: 'Running' })).toBeChecked();
  });

  it('stores nothing', () => {
    const { progressStore } = renderPain().services;
    const expectedValues = new Map(progressStore.values);

    reportKneePain();

    expect(progressStore.values).toEqual(expectedValues);
  });
});
