import { fireEvent, screen } from '@testing-library/react-native';
import { TextInput } from 'react-native';
import { sessionOn, TODAY } from '../../../../testing/histories';
import { contact, touch } from '../support/finger';
import { control, goTo, open, runToZero, stored, tap, wait } from '../support/phone';

const hasSession = () => stored('sessions:2027-01') !== null;

async function closeSoundDialog(heldMs = 60) {
  await open();
  await tap(/^Sound/);
  await touch(control('radio', 'Rain'), { heldMs });
}

test.each([
  ['on the same spot does nothing', 120, {}, false],
  ['at 350 ms does nothing, however long it is held', 350, { heldMs: 2000 }, false],
  ['further down counts', 120, { y: 360 }, true],
  ['further across counts', 120, { x: 160 }, true],
  ['after 350 ms counts', 351, {}, true],
])('a second tap on another control %s', async (_, gap, second, starts) => {
  await closeSoundDialog(500);
  await wait(gap);
  await touch(control('button', 'Start'), second);
  expect(hasSession()).toBe(starts);
});

test('a third quick tap is as stray as the second', async () => {
  await closeSoundDialog();
  for (const gap of [60, 60]) {
    await wait(gap);
    await touch(control('button', 'Start'));
  }
  expect(hasSession()).toBe(false);
});

test('a slow double tap on Delete leaves its dialog open', async () => {
  await open({ sessions: [sessionOn(TODAY)] });
  await tap(/^Today is done/);
  await touch(control('button', 'Delete'));
  await wait(240);
  await touch(control('button', 'Delete session'), { heldMs: 120 });
  expect(control('button', 'Keep session')).toBeOnTheScreen();
  expect(hasSession()).toBe(true);
});

test('quick taps on one control all count', async () => {
  await open();
  await runToZero();
  for (const activities of [['read'], [], ['read']]) {
    await touch(control('checkbox', 'Read'));
    expect(stored('checkIn')[0].activities).toEqual(activities);
  }
});

test('a double tap on the note does not work a button that the keyboard moves there', async () => {
  await open();
  await runToZero();
  fireEvent(screen.getByLabelText('Note'), 'touchStart', contact());
  await wait(200);
  fireEvent(screen.getByLabelText('Note'), 'touchEnd', contact());
  await wait(300);
  await touch(control('button', 'Skip'));
  expect(stored('checkIn')).toHaveLength(1);
});

test('a stray second tap works neither a switch nor a text box', async () => {
  await open();
  await goTo('Settings');
  fireEvent.press(control('radio', '45 min'), contact());
  fireEvent(control('switch', 'Chime at the end'), 'touchStart', contact());
  fireEvent(control('switch', 'Chime at the end'), 'valueChange', false);
  await wait();
  expect(stored('settings')).not.toHaveProperty('chimeOn');

  await goTo('Home');
  await runToZero();
  const blur = jest.mocked(TextInput.prototype.blur).mockClear();
  fireEvent.press(control('radio', 'Calm'), contact());
  fireEvent(screen.getByLabelText('Note'), 'touchStart', contact());
  fireEvent(screen.getByLabelText('Note'), 'focus');
  await wait();
  expect(blur).toHaveBeenCalledTimes(1);
});
