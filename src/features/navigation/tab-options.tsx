import type { BottomTabNavigationOptions } from 'expo-router/js-tabs';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon, Text } from '@/components/ui';

const TAB_BAR_HEIGHT = 58;
const MAX_LABEL_FONT_SCALE = 1.2;

type TabIconName = 'chatbubble-ellipses' | 'people' | 'document-text' | 'settings';

export function useTabBarOptions(): BottomTabNavigationOptions {
  const insets = useSafeAreaInsets();

  return {
    headerShown: false,
    tabBarLabelPosition: 'below-icon',
    tabBarStyle: { height: TAB_BAR_HEIGHT + insets.bottom, paddingTop: 2, elevation: 0 },
  };
}

export function createTabOptions(title: string, icon: TabIconName): BottomTabNavigationOptions {
  return {
    title,
    tabBarAccessibilityLabel: title,
    tabBarIcon: ({ focused }) => (
      <Icon
        name={focused ? icon : `${icon}-outline`}
        size={24}
        color={focused ? 'accent' : 'muted'}
      />
    ),
    tabBarLabel: ({ focused }) => (
      <Text
        color={focused ? 'accent' : 'muted'}
        maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}
        className="font-medium text-xs"
      >
        {title}
      </Text>
    ),
  };
}
