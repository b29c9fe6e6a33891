import { act, fireEvent, screen } from '@testing-library/react-native';
import { BlurView } from 'expo-blur';
import {
  AccessibilityInfo,
  Linking,
  Platform,
  ScrollView,
  StatusBar,
  StyleSheet,
} from 'react-native';
import { MINUTE, sessionOn, TODAY } from '../../../../testing/histories';
import {
  choose,
  completeMorning,
  control,
  editRow,
  expectNoText,
  expectText,
  goTo,
  open,
  phone,
  relaunch,
  runToZero,
  setAppState,
  skip,
  start,
  tap,
  tick,
  wait,
} from '../support/phone';
import { goBack, layOut, setKeyboard, setTextSize } from '../support/systemInput';

const IS_IOS = Platform.OS === 'ios';
const note = () => screen.getByLabelText('Note');

function nearest(element, read) {
  return read(element.props) ?? nearest(element.parent, read);
}

test('the note and Save stay above the keyboard, and no gap stays after it', async () => {
  const gapUnderSave = () =>
    nearest(control('button', 'Save'), ({ style }) => StyleSheet.flatten(style)?.paddingBottom);
  const scrollToEnd = jest.mocked(ScrollView.prototype.scrollToEnd).mockClear();
  await open();
  await runToZero();
  const gap = gapUnderSave();
  await setKeyboard(300);
  expect(gapUnderSave()).toBeGreaterThan(300);
  layOut(screen.UNSAFE_getByType(ScrollView), 360);
  expect(scrollToEnd).toHaveBeenCalledTimes(1);
  expect(StyleSheet.flatten(note().props.style).maxHeight).toBeLessThan(360);
  await setKeyboard(0);
  expect(gapUnderSave()).toBe(gap);
  expect(StyleSheet.flatten(note().props.style).maxHeight).toBeUndefined();
});

test('the fade at the foot of the form goes after a flick, even on Android', async () => {
  await open();
  await runToZero();
  const page = () => screen.UNSAFE_getByType(ScrollView);
  layOut(page(), 400);
  layOut(note(), 96);
  fireEvent(page(), 'contentSizeChange', 390, 700);
  expect(screen.getByTestId('more-below')).toBeOnTheScreen();
  // Android drops an event that follows too soon on another, unless the throttle is under 17.
  const reported = page().props.scrollEventThrottle < 17 ? [40, 300] : [40];
  for (const y of reported) fireEvent.scroll(page(), { nativeEvent: { contentOffset: { y } } });
  expect(screen.queryByTestId('more-below')).toBeNull();
});

test('the bars, the window and the keyboard follow the theme', async () => {
  const bars = () => [
    screen.UNSAFE_getByType(StatusBar).props.barStyle,
    phone.device.navigationButtons,
    phone.device.windowColour,
  ];
  const buttons = (style: string) => (IS_IOS ? undefined : style);
  await open({ premium: true });
  expect(bars()).toEqual(['dark-content', buttons('dark'), '#F8F7FD']);
  await start();
  await wait(30_000);
  expect(bars()).toEqual(['light-content', buttons('light'), '#000000']);
  await tap('End early');
  await tap('End session');
  await goTo('Settings');
  await choose('Midnight');
  expect(bars()).toEqual(['light-content', buttons('light'), '#0D1024']);
  await goTo('Home');
  await runToZero();
  expect(note()).toHaveProp('keyboardAppearance', 'dark');
});

test('the Stats preview asks for a real blur', async () => {
  await open();
  await goTo('Stats');
  const { props } = screen.UNSAFE_getByType(BlurView);
  expect(props.intensity).toBeGreaterThan(20);
  expect(props.experimentalBlurMethod).toBe('dimezisBlurView');
});

test('icons are hidden by the props that a native Text obeys', async () => {
  await open();
  const glyphs = screen.getAllByText(/^\p{Private_Use}$/u, { includeHiddenElements: true });
  for (const { props } of glyphs) {
    expect(props).toMatchObject({
      accessible: false,
      importantForAccessibility: 'no-hide-descendants',
    });
  }
});

test('a toast is queued for the screen reader, and a change of month is told', async () => {
  const announce = jest.mocked(AccessibilityInfo.announceForAccessibilityWithOptions).mockClear();
  await open({ sessions: [sessionOn('2026-12-05')], premium: true });
  await completeMorning();
  await goTo('Stats');
  await tap('Previous month');
  const told = IS_IOS ? ['Morning saved', 'December 2026'] : ['Morning saved'];
  expect(announce.mock.calls).toEqual(told.map((text) => [text, { queue: true }]));
  expect(screen.UNSAFE_getAllByProps({ 'aria-live': 'polite' }).at(-1)!.type).toBe('View');
});

test("VoiceOver's escape gesture closes a dialog", async () => {
  await open();
  await tap(/^Sound/);
  // The gesture climbs native views only, and Fabric mounts a collapsable view's children beside it.
  const escape = nearest(control('button', 'Close'), (props) =>
    props.collapsable === false ? props.onAccessibilityEscape : undefined,
  );
  act(() => escape());
  expectNoText('Close');
});

test('a switch is centred on its label', async () => {
  await open();
  await goTo('Settings');
  expect(control('switch', 'Chime at the end')).toHaveStyle({ alignSelf: 'center' });
});

test('a change of text size lays out all text anew, and keeps the screen', async () => {
  await open();
  await goTo('Milestones');
  const before = screen.getByText('1 hour');
  setTextSize(1.3);
  expect(screen.getByText('1 hour')).not.toBe(before);
});

test('going back with unsaved edits asks first', async () => {
  await open({ sessions: [sessionOn(TODAY)] });
  await editRow();
  await tick('Read');
  await goBack();
  await tap('Keep editing');
  await tick('Read');
  await goBack();
  expect(control('button', 'Edit')).toBeOnTheScreen();
});

test('going back neither ends a session nor settles a check-in, even after a relaunch', async () => {
  await open();
  await start();
  await relaunch(MINUTE);
  await goBack();
  expect(screen.queryAllByText('End early?')).toHaveLength(IS_IOS ? 0 : 1);
  await relaunch(60 * MINUTE);
  await goBack();
  expectText('60 screen-free minutes');
});

test('going back during a slow purchase keeps the purchase, and applies nothing', async () => {
  await open({ purchaseMode: 'slow' });
  await goTo('Settings');
  await choose(/^Midnight/);
  await tap('Buy');
  await goBack();
  await wait(2000);
  expect(control('radio', 'Midnight')).not.toBeChecked();
  expectText(/^Annual · trial/);
});

test('a return just after zero lets the screen sleep', async () => {
  await open();
  await start();
  await setAppState('background');
  skip(60 * MINUTE + 500);
  await setAppState('active');
  await wait(50);
  expect(phone.device.isKeptAwake).toBe(false);
});

test("Manage subscription opens the phone's own store, or says that it could not", async () => {
  const openURL = jest.mocked(Linking.openURL).mockRejectedValueOnce(new Error('No store'));
  await open();
  await goTo('Settings');
  await tap('Manage subscription');
  expect(openURL).toHaveBeenCalledWith(
    expect.stringContaining(IS_IOS ? 'apple.com' : 'google.com'),
  );
  expectText(/Couldn't open the app store/);
});
