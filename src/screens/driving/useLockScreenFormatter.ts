import { useTranslation } from 'react-i18next';

import { LAST_DRIVING_ROUND } from '../../domain/drivingPlanner';
import { getLocalized } from '../../domain/language';
import { useLanguages } from '../../hooks/useLanguages';
import { useRuntime } from '../../hooks/useRuntime';
import type { DrivingOptions } from '../../playback/drivingRunner';

/** `listName` names the lessons that have no category. */
export function useLockScreenFormatter(listName: string): DrivingOptions['formatLockScreenText'] {
  const { t } = useTranslation();
  const { catalog } = useRuntime();
  const { base } = useLanguages();

  return ({ categoryId, lessonNumber, lessonCount, round }) => {
    const roundPosition = t('driving.roundPosition', { round, total: LAST_DRIVING_ROUND });
    const source =
      categoryId === null ? listName : getLocalized(catalog.getCategory(categoryId), 'name', base);
    return {
      title: `${roundPosition} · ${t(`driving.rounds.round${round}.title`)}`,
      subtitle:
        lessonCount === 1
          ? source
          : t('driving.lessonPosition', { source, number: lessonNumber, total: lessonCount }),
    };
  };
}
