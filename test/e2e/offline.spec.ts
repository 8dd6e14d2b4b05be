import { completeCheck } from '../../dev/screenStates/americanLife';
import { AppDriver } from '../../dev/screenStates/AppDriver';
import { completeEpisode } from '../../dev/screenStates/conversation';
import { startDrive } from '../../dev/screenStates/driving';
import {
  completeDerby,
  completeStreetball,
  completeStreetBases,
} from '../../dev/screenStates/games';
import { completeListening } from '../../dev/screenStates/quickPhrases';
import { completeTraining } from '../../dev/screenStates/training';
import { expect, test } from './fixtures';

const ACTIVITIES: Record<string, (app: AppDriver) => Promise<void>> = {
  'a training session': (app) => completeTraining(app, 8),
  'listening practice': completeListening,
  'an American Life lesson': (app) => completeCheck(app, 5),
  Streetball: (app) => completeStreetball(app, 1),
  'Street Bases': (app) => completeStreetBases(app, 1),
  Derby: (app) => completeDerby(app, 1),
  'a conversation': (app) => completeEpisode(app, 1, 0),
};

// The fixture blocks every request outside the preview's own origin, and fails the test on one.
test.describe('check 11, offline', () => {
  for (const [name, completeActivity] of Object.entries(ACTIVITIES)) {
    test(`${name} reaches its result`, async ({ page }) => {
      const app = new AppDriver(page, 'es');
      await app.openScenario('newProfile');

      await completeActivity(app);

      await expect(page.getByRole('img', { name: app.t('results.xpEarned') })).toBeVisible();
    });
  }

  test('the bundled clips play', async ({ page }) => {
    const app = new AppDriver(page, 'es');
    await app.openScenario('newProfile');

    // A drive requests the first item's English clip only after two Spanish clips have played.
    const response = page.waitForResponse(`**/audio/${app.catalog.items[0].audioEn}`);
    await startDrive(app);

    expect((await response).ok()).toBe(true);
    await expect(
      page.getByRole('img', { name: app.t('common.audio.unavailable', { text: '' }) }),
    ).toBeHidden();
  });
});
