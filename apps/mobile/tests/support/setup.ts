/** Doubles for native modules. Libraries load once; the app's own modules load anew at each launch. */

import 'react-native-gesture-handler/jestSetup';
import { setZone } from './zoneDouble';

// React and the navigators report misuse only through the console.
const loggedErrors = jest.spyOn(console, 'error').mockImplementation();

// Nothing may leave the device.
const network = jest.fn(() => new Promise(() => undefined));
Object.assign(globalThis, { fetch: network, XMLHttpRequest: network, WebSocket: network });

beforeEach(() => {
  setZone('UTC');
  loggedErrors.mockClear();
});
afterEach(() => {
  expect(loggedErrors).not.toHaveBeenCalled();
  expect(network).not.toHaveBeenCalled();
});

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('expo-crypto', () => jest.requireActual('node:crypto'));
jest.mock('expo-font', () => ({ useFonts: () => [true, null], isLoaded: () => true }));
jest.mock('expo-splash-screen', () => ({ preventAutoHideAsync: jest.fn(), hide: jest.fn() }));

for (const name of ['rain', 'forest', 'ocean', 'fireplace', 'chime']) {
  jest.doMock(`../../assets/sounds/${name}.wav`, () => name);
}

for (const name of [
  'react',
  'react/jsx-runtime',
  'react-native',
  'react-native-gesture-handler',
  'react-native-progress',
  'react-native-svg',
  '@expo/vector-icons/MaterialCommunityIcons',
  '@react-navigation/native',
  '@react-navigation/stack',
  '@react-navigation/bottom-tabs',
  'expo-blur',
  'expo-linear-gradient',
  'expo-status-bar',
]) {
  const library = jest.requireActual(name);
  jest.doMock(name, () => library);
}

// Loaded now, so that the navigators and the app share one instance.
const safeArea = jest.requireMock('react-native-safe-area-context');
jest.doMock('react-native-safe-area-context', () => safeArea);
