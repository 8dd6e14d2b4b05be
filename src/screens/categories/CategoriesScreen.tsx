import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { DeferredMount } from '../../components/DeferredMount';
import { MenuGroup } from '../../components/MenuGroup';
import { ScreenLayout } from '../../components/ScreenLayout';
import { ScreenTitle } from '../../components/ScreenTitle';
import { summarizeMastery } from '../../domain/mastery';
import { useProgress } from '../../hooks/useProgress';
import { useRuntime } from '../../hooks/useRuntime';
import { CategoryRow } from './components/CategoryRow';
import { SearchLink } from './components/SearchLink';
import { StudyListChip } from './components/StudyListChip';

export function CategoriesScreen(): ReactElement {
  const { t } = useTranslation();
  const { categories, getCategoryItems } = useRuntime().catalog;
  const itemProgress = useProgress((state) => state.itemProgress);

  return (
    <ScreenLayout isTab contentClassName="gap-3 pt-3">
      <ScreenTitle title={t('common.tabs.categories')} />
      <DeferredMount>
        <SearchLink />
        <View className="flex-row flex-wrap gap-2">
          <StudyListChip listType="starred" />
          <StudyListChip listType="missed" />
        </View>
        <MenuGroup>
          {categories.map((category) => (
            <CategoryRow
              key={category.id}
              category={category}
              {...summarizeMastery(getCategoryItems(category.id), itemProgress)}
            />
          ))}
        </MenuGroup>
      </DeferredMount>
    </ScreenLayout>
  );
}
