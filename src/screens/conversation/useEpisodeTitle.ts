import { useTranslation } from 'react-i18next';

import type { Episode } from '../../domain/content';
import { getLocalized } from '../../domain/language';
import { useLanguages } from '../../hooks/useLanguages';

/** Returns the title with its number: "Episode 1 · First Day". */
export function useEpisodeTitle(episode: Episode): string {
  const { t } = useTranslation();
  const { base } = useLanguages();
  const title = getLocalized(episode, 'title', base);
  return t('conversation.episodeTitle', { number: episode.order, title });
}
