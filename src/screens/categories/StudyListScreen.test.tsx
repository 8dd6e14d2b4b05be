import { act, screen } from '@testing-library/react-native';

import { catalog } from '../../../test/createTestRuntime';
import { advanceTime, pressButton, pressTab, renderApp } from '../../../test/renderApp';

const FASTBALL = catalog.getItem('pitching_fastball');

function openStarredList(itemCount: number) {
  const items = catalog.getCategoryItems('pitching').slice(0, itemCount);
  const itemProgress = Object.fromEntries(items.map(({ id }) => [id, { starred: true }]));
  const app = renderApp({ seed: { itemProgress } });
  pressTab('Categories');
  pressButton(`Starred · ${itemCount}`);
  return app;
}

function openMissedList() {
  const app = renderApp({ seed: { itemProgress: { [FASTBALL.id]: { box: 0, wrong: 1 } } } });
  pressTab('Categories');
  pressButton('Missed · 1');
  return app;
}

it.each([
  ['Starred', 'No stars yet'],
  ['Missed', 'Clean scorecard'],
])('shows an empty state for %s', (listName, expectedTitle) => {
  renderApp();
  pressTab('Categories');

  pressButton(`${listName} · 0`);

  expect(screen.getByRole('heading', { name: expectedTitle })).toBeOnTheScreen();
});

it('says that a list of 7 is filled up', () => {
  openStarredList(7);

  expect(screen.getByText(/^Practice takes 8/)).toBeOnTheScreen();
});

it('does not mention filling for a list of 8', () => {
  openStarredList(8);

  expect(screen.queryByText(/^Practice takes 8/)).not.toBeOnTheScreen();
});

it('trains 8 cards from a list of 1', () => {
  openStarredList(1);

  pressButton('Practice starred');

  expect(screen.getByText('Pitching · 1 of 8')).toBeOnTheScreen();
});

it('keeps the row of a removed star, so that it can be put back', () => {
  const app = openStarredList(1);

  pressButton('Remove star: fastball');
  pressButton('Star: fastball');

  expect(app.getProgressByItemId()[FASTBALL.id]?.starred).toBe(true);
});

it('drops the row of a removed star once the user leaves', () => {
  openStarredList(2);
  pressButton('Remove star: fastball');

  pressButton('Back');
  pressButton('Starred · 1');

  expect(screen.queryByText('la recta')).not.toBeOnTheScreen();
});

it.each(['Practice starred', 'Driving Mode', 'Listening'])(
  'disables %s when the last star is removed',
  (name) => {
    openStarredList(1);

    pressButton('Remove star: fastball');

    expect(screen.getByRole('button', { name })).toBeDisabled();
  },
);

it('drops an item that was answered correctly on a screen above the list', () => {
  const app = openMissedList();
  pressButton('Practice missed');
  act(() => app.actions.recordItemAnswer(FASTBALL, true));

  pressButton('Close');
  pressButton('Leave');

  expect(screen.getByRole('heading', { name: 'Clean scorecard' })).toBeOnTheScreen();
});

it('shows the muted icon and the text for a missing clip', () => {
  const app = openMissedList();
  app.services.audioPlayer.missingFiles.add(FASTBALL.audioEn);

  pressButton('Play: fastball');
  advanceTime(0);

  expect(screen.getByRole('button', { name: 'Audio unavailable: fastball' })).toBeOnTheScreen();
  expect(screen.getByText('fastball')).toBeOnTheScreen();
});
