import { parseArgs } from 'node:util';

import { SCREEN_STATES } from '../dev/screenStates';
import { AppDriver, type ScreenState } from '../dev/screenStates/AppDriver';
import type { Language } from '../src/domain/language';
import type { ColorScheme } from '../src/theme/tokens';
import { type ProductionPreview, withProductionPreview } from './preview/productionPreview';

const OUTPUT_DIRECTORY = 'build/screenshots';
const SETTLE_DURATION_MS = 400;

const SMALL_PHONE = { viewport: { width: 320, height: 568 }, insets: { top: 20, bottom: 0 } };
const MEDIUM_PHONE = { viewport: { width: 390, height: 844 }, insets: { top: 47, bottom: 34 } };
const LARGE_PHONE = { viewport: { width: 430, height: 932 }, insets: { top: 59, bottom: 34 } };

interface Variant {
  name: string;
  language: Language;
  colorScheme: ColorScheme;
  phone: typeof SMALL_PHONE;
  fontScale: number;
}

const VARIANTS: Variant[] = [
  { name: 'en-light', language: 'en', colorScheme: 'light', phone: MEDIUM_PHONE, fontScale: 1 },
  { name: 'es-dark-large', language: 'es', colorScheme: 'dark', phone: LARGE_PHONE, fontScale: 1 },
  {
    name: 'es-light-small',
    language: 'es',
    colorScheme: 'light',
    phone: SMALL_PHONE,
    fontScale: 1,
  },
  {
    name: 'en-dark-small-2x',
    language: 'en',
    colorScheme: 'dark',
    phone: SMALL_PHONE,
    fontScale: 2,
  },
  { name: 'es-light-2x', language: 'es', colorScheme: 'light', phone: MEDIUM_PHONE, fontScale: 2 },
];

async function captureState(
  { browser, baseURL }: ProductionPreview,
  state: ScreenState,
  variant: Variant,
): Promise<void> {
  const { colorScheme, phone } = variant;
  const page = await browser.newPage({
    baseURL,
    colorScheme,
    viewport: phone.viewport,
    deviceScaleFactor: 2,
    reducedMotion: 'reduce',
  });
  try {
    const devTools = await page.context().newCDPSession(page);
    await devTools.send('Emulation.setSafeAreaInsetsOverride', { insets: phone.insets });
    const app = new AppDriver(page, variant.language);
    await app.openScenario(state.scenario, variant.fontScale);
    await state.reach?.(app);
    await page.waitForTimeout(SETTLE_DURATION_MS);
    await page.screenshot({ path: `${OUTPUT_DIRECTORY}/${variant.name}/${state.name}.png` });
  } catch (error) {
    console.error(`state ${state.name} failed in variant ${variant.name}:`, error);
    process.exitCode = 1;
  } finally {
    await page.close();
  }
}

/** Usage: `npm run capture:screenshots -- [--variant NAME]... [STATE_NAME_PREFIX]...` */
async function main(): Promise<void> {
  const { values, positionals: prefixes } = parseArgs({
    allowPositionals: true,
    options: { variant: { type: 'string', multiple: true } },
  });
  const variants = VARIANTS.filter(({ name }) => values.variant?.includes(name) ?? true);
  const states = SCREEN_STATES.filter(
    ({ name }) => prefixes.length === 0 || prefixes.some((prefix) => name.startsWith(prefix)),
  );

  await withProductionPreview(async (preview) => {
    for (const state of states) {
      await Promise.all(variants.map((variant) => captureState(preview, state, variant)));
    }
  });
  console.log(`${states.length} states × ${variants.length} variants are in ${OUTPUT_DIRECTORY}`);
}

void main();
