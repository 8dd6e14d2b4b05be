import type { Catalog } from '../src/data/catalog';
import { createRange, getElement } from '../src/domain/arrays';
import type { Item } from '../src/domain/content';
import { addDays, type LocalDate } from '../src/domain/dates';
import { calculateSessionXp, SESSION_TYPES } from '../src/domain/xp';
import type { SessionRecord } from '../src/store/schema';
import type { ProgressSeed } from './seedProgress';

const GOAL_DAY_SECONDS = 420;
/** The boxes of consecutive studied items. Box 0 makes a missed item. */
const BOX_PATTERN = [5, 4, 2, 4, 1, 3, 0, 5, 2, 3, 1];

function createGoalDays(today: LocalDate, daysAgo: number[]): Record<LocalDate, number> {
  return Object.fromEntries(daysAgo.map((count) => [addDays(today, -count), GOAL_DAY_SECONDS]));
}

function createItemProgress(
  items: readonly Item[],
  today: LocalDate,
): ProgressSeed['itemProgress'] {
  return Object.fromEntries(
    items.map((item, index) => {
      const box = getElement(BOX_PATTERN, index % BOX_PATTERN.length);
      const lastSeenAt = `${addDays(today, -1 - (index % 9))}T15:00:00.000Z`;
      return [
        item.id,
        { box, seen: box + 2, correct: box, wrong: 1, starred: index % 17 === 0, lastSeenAt },
      ];
    }),
  );
}

/** One session a day, ending yesterday. */
function createSessions(today: LocalDate, dayCount: number): SessionRecord[] {
  return createRange(dayCount).map((index) => {
    const date = addDays(today, index - dayCount);
    const type = getElement(SESSION_TYPES, index % SESSION_TYPES.length);
    const score = 3 + (index % 3);
    return {
      id: `seeded-${index}`,
      type,
      categoryId: type === 'training' || type === 'driving' ? 'pitching' : null,
      startedAt: `${date}T15:00:00.000Z`,
      endedAt: `${date}T15:05:00.000Z`,
      score,
      xpEarned: calculateSessionXp(type, type === 'driving' ? 0 : score),
    };
  });
}

/** A month of use: High A, a 12-day streak, and 3 minutes today. */
export function createRegularSeed(catalog: Catalog, today: LocalDate): ProgressSeed {
  const studiedItems = catalog.categories
    .slice(0, 5)
    .flatMap((category, index) => catalog.getCategoryItems(category.id).slice(0, 50 - index * 7));
  const streakDays = createRange(12).map((index) => index + 1);
  return {
    profile: { xp: 2130 },
    study: { lastPracticedCategoryId: 'pitching' },
    results: {
      gameBests: { streetball: 21, bases: 6, derby: 14 },
      episodes: {
        episode_first_day: { bestMistakes: 0 },
        episode_the_bullpen: { bestMistakes: 2 },
      },
      lifeTopics: { life_banking: { bestScore: 5 }, life_healthcare: { bestScore: 3 } },
    },
    itemProgress: createItemProgress(studiedItems, today),
    notes: { pitching_changeup: 'Ramírez, bullpen 3:00' },
    activeSeconds: {
      ...createGoalDays(today, [...streakDays, 15, 16, 19, 20, 21, 25, 26]),
      [today]: 190,
    },
    sessions: createSessions(today, 12),
  };
}

/** The goal met and a session completed on every day, with every item studied. */
export function createLongHistorySeed(
  catalog: Catalog,
  today: LocalDate,
  yearCount: number,
): ProgressSeed {
  const dayCount = yearCount * 365;
  return {
    profile: { xp: dayCount * 130 },
    results: {
      gameBests: { streetball: 64, bases: 18, derby: 31 },
      episodes: Object.fromEntries(catalog.episodes.map(({ id }) => [id, { bestMistakes: 0 }])),
      lifeTopics: Object.fromEntries(catalog.lifeTopics.map(({ id }) => [id, { bestScore: 5 }])),
    },
    itemProgress: createItemProgress(catalog.items, today),
    activeSeconds: createGoalDays(
      today,
      createRange(dayCount).map((index) => index + 1),
    ),
    sessions: createSessions(today, dayCount),
  };
}
