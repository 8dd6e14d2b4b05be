import { screen } from '@testing-library/react-native';

import { catalog, type TestRuntime } from '../../../test/createTestRuntime';
import {
  advanceTracks,
  endDrive,
  LESSON_TRACK_COUNT,
  openDrivingSetup,
  startDrive,
} from '../../../test/steps/driving';
import {
  pressButton,
  pressRadio,
  pressResultButton,
  renderApp,
  restartApp,
} from '../../../test/renderApp';

function openSituationSetup() {
  pressButton(/^Quick Phrases/);
  pressButton(/^Mound visit/);
  pressButton('Drive');
}

/** Presses the start button and returns the first track that the player was given. */
function startAndGetFirstTrack(app: TestRuntime, startLabel = 'Start') {
  const playQueue = jest.spyOn(app.services.audioPlayer, 'playQueue');
  pressButton(startLabel);
  return playQueue.mock.calls[0]?.[0][0];
}

it('offers the current category before any drive', () => {
  renderApp({ seed: { study: { lastPracticedCategoryId: 'pitching' } } });

  openDrivingSetup();

  expect(screen.getByRole('button', { name: 'Category: Pitching' })).toBeOnTheScreen();
});

it('drives the category that was picked', () => {
  const app = renderApp();
  openDrivingSetup();

  pressButton(/^Category:/);
  pressRadio('Pitching');
  pressButton('Start');
  advanceTracks(2);

  const [firstItem] = catalog.getCategoryItems('pitching');
  expect(app.services.audioPlayer.playedFiles).toContain(firstItem.audioEn);
});

describe('the category after a drive', () => {
  const [firstCategory, secondCategory] = catalog.categories;

  function getCategoryButton(name: string) {
    return screen.getByRole('button', { name: `Category: ${name}` });
  }

  function startPitchingDrive() {
    openDrivingSetup();
    pressButton(/^Category:/);
    pressRadio('Pitching');
    pressButton('Start');
  }

  it('is the one that was driven, also after a restart', () => {
    const app = renderApp();
    startPitchingDrive();
    advanceTracks(LESSON_TRACK_COUNT);

    restartApp(app);
    openDrivingSetup();

    expect(getCategoryButton('Pitching')).toBeOnTheScreen();
  });

  it('is the following one on “Drive again” once a category is finished', () => {
    const lastIndex = catalog.getCategoryItems(firstCategory.id).length - 1;
    renderApp({ seed: { study: { drivingCursors: { [firstCategory.id]: lastIndex } } } });
    startDrive();
    advanceTracks(LESSON_TRACK_COUNT);

    pressResultButton('Drive again');

    expect(getCategoryButton(secondCategory.nameEn)).toBeOnTheScreen();
  });

  it('stays the picked one on “Drive again” if no lesson was completed', () => {
    renderApp();
    startPitchingDrive();
    endDrive();

    pressResultButton('Drive again');

    expect(getCategoryButton('Pitching')).toBeOnTheScreen();
  });

  it('is the current one if the content no longer has the stored one', () => {
    renderApp({ seed: { study: { nextDrivingCategoryId: 'removed' } } });

    openDrivingSetup();

    expect(getCategoryButton(firstCategory.nameEn)).toBeOnTheScreen();
  });
});

it('plays at the speed that was picked', () => {
  const app = renderApp();
  openDrivingSetup();

  pressRadio('1.25×');
  pressButton('Start');

  expect(app.services.audioPlayer.playedRates).toEqual([1.25]);
});

it('remembers the speed and the length after a restart', () => {
  const app = renderApp();
  openDrivingSetup();
  pressRadio('0.75×');
  pressRadio('30 min');

  restartApp(app);
  openDrivingSetup();

  expect(screen.getByRole('radio', { name: '0.75×' })).toBeChecked();
  expect(screen.getByRole('radio', { name: '30 min' })).toBeChecked();
});

it('names a given list instead of offering categories', () => {
  renderApp();

  openSituationSetup();

  expect(screen.getByText('Mound visit')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^Category:/ })).toBeNull();
});

describe('the lock screen', () => {
  it('shows the round and the category in the interface language', () => {
    const app = renderApp({ seed: { profile: { direction: 'es_to_en' } } });
    pressButton(/^Modo manejo/);

    expect(startAndGetFirstTrack(app, 'Empezar')).toMatchObject({
      title: 'Ronda 1 de 4 · Solo escucha',
      subtitle: catalog.getCategory('first_words').nameEs,
    });
  });

  it('counts the lessons of a long drive', () => {
    const app = renderApp({ seed: { profile: { drivingLengthMinutes: 15 } } });
    openDrivingSetup();

    expect(startAndGetFirstTrack(app)?.subtitle).toBe('First Words · Lesson 1 of 3');
  });

  it('names a list', () => {
    const app = renderApp();
    openSituationSetup();

    expect(startAndGetFirstTrack(app)?.subtitle).toBe('Mound visit');
  });
});
