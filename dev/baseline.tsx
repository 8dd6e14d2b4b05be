/** The benchmark's baseline: the app's runtime, providers and navigators around empty screens. */
import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { createStaticNavigation, StackActions, useNavigation } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';

import { AppProviders } from '../src/AppProviders';
import { ActionButton } from '../src/components/ActionButton';
import { TabBar } from '../src/navigation/TabBar';
import { renderPreview } from './renderPreview';

function EmptyTab(): ReactElement {
  const navigation = useNavigation();
  return (
    <ActionButton label="Open" onPress={() => navigation.dispatch(StackActions.push('Empty'))} />
  );
}

function EmptyScreen(): ReactElement {
  return <ActionButton label="Back" onPress={useNavigation().goBack} />;
}

const screenOptions = { headerShown: false };

const tabNavigator = createBottomTabNavigator({
  tabBar: (props) => <TabBar {...props} />,
  screenOptions,
  screens: { Home: EmptyTab },
});

const Navigation = createStaticNavigation(
  createNativeStackNavigator({
    screenOptions,
    screens: { Tabs: tabNavigator, Empty: EmptyScreen },
  }),
);

renderPreview((runtime) => (
  <AppProviders runtime={runtime}>
    <Navigation />
  </AppProviders>
));
