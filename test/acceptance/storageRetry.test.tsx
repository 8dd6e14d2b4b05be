import { act, screen } from '@testing-library/react-native';

import { catalog, type TestRuntime } from '../createTestRuntime';
import { DEFAULT_NOW, DEFAULT_TODAY } from '../fakes/fakeClock';
import { pressButton, renderApp } from '../renderApp';

const item = catalog.getItem('pitching_fastball');
const session = { startedAt: Date.parse(DEFAULT_NOW), correctCount: 3, categoryId: 'pitching' };

const WRITERS: Record<string, (app: TestRuntime) => void> = {
  createProfile: ({ actions }) => actions.createProfile('en_to_es'),
  updateSettings: ({ actions }) => actions.updateSettings({ audioRate: 0.75 }),
  markRankCelebrated: ({ actions }) => actions.markRankCelebrated(1),
  addActiveSeconds: ({ actions }) => actions.addActiveSeconds(DEFAULT_TODAY, 300),
  markItemSeen: ({ actions }) => actions.markItemSeen(item),
  recordItemAnswer: ({ actions }) => actions.recordItemAnswer(item, true),
  awardAnswerXp: ({ actions }) => actions.awardAnswerXp(),
  toggleStar: ({ actions }) => actions.toggleStar(item),
  saveNote: ({ actions }) => actions.saveNote(item, 'note'),
  completeTraining: ({ actions }) =>
    actions.completeTraining({ ...session, dialogue: catalog.dialogues[0] }),
  completeDrivingLesson: ({ actions }) =>
    actions.completeDrivingLesson({ ...session, nextCursor: 10, itemCount: 10 }),
  completeGame: ({ actions }) => actions.completeGame({ ...session, game: 'derby', score: 3 }),
  completeEpisode: ({ actions }) =>
    actions.completeEpisode({ ...session, episodeId: 'episode_first_day', mistakeCount: 1 }),
  completeLifeCheck: ({ actions }) =>
    actions.completeLifeCheck({ ...session, topicId: 'life_banking' }),
  completeListening: ({ actions }) => actions.completeListening(session),
  resetAll: ({ progress }) => progress.resetAll(),
};

function getStateAndStorage({ getState, services }: TestRuntime) {
  return { state: getState(), storedValues: new Map(services.progressStore.values) };
}

function runWithoutFailure(write: (app: TestRuntime) => void) {
  const app = renderApp();
  const { progressStore } = app.services;
  const spies = (['set', 'delete', 'clearAll'] as const).map((name) =>
    jest.spyOn(progressStore, name),
  );
  act(() => write(app));
  screen.unmount();
  return {
    expected: getStateAndStorage(app),
    callCount: spies.flatMap((spy) => spy.mock.calls).length,
  };
}

it('has a writer for every action', () => {
  expect(Object.keys(WRITERS)).toEqual([...Object.keys(renderApp().actions), 'resetAll']);
});

it.each(Object.entries(WRITERS))(
  '%s, failed once at any of its writes, shows the failure screen and is completed by Retry',
  (_, write) => {
    const { expected, callCount } = runWithoutFailure(write);
    expect(callCount).toBeGreaterThan(0);

    for (let skipCount = 0; skipCount < callCount; skipCount += 1) {
      const app = renderApp();
      app.services.progressStore.failNext('write', skipCount);

      act(() => write(app));
      expect(screen.getByRole('heading', { name: 'Rain delay' })).toBeOnTheScreen();
      pressButton('Retry');

      expect(getStateAndStorage(app)).toEqual(expected);
      screen.unmount();
    }
  },
);
