import { findDuplicates } from '../../test/findDuplicates';
import { getElement } from '../domain/arrays';
import type { Episode, EpisodeNode, EpisodeReply } from '../domain/content';
import { getLocalized, LANGUAGES } from '../domain/language';
import { bundledContent } from './bundledContent';
import { createCatalog } from './catalog';

const { episodes } = createCatalog(bundledContent);

function listNextNodeIds(node: EpisodeNode): string[] {
  return [...new Set(node.replies.flatMap((reply) => reply.nextNodeId ?? []))];
}

/** Returns the nodes that one or more replies lead to from `startNode`. */
function findDescendants(episode: Episode, startNode: EpisodeNode): EpisodeNode[] {
  const descendantIds = new Set(listNextNodeIds(startNode));
  // Iterating a Set also visits the values added during the iteration.
  for (const nodeId of descendantIds) {
    const nextNodeIds = episode.nodes.filter((node) => node.id === nodeId).flatMap(listNextNodeIds);
    nextNodeIds.forEach((nextNodeId) => descendantIds.add(nextNodeId));
  }
  return episode.nodes.filter((node) => descendantIds.has(node.id));
}

describe.each(episodes)('$id', (episode) => {
  const { nodes } = episode;
  const nodeIds = nodes.map((node) => node.id);

  it('uses each node id once', () => {
    expect(findDuplicates(nodeIds)).toEqual([]);
  });

  it('refers only to nodes that exist', () => {
    expect(nodes.flatMap(listNextNodeIds).filter((id) => !nodeIds.includes(id))).toEqual([]);
  });

  it('reaches every other node from the first', () => {
    const reachableNodes = findDescendants(episode, getElement(nodes, 0));

    expect(reachableNodes.map((node) => node.id)).toEqual(nodeIds.slice(1));
  });

  it('has no cycle, so every path ends', () => {
    expect(nodes.filter((node) => findDescendants(episode, node).includes(node))).toEqual([]);
  });

  it('has a correct reply in every node', () => {
    expect(nodes.filter((node) => !node.replies.some((reply) => reply.correct))).toEqual([]);
  });

  it('branches at least twice', () => {
    const branchNodes = nodes.filter((node) => listNextNodeIds(node).length > 1);

    expect(branchNodes.length).toBeGreaterThanOrEqual(2);
  });

  it.each(LANGUAGES)('has distinct %s replies in every node', (language) => {
    const duplicateTexts = nodes.flatMap(({ replies }) =>
      findDuplicates(replies.map((reply) => getLocalized(reply, 'text', language))),
    );

    expect(duplicateTexts).toEqual([]);
  });

  it('names neither language, so that it serves both directions', () => {
    expect(JSON.stringify(episode)).not.toMatch(/English|Spanish|inglés|español/i);
  });
});

describe('across episodes, a correct reply', () => {
  const nodes = episodes
    .flatMap((episode) => episode.nodes)
    .filter((node) => node.replies.some((reply) => !reply.correct));
  const MAX_SUCCESS_RATE = 0.7;

  function calculateSuccessRate(pickReply: (node: EpisodeNode) => EpisodeReply | undefined) {
    return nodes.filter((node) => pickReply(node)?.correct).length / nodes.length;
  }

  it.each([0, 1, 2])('is not recognizable by being at index %d', (replyIndex) => {
    expect(calculateSuccessRate((node) => node.replies[replyIndex])).toBeLessThan(MAX_SUCCESS_RATE);
  });

  it.each(LANGUAGES)('is not recognizable by having the longest %s text', (language) => {
    const getLength = (reply: EpisodeReply) => getLocalized(reply, 'text', language).length;

    const successRate = calculateSuccessRate(({ replies }) =>
      replies.reduce((longest, reply) => (getLength(reply) > getLength(longest) ? reply : longest)),
    );

    expect(successRate).toBeLessThan(MAX_SUCCESS_RATE);
  });
});
