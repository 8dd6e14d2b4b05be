import { createLongHistorySeed } from '../../dev/historySeeds';
import { catalog, createTestRuntime, killProcess } from '../../test/createTestRuntime';
import { createItemProgress } from '../../test/factories';
import { DEFAULT_TODAY } from '../../test/fakes/fakeClock';
import { createFakeProgressStore } from '../../test/fakes/fakeProgressStore';

const item = catalog.getItem('pitching_fastball');

function launchWithValues(values: Record<string, string>) {
  const progressStore = createFakeProgressStore(Object.entries(values));
  return createTestRuntime({ seed: null, services: { progressStore } });
}

describe('loading', () => {
  it.each([
    ['invalid JSON', { profile: '{"id":' }],
    [
      'a value outside the schema',
      { 'items/pitching': JSON.stringify({ a: createItemProgress({ box: 9 }) }) },
    ],
  ])('reports %s as corrupt and leaves it untouched', (_, values) => {
    const { getState, services } = launchWithValues(values);

    expect(getState().failure).toBe('corrupt');
    expect(Object.fromEntries(services.progressStore.values)).toEqual(values);
  });

  it("leaves a newer version's data and pending writes untouched", () => {
    const values = { schemaVersion: '2', pendingWrites: '{"profile":1}' };

    const { getState, services } = launchWithValues(values);

    expect(getState().failure).toBe('newerVersion');
    expect(Object.fromEntries(services.progressStore.values)).toEqual(values);
  });

  it('keeps the progress of an unknown item when its category is written', () => {
    const { actions, services } = createTestRuntime();
    services.progressStore.set('items/pitching', JSON.stringify({ retired: createItemProgress() }));

    actions.toggleStar(item);

    expect(services.progressStore.get('items/pitching')).toContain('retired');
  });

  it('reads no session records', () => {
    const { progressStore } = createTestRuntime({
      seed: createLongHistorySeed(catalog, DEFAULT_TODAY, 1),
    }).services;
    const get = jest.spyOn(progressStore, 'get');

    createTestRuntime({ seed: null, services: { progressStore } });

    expect(get.mock.calls.filter(([key]) => key.startsWith('sessions/'))).toEqual([]);
  });
});

describe('a failed write', () => {
  // An answer makes four calls: the pending record, two documents, and the record's deletion.
  it.each([0, 1, 2, 3])('at call %i awards the XP once after Retry', (skipCount) => {
    const { actions, progress, services, getXp } = createTestRuntime();
    services.progressStore.failNext('write', skipCount);

    actions.recordItemAnswer(item, true);
    progress.retryStorage();

    expect(getXp()).toBe(10);
  });

  it.each([1, 2, 3])('at call %i is completed by the next launch', (skipCount) => {
    const runtime = createTestRuntime();
    runtime.services.progressStore.failNext('write', skipCount);
    runtime.actions.recordItemAnswer(item, true);

    const { getState } = createTestRuntime(killProcess(runtime));

    expect(getState()).toMatchObject({
      profile: { xp: 10 },
      itemProgress: { [item.categoryId]: { [item.id]: { box: 1 } } },
    });
  });

  it('defers later actions until Retry', () => {
    const { actions, progress, services, getXp } = createTestRuntime();
    services.progressStore.failNext('write');
    actions.awardAnswerXp();

    actions.awardAnswerXp();
    expect(getXp()).toBe(0);

    progress.retryStorage();
    expect(getXp()).toBe(20);
  });

  it('is discarded by a reset', () => {
    const { actions, progress, services } = createTestRuntime();
    services.progressStore.failNext('write', 1);
    actions.recordItemAnswer(item, true);

    progress.resetAll();
    progress.retryStorage();

    expect(services.progressStore.values.size).toBe(0);
  });
});

it('returns the newest sessions first, across months', () => {
  const { progress } = createTestRuntime({ seed: createLongHistorySeed(catalog, '2027-03-02', 1) });
  const onLoad = jest.fn();

  progress.loadRecentSessions(2, onLoad);

  expect(onLoad).toHaveBeenCalledWith([
    expect.objectContaining({ endedAt: expect.stringContaining('2027-03-01') }),
    expect.objectContaining({ endedAt: expect.stringContaining('2027-02-28') }),
  ]);
});
