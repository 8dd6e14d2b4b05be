import { defineConfig } from '@playwright/test';

import { getChromiumOptions } from './scripts/preview/chromium';

export default defineConfig({
  testDir: 'test/e2e',
  outputDir: 'build/e2e',
  reporter: 'list',
  fullyParallel: true,
  timeout: 180_000,
  expect: { timeout: 20_000 },
  use: { viewport: { width: 390, height: 844 }, launchOptions: getChromiumOptions() },
  // The development build, because React reports most mistakes only there.
  webServer: {
    command: 'npm run dev -- --port 0 --force',
    env: { FORCE_COLOR: '0' },
    // Playwright reads the base URL from the variable that this group names.
    wait: { stdout: /Local:\s+(?<playwright_test_base_url>http:\S+)/ },
    timeout: 180_000,
  },
});
