import Star from 'lucide-react-native/icons/star';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Item } from '../domain/content';
import { getItemProgress } from '../domain/mastery';
import { useLanguages } from '../hooks/useLanguages';
import { useProgress } from '../hooks/useProgress';
import { useRuntime } from '../hooks/useRuntime';
import { IconButton } from './IconButton';

export function StarButton({ item }: { item: Item }): ReactElement {
  const { t } = useTranslation();
  const { actions } = useRuntime().progress;
  const { base } = useLanguages();
  const isStarred = useProgress((state) => getItemProgress(state.itemProgress, item).starred);
  return (
    <IconButton
      icon={Star}
      label={t(isStarred ? 'common.item.unstar' : 'common.item.star', { text: item[base] })}
      color={isStarred ? 'onRewardContainer' : 'foregroundMuted'}
      fill={isStarred ? 'reward' : undefined}
      onPress={() => actions.toggleStar(item)}
    />
  );
}
