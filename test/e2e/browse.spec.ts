import { AppDriver } from '../../dev/screenStates/AppDriver';
import { openSearch, searchFor } from '../../dev/screenStates/browse';
import { expect, test } from './fixtures';

const SCROLL_DISTANCE = 2000;
const DISTANT_ROW_INDEX = 25;

test('typing faster than the results render keeps the text and the caret', async ({ page }) => {
  const app = new AppDriver(page, 'en');
  await app.openScenario('newProfile');
  await openSearch(app);

  await page.keyboard.type('ball');
  await page.keyboard.press('Home');
  await page.keyboard.type('curve');

  await expect(page.getByRole('button', { name: /^la curva curveball/ })).toBeVisible();
  await expect(page.getByRole('searchbox')).toHaveValue('curveball');
});

test('scrolling the results renders the rows beyond the first screens', async ({ page }) => {
  const app = new AppDriver(page, 'en');
  await app.openScenario('newProfile');
  await searchFor(app, 'ball');
  const starButtons = page.getByRole('button', { name: /^Star:/ });
  await starButtons.first().hover();

  await page.mouse.wheel(0, SCROLL_DISTANCE);

  await expect(starButtons.nth(DISTANT_ROW_INDEX)).toBeAttached();
});
