import type { Episode, EpisodeReply } from '../src/domain/content';

export interface EpisodeStep {
  correctReply: EpisodeReply;
  wrongReply: EpisodeReply | undefined;
}

/** Returns the steps of the path that always takes a node's first correct reply. */
export function listEpisodeSteps(episode: Episode, nodeId = episode.nodes[0]?.id): EpisodeStep[] {
  const replies = episode.nodes.find((node) => node.id === nodeId)?.replies ?? [];
  const correctReply = replies.find((reply) => reply.correct);
  if (correctReply === undefined) {
    throw new RangeError(`nodeId "${nodeId}" has no correct reply in episode "${episode.id}"`);
  }
  const step = { correctReply, wrongReply: replies.find((reply) => !reply.correct) };
  const { nextNodeId } = correctReply;
  return nextNodeId === null ? [step] : [step, ...listEpisodeSteps(episode, nextNodeId)];
}
