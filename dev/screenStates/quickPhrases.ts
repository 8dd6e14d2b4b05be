import { getLocalized } from '../../src/domain/language';
import { SESSION_ITEM_COUNT } from '../../src/domain/selection';
import type { AppDriver, ScreenState } from './AppDriver';

export async function openQuickPhrases(app: AppDriver): Promise<void> {
  await app.pressControl(app.t('home.quickPhrases.title'));
}

export async function openSituation(app: AppDriver, situationId: string): Promise<void> {
  await openQuickPhrases(app);
  await app.pressControl(getLocalized(app.catalog.getSituation(situationId), 'title', app.base));
}

export async function startListening(app: AppDriver): Promise<void> {
  await app.pressControl(app.t('home.listening.title'));
  await app.getControl(app.t('common.close')).waitFor();
}

/** Picks the first option of every question. */
export async function completeListening(app: AppDriver): Promise<void> {
  await startListening(app);
  for (let index = 0; index < SESSION_ITEM_COUNT; index += 1) {
    await (await app.findOptionFor(app.catalog.items, app.base, true)).click();
    await app.pressControl(app.t('common.continue'));
  }
}

/** The screen shows no text, so the item is identified by the URL of the clip that plays. */
async function answerFirstQuestion(app: AppDriver, isCorrect: boolean): Promise<void> {
  const [request] = await Promise.all([app.page.waitForRequest('**/*.mp3'), startListening(app)]);
  const items = app.catalog.items.filter((item) =>
    request.url().endsWith(getLocalized(item, 'audio', app.target)),
  );
  await (await app.findOptionFor(items, app.base, isCorrect)).click();
}

export const quickPhrasesStates: ScreenState[] = [
  { name: 'quick-phrases', scenario: 'regular', reach: openQuickPhrases },
  {
    name: 'quick-phrases-situation',
    scenario: 'regular',
    reach: (app) => openSituation(app, 'situation_mound_visit'),
  },
  {
    name: 'quick-phrases-situation-muted',
    scenario: 'missingAudio',
    async reach(app) {
      await openSituation(app, 'situation_at_the_bank');
      await app.page.getByRole('toolbar').getByRole('button').first().click();
      await app.getControl(app.t('quickPhrases.study.listen')).scrollIntoViewIfNeeded();
    },
  },
  {
    name: 'quick-phrases-emergency',
    scenario: 'regular',
    reach: (app) => openSituation(app, 'situation_emergency'),
  },
  { name: 'listening-question', scenario: 'regular', reach: startListening },
  { name: 'listening-muted', scenario: 'missingAudio', reach: startListening },
  {
    name: 'listening-correct',
    scenario: 'regular',
    reach: (app) => answerFirstQuestion(app, true),
  },
  { name: 'listening-wrong', scenario: 'regular', reach: (app) => answerFirstQuestion(app, false) },
  { name: 'listening-summary', scenario: 'regular', reach: completeListening },
];
