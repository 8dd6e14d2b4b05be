import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import ChartNoAxesColumn from 'lucide-react-native/icons/chart-no-axes-column';
import Gamepad2 from 'lucide-react-native/icons/gamepad-2';
import House from 'lucide-react-native/icons/house';
import LayoutList from 'lucide-react-native/icons/layout-list';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, View, type ViewProps } from 'react-native';

import { BasePressable } from '../components/BasePressable';
import { ThemedIcon } from '../components/ThemedIcon';
import { ThemedText } from '../components/ThemedText';
import { usePendingNavigation } from '../hooks/usePendingNavigation';

const TABS = [
  { routeName: 'Home', labelKey: 'common.tabs.home', icon: House },
  { routeName: 'Categories', labelKey: 'common.tabs.categories', icon: LayoutList },
  { routeName: 'Games', labelKey: 'common.tabs.games', icon: Gamepad2 },
  { routeName: 'Progress', labelKey: 'common.tabs.progress', icon: ChartNoAxesColumn },
] as const;

/** iOS maps `tablist` and `tab` to no trait. VoiceOver needs `tabbar` on the tabs' native parent. */
const TAB_LIST_PROPS = Platform.select<ViewProps>({
  ios: { accessibilityRole: 'tabbar', collapsable: false },
  default: { role: 'tablist' },
});

interface TabButtonProps {
  tab: (typeof TABS)[number];
  isSelected: boolean;
  navigation: BottomTabBarProps['navigation'];
}

const TabButton = memo(function TabButton({
  tab,
  isSelected,
  navigation,
}: TabButtonProps): ReactElement {
  const { t } = useTranslation();
  const [isPending, selectTab] = usePendingNavigation(() => navigation.navigate(tab.routeName));
  const color = isSelected || isPending ? 'primary' : 'foregroundMuted';
  return (
    <BasePressable
      role="tab"
      aria-selected={isSelected}
      onPress={selectTab}
      className="min-h-14 flex-1 items-center justify-center gap-0.5"
    >
      <ThemedIcon icon={tab.icon} color={color} size={24} />
      <ThemedText variant="compact" color={color} numberOfLines={1}>
        {t(tab.labelKey)}
      </ThemedText>
    </BasePressable>
  );
});

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  return (
    <View
      {...TAB_LIST_PROPS}
      className="flex-row border-t border-outline bg-screen-background"
      style={{ paddingBottom: insets.bottom }}
    >
      {TABS.map((tab) => (
        <TabButton
          key={tab.routeName}
          tab={tab}
          isSelected={tab.routeName === state.routeNames[state.index]}
          navigation={navigation}
        />
      ))}
    </View>
  );
}
