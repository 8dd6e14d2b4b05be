import { calculateLevel, calculateRankProgress } from './levels';

it.each([
  [0, 0],
  [499, 0],
  [500, 1],
  [1500, 2],
  [3000, 3],
  [5000, 4],
  [7999, 4],
  [8000, 5],
  [100_000, 5],
])('returns for %i XP the level index %i', (xp, levelIndex) => {
  expect(calculateLevel(xp).levelIndex).toBe(levelIndex);
});

it.each([
  [12_999, null],
  [13_000, 0],
  [18_000, 1],
  [23_000, 2],
  [28_000, 3],
  [33_000, 4],
  [38_000, 5],
  [100_000, 5],
])('returns for %i XP the prestige index %s', (xp, prestigeIndex) => {
  expect(calculateLevel(xp).prestigeIndex).toBe(prestigeIndex);
});

it('measures progress in the major leagues toward bench player', () => {
  expect(calculateRankProgress(10_500)).toMatchObject({
    nextRank: { id: 'benchPlayer' },
    fraction: 0.5,
  });
});

it('has no next rank in the hall of fame', () => {
  expect(calculateRankProgress(40_000)).toMatchObject({ nextRank: null, fraction: 1 });
});
