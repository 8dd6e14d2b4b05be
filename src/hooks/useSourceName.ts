import { useTranslation } from 'react-i18next';

import { getLocalized } from '../domain/language';
import type { StudySource } from '../domain/studySource';
import { useLanguages } from './useLanguages';
import { useRuntime } from './useRuntime';

export function useSourceName(source: StudySource): string {
  const { t } = useTranslation();
  const { catalog } = useRuntime();
  const { base } = useLanguages();

  switch (source.type) {
    case 'category':
      return getLocalized(catalog.getCategory(source.categoryId), 'name', base);
    case 'situation':
      return getLocalized(catalog.getSituation(source.situationId), 'title', base);
    default:
      return t(`common.sources.${source.type}`);
  }
}
