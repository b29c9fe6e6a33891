/** The stack. The records decide which screens it holds, so nothing navigates to a session. */

import { DefaultTheme, NavigationContainer, type InitialState } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import type { ReactElement } from 'react';
import { layout } from '../components/common/layout';
import type { StackRoutes } from '../constants/routes.types';
import { useLeadingScreen } from '../hooks/useRecords';
import { useReducedMotion } from '../hooks/useReducedMotion';
import { useInterruptedEdit } from '../hooks/useSessionEdit';
import { useTheme } from '../hooks/useTheme';
import { clearToasts } from '../hooks/useToasts';
import { CheckInScreen } from '../screens/checkIn/CheckInScreen';
import { SessionDetailScreen } from '../screens/history/SessionDetailScreen';
import { SessionEditScreen } from '../screens/history/SessionEditScreen';
import { PaywallScreen } from '../screens/paywall/PaywallScreen';
import { SessionScreen } from '../screens/session/SessionScreen';
import { TabNavigator } from './TabNavigator';

const Stack = createStackNavigator<StackRoutes>();

const AT_ONCE = { animation: 'none' } as const;

function editing(id: string): InitialState {
  const params = { id };
  return {
    routes: [{ name: 'Tabs' }, { name: 'SessionDetail', params }, { name: 'SessionEdit', params }],
  };
}

export function RootNavigator(): ReactElement {
  const editId = useInterruptedEdit();
  const leading = useLeadingScreen();
  const isMotionReduced = useReducedMotion();
  const { page, card, border } = useTheme();
  const colors = { ...DefaultTheme.colors, background: page, card, border };

  return (
    <NavigationContainer
      theme={{ ...DefaultTheme, colors }}
      initialState={editId === undefined ? undefined : editing(editId)}
      documentTitle={{ enabled: false }}
    >
      <Stack.Navigator
        // Android's Back and a swipe leave a screen with no tap to clear its toasts.
        screenListeners={{ beforeRemove: clearToasts }}
        screenOptions={{
          headerShown: false,
          // Without it a stack screen does not scroll on the web.
          cardStyle: layout.fill,
          ...(isMotionReduced && AT_ONCE),
        }}
      >
        {leading === 'Session' && (
          <Stack.Screen name="Session" component={SessionScreen} options={AT_ONCE} />
        )}
        {leading === 'CheckIn' && (
          <Stack.Screen name="CheckIn" component={CheckInScreen} options={AT_ONCE} />
        )}
        {leading === 'Tabs' && (
          <>
            <Stack.Screen name="Tabs" component={TabNavigator} options={AT_ONCE} />
            <Stack.Screen name="SessionDetail" component={SessionDetailScreen} />
            <Stack.Screen name="SessionEdit" component={SessionEditScreen} />
            <Stack.Screen name="Paywall" component={PaywallScreen} />
          </>
        )}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
