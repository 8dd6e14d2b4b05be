import { addDays, convertToLocalTime } from './dates';

describe('convertToLocalTime', () => {
  it('returns the date in the given zone, not in UTC', () => {
    const epochMs = Date.parse('2027-03-11T02:00:00Z');

    expect(convertToLocalTime(epochMs, 'America/Santo_Domingo').date).toBe('2027-03-10');
  });

  it('counts the first hour of the day from zero', () => {
    const epochMs = Date.parse('2027-03-15T00:30:05-04:00');

    expect(convertToLocalTime(epochMs, 'America/New_York')).toEqual({
      date: '2027-03-15',
      secondOfDay: 1805,
    });
  });
});

it.each([
  ['2027-03-15', -1, '2027-03-14'],
  ['2027-01-01', -1, '2026-12-31'],
  ['2028-02-28', 1, '2028-02-29'],
  ['2027-11-06', 30, '2027-12-06'],
])('addDays(%s, %i) returns %s', (date, dayCount, expected) => {
  expect(addDays(date, dayCount)).toBe(expected);
});
