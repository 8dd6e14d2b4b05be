import { useNavigation } from '@react-navigation/native';
import Play from 'lucide-react-native/icons/play';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { HeroButton } from '../../../components/HeroButton';
import { ThemedIcon } from '../../../components/ThemedIcon';
import type { Item } from '../../../domain/content';
import { getLocalized } from '../../../domain/language';
import { getItemProgress, isSeen, type ProgressByCategory } from '../../../domain/mastery';
import { isAskable } from '../../../domain/questions';
import { useCurrentCategory } from '../../../hooks/useCurrentCategory';
import { useLanguages } from '../../../hooks/useLanguages';
import { useProgress } from '../../../hooks/useProgress';
import { useRuntime } from '../../../hooks/useRuntime';

function getSessionKind(
  categoryItems: readonly Item[],
  progressByCategory: ProgressByCategory,
): 'first' | 'review' | 'reviewOnly' {
  const hasSeenItem = Object.values(progressByCategory).some((categoryProgress) =>
    Object.values(categoryProgress).some(isSeen),
  );
  if (!hasSeenItem) {
    return 'first';
  }
  const hasNewItems = categoryItems.some(
    (item) => !isSeen(getItemProgress(progressByCategory, item)) && isAskable(item),
  );
  return hasNewItems ? 'review' : 'reviewOnly';
}

export function TrainingButton(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { base } = useLanguages();
  const category = useCurrentCategory();
  const categoryItems = useRuntime().catalog.getCategoryItems(category.id);
  const itemProgress = useProgress((state) => state.itemProgress);
  const sessionKind = getSessionKind(categoryItems, itemProgress);

  return (
    <HeroButton
      title={t('home.training.title')}
      subtitle={t(`home.training.${sessionKind}`, {
        category: getLocalized(category, 'name', base),
      })}
      icon={
        <View className="pl-0.5">
          <ThemedIcon icon={Play} color="primary" fill="primary" size={18} />
        </View>
      }
      onPress={() => navigation.navigate('Training', { source: { type: 'review' } })}
    />
  );
}
