import { SESSION_ITEM_COUNT } from '../../src/domain/selection';
import type { AppDriver, ScreenState } from './AppDriver';

export async function startTraining(app: AppDriver): Promise<void> {
  await app.pressControl(app.t('home.training.title'));
}

export async function finishCards(app: AppDriver): Promise<void> {
  for (let index = 0; index < SESSION_ITEM_COUNT; index += 1) {
    await app.pressControl(app.t('training.flip'));
    await app.pressControl(app.t('training.next'));
  }
}

async function showAllLines(app: AppDriver): Promise<void> {
  const nextLineButton = app.getControl(app.t('training.nextLine'));
  do {
    await nextLineButton.click();
  } while (await nextLineButton.isVisible());
}

export async function reachQuiz(app: AppDriver): Promise<void> {
  await startTraining(app);
  await finishCards(app);
  await showAllLines(app);
  await app.pressControl(app.t('training.startQuiz'));
}

export async function completeTraining(app: AppDriver, correctCount: number): Promise<void> {
  await reachQuiz(app);
  for (let index = 0; index < SESSION_ITEM_COUNT; index += 1) {
    await (await app.findOption(index < correctCount)).click();
    await app.pressControl(app.t('common.continue'));
  }
}

async function flipFirstCard(app: AppDriver): Promise<void> {
  await startTraining(app);
  await app.pressControl(app.t('training.flip'));
}

async function answerFirstQuestion(app: AppDriver, isCorrect: boolean): Promise<void> {
  await reachQuiz(app);
  await (await app.findOption(isCorrect)).click();
}

export const trainingStates: ScreenState[] = [
  { name: 'training-card-front', scenario: 'regular', reach: startTraining },
  { name: 'training-card-back', scenario: 'regular', reach: flipFirstCard },
  { name: 'training-card-muted', scenario: 'missingAudio', reach: flipFirstCard },
  {
    name: 'training-leave',
    scenario: 'regular',
    async reach(app) {
      await startTraining(app);
      await app.pressControl(app.t('common.close'));
    },
  },
  {
    name: 'training-dialogue',
    scenario: 'regular',
    async reach(app) {
      await startTraining(app);
      await finishCards(app);
      await showAllLines(app);
    },
  },
  {
    name: 'training-quiz-correct',
    scenario: 'regular',
    reach: (app) => answerFirstQuestion(app, true),
  },
  {
    name: 'training-quiz-wrong',
    scenario: 'regular',
    reach: (app) => answerFirstQuestion(app, false),
  },
  { name: 'training-summary', scenario: 'newProfile', reach: (app) => completeTraining(app, 6) },
  {
    name: 'training-promotion',
    scenario: 'nearPromotion',
    reach: (app) => completeTraining(app, 7),
  },
];
