import { AppDriver } from '../../dev/screenStates/AppDriver';
import { completeTraining } from '../../dev/screenStates/training';
import { LANGUAGES } from '../../src/domain/language';
import { expect, test } from './fixtures';

for (const language of LANGUAGES) {
  test.describe(`with the device in ${language}`, () => {
    test.use({ locale: language });

    test('the XP of a first training session is still there after a reload', async ({ page }) => {
      const app = new AppDriver(page, language);
      await page.goto('/');
      await app.pressControl(app.t('common.continue'));

      await completeTraining(app, 7);
      await app.pressControl(app.t('common.home'));
      await page.reload();

      const remainingXp = app.t('results.xpToNextRank', { xp: 380, rank: app.t('ranks.lowA') });
      await expect(page.getByText(remainingXp)).toBeVisible();
    });
  });
}
