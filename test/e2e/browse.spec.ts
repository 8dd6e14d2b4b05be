import { AppDriver } from '../../dev/screenStates/AppDriver';
import { openCategory, openSearch } from '../../dev/screenStates/browse';
import { getElement } from '../../src/domain/arrays';
import { expect, test } from './fixtures';

const SCROLL_DISTANCE = 2000;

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

test('scrolling a category reaches its last item', async ({ page }) => {
  const app = new AppDriver(page, 'en');
  const items = app.catalog.getCategoryItems('pitching');
  const lastItem = getElement(items, items.length - 1);
  await app.openScenario('newProfile');
  await openCategory(app);

  await expect(async () => {
    await page.mouse.wheel(0, SCROLL_DISTANCE);
    await expect(page.getByText(lastItem.es, { exact: true })).toBeInViewport({ timeout: 200 });
  }).toPass({ intervals: [100] });
});
