import { getElement } from '../../src/domain/arrays';
import type { EpisodeReply } from '../../src/domain/content';
import { getLocalized } from '../../src/domain/language';
import { type EpisodeStep, listEpisodeSteps } from '../episodePath';
import type { AppDriver, ScreenState } from './AppDriver';

export async function openEpisodes(app: AppDriver): Promise<void> {
  await app.pressControl(app.t('common.tabs.games'), 'tab');
  await app.pressControl(app.t('games.conversation.name'));
}

/** Opens the episode from Home, and returns the steps that lead to its end. */
export async function startEpisode(app: AppDriver, number: number): Promise<EpisodeStep[]> {
  const episode = getElement(app.catalog.episodes, number - 1);
  const title = getLocalized(episode, 'title', app.base);
  await openEpisodes(app);
  await app.pressControl(app.t('conversation.episodeTitle', { number, title }));
  return listEpisodeSteps(episode);
}

export async function pickReply(app: AppDriver, reply: EpisodeReply): Promise<void> {
  const name = getLocalized(reply, 'text', app.target);
  await app.page.getByRole('button', { name, exact: true }).click();
}

/** Makes one mistake in each of the first `mistakeCount` turns. */
async function reachEnd(app: AppDriver, number: number, mistakeCount: number): Promise<void> {
  const steps = await startEpisode(app, number);
  for (const [index, { correctReply, wrongReply }] of steps.entries()) {
    if (index < mistakeCount && wrongReply) {
      await pickReply(app, wrongReply);
    }
    await pickReply(app, correctReply);
  }
  await app.getControl(app.t('conversation.finish')).waitFor();
}

export async function completeEpisode(
  app: AppDriver,
  number: number,
  mistakeCount: number,
): Promise<void> {
  await reachEnd(app, number, mistakeCount);
  await app.pressControl(app.t('conversation.finish'));
}

async function startFirstEpisode(app: AppDriver): Promise<void> {
  await startEpisode(app, 1);
}

export const conversationStates: ScreenState[] = [
  { name: 'conversation-episodes-new', scenario: 'newProfile', reach: openEpisodes },
  { name: 'conversation-episodes', scenario: 'regular', reach: openEpisodes },
  { name: 'conversation-episodes-finished', scenario: 'tenYears', reach: openEpisodes },
  { name: 'conversation-chat', scenario: 'newProfile', reach: startFirstEpisode },
  { name: 'conversation-chat-muted', scenario: 'missingAudio', reach: startFirstEpisode },
  {
    name: 'conversation-correction',
    scenario: 'newProfile',
    async reach(app) {
      const steps = await startEpisode(app, 1);
      const { wrongReply } = getElement(steps, 1);
      await pickReply(app, getElement(steps, 0).correctReply);
      if (wrongReply) {
        await pickReply(app, wrongReply);
      }
    },
  },
  { name: 'conversation-end', scenario: 'newProfile', reach: (app) => reachEnd(app, 1, 0) },
  {
    name: 'conversation-result',
    scenario: 'newProfile',
    reach: (app) => completeEpisode(app, 1, 2),
  },
  {
    name: 'conversation-result-best',
    scenario: 'regular',
    reach: (app) => completeEpisode(app, 2, 0),
  },
  {
    name: 'conversation-result-season',
    scenario: 'tenYears',
    reach: (app) => completeEpisode(app, 6, 1),
  },
];
