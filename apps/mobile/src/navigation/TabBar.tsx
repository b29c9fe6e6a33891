/** The bar of tabs, built from the app's own controls. */

import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { AppText } from '../components/common/AppText';
import { Icon, type IconName } from '../components/common/Icon';
import { Tappable } from '../components/common/Tappable';
import type { TabRoutes } from '../constants/routes.types';
import { useTheme } from '../hooks/useTheme';

const ICONS = {
  Home: 'sunny',
  History: 'time',
  Stats: 'stats-chart',
  Milestones: 'ribbon',
  Settings: 'settings',
} as const satisfies Record<keyof TabRoutes, IconName>;

// VoiceOver has no tab role in React Native, and would not say that these can be pressed.
const TAB_ROLE = Platform.OS === 'ios' ? 'button' : 'tab';

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const { card, border } = useTheme();
  return (
    <View
      role="tablist"
      style={[
        styles.bar,
        { backgroundColor: card, borderColor: border, paddingBottom: insets.bottom },
      ]}
    >
      {state.routes.map(({ key, name, params }, index) => {
        const isSelected = index === state.index;
        const icon = ICONS[name as keyof TabRoutes];
        const tone = isSelected ? 'accent' : 'muted';
        return (
          <Tappable
            key={key}
            role={TAB_ROLE}
            label={name}
            aria-selected={isSelected}
            onPress={() => navigation.navigate(name, params)}
            style={styles.tab}
          >
            <Icon name={isSelected ? icon : `${icon}-outline`} size={24} tone={tone} />
            <AppText variant="tiny" tone={tone} maxFontSizeMultiplier={1.2}>
              {name}
            </AppText>
          </Tappable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', borderTopWidth: 1 },
  tab: { flexGrow: 1, minHeight: 60, alignItems: 'center', justifyContent: 'center' },
});
