import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { STUDY_LIST_ICONS, type StudyListType } from '../studyLists';
import { useStudyListItems } from '../useStudyListItems';
import { Chip } from './Chip';

export function StudyListChip({ listType }: { listType: StudyListType }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const itemCount = useStudyListItems(listType).length;
  return (
    <Chip
      icon={STUDY_LIST_ICONS[listType]}
      label={`${t(`common.sources.${listType}`)} · ${itemCount}`}
      onPress={() => navigation.navigate('StudyList', { listType })}
    />
  );
}
