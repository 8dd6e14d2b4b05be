import type { EpisodeSource } from '../../domain/contentSources';

export const episodes: EpisodeSource[] = [];
