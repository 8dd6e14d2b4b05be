import type { ReactElement } from 'react';
import { View } from 'react-native';

import { RankProgressRow } from '../../components/RankProgressRow';
import { ScreenLayout } from '../../components/ScreenLayout';
import { DailyGoal } from './components/DailyGoal';
import { DailyPhraseCard } from './components/DailyPhraseCard';
import { HomeHeader } from './components/HomeHeader';
import { HomeMenu } from './components/HomeMenu';
import { TrainingButton } from './components/TrainingButton';

export function HomeScreen(): ReactElement {
  return (
    <ScreenLayout isTab header={<HomeHeader />}>
      <View className="gap-5 pb-2 pt-1">
        <DailyGoal />
        <TrainingButton />
        <RankProgressRow />
      </View>
      <HomeMenu />
      <DailyPhraseCard />
    </ScreenLayout>
  );
}
