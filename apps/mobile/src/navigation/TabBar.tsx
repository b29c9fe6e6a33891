/** The bar of tabs, built from the app's own controls. */

import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { memo, useCallback, type ReactElement } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { AppText } from '../components/common/AppText';
import { Icon, type IconName } from '../components/common/Icon';
import { Tappable } from '../components/common/Tappable';
import type { TabRoutes } from '../constants/routes.types';
import { usePaint } from '../hooks/useTheme';

const ICONS = {
  Home: 'sunny',
  History: 'time',
  Stats: 'stats-chart',
  Milestones: 'ribbon',
  Settings: 'settings',
} as const satisfies Record<keyof TabRoutes, IconName>;

// React Native gives VoiceOver no trait for a tab, so it would not say that these can be pressed.
const TAB_ROLE = Platform.OS === 'ios' ? 'button' : 'tab';

interface TabProps {
  name: keyof TabRoutes;
  isSelected: boolean;
  onOpen: (name: string) => void;
}

const Tab = memo(function Tab({ name, isSelected, onOpen }: TabProps): ReactElement {
  const tone = isSelected ? 'accent' : 'muted';
  return (
    <Tappable
      role={TAB_ROLE}
      label={name}
      aria-selected={isSelected}
      onPress={() => onOpen(name)}
      style={styles.tab}
    >
      <Icon name={isSelected ? ICONS[name] : `${ICONS[name]}-outline`} size="lg" tone={tone} />
      <AppText variant="tiny" tone={tone} maxFontSizeMultiplier={1.2}>
        {name}
      </AppText>
    </Tappable>
  );
});

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const { fill, edge } = usePaint();
  const open = useCallback((name: string) => navigation.navigate(name), [navigation]);
  return (
    <View
      role="tablist"
      style={[styles.bar, fill.card, edge.border, { paddingBottom: insets.bottom }]}
    >
      {state.routes.map(({ key, name }, index) => (
        <Tab
          key={key}
          name={name as keyof TabRoutes}
          isSelected={index === state.index}
          onOpen={open}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', borderTopWidth: 1 },
  tab: { flexGrow: 1, minHeight: 60, alignItems: 'center', justifyContent: 'center' },
});
