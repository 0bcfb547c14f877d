import { Tabs } from 'expo-router/js-tabs';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { playSelectionHaptic } from '@/components/haptics';
import { Icon, type IconName } from '@/components/Icon';
import { colors, sizes, spacing, textStyles } from '@/theme';

const TABS: { name: string; title: string; icon: IconName }[] = [
  { name: 'index', title: 'Home', icon: 'home' },
  { name: 'calendar', title: 'Calendar', icon: 'calendar' },
  { name: 'venues', title: 'Venues', icon: 'map-pin' },
  { name: 'money', title: 'Money', icon: 'dollar-sign' },
  { name: 'setlists', title: 'Setlists', icon: 'list' },
];

export default function TabsLayout() {
  const { bottom } = useSafeAreaInsets();
  return (
    <Tabs
      screenListeners={{ tabPress: playSelectionHaptic }}
      screenOptions={{
        headerShown: false,
        tabBarActiveTintColor: colors.accent,
        tabBarInactiveTintColor: colors.textSecondary,
        tabBarLabelPosition: 'below-icon',
        tabBarAllowFontScaling: false,
        tabBarLabelStyle: styles.label,
        tabBarStyle: [styles.dock, { height: sizes.dock + bottom }],
      }}
    >
      {TABS.map(({ name, title, icon }) => (
        <Tabs.Screen
          key={name}
          name={name}
          options={{
            title,
            tabBarAccessibilityLabel: title,
            tabBarIcon: ({ focused }) => (
              <Icon name={icon} color={focused ? 'accent' : 'textSecondary'} size={22} />
            ),
          }}
        />
      ))}
    </Tabs>
  );
}

const styles = StyleSheet.create({
  dock: {
    paddingTop: spacing.xs,
    backgroundColor: colors.tabBarBackground,
    borderTopColor: colors.borderDefault,
  },
  // The navigator's default weight would make Android look for a bold variant of the font file.
  label: { ...textStyles.badge, fontWeight: 'normal' },
});
