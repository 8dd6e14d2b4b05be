import { screen } from '@testing-library/react-native';

import { pressTab, renderApp } from '../renderApp';

it('check 2, category list: exactly 20 categories whose totals add up to more than 500', () => {
  renderApp();

  pressTab('Categories');

  const rows = screen.getAllByRole('button', { name: / · 0 of \d+ mastered$/ });
  const totals = rows.map((row) => Number(/of (\d+)/.exec(row.props.accessibilityLabel)?.[1]));
  expect(totals).toHaveLength(20);
  expect(totals.reduce((sum, total) => sum + total)).toBeGreaterThan(500);
});
