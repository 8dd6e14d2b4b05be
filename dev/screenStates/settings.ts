import type { Locator } from '@playwright/test';

import type { AppDriver, ScreenState } from './AppDriver';

export async function openProgress(app: AppDriver): Promise<void> {
  await app.pressControl(app.t('common.tabs.progress'), 'tab');
  await app.page.getByRole('heading', { name: app.t('progress.sessions.title') }).waitFor();
}

export async function openSettings(app: AppDriver): Promise<void> {
  await app.pressControl(app.t('home.settings'));
}

export async function toggleReminder(app: AppDriver): Promise<void> {
  await app.pressControl(app.t('settings.reminder.title'), 'switch');
}

async function scrollToTop(locator: Locator): Promise<void> {
  await locator.evaluate((element) => element.scrollIntoView());
}

async function scrollToHeading(app: AppDriver, name: string): Promise<void> {
  await scrollToTop(app.page.getByRole('heading', { name }));
}

async function showLadder(app: AppDriver): Promise<void> {
  await openProgress(app);
  await scrollToTop(app.page.getByText(app.t('progress.longestStreak.title')));
}

async function showRecentSessions(app: AppDriver): Promise<void> {
  await openProgress(app);
  await scrollToHeading(app, app.t('progress.sessions.title'));
}

async function showReminder(app: AppDriver, expectedText: string): Promise<void> {
  await openSettings(app);
  await toggleReminder(app);
  await app.page.getByText(expectedText).waitFor();
  await scrollToHeading(app, app.t('settings.groups.routine'));
}

async function pressSetting(app: AppDriver, title: string): Promise<void> {
  await openSettings(app);
  await app.pressControl(title);
}

export const settingsStates: ScreenState[] = [
  { name: 'progress', scenario: 'regular', reach: openProgress },
  { name: 'progress-ladder', scenario: 'regular', reach: showLadder },
  { name: 'progress-sessions', scenario: 'regular', reach: showRecentSessions },
  { name: 'progress-new', scenario: 'newProfile', reach: openProgress },
  { name: 'progress-new-sessions', scenario: 'newProfile', reach: showRecentSessions },
  { name: 'progress-ten-years', scenario: 'tenYears', reach: openProgress },
  { name: 'progress-ten-years-ladder', scenario: 'tenYears', reach: showLadder },
  { name: 'settings', scenario: 'regular', reach: openSettings },
  {
    name: 'settings-reminder',
    scenario: 'regular',
    reach: (app) => showReminder(app, app.t('settings.reminder.time')),
  },
  {
    name: 'settings-reminder-denied',
    scenario: 'notificationsDenied',
    reach: (app) => showReminder(app, app.t('settings.reminder.permissionDenied')),
  },
  {
    name: 'settings-reminder-failed',
    scenario: 'reminderFailure',
    reach: (app) => showReminder(app, app.t('settings.reminder.schedulingFailed')),
  },
  {
    name: 'settings-direction',
    scenario: 'regular',
    reach: (app) => pressSetting(app, app.t('settings.direction.title')),
  },
  {
    name: 'settings-reset',
    scenario: 'regular',
    reach: (app) => pressSetting(app, app.t('settings.reset.title')),
  },
  {
    name: 'settings-about',
    scenario: 'regular',
    reach: (app) => pressSetting(app, app.t('settings.about.title')),
  },
  {
    name: 'settings-about-credits',
    scenario: 'regular',
    async reach(app) {
      await pressSetting(app, app.t('settings.about.title'));
      await scrollToHeading(app, app.t('settings.about.credits.title'));
    },
  },
];
