import type { DialogueSource } from '../../domain/contentSources';
import firstWords from './first_words.json';
import moundVisit from './mound_visit.json';
import pitching from './pitching.json';

// TypeScript widens the unions in JSON to `string`; the content tests check their values.
export const dialoguesByCategory = {
  first_words: firstWords,
  pitching,
  mound_visit: moundVisit,
} as Record<string, DialogueSource[]>;
