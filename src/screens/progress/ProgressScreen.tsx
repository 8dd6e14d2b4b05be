import { type ReactElement, useDeferredValue } from 'react';
import { useTranslation } from 'react-i18next';

import { ScreenLayout } from '../../components/ScreenLayout';
import { ScreenTitle } from '../../components/ScreenTitle';
import { GoalCalendar } from './components/GoalCalendar';
import { LongestStreak } from './components/LongestStreak';
import { RankLadder } from './components/RankLadder';
import { RecentSessions } from './components/RecentSessions';
import { Statistics } from './components/Statistics';

export function ProgressScreen(): ReactElement {
  const { t } = useTranslation();
  // False in the first render only, so that the tab paints before the long sections mount.
  const showsSections = useDeferredValue(true, false);

  return (
    <ScreenLayout isTab contentClassName="gap-5 pt-4">
      <ScreenTitle title={t('common.tabs.progress')} />
      <Statistics />
      {showsSections && (
        <>
          <GoalCalendar />
          <LongestStreak />
          <RankLadder />
          <RecentSessions />
        </>
      )}
    </ScreenLayout>
  );
}
