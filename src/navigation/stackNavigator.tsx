import type { NavigatorScreenParams, StaticParamList } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';

import type { StudySource } from '../domain/studySource';
import { ItemViewScreen } from '../screens/itemView/ItemViewScreen';
import { TrainingScreen } from '../screens/training/TrainingScreen';
import { americanLifeScreens } from './americanLifeRoutes';
import { browseScreens } from './browseRoutes';
import { conversationScreens } from './conversationRoutes';
import { drivingScreens } from './drivingRoutes';
import { gamesScreens } from './gamesRoutes';
import { painScreens } from './painRoutes';
import { quickPhrasesScreens } from './quickPhrasesRoutes';
import { settingsScreens } from './settingsRoutes';
import { StackLayout } from './StackLayout';
import { tabNavigator } from './tabNavigator';

export const stackNavigator = createNativeStackNavigator({
  layout: ({ state, children }) => <StackLayout state={state}>{children}</StackLayout>,
  screenOptions: { headerShown: false },
  screens: {
    Tabs: tabNavigator,
    Training: TrainingScreen,
    ItemView: ItemViewScreen,
    ...drivingScreens,
    ...browseScreens,
    ...gamesScreens,
    ...conversationScreens,
    ...americanLifeScreens,
    ...settingsScreens,
    ...quickPhrasesScreens,
    ...painScreens,
  },
});

/** The routes that one feature opens in another. */
interface SharedParamList {
  Tabs: NavigatorScreenParams<Record<'Home' | 'Categories' | 'Games' | 'Progress', undefined>>;
  DrivingSetup: { source?: StudySource } | undefined;
  Listening: { source: StudySource };
  Search: undefined;
  Episodes: undefined;
  AmericanLife: undefined;
  Settings: undefined;
  QuickPhrases: undefined;
  Pain: undefined;
}

type FeatureParamList = Omit<StaticParamList<typeof stackNavigator>, keyof SharedParamList>;

export type StackParamList = FeatureParamList & SharedParamList;
