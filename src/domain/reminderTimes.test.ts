import fc from 'fast-check';

import { convertToLocalTime } from './dates';
import { listReminderTimes } from './reminderTimes';

function createRequest(now: string, time: string, timeZone = 'America/New_York') {
  return {
    time,
    nowMs: Date.parse(now),
    goalDates: new Set<string>(),
    toLocalTime: jest.fn((epochMs: number) => convertToLocalTime(epochMs, timeZone)),
  };
}

function expectFirstTimes(request: ReturnType<typeof createRequest>, expected: string[]) {
  expect(listReminderTimes(request).slice(0, expected.length)).toEqual(expected.map(Date.parse));
}

it('starts today when the time is still ahead', () => {
  expectFirstTimes(createRequest('2027-01-10T12:00-05:00', '18:30'), ['2027-01-10T18:30-05:00']);
});

it('starts tomorrow when the time is now', () => {
  expectFirstTimes(createRequest('2027-01-10T18:30-05:00', '18:30'), ['2027-01-11T18:30-05:00']);
});

it('starts tomorrow when today’s goal is met', () => {
  const request = createRequest('2027-01-10T12:00-05:00', '18:30');
  request.goalDates.add('2027-01-10');

  expectFirstTimes(request, ['2027-01-11T18:30-05:00']);
});

it('moves a skipped time forward by the length of the gap', () => {
  expectFirstTimes(createRequest('2027-03-13T00:00-05:00', '02:30'), [
    '2027-03-13T02:30-05:00',
    '2027-03-14T03:30-04:00',
    '2027-03-15T02:30-04:00',
  ]);
});

it('uses the first instant of a repeated time', () => {
  expectFirstTimes(createRequest('2027-11-06T12:00-04:00', '01:30'), [
    '2027-11-07T01:30-04:00',
    '2027-11-08T01:30-05:00',
  ]);
});

it('does not remind again during the repeated hour', () => {
  expectFirstTimes(createRequest('2027-11-07T01:15-05:00', '01:30'), ['2027-11-08T01:30-05:00']);
});

it('converts at most 8 instants to local time across an offset change', () => {
  const request = createRequest('2027-03-01T12:00-05:00', '18:30');

  listReminderTimes(request);

  expect(request.toLocalTime.mock.calls.length).toBeLessThanOrEqual(8);
});

it('returns 30 instants at the chosen local time, in any zone and season', () => {
  const instants = fc.date({
    min: new Date('2027-01-01T00:00Z'),
    max: new Date('2028-01-01T00:00Z'),
    noInvalidDate: true,
  });
  const timeZones = fc.constantFrom(
    'America/Los_Angeles',
    'America/Santo_Domingo',
    'America/Havana',
    'Australia/Lord_Howe',
    'Pacific/Auckland',
  );

  fc.assert(
    fc.property(instants, timeZones, (now, timeZone) => {
      const request = createRequest(now.toISOString(), '07:00', timeZone);

      const localTimes = listReminderTimes(request).map(request.toLocalTime);

      expect(localTimes.map(({ secondOfDay }) => secondOfDay)).toEqual(Array(30).fill(7 * 3600));
    }),
    { seed: 1 },
  );
});
