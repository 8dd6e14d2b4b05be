import fc from 'fast-check';

import {
  catalog,
  createTestRuntime,
  killProcess,
  type TestRuntime,
} from '../../test/createTestRuntime';
import { FAKE_CLIP_DURATION_MS } from '../../test/fakes/fakeServices';
import { DAILY_GOAL_SECONDS } from '../domain/dailyGoal';
import type { Item } from '../domain/content';

const ITEMS = ['pitching_fastball', 'pitching_changeup', 'first_words_slower_please'].map(
  catalog.getItem,
);
const TIME_ZONES = ['America/New_York', 'America/Los_Angeles', 'Pacific/Auckland'];
const INSTANTS = ['2027-03-14T06:59:50Z', '2027-04-01T03:59:30Z', '2026-12-31T12:00:00Z'];
const MAX_LESSON_DURATION_MS = 200 * FAKE_CLIP_DURATION_MS;

/** What the user did and the app acknowledged, written without the store's code. */
interface Model {
  answerAndSessionXp: number;
  sessionCount: number;
  items: Record<string, { correct: number; wrong: number; box: number; starred: boolean }>;
  notes: Record<string, string>;
}

interface System {
  runtime: TestRuntime;
}

/** Presses Retry until the failure screen is gone, which acknowledges the action. */
function retryUntilStored({ runtime }: System) {
  while (runtime.getState().failure !== null) {
    runtime.progress.retryStorage();
  }
}

function createCommand(
  name: string,
  run: (model: Model, system: System) => void,
): fc.Command<Model, System> {
  return {
    check: () => true,
    toString: () => name,
    run(model, system) {
      run(model, system);
      retryUntilStored(system);
      expectStateToMatch(model, system.runtime);
    },
  };
}

function expectStateToMatch(model: Model, { getState, getXp, getProgressByItemId }: TestRuntime) {
  const { notes, activityByMonth } = getState();
  const goalCount = Object.values(activityByMonth)
    .flatMap(Object.values)
    .filter((seconds) => seconds >= DAILY_GOAL_SECONDS).length;

  expect(getXp()).toBe(model.answerAndSessionXp + 20 * goalCount);
  expect(getProgressByItemId()).toMatchObject(model.items);
  expect(notes).toEqual(model.notes);
}

function getModelItem(model: Model, item: Item) {
  model.items[item.id] ??= { correct: 0, wrong: 0, box: 0, starred: false };
  return model.items[item.id];
}

function restartProcess(system: System) {
  system.runtime = createTestRuntime(killProcess(system.runtime));
}

const itemArbitrary = fc.constantFrom(...ITEMS);

const COMMANDS = [
  fc.tuple(itemArbitrary, fc.boolean()).map(([item, isCorrect]) =>
    createCommand(`answer(${item.id}, ${isCorrect})`, (model, { runtime }) => {
      runtime.actions.recordItemAnswer(item, isCorrect);
      const expected = getModelItem(model, item);
      expected[isCorrect ? 'correct' : 'wrong'] += 1;
      expected.box = isCorrect ? Math.min(5, expected.box + 1) : 0;
      model.answerAndSessionXp += isCorrect ? 10 : 0;
    }),
  ),
  itemArbitrary.map((item) =>
    createCommand(`star(${item.id})`, (model, { runtime }) => {
      runtime.actions.toggleStar(item);
      const expected = getModelItem(model, item);
      expected.starred = !expected.starred;
    }),
  ),
  fc.tuple(itemArbitrary, fc.string({ unit: 'grapheme', maxLength: 20 })).map(([item, text]) =>
    createCommand(`note(${item.id}, ${text})`, (model, { runtime }) => {
      runtime.actions.saveNote(item, `note ${text}`);
      model.notes[item.id] = `note ${text}`.normalize('NFC');
    }),
  ),
  fc.constant(
    createCommand('completeTraining', (model, { runtime }) => {
      const startedAt = runtime.services.clock.getEpochMs();
      runtime.actions.completeTraining({
        startedAt,
        correctCount: 0,
        categoryId: 'pitching',
        dialogue: catalog.dialogues[0],
      });
      model.answerAndSessionXp += 50;
      model.sessionCount += 1;
    }),
  ),
  fc.constant(
    createCommand('drive', (model, system) => {
      const { drivingRunner } = system.runtime;
      const formatLockScreenText = () => ({ title: '', subtitle: '' });
      drivingRunner.start({
        source: { categoryId: 'pitching' },
        rate: 1,
        lengthMinutes: 5,
        formatLockScreenText,
      });
      while (drivingRunner.state.getState().status !== 'ended') {
        jest.advanceTimersByTime(MAX_LESSON_DURATION_MS);
        retryUntilStored(system);
      }
      model.answerAndSessionXp += 30;
      model.sessionCount += 1;
    }),
  ),
  fc.integer({ min: 1, max: 90 }).map((seconds) =>
    createCommand(`wait(${seconds})`, (_, { runtime }) => {
      runtime.activeTime.recordInput();
      jest.advanceTimersByTime(seconds * 1000);
    }),
  ),
  fc
    .constantFrom(...INSTANTS)
    .map((instant) =>
      createCommand(`setNow(${instant})`, (_, { runtime }) =>
        runtime.services.clock.setNow(instant),
      ),
    ),
  fc
    .constantFrom(...TIME_ZONES)
    .map((zone) =>
      createCommand(`setTimeZone(${zone})`, (_, { runtime }) =>
        runtime.services.clock.setTimeZone(zone),
      ),
    ),
  fc
    .tuple(fc.constantFrom('read', 'write'), fc.nat(5))
    .map(([kind, skipCount]) =>
      createCommand(`failNext(${kind}, ${skipCount})`, (_, { runtime }) =>
        runtime.services.progressStore.failNext(kind, skipCount),
      ),
    ),
  fc.constant(createCommand('restart', (_, system) => restartProcess(system))),
  fc.integer({ min: 1, max: 3 }).map((skipCount) =>
    createCommand(`killDuringAnswer(${skipCount})`, (model, system) => {
      const [item] = ITEMS;
      system.runtime.services.progressStore.failNext('write', skipCount);
      system.runtime.actions.recordItemAnswer(item, true);
      restartProcess(system);
      const expected = getModelItem(model, item);
      expected.correct += 1;
      expected.box = Math.min(5, expected.box + 1);
      model.answerAndSessionXp += 10;
    }),
  ),
];

it('keeps XP equal to its awards and loses no acknowledged change, in any sequence of events', () => {
  fc.assert(
    fc.property(fc.commands(COMMANDS, { maxCommands: 30, size: 'max' }), (commands) => {
      jest.clearAllTimers();
      const model: Model = { answerAndSessionXp: 0, sessionCount: 0, items: {}, notes: {} };
      const system = { runtime: createTestRuntime() };

      fc.modelRun(() => ({ model, real: system }), commands);
      restartProcess(system);

      expectStateToMatch(model, system.runtime);
      expect(system.runtime.getSessionRecords()).toHaveLength(model.sessionCount);
    }),
    { seed: 2027, numRuns: 60 },
  );
});
