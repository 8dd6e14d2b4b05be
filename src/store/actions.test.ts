import { catalog, createTestRuntime } from '../../test/createTestRuntime';
import { DEFAULT_TODAY } from '../../test/fakes/fakeClock';

const item = catalog.getItem('pitching_fastball');
const startedAt = Date.parse('2027-03-10T16:55:00Z');

it('awards 10 XP for a correct answer', () => {
  const { actions, getXp } = createTestRuntime();

  actions.recordItemAnswer(item, true);

  expect(getXp()).toBe(10);
});

it('awards no XP for a wrong answer', () => {
  const { actions, getXp } = createTestRuntime();

  actions.recordItemAnswer(item, false);

  expect(getXp()).toBe(0);
});

it('does not mark an item as seen when it is starred', () => {
  const { actions, getState } = createTestRuntime();

  actions.toggleStar(item);

  expect(getState().itemProgress[item.categoryId]?.[item.id]).toMatchObject({
    starred: true,
    lastSeenAt: null,
  });
});

it('awards the daily goal bonus once for a date', () => {
  const { actions, getXp } = createTestRuntime();

  actions.addActiveSeconds(DEFAULT_TODAY, 300);
  actions.addActiveSeconds(DEFAULT_TODAY, 300);

  expect(getXp()).toBe(20);
});

it('refuses a note of 281 characters before writing', () => {
  const { actions, services } = createTestRuntime();

  expect(() => actions.saveNote(item, 'a'.repeat(281))).toThrow(
    'note length 281 exceeds MAX_NOTE_LENGTH 280',
  );
  expect(services.progressStore.get('notes/pitching')).toBeUndefined();
});

it('clears a note that is saved blank', () => {
  const { actions, getState } = createTestRuntime({ seed: { notes: { [item.id]: 'note' } } });

  actions.saveNote(item, ' \n');

  expect(getState().notes).toEqual({});
});

it('records a training session with its answer XP and its bonus', () => {
  const { actions, getSessionRecords } = createTestRuntime();

  actions.completeTraining({
    startedAt,
    correctCount: 6,
    categoryId: 'pitching',
    dialogue: catalog.dialogues[0],
  });

  expect(getSessionRecords()).toEqual([
    {
      id: expect.any(String),
      type: 'training',
      categoryId: 'pitching',
      startedAt: '2027-03-10T16:55:00.000Z',
      endedAt: '2027-03-10T17:00:00.000Z',
      score: 6,
      xpEarned: 110,
    },
  ]);
});

it('keeps the next driving category after a lesson from a list', () => {
  const { actions, getState } = createTestRuntime({
    seed: { study: { nextDrivingCategoryId: 'pitching' } },
  });

  actions.completeDrivingLesson({
    startedAt,
    categoryId: null,
    listId: 'list/starred',
    nextCursor: 10,
    itemCount: 10,
  });

  expect(getState().study.nextDrivingCategoryId).toBe('pitching');
});

it('stores a first best score of 0', () => {
  const { actions, getState } = createTestRuntime();

  actions.completeGame({ startedAt, correctCount: 0, game: 'derby', categoryId: null, score: 0 });

  expect(getState().results.gameBests).toEqual({ derby: 0 });
});

it('keeps the fewest mistakes of an episode', () => {
  const { actions, getState } = createTestRuntime();

  actions.completeEpisode({ startedAt, correctCount: 5, episodeId: 'episode', mistakeCount: 1 });
  actions.completeEpisode({ startedAt, correctCount: 5, episodeId: 'episode', mistakeCount: 3 });

  expect(getState().results.episodes).toEqual({ episode: { bestMistakes: 1 } });
});
