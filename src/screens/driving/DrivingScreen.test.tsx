import { act, screen } from '@testing-library/react-native';
import { BackHandler } from 'react-native';

import { catalog } from '../../../test/createTestRuntime';
import {
  advanceTracks,
  endDrive,
  LESSON_TRACK_COUNT,
  startDrive,
} from '../../../test/steps/driving';
import { pressButton, pressResultButton, renderApp } from '../../../test/renderApp';

const ANNOUNCEMENT_TRACK_COUNT = 2;
const ROUND_1_ITEM_TRACK_COUNT = 3;
const LONG_DRIVE = { seed: { profile: { drivingLengthMinutes: 15 } } } as const;
const [firstItem, secondItem] = catalog.items;

function getHeading(name: string) {
  return screen.getByRole('heading', { name });
}

describe('a running drive', () => {
  it('offers only Pause and Skip', () => {
    renderApp();

    startDrive();

    expect(screen.getAllByRole('button')).toEqual([
      screen.getByRole('button', { name: 'Pause' }),
      screen.getByRole('button', { name: 'Skip' }),
    ]);
  });

  it('shows the round that is playing', () => {
    renderApp();
    startDrive();

    advanceTracks(ANNOUNCEMENT_TRACK_COUNT + 10 * ROUND_1_ITEM_TRACK_COUNT);

    expect(screen.getByLabelText('Round 2 of 4')).toBeOnTheScreen();
  });

  it('pauses and resumes', () => {
    const { audioPlayer } = renderApp().services;
    startDrive();

    pressButton('Pause');
    expect(audioPlayer.isPlaying()).toBe(false);
    pressButton('Resume');
    expect(audioPlayer.isPlaying()).toBe(true);
  });

  it('offers Resume after the headphones are unplugged', () => {
    const { audioPlayer } = renderApp().services;
    startDrive();

    act(() => audioPlayer.unplugHeadphones());

    expect(screen.getByRole('button', { name: 'Resume' })).toBeOnTheScreen();
  });

  it('skips to the next item', () => {
    const { audioPlayer } = renderApp().services;
    startDrive();
    advanceTracks(ANNOUNCEMENT_TRACK_COUNT);

    pressButton('Skip');

    expect(audioPlayer.playedFiles.at(-1)).toBe(secondItem.audioEn);
  });

  it('keeps the screen awake until it ends', () => {
    const { keepAwake } = renderApp().services;

    startDrive();
    expect(keepAwake.activate).toHaveBeenCalledTimes(1);
    expect(keepAwake.deactivate).not.toHaveBeenCalled();
    endDrive();
    expect(keepAwake.deactivate).toHaveBeenCalledTimes(1);
  });

  it('ends with its result on Android’s Back', () => {
    const addBackListener = jest.spyOn(BackHandler, 'addEventListener');
    const { audioPlayer } = renderApp().services;
    startDrive();

    act(() => void addBackListener.mock.lastCall?.[1]());

    expect(audioPlayer.isPlaying()).toBe(false);
    expect(getHeading('Short trip')).toBeOnTheScreen();
  });

  it('shows the text of an item whose clip fails', () => {
    const { audioPlayer } = renderApp().services;
    audioPlayer.missingFiles.add(firstItem.audioEs);
    startDrive();

    advanceTracks(ANNOUNCEMENT_TRACK_COUNT + 1.5);

    expect(screen.getByLabelText(`Audio unavailable: ${firstItem.es}`)).toHaveTextContent(
      firstItem.es,
    );
  });
});

describe('the result', () => {
  it('lists the items of a finished drive', () => {
    renderApp();
    startDrive();

    advanceTracks(LESSON_TRACK_COUNT);

    expect(getHeading('Safe at home')).toBeOnTheScreen();
    expect(screen.getAllByRole('button', { name: /^Play: / })).toHaveLength(10);
  });

  it('says how to earn XP after a stop within the first lesson', () => {
    renderApp();
    startDrive();

    endDrive();

    expect(screen.getByText('Listen through all four rounds to earn 30 XP.')).toBeOnTheScreen();
    expect(screen.getByLabelText('XP earned: +0')).toBeOnTheScreen();
  });

  it('credits the lessons that were completed before a stop', () => {
    renderApp(LONG_DRIVE);
    startDrive();
    advanceTracks(LESSON_TRACK_COUNT);

    endDrive();

    expect(getHeading('Good drive')).toBeOnTheScreen();
    expect(screen.getByLabelText('XP earned: +30')).toBeOnTheScreen();
  });

  it('shows all items of a long drive on request', () => {
    renderApp(LONG_DRIVE);
    startDrive();
    advanceTracks(3 * LESSON_TRACK_COUNT);

    pressButton('Show all 30');

    expect(screen.getAllByRole('button', { name: /^Play: / })).toHaveLength(30);
  });

  it('returns to the setup for another drive', () => {
    renderApp();
    startDrive();
    endDrive();

    pressResultButton('Drive again');
    pressButton('Start');

    expect(screen.getByLabelText('Round 1 of 4')).toBeOnTheScreen();
  });

  it('is a message when no clip plays', () => {
    const { audioPlayer } = renderApp().services;
    catalog.items.forEach((item) => audioPlayer.missingFiles.add(item.audioEs));
    startDrive();

    advanceTracks(LESSON_TRACK_COUNT);

    expect(getHeading('The audio won’t play')).toBeOnTheScreen();
  });

  it('keeps the completed lessons when the audio fails later', () => {
    const { audioPlayer } = renderApp(LONG_DRIVE).services;
    catalog.items.slice(10).forEach((item) => audioPlayer.missingFiles.add(item.audioEs));
    startDrive();

    advanceTracks(2 * LESSON_TRACK_COUNT);

    expect(getHeading('The audio cut out')).toBeOnTheScreen();
    expect(screen.getByLabelText('XP earned: +30')).toBeOnTheScreen();
  });
});
