/** The benchmark's baseline: the app's runtime, providers and navigators around an empty screen. */
import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { createStaticNavigation } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';

import { AppProviders } from '../src/AppProviders';
import { ActionButton } from '../src/components/ActionButton';
import { TabBar } from '../src/navigation/TabBar';
import { renderPreview } from './renderPreview';

function EmptyScreen(): ReactElement {
  return <ActionButton label="Baseline" onPress={() => undefined} />;
}

const screenOptions = { headerShown: false };

const tabNavigator = createBottomTabNavigator({
  tabBar: (props) => <TabBar {...props} />,
  screenOptions,
  screens: { Home: EmptyScreen },
});

const Navigation = createStaticNavigation(
  createNativeStackNavigator({
    screenOptions,
    screens: { Tabs: tabNavigator },
  }),
);

renderPreview((runtime) => (
  <AppProviders runtime={runtime}>
    <Navigation />
  </AppProviders>
));
