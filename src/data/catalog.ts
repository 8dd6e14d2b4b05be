import {
  type Announcement,
  type BilingualAudio,
  type BodyRegion,
  type Category,
  type Dialogue,
  type Episode,
  getBilingualAudio,
  getClipFile,
  type Item,
  type LifeTopic,
  type PainContent,
  type PainSentence,
  type Situation,
} from '../domain/content';
import type {
  AnnouncementSource,
  DialogueSource,
  EpisodeSource,
  ItemSource,
  LifeTopicSource,
  PainSource,
  SituationSource,
} from '../domain/contentSources';
import { listBodyRegions, listPainSentences } from '../domain/painReport';

export interface ContentSources {
  categories: Category[];
  itemsByCategory: Record<string, ItemSource[]>;
  dialoguesByCategory: Record<string, DialogueSource[]>;
  episodes: EpisodeSource[];
  lifeTopics: LifeTopicSource[];
  situations: SituationSource[];
  announcements: AnnouncementSource[];
  pain: PainSource;
}

/** The content, in teaching order. Each `get` method throws for an unknown id. */
export interface Catalog {
  categories: readonly Category[];
  items: readonly Item[];
  dialogues: readonly Dialogue[];
  episodes: readonly Episode[];
  lifeTopics: readonly LifeTopic[];
  situations: readonly Situation[];
  announcements: readonly Announcement[];
  pain: PainContent;
  getCategory(categoryId: string): Category;
  getCategoryItems(categoryId: string): readonly Item[];
  getItem(itemId: string): Item;
  getEpisode(episodeId: string): Episode;
  getLifeTopic(topicId: string): LifeTopic;
  getSituation(situationId: string): Situation;
  getAnnouncement(announcementId: string): Announcement;
  getBodyRegion(regionId: string): BodyRegion;
  getPainSentence(sentenceId: string): PainSentence;
}

function createLookup<Entry extends { id: string }>(
  parameterName: string,
  entries: readonly Entry[],
): (id: string) => Entry {
  const entriesById = new Map(entries.map((entry) => [entry.id, entry]));
  return (id) => {
    const entry = entriesById.get(id);
    if (entry === undefined) {
      throw new RangeError(`${parameterName} "${id}" is not in the catalog`);
    }
    return entry;
  };
}

function createItem(source: ItemSource, categoryId: string): Item {
  return { ...source, categoryId, ...getBilingualAudio(source.id) };
}

function createDialogue(source: DialogueSource, categoryId: string): Dialogue {
  const lines = source.lines.map((line, index) => ({
    ...line,
    ...getBilingualAudio(`${source.id}_${index + 1}`),
  }));
  return { ...source, categoryId, lines };
}

function createEpisode(source: EpisodeSource): Episode {
  const nodes = source.nodes.map((node) => {
    const clipId = `${source.id}_${node.id}`;
    const replies = node.replies.map((reply, index) =>
      reply.correct ? { ...reply, ...getBilingualAudio(`${clipId}_reply_${index + 1}`) } : reply,
    );
    return { ...node, ...getBilingualAudio(clipId), replies };
  });
  return { ...source, nodes };
}

function createLifeTopic(source: LifeTopicSource): LifeTopic {
  const sections = source.sections.map((section) => ({
    ...section,
    audioEs: getClipFile('es', `${source.id}_${section.id}`),
  }));
  return { ...source, sections };
}

function addAudio<Source extends { id: string }>(source: Source): Source & BilingualAudio {
  return { ...source, ...getBilingualAudio(source.id) };
}

function createPainContent(source: PainSource): PainContent {
  return {
    warning: addAudio(source.warning),
    emergencies: source.emergencies.map(addAudio),
    regionGroups: source.regionGroups.map((group) => ({
      ...group,
      regions: group.regions.map((region) => ({
        ...region,
        complaints: region.complaints.map(addAudio),
      })),
    })),
    questions: source.questions.map((question) => ({
      ...question,
      answers: question.answers.map(addAudio),
    })),
  };
}

export function createCatalog(sources: ContentSources): Catalog {
  const { categories, situations } = sources;
  const itemGroups = categories.map(({ id }) => ({
    id,
    items: (sources.itemsByCategory[id] ?? []).map((item) => createItem(item, id)),
  }));
  const items = itemGroups.flatMap((group) => group.items);
  const dialogues = categories.flatMap(({ id }) =>
    (sources.dialoguesByCategory[id] ?? []).map((dialogue) => createDialogue(dialogue, id)),
  );
  const episodes = sources.episodes.map(createEpisode);
  const lifeTopics = sources.lifeTopics.map(createLifeTopic);
  const announcements = sources.announcements.map(addAudio);
  const pain = createPainContent(sources.pain);
  const getItemGroup = createLookup('categoryId', itemGroups);

  return {
    categories,
    items,
    dialogues,
    episodes,
    lifeTopics,
    situations,
    announcements,
    pain,
    getCategory: createLookup('categoryId', categories),
    getCategoryItems: (categoryId) => getItemGroup(categoryId).items,
    getItem: createLookup('itemId', items),
    getEpisode: createLookup('episodeId', episodes),
    getLifeTopic: createLookup('topicId', lifeTopics),
    getSituation: createLookup('situationId', situations),
    getAnnouncement: createLookup('announcementId', announcements),
    getBodyRegion: createLookup('regionId', listBodyRegions(pain)),
    getPainSentence: createLookup('sentenceId', listPainSentences(pain)),
  };
}
