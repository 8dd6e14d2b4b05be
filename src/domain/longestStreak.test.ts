import { createRange } from './arrays';
import { addDays } from './dates';
import { calculateLongestStreak } from './streak';

const TODAY = '2027-03-10';

it('returns 0 without goal dates', () => {
  expect(calculateLongestStreak(new Set(), TODAY)).toBe(0);
});

it('returns an earlier streak that is longer than the current one', () => {
  const goalDates = new Set(['2027-02-01', '2027-02-02', '2027-02-03', '2027-03-09', TODAY]);

  expect(calculateLongestStreak(goalDates, TODAY)).toBe(3);
});

it('does not depend on the order of the dates', () => {
  const goalDates = new Set([TODAY, '2027-03-08', '2027-03-09']);

  expect(calculateLongestStreak(goalDates, TODAY)).toBe(3);
});

it('ignores dates after today', () => {
  const goalDates = new Set([TODAY, '2027-03-11', '2027-03-12']);

  expect(calculateLongestStreak(goalDates, TODAY)).toBe(1);
});

it('counts across month ends, year ends and leap days', () => {
  const goalDates = new Set(createRange(3650).map((index) => addDays(TODAY, -index)));

  expect(calculateLongestStreak(goalDates, TODAY)).toBe(3650);
});
