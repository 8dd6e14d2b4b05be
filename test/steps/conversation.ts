import { listEpisodeSteps } from '../../dev/episodePath';
import type { Episode } from '../../src/domain/content';
import { ADVANCE_DELAY_MS } from '../../src/screens/conversation/useConversation';
import { advanceTime, pressButton, pressTab } from '../renderApp';

/** These steps operate the English interface. */

export function openEpisodes() {
  pressTab('Games');
  pressButton(/^Conversation/);
}

/** Answers every turn of the open episode, with one mistake in each of the first `mistakeCount`. */
export function answerEveryTurn(episode: Episode, mistakeCount = 0) {
  for (const [index, { correctReply, wrongReply }] of listEpisodeSteps(episode).entries()) {
    if (index < mistakeCount && wrongReply) {
      pressButton(wrongReply.textEs);
    }
    pressButton(correctReply.textEs);
    advanceTime(ADVANCE_DELAY_MS);
  }
}

export function finishEpisode(episode: Episode, mistakeCount = 0) {
  answerEveryTurn(episode, mistakeCount);
  pressButton('Finish the episode');
}
