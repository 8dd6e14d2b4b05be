import { screen } from '@testing-library/react-native';

import { createFakeClock, DEFAULT_TODAY } from '../fakes/fakeClock';
import { advanceTime, renderApp, restartApp, setForeground } from '../renderApp';

const GOAL_TOAST = 'Daily goal met! +20 XP';

it('check 4, streak: 15 seconds after 290 meet the goal, show a toast and make the streak 1', () => {
  const app = renderApp({ seed: { activeSeconds: { [DEFAULT_TODAY]: 290 } } });
  expect(screen.getByLabelText('4 of 5 minutes today')).toBeOnTheScreen();

  advanceTime(15_000);

  expect(app.getState().goalDates).toContain(DEFAULT_TODAY);
  expect(screen.getByText(GOAL_TOAST)).toBeOnTheScreen();
  expect(screen.getByLabelText('1 day streak')).toBeOnTheScreen();
});

it('check 5, missed day: a streak of 3 through two days ago shows 0', () => {
  renderApp({
    seed: { activeSeconds: { '2027-03-06': 300, '2027-03-07': 300, '2027-03-08': 300 } },
  });

  expect(screen.getByLabelText('0 day streak')).toBeOnTheScreen();
});

it('keeps the streak after a restart, without a second toast', () => {
  const app = renderApp({ seed: { activeSeconds: { [DEFAULT_TODAY]: 299 } } });
  advanceTime(5000);

  restartApp(app);
  advanceTime(5000);

  expect(screen.getByLabelText('1 day streak')).toBeOnTheScreen();
  expect(screen.queryByText(GOAL_TOAST)).toBeNull();
});

it("starts the new day's minutes at midnight while Home is open", () => {
  const clock = createFakeClock('2027-03-10T23:59:56-05:00');
  renderApp({ seed: { activeSeconds: { [DEFAULT_TODAY]: 300 } }, services: { clock } });

  advanceTime(5000);

  expect(screen.getByLabelText('0 of 5 minutes today')).toBeOnTheScreen();
});

it('shows a lapsed streak on foregrounding', () => {
  const app = renderApp({ seed: { activeSeconds: { [DEFAULT_TODAY]: 300 } } });
  setForeground(app, false);

  app.services.clock.setNow('2027-03-12T09:00:00-05:00');
  setForeground(app, true);

  expect(screen.getByLabelText('0 day streak')).toBeOnTheScreen();
});

it('counts a date again when it arrives after westward travel', () => {
  const clock = createFakeClock('2027-03-10T00:30:00-05:00', 'America/Los_Angeles');
  const app = renderApp({
    seed: { activeSeconds: { '2027-03-09': 300, '2027-03-10': 300 } },
    services: { clock },
  });
  expect(screen.getByLabelText('1 day streak')).toBeOnTheScreen();

  app.services.clock.setNow('2027-03-10T08:00:00-08:00');
  advanceTime(5000);

  expect(screen.getByLabelText('2 day streak')).toBeOnTheScreen();
});
