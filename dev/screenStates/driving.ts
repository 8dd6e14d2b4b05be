import { getElement } from '../../src/domain/arrays';
import { type DrivingRound, LAST_DRIVING_ROUND } from '../../src/domain/drivingPlanner';
import type { AppDriver, ScreenState } from './AppDriver';
import { openSituation } from './quickPhrases';

/** Covers a whole lesson of `fastAudio` clips on a slow machine. */
const LESSON_TIMEOUT_MS = 90_000;

export async function openDrivingSetup(app: AppDriver): Promise<void> {
  await app.pressControl(app.t('home.driving.title'));
}

async function pressStart(app: AppDriver): Promise<void> {
  await app.page.getByRole('button', { name: app.t('driving.setup.start'), exact: true }).click();
}

export async function startDrive(app: AppDriver): Promise<void> {
  await openDrivingSetup(app);
  await pressStart(app);
}

export async function pauseDrive(app: AppDriver): Promise<void> {
  await app.pressControl(app.t('driving.pause'));
}

async function skipToRound(app: AppDriver, round: DrivingRound): Promise<void> {
  const name = app.t('driving.roundPosition', { round, total: LAST_DRIVING_ROUND });
  while (!(await app.page.getByRole('img', { name }).isVisible())) {
    await app.pressControl(app.t('driving.skip'));
  }
}

/** Needs the `fastAudio` scenario. */
async function completeDrive(app: AppDriver): Promise<void> {
  await startDrive(app);
  await app.getControl(app.t('driving.result.again')).waitFor({ timeout: LESSON_TIMEOUT_MS });
}

export const drivingStates: ScreenState[] = [
  { name: 'driving-setup', scenario: 'regular', reach: openDrivingSetup },
  {
    name: 'driving-setup-categories',
    scenario: 'regular',
    async reach(app) {
      await openDrivingSetup(app);
      await app.pressControl(`${app.t('common.categoryPicker.label')}:`);
    },
  },
  {
    name: 'driving-setup-list',
    scenario: 'regular',
    async reach(app) {
      await openSituation(app, 'situation_mound_visit');
      await app.pressControl(app.t('quickPhrases.study.drive'));
    },
  },
  {
    name: 'driving-playing',
    scenario: 'regular',
    async reach(app) {
      await startDrive(app);
      await skipToRound(app, 2);
    },
  },
  {
    name: 'driving-paused',
    scenario: 'regular',
    async reach(app) {
      await startDrive(app);
      await pauseDrive(app);
    },
  },
  {
    name: 'driving-muted',
    scenario: 'newProfile',
    async reach(app) {
      // The first item's clip gets an undecodable body. The gap after it never loads, which holds
      // the drive on that item.
      const firstFile = getElement(app.catalog.items, 0).audioEn;
      await app.page.route(`**/audio/${firstFile}`, async (route) => {
        await app.page.route('**/audio/silence/*', () => undefined);
        await route.fulfill({ body: 'undecodable' });
      });
      await startDrive(app);
      const name = app.t('common.audio.unavailable', { text: '' });
      await app.page.getByRole('img', { name }).waitFor();
    },
  },
  { name: 'driving-finished', scenario: 'fastAudio', reach: completeDrive },
  {
    name: 'driving-stopped',
    scenario: 'regular',
    async reach(app) {
      await startDrive(app);
      await pauseDrive(app);
      await app.pressControl(app.t('driving.end'));
    },
  },
  {
    name: 'driving-audio-unavailable',
    scenario: 'missingAudio',
    async reach(app) {
      await startDrive(app);
      await app.getControl(app.t('driving.unavailable.retry')).waitFor();
    },
  },
];
