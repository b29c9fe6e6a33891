import { act, fireEvent, screen } from '@testing-library/react-native';
import { DAY, MINUTE, runEnding, TODAY } from '../../../../testing/histories';
import {
  after,
  choose,
  completeMorning,
  control,
  deleteRow,
  editRow,
  expectNoText,
  expectStreaks,
  expectText,
  fillDisk,
  goTo,
  killAtWrite,
  open,
  phone,
  relaunch,
  rows,
  runToZero,
  setAppState,
  skip,
  start,
  stored,
  tap,
  tick,
  type,
  wait,
} from '../support/phone';

const UNSAVED = /Couldn't save/;

test('a tick is one write and no read, and a running session neither', async () => {
  await open({ sessions: runEnding('2027-01-05', 90) });
  await start();
  phone.disk.calls = [];
  await wait(2 * MINUTE);
  expect(phone.disk.calls).toEqual([]);
  await relaunch(60 * MINUTE);
  phone.disk.calls = [];
  await tick('Read');
  expect(phone.disk.calls).toEqual(['write morning:checkIn']);
});

test('ten years of full Japanese notes load whole, with no value near 2 MB', async () => {
  await open({
    sessions: runEnding('2027-01-05', 3653, { note: '静かな朝の光を見た。'.repeat(200) }),
  });
  await completeMorning();
  await relaunch();
  expectStreaks(3654, 3654);
  const sizes = [...phone.disk.values.values()].map((text) => Buffer.byteLength(text));
  expect(Math.max(...sizes)).toBeLessThan(256 * 1024);
});

test.each([
  ['Save', 'calm'],
  ['Skip mood', null],
])('%s leaves Check-in while writes fail, and says "saved" once it is', async (button, mood) => {
  await open();
  phone.disk.beforeWrite = () => 'fail';
  await runToZero();
  await choose('Calm');
  await tick('Read');
  await tap(button);
  expectStreaks(1, 1);
  expectNoText('Morning saved');
  for (const tab of ['History', 'Stats', 'Milestones', 'Settings']) {
    await goTo(tab);
    expectText(UNSAVED);
  }
  phone.disk.beforeWrite = () => 'ok';
  await tap('Try again');
  expectText('Morning saved');
  expectNoText(UNSAVED);
  expect(stored('sessions:2027-01')).toMatchObject([{ mood, activities: ['read'] }]);
  expect(stored('checkIn')).toBeNull();
});

test('a mood chosen after a failed Skip is stored by Try again', async () => {
  await open();
  await runToZero();
  phone.disk.beforeWrite = () => 'fail';
  await tap('Skip');
  await editRow();
  await choose('Focused');
  await tap('Save');
  phone.disk.beforeWrite = () => 'ok';
  await tap('Try again');
  expect(stored('sessions:2027-01')).toMatchObject([{ mood: 'focused' }]);
});

test('a keystroke that lands while Check-in closes does not reopen it', async () => {
  await open();
  await runToZero();
  const { onChangeText } = screen.getByLabelText('Note').props;
  phone.disk.holdUp = () => after(500);
  await tap('Skip');
  act(() => onChangeText('Late'));
  await wait(2000);
  expectStreaks(1, 1);
  expect(stored('checkIn')).toBeNull();
});

test('a draft stays stored until its session is', async () => {
  await open();
  await runToZero();
  await type('Note', 'Frost');
  phone.disk.beforeWrite = (key) => (key.includes('sessions') ? 'fail' : 'ok');
  await tap('Skip mood');
  await relaunch();
  expect(screen.getByLabelText('Note')).toHaveDisplayValue('Frost');
});

test.each([1, 2, 3, 4])('a kill at write %i after zero leaves the check-in owed', async (at) => {
  await open();
  await start();
  killAtWrite(at);
  skip(60 * MINUTE);
  await wait(1000);
  expect(phone.disk.isKilled).toBe(true);
  await relaunch();
  await tap('Skip');
  expectStreaks(1, 1);
  expectText('Milestone reached: 1 hour');
});

test.each([1, 2])('a kill at write %i of a launch costs no freeze', async (at) => {
  await open({ sessions: runEnding(TODAY, 3), premium: true });
  killAtWrite(at);
  await relaunch(2 * DAY);
  await relaunch();
  expectStreaks(3, 3);
});

test('however many changes fail, a key is written once when storage is back', async () => {
  await open();
  await runToZero();
  phone.disk.beforeWrite = () => 'fail';
  for (let length = 1; length <= 30; length += 1) await type('Note', 'a'.repeat(length));
  phone.disk.beforeWrite = () => 'ok';
  phone.disk.calls = [];
  await tap('Try again');
  expect(phone.disk.calls).toEqual(['write morning:checkIn']);
  expect(stored('checkIn')[0].note).toHaveLength(30);
});

test('a return to the app retries by itself', async () => {
  await open();
  phone.disk.capacity = 0;
  await start();
  expectText(UNSAVED);
  phone.disk.capacity = Infinity;
  await setAppState('active');
  expect(stored('sessions:2027-01')).toMatchObject([{ status: 'running' }]);
});

test('on a full disk, deleting an old session makes room for the new one', async () => {
  await open({ sessions: runEnding('2026-12-20', 2, { note: 'Tea. '.repeat(300) }) });
  fillDisk();
  await completeMorning();
  expectText(UNSAVED);
  await deleteRow(2);
  expectNoText(UNSAVED);
  expect(stored('sessions:2027-01')).toMatchObject([{ mood: 'calm' }]);
});

describe('a write that hangs', () => {
  beforeEach(async () => {
    await open();
    await runToZero();
    phone.disk.holdUp = () => after(20_000);
    await type('Note', 'Old');
  });

  test('is reported after five seconds, and no longer once it ends', async () => {
    await wait(4900);
    expectNoText(UNSAVED);
    await wait(200);
    expectText(UNSAVED);
    await wait(15_000);
    expectNoText(UNSAVED);
  });

  test('does not hold up a retry, nor undo it by landing late', async () => {
    await type('Note', 'New');
    await wait(5000);
    phone.disk.holdUp = () => undefined;
    await tap('Try again');
    expect(stored('checkIn')[0].note).toBe('New');
    await wait(20_000);
    expect(stored('checkIn')[0].note).toBe('New');
    expectNoText(UNSAVED);
  });
});

test('a change made while its key is being written is stored too', async () => {
  await open();
  await runToZero();
  phone.disk.holdUp = () => after(500);
  await tick('Read');
  await tick('Walked');
  await wait(1000);
  expect(stored('checkIn')[0].activities).toEqual(['read', 'walked']);
});

test('a repeated Delete session deletes one, and returns to History', async () => {
  await open({ sessions: runEnding(TODAY, 3) });
  await goTo('History');
  fireEvent.press(rows()[0]);
  await tap('Delete');
  const { onClick } = control('button', 'Delete session').props;
  act(() => {
    onClick();
    onClick();
  });
  await wait(1000);
  expect(rows()).toHaveLength(2);
});

test('a return on the same day reads none of the older sessions, and a new day does', async () => {
  let reads = 0;
  const { parse } = JSON;
  const counted = (value) => new Proxy(value, { get: (own, key) => ((reads += 1), own[key]) });
  const spy = jest
    .spyOn(JSON, 'parse')
    .mockImplementation((text) =>
      parse(text, (_, value) => (value?.localDate < '2026-12' ? counted(value) : value)),
    );
  await open({ sessions: runEnding('2027-01-05', 90), premium: true });
  spy.mockRestore();
  for (const tab of ['History', 'Stats', 'Milestones', 'Settings', 'Home']) await goTo(tab);
  reads = 0;
  skip(60 * MINUTE);
  await setAppState('active');
  expect(reads).toBe(0);
  skip(DAY);
  await setAppState('active');
  expect(reads).toBeGreaterThan(0);
});
