/** The five tabs. */

import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon, type IconName } from '../components/common/Icon';
import { Tappable } from '../components/common/Tappable';
import type { TabRoutes } from '../constants/routes.types';
import { AppText } from '../components/common/AppText';
import { HistoryScreen } from '../screens/history/HistoryScreen';
import { HomeScreen } from '../screens/home/HomeScreen';
import { MilestonesScreen } from '../screens/milestones/MilestonesScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { StatsScreen } from '../screens/stats/StatsScreen';

const Tab = createBottomTabNavigator<TabRoutes>();

const BAR_HEIGHT = 60;

const ICONS: Record<keyof TabRoutes, IconName> = {
  Home: 'white-balance-sunny',
  History: 'history',
  Stats: 'chart-box-outline',
  Milestones: 'medal-outline',
  Settings: 'cog-outline',
};

export function TabNavigator(): ReactElement {
  const height = BAR_HEIGHT + useSafeAreaInsets().bottom;
  return (
    <Tab.Navigator
      screenOptions={({ route: { name } }) => ({
        headerShown: false,
        tabBarStyle: { height },
        tabBarLabelPosition: 'below-icon',
        tabBarIcon: ({ focused }) => (
          <Icon name={ICONS[name]} size="lg" tone={focused ? 'accent' : 'muted'} />
        ),
        tabBarLabel: ({ focused }) => (
          <AppText
            variant={focused ? 'tinyStrong' : 'tiny'}
            tone={focused ? 'accent' : 'muted'}
            maxFontSizeMultiplier={1.05}
          >
            {name}
          </AppText>
        ),
        tabBarButton: ({ role, 'aria-selected': isSelected, onPress, children }) => (
          <Tappable
            role={role}
            label={name}
            aria-selected={isSelected}
            onPress={onPress}
            style={styles.tab}
          >
            {children}
          </Tappable>
        ),
      })}
    >
      <Tab.Screen name="Home" component={HomeScreen} />
      <Tab.Screen name="History" component={HistoryScreen} />
      <Tab.Screen name="Stats" component={StatsScreen} />
      <Tab.Screen name="Milestones" component={MilestonesScreen} />
      <Tab.Screen name="Settings" component={SettingsScreen} />
    </Tab.Navigator>
  );
}

const styles = StyleSheet.create({
  tab: { flex: 1, alignItems: 'center', justifyContent: 'center' },
});
