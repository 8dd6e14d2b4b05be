import { getElement } from '../../src/domain/arrays';
import type { LifeTopic } from '../../src/domain/content';
import { getLocalized } from '../../src/domain/language';
import type { AppDriver, ScreenState } from './AppDriver';

function getFirstTopic(app: AppDriver): LifeTopic {
  return getElement(app.catalog.lifeTopics, 0);
}

export async function openTopics(app: AppDriver): Promise<void> {
  await app.pressControl(app.t('home.americanLife.title'));
}

export async function openLesson(app: AppDriver): Promise<void> {
  await openTopics(app);
  await app.pressControl(getLocalized(getFirstTopic(app), 'title', app.base));
}

export async function startCheck(app: AppDriver): Promise<void> {
  await openLesson(app);
  await app.pressControl(app.t('americanLife.startCheck'));
}

async function answerCheckQuestion(
  app: AppDriver,
  questionIndex: number,
  isCorrect: boolean,
): Promise<void> {
  const { options, correctIndex } = getElement(getFirstTopic(app).questions, questionIndex);
  const optionIndex = isCorrect ? correctIndex : (correctIndex + 1) % options.length;
  await app.pressControl(getElement(options, optionIndex)[app.base]);
}

export async function completeCheck(app: AppDriver, correctCount: number): Promise<void> {
  await startCheck(app);
  for (const index of getFirstTopic(app).questions.keys()) {
    await answerCheckQuestion(app, index, index < correctCount);
    await app.pressControl(app.t('common.continue'));
  }
}

async function playFirstSection(app: AppDriver): Promise<void> {
  await openLesson(app);
  const text = getLocalized(getElement(getFirstTopic(app).sections, 0), 'title', app.base);
  await app.pressControl(app.t('americanLife.readAloud.play', { text }));
}

export const americanLifeStates: ScreenState[] = [
  { name: 'life-topics', scenario: 'americanLife', reach: openTopics },
  {
    name: 'life-topics-end',
    scenario: 'americanLife',
    async reach(app) {
      await openTopics(app);
      await app.page.getByRole('button').last().scrollIntoViewIfNeeded();
    },
  },
  { name: 'life-lesson-reading', scenario: 'americanLife', reach: playFirstSection },
  { name: 'life-lesson-muted', scenario: 'americanLifeMissingAudio', reach: playFirstSection },
  {
    name: 'life-lesson-checklist',
    scenario: 'americanLife',
    async reach(app) {
      await openLesson(app);
      await app.page.getByRole('checkbox').first().click();
      await app.page.getByRole('checkbox').last().click();
    },
  },
  {
    name: 'life-lesson-phrases',
    scenario: 'americanLife',
    async reach(app) {
      await openLesson(app);
      const item = app.catalog.getItem(getElement(getFirstTopic(app).phraseItemIds, 2));
      await app.pressControl(app.t('common.audio.play', { text: item.en }));
    },
  },
  { name: 'life-check', scenario: 'americanLife', reach: startCheck },
  {
    name: 'life-check-wrong',
    scenario: 'americanLife',
    async reach(app) {
      await startCheck(app);
      await answerCheckQuestion(app, 0, false);
    },
  },
  { name: 'life-result', scenario: 'americanLife', reach: (app) => completeCheck(app, 3) },
  { name: 'life-result-perfect', scenario: 'americanLife', reach: (app) => completeCheck(app, 5) },
];
