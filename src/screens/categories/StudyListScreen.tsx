import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../components/EmptyState';
import { ScreenHeader } from '../../components/ScreenHeader';
import { ScreenLayout } from '../../components/ScreenLayout';
import { ScreenTitle } from '../../components/ScreenTitle';
import { ThemedText } from '../../components/ThemedText';
import { SESSION_ITEM_COUNT } from '../../domain/selection';
import { BrowseCategoriesButton } from './components/BrowseCategoriesButton';
import { SourceLayout } from './components/SourceLayout';
import { STUDY_LIST_ICONS, type StudyListType } from './studyLists';
import { useStudyList } from './useStudyList';

/** The Starred list or the Missed list. */
export function StudyListScreen({
  route,
}: StaticScreenProps<{ listType: StudyListType }>): ReactElement {
  const { t } = useTranslation();
  const { listType } = route.params;
  const { displayedItems, itemCount } = useStudyList(listType);
  const title = t(`common.sources.${listType}`);

  if (displayedItems.length === 0) {
    return (
      <ScreenLayout header={<ScreenHeader />}>
        <ScreenTitle title={title} />
        <EmptyState
          icon={STUDY_LIST_ICONS[listType]}
          title={t(`browse.lists.${listType}.emptyTitle`)}
          message={t(`browse.lists.${listType}.emptyMessage`)}
        >
          <BrowseCategoriesButton />
        </EmptyState>
      </ScreenLayout>
    );
  }
  return (
    <SourceLayout
      source={{ type: listType }}
      items={displayedItems}
      practiceLabel={t(`browse.lists.${listType}.practice`)}
      isPracticeDisabled={itemCount === 0}
      heading={
        <>
          <ScreenTitle title={title} subtitle={t('browse.lists.itemCount', { count: itemCount })} />
          {/* It depends on the rows, so that removing a star does not move them under the finger. */}
          {displayedItems.length < SESSION_ITEM_COUNT && (
            <ThemedText variant="detail" color="foregroundMuted">
              {t('browse.lists.fillNotice', { size: SESSION_ITEM_COUNT })}
            </ThemedText>
          )}
        </>
      }
    />
  );
}
