import { catalog, createTestRuntime } from '../../test/createTestRuntime';
import { createFakeProgressStore } from '../../test/fakes/fakeProgressStore';
import version1 from '../../test/fixtures/storageVersion1.json';

// A fixture is the data of a released version. It is never edited; a new version adds its own.
describe('storage version 1', () => {
  function launchOnFixture() {
    const entries = Object.entries(version1).map(([key, value]): [string, string] => [
      key,
      JSON.stringify(value),
    ]);
    return createTestRuntime({
      seed: null,
      services: { progressStore: createFakeProgressStore(entries) },
    });
  }

  it('loads whole', () => {
    expect(launchOnFixture().getState()).toEqual({
      failure: null,
      today: expect.any(String),
      profile: version1.profile,
      study: version1.study,
      results: version1.results,
      itemProgress: {
        ...Object.fromEntries(catalog.categories.map(({ id }) => [id, {}])),
        first_words: version1['items/first_words'],
        pitching: version1['items/pitching'],
      },
      notes: version1['notes/pitching'],
      activityByMonth: {
        '2027-02': version1['activity/2027-02'],
        '2027-03': version1['activity/2027-03'],
      },
      goalDates: new Set(['2027-02-28', '2027-03-01']),
    });
  });

  it('loads every session record', () => {
    const expected = [...version1['sessions/2027-02'], ...version1['sessions/2027-03']].reverse();

    expect(launchOnFixture().getSessionRecords()).toEqual(expected);
  });
});
