import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import ChartNoAxesColumn from 'lucide-react-native/icons/chart-no-axes-column';
import Gamepad2 from 'lucide-react-native/icons/gamepad-2';
import House from 'lucide-react-native/icons/house';
import LayoutList from 'lucide-react-native/icons/layout-list';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, View, type ViewProps } from 'react-native';

import { BasePressable } from '../components/BasePressable';
import { ThemedIcon } from '../components/ThemedIcon';
import { ThemedText } from '../components/ThemedText';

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

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View
      {...TAB_LIST_PROPS}
      className="flex-row border-t border-outline bg-screen-background"
      style={{ paddingBottom: insets.bottom }}
    >
      {TABS.map(({ routeName, labelKey, icon }) => {
        const isSelected = state.routeNames[state.index] === routeName;
        const color = isSelected ? 'primary' : 'foregroundMuted';
        return (
          <BasePressable
            key={routeName}
            role="tab"
            aria-selected={isSelected}
            onPress={() => navigation.navigate(routeName)}
            className="min-h-14 flex-1 items-center justify-center gap-0.5"
          >
            <ThemedIcon icon={icon} color={color} size={24} />
            <ThemedText variant="compact" color={color} numberOfLines={1}>
              {t(labelKey)}
            </ThemedText>
          </BasePressable>
        );
      })}
    </View>
  );
}
