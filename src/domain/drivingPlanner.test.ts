import { createDrivingCatalog } from '../../test/drivingFixtures';
import { getBilingualAudio } from './content';
import { getStepFile, listSilenceClips, planItemSteps, planLesson } from './drivingPlanner';

const english = { type: 'clip', language: 'en' } as const;
const spanish = { type: 'clip', language: 'es' } as const;

function createPause(durationMs: number) {
  return { type: 'pause', durationMs } as const;
}

describe('planItemSteps', () => {
  it('plays base then target in round 1', () => {
    expect(planItemSteps(1, 'en_to_es')).toEqual([english, spanish]);
  });

  it('plays the target twice in round 2', () => {
    expect(planItemSteps(2, 'en_to_es')).toEqual([spanish, spanish]);
  });

  it('pauses 4 s between base and target in round 3', () => {
    expect(planItemSteps(3, 'en_to_es')).toEqual([english, createPause(4000), spanish]);
  });

  it('pauses 6 s and then plays the target twice in round 4', () => {
    expect(planItemSteps(4, 'en_to_es')).toEqual([english, createPause(6000), spanish, spanish]);
  });

  it('swaps the languages for es_to_en', () => {
    expect(planItemSteps(1, 'es_to_en')).toEqual([spanish, english]);
  });
});

describe('planLesson', () => {
  const catalog = createDrivingCatalog({ a: 2 });

  it('repeats the same items in four announced rounds and then closes', () => {
    const segments = planLesson(catalog.items, 'en_to_es', catalog.getAnnouncement);

    expect(segments.map(({ audio }) => audio.audioEn)).toEqual([
      ...[1, 2, 3, 4].flatMap((round) => [
        `en/driving_round_${round}.mp3`,
        'en/a_0.mp3',
        'en/a_1.mp3',
      ]),
      'en/driving_lesson_complete.mp3',
    ]);
  });

  it('speaks the announcements in the base language', () => {
    const segments = planLesson(catalog.items, 'es_to_en', catalog.getAnnouncement);

    const steps = segments.filter(({ item }) => item === null).flatMap(({ steps }) => steps);
    expect(steps).toEqual(Array(5).fill(spanish));
  });
});

describe('silence', () => {
  it.each([
    [0.75, 'silence/silence_3000.mp3'],
    [1, 'silence/silence_4000.mp3'],
    [1.25, 'silence/silence_5000.mp3'],
  ] as const)('lasts a real 4 s at rate %d', (rate, expectedFile) => {
    expect(getStepFile(createPause(4000), getBilingualAudio('a_0'), rate)).toBe(expectedFile);
  });

  it('has one file for each pause at each rate', () => {
    expect(listSilenceClips().map(({ durationMs }) => durationMs)).toEqual([
      750, 1000, 1250, 3000, 4000, 5000, 4500, 6000, 7500,
    ]);
  });
});
