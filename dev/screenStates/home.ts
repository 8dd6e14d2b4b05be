import { XP_AWARDS } from '../../src/domain/xp';
import type { ScreenState } from './AppDriver';

export const homeStates: ScreenState[] = [
  { name: 'onboarding', scenario: 'firstLaunch' },
  { name: 'home', scenario: 'regular' },
  { name: 'home-new', scenario: 'newProfile' },
  { name: 'home-ten-years', scenario: 'tenYears' },
  {
    name: 'home-goal-met',
    scenario: 'nearGoal',
    reach: (app) =>
      app.page.getByText(app.t('common.goalMet', { xp: XP_AWARDS.dailyGoal })).waitFor(),
  },
  {
    name: 'item-view',
    scenario: 'regular',
    reach: (app) => app.pressControl(app.t('home.dailyPhrase')),
  },
  { name: 'storage-corrupt', scenario: 'corruptData' },
  { name: 'storage-newer-version', scenario: 'newerVersion' },
  {
    name: 'storage-reset',
    scenario: 'corruptData',
    reach: (app) => app.pressControl(app.t('storage.reset')),
  },
];
