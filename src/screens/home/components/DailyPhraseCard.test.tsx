import { screen, within } from '@testing-library/react-native';

import { catalog } from '../../../../test/createTestRuntime';
import { createFakeClock, DEFAULT_TODAY } from '../../../../test/fakes/fakeClock';
import { advanceTime, pressButton, renderApp } from '../../../../test/renderApp';
import { selectDailyPhrase } from '../../../domain/dailyPhrase';

function getPhrase(categoryId: string, date = DEFAULT_TODAY) {
  return selectDailyPhrase(catalog.getCategoryItems(categoryId), date);
}

function getCard() {
  return within(screen.getByRole('button', { name: /^Use it today/ }));
}

it('shows a phrase of the current category in both languages', () => {
  renderApp({ seed: { study: { lastPracticedCategoryId: 'pitching' } } });

  expect(getCard().getByText(getPhrase('pitching').es)).toBeOnTheScreen();
  expect(getCard().getByText(getPhrase('pitching').en)).toBeOnTheScreen();
});

it('plays the phrase in the target language', () => {
  const { audioPlayer } = renderApp().services;
  const phrase = getPhrase('first_words');

  pressButton(`Play: ${phrase.es}`);

  expect(audioPlayer.playedFiles).toEqual([phrase.audioEs]);
});

it('changes the phrase at midnight', () => {
  renderApp({ services: { clock: createFakeClock('2027-03-10T23:59:55-05:00') } });

  advanceTime(10_000);

  expect(getCard().getByText(getPhrase('first_words', '2027-03-11').es)).toBeOnTheScreen();
});
