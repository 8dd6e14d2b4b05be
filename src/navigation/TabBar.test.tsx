import { fireEvent, screen, within } from '@testing-library/react-native';

import { completeNavigation, pressButton, renderApp } from '../../test/renderApp';
import { COLORS } from '../theme/tokens';

function getGamesTab() {
  return screen.getByRole('tab', { name: 'Games' });
}

it('colors a tapped tab before its screen renders', () => {
  renderApp();

  fireEvent.press(getGamesTab());

  expect(within(getGamesTab()).getByText('Games')).toHaveStyle({ color: COLORS.light.primary });
  expect(screen.queryByRole('heading', { name: 'Games' })).not.toBeOnTheScreen();
});

it('selects a tapped tab in the next task', () => {
  renderApp();

  fireEvent.press(getGamesTab());
  completeNavigation();

  expect(getGamesTab()).toBeSelected();
});

it('stays on a screen that was opened while the tab was pending', () => {
  renderApp();
  fireEvent.press(getGamesTab());

  pressButton(/^Start Training/);
  completeNavigation();

  expect(screen.getByRole('button', { name: 'Flip the card' })).toBeOnTheScreen();
});
