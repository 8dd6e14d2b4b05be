import AxeBuilder from '@axe-core/playwright';
import type { Page } from '@playwright/test';

import { SCREEN_STATES } from '../../dev/screenStates';
import { AppDriver } from '../../dev/screenStates/AppDriver';
import { expect, test } from './fixtures';

const MIN_TARGET_SIZE = 48;
const CONTROL_ROLES = [
  'button',
  'tab',
  'radio',
  'switch',
  'checkbox',
  'textbox',
  'searchbox',
] as const;

// The smallest phone and the longer language, where layouts are tightest.
test.use({ viewport: { width: 320, height: 568 }, contextOptions: { reducedMotion: 'reduce' } });

async function listSeriousViolations(page: Page) {
  const { violations } = await new AxeBuilder({ page })
    // It concerns scrolling with a desktop keyboard. Phone screen readers scroll any scroll view.
    .disableRules('scrollable-region-focusable')
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
}

async function listSmallTargets(page: Page) {
  const controls = CONTROL_ROLES.map((role) => page.getByRole(role)).reduce((all, locator) =>
    all.or(locator),
  );
  return controls.evaluateAll(
    (elements: HTMLElement[], minSize) =>
      elements
        .filter(({ offsetWidth, offsetHeight }) => Math.min(offsetWidth, offsetHeight) < minSize)
        .map((element) => element.ariaLabel ?? element.innerText),
    MIN_TARGET_SIZE,
  );
}

for (const { name, scenario, reach } of SCREEN_STATES) {
  test(`${name} is accessible`, async ({ page }) => {
    const app = new AppDriver(page, 'es');
    await app.openScenario(scenario);

    await reach?.(app);

    await expect.poll(() => listSeriousViolations(page)).toEqual([]);
    expect(await listSmallTargets(page)).toEqual([]);
  });
}
