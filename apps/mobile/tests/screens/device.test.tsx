import { fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import {
  completeMorning,
  control,
  expectStreaks,
  goTo,
  open,
  phone,
  runToZero,
  start,
  tap,
  wait,
} from '../support/phone';

test('Start and Save are felt lightly, and a milestone as a success', async () => {
  await open();
  await completeMorning(45);
  expect(phone.device.felt).toEqual(['light', 'light']);
  await completeMorning(45);
  expect(phone.device.felt.slice(2)).toEqual(['light', 'success']);
});

test('the screen is kept awake only while a session runs', async () => {
  await open();
  expect(phone.device.isKeptAwake).toBe(false);
  await start();
  expect(phone.device.isKeptAwake).toBe(true);
  await tap('End early');
  await tap('End session');
  expect(phone.device.isKeptAwake).toBe(false);
  await runToZero();
  expect(phone.device.isKeptAwake).toBe(false);
});

test('a phone that refuses haptics and keep-awake still records the morning', async () => {
  await open();
  phone.device.refuses = true;
  await completeMorning();
  expectStreaks(1, 1);
});

test.each([
  ['slides away', false],
  ['leaves at once with reduced motion', true],
])('a closed screen %s', async (_, isReduced) => {
  jest.mocked(AccessibilityInfo.isReduceMotionEnabled).mockResolvedValueOnce(isReduced);
  const paywalls = () => screen.queryAllByText('Buy', { includeHiddenElements: true });
  await open();
  await goTo('Stats');
  await tap('Unlock');
  await wait(1000);
  fireEvent.press(control('button', 'Close'));
  await wait();
  expect(paywalls()).toHaveLength(isReduced ? 0 : 1);
  await wait(1000);
  expect(paywalls()).toHaveLength(0);
});
