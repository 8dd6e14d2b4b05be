import { AppDriver } from '../../dev/screenStates/AppDriver';
import {
  completeDerby,
  completeStreetball,
  completeStreetBases,
  startFrozenGame,
} from '../../dev/screenStates/games';
import { expect, test } from './fixtures';

test('Streetball ends after three strikes and shows its hits', async ({ page }) => {
  const app = new AppDriver(page, 'en');
  await app.openScenario('newProfile');

  await completeStreetball(app, 2);

  await expect(page.getByRole('img', { name: 'Hits: 2' })).toBeVisible();
});

test('Street Bases ends after three outs and shows its runs', async ({ page }) => {
  const app = new AppDriver(page, 'es');
  await app.openScenario('newProfile');

  await completeStreetBases(app, 4);

  await expect(page.getByRole('img', { name: 'Carrera: 1' })).toBeVisible();
});

for (const mode of ['choice', 'typed'] as const) {
  test(`a ${mode} Derby ends after 60 s and shows its home runs`, async ({ page }) => {
    const app = new AppDriver(page, 'en');
    await app.openScenario('newProfile');

    await completeDerby(app, 3, mode);

    await expect(page.getByRole('img', { name: 'Home runs: 3' })).toBeVisible();
  });
}

test('a typed Derby fits above the keyboard of a small phone', async ({ page }) => {
  const app = new AppDriver(page, 'es');
  await app.openScenario('newProfile');
  await startFrozenGame(app, 'derby', 'games.derby.modes.typed');

  await page.setViewportSize({ width: 320, height: 300 });

  for (const role of ['timer', 'heading', 'textbox'] as const) {
    await expect(page.getByRole(role)).toBeInViewport({ ratio: 1 });
  }
});
