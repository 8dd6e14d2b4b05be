import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';

import { HomeScreen } from '../screens/home/HomeScreen';
import { browseTabs } from './browseRoutes';
import { gamesTabs } from './gamesRoutes';
import { settingsTabs } from './settingsRoutes';
import { TabBar } from './TabBar';

export const tabNavigator = createBottomTabNavigator({
  tabBar: (props) => <TabBar {...props} />,
  screenOptions: { headerShown: false },
  screens: { Home: HomeScreen, ...browseTabs, ...gamesTabs, ...settingsTabs },
});
