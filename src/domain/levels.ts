import { getElement } from './arrays';

export const LEVELS = [
  { id: 'rookie', minXp: 0, abbreviation: 'R' },
  { id: 'lowA', minXp: 500, abbreviation: 'A' },
  { id: 'highA', minXp: 1500, abbreviation: 'A+' },
  { id: 'doubleA', minXp: 3000, abbreviation: 'AA' },
  { id: 'tripleA', minXp: 5000, abbreviation: 'AAA' },
  { id: 'majorLeagues', minXp: 8000, abbreviation: 'ML' },
] as const;

export const PRESTIGE_RANKS = [
  { id: 'benchPlayer', minXp: 13_000, abbreviation: 'BN' },
  { id: 'platoon', minXp: 18_000, abbreviation: 'PL' },
  { id: 'starter', minXp: 23_000, abbreviation: 'ST' },
  { id: 'allStar', minXp: 28_000, abbreviation: 'AS' },
  { id: 'mvp', minXp: 33_000, abbreviation: 'MVP' },
  { id: 'hallOfFame', minXp: 38_000, abbreviation: 'HOF' },
] as const;

/** The whole ladder: the levels, then the prestige ranks. */
export const RANKS = [...LEVELS, ...PRESTIGE_RANKS] as const;
export type Rank = (typeof RANKS)[number];

export interface Level {
  levelIndex: number;
  prestigeIndex: number | null;
}

export interface RankProgress {
  rank: Rank;
  /** Null at the top of the ladder. */
  nextRank: Rank | null;
  /** Progress from `rank` to `nextRank`, from 0 to 1. */
  fraction: number;
}

function countReachedRanks(ranks: readonly Rank[], xp: number): number {
  return ranks.filter((rank) => xp >= rank.minXp).length;
}

export function calculateLevel(xp: number): Level {
  const prestigeCount = countReachedRanks(PRESTIGE_RANKS, xp);
  return {
    levelIndex: countReachedRanks(LEVELS, xp) - 1,
    prestigeIndex: prestigeCount === 0 ? null : prestigeCount - 1,
  };
}

/** Returns the index in `RANKS` of the highest rank reached. */
export function calculateRankIndex(xp: number): number {
  const { levelIndex, prestigeIndex } = calculateLevel(xp);
  return prestigeIndex === null ? levelIndex : LEVELS.length + prestigeIndex;
}

export function calculateRankProgress(xp: number): RankProgress {
  const rankIndex = calculateRankIndex(xp);
  const rank = getElement<Rank>(RANKS, rankIndex);
  const nextRank = RANKS[rankIndex + 1] ?? null;
  const fraction = nextRank === null ? 1 : (xp - rank.minXp) / (nextRank.minXp - rank.minXp);
  return { rank, nextRank, fraction };
}

export function isPrestigeRank(rank: Rank): boolean {
  return rank.minXp >= PRESTIGE_RANKS[0].minXp;
}
