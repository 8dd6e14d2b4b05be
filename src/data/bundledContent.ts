import type { SituationSource } from '../domain/contentSources';
import announcements from './announcements.json';
import type { ContentSources } from './catalog';
import categories from './categories.json';
import { dialoguesByCategory } from './dialogues';
import { episodes } from './episodes';
import { itemsByCategory } from './items';
import { lifeTopics } from './lifeTopics';
import pain from './pain.json';
import situations from './situations.json';

export const bundledContent: ContentSources = {
  categories,
  itemsByCategory,
  dialoguesByCategory,
  episodes,
  lifeTopics,
  // TypeScript widens `speaker` in JSON to `string`; the content tests check its values.
  situations: situations as SituationSource[],
  announcements,
  pain,
};
