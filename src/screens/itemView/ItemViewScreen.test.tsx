import { screen } from '@testing-library/react-native';

import { catalog } from '../../../test/createTestRuntime';
import { DEFAULT_TODAY } from '../../../test/fakes/fakeClock';
import { pressButton, renderApp } from '../../../test/renderApp';
import { selectDailyPhrase } from '../../domain/dailyPhrase';

const item = selectDailyPhrase(catalog.getCategoryItems('first_words'), DEFAULT_TODAY);

function openItemView() {
  const { services } = renderApp();
  pressButton(/^Use it today/);
  return services;
}

it('shows the target language in poster type', () => {
  openItemView();

  const heading = screen.getByRole('heading', { name: item.es });
  expect(heading.props.className).toContain('text-poster');
});

it('swaps the large language for the other person', () => {
  openItemView();

  pressButton('Show the English in large type');

  expect(screen.getByRole('heading', { name: item.en })).toBeOnTheScreen();
});

it.each([
  ['Play', 1],
  ['Play slowly', 0.7],
])('plays the clip on %s at rate %d', (label, rate) => {
  const { audioPlayer } = openItemView();

  pressButton(`${label}: ${item.es}`);

  expect(audioPlayer.playedFiles).toEqual([item.audioEs]);
  expect(audioPlayer.playedRates).toEqual([rate]);
});

it('keeps the screen awake until it is closed', () => {
  const { keepAwake } = openItemView();
  expect(keepAwake.activate).toHaveBeenCalledTimes(1);
  expect(keepAwake.deactivate).not.toHaveBeenCalled();

  pressButton('Close');

  expect(keepAwake.deactivate).toHaveBeenCalledTimes(1);
});
