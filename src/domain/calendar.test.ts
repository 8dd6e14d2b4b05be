import { listCalendarWeeks } from './calendar';

it('holds the 30 dates that end today', () => {
  const dates = listCalendarWeeks('2027-03-10').flat().filter(Boolean);

  expect(dates).toHaveLength(30);
  expect([dates[0], dates.at(-1)]).toEqual(['2027-02-09', '2027-03-10']);
});

it('puts each date in the column of its weekday, starting on Sunday', () => {
  const lastWeek = listCalendarWeeks('2027-03-09').at(-1);

  expect(lastWeek).toEqual(['2027-03-07', '2027-03-08', '2027-03-09', null, null, null, null]);
});

it('has six weeks when the first date is a Saturday', () => {
  expect(listCalendarWeeks('2027-03-14')).toHaveLength(6);
});

it('has no empty week when today is a Saturday', () => {
  expect(listCalendarWeeks('2027-03-13')).toHaveLength(5);
});
