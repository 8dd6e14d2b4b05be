import { act, screen } from '@testing-library/react-native';

import { catalog } from '../../../test/createTestRuntime';
import { completeNavigation, pressButton, pressTab, renderApp } from '../../../test/renderApp';

const PITCHING_ITEM_COUNT = catalog.getCategoryItems('pitching').length;

it('updates a category’s count when an item is mastered', () => {
  const app = renderApp({ seed: { itemProgress: { pitching_fastball: { box: 3 } } } });
  pressTab('Categories');

  act(() => app.actions.recordItemAnswer(catalog.getItem('pitching_fastball'), true));

  const name = `Pitching · 1 of ${PITCHING_ITEM_COUNT} mastered`;
  expect(screen.getByRole('button', { name })).toBeOnTheScreen();
});

it('names the categories in Spanish for a Spanish speaker', () => {
  renderApp({ seed: { profile: { direction: 'es_to_en' } } });

  pressTab('Categorías');

  const name = `Picheo · 0 de ${PITCHING_ITEM_COUNT} dominadas`;
  expect(screen.getByRole('button', { name })).toBeOnTheScreen();
});

it('opens a category once for a double tap', () => {
  renderApp();
  pressTab('Categories');
  pressButton(/^Pitching/);
  pressButton(/^Pitching/);
  completeNavigation();

  pressButton('Back');

  expect(screen.getByRole('tab', { name: 'Categories' })).toBeSelected();
});

it('opens Search', () => {
  renderApp();
  pressTab('Categories');

  pressButton('Search in English or Spanish');

  expect(screen.getByRole('searchbox')).toBeOnTheScreen();
});
