/** The stack: the tabs at its foot, and the screens that cover them. */

import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { memo, useState, type ReactElement } from 'react';
import { layout } from '../components/common/layout';
import { Themed } from '../components/common/Themed';
import type { StackRoutes } from '../constants/routes.types';
import { useReducedMotion } from '../hooks/useReducedMotion';
import { currentStage } from '../hooks/useStage';
import { CheckInScreen } from '../screens/checkIn/CheckInScreen';
import { SessionDetailScreen } from '../screens/history/SessionDetailScreen';
import { PaywallScreen } from '../screens/paywall/PaywallScreen';
import { SessionScreen } from '../screens/session/SessionScreen';
import { useStageOnTop, withStage } from './stageRoutes';
import { TabNavigator } from './TabNavigator';

const Stack = createStackNavigator<StackRoutes>();

// Screens paint their own ground, so a change of theme never has to pass through the navigators.
const CLEAR_THEME = {
  ...DefaultTheme,
  colors: { ...DefaultTheme.colors, background: 'transparent' },
};

// These go blank when their record goes, so they leave at once, and never by a swipe.
const STAGE_OPTIONS = { animation: 'none', gestureEnabled: false } as const;

function StackFoot(): ReactElement {
  useStageOnTop();
  return <TabNavigator />;
}

export const RootNavigator = memo(function RootNavigator(): ReactElement {
  const isMotionReduced = useReducedMotion();
  const [initialState] = useState(() => withStage([{ name: 'Tabs' }], currentStage()));

  return (
    <NavigationContainer
      theme={CLEAR_THEME}
      initialState={initialState}
      documentTitle={{ enabled: false }}
    >
      <Stack.Navigator
        screenOptions={{
          headerShown: false,
          // Without it a stack screen does not scroll on the web.
          cardStyle: layout.fill,
          ...(isMotionReduced && { animation: 'none' }),
        }}
      >
        <Stack.Screen name="Tabs" component={StackFoot} />
        <Stack.Group screenLayout={({ children }) => <Themed>{children}</Themed>}>
          <Stack.Screen name="Session" component={SessionScreen} options={STAGE_OPTIONS} />
          <Stack.Screen name="CheckIn" component={CheckInScreen} options={STAGE_OPTIONS} />
          <Stack.Screen name="SessionDetail" component={SessionDetailScreen} />
          <Stack.Screen name="Paywall" component={PaywallScreen} />
        </Stack.Group>
      </Stack.Navigator>
    </NavigationContainer>
  );
});
