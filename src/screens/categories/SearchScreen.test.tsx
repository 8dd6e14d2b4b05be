import { fireEvent, screen } from '@testing-library/react-native';

import { catalog } from '../../../test/createTestRuntime';
import { advanceTime, pressButton, renderApp } from '../../../test/renderApp';
import { MAX_QUERY_LENGTH } from '../../domain/search';
import * as browseStrings from '../../i18n/strings/browse';

const INDEXING_DURATION_MS = 100;

function searchFor(query: string) {
  pressButton('Search');
  fireEvent.changeText(screen.getByRole('searchbox'), query);
  advanceTime(INDEXING_DURATION_MS);
}

it('shows the exact match first', () => {
  renderApp();

  searchFor('RECTA');

  expect(screen.getAllByRole('button', { name: /^Play:/ })[0]).toHaveAccessibleName(
    'Play: la recta',
  );
});

it('has results without delay when it is opened again', () => {
  renderApp();
  searchFor('recta');
  pressButton('Back');
  pressButton('Search');

  fireEvent.changeText(screen.getByRole('searchbox'), 'heater');

  expect(screen.getByText('la recta')).toBeOnTheScreen();
});

it('says that matches with a typo are not exact', () => {
  renderApp();

  searchFor('fsatball');

  expect(screen.getByText(/^No exact match/)).toBeOnTheScreen();
  expect(screen.getByText('la recta')).toBeOnTheScreen();
});

it('shows the alternative that matches', () => {
  renderApp();

  searchFor('heater');

  expect(screen.getByText('Also said: heater')).toBeOnTheScreen();
});

it('shows the note that matches', () => {
  renderApp({ seed: { notes: { pitching_changeup: 'Ramírez 🔥' } } });

  searchFor('🔥');

  expect(screen.getByText('1 result')).toBeOnTheScreen();
  expect(screen.getByText('Ramírez 🔥')).toBeOnTheScreen();
});

it('offers the categories when nothing matches', () => {
  renderApp();
  searchFor('touchdown');

  pressButton('Browse categories');

  expect(screen.getByRole('heading', { name: 'Categories' })).toBeOnTheScreen();
});

it('states the limit for a query that is too long', () => {
  renderApp();

  searchFor('a'.repeat(MAX_QUERY_LENGTH + 1));

  expect(screen.getByText(/^Search takes up to 100 characters/)).toBeOnTheScreen();
});

it('clears the query', () => {
  renderApp();
  searchFor('recta');

  pressButton('Clear search');

  expect(screen.getByRole('searchbox')).toHaveDisplayValue('');
});

it('searches for a tapped example', () => {
  renderApp();
  searchFor('');

  pressButton('fastball');

  expect(screen.getByText('la recta')).toBeOnTheScreen();
});

it.each(
  [browseStrings.en, browseStrings.es].flatMap(({ search }) => Object.values(search.examples)),
)('has results for the example "%s"', (example) => {
  renderApp();

  searchFor(example);

  expect(screen.getByText(/^\d+ results?$/)).toBeOnTheScreen();
});

it('shows the muted icon and the text for a missing clip', () => {
  const app = renderApp();
  app.services.audioPlayer.missingFiles.add(catalog.getItem('pitching_changeup').audioEs);
  searchFor('changeup');

  pressButton('Play: el cambio');
  advanceTime(0);

  expect(screen.getByRole('button', { name: 'Audio unavailable: el cambio' })).toBeOnTheScreen();
  expect(screen.getByText('el cambio')).toBeOnTheScreen();
});
