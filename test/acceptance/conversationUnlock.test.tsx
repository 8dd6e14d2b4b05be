import { screen } from '@testing-library/react-native';

import { finishEpisode, openEpisodes } from '../steps/conversation';
import { catalog } from '../createTestRuntime';
import { pressButton, pressResultButton, renderApp } from '../renderApp';

const [firstEpisode, secondEpisode] = catalog.episodes;

it('check 9, conversation unlock: episode 2 is locked until episode 1 is completed', () => {
  renderApp();
  openEpisodes();
  expect(screen.getByRole('button', { name: /^Episode 2/ })).toBeDisabled();

  pressButton(/^Episode 1/);
  finishEpisode(firstEpisode);
  pressResultButton('Episodes');

  expect(screen.getByRole('button', { name: /^Episode 3/ })).toBeDisabled();
  pressButton(/^Episode 2/);
  expect(screen.getByText(secondEpisode.nodes[0].coachEs)).toBeOnTheScreen();
});
