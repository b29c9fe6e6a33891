/** The stack. A running session or an owed check-in is the only screen while it lasts. */

import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { useMemo, type ReactElement } from 'react';
import { layout } from '../components/common/layout';
import type { StackRoutes } from '../constants/routes.types';
import { useReducedMotion } from '../hooks/useReducedMotion';
import { useStage } from '../hooks/useStage';
import { useTheme } from '../hooks/useTheme';
import { CheckInScreen } from '../screens/checkIn/CheckInScreen';
import { SessionDetailScreen } from '../screens/history/SessionDetailScreen';
import { PaywallScreen } from '../screens/paywall/PaywallScreen';
import { SessionScreen } from '../screens/session/SessionScreen';
import { TabNavigator } from './TabNavigator';

const Stack = createStackNavigator<StackRoutes>();

// The stage changes in one step, so that two of its screens are never live together.
const STAGE_OPTIONS = { animation: 'none', gestureEnabled: false } as const;

export function RootNavigator(): ReactElement {
  const stage = useStage();
  const isMotionReduced = useReducedMotion();
  const { page } = useTheme();
  const theme = useMemo(
    () => ({ ...DefaultTheme, colors: { ...DefaultTheme.colors, background: page } }),
    [page],
  );
  return (
    <NavigationContainer theme={theme} documentTitle={{ enabled: false }}>
      <Stack.Navigator
        screenOptions={{
          headerShown: false,
          // Without it a stack screen does not scroll on the web.
          cardStyle: layout.fill,
          ...(isMotionReduced && { animation: 'none' }),
        }}
      >
        {stage === 'session' && (
          <Stack.Screen name="Session" component={SessionScreen} options={STAGE_OPTIONS} />
        )}
        {stage === 'checkIn' && (
          <Stack.Screen name="CheckIn" component={CheckInScreen} options={STAGE_OPTIONS} />
        )}
        {stage === 'browsing' && (
          <>
            <Stack.Screen name="Tabs" component={TabNavigator} options={STAGE_OPTIONS} />
            <Stack.Screen name="SessionDetail" component={SessionDetailScreen} />
            <Stack.Screen name="Paywall" component={PaywallScreen} />
          </>
        )}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
