import type { Locator, Page } from '@playwright/test';
import type { TFunction } from 'i18next';

import { bundledContent } from '../../src/data/bundledContent';
import { createCatalog } from '../../src/data/catalog';
import type { Item } from '../../src/domain/content';
import { getDefaultDirection, getLanguagePair, type Language } from '../../src/domain/language';
import { createI18n } from '../../src/i18n/createI18n';
import type { ScenarioName } from '../scenarios';

type Role = Parameters<Page['getByRole']>[0];

/** One screen in one state, and the taps that lead to it from the scenario's first screen. */
export interface ScreenState {
  name: string;
  scenario: ScenarioName;
  reach?(app: AppDriver): Promise<void>;
}

/** Operates the preview in either language, for the tests, the screenshots and the benchmark. */
export class AppDriver {
  readonly catalog = createCatalog(bundledContent);
  readonly t: TFunction;
  readonly target: Language;

  constructor(
    readonly page: Page,
    readonly base: Language,
  ) {
    this.t = createI18n(base).t;
    this.target = getLanguagePair(getDefaultDirection(base)).target;
  }

  async openScenario(scenario: ScenarioName, fontScale = 1): Promise<void> {
    await this.page.goto(`/?scenario=${scenario}&language=${this.base}&fontScale=${fontScale}`);
    await this.page.getByRole('button').first().waitFor();
  }

  /** Matches the start of the accessible name, since a row's name continues with its subtitle. */
  getControl(name: string, role: Role = 'button'): Locator {
    const escapedName = name.replace(/[.*+?^${}()|[\]\\/]/g, '\\$&');
    return this.page.getByRole(role, { name: new RegExp(`^${escapedName}(\\s|$)`) }).first();
  }

  async pressControl(name: string, role: Role = 'button'): Promise<void> {
    await this.getControl(name, role).click();
  }

  /** Returns the option that answers the question whose prompt is the screen's heading. */
  async findOption(isCorrect: boolean): Promise<Locator> {
    const prompt = await this.page.getByRole('heading').last().innerText();
    const items = this.catalog.items.filter((item) => item[this.base] === prompt);
    return this.findOptionFor(items, this.target, isCorrect);
  }

  /** Returns a shown option that is, or is not, the text of one of `items` in `language`. */
  async findOptionFor(
    items: readonly Item[],
    language: Language,
    isCorrect: boolean,
  ): Promise<Locator> {
    // By text and not by item, because regional variants share their text in the other language.
    const correctTexts = items.map((item) => item[language]);
    const candidates = this.catalog.items.filter(
      (item) => correctTexts.includes(item[language]) === isCorrect,
    );
    const texts = await this.page.getByRole('button').allInnerTexts();
    const name = texts.find((text) => candidates.some((item) => item[language] === text));
    if (name === undefined) {
      throw new Error(`no option with isCorrect ${isCorrect} among ${JSON.stringify(texts)}`);
    }
    return this.page.getByRole('button', { name, exact: true });
  }
}
