import { createTestRuntime, type TestRuntime } from '../../test/createTestRuntime';
import { createFakeClock, DEFAULT_TODAY } from '../../test/fakes/fakeClock';
import { getActiveSeconds } from './selectors';

function getSeconds({ getState }: TestRuntime, date = DEFAULT_TODAY) {
  return getActiveSeconds(getState(), date);
}

function playLongQueue({ services }: TestRuntime) {
  const track = { file: 'en/clip.mp3', title: '', subtitle: '' };
  services.audioPlayer.playQueue(Array(200).fill(track), 1);
}

it('saves foreground time every 5 seconds', () => {
  const runtime = createTestRuntime();

  jest.advanceTimersByTime(14_000);

  expect(getSeconds(runtime)).toBe(10);
});

it('saves on backgrounding and counts nothing afterwards', () => {
  const runtime = createTestRuntime();
  jest.advanceTimersByTime(8000);

  runtime.services.lifecycle.setForeground(false);
  jest.advanceTimersByTime(30_000);

  expect(getSeconds(runtime)).toBe(8);
});

it('pauses 60 seconds after the last input', () => {
  const runtime = createTestRuntime();

  jest.advanceTimersByTime(200_000);

  expect(getSeconds(runtime)).toBe(60);
});

it('resumes at an input without counting the idle time', () => {
  const runtime = createTestRuntime();
  jest.advanceTimersByTime(202_000);

  runtime.activeTime.recordInput();
  jest.advanceTimersByTime(8000);

  expect(getSeconds(runtime)).toBe(68);
});

it('counts playing audio past the idle timeout, and no second twice', () => {
  const runtime = createTestRuntime();

  playLongQueue(runtime);
  jest.advanceTimersByTime(120_500);
  runtime.services.lifecycle.setForeground(false);

  expect(getSeconds(runtime)).toBe(120);
});

it('does not count a pause in background playback', () => {
  const runtime = createTestRuntime();
  runtime.services.lifecycle.setForeground(false);
  playLongQueue(runtime);
  jest.advanceTimersByTime(10_000);

  runtime.services.audioPlayer.pause();
  jest.advanceTimersByTime(30_000);
  runtime.services.audioPlayer.resume();
  jest.advanceTimersByTime(1000);

  expect(getSeconds(runtime)).toBe(10);
});

it('discards the gap of a suspended process', () => {
  const runtime = createTestRuntime();

  runtime.services.clock.advanceWithoutTimers(40_000);
  jest.advanceTimersByTime(10_000);

  expect(getSeconds(runtime)).toBe(5);
});

it('takes no duration from a change of the wall clock', () => {
  const runtime = createTestRuntime();

  runtime.services.clock.setNow('2027-03-10T15:00:00-05:00');
  jest.advanceTimersByTime(5000);

  expect(getSeconds(runtime)).toBe(5);
});

it('splits an interval at local midnight', () => {
  const clock = createFakeClock('2027-03-10T23:59:58-05:00');
  const runtime = createTestRuntime({ services: { clock } });

  jest.advanceTimersByTime(5000);

  expect([getSeconds(runtime, '2027-03-10'), getSeconds(runtime, '2027-03-11')]).toEqual([2, 3]);
});

it('stores nothing before onboarding', () => {
  const runtime = createTestRuntime({ seed: null });

  jest.advanceTimersByTime(30_000);

  expect(runtime.services.progressStore.values.size).toBe(0);
});

it('does not count the time during a storage failure', () => {
  const runtime = createTestRuntime();
  runtime.services.progressStore.failNext('write');
  jest.advanceTimersByTime(32_000);

  runtime.progress.retryStorage();
  jest.advanceTimersByTime(3000);

  expect(getSeconds(runtime)).toBe(8);
});
