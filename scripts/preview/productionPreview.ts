import { type Browser, chromium } from '@playwright/test';
import { build, preview } from 'vite';

import { getElement } from '../../src/domain/arrays';
import { getChromiumOptions } from './chromium';

const VITE_OPTIONS = { configFile: 'dev/vite.config.mts', logLevel: 'error' } as const;

export interface ProductionPreview {
  browser: Browser;
  baseURL: string;
}

/** Builds and serves the preview, and launches Chromium, for the duration of `run`. */
export async function withProductionPreview(
  run: (preview: ProductionPreview) => Promise<void>,
): Promise<void> {
  await build(VITE_OPTIONS);
  const server = await preview({ ...VITE_OPTIONS, preview: { port: 0 } });
  const browser = await chromium.launch(getChromiumOptions());
  try {
    await run({ browser, baseURL: getElement(server.resolvedUrls?.local ?? [], 0) });
  } finally {
    await browser.close();
    await server.close();
  }
}
