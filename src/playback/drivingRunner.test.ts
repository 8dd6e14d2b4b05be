import { setUpDrive } from '../../test/setUpDrive';

const GAP = 'silence/silence_1000.mp3';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

describe('a lesson', () => {
  it('plays four announced rounds and the closing line', () => {
    const { startDrive, advanceToEnd, audioPlayer } = setUpDrive({ a: 1 });
    const [base, target] = ['en/a_0.mp3', 'es/a_0.mp3'];

    startDrive();
    advanceToEnd();

    expect(audioPlayer.playedFiles).toEqual([
      ...['en/driving_round_1.mp3', GAP, base, target, GAP],
      ...['en/driving_round_2.mp3', GAP, target, target, GAP],
      ...['en/driving_round_3.mp3', GAP, base, 'silence/silence_4000.mp3', target, GAP],
      ...['en/driving_round_4.mp3', GAP, base, 'silence/silence_6000.mp3', target, target, GAP],
      ...['en/driving_lesson_complete.mp3', GAP],
    ]);
  });

  it("follows the profile's direction", () => {
    const { startDrive, advanceTracks, audioPlayer, progress } = setUpDrive();
    progress.actions.updateSettings({ direction: 'es_to_en' });

    startDrive();
    advanceTracks(2);

    expect(audioPlayer.playedFiles).toEqual(['es/driving_round_1.mp3', GAP, 'es/a_0.mp3']);
  });

  it.each([
    [0.75, [750, 3000, 4500]],
    [1.25, [1250, 5000, 7500]],
  ] as const)('plays at rate %d with silence scaled to match', (rate, durationsMs) => {
    const { startDrive, advanceToEnd, audioPlayer } = setUpDrive();

    startDrive({ rate });
    advanceToEnd();

    const silenceFiles = audioPlayer.playedFiles.filter((file) => file.startsWith('silence/'));
    expect(new Set(audioPlayer.playedRates)).toEqual(new Set([rate]));
    expect([...new Set(silenceFiles)]).toEqual(
      durationsMs.map((durationMs) => `silence/silence_${durationMs}.mp3`),
    );
  });

  it('publishes its position', () => {
    const { startDrive, advanceTracks, getPosition } = setUpDrive();

    startDrive();
    advanceTracks(5);

    expect(getPosition()).toEqual({
      categoryId: 'a',
      lessonNumber: 1,
      lessonCount: 1,
      round: 1,
      itemNumber: 2,
      itemCount: 2,
    });
  });

  it('reports its result', () => {
    const { startDrive, advanceToEnd, getResult, catalog } = setUpDrive();

    startDrive();
    advanceToEnd();

    expect(getResult()).toEqual({
      endReason: 'finished',
      completedLessonCount: 1,
      xpEarned: 30,
      heardItems: catalog.items,
    });
  });

  it('is recorded as soon as the last clip of round 4 ends', () => {
    const { startDrive, advanceToPosition, advanceTracks, getSessionRecords } = setUpDrive();
    startDrive();
    advanceToPosition({ round: 4, itemNumber: 2 });

    advanceTracks(3);
    expect(getSessionRecords()).toEqual([]);

    advanceTracks(1);
    expect(getSessionRecords()).toMatchObject([{ type: 'driving', categoryId: 'a', xpEarned: 30 }]);
  });

  it('is not recorded when stopped in round 4', () => {
    const { startDrive, advanceToPosition, runner, getResult, getSessionRecords } = setUpDrive();
    startDrive();
    advanceToPosition({ round: 4, itemNumber: 2 });

    runner.stop();

    expect(getResult()).toMatchObject({ endReason: 'stopped', xpEarned: 0 });
    expect(getSessionRecords()).toEqual([]);
  });

  it('is followed by the next 10 items in the next drive', () => {
    const { startDrive, advanceToEnd, advanceTracks, audioPlayer } = setUpDrive({ a: 25 });
    startDrive();
    advanceToEnd();

    startDrive();
    advanceTracks(2);

    expect(audioPlayer.playedFiles.at(-1)).toBe('en/a_10.mp3');
  });

  it('is followed by the next 10 items in the next drive over the same list', () => {
    const { startDrive, advanceToEnd, advanceTracks, audioPlayer, catalog } = setUpDrive({ a: 30 });
    const source = { listId: 'list/starred', items: catalog.items };
    startDrive({ source });
    advanceToEnd();

    startDrive({ source });
    advanceTracks(2);

    expect(audioPlayer.playedFiles.at(-1)).toBe('en/a_10.mp3');
  });

  it('is recorded without a category for a list', () => {
    const { startDrive, advanceToEnd, catalog, getSessionRecords } = setUpDrive({ a: 3 });

    startDrive({ source: { listId: 'list/starred', items: catalog.items } });
    advanceToEnd();

    expect(getSessionRecords()).toMatchObject([{ categoryId: null, score: 3 }]);
  });
});

describe('a long drive', () => {
  it('records each lesson and continues into the next category', () => {
    const { startDrive, advanceToEnd, getSessionRecords } = setUpDrive({ a: 20, b: 20 });

    startDrive({ lengthMinutes: 15 });
    advanceToEnd();

    expect(getSessionRecords().map(({ categoryId }) => categoryId)).toEqual(['b', 'a', 'a']);
  });

  it('keeps the completed lessons when stopped', () => {
    const { startDrive, advanceToPosition, runner, getResult } = setUpDrive({ a: 30 });
    startDrive({ lengthMinutes: 15 });
    advanceToPosition({ lessonNumber: 2, round: 2 });

    runner.stop();

    expect(getResult()).toMatchObject({ completedLessonCount: 1, xpEarned: 30 });
  });

  it('starts the record of each lesson when that lesson starts', () => {
    const { startDrive, advanceToPosition, clock, getSessionRecords } = setUpDrive({ a: 30 });
    startDrive({ lengthMinutes: 15 });
    advanceToPosition({ lessonNumber: 2 });
    const expectedStartedAt = new Date(clock.getEpochMs()).toISOString();

    advanceToPosition({ lessonNumber: 3 });

    expect(getSessionRecords()[0]?.startedAt).toBe(expectedStartedAt);
  });
});

describe('skip', () => {
  it('moves to the start of the next item', () => {
    const { startDrive, advanceToPosition, runner, audioPlayer } = setUpDrive();
    startDrive();
    advanceToPosition({ itemNumber: 1 });

    runner.skip();

    expect(audioPlayer.playedFiles.slice(-2)).toEqual(['en/a_0.mp3', 'en/a_1.mp3']);
  });

  it('moves from the last item to the announcement of the next round', () => {
    const { startDrive, advanceToPosition, runner, getPosition } = setUpDrive();
    startDrive();
    advanceToPosition({ itemNumber: 2 });

    runner.skip();

    expect(getPosition()).toMatchObject({ round: 2, itemNumber: 0 });
  });

  it('completes the lesson if another item of the round played to its end', () => {
    const { startDrive, advanceToPosition, runner, getSessionRecords } = setUpDrive();
    startDrive();
    advanceToPosition({ round: 4, itemNumber: 2 });

    runner.skip();

    expect(getSessionRecords()).toHaveLength(1);
  });

  it('forfeits the lesson if every item of one round is skipped', () => {
    const { startDrive, advanceToPosition, advanceToEnd, runner, getResult } = setUpDrive();
    startDrive();
    advanceToPosition({ round: 3, itemNumber: 1 });

    runner.skip();
    runner.skip();
    advanceToEnd();

    expect(getResult()).toMatchObject({ endReason: 'finished', xpEarned: 0 });
  });

  it('finishes the drive from the closing line', () => {
    const { startDrive, advanceToPosition, runner, getResult } = setUpDrive();
    startDrive();
    advanceToPosition({ round: 4, itemNumber: 2 });

    runner.skip();
    runner.skip();

    expect(getResult()).toMatchObject({ endReason: 'finished', xpEarned: 30 });
  });
});

describe('a failing clip', () => {
  it('is published as the failed item until the next item starts', () => {
    const { startDrive, advanceToPosition, advanceTracks, runner, audioPlayer } = setUpDrive();
    audioPlayer.missingFiles.add('en/a_0.mp3');
    startDrive();

    advanceTracks(3);
    expect(runner.state.getState()).toMatchObject({ failedItem: { id: 'a_0' } });

    advanceToPosition({ itemNumber: 2 });
    expect(runner.state.getState()).toMatchObject({ failedItem: null });
  });

  it('is skipped, and the other items complete the lesson', () => {
    const { startDrive, advanceToEnd, getResult, audioPlayer } = setUpDrive();
    audioPlayer.missingFiles.add('es/a_0.mp3');

    startDrive();
    advanceToEnd();

    expect(getResult()).toMatchObject({ xpEarned: 30, heardItems: [{ id: 'a_1' }] });
  });

  it('does not affect the lesson if it is an announcement', () => {
    const { startDrive, advanceToEnd, getResult, audioPlayer } = setUpDrive({ a: 1 });
    audioPlayer.missingFiles.add('en/driving_round_1.mp3');

    startDrive();
    advanceToEnd();

    expect(getResult()).toMatchObject({ endReason: 'finished', xpEarned: 30 });
  });

  it('stops the drive without XP if no item of the round plays', () => {
    const { startDrive, advanceToEnd, getResult, audioPlayer } = setUpDrive();
    audioPlayer.missingFiles.add('es/a_0.mp3').add('es/a_1.mp3');

    startDrive();
    advanceToEnd();

    expect(getResult()).toMatchObject({ endReason: 'audioUnavailable', xpEarned: 0 });
    expect(audioPlayer.isPlaying()).toBe(false);
  });
});
