import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';

import { CategoriesScreen } from '../screens/categories/CategoriesScreen';
import { GamesScreen } from '../screens/games/GamesScreen';
import { HomeScreen } from '../screens/home/HomeScreen';
import { ProgressScreen } from '../screens/progress/ProgressScreen';
import { TabBar } from './TabBar';

export const tabNavigator = createBottomTabNavigator({
  tabBar: (props) => <TabBar {...props} />,
  screenOptions: { headerShown: false },
  screens: {
    Home: HomeScreen,
    Categories: CategoriesScreen,
    Games: GamesScreen,
    Progress: ProgressScreen,
  },
});
