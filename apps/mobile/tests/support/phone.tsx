/** A phone with the app on it: launches, kills, time, and the user's taps. */

import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { AppState, Platform, type AppStateStatus } from 'react-native';
import { MINUTE, storageEntries, TODAY, type Seed } from '../../../../testing/histories';
import { Speaker } from './audioDouble';
import { Device } from './deviceDouble';
import { Disk } from './storageDouble';

export const phone = { disk: new Disk(Platform.OS), speaker: new Speaker(), device: new Device() };
const stateListeners = new Set<(state: AppStateStatus) => void>();

export function wait(ms = 0) {
  return act(() => jest.advanceTimersByTimeAsync(ms));
}

/** Moves the clock without running a timer, as when the app is frozen or not running. */
export function skip(ms: number) {
  jest.setSystemTime(Date.now() + ms);
}

export async function setAppState(state: AppStateStatus) {
  AppState.currentState = state;
  if (state === 'active') phone.speaker.onForeground();
  act(() => [...stateListeners].forEach((listener) => listener(state)));
  await wait();
}

async function launch() {
  AppState.currentState = 'active';
  jest.mocked(AppState.addEventListener).mockImplementation((type, listener) => {
    if (type === 'change') stateListeners.add(listener);
    return { remove: () => stateListeners.delete(listener) };
  });
  phone.speaker = new Speaker(Platform.OS);
  const storage = phone.disk.connect();
  jest.doMock('@react-native-async-storage/async-storage', () => storage);
  jest.doMock('expo-av', () => phone.speaker.module());
  phone.device = new Device();
  jest.doMock('expo-haptics', () => phone.device.haptics());
  jest.doMock('expo-keep-awake', () => phone.device.keepAwake());
  jest.doMock('expo-navigation-bar', () => phone.device.systemColours());
  jest.doMock('expo-system-ui', () => phone.device.systemColours());
  let App;
  jest.isolateModules(() => ({ App } = jest.requireActual('../../src/App')));
  render(<App />);
  await wait(50);
}

/** Installs the app and opens it. */
export async function open(seed: Seed = {}, time = `${TODAY}T06:05:00Z`, raw = {}) {
  jest.useFakeTimers({ now: new Date(time), doNotFake: ['nextTick', 'queueMicrotask'] });
  phone.disk = new Disk(Platform.OS);
  phone.disk.values = new Map(Object.entries({ ...storageEntries(seed), ...raw }));
  await launch();
}

export async function relaunch(afterMs = 0) {
  phone.disk.kill();
  screen.unmount();
  // Clearing the timers also rewinds the fake clock.
  const later = Date.now() + afterMs;
  jest.clearAllTimers();
  jest.setSystemTime(later);
  await launch();
}

export const control = (role: string, name: string | RegExp) => screen.getByRole(role, { name });
export const namesOf = (testID: string) =>
  screen
    .queryAllByTestId(testID)
    .map(({ props }) => props.accessibilityLabel ?? props['aria-label']);
export const rows = () => screen.queryAllByTestId('session-row');

/** What storage holds under a key, given without its prefix. */
export const stored = (key: string) =>
  JSON.parse(phone.disk.values.get(`morning:${key}`) ?? 'null');

export const after = (ms: number) => new Promise((resolve) => setTimeout(resolve, ms));

export async function press(element) {
  fireEvent.press(element);
  await wait(50);
}

export const tap = (name: string | RegExp) => press(control('button', name));
export const choose = (name: string | RegExp) => press(control('radio', name));
export const tick = (name: string) => press(control('checkbox', name));
export const goTo = (tab: string) => press(control(Platform.OS === 'ios' ? 'button' : 'tab', tab));

export async function flip(name: string | RegExp) {
  const toggle = control('switch', name);
  fireEvent(toggle, 'valueChange', !(toggle.props.value ?? toggle.props.on));
  await wait();
}

/** As a native text box does, it stops at `maxLength`. */
export async function type(label: string, text: string) {
  const box = screen.getByLabelText(label);
  fireEvent.changeText(box, text.slice(0, box.props.maxLength));
  await wait();
}

export async function start(minutes = 60) {
  await choose(`${minutes} min`);
  await tap('Start');
}

export async function runToZero(minutes = 60) {
  await start(minutes);
  skip(minutes * MINUTE - 2000);
  await wait(2500);
}

export async function completeMorning(minutes = 60) {
  await runToZero(minutes);
  await choose('Calm');
  await tap('Save');
}

/** Opens the form for a session in History. */
export async function editRow(index = 0) {
  await goTo('History');
  await press(rows()[index]);
  await tap('Edit');
}

export async function deleteRow(index = 0) {
  await goTo('History');
  await press(rows()[index]);
  await tap('Delete');
  await tap('Delete session');
  await wait(1000);
}

export async function deleteAllData() {
  await goTo('Settings');
  await tap('Delete all data');
  await type('Type DELETE to confirm', 'DELETE');
  await tap('Delete everything');
}

export function expectNoText(text: string | RegExp) {
  expect(screen.queryByText(text)).toBeNull();
}

export function expectText(text: string | RegExp) {
  expect(screen.getByText(text)).toBeOnTheScreen();
}

export function expectStreaks(current: number, best: number) {
  expect(screen.getByLabelText(`Current streak: ${current}`)).toBeOnTheScreen();
  expect(screen.getByLabelText(`Best streak: ${best}`)).toBeOnTheScreen();
}

export function killAtWrite(number: number) {
  let writes = 0;
  phone.disk.beforeWrite = () => ((writes += 1) === number ? 'kill' : 'ok');
}

export function fillDisk() {
  phone.disk.capacity = Buffer.byteLength([...phone.disk.values.values()].join(''));
}

/** The names of the icons drawn inside an element. */
export function iconsIn(element): string[] {
  return element.findAllByType(MaterialCommunityIcons).map(({ props }) => props.name);
}
