import { useTranslation } from 'react-i18next';

import { getElement } from '../../domain/arrays';
import { addDays, type LocalDate, toUtcDate } from '../../domain/dates';
import { useProgress } from '../../hooks/useProgress';

/** Formats from the strings, because `Intl.DateTimeFormat` is slow on Hermes. */
export function useDateFormatter(): (date: LocalDate) => string {
  const { t } = useTranslation();
  const today = useProgress((state) => state.today);
  const yesterday = addDays(today, -1);
  const currentYear = toUtcDate(today).getUTCFullYear();
  const monthNames = t('progress.months', { returnObjects: true });

  return (date) => {
    if (date === today) {
      return t('progress.dates.today');
    }
    if (date === yesterday) {
      return t('progress.dates.yesterday');
    }
    const utcDate = toUtcDate(date);
    const year = utcDate.getUTCFullYear();
    return t(year === currentYear ? 'progress.dates.monthAndDay' : 'progress.dates.withYear', {
      year,
      month: getElement(monthNames, utcDate.getUTCMonth()),
      day: utcDate.getUTCDate(),
    });
  };
}
