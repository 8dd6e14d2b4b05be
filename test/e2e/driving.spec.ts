import { AppDriver } from '../../dev/screenStates/AppDriver';
import { pauseDrive, startDrive } from '../../dev/screenStates/driving';
import { expect, test } from './fixtures';

const SECOND_ITEM_TIMEOUT_MS = 60_000;

test('a drive advances through the real clips without a tap', async ({ page }) => {
  const app = new AppDriver(page, 'en');
  await app.openScenario('newProfile');

  await startDrive(app);
  const firstRoundBar = page.getByRole('progressbar', { name: 'Just listen' });
  await expect
    .poll(async () => Number(await firstRoundBar.getAttribute('aria-valuenow')), {
      timeout: SECOND_ITEM_TIMEOUT_MS,
    })
    .toBeGreaterThanOrEqual(20);
  await pauseDrive(app);
  await app.pressControl('End');

  // An item is listed only if all its clips played to their end.
  await expect(page.getByRole('heading', { name: 'What you heard' })).toBeVisible();
});
