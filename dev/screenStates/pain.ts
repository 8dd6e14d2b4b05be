import { getElement } from '../../src/domain/arrays';
import type { PainOption } from '../../src/domain/content';
import { getLocalized } from '../../src/domain/language';
import type { AppDriver, ScreenState } from './AppDriver';
import { openQuickPhrases } from './quickPhrases';

export async function openPain(app: AppDriver): Promise<void> {
  await openQuickPhrases(app);
  await app.pressControl(app.t('pain.title'));
}

export async function selectRegion(app: AppDriver, regionId: string): Promise<void> {
  const region = app.catalog.getBodyRegion(regionId);
  await app.pressControl(getLocalized(region, 'name', app.base), 'radio');
}

async function selectAnswers(app: AppDriver, answerIds: readonly string[]): Promise<void> {
  for (const { answers, allowsMultiple } of app.catalog.pain.questions) {
    for (const answer of answers.filter(({ id }) => answerIds.includes(id))) {
      const label = getLocalized(answer, 'label', app.base);
      await app.pressControl(label, allowsMultiple ? 'checkbox' : 'radio');
    }
  }
}

async function selectFirstComplaint(
  app: AppDriver,
  complaints: readonly PainOption[],
): Promise<void> {
  await app.pressControl(getLocalized(getElement(complaints, 0), 'label', app.base));
}

async function selectView(app: AppDriver, view: 'back' | 'list'): Promise<void> {
  await openPain(app);
  await app.pressControl(app.t(`pain.views.${view}`), 'radio');
}

async function openElbowSheet(app: AppDriver): Promise<void> {
  await openPain(app);
  await selectRegion(app, 'right_elbow');
}

async function reachPainDetails(app: AppDriver): Promise<void> {
  await openElbowSheet(app);
  await selectFirstComplaint(app, app.catalog.getBodyRegion('right_elbow').complaints);
}

async function answerQuestions(app: AppDriver): Promise<void> {
  await reachPainDetails(app);
  await selectAnswers(app, [
    'pain_kind_sharp',
    'pain_intensity_6',
    'pain_trigger_throwing',
    'pain_onset_yesterday',
  ]);
}

async function reachPainReport(app: AppDriver): Promise<void> {
  await answerQuestions(app);
  await app.pressControl(app.t('pain.sayInEnglish'));
}

async function openEmergencySheet(app: AppDriver): Promise<void> {
  await openPain(app);
  await app.pressControl(app.t('pain.emergency.title'));
}

export const painStates: ScreenState[] = [
  { name: 'pain-front', scenario: 'regular', reach: openPain },
  { name: 'pain-back', scenario: 'regular', reach: (app) => selectView(app, 'back') },
  { name: 'pain-list', scenario: 'regular', reach: (app) => selectView(app, 'list') },
  { name: 'pain-location', scenario: 'regular', reach: openElbowSheet },
  { name: 'pain-details', scenario: 'regular', reach: reachPainDetails },
  { name: 'pain-details-answered', scenario: 'regular', reach: answerQuestions },
  {
    name: 'pain-details-urgent',
    scenario: 'regular',
    async reach(app) {
      await openPain(app);
      await selectRegion(app, 'chest');
    },
  },
  { name: 'pain-report', scenario: 'regular', reach: reachPainReport },
  { name: 'pain-report-muted', scenario: 'missingAudio', reach: reachPainReport },
  { name: 'pain-emergency', scenario: 'regular', reach: openEmergencySheet },
  {
    name: 'pain-emergency-report',
    scenario: 'regular',
    async reach(app) {
      await openEmergencySheet(app);
      await selectFirstComplaint(app, app.catalog.pain.emergencies);
    },
  },
];
