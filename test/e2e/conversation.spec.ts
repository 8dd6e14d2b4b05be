import { AppDriver } from '../../dev/screenStates/AppDriver';
import { completeEpisode } from '../../dev/screenStates/conversation';
import { getLocalized, LANGUAGES } from '../../src/domain/language';
import { expect, test } from './fixtures';

for (const language of LANGUAGES) {
  test(`an episode is played to its result in the ${language} interface`, async ({ page }) => {
    const app = new AppDriver(page, language);
    await app.openScenario('newProfile');

    await completeEpisode(app, 1, 2);

    const epilogue = getLocalized(
      app.catalog.getEpisode('episode_first_day'),
      'epilogue',
      language,
    );
    await expect(page.getByText(epilogue)).toBeVisible();
    await expect(
      page.getByLabel(`${app.t('conversation.result.mistakes', { count: 2 })}: 2`),
    ).toBeVisible();
  });
}
