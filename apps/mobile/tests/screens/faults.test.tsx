import { screen } from '@testing-library/react-native';
import { runEnding, sessionOn, TODAY } from '../../../../testing/histories';
import {
  completeMorning,
  control,
  expectStreaks,
  expectText,
  goTo,
  open,
  phone,
  press,
  relaunch,
  rows,
  start,
  tap,
  type,
} from '../support/phone';

test('damaged text is reported and kept, and a new morning is recorded', async () => {
  const cut = JSON.stringify(runEnding('2027-01-05', 3)).slice(0, -20);
  await open({}, undefined, { 'morning:sessions:2027-01': cut });
  expectText(/couldn't be read \(sessions of January 2027\)/);
  await completeMorning();
  await relaunch();
  expectStreaks(1, 2);
  expect([...phone.disk.values.values()]).toContain(cut);
});

test('a newer format is left untouched', async () => {
  await open({ format: 2 });
  expectText('Please update the app');
  expect([...phone.disk.values]).toEqual([['morning:format', '2']]);
});

test('a failing read is reported, and its mornings return once it works', async () => {
  await open({ sessions: runEnding('2027-01-05', 3) });
  phone.disk.unreadable.add('morning:sessions:2027-01');
  await relaunch();
  expectText(/couldn't be read \(sessions of January 2027\). They are left as they are/);
  await completeMorning();
  phone.disk.unreadable.clear();
  await relaunch();
  expectStreaks(4, 4);
});

test('storage that does not answer is left alone until a retry works', async () => {
  await open({ sessions: runEnding('2027-01-05', 3) });
  phone.disk.unreadable.add('morning:format');
  await relaunch();
  expectText("Couldn't read your records");
  phone.disk.unreadable.clear();
  await tap('Try again');
  expectStreaks(3, 3);
});

test('on a full disk the session runs, says that it is unsaved, and is saved by a retry', async () => {
  await open();
  phone.disk.capacity = 0;
  await start();
  expectText(/storage may be full/);
  phone.disk.capacity = Infinity;
  await tap('Try again');
  expect(screen.queryByText(/storage may be full/)).toBeNull();
  await relaunch();
  expect(control('button', 'End early')).toBeOnTheScreen();
});

test('a failed edit stays on screen until a retry saves it', async () => {
  await open({ sessions: [sessionOn(TODAY)] });
  await goTo('History');
  await press(rows()[0]);
  await type('Note', 'Frost');
  phone.disk.beforeWrite = () => 'fail';
  await tap('Save');
  expectText(/Couldn't save your changes/);
  expect(screen.getByLabelText('Note')).toHaveDisplayValue('Frost');
  phone.disk.beforeWrite = () => 'ok';
  await tap('Try again');
  await relaunch();
  await goTo('History');
  expect(rows()[0]).toHaveTextContent(/Frost/);
});

test('a screen that fails to draw says so, and the session outlives it', async () => {
  await open();
  await start();
  const logged = jest.spyOn(console, 'error').mockImplementation();
  const format = jest.spyOn(Intl, 'DateTimeFormat').mockImplementation(() => {
    throw new Error('No time zone');
  });
  await tap('End early');
  expectText('Something went wrong');
  format.mockRestore();
  logged.mockRestore();
  await tap('Try again');
  expectText('60:00');
});
