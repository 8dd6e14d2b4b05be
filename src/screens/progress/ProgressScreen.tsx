import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DeferredMount } from '../../components/DeferredMount';
import { ScreenLayout } from '../../components/ScreenLayout';
import { ScreenTitle } from '../../components/ScreenTitle';
import { GoalCalendar } from './components/GoalCalendar';
import { LongestStreak } from './components/LongestStreak';
import { RankLadder } from './components/RankLadder';
import { RecentSessions } from './components/RecentSessions';
import { Statistics } from './components/Statistics';

export function ProgressScreen(): ReactElement {
  const { t } = useTranslation();

  return (
    <ScreenLayout isTab contentClassName="gap-5 pt-4">
      <ScreenTitle title={t('common.tabs.progress')} />
      <DeferredMount>
        <Statistics />
        <GoalCalendar />
        <LongestStreak />
        <RankLadder />
        <RecentSessions />
      </DeferredMount>
    </ScreenLayout>
  );
}
