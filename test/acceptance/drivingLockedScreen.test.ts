import { Event } from 'react-native-track-player';

import { createRuntime } from '../../src/createRuntime';
import { bundledContent } from '../../src/data/bundledContent';
import { createCatalog } from '../../src/data/catalog';
import { getElement } from '../../src/domain/arrays';
import { getMonth } from '../../src/domain/dates';
import type { DrivingLengthMinutes } from '../../src/domain/preferences';
import { createTrackPlayerAudioPlayer } from '../../src/services/native/trackPlayerAudioPlayer';
import { createDrivingOptions } from '../drivingFixtures';
import { DEFAULT_TODAY } from '../fakes/fakeClock';
import { createFakeServices } from '../fakes/fakeServices';
import type { OperatingSystem } from '../fakes/nativePlayerMock';
import { installTrackPlayerMock, OPERATING_SYSTEMS } from '../fakes/trackPlayerMock';

jest.mock(
  'react-native-track-player',
  () => jest.requireActual('../fakes/trackPlayerMock').library,
);
// `require.context` exists only in Metro.
jest.mock('../../src/services/native/audioAssets', () => ({
  findAudioAsset: (file: string) => file,
}));

/** 95 clips of 1.5 s, 45 gaps of 1 s, and 10 pauses each of 4 s and 6 s. */
const LESSON_DURATION_MS = 287_500;

const catalog = createCatalog(bundledContent);
const lessonItems = catalog.getCategoryItems('pitching').slice(0, 10);

/** No screen is mounted, and the fake timers are never advanced. */
async function startLockedDrive(os: OperatingSystem, lengthMinutes: DrivingLengthMinutes = 5) {
  const fakeServices = createFakeServices();
  const native = installTrackPlayerMock(os, fakeServices.clock.advanceWithoutTimers);
  const services = { ...fakeServices, audioPlayer: createTrackPlayerAudioPlayer() };
  const { progress, drivingRunner } = createRuntime(services, catalog);
  progress.actions.createProfile('en_to_es');
  drivingRunner.start(createDrivingOptions({ source: { categoryId: 'pitching' }, lengthMinutes }));
  await native.flushEvents();
  native.phone.isForeground = false;
  services.lifecycle.setForeground(false);

  /** Reads the store as the next launch would. */
  function loadStoredProgress() {
    return createRuntime(
      { ...createFakeServices(), progressStore: services.progressStore },
      catalog,
    ).progress;
  }

  return {
    native,
    getStatus: () => drivingRunner.state.getState().status,
    loadActiveSeconds() {
      const { activityByMonth } = loadStoredProgress().state.getState();
      return activityByMonth[getMonth(DEFAULT_TODAY)]?.[DEFAULT_TODAY] ?? 0;
    },
    loadRecords: () =>
      new Promise((resolve) => loadStoredProgress().loadRecentSessions(Infinity, resolve)),
  };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => {
  jest.clearAllTimers();
  jest.restoreAllMocks();
});

describe.each(OPERATING_SYSTEMS)('check 6: Driving Mode with the screen locked, on %s', (os) => {
  it('plays all four rounds', async () => {
    const { native, getStatus } = await startLockedDrive(os);

    await native.advanceTime(LESSON_DURATION_MS);

    expect(native.player.playedUrls.filter((url) => !url.startsWith('silence/'))).toEqual([
      'en/driving_round_1.mp3',
      ...lessonItems.flatMap((item) => [item.audioEn, item.audioEs]),
      'en/driving_round_2.mp3',
      ...lessonItems.flatMap((item) => [item.audioEs, item.audioEs]),
      'en/driving_round_3.mp3',
      ...lessonItems.flatMap((item) => [item.audioEn, item.audioEs]),
      'en/driving_round_4.mp3',
      ...lessonItems.flatMap((item) => [item.audioEn, item.audioEs, item.audioEs]),
      'en/driving_lesson_complete.mp3',
    ]);
    expect(getStatus()).toBe('ended');
  });

  it('stores a completed driving record', async () => {
    const { native, loadRecords } = await startLockedDrive(os);

    await native.advanceTime(LESSON_DURATION_MS);

    expect(await loadRecords()).toMatchObject([
      { type: 'driving', categoryId: 'pitching', score: 10, xpEarned: 30 },
    ]);
  });

  it('accrues active time', async () => {
    const { native, loadActiveSeconds } = await startLockedDrive(os);

    await native.advanceTime(LESSON_DURATION_MS);

    expect(loadActiveSeconds()).toBe(Math.floor(LESSON_DURATION_MS / 1000));
  });

  it('chains three lessons without a gap', async () => {
    const { native, loadRecords } = await startLockedDrive(os, 15);

    await native.advanceTime(3 * LESSON_DURATION_MS);

    expect(await loadRecords()).toHaveLength(3);
  });

  it('completes the lesson despite a failing clip', async () => {
    const { native, loadRecords } = await startLockedDrive(os);
    native.player.failingUrls.add(getElement(lessonItems, 4).audioEs);

    await native.advanceTime(LESSON_DURATION_MS);

    expect(await loadRecords()).toMatchObject([{ type: 'driving', score: 9 }]);
  });

  it('skips to the next item from the lock screen', async () => {
    const { native } = await startLockedDrive(os);

    await native.emitNativeEvent(Event.RemoteNext);
    await native.emitNativeEvent(Event.RemoteNext);
    await native.advanceTime(500);

    expect(native.player.playedUrls).toEqual([getElement(lessonItems, 1).audioEn]);
  });

  it('does not count a call as active time', async () => {
    const { native, loadActiveSeconds } = await startLockedDrive(os);
    await native.advanceTime(10_000);

    await native.beginCall();
    await native.advanceTime(60_000);
    await native.endCall();
    await native.advanceTime(1000);

    expect(loadActiveSeconds()).toBeLessThanOrEqual(11);
  });

  it('resumes after call, hang up', async () => {
    const { native, getStatus } = await startLockedDrive(os);

    await native.beginCall();
    expect(native.player.isAudible()).toBe(false);

    await native.endCall();
    expect(native.player.isAudible()).toBe(true);
    expect(getStatus()).toBe('playing');
  });

  it('stays paused after call, unplug, hang up', async () => {
    const { native, getStatus } = await startLockedDrive(os);

    await native.beginCall();
    await native.unplugHeadphones();
    await native.endCall();

    expect(native.player.isAudible()).toBe(false);
    expect(getStatus()).toBe('paused');
  });

  it('stays paused after pause, call, hang up', async () => {
    const { native, getStatus } = await startLockedDrive(os);

    await native.emitNativeEvent(Event.RemotePause);
    await native.beginCall();
    await native.endCall();

    expect(native.player.isAudible()).toBe(false);
    expect(getStatus()).toBe('paused');
  });

  it('stays paused after a permanent loss of audio focus until the user resumes', async () => {
    const { native, getStatus } = await startLockedDrive(os);

    await native.loseAudioFocus();
    expect(getStatus()).toBe('paused');

    await native.emitNativeEvent(Event.RemotePlay);
    expect(native.player.isAudible()).toBe(true);
  });
});
