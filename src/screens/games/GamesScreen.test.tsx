import { screen } from '@testing-library/react-native';

import { pressTab, renderApp } from '../../../test/renderApp';

it('invites a new profile to play each scored game', () => {
  renderApp();

  pressTab('Games');

  expect(screen.getAllByRole('button', { name: /Play your first game/ })).toHaveLength(3);
});

it('shows a best of 0 as a score', () => {
  renderApp({ seed: { results: { gameBests: { streetball: 0 } } } });

  pressTab('Games');

  expect(screen.getByRole('button', { name: /^Streetball/ })).toHaveTextContent(/Best: 0 hits/);
});

it('counts the completed episodes that are in the catalog', () => {
  const episodes = { episode_first_day: { bestMistakes: 0 }, unknown: { bestMistakes: 0 } };
  renderApp({ seed: { results: { episodes } } });

  pressTab('Games');

  expect(screen.getByRole('button', { name: /^Conversation/ })).toHaveTextContent(
    /1 of 6 episodes/,
  );
});
