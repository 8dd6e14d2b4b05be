import type { Locator } from '@playwright/test';

import { getLocalized } from '../../src/domain/language';
import { MAX_NOTE_LENGTH } from '../../src/domain/notes';
import { MAX_QUERY_LENGTH } from '../../src/domain/search';
import type { StudyListType } from '../../src/screens/categories/studyLists';
import type { AppDriver, ScreenState } from './AppDriver';

const CATEGORY_ID = 'pitching';
const ITEM_ID = 'pitching_fastball';
const NOTE = 'Ramírez, bullpen 3:00, 97 mph. ';
const SCROLL_DISTANCE = 600;

export async function openCategories(app: AppDriver): Promise<void> {
  await app.pressControl(app.t('common.tabs.categories'), 'tab');
  await getCategoryRow(app).waitFor();
}

export function getCategoryRow(app: AppDriver): Locator {
  return app.getControl(getLocalized(app.catalog.getCategory(CATEGORY_ID), 'name', app.base));
}

/** Returns a control of the first row of the category that `openCategory` opens. */
export function getItemControl(
  app: AppDriver,
  labelKey: 'common.item.star' | 'common.item.unstar' | 'common.audio.play' | 'browse.note.add',
): Locator {
  return app.getControl(app.t(labelKey, { text: app.catalog.getItem(ITEM_ID)[app.base] }));
}

export async function openCategory(app: AppDriver): Promise<void> {
  await openCategories(app);
  await getCategoryRow(app).click();
  await getItemControl(app, 'browse.note.add').waitFor();
}

export async function openSearch(app: AppDriver): Promise<void> {
  await app.pressControl(app.t('home.search'));
  await app.page.getByRole('searchbox').waitFor();
}

export async function searchFor(app: AppDriver, query: string): Promise<void> {
  await openSearch(app);
  await app.page.getByRole('searchbox').fill(query);
  await app.page.getByText(app.t('browse.search.blank.title')).waitFor({ state: 'detached' });
  await app.page.getByLabel(app.t('browse.search.loading')).waitFor({ state: 'detached' });
}

async function openStudyList(app: AppDriver, listType: StudyListType): Promise<void> {
  await openCategories(app);
  await app.pressControl(app.t(`common.sources.${listType}`));
}

async function writeNote(app: AppDriver, note: string): Promise<void> {
  await openCategory(app);
  await getItemControl(app, 'browse.note.add').click();
  await app.page.getByRole('textbox').fill(note);
}

export const browseStates: ScreenState[] = [
  { name: 'categories', scenario: 'regular', reach: openCategories },
  { name: 'categories-new', scenario: 'newProfile', reach: openCategories },
  { name: 'category-detail', scenario: 'regular', reach: openCategory },
  {
    name: 'category-detail-muted',
    scenario: 'missingAudio',
    async reach(app) {
      await openCategory(app);
      await getItemControl(app, 'common.audio.play').click();
    },
  },
  {
    name: 'category-detail-scrolled',
    scenario: 'regular',
    async reach(app) {
      await openCategory(app);
      await getItemControl(app, 'browse.note.add').hover();
      await app.page.mouse.wheel(0, SCROLL_DISTANCE);
    },
  },
  { name: 'note-empty', scenario: 'regular', reach: (app) => writeNote(app, '') },
  {
    name: 'note-too-long',
    scenario: 'regular',
    reach: (app) => writeNote(app, ''.padEnd(MAX_NOTE_LENGTH + 1, NOTE)),
  },
  {
    name: 'note-discard',
    scenario: 'regular',
    async reach(app) {
      await writeNote(app, NOTE);
      await app.pressControl(app.t('common.cancel'));
    },
  },
  { name: 'search', scenario: 'regular', reach: openSearch },
  { name: 'search-results', scenario: 'regular', reach: (app) => searchFor(app, 'change') },
  { name: 'search-typo', scenario: 'regular', reach: (app) => searchFor(app, 'fsatball') },
  { name: 'search-no-results', scenario: 'regular', reach: (app) => searchFor(app, 'touchdown') },
  {
    name: 'search-too-long',
    scenario: 'regular',
    reach: (app) => searchFor(app, ''.padEnd(MAX_QUERY_LENGTH + 1, 'fastball ')),
  },
  { name: 'list-starred', scenario: 'regular', reach: (app) => openStudyList(app, 'starred') },
  {
    name: 'list-starred-short',
    scenario: 'newProfile',
    async reach(app) {
      await openCategory(app);
      await getItemControl(app, 'common.item.star').click();
      await app.pressControl(app.t('common.back'));
      await app.pressControl(app.t('common.sources.starred'));
    },
  },
  {
    name: 'list-starred-empty',
    scenario: 'newProfile',
    reach: (app) => openStudyList(app, 'starred'),
  },
  { name: 'list-missed', scenario: 'regular', reach: (app) => openStudyList(app, 'missed') },
  {
    name: 'list-missed-empty',
    scenario: 'newProfile',
    reach: (app) => openStudyList(app, 'missed'),
  },
];
