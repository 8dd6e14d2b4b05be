import { screen } from '@testing-library/react-native';

import { openPitching } from '../../../test/steps/browse';
import { catalog } from '../../../test/createTestRuntime';
import { advanceTime, pressButton, renderApp } from '../../../test/renderApp';

const FASTBALL = catalog.getItem('pitching_fastball');

it('shows an item’s alternatives and usage note', () => {
  renderApp();

  openPitching();

  expect(screen.getByText('Also said: la bola rápida')).toBeOnTheScreen();
  expect(screen.getByText(/^Literally .the straight one/)).toBeOnTheScreen();
});

it('tags every row with its dialect', () => {
  renderApp();

  openPitching();

  const tags = screen.getAllByRole('img', { name: /^(Dominican|Mexican|Used everywhere)$/ });
  expect(tags).toHaveLength(screen.getAllByRole('button', { name: /^Star:/ }).length);
});

it('renders only the first rows of the category', () => {
  renderApp();

  openPitching();

  expect(screen.getAllByRole('button', { name: /^Star:/ }).length).toBeLessThan(10);
});

it.each([
  ['fastball', FASTBALL.audioEn],
  ['la recta', FASTBALL.audioEs],
])('plays the clip of "%s"', (text, expectedFile) => {
  const app = renderApp();
  openPitching();

  pressButton(`Play: ${text}`);

  expect(app.services.audioPlayer.playedFiles).toEqual([expectedFile]);
});

it('shows the muted icon and the text for a missing clip', () => {
  const app = renderApp();
  app.services.audioPlayer.missingFiles.add(FASTBALL.audioEs);
  openPitching();

  pressButton('Play: la recta');
  advanceTime(0);

  expect(screen.getByRole('button', { name: 'Audio unavailable: la recta' })).toBeOnTheScreen();
  expect(screen.getByText('la recta')).toBeOnTheScreen();
});

it('opens an item in the full-screen view', () => {
  renderApp();
  openPitching();

  pressButton('la recta');

  expect(screen.getByRole('heading', { name: 'la recta' })).toBeOnTheScreen();
});

it('starts a training session on the category', () => {
  renderApp();
  openPitching();

  pressButton('Practice this category');

  expect(screen.getByText('Pitching · 1 of 8')).toBeOnTheScreen();
});
