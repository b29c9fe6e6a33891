import { fireEvent, screen } from '@testing-library/react-native';
import { TextInput } from 'react-native';
import { control, goTo, open, runToZero, stored, tap, wait } from '../support/phone';

const touch = (pageY = 300) => ({ nativeEvent: { pageX: 100, pageY, timestamp: Date.now() } });

test.each([
  ['on the same spot does nothing', 120, 300, false],
  ['on another spot counts', 120, 360, true],
  ['after 350 ms counts', 400, 300, true],
])('a second tap on another control %s', async (_, gap, y, starts) => {
  await open();
  await tap(/^Sound/);
  fireEvent.press(control('radio', 'Rain'), touch());
  await wait(gap);
  fireEvent.press(control('button', 'Start'), touch(y));
  await wait();
  expect(stored('sessions:2027-01') !== null).toBe(starts);
});

test('quick taps on one control all count', async () => {
  await open();
  await runToZero();
  for (const activities of [['read'], [], ['read']]) {
    fireEvent.press(control('checkbox', 'Read'), touch());
    await wait(100);
    expect(stored('checkIn')[0].activities).toEqual(activities);
  }
});

test('a stray second tap works neither a switch nor a text box', async () => {
  await open();
  await goTo('Settings');
  fireEvent.press(control('radio', '45 min'), touch());
  fireEvent(control('switch', 'Chime at the end'), 'touchStart', touch());
  fireEvent(control('switch', 'Chime at the end'), 'valueChange', false);
  await wait();
  expect(stored('settings')).not.toHaveProperty('chimeOn');

  await goTo('Home');
  await runToZero();
  const blur = jest.mocked(TextInput.prototype.blur).mockClear();
  fireEvent.press(control('radio', 'Calm'), touch());
  fireEvent(screen.getByLabelText('Note'), 'touchStart', touch());
  fireEvent(screen.getByLabelText('Note'), 'focus');
  await wait();
  expect(blur).toHaveBeenCalledTimes(1);
});
