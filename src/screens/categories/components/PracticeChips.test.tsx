import { screen } from '@testing-library/react-native';

import { openPitching } from '../../../../test/steps/browse';
import { catalog } from '../../../../test/createTestRuntime';
import { pressButton, pressTab, renderApp } from '../../../../test/renderApp';

it('sets up a drive on the category', () => {
  renderApp();
  openPitching();

  pressButton('Driving Mode');

  expect(screen.getByRole('button', { name: 'Category: Pitching' })).toBeOnTheScreen();
});

it('sets up a drive on the Starred list', () => {
  renderApp({ seed: { itemProgress: { pitching_fastball: { starred: true } } } });
  pressTab('Categories');
  pressButton('Starred · 1');

  pressButton('Driving Mode');

  expect(screen.getByRole('heading', { name: 'Driving Mode' })).toBeOnTheScreen();
  expect(screen.getByText('Starred')).toBeOnTheScreen();
});

it('starts listening practice on the category', () => {
  const app = renderApp();
  openPitching();

  pressButton('Listening');

  const categoryFiles = catalog.getCategoryItems('pitching').map((item) => item.audioEs);
  expect(categoryFiles).toContain(app.services.audioPlayer.playedFiles[0]);
});
