import { act, screen } from '@testing-library/react-native';

import { createRegularSeed } from '../../../dev/historySeeds';
import type { ProgressSeed } from '../../../dev/seedProgress';
import { catalog } from '../../../test/createTestRuntime';
import { DEFAULT_TODAY } from '../../../test/fakes/fakeClock';
import { advanceTime, pressButton, pressTab, renderApp } from '../../../test/renderApp';
import type { SessionRecord } from '../../store/schema';

function openProgress(seed: ProgressSeed = {}) {
  const app = renderApp({ seed });
  pressTab(seed.profile?.direction === 'es_to_en' ? 'Progreso' : 'Progress');
  return app;
}

function createRecord(changes: Partial<SessionRecord>): SessionRecord {
  return {
    id: 'record',
    type: 'derby',
    categoryId: null,
    startedAt: '2027-03-01T15:00:00.000Z',
    endedAt: '2027-03-01T15:01:00.000Z',
    score: 7,
    xpEarned: 70,
    ...changes,
  };
}

describe('statistics', () => {
  it('shows zeros for a new profile', () => {
    openProgress();

    expect(screen.getByLabelText('Day streak: 0')).toBeOnTheScreen();
    expect(screen.getByLabelText('Mastered: 0')).toBeOnTheScreen();
    expect(screen.getByLabelText('Total XP: 0')).toBeOnTheScreen();
  });

  it('shows the stored streak and XP', () => {
    openProgress(createRegularSeed(catalog, DEFAULT_TODAY));

    expect(screen.getByLabelText('Day streak: 12')).toBeOnTheScreen();
    expect(screen.getByLabelText('Total XP: 2,130')).toBeOnTheScreen();
  });

  it('keeps the longest streak after it ends', () => {
    openProgress({ activeSeconds: { '2026-12-31': 300, '2027-01-01': 300 } });

    expect(screen.getByLabelText('Longest streak: 2 days')).toBeOnTheScreen();
  });
});

describe('calendar', () => {
  it('has 30 unmet days and a hint for a new profile', () => {
    openProgress();

    expect(screen.getAllByRole('img', { name: /goal not met$/ })).toHaveLength(30);
    expect(screen.getByText(/light up your first day/)).toBeOnTheScreen();
  });

  it('marks only the days with 300 active seconds', () => {
    openProgress({ activeSeconds: { '2027-03-01': 300, '2027-03-02': 299 } });

    expect(screen.getByRole('img', { name: 'March 1: goal met' })).toBeOnTheScreen();
    expect(screen.getByRole('img', { name: 'March 2: goal not met' })).toBeOnTheScreen();
  });

  it('marks today when its goal is met on this screen', () => {
    openProgress({ activeSeconds: { [DEFAULT_TODAY]: 299 } });

    advanceTime(5000);

    expect(screen.getByRole('img', { name: 'Today: goal met' })).toBeOnTheScreen();
  });

  it('names the dates in Spanish for a Spanish speaker', () => {
    openProgress({ profile: { direction: 'es_to_en' } });

    expect(screen.getByRole('img', { name: '1 de marzo: meta sin cumplir' })).toBeOnTheScreen();
  });
});

describe('ladder', () => {
  it('marks the current level between the reached and the unreached ranks', () => {
    openProgress({ profile: { xp: 2130 } });

    expect(screen.getByLabelText('High A, You are here, 870 XP to Double A')).toBeOnTheScreen();
    expect(screen.getAllByLabelText(/, reached$/)).toHaveLength(2);
    expect(screen.getAllByLabelText(/, not reached yet$/)).toHaveLength(9);
  });

  it('lists the prestige ranks first once one is reached', () => {
    openProgress({ profile: { xp: 13_000 } });

    const headings = screen.getAllByRole('heading', { name: /career|majors/ });

    expect(headings[0]).toHaveTextContent('Your big-league career');
  });
});

describe('recent sessions', () => {
  it('offers Training while there is no session', () => {
    openProgress();

    pressButton('Start Training');

    expect(screen.getByText('First Words · 1 of 8')).toBeOnTheScreen();
  });

  it('shows the local date, the category and the score', () => {
    const endedAt = '2027-03-10T03:00:00.000Z';
    openProgress({ sessions: [createRecord({ endedAt, categoryId: 'pitching' })] });

    expect(screen.getByText('Yesterday · Pitching · 7 home runs')).toBeOnTheScreen();
  });

  it('shows the date in the new time zone after a trip', () => {
    const app = openProgress({ sessions: [createRecord({ endedAt: '2027-03-02T06:00:00.000Z' })] });
    pressTab('Home');

    app.services.clock.setTimeZone('America/Los_Angeles');
    pressTab('Progress');

    expect(screen.getByText('March 1 · 7 home runs')).toBeOnTheScreen();
  });

  it('adds the year to a date of another year', () => {
    openProgress({ sessions: [createRecord({ endedAt: '2026-09-05T15:00:00.000Z' })] });

    expect(screen.getByText('September 5, 2026 · 7 home runs')).toBeOnTheScreen();
  });

  it('omits a category that is not in the catalog', () => {
    openProgress({ sessions: [createRecord({ categoryId: 'unknown' })] });

    expect(screen.getByText('March 1 · 7 home runs')).toBeOnTheScreen();
  });

  it('shows a session that was completed while another tab had the focus', () => {
    const app = openProgress();
    pressTab('Home');

    act(() => app.actions.completeListening({ startedAt: 0, correctCount: 6, categoryId: null }));
    pressTab('Progress');

    expect(screen.getByText('Today · 6 correct')).toBeOnTheScreen();
  });
});
