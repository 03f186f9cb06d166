import { Tabs } from 'expo-router/js-tabs';
import { NativeTabs } from 'expo-router/unstable-native-tabs';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon } from '@/components/icon';
import { fontFamilies, useTheme } from '@/theme';

const TAB_BAR_HEIGHT = 58;

const TABS = [
  {
    name: 'index',
    labelKey: 'home',
    icon: 'home',
    symbol: { default: 'house', selected: 'house.fill' },
  },
  {
    name: 'traffic',
    labelKey: 'traffic',
    icon: 'car',
    symbol: { default: 'car', selected: 'car.fill' },
  },
  { name: 'flights', labelKey: 'flights', icon: 'airplane', symbol: 'airplane' },
  {
    name: 'plateaus',
    labelKey: 'plateaus',
    icon: 'partly-sunny',
    symbol: { default: 'cloud.sun', selected: 'cloud.sun.fill' },
  },
  {
    name: 'more',
    labelKey: 'more',
    icon: 'grid',
    symbol: { default: 'square.grid.2x2', selected: 'square.grid.2x2.fill' },
  },
] as const;

export function TabNavigator() {
  return Platform.OS === 'ios' ? <IosTabs /> : <AndroidTabs />;
}

/** Content extends beneath the system tab bar, which is part of each tab's bottom inset. */
function IosTabs() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <NativeTabs
      backgroundColor={colors.background}
      tintColor={colors.accent}
      iconColor={{ default: colors.textSecondary, selected: colors.accent }}
      disableTransparentOnScrollEdge
    >
      {TABS.map((tab) => (
        <NativeTabs.Trigger key={tab.name} name={tab.name} disableAutomaticContentInsets>
          <NativeTabs.Trigger.Icon sf={tab.symbol} />
          <NativeTabs.Trigger.Label>{t(`common.tabs.${tab.labelKey}`)}</NativeTabs.Trigger.Label>
        </NativeTabs.Trigger>
      ))}
    </NativeTabs>
  );
}

/** Content ends above the tab bar, so each tab's bottom inset is zero. */
function AndroidTabs() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  return (
    <Tabs
      screenLayout={({ children }) => (
        <SafeAreaInsetsContext value={{ ...insets, bottom: 0 }}>{children}</SafeAreaInsetsContext>
      )}
      screenOptions={{
        headerShown: false,
        tabBarAllowFontScaling: false,
        tabBarInactiveTintColor: colors.textSecondary,
        tabBarLabelStyle: {
          fontFamily: fontFamilies.regular,
          fontSize: 10.5,
          lineHeight: 14,
          letterSpacing: -0.1,
          // At 320 pt the longest label needs some of its tab's padding.
          marginHorizontal: -4,
        },
        tabBarStyle: { height: TAB_BAR_HEIGHT + insets.bottom, paddingTop: 2 },
      }}
    >
      {TABS.map((tab) => (
        <Tabs.Screen
          key={tab.name}
          name={tab.name}
          options={{
            title: t(`common.tabs.${tab.labelKey}`),
            tabBarIcon: ({ focused }) => (
              <Icon
                name={focused ? tab.icon : `${tab.icon}-outline`}
                size={24}
                color={focused ? 'accent' : 'textSecondary'}
              />
            ),
          }}
        />
      ))}
    </Tabs>
  );
}
